import { plateSchema, regionSchema } from "@shared/schemas/common";

import { CellError, createSchemaParser } from "./cells";
import { isStatusText } from "./statuses";

const MAX_STATE_CODE_LENGTH = 3;

/** A spreadsheet writes a month in title case, which tells it from a typed plate such as MAR-18. */
const MONTH = "(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sept?|Oct|Nov|Dec)";
const DATE_PATTERNS = [
  String.raw`\d{1,2}(-|\. ?)${MONTH}(-\d{2,4})?`, // MAR18 becomes 18-Mar.
  String.raw`${MONTH}-\d{2,4}`, // JUN4847 becomes Jun-47.
  String.raw`\d{4}-(0[1-9]|1[0-2])-[0-3]\d`, // Either, in a workbook's date cell.
  String.raw`[0-3]?\d[./][0-3]?\d[./]\d{4}`,
];
const CONVERTED_DATE = new RegExp(`^(${DATE_PATTERNS.join("|")})$`);
const CONVERTED_NUMBER = /^\d([.,]\d+)?E\+\d+$/i;

const validatePlate = createSchemaParser(plateSchema);
const validateRegion = createSchemaParser(regionSchema);

export function parsePlate(text: string): string {
  const isDate = CONVERTED_DATE.test(text);
  if (isDate || CONVERTED_NUMBER.test(text)) {
    throw new CellError(
      `A spreadsheet has turned this plate into a ${isDate ? "date" : "number"}. Format the column as text, and type the plate again`,
    );
  }
  return validatePlate(text);
}

export function parseRegion(text: string): string {
  if (text.length > MAX_STATE_CODE_LENGTH && isStatusText(text)) {
    throw new CellError("This is a status, not a region. Choose this column for Status instead");
  }
  return validateRegion(text.normalize("NFKC"));
}
