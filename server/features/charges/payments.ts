import { eq, isNull, min, sql } from "drizzle-orm";
import { omit, uniq } from "es-toolkit";

import { formatMoney } from "@shared/format/money";
import { getBalance, getOverdueTime } from "@shared/rules/balance";
import { formatReference } from "@shared/rules/chargeReference";
import type { ChargePayment } from "@shared/schemas/chargePayments";

import { publishCharges } from "./publishCharges";
import { getCharge, requireUnerasedCharge } from "./queries";
import { insertOnce } from "../../db/insertOnce";
import { requireRow } from "../../db/requireRow";
import { chargePayments, charges, operators } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { lockCharge } from "../cases/lockCharge";
import { recordChange } from "../changeLog/auditLog";
import type { ConsoleContext } from "../changeLog/changes";
import { publishListChange } from "../sync/events/publish";

/** Stores what `getBalance` now gives. Call it after a change of a charge's state, payments or dispute. */
export async function updateBalance(transaction: ScopedDatabase, chargeId: string): Promise<void> {
  await lockCharge(transaction, chargeId);
  const charge = await getCharge(transaction, chargeId);
  const { timeZone } = await requireRow(transaction, operators, charge.operatorId);
  const balance = omit(getBalance(charge, timeZone, Date.now()), ["balanceMinor"]);
  await transaction.update(
    charges,
    { ...balance, overdueAt: getOverdueTime(charge, timeZone) },
    eq(charges.id, chargeId),
  );
  await publishCharges(transaction, [chargeId]);
}

/** Call it after adding or archiving payments of `chargeIds`. */
export async function applyPayments(
  transaction: ScopedDatabase,
  chargeIds: string[],
): Promise<void> {
  // Each update locks its charge, and a consistent order prevents a deadlock.
  for (const chargeId of uniq(chargeIds).sort()) await updateBalance(transaction, chargeId);

  const firstIssuedAt = transaction.select(
    { issuedAt: min(charges.issuedAt) },
    charges,
    sql`${charges.id} = any(${sql.param(chargeIds)})`,
  );
  const values = { paymentsRecordedFrom: sql`${firstIssuedAt}` };
  const { rowCount } = await transaction.update(
    operators,
    values,
    isNull(operators.paymentsRecordedFrom),
  );
  if (rowCount === 1) await publishListChange(transaction, "operator", "everyone");
}

/** Returns whether this was the payment's first write. */
export async function recordPayment(
  context: ConsoleContext,
  chargeId: string,
  payment: ChargePayment,
): Promise<boolean> {
  const { reference, currency } = await requireUnerasedCharge(context.db, chargeId);
  if (!(await insertOnce(context.db, chargePayments, { ...payment, chargeId }))) return false;

  await applyPayments(context.db, [chargeId]);
  await recordChange(context, {
    entity: "charge_payment",
    entityId: payment.id,
    action: "created",
    summary: formatReference(reference),
    newValues: { amountMinor: formatMoney(payment.amountMinor, currency), paidAt: payment.paidAt },
  });
  return true;
}
