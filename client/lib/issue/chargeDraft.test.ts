import { randomUUID } from "node:crypto";

import { buildViolationCode } from "@test/factories/entities";
import { buildDraft } from "@test/factories/issuing";

import { getPlateChanges, getViolationChanges, isDraftOfVehicle } from "./chargeDraft";
import { isOverrideReason } from "./issueRequirements";

const ZONE_ID = randomUUID();

it("resets the override, acknowledgements and observation confirmation for another plate", () => {
  expect(getPlateChanges(buildDraft({ plate: "KL68XRT" }), "MT70WFA")).toEqual({
    plate: "MT70WFA",
    checkedAt: null,
    overrideReason: "",
    acceptedReviewReasons: [],
    observationId: null,
    acknowledgedAdvisories: [],
    confirmedObservationId: null,
  });
});

it.each([
  ["the same plate and zone", { plate: "KL68XRT", zoneId: ZONE_ID }, true],
  ["the same plate without a zone", { plate: "KL68XRT" }, true],
  ["the same plate in another zone", { plate: "KL68XRT", zoneId: randomUUID() }, false],
  ["another plate", { plate: "MT70WFA", zoneId: ZONE_ID }, false],
])("compares a draft with %s", (_description, vehicle, expected) => {
  const draft = buildDraft({ plate: "KL68XRT", zoneId: ZONE_ID });

  expect(isDraftOfVehicle(draft, vehicle)).toBe(expected);
});

it("resets only the duplicate_charge acknowledgement for another violation", () => {
  const draft = buildDraft({ acknowledgedAdvisories: ["grace_period", "duplicate_charge"] });

  expect(getViolationChanges(draft, randomUUID()).acknowledgedAdvisories).toEqual(["grace_period"]);
});

it("clears the automatic override reason when a code that a permit excuses is chosen", () => {
  const draft = buildDraft(
    getViolationChanges(buildDraft(), buildViolationCode({ appliesWhenAuthorised: true })),
  );

  expect(getViolationChanges(draft, buildViolationCode()).overrideReason).toBe("");
});

it.each(["..........", "aaaaaaaaaa", "1234567890"])("refuses %s as an override reason", (text) => {
  expect(isOverrideReason(text)).toBe(false);
});
