import { DAY_MS, HOUR_MS, MINUTE_MS } from "@shared/rules/time";
import { ZONE_CENTRE } from "@test/factories/entities";
import { createFakeApiDevice } from "@test/support/testDevice";
import { startTestSession } from "@test/support/testRuntime";
import { waitUntil } from "@test/support/waitUntil";

import { ANSWER_TIMEOUT_MS, IDLE_TIMEOUT_MS } from "./idleShiftMonitor";

async function startShift() {
  const { api, services } = createFakeApiDevice();
  const session = await startTestSession(services);
  await session.shift.startShift();
  await session.syncNow();
  return { api, services, session };
}

/** Lets time pass as it does for a closed app, or for an Android app in the background. */
function advanceTimeWithoutTimers({ deviceClock }, durationMs: number) {
  deviceClock.cancelTimers();
  deviceClock.advanceTime(durationMs);
}

function isPromptShown(session) {
  return session.idleShiftMonitor.getState().deadlineMs !== null;
}

describe("startIdleShiftMonitor", () => {
  it("asks in a notification after 2 hours without an action", async () => {
    const { services } = await startShift();

    services.deviceClock.advanceTime(IDLE_TIMEOUT_MS + MINUTE_MS);

    expect(services.notifications.shownNotifications).toMatchObject([{ title: "Still on duty?" }]);
  });

  it("does not ask off duty", async () => {
    const { services, session } = await startShift();
    await session.shift.endShift();

    services.deviceClock.advanceTime(IDLE_TIMEOUT_MS + MINUTE_MS);

    expect(isPromptShown(session)).toBe(false);
  });

  it("counts a new record as an action", async () => {
    const { api, services, session } = await startShift();
    advanceTimeWithoutTimers(services, HOUR_MS);
    await session.pins.dropPin(api.data.zone.id, ZONE_CENTRE);

    services.deviceClock.advanceTime(HOUR_MS + MINUTE_MS);

    expect(isPromptShown(session)).toBe(false);
  });

  it("ends the shift after 15 minutes without an answer", async () => {
    const { services, session } = await startShift();

    services.deviceClock.advanceTime(IDLE_TIMEOUT_MS + ANSWER_TIMEOUT_MS + MINUTE_MS);

    await waitUntil(() => expect(session.shift.getState().shift).toBeNull());
  });

  it("keeps the shift after an answer", async () => {
    const { services, session } = await startShift();
    services.deviceClock.advanceTime(IDLE_TIMEOUT_MS + MINUTE_MS);

    session.idleShiftMonitor.recordUserAction();
    services.deviceClock.advanceTime(ANSWER_TIMEOUT_MS);
    await session.idleShiftMonitor.checkIdleTime();

    expect(session.shift.getState().shift).not.toBeNull();
  });

  describe("while timers are paused", () => {
    it("asks on the next fix, however late it is", async () => {
      const { services, session } = await startShift();
      advanceTimeWithoutTimers(services, 3 * HOUR_MS);

      await services.location.emitFix();

      expect(isPromptShown(session)).toBe(true);
    });

    it("sends the shift's end on the first fix after the deadline", async () => {
      const { api, services } = await startShift();
      advanceTimeWithoutTimers(services, IDLE_TIMEOUT_MS + MINUTE_MS);
      await services.location.emitFix();
      advanceTimeWithoutTimers(services, ANSWER_TIMEOUT_MS + MINUTE_MS);

      await services.location.emitFix();

      expect(api.data.shiftEvents.map(({ type }) => type)).toEqual(["shift_start", "shift_end"]);
    });
  });

  describe("after a restart", () => {
    it("counts from the last action", async () => {
      const { services, session } = await startShift();
      advanceTimeWithoutTimers(services, HOUR_MS);
      session.idleShiftMonitor.recordUserAction();
      advanceTimeWithoutTimers(services, HOUR_MS + MINUTE_MS);

      expect(isPromptShown(await startTestSession(services))).toBe(false);
    });

    it("asks if the deadline has not passed", async () => {
      const { services } = await startShift();
      advanceTimeWithoutTimers(services, IDLE_TIMEOUT_MS + MINUTE_MS);

      expect(isPromptShown(await startTestSession(services))).toBe(true);
    });

    it("ends yesterday's shift at its deadline", async () => {
      const { api, services } = await startShift();
      const deadlineMs =
        Date.parse(api.data.shiftEvents[0].at) + IDLE_TIMEOUT_MS + ANSWER_TIMEOUT_MS;
      advanceTimeWithoutTimers(services, DAY_MS);

      await startTestSession(services);

      const errorMs = Date.parse(api.data.shiftEvents[1].at) - deadlineMs;
      expect(Math.abs(errorMs)).toBeLessThan(MINUTE_MS);
    });
  });
});
