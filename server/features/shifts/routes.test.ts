import { randomUUID } from "node:crypto";

import fc from "fast-check";

import { DAY_MS, HOUR_MS } from "@shared/rules/time";
import { getProfileEndpoint } from "@shared/schemas/auth";
import { listShiftsEndpoint } from "@shared/schemas/shifts";
import { buildFix } from "@test/factories/activity";
import { getTimestampFromNow } from "@test/factories/entities";
import { postFixes, postShiftEvent } from "@test/factories/locations";
import { createTestOperator } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";

const server = setUpTestServer();
const START_MS = Date.now();

function getHoursAgo(hourCount: number): string {
  return new Date(START_MS - hourCount * HOUR_MS).toISOString();
}

async function startShift(user, hoursAgo: number, fields = {}): Promise<string> {
  return (await postShiftEvent(user, "shift_start", getHoursAgo(hoursAgo), fields)).body.id;
}

/** Oldest first. */
async function listShifts(user) {
  return (await user.callEndpoint(listShiftsEndpoint)).body.items.toReversed();
}

async function getOpenShift(user) {
  return (await user.callEndpoint(getProfileEndpoint)).body.shift;
}

describe("a start", () => {
  it("opens a shift with the event's id", async () => {
    const { officer } = await createTestOperator(server);

    const id = await startShift(officer, 1);

    expect(await getOpenShift(officer)).toMatchObject({ id, startedAt: getHoursAgo(1) });
  });

  it("opens one shift when it is replayed", async () => {
    const { officer } = await createTestOperator(server);
    const id = await startShift(officer, 1);

    const response = await postShiftEvent(officer, "shift_start", getHoursAgo(1), { id });

    expect(response.status).toBe(200);
    expect(await listShifts(officer)).toHaveLength(1);
  });

  it("closes the earlier shift at its last record", async () => {
    const { officer } = await createTestOperator(server);
    await startShift(officer, 6);
    await postFixes(officer, [buildFix(getHoursAgo(5))]);

    await startShift(officer, 2);

    expect(await listShifts(officer)).toMatchObject([
      { endedAt: getHoursAgo(5), endReason: "replaced" },
      { endedAt: null, onDutySince: getHoursAgo(2) },
    ]);
  });

  it("continues another phone's shift without a period off duty", async () => {
    const { officer } = await createTestOperator(server);
    const continuesShiftId = await startShift(officer, 6);

    await startShift(officer, 2, { continuesShiftId });

    expect(await listShifts(officer)).toMatchObject([
      { endedAt: getHoursAgo(2), endReason: "continued" },
      { endedAt: null, onDutySince: getHoursAgo(6) },
    ]);
  });

  it("leaves one shift open after simultaneous starts", async () => {
    const { officer } = await createTestOperator(server);

    await Promise.all([1, 1, 1, 1, 2, 3].map((hoursAgo) => startShift(officer, hoursAgo)));

    const shifts = await listShifts(officer);
    expect(shifts.filter(({ endedAt }) => endedAt === null)).toEqual([shifts.at(-1)]);
  });

  it("replaces a shift whose start was dated tomorrow", async () => {
    const { officer } = await createTestOperator(server);
    await postShiftEvent(officer, "shift_start", getTimestampFromNow(DAY_MS));

    const { body } = await postShiftEvent(officer, "shift_start", getTimestampFromNow(0));

    expect(await getOpenShift(officer)).toMatchObject({ id: body.id });
  });
});

describe("an end", () => {
  it("does not affect the shift of another phone", async () => {
    const { officer } = await createTestOperator(server);
    const shiftId = await startShift(officer, 6);
    const secondShiftId = await startShift(officer, 3);

    await postShiftEvent(officer, "shift_end", getHoursAgo(1), { shiftId, isAutomatic: true });

    expect(await getOpenShift(officer)).toMatchObject({ id: secondShiftId });
  });

  it("does not affect the shift of another user", async () => {
    const { officer, supervisor } = await createTestOperator(server);
    const shiftId = await startShift(officer, 6);

    await postShiftEvent(supervisor, "shift_end", getHoursAgo(1), { shiftId });

    expect(await getOpenShift(officer)).toMatchObject({ id: shiftId });
  });

  it("belongs to the shift that was open at its time when it has no shiftId", async () => {
    const { officer } = await createTestOperator(server);
    await startShift(officer, 6);
    await startShift(officer, 2);

    await postShiftEvent(officer, "shift_end", getHoursAgo(4));

    expect(await listShifts(officer)).toMatchObject([
      { endedAt: getHoursAgo(4), endReason: "user" },
      { endedAt: null },
    ]);
  });

  it("does not affect a later start with the same time when it has no shiftId", async () => {
    const { officer } = await createTestOperator(server);
    await startShift(officer, 6);
    await postShiftEvent(officer, "shift_end", getHoursAgo(2));

    const id = await startShift(officer, 2);

    expect(await getOpenShift(officer)).toMatchObject({ id });
  });

  it("closes its shift when a clock correction dated it before the start", async () => {
    const { officer } = await createTestOperator(server);
    const shiftId = await startShift(officer, 1);

    await postShiftEvent(officer, "shift_end", getHoursAgo(2), { shiftId });

    expect(await listShifts(officer)).toMatchObject([{ endedAt: getHoursAgo(1) }]);
  });

  it("ends a running break", async () => {
    const { officer } = await createTestOperator(server);
    const shiftId = await startShift(officer, 6);
    await postShiftEvent(officer, "break_start", getHoursAgo(3), { shiftId });

    await postShiftEvent(officer, "shift_end", getHoursAgo(2), { shiftId });

    const [{ breaks }] = await listShifts(officer);
    expect(breaks).toEqual([{ start: getHoursAgo(3), end: getHoursAgo(2) }]);
  });
});

