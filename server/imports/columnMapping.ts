import { difference } from "es-toolkit";

import type { ImportField } from "@shared/schemas/console/importFields";
import type { ColumnMapping, ImportOptions } from "@shared/schemas/console/imports";

import {
  cleanText,
  normaliseColumnName,
  type SourceRow,
  type SourceTable,
} from "./files/sourceTable";
import { createFieldError } from "../http/HttpError";

/** A file's rows, read by field name. */
export interface MappedTable {
  rows: SourceRow[];
  fieldNames: string[];
  ignoredColumns: string[];
  /** Whether the field has a column or a fixed value. */
  hasField: (fieldName: string) => boolean;
  /** Returns an empty string for a field without a column. */
  getColumnName: (fieldName: string) => string;
  getText: (row: SourceRow, fieldName: string) => string;
  /** `Row 3, column Expiry` */
  describeCell: (row: SourceRow, fieldName: string) => string;
}

export function listColumnNames({ name, label, aliases }: ImportField): string[] {
  return [name, label, ...aliases];
}

/** Returns null when no column has one of the field's names, or when several have its best one. */
function suggestColumn(field: ImportField, columns: string[]): string | null {
  for (const name of listColumnNames(field).map(normaliseColumnName)) {
    const [match, otherMatch] = columns.filter((column) => normaliseColumnName(column) === name);
    if (match) return otherMatch ? null : match;
  }
  return null;
}

export function suggestColumnMapping(fields: ImportField[], columns: string[]): ColumnMapping {
  return Object.fromEntries(fields.map((field) => [field.name, suggestColumn(field, columns)]));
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
  fixedValue: string | undefined,
): string | undefined {
  const columnList = `It has: ${columns.filter(Boolean).join(", ") || "none"}`;
  if (!column) {
    if (field.isOptional || fixedValue) return undefined;
    return `Choose the file's ${terms.column} for ${field.label}. ${columnList}`;
  }
  const matchCount = columns.filter((name) => name === column).length;
  if (matchCount === 1) return undefined;
  const quantity = matchCount === 0 ? "no" : "more than one";
  return `The file has ${quantity} ${terms.column} named ${column}. ${columnList}`;
}

/** Throws 400 unless every required field has exactly one column, or a fixed value. */
export function mapColumns(
  table: SourceTable,
  fields: ImportField[],
  { columnMapping, fixedValues }: ImportOptions,
): MappedTable {
  const { columns, rows, terms } = table;
  requireKnownFields(fields, Object.keys({ ...columnMapping, ...fixedValues }));
  const mapping = { ...suggestColumnMapping(fields, columns), ...columnMapping };

  const columnIndexes = new Map<string, number>();
  for (const field of fields) {
    const column = mapping[field.name];
    const problem = findMappingProblem(table, field, column, fixedValues[field.name]);
    if (problem) throw createFieldError({ [`columnMapping.${field.name}`]: problem });
    if (column) columnIndexes.set(field.name, columns.indexOf(column));
  }

  return {
    rows,
    fieldNames: fields.map(({ name }) => name),
    ignoredColumns: columns.filter((column) => column && !Object.values(mapping).includes(column)),
    hasField: (fieldName) => columnIndexes.has(fieldName) || Boolean(fixedValues[fieldName]),
    getColumnName: (fieldName) => mapping[fieldName] ?? "",
    getText: ({ cells }, fieldName) => {
      const index = columnIndexes.get(fieldName);
      return cleanText((index === undefined ? fixedValues[fieldName] : cells[index]) ?? "");
    },
    describeCell: ({ rowNumber }, fieldName) => {
      const column = mapping[fieldName];
      return `${terms.row} ${rowNumber}, ${column ? `${terms.column} ${column}` : fieldName}`;
    },
  };
}
