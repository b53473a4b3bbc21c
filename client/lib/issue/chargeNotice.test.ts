import { HOUR_MS, MINUTE_MS, toTimestamp } from "@shared/rules/time";
import {
  buildOperator,
  buildViolationCode,
  buildZone,
  getTimestampFromNow,
} from "@test/factories/entities";
import { buildDraft, buildFix, buildObservation } from "@test/factories/issuing";

import { toChargeNotice } from "./chargeNotice";

function buildContext(overrides = {}) {
  return {
    operator: buildOperator(),
    zone: buildZone(),
    violationCode: buildViolationCode(),
    fix: buildFix(),
    observationRequirement: null,
    isAuthorised: false,
    issuedAtMs: Date.now(),
    ...overrides,
  };
}

it("records a picked zone with the accuracy and time of the last known fix", () => {
  const fix = buildFix({ accuracyM: 40, at: getTimestampFromNow(-20 * MINUTE_MS) });

  const notice = toChargeNotice(buildDraft({ zoneSource: "manual" }), buildContext({ fix }));

  expect(notice).toMatchObject({ zoneSource: "manual", accuracyM: 40, positionAt: fix.at });
});

it("omits the override reason when the vehicle is no longer authorised", () => {
  const draft = buildDraft({ overrideReason: "Blocking the exit" });

  expect(toChargeNotice(draft, buildContext()).overrideReason).toBeNull();
});

it("states only the measured observation period after the clock was moved forward", () => {
  const observation = { ...buildObservation(), elapsedMs: 5 * MINUTE_MS };
  const issuedAtMs = Date.parse(observation.startedAt) + 2 * HOUR_MS;
  const context = buildContext({
    issuedAtMs,
    observationRequirement: { status: "met", observation },
  });

  expect(toChargeNotice(buildDraft(), context).observedFrom).toBe(
    toTimestamp(issuedAtMs - 5 * MINUTE_MS),
  );
});
