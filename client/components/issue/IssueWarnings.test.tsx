import { randomUUID } from "node:crypto";

import { act, screen } from "@testing-library/react-native";

import { createChargeEndpoint } from "@shared/schemas/charges";
import {
  buildCharge,
  buildChargeReview,
  getTimestampFromNow,
  TEST_PLATE,
} from "@test/factories/entities";
import { addFlag, resolveAsOtherUser } from "@test/factories/queue";
import { pressControl, renderApp } from "@test/support/renderApp";
import { createFakeApiDevice } from "@test/support/testDevice";
import { getSession } from "@test/support/testRuntime";

let api;
let services;

beforeEach(() => {
  ({ api, services } = createFakeApiDevice());
});

async function resumeAtReview(overrides = {}) {
  const { draft } = getSession(await renderApp(services, { isOnDuty: true }));
  await act(() =>
    draft.startDraft({
      step: "evidence",
      plate: TEST_PLATE,
      detailsPlate: TEST_PLATE,
      zoneId: api.data.zone.id,
      make: "Ford",
      colour: "red",
      violationCodeId: api.data.violationCode.id,
      photos: [{ id: randomUUID(), takenAt: getTimestampFromNow(0) }],
      ...overrides,
    }),
  );
  await pressControl(/^Resume/);
}

describe("a flag that a colleague resolved during the review", () => {
  beforeEach(async () => {
    const flag = addFlag(api);
    await resumeAtReview({ queueItemId: flag.id });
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
  await resumeAtReview({ violationCodeId: randomUUID() });

  await pressControl("Choose another");

  expect(await screen.findByRole("heading", { name: "Violation" })).toBeOnTheScreen();
});

it("shows on the Ticket screen a review that the server opened", async () => {
  api.setHandler(createChargeEndpoint, ({ body }) =>
    buildCharge({ ...body, reviews: [buildChargeReview({ reason: "duplicate_charge" })] }),
  );
  await resumeAtReview();

  await pressControl("Issue");

  expect(await screen.findByText(/^Possible duplicate charge/)).toBeOnTheScreen();
});
