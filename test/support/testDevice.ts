import axios from "axios";

import { PROFILE_STORAGE_KEY } from "@/lib/session/authStore";
import { serializeValue } from "@/lib/storage/storedValue";
import { type Operator, type Profile, profileSchema, type User } from "@shared/schemas/accounts";

import { FakeApi } from "../fakes/api/FakeApi";
import { createFakeServices, type FakeServices } from "../fakes/fakeServices";

function storeSession(services: FakeServices, token: string, profile: Profile): void {
  services.tokenStorage.token = token;
  services.storage.values.set(PROFILE_STORAGE_KEY, serializeValue(profileSchema.parse(profile)));
}

/** A phone and the fake API that it talks to. The API's time follows `deviceClock.advanceTime`. */
export function createFakeApiDevice({
  isSignedIn = true,
  user = {},
}: { isSignedIn?: boolean; user?: Partial<User> } = {}): { api: FakeApi; services: FakeServices } {
  const api = new FakeApi();
  Object.assign(api.data.user, user);
  const services = createFakeServices(api.httpClient);
  const monotonicOriginMs = Date.now() - services.deviceClock.getMonotonicMs();
  api.getEpochMs = () => Math.round(monotonicOriginMs + services.deviceClock.getMonotonicMs());
  if (isSignedIn) storeSession(services, "token", api.data);
  return { api, services };
}

/** A phone that talks to the real server at `url`, signed in as `user` if one is given. */
export function createRealApiDevice(
  { url }: { url: string },
  operator?: Operator,
  user?: User & { token: string },
): FakeServices {
  const services = createFakeServices(
    axios.create({ baseURL: url, proxy: false, adapter: "http" }),
  );
  if (operator && user) storeSession(services, user.token, { operator, user });
  return services;
}
