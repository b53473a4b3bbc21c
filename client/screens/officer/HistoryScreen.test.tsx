import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { DAY_MS } from "@shared/rules/time";
import { type Charge, createChargeEndpoint } from "@shared/schemas/charges";
import {
  buildCharge,
  buildChargeReview,
  getTimestampFromNow,
  TEST_PLATE,
} from "@test/factories/entities";
import { issueTestCharge } from "@test/factories/issuedCharge";
import { enterText, pressControl, pressTab, renderTab } from "@test/support/renderApp";
import { createFakeApiDevice } from "@test/support/testDevice";
import { getSession } from "@test/support/testRuntime";

const oldCharge = buildCharge({ plate: "OLD123", issuedAt: getTimestampFromNow(-40 * DAY_MS) });

async function openHistory(charges: Charge[] = []) {
  const { api, services } = createFakeApiDevice();
  api.data.charges.push(...charges.map((charge) => ({ ...charge, agentId: api.data.user.id })));
  const session = getSession(await renderTab(services, "History"));
  return { api, services, session };
}

function openCharge(): Promise<void> {
  return pressControl(new RegExp(TEST_PLATE));
}

function failPhotoLoad(): void {
  fireEvent(screen.getByLabelText("Evidence photo"), "error", { nativeEvent: {} });
}

describe("History", () => {
  it("shows the empty state without charges", async () => {
    await openHistory();

    expect(await screen.findByText("No charges yet")).toBeOnTheScreen();
  });

  async function searchBeyondRecentCharges() {
    const issuedAt = getTimestampFromNow(-8 * DAY_MS);
    const phone = await openHistory([
      oldCharge,
      ...Array.from({ length: 50 }, () => buildCharge({ issuedAt })),
    ]);
    await enterText("Search plate or reference", "old 1");
    return phone;
  }

  it("finds a charge that only the server has", async () => {
    await searchBeyondRecentCharges();

    expect(await screen.findByText(oldCharge.plate)).toBeOnTheScreen();
  });

  it("opens a listed older charge without signal", async () => {
    const { services } = await searchBeyondRecentCharges();
    await screen.findByText(oldCharge.plate);
    await act(async () => services.connectivity.setOnline(false));

    await pressControl(new RegExp(oldCharge.plate));

    expect(await screen.findByRole("button", { name: /void/i })).toBeOnTheScreen();
  });

  it.each([
    ["Date", "Last 7 days"],
    ["Status", "Disputed"],
  ])("hides the charges outside %s: %s", async (filterName, optionName) => {
    await openHistory([oldCharge, buildCharge({ status: "disputed" })]);

    await pressControl(new RegExp(`^${filterName}:`));
    await pressControl(optionName, "radio");

    expect(await screen.findByText(TEST_PLATE)).toBeOnTheScreen();
    expect(screen.queryByText(oldCharge.plate)).not.toBeOnTheScreen();
  });

  it("closes an open sheet when the screen loses focus", async () => {
    await openHistory();
    await pressControl(/^Status:/);
    await screen.findByRole("radio", { name: "Disputed" });

    await pressTab("Home");

    expect(screen.queryByText("Disputed", { includeHiddenElements: true })).toBeNull();
  });

  it("marks a charge that the server refused", async () => {
    const { api, session } = await openHistory();
    api.setFault(createChargeEndpoint, { type: "errorResponse", status: 403, code: "forbidden" });

    await act(() => issueTestCharge(session));

    expect(await screen.findByText("Couldn't sync")).toBeOnTheScreen();
    expect(screen.queryByText("Waiting to sync")).toBeNull();
  });
});

describe("a charge", () => {
  it("shows the supervisor's note on a decided review", async () => {
    const decidedAt = getTimestampFromNow(0);
    const review = buildChargeReview({ status: "confirmed", decidedAt, note: "Permit expired." });
    await openHistory([buildCharge({ reviews: [review] })]);

    await openCharge();

    expect(await screen.findByText("Permit expired.")).toBeOnTheScreen();
  });

  it("cannot be reprinted once it is cancelled", async () => {
    await openHistory([buildCharge({ status: "cancelled" })]);

    await openCharge();

    await screen.findByRole("heading", { name: "Details" });
    expect(screen.queryByRole("button", { name: /^(Rep|P)rint$/ })).not.toBeOnTheScreen();
  });

  it("asks for no payment once it is cancelled", async () => {
    await openHistory([buildCharge({ status: "cancelled" })]);

    await openCharge();

    expect(await screen.findByText("Nothing to pay")).toBeOnTheScreen();
  });

  it("loads a photo from the server when the phone's file is absent", async () => {
    const { session } = await openHistory();
    await act(() => issueTestCharge(session));
    await openCharge();
    await screen.findByText("Uploaded");

    failPhotoLoad();

    expect(screen.getByLabelText("Evidence photo").props.source).toMatchObject([
      { uri: expect.stringContaining("variant=thumbnail") },
    ]);
  });

  it("opens the viewer on the photo that was pressed", async () => {
    const { session } = await openHistory();
    await act(() => issueTestCharge(session, { photoCount: 3 }));
    await openCharge();

    await pressControl(/^Photo 2/);

    expect(await screen.findByText("Photo 2 of 3")).toBeOnTheScreen();
  });

  it("retries a failed download from the viewer", async () => {
    const { session } = await openHistory();
    await act(() => issueTestCharge(session));
    await openCharge();
    await pressControl("Photo 1: Uploaded");
    failPhotoLoad(); // The phone's file.
    failPhotoLoad(); // The download.

    await pressControl("Try again");

    expect(screen.getByLabelText("Evidence photo").props.source).toMatchObject([
      { uri: expect.stringContaining("variant=stamped") },
    ]);
  });
});

describe("a void request", () => {
  async function openVoidRequest() {
    const app = await openHistory([buildCharge()]);
    await openCharge();
    await pressControl("Request void");
    return app;
  }

  it("shows a field error without a reason", async () => {
    await openVoidRequest();

    await pressControl("Send request");

    expect(await screen.findByText("Say why the charge should be voided")).toBeOnTheScreen();
  });

  it("puts the charge under review without a network", async () => {
    const { services } = await openVoidRequest();
    await act(async () => services.connectivity.setOnline(false));
    await enterText("Reason", "Wrong plate");

    await pressControl("Send request");

    expect(await screen.findByText("Under review")).toBeOnTheScreen();
  });

  it("keeps a typed reason when the user declines to discard it", async () => {
    const { services } = await openVoidRequest();
    services.dialogs.answer = false;
    await enterText("Reason", "Wrong plate");

    await pressControl("Back");

    await waitFor(() => expect(services.dialogs.requests).toHaveLength(1));
    expect(screen.getByDisplayValue("Wrong plate")).toBeOnTheScreen();
  });
});
