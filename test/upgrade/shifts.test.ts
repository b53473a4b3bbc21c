import { randomUUID } from "node:crypto";

import { sql } from "drizzle-orm";

import { dropDatabase, ensureDatabase } from "@dev/databaseServer";
import { connectDatabase, type Database } from "@server/db/database";
import { applyMigrations } from "@server/db/migrate";
import { scopeToOperator } from "@server/db/ScopedDatabase";
import { listRecentShifts } from "@server/features/shifts/service";
import { createLogger } from "@server/logger";
import { HOUR_MS, toTimestamp } from "@shared/rules/time";

import { applyFirstMigrations, V1_MIGRATION_COUNT } from "../support/migrations";

const DATABASE_NAME = `kerbline_test_upgrade_shifts_${process.pid}`;
const OPERATOR_ID = randomUUID();
const START_MS = Date.now();

/** Each case is one agent. A time is a number of hours ago, and shifts are newest first. */
const CASES = [
  {
    name: "a start and an end",
    events: { 30: "shift_start", 22: "shift_end", 21: "shift_end" },
    expectedShifts: [[30, 22, "user"]],
  },
  {
    name: "two starts",
    events: { 9: "shift_start", 2: "shift_start" },
    fixes: [8],
    expectedShifts: [
      [2, null, null],
      [9, 8, "replaced"],
    ],
  },
  {
    name: "a start and a resolution days later",
    events: { 100: "shift_start", 97: "pin", 1: "resolve" },
    expectedShifts: [[100, 97, "timeout"]],
  },
  {
    name: "a start and an end days later",
    events: { 100: "shift_start", 1: "shift_end" },
    fixes: [92, 84],
    expectedShifts: [[100, 84, "timeout"]],
  },
  { name: "an end without a start", events: { 5: "shift_end" }, expectedShifts: [] },
].map((testCase) => ({ fixes: [], ...testCase, agentId: randomUUID() }));

let database: Database;

function getHoursAgo(hourCount: number): string {
  return toTimestamp(START_MS - hourCount * HOUR_MS);
}

async function insertAgentRecords({ agentId, events, fixes }: (typeof CASES)[number]) {
  await database.execute(sql`insert into users (id, operator_id, name, email, role)
    values (${agentId}, ${OPERATOR_ID}, 'Priya Nair', ${`${agentId}@operator.test`}, 'officer')`);
  for (const [hoursAgo, type] of Object.entries(events)) {
    await database.execute(sql`insert into activity_events (operator_id, agent_id, type, at)
      values (${OPERATOR_ID}, ${agentId}, ${type}, ${getHoursAgo(Number(hoursAgo))})`);
  }
  for (const hoursAgo of fixes) {
    await database.execute(sql`insert into agent_locations (operator_id, agent_id, at, lat, lng, accuracy_m)
      values (${OPERATOR_ID}, ${agentId}, ${getHoursAgo(hoursAgo)}, 51, -1, 5)`);
  }
}

beforeAll(async () => {
  database = connectDatabase(await ensureDatabase(DATABASE_NAME), createLogger("error"));
  await applyFirstMigrations(database, V1_MIGRATION_COUNT);
  await database.execute(sql`insert into operators (id, name, time_zone, currency, default_region, notice_wording)
    values (${OPERATOR_ID}, 'Old Quay', 'Europe/London', 'GBP', 'GB', 'Pay this charge.')`);
  for (const testCase of CASES) await insertAgentRecords(testCase);
  await applyMigrations(database);
});

afterAll(async () => {
  await database.$client.end();
  await dropDatabase(DATABASE_NAME);
});

it.each(CASES)("derives shifts from $name in version 1.0", async ({ agentId, expectedShifts }) => {
  const shifts = await listRecentShifts(scopeToOperator(database, OPERATOR_ID), agentId);

  expect(shifts).toMatchObject(
    expectedShifts.map(([start, end, endReason]) => ({
      startedAt: getHoursAgo(start),
      endedAt: end && getHoursAgo(end),
      endReason,
    })),
  );
});
