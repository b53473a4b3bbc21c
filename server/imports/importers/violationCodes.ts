import { isNull, sql } from "drizzle-orm";
import { z } from "zod";

import { formatMoney } from "@shared/format/money";
import { formatCount } from "@shared/format/text";
import { type ViolationCode, violationCodeSchema } from "@shared/schemas/violationCodes";

import type { Importer, ImportSource } from "./importer";
import { violationCodes } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { defineStatement, type Placeholders, scopeOperatorId } from "../../db/statements";
import { violationCodeFields } from "../../features/sync/cachedLists/fields";
import { createFieldError } from "../../http/HttpError";
import type { MappedTable } from "../columnMapping";
import { parseRows } from "../parseRows";
import { createAmountParser, DECIMAL_SEPARATOR_CHOICE } from "../values/amounts";
import { CellError, createCellSchema } from "../values/cellSchema";
import { detectNotation } from "../values/notation";

type CodeRecord = Omit<ViolationCode, "id">;

/** Each zone lists the ids of its codes, and each phone stores those lists. */
const MAX_CODE_COUNT = 2000;

/** Such a column would otherwise be read as amounts a hundred times too large. */
const MINOR_UNIT_COLUMN_NAME = /pence|cents|minor/i;

const upsertCodes = defineStatement(
  "import_violation_codes",
  ({ records }: Placeholders<{ records: string }>) => sql`insert into ${violationCodes}
      (operator_id, code, description, amount_minor, currency, observation_minutes)
    select ${scopeOperatorId}, records.*
    from json_to_recordset(${records}) as records
      (code text, description text, "amountMinor" int, currency text, "observationMinutes" int)
    on conflict (operator_id, code) where archived_at is null
    do update set description = excluded.description, amount_minor = excluded.amount_minor,
      observation_minutes = excluded.observation_minutes`,
);

function listCurrentCodes(db: ScopedDatabase): Promise<ViolationCode[]> {
  return db.select(violationCodeFields, violationCodes, isNull(violationCodes.archivedAt));
}

function getFingerprint(record: CodeRecord): string {
  return JSON.stringify([
    record.code,
    record.description,
    record.amountMinor,
    record.observationMinutes,
  ]);
}

/** An empty cell and 0 both mean that the code needs no observation. */
function parseMinutes(text: string): number | null {
  if (text === "") return null;
  const [, digits] = /^(\d+)(?:[.,]00?)?(?: ?min(?:ute)?s?)?$/i.exec(text.normalize("NFKC")) ?? [];
  if (digits === undefined) throw new CellError("Enter a whole number of minutes");
  return Number(digits) || null;
}

function requireSupportedTable(table: MappedTable): void {
  if (table.rows.length > MAX_CODE_COUNT) {
    throw createFieldError({
      file: `Import at most ${formatCount(MAX_CODE_COUNT, "violation code")}`,
    });
  }
  const amountColumn = table.getColumnName("amount");
  if (MINOR_UNIT_COLUMN_NAME.test(amountColumn)) {
    throw createFieldError({
      "columnMapping.amount": `“${amountColumn}” seems to be in pence or cents. Give amounts such as 70.50, in a column named Amount`,
    });
  }
}

async function parseCodes(source: ImportSource, db: ScopedDatabase): Promise<CodeRecord[]> {
  const { table, options, operator } = source;
  requireSupportedTable(table);
  const separator =
    options.decimalSeparator ?? (await detectNotation(table, ["amount"], DECIMAL_SEPARATOR_CHOICE));

  const fingerprintsByCode = new Map<string, string>();
  function agreesWithEarlierRows(record: CodeRecord): boolean {
    const fingerprint = getFingerprint(record);
    if (!fingerprintsByCode.has(record.code)) fingerprintsByCode.set(record.code, fingerprint);
    return fingerprintsByCode.get(record.code) === fingerprint;
  }

  // A file without that column leaves the observation times of existing codes as they are.
  const retainedCodes = table.hasField("observationMinutes") ? [] : await listCurrentCodes(db);
  const retainedMinutes = new Map(retainedCodes.map((row) => [row.code, row.observationMinutes]));

  const { shape } = violationCodeSchema;
  const rowSchema = z
    .object({
      code: shape.code,
      description: shape.description,
      amount: createCellSchema(createAmountParser(separator, operator.currency)),
      observationMinutes: createCellSchema(parseMinutes).pipe(shape.observationMinutes),
    })
    .transform(({ code, description, amount, observationMinutes }) => ({
      code,
      description,
      amountMinor: amount,
      currency: operator.currency,
      observationMinutes: retainedMinutes.get(code) ?? observationMinutes,
    }))
    .refine(agreesWithEarlierRows, {
      path: ["code"],
      error: "An earlier row has this code with other values",
    });
  return parseRows(source, rowSchema);
}

/** An existing code takes the file's description and amount. */
export const violationCodeImporter: Importer<CodeRecord> = {
  entity: "violation_code",
  parseRecords: parseCodes,
  getFingerprint,
  listStoredRecords: listCurrentCodes,

  previewRecord: ({ code, description, amountMinor, currency, observationMinutes }) => ({
    values: {
      code,
      description,
      amount: formatMoney(amountMinor, currency),
      observationMinutes: String(observationMinutes ?? "None"),
    },
  }),

  saveBatch: (db, records) => db.execute(upsertCodes, { records: JSON.stringify(records) }),
};
