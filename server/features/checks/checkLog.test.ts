import { randomUUID } from "node:crypto";

import { getTableColumns } from "drizzle-orm";
import { range } from "es-toolkit";

import { DAY_MS, HOUR_MS } from "@shared/rules/time";
import {
  createChecksEndpoint,
  getCheckCountsEndpoint,
  MAX_CHECK_BATCH_SIZE,
} from "@shared/schemas/checks";
import { getTimelineEndpoint } from "@shared/schemas/timeline";
import { getVehicleEndpoint } from "@shared/schemas/vehicles";
import { getTimestampAt, insertShift, TEST_DAY } from "@test/factories/activity";
import { getTimestampFromNow, TEST_PLATE, ZONE_CENTRE } from "@test/factories/entities";
import { createTestOperator } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";

import { removeCheckPlatesJob } from "./checkLog";
import { checks } from "../../db/schema";

const server = setUpTestServer();

function buildCheck(zoneId: string | null, overrides = {}) {
  const at = getTimestampFromNow(0);
  const values = { plate: TEST_PLATE, verdict: "authorised", source: "scan" };
  return { id: randomUUID(), zoneId, at, ...values, ...overrides };
}

function postChecks(user, records) {
  return user.callEndpoint(createChecksEndpoint, { body: { checks: records } });
}

function listChecks(db) {
  return db.select(getTableColumns(checks), checks).orderBy(checks.at);
}

describe("POST /checks", () => {
  it("stores a check once when its batch is sent twice", async () => {
    const { officer, zone, db } = await createTestOperator(server);
    const check = buildCheck(zone.id, ZONE_CENTRE);

    await Promise.all([postChecks(officer, [check]), postChecks(officer, [check, check])]);

    expect(await listChecks(db)).toMatchObject([check]);
  });

  it.each([
    [MAX_CHECK_BATCH_SIZE, MAX_CHECK_BATCH_SIZE],
    [MAX_CHECK_BATCH_SIZE + 1, 0],
  ])("of a batch of %i, stores %i", async (batchSize, expectedCount) => {
    const { officer, zone, db } = await createTestOperator(server);
    const position = { lat: 50.712345678901234, lng: -1.9812345678901234 };

    await postChecks(
      officer,
      range(batchSize).map(() => buildCheck(zone.id, position)),
    );

    expect(await listChecks(db)).toHaveLength(expectedCount);
  });

  it("refuses a check in another operator's zone, and stores the rest of the batch", async () => {
    const { officer, db } = await createTestOperator(server);
    const { zone: foreignZone } = await createTestOperator(server);
    const validCheck = buildCheck(null);

    const { status } = await postChecks(officer, [buildCheck(foreignZone.id), validCheck]);

    expect(status).toBe(404);
    expect(await listChecks(db)).toMatchObject([validCheck]);
  });

  it("refuses a latitude without a longitude", async () => {
    const { officer, zone } = await createTestOperator(server);

    expect((await postChecks(officer, [buildCheck(zone.id, { lat: 50 })])).status).toBe(400);
  });

  it("gives a check from the future the time of its arrival", async () => {
    const { officer, zone, db } = await createTestOperator(server);

    await postChecks(officer, [buildCheck(zone.id, { at: getTimestampFromNow(DAY_MS) })]);

    const [{ at, receivedAt }] = await listChecks(db);
    expect(at).toBe(receivedAt);
  });
});

it("counts the user's own checks in each shift", async () => {
  const { officer, supervisor, zone, db } = await createTestOperator(server);
  const buildCheckAt = (time: string) => buildCheck(zone.id, { at: getTimestampAt(time) });
  await insertShift(db, officer.id, getTimestampAt("08:00"), getTimestampAt("12:00"));
  await insertShift(db, officer.id, getTimestampAt("14:00"), getTimestampAt("16:00"));
  await postChecks(officer, ["09:00", "10:00", "15:00"].map(buildCheckAt));
  await postChecks(supervisor, [buildCheckAt("15:00")]);

  const { body } = await officer.callEndpoint(getCheckCountsEndpoint);

  expect(body.shifts).toMatchObject([{ checkCount: 1 }, { checkCount: 2 }]);
});

it("tells an agent when and by whom a vehicle was last seen", async () => {
  const { officer, supervisor, zone } = await createTestOperator(server);
  const [earlierAt, at] = [getTimestampFromNow(-DAY_MS), getTimestampFromNow(-HOUR_MS)];
  await postChecks(supervisor, [
    buildCheck(zone.id, { at: earlierAt }),
    buildCheck(zone.id, { at }),
  ]);

  const { body } = await officer.callEndpoint(getVehicleEndpoint, {
    params: { plate: TEST_PLATE },
  });

  expect(body.sightings[0]).toEqual({
    at,
    zoneId: zone.id,
    agentId: supervisor.id,
    agentName: supervisor.name,
  });
});

describe("the timeline", () => {
  async function fetchTimeline(overridesByTime: Record<string, object>) {
    const { officer, zone } = await createTestOperator(server);
    const records = Object.entries(overridesByTime).map(([time, overrides]) =>
      buildCheck(zone.id, { at: getTimestampAt(time), ...overrides }),
    );
    await postChecks(officer, records);
    const input = { params: { id: officer.id }, query: { day: TEST_DAY } };
    return (await officer.callEndpoint(getTimelineEndpoint, input)).body;
  }

  it("shows a run of checks as one event", async () => {
    const { events } = await fetchTimeline({
      "09:00": {},
      "09:08": { verdict: "not_authorised" },
      "09:16": {},
    });

    expect(events).toMatchObject([
      {
        type: "checks",
        at: getTimestampAt("09:00"),
        endedAt: getTimestampAt("09:16"),
        zoneName: "Market Square",
        checkCount: 3,
        authorisedCount: 2,
      },
    ]);
  });

  it.each([
    ["a pause", { "09:11": {} }],
    ["a change of zone", { "09:01": { zoneId: null } }],
  ])("starts a new run after %s", async (_description, secondCheck) => {
    const timeline = await fetchTimeline({ "09:00": {}, ...secondCheck });

    expect(timeline).toMatchObject({
      events: [{ checkCount: 1 }, { checkCount: 1 }],
      summary: { checkCount: 2 },
    });
  });
});

it("removes only the plate, and only from checks that are older than 30 days", async () => {
  const { officer, zone, db } = await createTestOperator(server);
  const oldCheck = buildCheck(zone.id, { at: getTimestampFromNow(-30 * DAY_MS - HOUR_MS) });
  const newCheck = buildCheck(zone.id, { at: getTimestampFromNow(-30 * DAY_MS + HOUR_MS) });
  await postChecks(officer, [oldCheck, newCheck]);

  await removeCheckPlatesJob.runJob({ db });

  expect(await listChecks(db)).toMatchObject([{ ...oldCheck, plate: null }, newCheck]);
});
