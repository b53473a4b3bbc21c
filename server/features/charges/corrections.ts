import { eq } from "drizzle-orm";

import { formatReference } from "@shared/rules/chargeReference";
import { isActive } from "@shared/rules/chargeState";
import { isCorrectable, needsApproval } from "@shared/rules/correction";
import type { Charge, CreateCharge } from "@shared/schemas/charges";

import { updateBalance } from "./payments";
import { findCharge, getCharge } from "./queries";
import { charges } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { HttpError } from "../../http/HttpError";
import { cancelCharge } from "../cases/cancelCharge";
import { lockCharge } from "../cases/lockCharge";
import { openReview } from "../cases/reviews/openReview";

/**
 * Links the charge that the new `correction` replaces, and cancels it. If a supervisor must approve,
 * or the original changed while the phone was offline, it is suspended with a review instead.
 */
export async function replaceOriginal(
  transaction: ScopedDatabase,
  originalId: string,
  correction: CreateCharge & { agentId: string; reference: string },
  timeZone: string,
): Promise<void> {
  await lockCharge(transaction, originalId);
  const original = await getCharge(transaction, originalId);
  // A second correction of one charge is reviewed as a duplicate of the first.
  if (original.replacedByChargeId !== null) return;

  const isRoutine =
    isCorrectable(original, correction.issuedAt, timeZone) && !needsApproval(original, correction);
  const isSuspended = isActive(original) && !isRoutine;
  await transaction.update(
    charges,
    { replacedByChargeId: correction.id, isSuspended },
    eq(charges.id, originalId),
  );
  await updateBalance(transaction, originalId);

  const note = `Replaced by ${formatReference(correction.reference)}`;
  if (isRoutine) {
    await cancelCharge(transaction, originalId, { decidedBy: correction.agentId, note });
  } else await openReview(transaction, originalId, "correction");
}

/** Returns the charge that `correction` replaces, unless a restored database lacks it. */
export async function findOriginal(
  db: ScopedDatabase,
  correction: CreateCharge,
  agentId: string,
): Promise<Charge | undefined> {
  const original = correction.replacesChargeId
    ? await findCharge(db.widenToOperator(), correction.replacesChargeId)
    : undefined;
  if (original && original.agentId !== agentId) {
    throw new HttpError(403, "forbidden", `Charge ${original.id} was issued by another user`);
  }
  return original;
}
