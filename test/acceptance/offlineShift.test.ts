import { flags } from "@server/db/schema";
import { HOUR_MS, MINUTE_MS } from "@shared/rules/time";
import { getTimelineEndpoint, type Timeline } from "@shared/schemas/timeline";

import { buildFixes, getTimestampAt, TEST_DAY } from "../factories/activity";
import { ZONE_CENTRE } from "../factories/entities";
import { createTestOperator, type TestOperator } from "../factories/testOperator";
import { setUpTestServer } from "../support/setUpTestServer";
import { createRealApiDevice } from "../support/testDevice";
import { startTestSession } from "../support/testRuntime";

const METRES_PER_MINUTE = 70;
const server = setUpTestServer();
let timeline: Timeline;

/** Sets the clocks of the phone and the API, which share this process. */
function setTime(at: string): void {
  vi.spyOn(Date, "now").mockReturnValue(Date.parse(at));
}

/** An hour's walk with one fix a minute, offline from 08:15 to 08:45. */
async function playShift(operator: TestOperator): Promise<void> {
  setTime(getTimestampAt("08:00"));
  const services = createRealApiDevice(server, operator, operator.officer);
  const session = await startTestSession(services);
  const notice = operator.buildNotice({ issuedAt: getTimestampAt("08:20") });
  const actionsByTime = {
    [getTimestampAt("08:00")]: () => session.shift.startShift(),
    [getTimestampAt("08:10")]: () => session.pins.dropPin(operator.zone.id, ZONE_CENTRE),
    [getTimestampAt("08:15")]: () => services.connectivity.setOnline(false),
    [getTimestampAt("08:20")]: () => session.charges.issueCharge(notice, []),
    [getTimestampAt("08:21")]: () => session.charges.recordPrint(notice.id),
    [getTimestampAt("08:30")]: () =>
      session.queue.resolveItem(session.queue.getState().openItems[0], "gone"),
    [getTimestampAt("08:40")]: () => session.pins.dropPin(operator.zone.id, ZONE_CENTRE),
    [getTimestampAt("08:45")]: () => services.connectivity.setOnline(true),
    [getTimestampAt("09:00")]: () => session.shift.endShift(),
  };

  for (const { at, lat, lng } of buildFixes(
    getTimestampAt("08:00"),
    getTimestampAt("09:00"),
    METRES_PER_MINUTE,
  )) {
    setTime(at);
    await actionsByTime[at]?.();
    await session.outbox.sendDueItems();
    await services.location.emitFix({ lat, lng });
  }
  // A restart ends the undo period of the resolution, which therefore arrives last.
  await startTestSession(services);
}

beforeAll(async () => {
  const operator = await createTestOperator(server);
  await operator.db.insert(flags, {
    plate: "SN65TUV",
    zoneId: operator.zone.id,
    reason: "Overstay",
    flaggedAt: getTimestampAt("07:50"),
  });
  await playShift(operator);
  vi.restoreAllMocks();

  const request = { params: { id: operator.officer.id }, query: { day: TEST_DAY } };
  timeline = (await operator.supervisor.callEndpoint(getTimelineEndpoint, request)).body;
});

describe("the timeline of a shift with an offline period", () => {
  it("has each action once, in order, at the time that it happened", () => {
    expect(timeline.events.map(({ type, at }) => [type, at])).toEqual([
      ["shift_start", getTimestampAt("08:00")],
      ["pin", getTimestampAt("08:10")],
      ["charge", getTimestampAt("08:20")],
      ["print", getTimestampAt("08:21")],
      ["resolve", getTimestampAt("08:30")],
      ["pin", getTimestampAt("08:40")],
      ["shift_end", getTimestampAt("09:00")],
    ]);
  });

  it("has every fix of the route", () => {
    expect(timeline.route).toHaveLength(60);
  });

  it("has the right totals", () => {
    expect(timeline.summary).toMatchObject({
      onDutyMs: HOUR_MS,
      chargeCount: 1,
      chargeAmountMinor: 7000,
      printCount: 1,
      resolutionCount: 1,
      medianResponseMs: 40 * MINUTE_MS,
      pinCount: 2,
      distanceM: 59 * METRES_PER_MINUTE,
    });
  });
});
