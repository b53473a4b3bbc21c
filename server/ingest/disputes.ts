import { sortBy } from "es-toolkit";

import type { IngestDispute } from "@shared/schemas/ingest";

import type { BatchContext, BatchEntry, ChangeCounts } from "./batch";
import { storeOnce } from "./replays";
import type { ScopedDatabase } from "../db/ScopedDatabase";
import { submitDispute } from "../features/cases/disputes/submitDispute";
import { findCharge, findChargeId } from "../features/charges/queries";

async function findDisputedChargeId(
  db: ScopedDatabase,
  { chargeId, reference, plate }: IngestDispute,
): Promise<string | undefined> {
  if (chargeId) return (await findCharge(db, chargeId))?.id;
  return reference && plate ? findChargeId(db, { reference, plate }) : undefined;
}

/** Returns the entries that it stored. */
async function submitDisputes(
  { db, rejectItem }: BatchContext,
  entries: BatchEntry<IngestDispute>[],
): Promise<BatchEntry<IngestDispute>[]> {
  const submissions = [];
  for (const { index, item } of entries) {
    const field = item.chargeId ? "chargeId" : "reference";
    const chargeId = await findDisputedChargeId(db, item);
    if (chargeId) submissions.push({ index, item, field, chargeId });
    else rejectItem({ index, field, message: "No charge matches; it may not have synced yet" });
  }

  const storedEntries = [];
  // Each submission locks its charge, and a consistent order prevents a deadlock.
  for (const { index, item, field, chargeId } of sortBy(submissions, ["chargeId"])) {
    if (await submitDispute(db, { ...item, chargeId })) {
      storedEntries.push({ index, item });
    } else {
      const message = "The charge is cancelled or upheld";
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
