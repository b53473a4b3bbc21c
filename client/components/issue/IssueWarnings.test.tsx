import { randomUUID } from "node:crypto";

import { screen } from "@testing-library/react-native";

import { createChargeEndpoint } from "@shared/schemas/charges";
import { buildCharge, buildChargeReview } from "@test/factories/entities";
import { addFlag, resolveAsOtherUser } from "@test/factories/queue";
import { renderIssueStep } from "@test/support/issueFlow";
import { pressControl } from "@test/support/renderApp";
import { createFakeApiDevice } from "@test/support/testDevice";

let api;
let services;

beforeEach(() => {
  ({ api, services } = createFakeApiDevice());
});

function renderReview(overrides = {}) {
  return renderIssueStep(services, api.data, "evidence", overrides);
}

describe("a flag that a colleague resolved during the review", () => {
  beforeEach(async () => {
    const flag = addFlag(api);
    await renderReview({ queueItemId: flag.id });
    resolveAsOtherUser(api, flag);
    await pressControl("Issue");
  });

  it("names the colleague and disables Issue", async () => {
    expect(await screen.findByText("Sam Okafor marked this vehicle as gone")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Issue" })).toBeDisabled();
  });

  it("issues after Charge anyway", async () => {
    await pressControl("Charge anyway");

    await pressControl("Issue");

    expect(await screen.findByText("Charge issued")).toBeOnTheScreen();
  });
});

it("returns to the violation step to replace an archived code", async () => {
  await renderReview({ violationCodeId: randomUUID() });

  await pressControl("Choose another");

  expect(await screen.findByRole("heading", { name: "Violation" })).toBeOnTheScreen();
});

it("shows on the Ticket screen a review that the server opened", async () => {
  api.setHandler(createChargeEndpoint, ({ body }) =>
    buildCharge({ ...body, reviews: [buildChargeReview({ reason: "duplicate_charge" })] }),
  );
  await renderReview();

  await pressControl("Issue");

  expect(await screen.findByText(/^Possible duplicate charge/)).toBeOnTheScreen();
});
