import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { buildCharge, buildPermit, getNoonTimeZone, ZONE_CENTRE } from "@test/factories/entities";
import {
  continueToCamera,
  issueCharge,
  openReview,
  renderIssueStep,
  takePhotos,
} from "@test/support/issueFlow";
import { pressControl, renderApp } from "@test/support/renderApp";
import { createFakeApiDevice } from "@test/support/testDevice";

async function openApp(prepareData = (_data) => undefined) {
  const { api, services } = createFakeApiDevice();
  api.data.operator.timeZone = getNoonTimeZone();
  prepareData(api.data);
  await renderApp(services, { isOnDuty: true });
  return { data: api.data, services };
}

async function openServiceStep() {
  const app = await openApp(({ charges, user, zone, violationCode }) => {
    const charge = buildCharge({
      agentId: user.id,
      zoneId: zone.id,
      violationCodeId: violationCode.id,
    });
    const photo = {
      id: charge.photoIds[0],
      chargeId: charge.id,
      takenAt: charge.issuedAt,
      remoteKey: "",
      sha256: "",
    };
    charges.push({ ...charge, photos: [photo] });
  });
  await pressControl(/^How was KL68XRT served/);
  return app;
}

const waitForCharges = (data, expectedCharges) =>
  waitFor(() => expect(data.charges).toMatchObject(expectedCharges));

describe("the service step", () => {
  it("records a ticket on the windscreen with its photo in two taps", async () => {
    const { data } = await openServiceStep();

    await pressControl(/^On the windscreen/);
    await pressControl("Take photo");

    await waitForCharges(data, [{ service: { method: "windscreen" }, servicePhotos: [{}] }]);
  });

  it("removes Home's reminder offline", async () => {
    const { services } = await openServiceStep();
    act(() => services.connectivity.setOnline(false));

    await pressControl(/^Handed to the driver/);

    await screen.findByRole("switch", { name: "On duty" });
    expect(screen.queryByText(/^How was KL68XRT/)).toBeNull();
  });

  it("takes 5 taps to Print for a correction, which shares the photos", async () => {
    const { data } = await openServiceStep();
    const [{ id, photoIds }] = data.charges;

    await pressControl("Correct it");
    fireEvent.press(await screen.findByText("Blue Volkswagen Golf"));
    await pressControl("Red", "radio");
    await pressControl("Continue");
    await issueCharge();

    await waitForCharges(data, [{}, { colour: "red", replacesChargeId: id, photoIds }]);
  });
});

describe("the issue flow", () => {
  it("issues a warning without an amount", async () => {
    const device = createFakeApiDevice();
    await renderIssueStep(device.services, device.api.data, "violation");

    await pressControl("Warning only", "switch");
    await continueToCamera();
    await takePhotos();
    await pressControl("Issue");

    await waitForCharges(device.api.data, [{ kind: "warning", amountMinor: 0 }]);
  });

  it("records a vehicle that drove away before Issue", async () => {
    const device = createFakeApiDevice();
    await renderIssueStep(device.services, device.api.data, "evidence");

    await pressControl("Close");
    await pressControl("Vehicle drove away");
    await pressControl("Issue");

    await waitForCharges(device.api.data, [{ service: { method: "drove_away" } }]);
  });

  it("stores where the vehicle was photographed, not where the officer went", async () => {
    const { data, services } = await openApp();
    await openReview();

    await act(async () =>
      services.location.emitFix({ ...ZONE_CENTRE, lat: ZONE_CENTRE.lat + 0.0015 }),
    );
    await issueCharge();

    await waitForCharges(data, [ZONE_CENTRE]);
  });

  it("continues for an authorised vehicle after one tap on a code that no permit excuses", async () => {
    const device = createFakeApiDevice();
    const { permits, violationCode, zone } = device.api.data;
    violationCode.appliesWhenAuthorised = true;
    permits.push(buildPermit({ zoneIds: [zone.id] }));
    await renderIssueStep(device.services, device.api.data, "plate");

    await pressControl(/Paid time expired/, "radio");

    expect(screen.getByRole("button", { name: "Continue" })).toBeEnabled();
  });
});
