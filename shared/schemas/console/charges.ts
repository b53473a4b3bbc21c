import { z } from "zod";

import { CONSOLE_API_PATH } from "./collection";
import { chargePaymentSchema, paymentTimeSchema } from "../chargePayments";
import { chargeFilterSchema, chargeSchema } from "../charges";
import { idParamsSchema } from "../common";
import { caseEvidenceSchema } from "../decisions";
import { disputeStatementSchema } from "../disputes";
import { defineEndpoint } from "../endpoint";
import { observationSchema } from "../observations";

const CHARGE_OPTIONS = { access: "administrator", params: idParamsSchema } as const;

export const recordPaymentEndpoint = defineEndpoint({
  ...CHARGE_OPTIONS,
  method: "post",
  path: `${CONSOLE_API_PATH}/charges/:id/payments`,
  summary: "Record a payment of a charge, or a refund",
  body: chargePaymentSchema.extend({ paidAt: paymentTimeSchema }),
  response: chargeSchema,
});

const chargeEvidenceSchema = caseEvidenceSchema.extend({
  /** Oldest first. */
  statements: z.array(disputeStatementSchema),
  observation: observationSchema.nullable(),
});
export type ChargeEvidence = z.infer<typeof chargeEvidenceSchema>;

export const getChargeEvidenceEndpoint = defineEndpoint({
  ...CHARGE_OPTIONS,
  method: "get",
  path: `${CONSOLE_API_PATH}/charges/:id/evidence`,
  summary: "Get a charge with its statements, observation and the records around it",
  response: chargeEvidenceSchema,
});

export const getEvidencePackEndpoint = defineEndpoint({
  ...CHARGE_OPTIONS,
  method: "get",
  path: `${CONSOLE_API_PATH}/charges/:id/evidence-pack`,
  summary: "Get a printable page for an independent appeal, without internal notes",
  responseMediaType: "text/html",
});

export const exportFilteredChargesEndpoint = defineEndpoint({
  method: "get",
  path: `${CONSOLE_API_PATH}/charges.csv`,
  summary: "Download the charges that match a filter, oldest first",
  access: "administrator",
  query: chargeFilterSchema,
  responseMediaType: "text/csv",
});
