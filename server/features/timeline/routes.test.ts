import { randomUUID } from "node:crypto";

import { getLocalDay, HOUR_MS } from "@shared/rules/time";
import { createPrintEndpoint } from "@shared/schemas/chargePrints";
import { createChargeEndpoint } from "@shared/schemas/charges";
import { createLocationsEndpoint } from "@shared/schemas/locations";
import { createPinEndpoint } from "@shared/schemas/pins";
import { resolveFlagEndpoint } from "@shared/schemas/queue";
import { createShiftEventEndpoint } from "@shared/schemas/shifts";
import { getTimelineEndpoint } from "@shared/schemas/timeline";
import {
  buildFix,
  buildFixes,
  getTimestampAt,
  insertShift,
  TEST_DAY,
} from "@test/factories/activity";
import {
  getNoonTimeZone,
  getTimestampFromNow,
  TEST_PLATE,
  ZONE_CENTRE,
} from "@test/factories/entities";
import { createOperatorOnDuty, postFixes, postShiftEvent } from "@test/factories/locations";
import { createTestOperator, OTHER_ZONE_CENTRE } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";

import { flags } from "../../db/schema";

const NEXT_DAY = "2026-01-16";
const server = setUpTestServer();

function requestTimeline(user, agent, day = TEST_DAY) {
  return user.callEndpoint(getTimelineEndpoint, { params: { id: agent.id }, query: { day } });
}

function postRecord(user, endpoint, fields, id?: string) {
  return user.callEndpoint(endpoint, { params: { id }, body: { id: randomUUID(), ...fields } });
}

