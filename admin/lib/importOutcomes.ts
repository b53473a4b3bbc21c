import { joinDetails } from "@shared/format/text";
import type { ImportEntity } from "@shared/schemas/console/importFields";
import { type ChangeCounts, ROW_OUTCOMES, type RowOutcome } from "@shared/schemas/console/imports";

export function countAffectedRecords({
  addedCount,
  changedCount,
  archivedCount,
}: ChangeCounts): number {
  return addedCount + changedCount + archivedCount;
}

export type OutcomeLabels = Record<RowOutcome, string>;

export function getImportLabels(entity: ImportEntity): OutcomeLabels {
  const archived = entity === "staff" ? "Deactivated" : "Archived";
  return { added: "Added", changed: "Changed", archived, skipped: "Skipped" };
}

export function getUndoLabels(entity: ImportEntity): OutcomeLabels {
  return {
    ...getImportLabels(entity),
    added: "Restored",
    changed: "Changed back",
    skipped: "Kept",
  };
}

/** `12 added · 3 archived` */
export function describeCounts(counts: ChangeCounts, labels: OutcomeLabels): string {
  const parts = ROW_OUTCOMES.map((outcome) => {
    const count = counts[`${outcome}Count`];
    return count > 0 && `${count.toLocaleString("en")}\u00a0${labels[outcome].toLowerCase()}`;
  });
  return joinDetails(...parts) || "No changes";
}
