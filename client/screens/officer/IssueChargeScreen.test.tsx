import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { DeviceEventEmitter, Keyboard, Platform, ScrollView } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { MINUTE_MS } from "@shared/rules/time";
import { createChargeEndpoint } from "@shared/schemas/charges";
import { getVehicleEndpoint } from "@shared/schemas/vehicles";
import { buildCharge, buildPaymentSession, getTimestampFromNow } from "@test/factories/entities";
import { buildObservation } from "@test/factories/issuing";
import {
  continueToCamera,
  continueToViolationStep,
  issueCharge,
  openPlateStep,
  openReview,
  renderIssueStep,
  takePhotos,
} from "@test/support/issueFlow";
import { enterText, pressControl, renderApp, scanFrames } from "@test/support/renderApp";
import { createFakeApiDevice } from "@test/support/testDevice";

let api;
let services;

beforeEach(() => {
  ({ api, services } = createFakeApiDevice());
});

afterEach(() => jest.restoreAllMocks());

const renderOnDuty = () => renderApp(services, { isOnDuty: true });
const renderStep = (step, overrides?) => renderIssueStep(services, api.data, step, overrides);
const listPhotoPaths = () => [...services.photoFiles.files.keys()];

function addPayment(overrides = {}) {
  api.data.paymentSessions.push(buildPaymentSession({ zoneId: api.data.zone.id, ...overrides }));
}

function waitForCharge(expectedFields) {
  return waitFor(() => expect(api.data.charges).toMatchObject([expectedFields]));
}

if (Platform.OS === "android") {
  it("goes one step back on the system's back button", async () => {
    await renderStep("violation");

    await act(async () => DeviceEventEmitter.emit("hardwareBackPress"));

    expect(screen.getByRole("heading", { name: "Vehicle" })).toBeOnTheScreen();
  });
}

