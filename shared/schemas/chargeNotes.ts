import { z } from "zod";

import { createTextSchema, idParamsSchema, idSchema, timestampSchema } from "./common";
import { defineEndpoint } from "./endpoint";

export const noteRequestSchema = z.object({
  id: idSchema,
  text: createTextSchema(1000).min(1, "Enter a note"),
  at: timestampSchema,
});

export const chargeNoteSchema = noteRequestSchema.extend({ userName: z.string() });
export type ChargeNote = z.infer<typeof chargeNoteSchema>;

export const addNoteEndpoint = defineEndpoint({
  method: "post",
  path: "/charges/:id/notes",
  summary: "Append an internal note to a charge",
  access: "agent",
  additionalAccess: ["administrator"],
  params: idParamsSchema,
  body: noteRequestSchema,
  response: chargeNoteSchema,
});
