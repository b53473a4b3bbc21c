import { z } from "zod";

import { idParamsSchema, idSchema, timestampSchema } from "./common";
import { defineEndpoint } from "./endpoint";

export const chargePrintSchema = z.object({
  id: idSchema,
  chargeId: idSchema,
  printedAt: timestampSchema,
});
export type ChargePrint = z.infer<typeof chargePrintSchema>;

export const createPrintEndpoint = defineEndpoint({
  method: "post",
  path: "/charges/:id/prints",
  summary: "Record a confirmed print of a charge's ticket",
  access: "agent",
  params: idParamsSchema,
  body: chargePrintSchema.omit({ chargeId: true }),
  response: chargePrintSchema,
});
