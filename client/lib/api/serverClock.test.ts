import { HOUR_MS } from "@shared/rules/time";
import { FakeStorage } from "@test/fakes/FakeStorage";

import { createServerClock } from "./serverClock";

const DEVICE_EPOCH_MS = Date.UTC(2027, 0, 7, 12);

function createClock(storage = new FakeStorage()) {
  const device = { epochMs: DEVICE_EPOCH_MS, monotonicMs: 0 };
  const deviceClock = {
    getEpochMs: () => device.epochMs,
    getMonotonicMs: () => device.monotonicMs,
  };
  return { ...createServerClock({ deviceClock, storage }, vi.fn()), device };
}

describe("ServerClock", () => {
  it("corrects the phone's clock, allowing half the round trip for the response", () => {
    const clock = createClock();

    clock.recordServerTime(DEVICE_EPOCH_MS - HOUR_MS, 200);

    expect(clock.getEpochMs()).toBe(DEVICE_EPOCH_MS - HOUR_MS + 100);
  });

  it("ignores a difference that a slow round trip explains", () => {
    const clock = createClock();

    clock.recordServerTime(DEVICE_EPOCH_MS - 11_000, 12_000);

    expect(clock.getEpochMs()).toBe(DEVICE_EPOCH_MS);
  });

  it("does not follow a phone's clock that is set back offline", () => {
    const clock = createClock();
    clock.recordServerTime(DEVICE_EPOCH_MS, 0);
    clock.device.monotonicMs += HOUR_MS;

    clock.device.epochMs -= HOUR_MS;

    expect(clock.getTimestamp()).toBe("2027-01-07T12:59:58.000Z");
  });

  it("counts the time for which the monotonic clock paused in sleep", () => {
    const clock = createClock();
    clock.recordServerTime(DEVICE_EPOCH_MS, 0);

    clock.device.epochMs += HOUR_MS;

    expect(clock.getEpochMs()).toBe(DEVICE_EPOCH_MS + HOUR_MS);
  });

  it("restores its offset after a restart", async () => {
    const storage = new FakeStorage();
    createClock(storage).recordServerTime(DEVICE_EPOCH_MS + HOUR_MS, 0);
    const clock = createClock(storage);

    await clock.restoreOffset();

    expect(clock.getEpochMs()).toBe(DEVICE_EPOCH_MS + HOUR_MS);
  });
});
