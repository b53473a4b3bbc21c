import { mapAsync, sumBy } from "es-toolkit";
import fc from "fast-check";

import { listRecentShifts } from "@server/features/shifts/service";
import { getElapsedMs, getTotalMs } from "@shared/rules/agentRoute";
import { listDays } from "@shared/rules/reportRange";
import { getBreakMs } from "@shared/rules/shiftBreaks";
import { addCalendarDays, getLocalDay } from "@shared/rules/time";
import { getCoverageEndpoint, getTeamReportEndpoint } from "@shared/schemas/patrolReports";
import { type DaySummary, getTimelineEndpoint } from "@shared/schemas/timeline";

import { ACTIVITIES, workShift } from "./workingDay";
import { createTestOperator } from "../factories/testOperator";
import { setUpTestServer } from "../support/setUpTestServer";

const server = setUpTestServer();

const STARTS = [
  ["a day shift", "2026-06-10T08:00:00.000Z"],
  // Midnight falls in the first activity, and divides its visit.
  ["a shift across midnight and the autumn clock change", "2026-10-24T22:54:00.000Z"],
  ["a shift across the spring clock change", "2026-03-29T00:10:00.000Z"],
];

const activityLists = fc.sample(
  fc.shuffledSubarray([...ACTIVITIES, ...ACTIVITIES], { minLength: 9 }),
  { numRuns: 2, seed: 17 },
);

describe.each(
  STARTS.flatMap(([name, startedAt]) =>
    activityLists.map((activities) => ({ name, startedAt, activities })),
  ),
)("$name of $activities", ({ name, startedAt, activities }) => {
  let truth, timelines, member, coverage, shifts;
  const sumSummaries = (key: keyof DaySummary) => sumBy(timelines, ({ summary }) => summary[key]);

  beforeAll(async () => {
    const operator = await createTestOperator(server);
    const { officer, supervisor } = operator;
    const from = getLocalDay(startedAt, operator.timeZone);
    const query = { from, to: addCalendarDays(from, 1) };
    const shift = await workShift(operator, startedAt, activities);
    // The visits are first computed without the fixes.
    await supervisor.callEndpoint(getCoverageEndpoint, { query });
    await shift.sendFixes();

    truth = {
      ...shift.truth,
      visitCount: shift.truth.visitCount + Number(name.includes("midnight")),
    };
    timelines = await mapAsync(
      listDays(query),
      async (day) =>
        (await supervisor.callEndpoint(getTimelineEndpoint, { params: officer, query: { day } }))
          .body,
    );
    [member] = (await supervisor.callEndpoint(getTeamReportEndpoint, { query })).body.items;
    coverage = (await supervisor.callEndpoint(getCoverageEndpoint, { query })).body;
    shifts = await listRecentShifts(operator.db, officer.id);
  });

  it("has its true time on duty in the timeline, the shift summaries and the team report", () => {
    const summariesMs = sumBy(
      shifts,
      (shift) =>
        getElapsedMs(shift.startedAt, shift.endedAt) - getBreakMs(shift.breaks, shift.endedAt),
    );

    expect([sumSummaries("onDutyMs"), summariesMs, member.onDutyMs]).toEqual(
      Array(3).fill(truth.onDutyMs),
    );
  });

  it.each(["checkCount", "chargeCount"] as const)(
    "has its true %s in the timeline and the team report",
    (key) => {
      expect([sumSummaries(key), member[key]]).toEqual([truth[key], truth[key]]);
    },
  );

  it("has its true distance within 5%", () => {
    expect(Math.abs(sumSummaries("distanceM") / truth.distanceM - 1)).toBeLessThan(0.05);
  });

  it("has a gap only for each garage", () => {
    expect(getTotalMs(timelines.flatMap(({ gaps }) => gaps))).toBe(truth.gapMs);
  });

  it("has its true visits in the timeline and the coverage report", () => {
    const counts = [
      timelines.flatMap(({ visits }) => visits).length,
      sumBy(coverage.zones[0].visitCounts, Number),
    ];

    expect(counts).toEqual([truth.visitCount, truth.visitCount]);
  });
});
