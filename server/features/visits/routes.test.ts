import { eq } from "drizzle-orm";

import { describeCoverage } from "@shared/format/patrolReports";
import { addCalendarDays, getLocalDay, MINUTE_MS } from "@shared/rules/time";
import { listLiveAgentsEndpoint } from "@shared/schemas/agents";
import type { Endpoint } from "@shared/schemas/endpoint";
import { exportCoverageEndpoint, getCoverageEndpoint } from "@shared/schemas/patrolReports";
import { getTimelineEndpoint } from "@shared/schemas/timeline";
import { buildFix, buildFixes, getPositionNorth } from "@test/factories/activity";
import { getTimestampFromNow, ZONE_CENTRE } from "@test/factories/entities";
import { createOperatorOnDuty, postFixes, postShiftEvent } from "@test/factories/locations";
import { createTestOperator, type TestOperator } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";

import { zones } from "../../db/schema";

const server = setUpTestServer();

// A Wednesday, when London is one hour ahead of UTC.
const DAY = "2026-06-10";

/** The zone is controlled on Wednesday mornings. */
async function patrolZone(start: string, end: string, metresPerMinute = 0) {
  const operator = await createTestOperator(server);
  const { officer, zone, db } = operator;
  const rules = {
    name: "=Quay",
    dailyVisitTarget: 2,
    createdAt: "2026-01-01T00:00:00Z",
    controlledHours: [{ days: [3], from: "08:00", to: "12:00" }],
  };
  const fixes = buildFixes(`${DAY}T${start}:00.000Z`, `${DAY}T${end}:00.000Z`, metresPerMinute);
  await db.update(zones, rules, eq(zones.id, zone.id));
  await postShiftEvent(officer, "shift_start", fixes[0].at);
  await postFixes(officer, fixes);
  return operator;
}

async function fetchCoverage(
  { supervisor }: TestOperator,
  endpoint: Endpoint = getCoverageEndpoint,
) {
  return (
    await supervisor.callEndpoint(endpoint, { query: { from: DAY, to: addCalendarDays(DAY, 1) } })
  ).body;
}

it.each([
  ["a stay within controlled hours", ["09:00", "09:10"], 1],
  ["a stay outside controlled hours", ["15:00", "15:10"], 0],
  ["passing through", ["09:00", "09:10", 100], 0],
] as const)("counts %s", async (_name, [start, end, speed], expectedCount) => {
  const coverage = await fetchCoverage(await patrolZone(start, end, speed));

  expect(coverage.zones[0].visitCounts).toEqual([expectedCount, null]);
});

it("describes the share of the target that was met", async () => {
  expect(describeCoverage(await fetchCoverage(await patrolZone("09:00", "09:10")))).toEqual({
    title: "50% of visits made",
    detail: "1 missed, in 1 zone",
  });
});

it("exports a zone's name as text", async () => {
  expect(await fetchCoverage(await patrolZone("09:00", "09:10"), exportCoverageEndpoint)).toContain(
    `${DAY},'=Quay,1,2`,
  );
});

describe("an officer whose last accurate fix is 20 minutes old", () => {
  let operator: TestOperator;
  const at = getTimestampFromNow(-20 * MINUTE_MS);

  beforeAll(async () => {
    operator = await createOperatorOnDuty(server, 21 * MINUTE_MS);
    await postFixes(operator.officer, [
      buildFix(at),
      buildFix(getTimestampFromNow(-15 * MINUTE_MS), {
        ...getPositionNorth(2000),
        accuracyM: 2500,
      }),
    ]);
  });

  it("stays at that fix on the live map", async () => {
    expect(
      (await operator.supervisor.callEndpoint(listLiveAgentsEndpoint)).body.items,
    ).toMatchObject([{ ...ZONE_CENTRE, at }]);
  });

  it("has a running gap", async () => {
    const { body } = await operator.supervisor.callEndpoint(getTimelineEndpoint, {
      params: operator.officer,
      query: { day: getLocalDay(at, operator.timeZone) },
    });

    expect(body.gaps).toMatchObject([{ start: at, isRunning: true }]);
  });
});
