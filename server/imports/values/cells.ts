import type { z } from "zod";

/** Its message says how to correct the cell. The row, the column and the value are added later. */
export class CellError extends Error {}

/** Returns the cell's value, or throws `CellError`. */
export type CellParser<Value> = (text: string) => Value;

export function createSchemaParser<Value>(schema: z.ZodType<Value>): (input: unknown) => Value {
  return (input) => {
    const result = schema.safeParse(input);
    if (!result.success) throw new CellError(result.error.issues[0]?.message);
    return result.data;
  };
}

/** Extends `parseCell` to return `emptyValue` for an empty cell. */
export function allowEmpty<Value, EmptyValue>(
  parseCell: CellParser<Value>,
  emptyValue: EmptyValue,
): CellParser<Value | EmptyValue> {
  return (text) => (text === "" ? emptyValue : parseCell(text));
}
