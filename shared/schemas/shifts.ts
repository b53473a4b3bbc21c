import { z } from "zod";

import { idSchema, timestampSchema } from "./common";
import { defineEndpoint } from "./endpoint";

export const SHIFT_EVENT_TYPES = ["shift_start", "shift_end"] as const;

export const shiftEventSchema = z.object({
  id: idSchema,
  type: z.enum(SHIFT_EVENT_TYPES),
  at: timestampSchema,
});
export type ShiftEvent = z.infer<typeof shiftEventSchema>;

export const createShiftEventEndpoint = defineEndpoint({
  method: "post",
  path: "/shift-events",
  summary: "Record the start or the end of a shift",
  access: "agent",
  body: shiftEventSchema,
  response: shiftEventSchema,
});
