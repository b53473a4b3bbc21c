import { randomUUID } from "node:crypto";

import { getChargeEndpoint } from "@shared/schemas/charges";
import type { DecisionRequest } from "@shared/schemas/decisions";
import { decideDisputeEndpoint } from "@shared/schemas/disputes";
import { decideReviewEndpoint } from "@shared/schemas/reviews";
import { buildDecision, openDispute, openReview } from "@test/factories/decisions";
import { createTestOperator } from "@test/factories/testOperator";
import { listQueuedEmails } from "@test/support/jobs";
import { setUpTestServer } from "@test/support/setUpTestServer";

import { getDisputeDetail } from "./disputes/queries";
import { getCharge } from "../charges/queries";

const server = setUpTestServer();

/** A charge with an open dispute and an open review. */
async function createCases() {
  const operator = await createTestOperator(server);
  const { db, supervisor } = operator;
  const { id: chargeId } = await operator.insertCharge();
  const motoristEmail = `${randomUUID()}@motorist.test`;
  const disputeId = await openDispute(db, chargeId, motoristEmail);
  const reviewId = await openReview(db, chargeId);
  return {
    ...operator,
    chargeId,
    disputeId,
    decideDispute: (body: DecisionRequest, user = supervisor) =>
      user.callEndpoint(decideDisputeEndpoint, { params: { id: disputeId }, body }),
    decideReview: (body: DecisionRequest, id = reviewId) =>
      supervisor.callEndpoint(decideReviewEndpoint, { params: { id }, body }),
    listEmailSubjects: async () => (await listQueuedEmails(db)).map(({ subject }) => subject),
  };
}

describe("POST /disputes/:id/decide", () => {
  it.each(["upheld", "cancelled"] as const)(
    "sets the dispute and its charge to %s",
    async (status) => {
      const { decideDispute, supervisor } = await createCases();
      const decision = buildDecision(status);

      const response = await decideDispute(decision);

      expect(response).toMatchObject({
        status: 200,
        body: {
          status,
          decisionId: decision.id,
          note: decision.note,
          decidedBy: supervisor.id,
          charge: { status },
        },
      });
    },
  );

  it("returns 400 for a blank note", async () => {
    const { decideDispute } = await createCases();

    const response = await decideDispute({ ...buildDecision("upheld"), note: "  " });

    expect(response).toMatchObject({
      status: 400,
      error: { fields: { note: expect.any(String) } },
    });
  });

  it("returns the stored decision for a replay", async () => {
    const { decideDispute } = await createCases();
    const decision = buildDecision("cancelled");
    const firstResponse = await decideDispute(decision);

    const response = await decideDispute(decision);

    expect(response).toMatchObject({ status: 200, body: firstResponse.body });
  });

  it("emails the motorist once for concurrent replays", async () => {
    const { decideDispute, listEmailSubjects } = await createCases();
    const decision = buildDecision("upheld");

    await Promise.all([decideDispute(decision), decideDispute(decision)]);

    expect(await listEmailSubjects()).toEqual([
      expect.stringContaining("your dispute was not accepted"),
    ]);
  });

  it("returns id_conflict when the id exists with another decision", async () => {
    const { decideDispute } = await createCases();
    const decision = buildDecision("upheld");
    await decideDispute(decision);

    const response = await decideDispute({ ...decision, decision: "cancelled" });

    expect(response).toMatchObject({ status: 409, error: { code: "id_conflict" } });
  });

  it("refuses a second decision and names who made the first", async () => {
    const { decideDispute, supervisor } = await createCases();
    await decideDispute(buildDecision("upheld"));

    const response = await decideDispute(buildDecision("cancelled"));

    expect(response).toMatchObject({
      status: 409,
      error: { code: "already_decided", message: expect.stringContaining(supervisor.name) },
    });
  });

  it("accepts one of two simultaneous decisions", async () => {
    const { decideDispute, createUser } = await createCases();
    const otherSupervisor = await createUser({ role: "supervisor" });

    const responses = await Promise.all([
      decideDispute(buildDecision("upheld")),
      decideDispute(buildDecision("cancelled"), otherSupervisor),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it.each([
    ["cancelled", "cancelled"],
    ["upheld", "open"],
  ] as const)("with decision %s leaves the charge's review %s", async (decision, reviewStatus) => {
    const { decideDispute } = await createCases();

    const { body } = await decideDispute(buildDecision(decision));

    expect(body.charge.reviews).toMatchObject([{ status: reviewStatus }]);
  });

  it("returns 403 to an officer", async () => {
    const { decideDispute, officer } = await createCases();

    const response = await decideDispute(buildDecision("cancelled"), officer);

    expect(response.status).toBe(403);
  });

  it("returns 404 to another operator's supervisor", async () => {
    const { decideDispute } = await createCases();
    const otherOperator = await createTestOperator(server);

    const response = await decideDispute(buildDecision("cancelled"), otherOperator.supervisor);

    expect(response.status).toBe(404);
  });
});

describe("POST /reviews/:id/decide", () => {
  it("does not change the status of a confirmed charge", async () => {
    const { decideReview } = await createCases();

    const { body } = await decideReview(buildDecision("confirmed"));

    expect(body).toMatchObject({ status: "confirmed", charge: { status: "disputed" } });
  });

  it("shows the outcome to the officer", async () => {
    const { decideReview, officer, chargeId } = await createCases();
    const decision = buildDecision("cancelled");

    await decideReview(decision);

    const { body } = await officer.callEndpoint(getChargeEndpoint, { params: { id: chargeId } });
    expect(body).toMatchObject({
      status: "cancelled",
      reviews: [{ status: "cancelled", note: decision.note }],
    });
  });

  it("closes the open dispute of a charge that it cancels", async () => {
    const { decideReview, db, disputeId, supervisor } = await createCases();

    await decideReview(buildDecision("cancelled"));

    expect(await getDisputeDetail(db, disputeId)).toMatchObject({
      status: "cancelled",
      decidedBy: supervisor.id,
    });
  });

  it("emails the motorist when it cancels a charge that was upheld", async () => {
    const { decideDispute, decideReview, listEmailSubjects } = await createCases();
    await decideDispute(buildDecision("upheld"));

    await decideReview(buildDecision("cancelled"));

    expect((await listEmailSubjects()).at(-1)).toContain("cancelled");
  });

  it("cancels a charge whose dispute is upheld simultaneously", async () => {
    const { decideDispute, decideReview, db, chargeId } = await createCases();

    await Promise.all([
      decideReview(buildDecision("cancelled")),
      decideDispute(buildDecision("upheld")),
    ]);

    expect((await getCharge(db, chargeId)).status).toBe("cancelled");
  });

  it("refuses to confirm a charge that was cancelled before the review opened", async () => {
    const { decideDispute, decideReview, db, chargeId } = await createCases();
    await decideDispute(buildDecision("cancelled"));
    const lateReviewId = await openReview(db, chargeId);

    const response = await decideReview(buildDecision("confirmed"), lateReviewId);

    expect(response).toMatchObject({ status: 409, error: { code: "charge_cancelled" } });
  });

  it("sends no second email when it closes a review of a cancelled charge", async () => {
    const { decideReview, db, chargeId, listEmailSubjects } = await createCases();
    await decideReview(buildDecision("cancelled"));
    const lateReviewId = await openReview(db, chargeId);

    const response = await decideReview(buildDecision("cancelled"), lateReviewId);

    expect(response.status).toBe(200);
    expect(await listEmailSubjects()).toHaveLength(1);
  });
});
