import { z } from "zod";

import type { Dependencies } from "@/lib/dependencies";
import { createStoredValue } from "@/lib/storage/storedValue";
import type { PushChannel } from "@/services/push";
import { idSchema, timestampSchema } from "@shared/schemas/common";
import { EVENTS_PATH } from "@shared/schemas/events";

const registrationSchema = z.object({ deviceId: idSchema, signedInAt: timestampSchema });
type Registration = z.infer<typeof registrationSchema>;

/** The registration is created at sign-in, and erased with the user's storage at sign-out. */
export async function loadRegistration({
  clock,
  reportError,
  services,
  storage,
}: Dependencies<"clock" | "reportError" | "services" | "storage">): Promise<Registration> {
  const storedValue = createStoredValue(storage, "alertRegistration", registrationSchema);
  const storedRegistration = await storedValue.readValue();
  if (storedRegistration) return storedRegistration;

  const registration = { deviceId: services.generateUuid(), signedInAt: clock.getTimestamp() };
  await storedValue.writeValue(registration).catch(reportError);
  return registration;
}

/** Returns undefined if the device has no push service. The channel connects at the first sync. */
export function openPushChannel(
  {
    api,
    reportError,
    services,
    signal,
  }: Dependencies<"api" | "reportError" | "services" | "signal">,
  deviceId: string,
): PushChannel | undefined {
  const { createPushChannel, httpClient, appLifecycle, tokenStorage, deviceClock } = services;
  return createPushChannel?.({
    api,
    eventsUrl: httpClient.getUri({ url: EVENTS_PATH }).replace(/^http/, "ws"),
    device: { id: deviceId, platform: appLifecycle.platform, appVersion: appLifecycle.appVersion },
    readToken: tokenStorage.readToken,
    deviceClock,
    signal,
    reportError,
  });
}
