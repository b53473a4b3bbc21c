import { HOUR_MS } from "@shared/rules/time";
import { ZONE_CENTRE } from "@test/factories/entities";
import { createFakeApiDevice } from "@test/support/testDevice";
import { startTestSession } from "@test/support/testRuntime";

import { isFreshFix } from "./positionStore";

describe("a phone whose clock is an hour ahead", () => {
  it.each([
    ["the phone's clock", HOUR_MS],
    ["satellite time", 0],
  ])("records a fresh position from a fix dated by %s", async (_clockName, fixOffsetMs) => {
    const { services } = createFakeApiDevice();
    services.deviceClock.moveWallClock(HOUR_MS);
    const { position } = await startTestSession(services);

    const deviceEpochMs = Date.now() + fixOffsetMs;
    const fix = position.recordFix({ ...ZONE_CENTRE, accuracyM: 5, deviceEpochMs });

    expect(isFreshFix(fix, Date.now())).toBe(true);
  });
});
