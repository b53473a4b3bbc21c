import { HOUR_MS, MINUTE_MS } from "@shared/rules/time";
import { buildObservation } from "@test/factories/issuing";
import { createFakeApiDevice } from "@test/support/testDevice";
import { startTestSession } from "@test/support/testRuntime";

let api;
let services;

beforeEach(() => {
  ({ api, services } = createFakeApiDevice());
});

async function observeForTwoMinutes() {
  const session = await startTestSession(services);
  await session.observations.startObservation(buildObservation());
  await session.syncNow();
  services.deviceClock.advanceTime(2.5 * MINUTE_MS);
  return session;
}

function listElapsedMinutes({ observations }) {
  return observations
    .measureObservations()
    .map(({ elapsedMs }) => Math.floor(elapsedMs / MINUTE_MS));
}

it.each([
  ["online", true],
  ["offline", false],
])(
  "does not lengthen an observation when the clock moves forward 2 hours %s",
  async (_state, isOnline) => {
    services.connectivity.setOnline(isOnline);
    const session = await observeForTwoMinutes();

    services.deviceClock.moveWallClock(2 * HOUR_MS);

    expect(listElapsedMinutes(session)).toEqual([2]);
  },
);

it("resumes from the measured duration after a clock change and an offline restart", async () => {
  await observeForTwoMinutes();
  services.connectivity.setOnline(false);
  services.deviceClock.moveWallClock(30 * MINUTE_MS);

  const restartedSession = await startTestSession(services);

  expect(listElapsedMinutes(restartedSession)).toEqual([2]);
});

it("does not backdate an observation that starts after the clock moved backward", async () => {
  const session = await startTestSession(services);
  services.deviceClock.moveWallClock(-30 * MINUTE_MS);

  await session.observations.startObservation(buildObservation());

  expect(listElapsedMinutes(session)).toEqual([0]);
});

it("omits an observation that was marked gone offline", async () => {
  const observation = buildObservation();
  api.data.observations.push(observation);
  const { observations } = await startTestSession(services);
  services.connectivity.setOnline(false);

  await observations.endObservation(observation.id);

  expect(observations.measureObservations()).toEqual([]);
});
