import { and, eq } from "drizzle-orm";

import { requireRow } from "../../db/requireRow";
import { charges, disputes, reviews } from "../../db/schema";
import { CURRENT_TIME } from "../../db/schema/columns";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { publishCases } from "../charges/publishCharges";
import { updateObservationEnds } from "../observations/service";

/**
 * Cancels the charge `chargeId`, and closes its open cases, which have nothing left to decide. The
 * caller holds `lockPlate` and `lockCharge`.
 */
export async function cancelCharge(
  transaction: ScopedDatabase,
  chargeId: string,
  decision: { decidedBy: string; note: string },
): Promise<void> {
  await transaction.update(
    charges,
    { status: "cancelled", isSuspended: false },
    eq(charges.id, chargeId),
  );
  for (const table of [disputes, reviews]) {
    const isOpen = and(eq(table.chargeId, chargeId), eq(table.status, "open"));
    await transaction.update(
      table,
      { ...decision, status: "cancelled", decidedAt: CURRENT_TIME },
      isOpen,
    );
  }

  const { plate, issuedAt } = await requireRow(transaction, charges, chargeId);
  await updateObservationEnds(transaction, plate, issuedAt);
  await publishCases(transaction, [chargeId]);
}
