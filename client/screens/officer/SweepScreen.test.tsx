import { act, screen, waitFor } from "@testing-library/react-native";
import { range } from "es-toolkit";

import { UNDO_INTERVAL_MS } from "@/lib/outbox/enqueueWithUndo";
import { FIX_TIMEOUT_MS, NO_FIX_MESSAGE } from "@/lib/sweep/waitForFreshFix";
import { buildPermit, buildFlag, ZONE_CENTRE } from "@test/factories/entities";
import { fakeMap } from "@test/fakes/FakeViews";
import { enterText, pressControl, pressTab, renderApp, renderTab } from "@test/support/renderApp";
import { createFakeApiDevice } from "@test/support/testDevice";

function openSweep(services, options?) {
  return renderTab(services, "Sweep", options);
}

function createDeviceWithVehicles() {
  const { api, services } = createFakeApiDevice();
  const zoneId = api.data.zone.id;
  api.data.flags.push(buildFlag({ plate: "YE19KPD", zoneId, ...ZONE_CENTRE }));
  api.data.permits.push(
    buildPermit({
      plate: "KL68XRT",
      zoneIds: [zoneId],
      lat: ZONE_CENTRE.lat + 0.0015,
      lng: ZONE_CENTRE.lng,
    }),
  );
  return services;
}

describe("vehicles", () => {
  it("shows a vehicle's verdict when its marker is pressed", async () => {
    await openSweep(createDeviceWithVehicles());

    await pressControl("KL68XRT, permit");

    expect(await screen.findByText("Vehicle has valid authorisation")).toBeOnTheScreen();
  });

  it("opens the issue flow with the plate of the vehicle", async () => {
    await openSweep(createDeviceWithVehicles(), { isOnDuty: true });
    await pressControl("YE19KPD, flagged");

    await pressControl("Issue charge");

    expect(await screen.findByDisplayValue("YE19KPD")).toBeOnTheScreen();
  });

  it("hides permits under the Flagged filter", async () => {
    await openSweep(createDeviceWithVehicles());
    await screen.findByLabelText("KL68XRT, permit");

    await pressControl("Flagged");

    expect(screen.getByLabelText("YE19KPD, flagged")).toBeOnTheScreen();
    expect(screen.queryByLabelText("KL68XRT, permit")).toBeNull();
  });

  it("zooms in on a cluster that can split", async () => {
    const { api, services } = createFakeApiDevice();
    api.data.permits = range(2).map((index) =>
      buildPermit({
        plate: `AB${index}`,
        zoneIds: [api.data.zone.id],
        lat: ZONE_CENTRE.lat,
        lng: ZONE_CENTRE.lng + index * 0.0007,
      }),
    );
    await openSweep(services);

    await pressControl("2 vehicles");

    expect(fakeMap.fitBounds).toHaveBeenCalled();
  });

  it("searches the vehicles without a position from their zone's marker", async () => {
    const { api, services } = createFakeApiDevice();
    api.data.permits = range(8).map((index) =>
      buildPermit({ plate: `AB${index}`, zoneIds: [api.data.zone.id] }),
    );
    await openSweep(services);
    await pressControl("8 vehicles without a position in Market Square");

    await enterText("Search plates", "b7");

    expect(screen.getByText(/^AB\d$/)).toHaveTextContent("AB7");
  });

  it("opens Lookup for a searched plate that is not listed", async () => {
    await openSweep(createDeviceWithVehicles(), { MapView: null });
    await enterText("Search plates", "hm20 whv");

    await pressControl("Look up HM20WHV");

    expect(await screen.findByLabelText("Plate")).toHaveDisplayValue("HM20WHV");
  });

  it("lists the vehicles in a build without a map", async () => {
    await openSweep(createDeviceWithVehicles(), { MapView: null });

    expect(await screen.findByRole("button", { name: /^YE19KPD · Flagged/ })).toBeOnTheScreen();
  });
});

describe("Drop pin", () => {
  it("shows the pin while offline", async () => {
    const { services } = createFakeApiDevice();
    await openSweep(services, { isOnDuty: true });
    await act(async () => services.connectivity.setOnline(false));

    await pressControl("Drop pin");

    expect(await screen.findByLabelText("Your sweep pin")).toBeOnTheScreen();
  });

  it("withdraws the pin on Undo", async () => {
    const { api, services } = createFakeApiDevice();
    await openSweep(services, { isOnDuty: true });
    await pressControl("Drop pin");

    await pressControl("Undo pin");

    await screen.findByRole("button", { name: "Drop pin" });
    expect(screen.queryByLabelText("Your sweep pin")).toBeNull();
    expect(api.data.pins).toEqual([]);
  });

  it("drops nothing when the officer declines to start a shift", async () => {
    const { services } = createFakeApiDevice();
    services.dialogs.answer = false;
    await openSweep(services);

    await pressControl("Drop pin");

    expect(services.dialogs.requests).toMatchObject([{ title: "Start your shift?" }]);
    expect(screen.queryByLabelText("Your sweep pin")).toBeNull();
  });

  it("records a position outside every zone for the zone that the officer picks", async () => {
    const { api, services } = createFakeApiDevice();
    const outsidePosition = { lat: 50.73, lng: -1.98 };
    await services.location.emitFix(outsidePosition);
    await openSweep(services, { isOnDuty: true });
    await pressControl("Drop pin");

    await pressControl("Market Square", "radio");
    await screen.findByRole("button", { name: "Undo pin" });
    await act(async () => services.deviceClock.advanceTime(UNDO_INTERVAL_MS));

    await waitFor(() =>
      expect(api.data.pins).toMatchObject([{ zoneId: api.data.zone.id, ...outsidePosition }]),
    );
  });

  it("shows an error when the fix times out", async () => {
    const { services } = createFakeApiDevice();
    services.location.lastKnownFix = null;
    await openSweep(services, { isOnDuty: true });
    await pressControl("Drop pin");

    await act(async () => services.deviceClock.advanceTime(FIX_TIMEOUT_MS));

    expect(await screen.findByText(NO_FIX_MESSAGE)).toBeOnTheScreen();
  });
});

describe("states", () => {
  it("shows cached vehicles under the time of the last sync while offline", async () => {
    const services = createDeviceWithVehicles();
    await renderApp(services);
    await act(async () => services.connectivity.setOnline(false));

    await pressTab("Sweep");

    expect(await screen.findByLabelText("KL68XRT, permit")).toBeOnTheScreen();
    expect(screen.getByText(/^Offline · Last synced .*\d\d:\d\d$/)).toBeOnTheScreen();
  });

  it("tells an officer without zones to contact the administrator", async () => {
    const { api, services } = createFakeApiDevice({ user: { zoneIds: [] } });
    api.data.zones = [];

    await openSweep(services);

    expect(
      await screen.findByText("No zones assigned – contact your administrator"),
    ).toBeOnTheScreen();
  });

  it("offers a retry when the zones were never downloaded", async () => {
    const { services } = createFakeApiDevice();
    services.connectivity.setOnline(false);

    await openSweep(services);

    expect(await screen.findByRole("button", { name: "Try again" })).toBeOnTheScreen();
  });
});
