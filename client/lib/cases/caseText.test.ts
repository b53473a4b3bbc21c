import { buildDisputeDetail } from "@test/factories/decisions";
import { buildCharge, buildChargeReview } from "@test/factories/entities";

import { buildDecisionConfirmation } from "./caseText";

describe("buildDecisionConfirmation", () => {
  it("states the amount, the plate and that the decision is final", () => {
    const { message } = buildDecisionConfirmation("dispute", buildDisputeDetail(), false);

    expect(message).toBe("The £70.00 charge for KL68XRT stays payable. This decision is final.");
  });

  it("warns that a cancellation closes the charge's open review", () => {
    const dispute = buildDisputeDetail({ charge: buildCharge({ reviews: [buildChargeReview()] }) });

    const { message } = buildDecisionConfirmation("dispute", dispute, true);

    expect(message).toContain("every open dispute or review of it will close");
  });

  it("says when the charge is already cancelled", () => {
    const dispute = buildDisputeDetail({ charge: buildCharge({ status: "cancelled" }) });

    const { message } = buildDecisionConfirmation("dispute", dispute, true);

    expect(message).toContain("The £70.00 charge for KL68XRT is already cancelled.");
  });
});
