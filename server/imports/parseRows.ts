import type { z } from "zod";

import { forEachYielding } from "./forEachYielding";
import { BATCH_SIZE, type ImportSource } from "./importers/importer";
import { createFieldError } from "../http/HttpError";

const MAX_ERROR_COUNT = 20;
const MAX_QUOTED_LENGTH = 40;

function formatCellError(text: string, message: string): string {
  if (text === "" || message.includes(`“${text}”`)) return message;
  const quotedText =
    text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
  return `“${quotedText}”: ${message}`;
}

/** Parses each row's text by field name. Throws 400 that names the first invalid cells. */
export async function parseRows<Item>(
  { table, reportProgress }: ImportSource,
  rowSchema: z.ZodType<Item>,
): Promise<Item[]> {
  const records: Item[] = [];
  const errors: Record<string, string> = {};

  await forEachYielding(table.rows, (row, index) => {
    if (index % BATCH_SIZE === 0) {
      reportProgress({ phase: "checking", completedCount: index, totalCount: table.rows.length });
    }
    const input: Record<string, unknown> = { geometry: row.geometry };
    for (const fieldName of table.fieldNames) input[fieldName] = table.getText(row, fieldName);

    const result = rowSchema.safeParse(input);
    if (result.success) records.push(result.data);
    for (const { path, message } of result.error?.issues ?? []) {
      const fieldName = String(path[0]);
      errors[table.describeCell(row, fieldName)] ??= formatCellError(
        table.getText(row, fieldName),
        message,
      );
      if (Object.keys(errors).length === MAX_ERROR_COUNT) throw createFieldError(errors);
    }
  });

  if (Object.keys(errors).length > 0) throw createFieldError(errors);
  return records;
}
