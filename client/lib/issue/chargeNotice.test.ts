import { MINUTE_MS } from "@shared/rules/time";
import {
  buildOperator,
  buildUser,
  buildViolationCode,
  buildZone,
  getTimestampFromNow,
} from "@test/factories/entities";
import { buildDraft, buildFix, buildObservation } from "@test/factories/issuing";

import { toChargeNotice } from "./chargeNotice";

function buildContext(overrides = {}) {
  return {
    operator: buildOperator(),
    user: buildUser(),
    ownCharges: [],
    zone: buildZone(),
    violationCode: buildViolationCode(),
    fix: buildFix(),
    observation: null,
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

it("cites the observation and its start", () => {
  const observation = buildObservation();

  expect(toChargeNotice(buildDraft(), buildContext({ observation }))).toMatchObject({
    observationId: observation.id,
    observedFrom: observation.startedAt,
  });
});
