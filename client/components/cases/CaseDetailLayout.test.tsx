import { randomUUID } from "node:crypto";

import { screen } from "@testing-library/react-native";

import { HttpError } from "@server/http/HttpError";
import {
  decideDisputeEndpoint,
  type DisputeDetail,
  getDisputeEndpoint,
  listDisputesEndpoint,
} from "@shared/schemas/disputes";
import {
  decideReviewEndpoint,
  getReviewEndpoint,
  listReviewsEndpoint,
} from "@shared/schemas/reviews";
import { buildDisputeDetail, buildEvidenceRecord } from "@test/factories/decisions";
import {
  buildCharge,
  buildChargeReview,
  getTimestampFromNow,
  TEST_PLATE,
} from "@test/factories/entities";
import { buildPage } from "@test/fakes/api/readHandlers";
import type { FakeServices } from "@test/fakes/fakeServices";
import { enterText, pressControl, renderApp, renderTab } from "@test/support/renderApp";
import { createFakeApiDevice } from "@test/support/testDevice";

const NOTE = "The sign is visible.";

async function openFirstCase(services: FakeServices, name: "Disputes" | "Reviews"): Promise<void> {
  await renderApp(services, { route: { name } });
  await pressControl(new RegExp(TEST_PLATE));
}

async function showDispute(overrides: Partial<DisputeDetail> = {}) {
  const { api, services } = createFakeApiDevice({ user: { role: "supervisor" } });
  const dispute = buildDisputeDetail(overrides);
  api.setHandler(listDisputesEndpoint, () => buildPage(dispute.status === "open" ? [dispute] : []));
  api.setHandler(getDisputeEndpoint, () => dispute);
  api.setHandler(
    decideDisputeEndpoint,
    ({ body: { id, decision, note, reply, lastStatementId } }) => {
      if (lastStatementId !== dispute.statements.at(-1)?.id) {
        throw new HttpError(409, "new_statement", "The dispute has a newer statement");
      }
      if (dispute.status !== "open" && dispute.decisionId !== id) {
        throw new HttpError(409, "already_decided", "The dispute has a decision");
      }
      return Object.assign(dispute, {
        status: decision,
        note,
        reply,
        decisionId: id,
        decidedAt: getTimestampFromNow(0),
      });
    },
  );
  await openFirstCase(services, "Disputes");
  return { api, services, dispute };
}

async function showReview(charge = buildCharge()): Promise<void> {
  const { api, services } = createFakeApiDevice({ user: { role: "supervisor" } });
  const review = { ...buildChargeReview(), charge, records: [], otherCharges: [] };
  api.setHandler(listReviewsEndpoint, () => buildPage([review]));
  api.setHandler(getReviewEndpoint, () => review);
  api.setHandler(decideReviewEndpoint, ({ body }) =>
    Object.assign(review, { status: body.decision, decidedAt: getTimestampFromNow(0) }),
  );
  await openFirstCase(services, "Reviews");
}

async function prepareRejection(): Promise<void> {
  await enterText("Decision note", NOTE);
  await pressControl("Uphold charge");
  await pressControl("Signs were clear");
}

