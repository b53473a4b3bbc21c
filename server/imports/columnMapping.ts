import { difference, memoize } from "es-toolkit";

import type { ImportField } from "@shared/schemas/console/importFields";
import type { ColumnMapping, ImportOptions } from "@shared/schemas/console/imports";

import { cleanText, normaliseColumnName, type SourceTable } from "./files/sourceTable";
import { forEachYielding } from "./forEachYielding";
import { createFieldError } from "../http/HttpError";

const STATE_SAMPLE_ROW_COUNT = 200;

/** `NY`, `NSW`, `US-NY` or nothing. */
const STATE_CODE = /^(([A-Z]{2}-)?[A-Z]{1,3})?$/i;

/** A file's rows, read by field name. */
export interface MappedTable {
  source: SourceTable;
  ignoredColumns: string[];
  /** The `layoutError` of each row. */
  layoutErrors: (string | undefined)[];
  /** Whether the field has a column or a fixed value. */
  hasField: (fieldName: string) => boolean;
  /** Returns an empty string for a field without a column. */
  getColumnName: (fieldName: string) => string;
  /** Returns the field's text in each row. */
  listTexts: (fieldName: string) => string[];
  /** `Row 3` */
  describeRow: (rowIndex: number) => string;
  /** `Row 3, column Expiry` */
  describeCell: (rowIndex: number, fieldName: string) => string;
}

export function listColumnNames({ name, label, aliases }: ImportField): string[] {
  return [name, label, ...aliases];
}

/** Returns null when no column has one of the field's names, or when several have its best one. */
function suggestColumn(field: ImportField, columns: string[]): string | null {
  const normalisedColumns = columns.map(normaliseColumnName);
  for (const name of listColumnNames(field).map(normaliseColumnName)) {
    const [match, otherMatch] = columns.filter(
      (_column, index) => normalisedColumns[index] === name,
    );
    if (match) return otherMatch ? null : match;
  }
  return null;
}

export function suggestColumnMapping(
  fields: ImportField[],
  { columns, rows }: SourceTable,
): ColumnMapping {
  // A column named State holds either the plate's region or the row's status.
  const stateIndex = columns.findIndex((column) => normaliseColumnName(column) === "state");
  const hasStateCodes = rows
    .listFirstRows(stateIndex === -1 ? 0 : STATE_SAMPLE_ROW_COUNT)
    .every(({ cells }) => STATE_CODE.test(cells[stateIndex] ?? ""));
  const excludedFieldName = hasStateCodes ? "status" : "region";
  const otherColumns = columns.filter((_column, index) => index !== stateIndex);

  return Object.fromEntries(
    fields.map((field) => [
      field.name,
      suggestColumn(field, field.name === excludedFieldName ? otherColumns : columns),
    ]),
  );
}

function requireKnownFields(fields: ImportField[], givenNames: string[]): void {
  const fieldNames = fields.map(({ name }) => name);
  const [unknownName] = difference(givenNames, fieldNames);
  if (unknownName === undefined) return;
  throw createFieldError({
    columnMapping: `${unknownName} is not a field. The fields are ${fieldNames.join(", ")}`,
  });
}

function findMappingProblem(
  { columns, terms }: SourceTable,
  field: ImportField,
  column: string | null | undefined,
  { fixedValues, unnamedFeaturePrefix }: ImportOptions,
): string | undefined {
  const columnList = `It has: ${columns.filter(Boolean).join(", ") || "none"}`;
  if (!column) {
    const isGenerated = field.name === "name" && Boolean(unnamedFeaturePrefix);
    if (field.isOptional || fixedValues[field.name] || isGenerated) return undefined;
    return `Choose the file's ${terms.column} for ${field.label}. ${columnList}`;
  }
  const matchCount = columns.filter((name) => name === column).length;
  if (matchCount === 1) return undefined;
  const quantity = matchCount === 0 ? "no" : "more than one";
  return `The file has ${quantity} ${terms.column} named ${column}. ${columnList}`;
}

/** Throws 400 unless every required field has exactly one column, or a fixed value. */
export async function mapColumns(
  source: SourceTable,
  fields: ImportField[],
  options: ImportOptions,
): Promise<MappedTable> {
  const { columns, rows, terms } = source;
  const { columnMapping, fixedValues } = options;
  requireKnownFields(fields, Object.keys({ ...columnMapping, ...fixedValues }));
  const mapping = { ...suggestColumnMapping(fields, source), ...columnMapping };

  const mappedColumns: { fieldName: string; index: number; texts: string[] }[] = [];
  for (const field of fields) {
    const column = mapping[field.name];
    const problem = findMappingProblem(source, field, column, options);
    if (problem) throw createFieldError({ [`columnMapping.${field.name}`]: problem });
    if (column) {
      mappedColumns.push({ fieldName: field.name, index: columns.indexOf(column), texts: [] });
    }
  }

  // Most cells repeat an earlier one, and can share its string.
  const getCleanText = memoize(cleanText);
  const rowNumbers: number[] = [];
  const layoutErrors: MappedTable["layoutErrors"] = [];
  await forEachYielding(rows, ({ rowNumber, cells, layoutError }) => {
    layoutErrors.push(layoutError);
    rowNumbers.push(rowNumber);
    for (const { index, texts } of mappedColumns) texts.push(getCleanText(cells[index] ?? ""));
  });
  getCleanText.cache.clear();

  const describeRow = (rowIndex: number): string => `${terms.row} ${rowNumbers[rowIndex]}`;
  return {
    source,
    layoutErrors,
    ignoredColumns: columns.filter((column) => column && !Object.values(mapping).includes(column)),
    hasField: (fieldName) => Boolean(mapping[fieldName]) || Boolean(fixedValues[fieldName]),
    getColumnName: (fieldName) => mapping[fieldName] ?? "",
    listTexts: (fieldName) =>
      mappedColumns.find((column) => column.fieldName === fieldName)?.texts ??
      Array<string>(rows.length).fill(cleanText(fixedValues[fieldName] ?? "")),
    describeRow,
    describeCell: (rowIndex, fieldName) => {
      const column = mapping[fieldName];
      return `${describeRow(rowIndex)}, ${column ? `${terms.column} ${column}` : fieldName}`;
    },
  };
}
