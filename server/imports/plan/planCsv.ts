import { capitalize } from "es-toolkit";

import { listRecordFields } from "@shared/schemas/console/importFields";
import type { ListedRow } from "@shared/schemas/console/imports";

import { formatChanges, formatRowErrors, formatSkippedRows } from "./listedRows";
import type { ImportPlan } from "./planImport";
import { BYTE_ORDER_MARK, formatCsvLine } from "../../http/csv";
import { forEachYielding } from "../forEachYielding";
import type { Importer, ImportSource } from "../importers/importer";

/** Has the file's own columns, so that it can be corrected and imported. */
export async function buildInvalidRowsCsv<Values>(
  { invalidRows }: ImportPlan<Values>,
  { table }: ImportSource,
): Promise<string> {
  const { columns, rows, terms } = table.source;
  const lines = [formatCsvLine([terms.row, "Error", ...columns])];
  await forEachYielding(invalidRows, ({ rowIndex, errors }) => {
    const { rowNumber, cells } = rows.getRow(rowIndex);
    const emptyCells = columns.slice(cells.length).fill("");
    lines.push(
      formatCsvLine([String(rowNumber), formatRowErrors(table, errors), ...cells, ...emptyCells]),
    );
  });
  return BYTE_ORDER_MARK + lines.join("");
}

/** Has every row of which a preview lists the first. */
export async function buildChangesCsv<Values extends object>(
  plan: ImportPlan<Values>,
  source: ImportSource,
  importer: Importer<Values>,
): Promise<string> {
  const fields = listRecordFields(source.entity);
  const lines = [
    formatCsvLine([
      "Outcome",
      "In the file",
      ...fields.map(({ label }) => label),
      "Old values",
      "Reason",
    ]),
  ];

  function addLine({ outcome, position, values, previous, reason }: ListedRow): void {
    const oldValues = fields
      .filter(({ name }) => previous && previous.values[name] !== values[name])
      .map(({ name, label }) => `${label}: ${previous?.values[name]}`);
    const cells = fields.map(({ name }) => values[name]);
    lines.push(
      formatCsvLine([capitalize(outcome), position, ...cells, oldValues.join("\n"), reason]),
    );
  }

  await forEachYielding(
    formatChanges(plan, importer.createFormatter(source), source.table, Infinity),
    addLine,
  );
  await forEachYielding(formatSkippedRows(plan, source, Infinity), addLine);
  return BYTE_ORDER_MARK + lines.join("");
}
