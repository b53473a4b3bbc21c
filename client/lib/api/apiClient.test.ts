import axios from "axios";

import { createAppCore } from "@/lib/session/appCore";
import { HOUR_MS, MINUTE_MS } from "@shared/rules/time";
import { signOutEndpoint } from "@shared/schemas/auth";
import { uploadPhotoEndpoint } from "@shared/schemas/chargePhotos";
import { createFakeServices } from "@test/fakes/fakeServices";
import { createFakeApiDevice } from "@test/support/testDevice";
import { waitUntil } from "@test/support/waitUntil";

import { createApiClient, REQUEST_TIMEOUT_MS, UPLOAD_TIMEOUT_MS } from "./apiClient";

describe("an upload whose bytes are all in the socket's buffer", () => {
  async function startBufferedUpload() {
    const adapter = vi.fn(() => new Promise(() => {}));
    const services = createFakeServices(axios.create({ adapter }));
    const { deviceClock } = services;
    const client = createApiClient(createAppCore(services));
    const input = { params: { id: "charge" } };
    void client.callEndpoint(uploadPhotoEndpoint, input, { appendFile: vi.fn() });
    await waitUntil(() => expect(adapter).toHaveBeenCalled());

    const [{ onUploadProgress, signal }] = adapter.mock.lastCall;
    onUploadProgress({ progress: 1 });
    return { deviceClock, signal };
  }

  it("continues beyond the request timeout", async () => {
    const { deviceClock, signal } = await startBufferedUpload();

    deviceClock.advanceTime(REQUEST_TIMEOUT_MS);

    expect(signal.aborted).toBe(false);
  });

  it("is aborted after the upload timeout", async () => {
    const { deviceClock, signal } = await startBufferedUpload();

    deviceClock.advanceTime(UPLOAD_TIMEOUT_MS);

    expect(signal.aborted).toBe(true);
  });
});

it("does not set the clock from a response that waited while the phone slept", async () => {
  const { api, services } = createFakeApiDevice();
  const { deviceClock } = services;
  const app = createAppCore(services);
  // During sleep the wall clock runs, and the monotonic clock does not.
  api.setHandler(signOutEndpoint, () => deviceClock.moveWallClock(HOUR_MS));

  await createApiClient(app).callEndpoint(signOutEndpoint, {});

  expect(deviceClock.getEpochMs() - app.clock.getEpochMs()).toBeLessThan(MINUTE_MS);
});