describe("GET /agents/:id/timeline", () => {
  it("orders events by when they happened, whatever their order of arrival", async () => {
    const { officer, supervisor, zone } = await createTestOperator(server);
    const pin = { zoneId: zone.id, ...ZONE_CENTRE, createdAt: getTimestampAt("09:00") };
    await postRecord(officer, createShiftEventEndpoint, {
      type: "shift_end",
      at: getTimestampAt("16:00"),
    });
    await postRecord(officer, createPinEndpoint, pin);
    await postRecord(officer, createShiftEventEndpoint, {
      type: "shift_start",
      at: getTimestampAt("08:00"),
    });

    const { body } = await requestTimeline(supervisor, officer);

    expect(body.events.map(({ type }) => type)).toEqual(["shift_start", "pin", "shift_end"]);
  });

  it("describes a charge with its override and its open review", async () => {
    const { officer, supervisor, buildNotice } = await createTestOperator(server);
    const overrideReason = "The permit is for another bay";
    const notice = buildNotice({ issuedAt: getTimestampAt("08:31"), overrideReason });
    await postRecord(officer, createChargeEndpoint, notice);

    const { body } = await requestTimeline(supervisor, officer);

    expect(body.events).toMatchObject([
      {
        refId: notice.id,
        plate: TEST_PLATE,
        zoneName: "Market Square",
        violationDescription: "Paid time expired",
        amountMinor: 7000,
        overrideReason,
        isUnderReview: true,
      },
    ]);
  });

  it("numbers a reprint after a print from the previous day", async () => {
    const { officer, supervisor, insertCharge } = await createTestOperator(server);
    const charge = await insertCharge({ issuedAt: getTimestampAt("08:31") });
    for (const day of [NEXT_DAY, TEST_DAY]) {
      await postRecord(
        officer,
        createPrintEndpoint,
        { printedAt: getTimestampAt("08:32", day) },
        charge.id,
      );
    }

    const { body } = await requestTimeline(supervisor, officer, NEXT_DAY);

    expect(body.events).toMatchObject([{ type: "print", chargeId: charge.id, printNumber: 2 }]);
  });

  it("describes a resolution with its flag and its outcome", async () => {
    const { officer, supervisor, zone, db } = await createTestOperator(server);
    const flag = { plate: "SN65TUV", reason: "Overstay", flaggedAt: getTimestampAt("09:00") };
    const id = randomUUID();
    await db.insert(flags, { ...flag, id, zoneId: zone.id });
    await postRecord(
      officer,
      resolveFlagEndpoint,
      { outcome: "gone", resolvedAt: getTimestampAt("09:12") },
      id,
    );

    const { body } = await requestTimeline(supervisor, officer);

    expect(body.events).toMatchObject([{ ...flag, outcome: "gone", zoneName: "Market Square" }]);
  });

  it("fills the route with an hour of fixes that arrives after the shift ended", async () => {
    const { officer, supervisor, db } = await createTestOperator(server);
    await insertShift(db, officer.id, getTimestampAt("08:00"), getTimestampAt("09:01"));
    const locations = buildFixes(getTimestampAt("08:00"), getTimestampAt("09:00"));
    await officer.callEndpoint(createLocationsEndpoint, { body: { locations } });

    const { body } = await requestTimeline(supervisor, officer);

    expect(body).toMatchObject({ route: locations, gaps: [] });
  });

  it.each([
    [TEST_DAY, 2],
    [NEXT_DAY, 6],
  ])(
    "divides a night shift at the operator's midnight: %s has %d hours",
    async (day, hourCount) => {
      const { officer, supervisor, db } = await createTestOperator(server, {
        timeZone: "Europe/Berlin",
      });
      await insertShift(db, officer.id, `${TEST_DAY}T22:00+01:00`, `${NEXT_DAY}T06:00+01:00`);

      const { body } = await requestTimeline(supervisor, officer, day);

      expect(body.summary.onDutyMs).toBe(hourCount * HOUR_MS);
    },
  );

  it("returns an empty day after a shift that was never ended", async () => {
    const { officer, supervisor, db } = await createTestOperator(server);
    await insertShift(db, officer.id, getTimestampAt("08:00"));

    const { body } = await requestTimeline(supervisor, officer, NEXT_DAY);

    expect(body).toMatchObject({
      events: [],
      route: [],
      gaps: [],
      summary: { onDutyMs: 0, distanceM: 0, medianResponseMs: null, zoneTimes: [], hours: [] },
    });
  });

  it("shows no time on duty between a shift without an end and an action days later", async () => {
    const { officer, supervisor, zone, db } = await createTestOperator(server);
    await insertShift(db, officer.id, getTimestampAt("08:00"));
    const createdAt = getTimestampAt("09:00", "2026-01-19");
    await postRecord(officer, createPinEndpoint, { zoneId: zone.id, ...ZONE_CENTRE, createdAt });

    const { body } = await requestTimeline(supervisor, officer, NEXT_DAY);

    expect(body).toMatchObject({ dutyPeriods: [], summary: { onDutyMs: 0 } });
  });

  it("counts a shift that timed out up to its last record", async () => {
    const { officer, supervisor, db } = await createTestOperator(server);
    await insertShift(db, officer.id, getTimestampAt("08:00"));
    await postFixes(officer, [buildFix(getTimestampAt("10:40"))]);

    const { body } = await requestTimeline(supervisor, officer);

    expect(body.dutyPeriods).toMatchObject([
      { end: getTimestampAt("10:40"), status: "abandoned", endReason: "timeout" },
    ]);
  });

  it("counts an open shift up to its newest fix", async () => {
    const { officer, supervisor } = await createOperatorOnDuty(server);
    const fix = buildFix(getTimestampFromNow(-HOUR_MS));
    await postFixes(officer, [fix]);

    const today = getLocalDay(Date.now(), getNoonTimeZone());
    const { body } = await requestTimeline(supervisor, officer, today);

    expect(body.dutyPeriods).toMatchObject([{ end: fix.at, status: "ongoing" }]);
  });

  it("marks an automatic end", async () => {
    const { officer, supervisor } = await createTestOperator(server);
    await postShiftEvent(officer, "shift_start", getTimestampAt("08:00"));
    await postShiftEvent(officer, "shift_end", getTimestampAt("10:15"), { isAutomatic: true });

    const { body } = await requestTimeline(supervisor, officer);

    expect(body.events.at(-1)).toMatchObject({ type: "shift_end", isAutomatic: true });
  });

  it("omits the end that a phone recorded after another phone had started", async () => {
    const { officer, supervisor } = await createTestOperator(server);
    const start = await postShiftEvent(officer, "shift_start", getTimestampAt("08:00"));
    await postShiftEvent(officer, "shift_start", getTimestampAt("09:00"));
    await postShiftEvent(officer, "shift_end", getTimestampAt("10:15"), { shiftId: start.body.id });

    const { body } = await requestTimeline(supervisor, officer);

    expect(body.events.map(({ type }) => type)).toEqual(["shift_start", "shift_start"]);
  });

  it("counts a break as neither a gap nor time on duty", async () => {
    const { officer, supervisor, db } = await createTestOperator(server);
    const lunchBreak = { start: getTimestampAt("12:00"), end: getTimestampAt("13:00") };
    await insertShift(db, officer.id, getTimestampAt("11:00"), getTimestampAt("14:00"));
    await postShiftEvent(officer, "break_start", lunchBreak.start);
    await postShiftEvent(officer, "break_end", lunchBreak.end);
    await postFixes(officer, [
      ...buildFixes(getTimestampAt("11:00"), lunchBreak.start),
      ...buildFixes(lunchBreak.end, getTimestampAt("14:00")),
    ]);

    const { body } = await requestTimeline(supervisor, officer);

    expect(body).toMatchObject({
      dutyPeriods: [{ status: "ended" }],
      breaks: [lunchBreak],
      gaps: [],
      summary: { onDutyMs: 2 * HOUR_MS },
    });
  });

  it("gives an officer the timeline that their supervisor sees", async () => {
    const { officer, supervisor, db } = await createTestOperator(server);
    await insertShift(db, officer.id, getTimestampAt("08:00"), getTimestampAt("09:00"));
    await postFixes(officer, [buildFix(getTimestampAt("08:00"), OTHER_ZONE_CENTRE)]);

    const { body } = await requestTimeline(officer, officer);

    expect(body).toEqual((await requestTimeline(supervisor, officer)).body);
  });

  it("returns 403 to an officer for a colleague's timeline", async () => {
    const { officer, supervisor } = await createTestOperator(server);

    expect((await requestTimeline(officer, supervisor)).status).toBe(403);
  });

  it("returns 404 for another operator's agent", async () => {
    const { supervisor } = await createTestOperator(server);
    const { officer } = await createTestOperator(server);

    expect((await requestTimeline(supervisor, officer)).status).toBe(404);
  });

  it.each(["2026-02-30", "15/01/2026", ""])('returns 400 for the day "%s"', async (day) => {
    const { officer, supervisor } = await createTestOperator(server);

    const response = await requestTimeline(supervisor, officer, day);

    expect(response).toMatchObject({ status: 400, error: { fields: { day: expect.any(String) } } });
  });
});
