import { IMPORT_FIELDS, STATUS_FIELD } from "@shared/schemas/console/importFields";
import {
  type ChangeCounts,
  type ListedRow,
  MAX_LISTED_ROW_COUNT,
  type PreviewRow,
  type RowOutcome,
} from "@shared/schemas/console/imports";

import type { MappedTable } from "../columnMapping";
import type {
  ImportSource,
  ParsedRows,
  RecordChange,
  RecordChanges,
  RowError,
} from "../importers/importer";

type ListedChanges<Values> = RecordChanges<Values> & { skipped?: RecordChange<Values>[] };
type ValuesFormatter<Values> = (values: Values) => PreviewRow;

/** A restored record counts as added. */
export function countChanges(changes: RecordChanges<unknown>): Omit<ChangeCounts, "skippedCount"> {
  return {
    addedCount: changes.added.length + changes.restored.length,
    changedCount: changes.changed.length,
    archivedCount: changes.archived.length,
  };
}

/** Formats at most `maxCount` records of each outcome. */
export function* formatChanges<Values>(
  { added, restored, changed, archived, skipped = [] }: ListedChanges<Values>,
  formatValues: ValuesFormatter<Values>,
  table: MappedTable | undefined,
  maxCount: number,
): Generator<ListedRow> {
  const groups: [RowOutcome, (RecordChange<Values> & { previousValues?: Values })[]][] = [
    ["added", restored.concat(added)],
    ["changed", changed],
    ["archived", archived],
    ["skipped", skipped],
  ];
  for (const [outcome, records] of groups) {
    for (const { values, previousValues, rowIndex, reason } of records.slice(0, maxCount)) {
      yield {
        ...formatValues(values),
        outcome,
        position: rowIndex === undefined ? undefined : table?.describeRow(rowIndex),
        previous: previousValues ? formatValues(previousValues) : undefined,
        reason,
      };
    }
  }
}

export function listFirstRows<Values>(
  changes: ListedChanges<Values>,
  formatValues: ValuesFormatter<Values>,
  table?: MappedTable,
): ListedRow[] {
  return [...formatChanges(changes, formatValues, table, MAX_LISTED_ROW_COUNT)];
}

/** `Expiry: “31/02/27”: Enter a date that exists`, with a line for each error. */
export function formatRowErrors(table: MappedTable, errors: RowError[]): string {
  return errors
    .map(({ fieldName, message }) => {
      const columnName = fieldName && table.getColumnName(fieldName);
      return columnName ? `${columnName}${message.startsWith("“") ? "" : ":"} ${message}` : message;
    })
    .join("\n");
}

/** Formats the invalid rows and then the inactive ones, with the file's own text. */
export function* formatSkippedRows(
  { invalidRows, inactiveRows }: ParsedRows<object>,
  { entity, table }: ImportSource,
  maxCount: number,
): Generator<ListedRow> {
  const columns = IMPORT_FIELDS[entity].map(({ name }) => ({ name, texts: table.listTexts(name) }));
  const rows: { rowIndex: number; errors?: RowError[] }[] = [...invalidRows, ...inactiveRows];
  for (const { rowIndex, errors } of rows.slice(0, maxCount)) {
    const values = Object.fromEntries(
      columns.map(({ name, texts }) => [name, texts[rowIndex] ?? ""]),
    );
    const reason = errors
      ? formatRowErrors(table, errors)
      : `Its status is “${values[STATUS_FIELD.name]}”`;
    yield { outcome: "skipped", position: table.describeRow(rowIndex), values, reason };
  }
}
