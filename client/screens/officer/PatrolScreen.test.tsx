import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { MINUTE_MS } from "@shared/rules/time";
import { getVehicleEndpoint } from "@shared/schemas/vehicles";
import {
  buildCharge,
  buildPermit,
  buildSuspension,
  getTimestampFromNow,
  TEST_PLATE,
} from "@test/factories/entities";
import { buildObservation } from "@test/factories/issuing";
import { continueToCamera, issueCharge } from "@test/support/issueFlow";
import { enterText, pressControl, renderApp, scanFrames } from "@test/support/renderApp";
import { createFakeApiDevice } from "@test/support/testDevice";

const PERMIT_PLATE = "MT70WFA";

function createDevice() {
  const { api, services } = createFakeApiDevice();
  const addPermit = (plate: string) =>
    api.data.permits.push(buildPermit({ plate, type: "Resident", zoneIds: [api.data.zone.id] }));
  addPermit(PERMIT_PLATE);

  async function openPatrol(): Promise<void> {
    await renderApp(services, { isOnDuty: true, route: { name: "Patrol" } });
  }
  return { api, services, addPermit, openPatrol };
}

describe("Patrol in a zone with a free stay of 2 hours", () => {
  async function scanVehicle({ plate = TEST_PLATE, firstSeenMinutesAgo = 0 } = {}) {
    const { api, services, openPatrol } = createDevice();
    Object.assign(api.data.zone, { maxStayMinutes: 120, isStayFree: true });
    if (firstSeenMinutesAgo > 0) {
      const startedAt = getTimestampFromNow(-firstSeenMinutesAgo * MINUTE_MS);
      api.data.observations.push(
        buildObservation({ zoneId: api.data.zone.id, violationCodeId: null, startedAt }),
      );
    }
    await openPatrol();
    await scanFrames(services, plate, plate);
    return api.data;
  }

  it("starts timing a new vehicle with its frame, without stopping", async () => {
    const data = await scanVehicle();

    expect(await screen.findByText("Free stay, 2 hours left")).toBeOnTheScreen();
    await waitFor(() =>
      expect(data.observations).toMatchObject([{ violationCodeId: null, photos: [{}] }]),
    );
  });

  it("does not time a permit holder", async () => {
    const data = await scanVehicle({ plate: PERMIT_PLATE });

    await screen.findByText("Resident permit");
    expect(data.observations).toEqual([]);
  });

  it("charges a vehicle that a colleague first saw, with that time", async () => {
    const data = await scanVehicle({ firstSeenMinutesAgo: 161.5 });
    await screen.findByText("Overstayed by 41 min");

    await pressControl("Not moved: charge");
    await pressControl("Volkswagen");
    await pressControl("Blue", "radio");
    await pressControl("Continue");
    await continueToCamera();
    await issueCharge();

    const [{ id, startedAt }] = data.observations;
    await waitFor(() =>
      expect(data.charges).toMatchObject([{ observationId: id, observedFrom: startedAt }]),
    );
  });

  it("times a vehicle again when it has moved", async () => {
    const data = await scanVehicle({ firstSeenMinutesAgo: 161 });

    await pressControl("It has moved");

    await waitFor(() =>
      expect(data.observations).toMatchObject([{ endedAt: expect.any(String) }, { endedAt: null }]),
    );
  });
});

describe("Patrol", () => {
  it("gives the reason of a suspension, without stopping", async () => {
    const { api, services, openPatrol } = createDevice();
    api.data.suspensions.push(buildSuspension());
    await openPatrol();

    await scanFrames(services, TEST_PLATE, TEST_PLATE);

    expect(await screen.findByText("Free: Pay machine out of order")).toBeOnTheScreen();
    expect(screen.getByText("Move to the next vehicle")).toBeOnTheScreen();
  });

  it("shows an authorised vehicle without a request", async () => {
    const { api, services, openPatrol } = createDevice();
    await openPatrol();

    await scanFrames(services, PERMIT_PLATE);

    expect(await screen.findByText("Resident permit")).toBeOnTheScreen();
    expect(api.countRequests(getVehicleEndpoint)).toBe(0);
  });

  it("moves on without a tap when the live check finds a new permit", async () => {
    const { services, addPermit, openPatrol } = createDevice();
    await openPatrol();
    addPermit(TEST_PLATE);

    await scanFrames(services, TEST_PLATE, TEST_PLATE);

    expect(await screen.findByText("Move to the next vehicle")).toBeOnTheScreen();
  });

  it("takes 5 taps to Print for a plate charged before, with the frame as evidence", async () => {
    const { api, services, openPatrol } = createDevice();
    api.data.charges.push(buildCharge());
    await openPatrol();
    await scanFrames(services, TEST_PLATE, TEST_PLATE);

    await pressControl("Charge");
    await screen.findByText(/^From the last charge/);
    await pressControl("Continue");
    await pressControl(/Paid time expired/, "radio");
    await pressControl("Continue");
    await pressControl("Issue");

    expect(await screen.findByRole("button", { name: "Print" })).toBeOnTheScreen();
    await waitFor(() => expect(api.data.charges[1]?.photoIds).toHaveLength(1));
    expect(services.photoFiles.files.size).toBe(1);
  });

  it("suggests an authorised plate from three characters", async () => {
    await createDevice().openPatrol();
    await pressControl("Type plate");
    await enterText("Plate", "wfa");

    await pressControl(`Use ${PERMIT_PLATE}`);

    expect(await screen.findByText("Resident permit")).toBeOnTheScreen();
  });

  it("checks a typed plate on Enter, and empties the field", async () => {
    await createDevice().openPatrol();
    await pressControl("Type plate");
    await enterText("Plate", PERMIT_PLATE);

    await act(async () => fireEvent(screen.getByLabelText("Plate"), "submitEditing"));

    expect(await screen.findByText("1 checked · 0 charged")).toBeOnTheScreen();
    expect(screen.getByLabelText("Plate")).toHaveDisplayValue("");
  });

  it("releases the camera and the screen lock in the background", async () => {
    const { services, openPatrol } = createDevice();
    await openPatrol();
    await waitFor(() => expect(services.appLifecycle.isScreenAwake).toBe(true));

    await act(() => services.appLifecycle.enterBackground());

    expect(screen.queryByLabelText("Camera preview")).toBeNull();
    expect(services.appLifecycle.isScreenAwake).toBe(false);
  });
});
