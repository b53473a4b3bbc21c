import { and, eq, inArray, isNull, sql } from "drizzle-orm";
import { compact, median, pick } from "es-toolkit";

import { formatMoney } from "@shared/format/money";
import { formatCount } from "@shared/format/text";
import { type ViolationCode, violationCodeSchema } from "@shared/schemas/violationCodes";

import type { Importer, ImportSource, RecordChanges } from "./importer";
import { buildRemark } from "./remarks";
import { requireRow } from "../../db/requireRow";
import { getIds } from "../../db/rows";
import { operators, violationCodes } from "../../db/schema";
import { publishListChange } from "../../features/sync/events/publish";
import { archiveViolationCodes, restoreViolationCodes } from "../../features/zones/zoneCodes";
import { createFieldError } from "../../http/HttpError";
import type { MappedTable } from "../columnMapping";
import { createFileError } from "../files/sourceTable";
import { createConflictCheck, parseRows } from "../parseRows";
import { createAmountParser } from "../values/amounts";
import { CellError, createSchemaParser } from "../values/cells";
import { detectDecimalSeparator } from "../values/notation";

/** Each phone stores every code. */
const MAX_CODE_COUNT = 2000;

/** Such a column would otherwise be read as amounts a hundred times too large. */
const MINOR_UNIT_COLUMN_NAME = /pence|cents|minor/i;

// A lost or an extra digit changes an amount about tenfold, and a lost decimal point a hundredfold.
const MAX_PLAUSIBLE_CHANGE_FACTOR = 4;
const MAX_PLAUSIBLE_MEDIAN_FACTOR = 50;

interface ImportedCode {
  code: string;
  description: string;
  /** In minor units. */
  amount: number;
  observationMinutes?: number | null;
}

const { shape } = violationCodeSchema;
const validateMinutes = createSchemaParser(shape.observationMinutes);

/** An empty cell and 0 both mean that the code needs no observation. */
function parseMinutes(text: string): number | null {
  if (text === "") return null;
  const [, digits] = /^(\d+)(?:[.,]00?)?(?: ?min(?:ute)?s?)?$/i.exec(text.normalize("NFKC")) ?? [];
  if (digits === undefined) throw new CellError("Enter a whole number of minutes");
  return validateMinutes(Number(digits) || null);
}

function requireSupportedTable(table: MappedTable): void {
  if (table.source.rows.length > MAX_CODE_COUNT) {
    throw createFileError(`Import at most ${formatCount(MAX_CODE_COUNT, "violation code")}`);
  }
  const amountColumn = table.getColumnName("amount");
  if (MINOR_UNIT_COLUMN_NAME.test(amountColumn)) {
    throw createFieldError({
      "columnMapping.amount": `“${amountColumn}” seems to be in pence or cents. Give amounts such as 70.50, in a column named Amount`,
    });
  }
}

function differsByFactor(first: number, second: number, factor: number): boolean {
  return Math.max(first, second) > factor * Math.min(first, second);
}

async function listAmountQuestions(
  { added, changed }: RecordChanges<ImportedCode>,
  { operator }: ImportSource,
): Promise<string[]> {
  const formatAmount = ({ amount }: { amount: number }): string =>
    formatMoney(amount, operator.currency);
  const medianAmount = Math.round(median(added.map(({ values }) => values.amount).filter(Boolean)));
  return compact([
    await buildRemark(
      changed,
      ({ values, previousValues }) =>
        differsByFactor(values.amount, previousValues.amount, MAX_PLAUSIBLE_CHANGE_FACTOR) &&
        `Code ${values.code} (${formatAmount(previousValues)} to ${formatAmount(values)})`,
      "that is a large change. Is the new amount right?",
    ),
    await buildRemark(
      added,
      ({ values }) =>
        values.amount > 0 &&
        differsByFactor(values.amount, medianAmount, MAX_PLAUSIBLE_MEDIAN_FACTOR) &&
        `Code ${values.code} (${formatAmount(values)})`,
      "far from the other amounts in the file. Is it right?",
    ),
  ]);
}

function toColumns({
  amount,
  observationMinutes = null,
  ...texts
}: ImportedCode): Pick<
  ViolationCode,
  "code" | "description" | "amountMinor" | "observationMinutes"
> {
  return { ...texts, amountMinor: amount, observationMinutes };
}

/** An existing code takes the file's values. */
export const violationCodeImporter: Importer<ImportedCode> = {
  entity: "violation_code",

  parseRows: async (source) => {
    const { table, options, operator } = source;
    requireSupportedTable(table);
    const separator = options.decimalSeparator ?? (await detectDecimalSeparator(table));
    const cellParsers = {
      code: createSchemaParser(shape.code),
      description: createSchemaParser(shape.description),
      amount: createAmountParser(separator, operator.currency),
      observationMinutes: table.hasField("observationMinutes") ? parseMinutes : () => undefined,
    };
    return parseRows<ImportedCode>(
      source,
      cellParsers,
      createConflictCheck(violationCodeImporter, "code"),
    );
  },

  serializeValues: ({ code, description, amount, observationMinutes = null }) =>
    JSON.stringify([code, description, amount, observationMinutes]),

  createFormatter:
    ({ operator }) =>
    ({ code, description, amount, observationMinutes }) => ({
      values: {
        code,
        description,
        amount: formatMoney(amount, operator.currency),
        observationMinutes: String(observationMinutes ?? "None"),
      },
    }),

  getIdentity: ({ code }) => code,

  idColumn: violationCodes.id,
  selectRecords: (db, condition) =>
    db.select(
      {
        id: violationCodes.id,
        isArchived: sql<boolean>`${violationCodes.archivedAt} is not null`,
        values: {
          ...pick(violationCodes, ["code", "description", "observationMinutes"]),
          amount: violationCodes.amountMinor,
        },
      },
      violationCodes,
      condition,
    ),
  matchRelatedRecords: (rows) =>
    and(
      isNull(violationCodes.archivedAt),
      inArray(violationCodes.code, compact(rows.map(({ code }) => code))),
    ),

  listQuestions: listAmountQuestions,

  saveChanges: async ({ db }, { added, restored, changed, archived }) => {
    await archiveViolationCodes(db, getIds(archived));
    for (const { id, values } of restored.concat(changed)) {
      await db.update(violationCodes, toColumns(values), eq(violationCodes.id, id));
    }
    await restoreViolationCodes(db, getIds(restored));
    if (added.length > 0) {
      const { currency } = await requireRow(db, operators, db.scope.operatorId);
      await db.insert(
        violationCodes,
        added.map(({ id, values }) => ({ ...toColumns(values), id, currency })),
      );
    }
    await publishListChange(db, "violationCodes", "everyone");
  },
};