describe("a shift with 12 hours without a record", () => {
  async function createTimedOutShift() {
    const { officer } = await createTestOperator(server);
    const shiftId = await startShift(officer, 20);
    await postFixes(officer, [buildFix(getHoursAgo(19))]);
    await getOpenShift(officer);
    return { officer, shiftId };
  }

  it("is closed at its last record", async () => {
    const { officer } = await createTimedOutShift();

    expect(await listShifts(officer)).toMatchObject([
      { endedAt: getHoursAgo(19), endReason: "timeout" },
    ]);
  });

  it("is not changed by a new fix", async () => {
    const { officer } = await createTimedOutShift();

    await postFixes(officer, [buildFix(getHoursAgo(0))]);

    expect(await listShifts(officer)).toMatchObject([{ endedAt: getHoursAgo(19) }]);
  });

  it("is not changed by an end after the timeout", async () => {
    const { officer, shiftId } = await createTimedOutShift();

    await postShiftEvent(officer, "shift_end", getHoursAgo(0), { shiftId });

    expect(await listShifts(officer)).toMatchObject([{ endedAt: getHoursAgo(19) }]);
  });

  it("stays closed, at a later time, when fixes that were recorded offline arrive", async () => {
    const { officer } = await createTimedOutShift();

    await postFixes(officer, [buildFix(getHoursAgo(10))]);

    expect(await listShifts(officer)).toMatchObject([
      { endedAt: getHoursAgo(10), endReason: "timeout" },
    ]);
  });

  it("keeps every fix of an offline batch that spans more than the timeout", async () => {
    const { officer } = await createTimedOutShift();

    await postFixes(officer, [buildFix(getHoursAgo(10)), buildFix(getHoursAgo(5))]);

    expect(await listShifts(officer)).toMatchObject([{ endedAt: getHoursAgo(5) }]);
  });

  it("takes the time of an end that was recorded offline", async () => {
    const { officer, shiftId } = await createTimedOutShift();

    await postShiftEvent(officer, "shift_end", getHoursAgo(12), { shiftId });

    expect(await listShifts(officer)).toMatchObject([
      { endedAt: getHoursAgo(12), endReason: "user" },
    ]);
  });
});

it("derives the same shifts from any order of arrival", async () => {
  const eventOrders = fc.shuffledSubarray([0, 1, 2, 3, 4, 5, 6], { minLength: 7 });

  await fc.assert(
    fc.asyncProperty(eventOrders, async (eventIndexes) => {
      const { officer } = await createTestOperator(server);
      const [firstId, secondId] = [randomUUID(), randomUUID()];
      const events = [
        ["shift_start", getHoursAgo(9), { id: firstId }],
        ["break_start", getHoursAgo(8), { shiftId: firstId }],
        ["break_end", getHoursAgo(7), {}],
        ["shift_end", getHoursAgo(6), { shiftId: firstId, isAutomatic: true }],
        ["shift_start", getHoursAgo(5), { id: secondId }],
        ["shift_end", getHoursAgo(4), { shiftId: firstId }],
        ["break_start", getHoursAgo(3), { shiftId: secondId }],
      ] as const;

      for (const index of eventIndexes) await postShiftEvent(officer, ...events[index]);

      expect(await listShifts(officer)).toMatchObject([
        {
          endedAt: getHoursAgo(6),
          endReason: "idle",
          breaks: [{ start: getHoursAgo(8), end: getHoursAgo(7) }],
        },
        { endedAt: null, breaks: [{ start: getHoursAgo(3), end: null }] },
      ]);
    }),
    { numRuns: 10 },
  );
});
