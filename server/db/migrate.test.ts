import { readFile } from "node:fs/promises";
import path from "node:path";

import { sql } from "drizzle-orm";
import { omit } from "es-toolkit";

import { dropDatabase, ensureDatabase } from "@dev/databaseServer";
import { applyFirstMigrations } from "@test/support/migrations";

import { connectDatabase, type Database } from "./database";
import { applyMigrations } from "./migrate";
import { createLogger } from "../logger";

const DATABASE_NAME = `kerbline_test_migrate_${process.pid}`;
const SAMPLE_MIGRATION_COUNT = 2;
const SAMPLE_PATH = path.join(__dirname, "migrateSample.0001.sql");
const SAMPLE_TABLE_NAMES = [
  "operators",
  "users",
  "violation_codes",
  "zones",
  "permits",
  "charges",
  "charge_photos",
  "disputes",
  "dispute_statements",
];

const CONVERTED_COLUMN_NAMES = ["violation_code_ids", "change_xid"];

let database: Database;
const rowsBeforeUpgrade: Record<string, object[]> = {};

async function listRows(tableName: string) {
  const { rows } = await database.execute(
    sql`select * from ${sql.identifier(tableName)} order by id`,
  );
  return rows;
}

beforeAll(async () => {
  database = connectDatabase(await ensureDatabase(DATABASE_NAME), createLogger("error"));
  await applyFirstMigrations(database, SAMPLE_MIGRATION_COUNT);
  await database.execute(sql.raw(await readFile(SAMPLE_PATH, "utf8")));
  for (const tableName of SAMPLE_TABLE_NAMES) {
    rowsBeforeUpgrade[tableName] = await listRows(tableName);
  }
  await applyMigrations(database);
});

afterAll(async () => {
  await database.$client.end();
  await dropDatabase(DATABASE_NAME);
});

describe("an upgrade from migration 0001", () => {
  it.each(SAMPLE_TABLE_NAMES)("keeps every stored value of %s", async (tableName) => {
    const rows = await listRows(tableName);

    expect(rows).not.toHaveLength(0);
    expect(rows).toMatchObject(
      rowsBeforeUpgrade[tableName].map((row) => omit(row, CONVERTED_COLUMN_NAMES)),
    );
  });

  it("gives each existing operator its own slug", async () => {
    const rows = await listRows("operators");

    expect(rows.map(({ slug }) => slug).sort()).toEqual(["old-quay", "old-quay-2"]);
  });
});
