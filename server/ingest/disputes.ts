import { sortBy } from "es-toolkit";

import { MAX_STATEMENT_COUNT } from "@shared/schemas/disputes";
import type { IngestDispute } from "@shared/schemas/ingest";

import type { BatchContext, BatchEntry, ChangeCounts } from "./batch";
import { storeOnce } from "./replays";
import { submitDispute } from "../features/cases/disputes/submitDispute";
import { findChargeId } from "../features/charges/queries";

/** Returns the entries that it stored. */
async function submitDisputes(
  { db, rejectItem }: BatchContext,
  entries: BatchEntry<IngestDispute>[],
): Promise<BatchEntry<IngestDispute>[]> {
  const submissions = [];
  for (const { index, item } of entries) {
    const field = item.chargeId ? "chargeId" : "reference";
    const chargeId = await findChargeId(db, item);
    if (chargeId) submissions.push({ index, item, field, chargeId });
    else rejectItem({ index, field, message: "No charge matches; it may not have synced yet" });
  }

  const storedEntries = [];
  // Each submission locks its charge, and a consistent order prevents a deadlock.
  for (const { index, item, field, chargeId } of sortBy(submissions, ["chargeId"])) {
    const result = await submitDispute(db, { ...item, chargeId });
    if (result === "accepted") {
      storedEntries.push({ index, item });
    } else {
      const message =
        result === "limit_reached"
          ? `The dispute has ${MAX_STATEMENT_COUNT} statements`
          : "The charge is cancelled, upheld or not payable";
      rejectItem({ index, field, message, conflictCode: "not_disputable" });
    }
  }
  return storedEntries;
}

export function storeDisputes(
  context: BatchContext,
  entries: BatchEntry<IngestDispute>[],
): Promise<ChangeCounts> {
  return storeOnce(context, entries, (newEntries) => submitDisputes(context, newEntries));
}
