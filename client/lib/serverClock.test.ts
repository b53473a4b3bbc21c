import { HOUR_MS } from "@shared/rules/time";
import { FakeStorage } from "@test/fakes/FakeStorage";

import { createServerClock } from "./serverClock";

const DEVICE_EPOCH_MS = Date.UTC(2027, 0, 7, 12);

function createClock(storage = new FakeStorage()) {
  const deviceClock = { getEpochMs: () => DEVICE_EPOCH_MS, getMonotonicMs: () => 0 };
  return createServerClock({ deviceClock, storage }, jest.fn());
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

  it("restores its offset after a restart", async () => {
    const storage = new FakeStorage();
    createClock(storage).recordServerTime(DEVICE_EPOCH_MS + HOUR_MS, 0);
    const clock = createClock(storage);

    await clock.restoreOffset();

    expect(clock.getEpochMs()).toBe(DEVICE_EPOCH_MS + HOUR_MS);
  });
});
