import { z } from "zod";

import { createTextSchema, idSchema } from "./common";
import { defineEndpoint } from "./endpoint";

export const MAX_STACK_FRAME_COUNT = 30;
export const MAX_STACK_FRAME_LENGTH = 200;

/** It has no field for the error's message, which could hold a plate, a position or a token. */
const diagnosticReportSchema = z.object({
  id: idSchema,
  platform: z.enum(["ios", "android"]),
  appVersion: createTextSchema(40),
  errorName: createTextSchema(80),
  stackFrames: z.array(createTextSchema(MAX_STACK_FRAME_LENGTH)).max(MAX_STACK_FRAME_COUNT),
});

export const createDiagnosticReportEndpoint = defineEndpoint({
  method: "post",
  path: "/diagnostics",
  summary: "Store an error report from a user who opted in",
  access: "agent",
  body: diagnosticReportSchema,
  response: diagnosticReportSchema,
});
