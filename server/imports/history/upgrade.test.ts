import { randomUUID } from "node:crypto";

import { sql } from "drizzle-orm";

import { dropDatabase, ensureDatabase } from "@dev/databaseServer";
import { listImportsEndpoint, previewUndoEndpoint } from "@shared/schemas/console/imports";
import { importPermits } from "@test/factories/permitImports";
import { createTestOperator } from "@test/factories/testOperator";
import { applyFirstMigrations, V1_MIGRATION_COUNT } from "@test/support/migrations";
import { startTestServer } from "@test/support/testServer";

import { connectDatabase } from "../../db/database";
import { applyMigrations } from "../../db/migrate";
import { createLogger } from "../../logger";

const DATABASE_NAME = `kerbline_test_import_upgrade_${process.pid}`;
const [OPERATOR_ID, USER_ID, EDITED_PERMIT_ID] = [randomUUID(), randomUUID(), randomUUID()];

/** An import of two permits, of which one was then edited, and a permit from the form. */
const V1_ROWS_SQL = `
  insert into operators (id, name, time_zone, currency, default_region, notice_wording)
  values ('${OPERATOR_ID}', 'Old Quay', 'Europe/London', 'GBP', 'GB', '');
  insert into users (id, operator_id, name, email, is_administrator)
  values ('${USER_ID}', '${OPERATOR_ID}', 'Ana Reis', 'ana@old-quay.test', true);
  insert into permits (id, plate, created_at, operator_id, region, zone_ids, type, valid_from, valid_to)
  select id, plate, created_at::timestamptz, '${OPERATOR_ID}', 'GB', array[gen_random_uuid()],
    'Resident', '2020-01-01', '2999-01-01'
  from (values (gen_random_uuid(), 'AB12CDE', '2026-05-01 09:00:00.123Z'),
    ('${EDITED_PERMIT_ID}', 'ED17TED', '2026-05-01 09:00:00.123Z'),
    (gen_random_uuid(), 'FO12RMM', '2026-05-01 09:00:01Z')) as given (id, plate, created_at);
  insert into audit_entries (operator_id, user_id, entity, entity_id, action, summary, at)
  values ('${OPERATOR_ID}', '${USER_ID}', 'permit', null, 'imported', '2 permits', '2026-05-01 09:00:00.123Z'),
    ('${OPERATOR_ID}', '${USER_ID}', 'permit', '${EDITED_PERMIT_ID}', 'updated', 'ED17TED', '2026-06-01')`;

let server;
let administrator;
let storedImports;

beforeAll(async () => {
  const database = connectDatabase(await ensureDatabase(DATABASE_NAME), createLogger("error"));
  await applyFirstMigrations(database, V1_MIGRATION_COUNT);
  await database.execute(sql.raw(V1_ROWS_SQL));
  await applyMigrations(database);
  server = await startTestServer({ database });
  ({ administrator } = await createTestOperator(server, { id: OPERATOR_ID }));
  storedImports = (await administrator.callEndpoint(listImportsEndpoint)).body.items;
});

afterAll(async () => {
  await server.stopServer();
  await dropDatabase(DATABASE_NAME);
});

function listOutcomes({ listedRows }) {
  return listedRows.map(({ outcome, values }) => `${values.plate} ${outcome}`);
}

describe("an import made by version 1.0", () => {
  it("is in the history", () => {
    expect(storedImports).toMatchObject([
      { entity: "permits", userName: "Ana Reis", addedCount: 2 },
    ]);
  });

  it("can be replaced", async () => {
    const options = { replacesImportId: storedImports[0].id, dryRun: true };

    const { body } = await importPermits(
      administrator,
      ["AB12CDE,Market Square,Business"],
      options,
    );

    expect(listOutcomes(body)).toEqual(["AB12CDE changed", "ED17TED archived"]);
  });

  it("can be undone, except for its edited record", async () => {
    const params = { id: storedImports[0].id };

    const { body } = await administrator.callEndpoint(previewUndoEndpoint, { params });

    expect(listOutcomes(body)).toEqual(["AB12CDE archived", "ED17TED skipped"]);
  });
});
