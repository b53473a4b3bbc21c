import { eq } from "drizzle-orm";

import type { ChargeStatus } from "@shared/schemas/charges";

import { getMissingRowError } from "../../db/requireRow";
import { charges } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";

/** Serialises the dispute submissions and decisions of a charge until commit. Returns its status. */
export async function lockCharge(
  transaction: ScopedDatabase,
  chargeId: string,
): Promise<ChargeStatus> {
  const [charge] = await transaction
    .select({ status: charges.status }, charges, eq(charges.id, chargeId))
    .for("no key update");
  if (!charge) throw await getMissingRowError(transaction, charges, chargeId);
  return charge.status;
}
