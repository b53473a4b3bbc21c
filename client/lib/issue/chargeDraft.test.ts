import { randomUUID } from "node:crypto";

import { buildDraft } from "@test/factories/issuing";

import { getPlateChanges, getViolationChanges } from "./chargeDraft";

it("resets the override, acknowledgements and observation confirmation for another plate", () => {
  expect(getPlateChanges(buildDraft({ plate: "KL68XRT" }), "MT70WFA")).toEqual({
    plate: "MT70WFA",
    overrideReason: "",
    acknowledgedAdvisories: [],
    confirmedObservationId: null,
  });
});

it("resets only the duplicate_charge acknowledgement for another violation", () => {
  const draft = buildDraft({ acknowledgedAdvisories: ["grace_period", "duplicate_charge"] });

  expect(getViolationChanges(draft, randomUUID()).acknowledgedAdvisories).toEqual(["grace_period"]);
});