describe("a dispute", () => {
  it("shows a near match with its plate and coverage", async () => {
    await showDispute({ records: [buildEvidenceRecord({ plate: "K168XRT" })] });

    expect(await screen.findByText("K168XRT")).toBeOnTheScreen();
    expect(screen.getByText("Similar plate: covered the time of issue")).toBeOnTheScreen();
  });

  it("needs a note for a decision", async () => {
    const { api } = await showDispute();

    await pressControl("Uphold charge");

    expect(screen.getByText("Add a note that explains your decision")).toBeOnTheScreen();
    expect(api.countRequests(decideDisputeEndpoint)).toBe(0);
  });

  it("needs a reason for a rejection", async () => {
    await showDispute();

    await enterText("Decision note", NOTE);
    await pressControl("Uphold charge");
    await pressControl("Send decision");

    expect(screen.getByText("Choose or write a reason for the motorist")).toBeOnTheScreen();
  });

  it("shows a statement that arrived meanwhile, and keeps the reply", async () => {
    const { dispute } = await showDispute();
    await prepareRejection();
    dispute.statements.push({
      ...dispute.statements[0],
      id: randomUUID(),
      statement: "I have found my receipt.",
    });

    await pressControl("Send decision");
    await pressControl("I've read it");
    await pressControl("Uphold charge");
    await pressControl("Send decision");

    expect(await screen.findByText(/^Reply sent: The terms of parking/)).toBeOnTheScreen();
  });

  it("leaves the open list after its decision", async () => {
    await showDispute();
    await prepareRejection();
    await pressControl("Send decision");
    await screen.findByText("Charge upheld");

    await pressControl("Back");

    expect(await screen.findByText("No open disputes")).toBeOnTheScreen();
  });

  it("leads to the next open dispute after its decision", async () => {
    const { api, dispute } = await showDispute();
    const nextDispute = buildDisputeDetail({ charge: buildCharge({ plate: "NX22TUP" }) });
    api.setHandler(listDisputesEndpoint, () => buildPage([nextDispute]));
    api.setHandler(getDisputeEndpoint, ({ params }) =>
      params.id === dispute.id ? dispute : nextDispute,
    );
    await prepareRejection();
    await pressControl("Send decision");

    await pressControl("Next dispute");

    expect(await screen.findByLabelText("Decision note")).toHaveDisplayValue("");
    expect(screen.getByText("NX22TUP")).toBeOnTheScreen();
  });

  it("offers no retry when it no longer exists", async () => {
    const { api, services } = createFakeApiDevice({ user: { role: "supervisor" } });
    api.setHandler(listDisputesEndpoint, () => buildPage([buildDisputeDetail()]));
    api.setHandler(getDisputeEndpoint, () => {
      throw new HttpError(404, "not_found", "No dispute has this id");
    });

    await openFirstCase(services, "Disputes");

    await screen.findByText("This is no longer available.");
    expect(screen.queryByRole("button", { name: "Try again" })).toBeNull();
  });

  it("is decided by a retry after a lost response", async () => {
    const { api } = await showDispute();
    api.setFault(decideDisputeEndpoint, { type: "lostResponse" });
    await prepareRejection();
    await pressControl("Send decision");
    await screen.findByText(/^Can't reach the server/);
    api.clearFaults();
    await pressControl("Send decision");

    expect(await screen.findByText("Decision saved")).toBeOnTheScreen();
  });

  it("explains that another supervisor decided it first", async () => {
    const { dispute } = await showDispute();
    await prepareRejection();
    Object.assign(dispute, { status: "cancelled", decidedByName: "Ana Silva" });

    await pressControl("Send decision");

    expect(await screen.findByText("Already cancelled by Ana Silva")).toBeOnTheScreen();
    expect(screen.getByText("Your decision wasn't saved")).toBeOnTheScreen();
  });

  it("keeps a typed note when the supervisor declines to discard it", async () => {
    const { services } = await showDispute();
    services.dialogs.answer = false;
    await enterText("Decision note", NOTE);

    await pressControl("Back");

    expect(screen.getByDisplayValue(NOTE)).toBeOnTheScreen();
  });
});

describe("a review", () => {
  it("is listed from the Supervisor tab", async () => {
    const { api, services } = createFakeApiDevice({ user: { role: "supervisor" } });
    const review = { ...buildChargeReview(), charge: buildCharge() };
    api.setHandler(listReviewsEndpoint, () => buildPage([review]));
    await renderTab(services, "Supervisor");

    await pressControl(/^Reviews/);

    expect(await screen.findByText(TEST_PLATE)).toBeOnTheScreen();
  });

  it("links to its charge's dispute", async () => {
    await showReview(buildCharge({ status: "disputed", dispute: buildDisputeDetail() }));

    expect(
      await screen.findByRole("button", { name: /Disputed by the motorist/ }),
    ).toBeOnTheScreen();
  });

  it("is confirmed with a note", async () => {
    await showReview();
    await enterText("Decision note", NOTE);

    await pressControl("Confirm charge");

    expect(await screen.findByText("Charge confirmed")).toBeOnTheScreen();
  });

  it("can only be closed when its charge is cancelled", async () => {
    await showReview(buildCharge({ status: "cancelled" }));

    expect(await screen.findByRole("button", { name: "Close review" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Confirm charge" })).toBeNull();
  });
});
