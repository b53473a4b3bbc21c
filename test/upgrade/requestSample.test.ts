import { readFile } from "node:fs/promises";
import path from "node:path";

import { dropDatabase, ensureDatabase } from "@dev/databaseServer";
import { connectDatabase } from "@server/db/database";
import { applyMigrations } from "@server/db/migrate";
import { disputes, flags, violationCodes, zones } from "@server/db/schema";
import { scopeToOperator } from "@server/db/ScopedDatabase";
import { createSession } from "@server/features/accounts/signIn";
import { createLogger } from "@server/logger";

import REQUESTS from "./requestSample.v1.json";
import { buildFlag, buildViolationCode, buildZone } from "../factories/entities";
import { createTestOperator } from "../factories/testOperator";
import { applyFirstMigrations, V1_MIGRATION_COUNT } from "../support/migrations";
import { setUpTestServer } from "../support/setUpTestServer";
import { createTestClient } from "../support/testClient";
import { startTestServer, type TestServer } from "../support/testServer";

// The sample has one request for each write that a version 1.0 phone makes. Never edit it.

/** The records that the requests refer to. */
const IDS = {
  operator: "10000000-0000-4000-8000-000000000001",
  officer: "10000000-0000-4000-8000-000000000002",
  supervisor: "10000000-0000-4000-8000-000000000003",
  zone: "10000000-0000-4000-8000-000000000004",
  violationCode: "10000000-0000-4000-8000-000000000005",
  chargedFlag: "10000000-0000-4000-8000-000000000006",
  goneFlag: "10000000-0000-4000-8000-000000000007",
  dispute: "10000000-0000-4000-8000-000000000009",
};

/** Sends the request as its user, and returns the response's status. */
async function sendRequest(server: TestServer, request: (typeof REQUESTS)[number]) {
  const db = scopeToOperator(server.database, IDS.operator);
  const token = await createSession(db, IDS[request.role], "phone");
  const { http } = createTestClient(server.url, { Authorization: `Bearer ${token}` });
  if (!request.pngBase64) return (await http.post(request.path, request.body)).status;

  const form = new FormData();
  for (const [name, value] of Object.entries(request.body)) form.append(name, value);
  form.append("file", new Blob([Buffer.from(request.pngBase64, "base64")]));
  return (await http.post(request.path, form)).status;
}

describe("a migrated version 1.0 database", () => {
  const databaseName = `kerbline_test_upgrade_${process.pid}`;
  let server: TestServer;

  beforeAll(async () => {
    const databaseUrl = await ensureDatabase(databaseName);
    const database = connectDatabase(databaseUrl, createLogger("error"));
    await applyFirstMigrations(database, V1_MIGRATION_COUNT);
    await database.$client.query(
      await readFile(path.join(__dirname, "databaseSample.v1.sql"), "utf8"),
    );
    await applyMigrations(database);
    await database.$client.end();

    vi.stubEnv("TEST_DATABASE_URL", databaseUrl);
    server = await startTestServer();
    vi.unstubAllEnvs();
  });

  afterAll(async () => {
    await server.stopServer();
    await dropDatabase(databaseName);
  });

  // A registration belongs to one session, so the database sample has none.
  const storedRequests = REQUESTS.filter((request) => request.path !== "/devices");

  it.each(storedRequests)("returns 200 for the replay of $name", async (request) => {
    expect(await sendRequest(server, request)).toBe(200);
  });
});

describe("a new database", () => {
  const server = setUpTestServer();
  const firstStatuses: Record<string, number> = {};

  beforeAll(async () => {
    const { db, createUser, insertCharge } = await createTestOperator(server, { id: IDS.operator });
    await db.insert(violationCodes, buildViolationCode({ id: IDS.violationCode, code: "06" }));
    await db.insert(zones, buildZone({ id: IDS.zone, name: "Old Quay" }));
    await createUser({ id: IDS.officer, zoneIds: [IDS.zone] });
    await createUser({ id: IDS.supervisor, role: "supervisor" });
    const flagFields = { zoneId: IDS.zone, flaggedAt: "2026-06-01T09:00:00.000Z" };
    await db.insert(flags, [
      buildFlag({ ...flagFields, id: IDS.chargedFlag, plate: "AB12CDE" }),
      buildFlag({ ...flagFields, id: IDS.goneFlag, plate: "CD34EFG" }),
    ]);
    const disputedCharge = await insertCharge({ status: "disputed" });
    await db.insert(disputes, { id: IDS.dispute, chargeId: disputedCharge.id });

    for (const request of REQUESTS) {
      firstStatuses[request.name] = await sendRequest(server, request);
    }
  });

  it.each(REQUESTS)("accepts $name", ({ name }) => {
    expect(firstStatuses[name]).toBeOneOf([200, 201]);
  });

  it.each(REQUESTS)("returns 200 for the replay of $name", async (request) => {
    expect(await sendRequest(server, request)).toBe(200);
  });
});
