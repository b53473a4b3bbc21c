import { range } from "es-toolkit";

import { dropDatabase, ensureDatabase } from "@dev/databaseServer";
import { buildOperator } from "@test/factories/entities";

import { getOperator } from "./queries";
import { connectDatabase, type Database } from "../../db/database";
import { applyMigrations } from "../../db/migrate";
import { operators } from "../../db/schema";
import { scopeToOperator } from "../../db/ScopedDatabase";
import { createLogger } from "../../logger";

// Slugs are unique across operators, so these tests cannot share the other files' database.
const DATABASE_NAME = `kerbline_test_slug_${process.pid}`;

let database: Database;

async function insertOperator(name: string) {
  const operator = { ...buildOperator({ name }), portalUrl: null };
  const [row] = await database.insert(operators).values(operator).returning();
  return row;
}

beforeAll(async () => {
  database = connectDatabase(await ensureDatabase(DATABASE_NAME), createLogger("error"));
  await applyMigrations(database);
});

afterAll(async () => {
  await database.$client.end();
  await dropDatabase(DATABASE_NAME);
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
