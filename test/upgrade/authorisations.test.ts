import { dropDatabase, ensureDatabase } from "@dev/databaseServer";
import { connectDatabase, type Database } from "@server/db/database";
import { applyMigrations } from "@server/db/migrate";
import { whitelistEntries, zones } from "@server/db/schema";
import { createLogger } from "@server/logger";

import { applyFirstMigrations, V1_MIGRATION_COUNT } from "../support/migrations";

const DATABASE_NAME = `kerbline_test_upgrade_authorisations_${process.pid}`;
const ADDED_AT = "2026-03-01T09:00:00.000Z";

const V1_ROWS = `
  insert into operators (name, time_zone, currency, default_region, notice_wording)
  values ('Old Quay', 'Europe/London', 'GBP', 'GB', 'Pay this charge.');

  insert into violation_codes (operator_id, code, description, amount_minor, currency)
  select id, code, 'No valid permit', 7000, currency from operators, unnest(array['01', '02']) code;

  insert into zones (operator_id, name, violation_code_ids, polygon)
  select id, 'Every code', array(select id from violation_codes), '{}'::jsonb from operators
  union all
  select id, 'One code', array(select id from violation_codes limit 1), '{}' from operators;

  insert into whitelist_entries (operator_id, plate, region, zone_ids, reason, created_at)
  select id, 'AB12CDE', 'GB', array(select id from zones), 'Nurse', '${ADDED_AT}' from operators`;

let database: Database;

beforeAll(async () => {
  database = connectDatabase(await ensureDatabase(DATABASE_NAME), createLogger("error"));
  await applyFirstMigrations(database, V1_MIGRATION_COUNT);
  await database.$client.query(V1_ROWS);
  await applyMigrations(database);
});

afterAll(async () => {
  await database.$client.end();
  await dropDatabase(DATABASE_NAME);
});

describe("an upgrade from version 1.0", () => {
  it("allows all codes only in a zone that listed every code", async () => {
    expect(await database.select().from(zones).orderBy(zones.name)).toMatchObject([
      { name: "Every code", allowsAllCodes: true, violationCodeIds: [] },
      { name: "One code", allowsAllCodes: false, violationCodeIds: [expect.any(String)] },
    ]);
  });

  it("starts a whitelist entry when it was added", async () => {
    expect(await database.select().from(whitelistEntries)).toMatchObject([{ validFrom: ADDED_AT }]);
  });
});
