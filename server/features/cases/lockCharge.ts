import { eq } from "drizzle-orm";

import type { ChargeState } from "@shared/rules/chargeState";

import { getMissingRowError } from "../../db/requireRow";
import { charges } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";

/** Serialises the opening and deciding of a charge's cases until commit. Returns its state. */
export async function lockCharge(
  transaction: ScopedDatabase,
  chargeId: string,
): Promise<ChargeState> {
  const [charge] = await transaction
    .select(
      { status: charges.status, kind: charges.kind, isSuspended: charges.isSuspended },
      charges,
      eq(charges.id, chargeId),
    )
    .for("no key update");
  if (!charge) throw await getMissingRowError(transaction, charges, chargeId);
  return charge;
}
