import { randomUUID } from "node:crypto";

import { buildCharge, buildChargeReview, buildUser } from "@test/factories/entities";

import { canRequestVoid, getReviewStatus } from "./chargeRules";

describe("getReviewStatus", () => {
  it.each([
    [undefined, []],
    ["confirmed", ["confirmed"]],
    ["open", ["confirmed", "open"]],
    ["cancelled", ["open", "cancelled"]],
  ] as const)("returns %s for reviews with statuses %j", (expectedStatus, statuses) => {
    const reviews = statuses.map((status) =>
      buildChargeReview({ status, decisionId: randomUUID() }),
    );

    expect(getReviewStatus({ reviews })).toBe(expectedStatus);
  });

  it("ignores a review that a dispute's decision closed", () => {
    expect(
      getReviewStatus({ reviews: [buildChargeReview({ status: "cancelled" })] }),
    ).toBeUndefined();
  });
});

describe("canRequestVoid", () => {
  const agentId = buildUser().id;

  it("allows the issuer of a charge that is under review for another reason", () => {
    const charge = buildCharge({ agentId, reviews: [buildChargeReview({ reason: "override" })] });

    expect(canRequestVoid(charge, agentId)).toBe(true);
  });

  it.each([
    ["another agent's charge", buildCharge()],
    ["a cancelled charge", buildCharge({ agentId, status: "cancelled" })],
    [
      "a charge with an open void request",
      buildCharge({ agentId, reviews: [buildChargeReview({ reason: "void_request" })] }),
    ],
  ])("refuses %s", (_description, charge) => {
    expect(canRequestVoid(charge, agentId)).toBe(false);
  });
});
