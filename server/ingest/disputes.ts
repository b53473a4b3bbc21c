import { sortBy } from "es-toolkit";

import type { IngestDispute } from "@shared/schemas/ingest";

import { type BatchEntry, createConflictError, getFieldPath } from "./batch";
import type { ScopedDatabase } from "../db/ScopedDatabase";
import { submitDispute } from "../features/cases/disputes/submitDispute";
import { findCharge, findChargeId } from "../features/charges/queries";
import { createFieldError } from "../http/HttpError";

async function findDisputedChargeId(
  db: ScopedDatabase,
  { chargeId, reference, plate }: IngestDispute,
): Promise<string | undefined> {
  if (chargeId) return (await findCharge(db, chargeId))?.id;
  return reference && plate ? findChargeId(db, { reference, plate }) : undefined;
}

export async function storeDisputes(
  db: ScopedDatabase,
  entries: BatchEntry<IngestDispute>[],
): Promise<void> {
  const submissions = [];
  for (const { index, item } of entries) {
    const fieldPath = getFieldPath(index, item.chargeId ? "chargeId" : "reference");
    const chargeId = await findDisputedChargeId(db, item);
    if (!chargeId) {
      throw createFieldError({ [fieldPath]: "No charge matches; it may not have synced yet" });
    }
    submissions.push({ ...item, chargeId, fieldPath });
  }

  // Each submission locks its charge, and a consistent order prevents a deadlock.
  for (const { fieldPath, ...submission } of sortBy(submissions, ["chargeId"])) {
    const isAccepted = await submitDispute(db, submission);
    if (isAccepted) continue;
    throw createConflictError("not_disputable", fieldPath, "The charge is cancelled or upheld");
  }
}
