import { groupBy, uniqBy } from "es-toolkit";

import { formatCount, joinDetails } from "@shared/format/text";
import { formatReference, getChargeReference } from "@shared/rules/chargeReference";

import { getGroupId, type OutboxItem, selectPayloads } from "./outboxItem";
import { MISSING_PHOTO_CODE } from "./outboxSenders";

const REFUSAL_REASONS: Record<string, string> = {
  forbidden: "This zone or record isn't assigned to you.",
  not_found: "The server no longer has what this refers to.",
  id_conflict: "The server already holds a different version of this.",
  payload_too_large: "A photo is too large.",
  [MISSING_PHOTO_CODE]: "A photo's file is missing.",
};

/** One pending item as the user sees it: a charge with its photos and prints, or one other write. */
export interface PendingEntry {
  id: string;
  title: string;
  plate: string | undefined;
  /** Such as `2 photos · 1 print`, or empty. */
  attachments: string;
  createdAt: string;
  attempts: number;
  /** Set when the entry is no longer retried automatically. */
  refusalReason: string | undefined;
  isDiscardable: boolean;
  /** The charge has synced, and the file of its next photo no longer exists. */
  isPhotoMissing: boolean;
}

function getTitle({ entity, payload }: OutboxItem): string {
  switch (entity) {
    case "charge":
      return "Charge";
    case "photo":
    case "print":
      return `Charge ${formatReference(getChargeReference(payload.chargeId))}`;
    case "voidRequest":
      return "Void request";
    case "shiftEvent":
      return payload.type === "shift_start" ? "Shift start" : "Shift end";
    case "pin":
      return "Sweep pin";
    case "observation":
      return "Observation";
    case "observationEnd":
      return "End of an observation";
    case "resolution":
      return `Flag resolved as ${payload.outcome}`;
  }
}

/** A charge and its evidence can never be discarded, except a photo that no longer exists. */
function isDiscardable({ entity, refusalCode }: OutboxItem): boolean {
  return !["charge", "photo", "print"].includes(entity) || refusalCode === MISSING_PHOTO_CODE;
}

function buildEntry(firstItem: OutboxItem, items: OutboxItem[]): PendingEntry {
  const refusalCode = items.find((item) => item.refusalCode !== null)?.refusalCode;
  const attachments = (["photo", "print"] as const).map((entity) => {
    const count = selectPayloads(items, entity).length;
    return count > 0 && formatCount(count, entity);
  });

  return {
    id: firstItem.id,
    title: getTitle(firstItem),
    plate: "plate" in firstItem.payload ? firstItem.payload.plate : undefined,
    attachments: joinDetails(...attachments),
    createdAt: firstItem.createdAt,
    attempts: firstItem.attempts,
    refusalReason: refusalCode
      ? (REFUSAL_REASONS[refusalCode] ?? "The server couldn't accept its details.")
      : undefined,
    isDiscardable: isDiscardable(firstItem),
    isPhotoMissing: firstItem.refusalCode === MISSING_PHOTO_CODE,
  };
}

/** Groups `items` into entries, oldest first. */
export function listPendingEntries(items: OutboxItem[]): PendingEntry[] {
  const itemsByGroupId = groupBy(items, getGroupId);
  return uniqBy(items, getGroupId).map((firstItem) =>
    buildEntry(firstItem, itemsByGroupId[getGroupId(firstItem)] ?? []),
  );
}
