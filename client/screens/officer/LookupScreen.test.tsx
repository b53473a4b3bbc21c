import { act, screen, waitFor } from "@testing-library/react-native";

import { formatReference } from "@shared/rules/chargeReference";
import { HOUR_MS } from "@shared/rules/time";
import { listPermitsEndpoint } from "@shared/schemas/cachedLists";
import { getVehicleEndpoint } from "@shared/schemas/vehicles";
import {
  buildCharge,
  buildPaymentSession,
  buildPermit,
  buildZone,
  TEST_PLATE,
} from "@test/factories/entities";
import { addFlag } from "@test/factories/queue";
import { enterText, pressControl, renderApp } from "@test/support/renderApp";
import { createFakeApiDevice } from "@test/support/testDevice";
import { getSession } from "@test/support/testRuntime";

function openLookup(services, { isOnDuty = false } = {}) {
  return renderApp(services, { isOnDuty, route: { name: "Lookup" } });
}

function lookUpPlate(plate = TEST_PLATE): Promise<void> {
  return enterText("Plate", plate);
}

describe("Lookup", () => {
  it("replaces the cached verdict with the live one", async () => {
    const { api, services } = createFakeApiDevice();
    await openLookup(services);
    api.data.permits.push(buildPermit({ zoneIds: [api.data.zone.id] }));

    await lookUpPlate();

    expect(await screen.findByText("Vehicle has valid authorisation")).toBeOnTheScreen();
    expect(await screen.findByText(/^Checked live/)).toBeOnTheScreen();
  });

  it("opens the flag of a flagged plate", async () => {
    const { api, services } = createFakeApiDevice();
    addFlag(api, { plate: TEST_PLATE });
    await openLookup(services);
    await lookUpPlate();

    await pressControl(/^Flagged/);

    expect(await screen.findByRole("button", { name: "Resolve" })).toBeOnTheScreen();
  });

  it("labels an offline result as cached", async () => {
    const { api, services } = createFakeApiDevice();
    api.data.permits.push(buildPermit({ plate: "GÖAB12", zoneIds: [api.data.zone.id] }));
    await openLookup(services);
    act(() => services.connectivity.setOnline(false));

    await lookUpPlate("go\u0308-ab 12");

    expect(await screen.findByText("Cached")).toBeOnTheScreen();
    expect(screen.getByText("Vehicle has valid authorisation")).toBeOnTheScreen();
  });

  it("warns when the cache is older than 60 minutes", async () => {
    const { services } = createFakeApiDevice();
    await openLookup(services);
    act(() => services.connectivity.setOnline(false));
    await act(async () => services.deviceClock.advanceTime(1.5 * HOUR_MS));

    await lookUpPlate();

    expect(await screen.findByText("Not verified")).toBeOnTheScreen();
  });

  it("shows the unknown verdict without a live result or a complete download", async () => {
    const { api, services } = createFakeApiDevice();
    api.setFault(listPermitsEndpoint, { type: "unreachable" });
    api.setFault(getVehicleEndpoint, { type: "unreachable" });
    await openLookup(services);

    await lookUpPlate();

    expect(await screen.findByText("Could not check")).toBeOnTheScreen();
  });

  it("shows the verdict in each assigned zone", async () => {
    const { api, services } = createFakeApiDevice();
    const otherZone = buildZone({ name: "Station Road" });
    api.data.zones.push(otherZone);
    api.data.permits.push(buildPermit({ zoneIds: [otherZone.id] }));
    await openLookup(services);

    await lookUpPlate();

    expect(await screen.findByLabelText("Station Road: Valid permit")).toBeOnTheScreen();
    expect(screen.getByLabelText("Market Square: Not authorised")).toBeOnTheScreen();
  });

  it("shows a payment for a similar plate", async () => {
    const { api, services } = createFakeApiDevice();
    api.data.paymentSessions.push(
      buildPaymentSession({ plate: "A012XYZ", zoneId: api.data.zone.id }),
    );
    await openLookup(services);

    await lookUpPlate("AO12XYZ");

    expect(await screen.findByText("A similar plate is authorised")).toBeOnTheScreen();
  });

  it("expands the count of earlier charges into a list", async () => {
    const { api, services } = createFakeApiDevice();
    api.data.charges.push(buildCharge());
    await openLookup(services);
    await lookUpPlate();

    await pressControl(/1 earlier charge/);

    expect(screen.getByText("05 · Paid time expired")).toBeOnTheScreen();
  });

  it("says when the vehicle was warned", async () => {
    const { api, services } = createFakeApiDevice();
    api.data.charges.push(buildCharge({ amountMinor: 0, issuedAt: "2026-12-12T10:00:00.000Z" }));
    await openLookup(services);

    await lookUpPlate();

    expect(await screen.findByText("Warned on 12 December 2026")).toBeOnTheScreen();
  });

  it("recognises a charge's reference", async () => {
    const { api, services } = createFakeApiDevice();
    api.data.charges.push(buildCharge());
    await openLookup(services);

    await lookUpPlate(formatReference(api.data.charges[0].reference));

    expect(await screen.findByText("Charge with this reference")).toBeOnTheScreen();
  });

  it("lists a recent lookup after a restart", async () => {
    const { services } = createFakeApiDevice();
    await openLookup(services);
    await lookUpPlate();
    await waitFor(() => expect([...services.storage.values.values()].join()).toContain(TEST_PLATE));

    await renderApp(services);
    await pressControl("Look up a plate");

    expect(await screen.findByRole("button", { name: `Look up ${TEST_PLATE}` })).toBeOnTheScreen();
  });

  it("logs one check for a typed plate, on Next vehicle", async () => {
    const { api, services } = createFakeApiDevice();
    api.data.permits.push(buildPermit({ zoneIds: [api.data.zone.id] }));
    const session = getSession(await openLookup(services, { isOnDuty: true }));
    await lookUpPlate("KL68");
    await screen.findByText("Not authorised in Market Square");
    await enterText("Plate", "kl68 xrt");

    await pressControl("Next vehicle");

    expect(session.checkLog.getState().unsentChecks).toMatchObject([
      { plate: TEST_PLATE, verdict: "authorised", source: "keyboard" },
    ]);
  });

  it("leaves the typed text as it is", async () => {
    await openLookup(createFakeApiDevice().services);

    await lookUpPlate("kl68 x");

    expect(screen.getByLabelText("Plate")).toHaveDisplayValue("kl68 x");
  });

  it("opens the issue flow with the plate", async () => {
    const { services } = createFakeApiDevice();
    await openLookup(services, { isOnDuty: true });
    await lookUpPlate();

    await pressControl("Issue charge");

    expect(await screen.findByRole("heading", { name: "Issue charge" })).toBeOnTheScreen();
    expect(screen.getByLabelText("Plate")).toHaveDisplayValue(TEST_PLATE);
  });
});
