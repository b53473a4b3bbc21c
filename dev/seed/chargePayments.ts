import { sql } from "drizzle-orm";

import { chargePayments, charges } from "@server/db/schema";
import type { ScopedDatabase } from "@server/db/ScopedDatabase";
import { applyPayments } from "@server/features/charges/payments";
import { selectCharges } from "@server/features/charges/queries";
import { getDiscount } from "@shared/rules/discount";
import { DAY_MS, toTimestamp } from "@shared/rules/time";

import { OPERATOR_SETTINGS } from "./operators";

/** Pays most charges at their discount, a day after issue. The same ones stay unpaid on every run. */
export async function seedChargePayments(db: ScopedDatabase): Promise<void> {
  const unpaidCharges = await selectCharges(
    db,
    sql`${charges.status} = 'issued' and ${charges.paidAt} is null and ${charges.amountMinor} > 0
      and ${charges.issuedAt} < now() - interval '1 day' and ${charges.reference} < 'P'`,
  );
  if (unpaidCharges.length === 0) return;

  await db.runTransaction(async (transaction) => {
    await transaction.insert(
      chargePayments,
      unpaidCharges.map((charge) => ({
        chargeId: charge.id,
        amountMinor:
          getDiscount(charge, OPERATOR_SETTINGS.timeZone)?.amountMinor ?? charge.amountMinor,
        paidAt: toTimestamp(Date.parse(charge.issuedAt) + DAY_MS),
      })),
    );
    await applyPayments(
      transaction,
      unpaidCharges.map(({ id }) => id),
    );
  });
}
