import { cp, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { sql } from "drizzle-orm";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { omit, range } from "es-toolkit";

import { dropDatabase, ensureDatabase } from "@dev/databaseServer";
import { buildOperator } from "@test/factories/entities";

import { getOperator } from "./queries";
import { connectDatabase, type Database } from "../../db/database";
import { applyMigrations } from "../../db/migrate";
import { operators } from "../../db/schema";
import { scopeToOperator } from "../../db/ScopedDatabase";
import { createLogger } from "../../logger";
import { MIGRATIONS_DIRECTORY } from "../../paths";

// Slugs are unique across operators, so these tests cannot share the other files' database.
const DATABASE_NAME = `kerbline_test_slug_${process.pid}`;

let database: Database;
let rowsBeforeUpgrade: object[];

async function applyFirstMigrations(migrationCount: number): Promise<void> {
  const directory = await mkdtemp(path.join(tmpdir(), "kerbline-migrations-"));
  await cp(MIGRATIONS_DIRECTORY, directory, { recursive: true });
  const journalPath = path.join(directory, "meta/_journal.json");
  const { entries } = JSON.parse(await readFile(journalPath, "utf8")) as { entries: object[] };
  await writeFile(journalPath, JSON.stringify({ entries: entries.slice(0, migrationCount) }));
  await migrate(database, { migrationsFolder: directory });
  await rm(directory, { recursive: true });
}

/** Only the operators from before the upgrade have a user. */
async function listOperatorsWithUsers() {
  const { rows } = await database.execute(sql`
    select operators.*, users.email from operators join users on users.operator_id = operators.id
    order by operators.id`);
  return rows;
}

async function insertOperator(name: string) {
  const operator = { ...buildOperator({ name }), portalUrl: null };
  const [row] = await database.insert(operators).values(operator).returning();
  return row;
}

beforeAll(async () => {
  database = connectDatabase(await ensureDatabase(DATABASE_NAME), createLogger("error"));
  await applyFirstMigrations(2);
  await database.execute(sql`
    insert into operators (name, portal_url, time_zone, currency, default_region, notice_wording)
    values ('Old Quay', null, 'Europe/London', 'GBP', 'GB', 'Pay this charge.'),
           ('OLD QUAY', 'https://quay.example', 'Europe/Dublin', 'EUR', 'IE', 'Pay now.');
    insert into users (operator_id, name, email, is_administrator)
    select id, 'Helen Marsh', id || '@operator.test', true from operators`);
  rowsBeforeUpgrade = await listOperatorsWithUsers();
  await applyMigrations(database);
});

afterAll(async () => {
  await database.$client.end();
  await dropDatabase(DATABASE_NAME);
});

describe("an upgrade from migration 0001", () => {
  it("gives each existing operator its own slug", async () => {
    const rows = await listOperatorsWithUsers();

    expect(rows.map(({ slug }) => slug).sort()).toEqual(["old-quay", "old-quay-2"]);
  });

  it("changes no other value", async () => {
    const rows = await listOperatorsWithUsers();

    expect(rows.map((row) => omit(row, ["slug"]))).toEqual(rowsBeforeUpgrade);
  });
});

describe("a new operator's slug", () => {
  it.each([
    ["Harbourside Parking", "harbourside-parking"],
    ["St. Mary’s Park & Ride (UK)", "st-marys-park-ride-uk"],
    ["Łódź Straße Ærø", "lodz-strasse-aero"],
    ["Royal Borough of Kensington and Chelsea", "royal-borough-of-kensington"],
    ["Parkraumbewirtschaftungsgesellschaft", "parkraumbewirtschaftungsgesell"],
    ["東京 Парковка 24", "parking"],
    ["Assets", "assets-2"],
  ])("for the name %s is %s", async (name, expectedSlug) => {
    expect((await insertOperator(name)).slug).toBe(expectedSlug);
  });

  it("is numbered when operators with one name are created concurrently", async () => {
    const rows = await Promise.all(range(4).map(() => insertOperator("Pier")));

    expect(rows.map(({ slug }) => slug).sort()).toEqual(["pier", "pier-2", "pier-3", "pier-4"]);
  });

  it("stays in the portal URL after the operator is renamed", async () => {
    const db = scopeToOperator(database, (await insertOperator("Northgate")).id);

    await db.update(operators, { name: "Southgate" }, undefined);

    const { portalUrl } = await getOperator(db, "https://kerbline.example");
    expect(portalUrl).toBe("https://kerbline.example/portal/northgate");
  });
});
