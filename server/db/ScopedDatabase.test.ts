import { eq, getTableColumns, sql } from "drizzle-orm";
import { range } from "es-toolkit";

import { buildPermit } from "@test/factories/entities";
import { createTestOperator } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";

import { requireRow } from "./requireRow";
import { apiKeys, permits, zones } from "./schema";
import { ScopedDatabase } from "./ScopedDatabase";
import { defineStatement, MAX_PREPARED_ARRAY_LENGTH, scopeTable, selectScoped } from "./statements";

const server = setUpTestServer();

function scopeToOfficer({ operatorId, id, zoneIds }) {
  return new ScopedDatabase(server.database, { operatorId, officer: { userId: id, zoneIds } });
}

describe("ScopedDatabase", () => {
  it("keeps the scope around a condition with OR", async () => {
    const { officer, zone, otherZone } = await createTestOperator(server);
    const condition = sql`${eq(zones.id, zone.id)} or ${eq(zones.id, otherZone.id)}`;

    const rows = await scopeToOfficer(officer).select({ id: zones.id }, zones, condition);

    expect(rows).toEqual([{ id: zone.id }]);
  });

  it("scopes the tables of a prepared statement", async () => {
    const { officer, zone } = await createTestOperator(server);
    const statement = defineStatement(
      "select_zone_ids",
      () => sql`select id from ${scopeTable(zones)}`,
    );

    expect(await scopeToOfficer(officer).execute(statement, {})).toEqual([{ id: zone.id }]);
  });

  it.each([
    [MAX_PREPARED_ARRAY_LENGTH, true],
    [MAX_PREPARED_ARRAY_LENGTH + 1, false],
  ])("reuses a plan for an array of length %i: %s", async (length, isPrepared) => {
    const { db } = await createTestOperator(server);
    const name = `select_array_of_${length}`;
    const statement = defineStatement(
      name,
      ({ numbers }) => sql`select cardinality(${numbers}::int[]) as length,
        exists (select from pg_prepared_statements where name = ${name}) as "isPrepared"`,
    );

    expect(await db.execute(statement, { numbers: range(length) })).toEqual([
      { length, isPrepared },
    ]);
  });

  it("refuses to prepare a statement that reads a table without the scope", () => {
    expect(() => defineStatement("select_all_zones", () => sql`select id from ${zones}`)).toThrow(
      "must use scopeTable",
    );
  });

  it("returns the same rows from a prepared select as from the query builder", async () => {
    const { officer } = await createTestOperator(server);
    const db = scopeToOfficer(officer);
    const fields = getTableColumns(zones);
    const statement = defineStatement("select_zones", () => selectScoped(fields, zones, sql`true`));

    const rows = await db.execute(statement, {});

    expect(rows).toEqual(await db.select(fields, zones));
  });

  it("gives an officer no rows of a table without an officer condition", async () => {
    const { officer, createIngestClient } = await createTestOperator(server);
    await createIngestClient();

    expect(await scopeToOfficer(officer).select({ id: apiKeys.id }, apiKeys)).toEqual([]);
  });

  it("does not update another operator's row", async () => {
    const { db } = await createTestOperator(server);
    const otherOperator = await createTestOperator(server);

    const { rowCount } = await db.update(
      zones,
      { name: "Renamed" },
      eq(zones.id, otherOperator.zone.id),
    );

    expect(rowCount).toBe(0);
  });

  it("rolls a transaction back when its callback throws", async () => {
    const { db } = await createTestOperator(server);

    const result = db.runTransaction(async (transaction) => {
      await transaction.insert(permits, buildPermit());
      throw new Error("Callback failed");
    });

    await expect(result).rejects.toThrow("Callback failed");
    expect(await db.select({ id: permits.id }, permits)).toEqual([]);
  });
});

describe("requireRow", () => {
  it("throws 403 for a row of the same operator outside the officer's zones", async () => {
    const { officer, otherZone } = await createTestOperator(server);

    await expect(requireRow(scopeToOfficer(officer), zones, otherZone.id)).rejects.toMatchObject({
      status: 403,
    });
  });

  it("throws 404 for another operator's row", async () => {
    const { db } = await createTestOperator(server);
    const otherOperator = await createTestOperator(server);

    await expect(requireRow(db, zones, otherOperator.zone.id)).rejects.toMatchObject({
      status: 404,
    });
  });
});
