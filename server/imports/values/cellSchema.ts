import { z } from "zod";

import { GeoJsonError } from "@shared/rules/geoJson";

/** Its message says how to correct the cell. The row, the column and the value are added later. */
export class CellError extends Error {}

/** A zod transform that reports what `parseCell` throws as an issue of that cell. */
export function createCellSchema<Input, Value>(
  parseCell: (input: Input) => Value,
): z.ZodType<Awaited<Value>, Input> {
  return z.transform((input: Input, context) => {
    try {
      return parseCell(input);
    } catch (error) {
      if (!(error instanceof CellError || error instanceof GeoJsonError)) throw error;
      context.issues.push({ code: "custom", message: error.message, input });
      return z.NEVER;
    }
  });
}
