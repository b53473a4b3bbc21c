import type { z } from "zod";

import { createFieldError } from "./HttpError";

const MAX_REPORTED_FIELD_COUNT = 50;

/** Parses `input`, or throws 400. `inputName` names an error that concerns the whole input. */
export function parseInput<Value>(
  schema: z.ZodType<Value>,
  input: unknown,
  inputName: string,
): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const fields: Record<string, string> = {};
  for (const issue of result.error.issues.slice(0, MAX_REPORTED_FIELD_COUNT)) {
    fields[issue.path.join(".") || inputName] ??= issue.message;
  }
  throw createFieldError(fields);
}
