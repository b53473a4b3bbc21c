import { and, count, eq, inArray, isNull, or, sql } from "drizzle-orm";
import { compact } from "es-toolkit";

import { formatMoney } from "@shared/format/money";
import { formatDate } from "@shared/format/time";
import { formatReference } from "@shared/rules/chargeReference";
import { chargePaymentSchema, paymentTimeSchema } from "@shared/schemas/chargePayments";
import { createTextSchema } from "@shared/schemas/common";
import { referenceSchema } from "@shared/schemas/portal";

import type { Importer, RowError } from "./importer";
import { createFilePeriodParser } from "./vehicleRecords";
import { chargePayments, charges } from "../../db/schema";
import { CURRENT_TIME } from "../../db/schema/columns";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { isUnerasedCharge } from "../../features/charges/conditions";
import { applyPayments } from "../../features/charges/payments";
import { createConflictCheck, parseRows } from "../parseRows";
import { createAmountParser } from "../values/amounts";
import { createSchemaParser } from "../values/cells";
import { detectDecimalSeparator } from "../values/notation";

interface ImportedPayment {
  reference: string;
  /** In minor units, and negative for a refund. */
  amount: number;
  paidAt: string;
  transactionId: string;
}

/** `-70.00`, `£-70.00`, `70.00-` or `(70.00)` */
const NEGATIVE_AMOUNT = /^\(.*\)$|^\D*[-−]|[-−]$/;

const REPEATED_PAYMENT_MESSAGE =
  "An earlier row has the same reference, amount and date. If these are two payments, give each a transaction ID. Otherwise remove one";

/** Omits a reference that two charges share. */
async function loadChargeIds(
  db: ScopedDatabase,
  references: string[],
): Promise<Map<string, string>> {
  const rows = await db
    .select(
      { reference: charges.reference, id: sql<string>`min(${charges.id}::text)` },
      charges,
      sql`${charges.reference} = any(${sql.param(references)}) and ${isUnerasedCharge}`,
    )
    .groupBy(charges.reference)
    .having(eq(count(), 1));
  return new Map(rows.map(({ reference, id }) => [reference, id]));
}

/** Equal rows without a `transactionId` can be two part payments or one that is listed twice. */
function createPaymentCheck(): (payment: ImportedPayment) => RowError | undefined {
  const findConflict = createConflictCheck(chargePaymentImporter, "transactionId");
  const serializedPayments = new Set<string>();
  return (payment) => {
    if (payment.transactionId) return findConflict(payment);
    const serializedPayment = chargePaymentImporter.serializeValues(payment);
    if (serializedPayments.has(serializedPayment)) return { message: REPEATED_PAYMENT_MESSAGE };
    serializedPayments.add(serializedPayment);
    return undefined;
  };
}

export const chargePaymentImporter: Importer<ImportedPayment> = {
  entity: "charge_payment",

  parseRows: async (source, db) => {
    const { table, options, operator } = source;
    const references = table
      .listTexts("reference")
      .flatMap((text) => referenceSchema.safeParse(text).data ?? []);
    const chargeIds = await loadChargeIds(db, references);
    const parseReference = createSchemaParser(
      referenceSchema.refine(
        (reference) => chargeIds.has(reference),
        "No charge has this reference. It may not have synced yet",
      ),
    );
    const parseAmount = createAmountParser(
      options.decimalSeparator ?? (await detectDecimalSeparator(table)),
      operator.currency,
    );
    const validateAmount = createSchemaParser(chargePaymentSchema.shape.amountMinor);
    const validateTime = createSchemaParser(paymentTimeSchema);
    const { parseStart } = await createFilePeriodParser(source, ["paidAt"]);

    return parseRows<ImportedPayment>(
      source,
      {
        reference: parseReference,
        amount: (text) =>
          validateAmount(
            NEGATIVE_AMOUNT.test(text)
              ? -parseAmount(text.replace(/[-−()]/g, "").trim())
              : parseAmount(text),
          ),
        paidAt: (text) => validateTime(parseStart(text)),
        transactionId: createSchemaParser(createTextSchema(200)),
      },
      createPaymentCheck(),
    );
  },

  serializeValues: ({ reference, amount, paidAt, transactionId }) =>
    JSON.stringify([reference, amount, paidAt, transactionId]),

  createFormatter:
    ({ operator }) =>
    ({ reference, amount, paidAt, transactionId }) => ({
      values: {
        reference: formatReference(reference),
        amount: formatMoney(amount, operator.currency),
        paidAt: formatDate(paidAt, operator.timeZone),
        transactionId,
      },
    }),

  // A refund can quote the id of its payment, and two systems can use the same id.
  getIdentity: ({ reference, amount, paidAt, transactionId }) =>
    JSON.stringify(
      transactionId
        ? [reference, transactionId, Math.sign(amount ?? 0)]
        : [reference, amount, paidAt],
    ),
  idColumn: chargePayments.id,

  selectRecords: (db, condition) =>
    db
      .select(
        {
          id: chargePayments.id,
          isArchived: sql<boolean>`${chargePayments.archivedAt} is not null`,
          values: {
            reference: charges.reference,
            amount: chargePayments.amountMinor,
            paidAt: chargePayments.paidAt,
            transactionId: sql<string>`coalesce(${chargePayments.externalId}, '')`,
          },
        },
        chargePayments,
        condition,
      )
      .innerJoin(charges, eq(charges.id, chargePayments.chargeId)),

  matchRelatedRecords: (rows) =>
    and(
      isNull(chargePayments.archivedAt),
      or(
        inArray(charges.reference, compact(rows.map(({ reference }) => reference))),
        inArray(chargePayments.externalId, compact(rows.map(({ transactionId }) => transactionId))),
      ),
    ),

  listQuestions: () => [],

  saveChanges: async ({ db }, { added, restored, changed, archived }) => {
    const savedPayments = [...added, ...restored, ...changed];
    const affectedValues = [
      ...[...savedPayments, ...archived].map(({ values }) => values),
      ...changed.map(({ previousValues }) => previousValues),
    ];
    const chargeIds = await loadChargeIds(
      db,
      affectedValues.map(({ reference }) => reference),
    );

    for (const { id } of archived) {
      await db.update(chargePayments, { archivedAt: CURRENT_TIME }, eq(chargePayments.id, id));
    }
    for (const { id, values } of savedPayments) {
      const chargeId = chargeIds.get(values.reference);
      if (!chargeId) continue;
      const row = {
        chargeId,
        amountMinor: values.amount,
        paidAt: values.paidAt,
        externalId: values.transactionId || null,
        archivedAt: null,
      };
      await db
        .insert(chargePayments, { ...row, id })
        .onConflictDoUpdate({ target: chargePayments.id, set: row });
    }
    await applyPayments(db, [...chargeIds.values()]);
  },
};
