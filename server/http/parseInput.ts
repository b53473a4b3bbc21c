import type { z } from "zod";

import { createFieldError, type HttpError } from "./HttpError";

const MAX_REPORTED_FIELD_COUNT = 50;

function createInputError({ issues }: z.ZodError, inputName: string): HttpError {
  const fields: Record<string, string> = {};
  for (const issue of issues.slice(0, MAX_REPORTED_FIELD_COUNT)) {
    fields[issue.path.join(".") || inputName] ??= issue.message;
  }
  return createFieldError(fields);
}

/** Parses `input`, or throws 400. `inputName` names an error that concerns the whole input. */
export function parseInput<Value>(
  schema: z.ZodType<Value>,
  input: unknown,
  inputName: string,
): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw createInputError(result.error, inputName);
}

/**
 * Parses a body without the invalid items of its array `batchField`, which `itemError` then names.
 * Any other invalid value throws 400.
 */
export function parseBodyInput(
  schema: z.ZodType | undefined,
  input: unknown,
  batchField: string | undefined,
): { body: unknown; itemError?: HttpError } {
  const result = schema?.safeParse(input);
  if (!result?.error) return { body: result?.data };

  const error = createInputError(result.error, "body");
  const paths = result.error.issues.map(({ path }) => path);
  if (!batchField || paths.some((path) => path[0] !== batchField || path.length < 2)) throw error;

  const invalidIndexes = new Set(paths.map(([, index]) => index));
  const fields = input as Record<string, unknown[]>;
  const validItems = fields[batchField]?.filter((_item, index) => !invalidIndexes.has(index));
  const validResult = schema?.safeParse({ ...fields, [batchField]: validItems });
  if (!validResult?.success) throw error;
  return { body: validResult.data, itemError: error };
}
