import fc from "fast-check";

import { CellError, type CellParser } from "@server/imports/values/cells";

export const PROPERTY_OPTIONS = { seed: 27_700, numRuns: 2000 };

/**
 * Asserts that `parseCell` returns a valid value or throws a `CellError` with a message. Half of the
 * inputs match `nearlyValidText`, because arbitrary text seldom passes a parser's first check.
 */
export function assertCellProperty<Value>(
  parseCell: CellParser<Value>,
  nearlyValidText: RegExp,
  isValid: (value: Value) => boolean,
): void {
  const texts = fc.oneof(fc.string({ unit: "binary" }), fc.stringMatching(nearlyValidText));
  const property = fc.property(texts, (text) => {
    try {
      return isValid(parseCell(text));
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      return error.message !== "";
    }
  });
  fc.assert(property, PROPERTY_OPTIONS);
}