describe("plate step", () => {
  it("enters a plate that the scanner reads twice", async () => {
    await renderStep("plate", { plate: "" });
    await pressControl("Scan plate");

    await scanFrames(services, "GB KL68 XRT", "KL68 XRT");

    expect(await screen.findByText("Not authorised in Market Square")).toBeOnTheScreen();
  });

  it("clears the plate on Next vehicle", async () => {
    await renderStep("plate");

    await pressControl("Next vehicle");

    expect(screen.getByLabelText("Plate")).toHaveDisplayValue("");
  });

  it("keeps a typed override reason when the officer declines to discard it", async () => {
    addPayment();
    await renderStep("plate");
    await enterText("Override reason", "Parked across two bays");
    services.dialogs.answer = false;

    await pressControl("Next vehicle");

    expect(screen.getByDisplayValue("Parked across two bays")).toBeOnTheScreen();
  });

  it("records an acknowledged advisory on the charge", async () => {
    addPayment({ plate: "KL6BXRT" });
    await renderStep("plate");

    await pressControl("Acknowledge");
    await continueToViolationStep();
    await continueToCamera();
    await takePhotos();
    await issueCharge();

    await waitForCharge({ advisories: ["near_match"] });
  });

  it("stops at a changed plate until the officer decides about the earlier details", async () => {
    await renderStep("evidence");
    await pressControl("Step 1 of 4: Plate");

    await enterText("Plate", "MT70WFA");

    expect(await screen.findByText(/details and 1 photo of KL68XRT/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Continue" })).toBeDisabled();
  });
});

describe("plate step with the keyboard visible", () => {
  beforeEach(() => useKeyboardState.mockReturnValue(true));
  afterEach(() => useKeyboardState.mockReturnValue(false));

  it("offers to dismiss the keyboard for an advisory", async () => {
    addPayment({ plate: "KL6BXRT" });
    await renderStep("plate");
    const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");

    await pressControl("See warning");

    expect(dismissKeyboard).toHaveBeenCalled();
  });
});

describe("vehicle step", () => {
  it("is prefilled from the plate's last charge", async () => {
    api.data.charges.push(buildCharge({ make: "Škoda" }));
    await renderStep("plate");

    await pressControl("Continue");

    expect(await screen.findByRole("button", { name: "Škoda", selected: true })).toBeOnTheScreen();
  });

  it("scrolls to its errors on every failed Continue", async () => {
    await renderStep("vehicle");
    await pressControl("Continue");
    await screen.findByText("Choose the make");
    const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();

    await pressControl("Continue");

    await waitFor(() => expect(scrollTo).toHaveBeenCalledWith({ y: 0 }));
  });
});

describe("violation step", () => {
  it("disables Continue in a zone without violation codes", async () => {
    api.data.zone.violationCodeIds = [];
    await renderStep("violation");

    await screen.findByText("Market Square has no violation codes");
    expect(screen.getByRole("button", { name: "Continue" })).toBeDisabled();
  });
});

describe("a code that needs observation", () => {
  beforeEach(() => {
    api.data.violationCode.observationMinutes = 5;
  });

  it("disables Issue and shows the remaining time for a vehicle first seen just now", async () => {
    await renderStep("plate");
    await pressControl("Observe");

    await continueToViolationStep();
    await continueToCamera();
    await takePhotos();

    expect(screen.getByRole("button", { name: "Issue" })).toBeDisabled();
    expect(screen.getByText(/^\d:\d\d left$/)).toBeOnTheScreen();
  });

  it("offers Continue only after Start observation", async () => {
    await renderStep("violation");
    await pressControl(/Paid time expired/, "radio");
    expect(screen.queryByRole("button", { name: "Continue" })).toBeNull();

    await pressControl("Start observation");

    expect(await screen.findByRole("button", { name: "Continue" })).toBeEnabled();
  });

  it("continues a colleague's finished observation from Home into a charge", async () => {
    const { zone, violationCode, observations } = api.data;
    const startedAt = getTimestampFromNow(-6 * MINUTE_MS);
    observations.push(
      buildObservation({ zoneId: zone.id, violationCodeId: violationCode.id, startedAt }),
    );
    await renderOnDuty();
    await pressControl(/1 min over/);
    await pressControl("Not moved: charge");
    await continueToViolationStep();
    await continueToCamera();
    await takePhotos();

    await issueCharge();

    await waitForCharge({ observedFrom: startedAt });
  });
});

describe("evidence step", () => {
  it("replaces the file of a retaken photo", async () => {
    await renderStep("evidence", { photos: [] });
    await takePhotos();
    const [originalPath] = listPhotoPaths();

    await pressControl("View photo 1");
    await pressControl("Retake");
    await pressControl("Take photo");

    await waitFor(() =>
      expect(listPhotoPaths()).toEqual([expect.not.stringContaining(originalPath)]),
    );
  });

  it.each(["camera", "location"])(
    "blocks Issue and links to Settings without %s access",
    async (name) => {
      await renderStep("evidence");

      services.permissions.statuses[name] = "denied";
      await act(() => services.appLifecycle.enterForeground());

      expect(await screen.findByRole("button", { name: "Open Settings" })).toBeOnTheScreen();
      expect(screen.queryByRole("button", { name: "Issue", disabled: false })).toBeNull();
    },
  );
});

describe("Issue", () => {
  it("raises the authorisation banner when the motorist paid during step 3", async () => {
    await renderStep("violation");
    await waitFor(() => expect(api.countRequests(getVehicleEndpoint)).toBe(1));
    addPayment({ startedAt: getTimestampFromNow(-MINUTE_MS) });
    await continueToCamera();
    await takePhotos();

    await pressControl("Issue");

    expect(await screen.findByText("Vehicle has valid authorisation")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Issue" })).toBeDisabled();
  });

  it("makes one charge from a double tap", async () => {
    await renderStep("evidence");
    const issueButton = screen.getByRole("button", { name: "Issue" });

    await act(async () => {
      fireEvent.press(issueButton);
      fireEvent.press(issueButton);
    });

    await waitForCharge({ photos: [expect.anything()] });
    expect(api.countRequests(createChargeEndpoint)).toBe(1);
  });

  it("keeps the draft for the next sign-in when the check returns 401", async () => {
    const { auth } = await renderOnDuty();
    const { email } = api.data.user;
    await openReview();
    await screen.findByText(/Checked live/);
    api.setFault(getVehicleEndpoint, {
      type: "errorResponse",
      status: 401,
      code: "unauthenticated",
    });

    await pressControl("Issue");
    await screen.findByLabelText("Email");
    api.clearFaults();
    await auth.requestSignInCode(email);
    await act(() => auth.signIn({ email, code: api.data.signInCode }));

    expect(await screen.findByText("Unfinished charge")).toBeOnTheScreen();
  });

  it("succeeds on a second attempt after a failed save", async () => {
    jest.spyOn(console, "warn").mockReturnValue();
    await renderStep("evidence");
    services.storage.capacityBytes = 0;
    await pressControl("Issue");
    await screen.findByText(/the charge couldn't be saved/);
    services.storage.capacityBytes = Infinity;

    await issueCharge();

    await waitForCharge({ make: "Volkswagen", photos: [expect.anything()] });
  });
});

describe("draft", () => {
  it("is restored with its 3 photos and issued after the app is killed at step 4", async () => {
    await renderOnDuty();
    await openReview(3);

    await renderApp(services);
    await pressControl("Resume");
    await issueCharge();

    await waitFor(() => expect(api.data.charges[0]?.photos).toHaveLength(3));
  });

  it("loses its photo files when the officer leaves and discards it", async () => {
    await renderOnDuty();
    await openReview();
    await pressControl("Close");

    await pressControl("Discard");

    await waitFor(() => expect(listPhotoPaths()).toEqual([]));
  });

  it("is resumed when the officer declines to replace it", async () => {
    await renderOnDuty();
    await openPlateStep();
    await pressControl("Close");
    await pressControl("Save draft");
    services.dialogs.answer = false;

    await pressControl("Issue charge");

    expect(await screen.findByLabelText("Plate")).toHaveDisplayValue("KL68XRT");
  });
});
