import { buildObservation } from "@test/factories/issuing";
import { createFakeApiDevice } from "@test/support/testDevice";
import { startTestSession } from "@test/support/testRuntime";

it("omits an observation that was marked gone offline", async () => {
  const { api, services } = createFakeApiDevice();
  const observation = buildObservation();
  api.data.observations.push(observation);
  const { observations } = await startTestSession(services);
  services.connectivity.setOnline(false);

  await observations.endObservation(observation.id);

  expect(observations.getState().items).toEqual([]);
});
