import type { AppCore } from "@/lib/dependencies";
import { createPreferencesStore, type PreferencesStore } from "@/lib/settings/preferencesStore";
import { createTapGuard, type TapGuard } from "@/lib/taps/tapGuard";
import type { Services } from "@/services";

import { createAppCore } from "./appCore";
import { type AuthStore, createAuthStore } from "./authStore";

export interface Runtime extends AppCore {
  auth: AuthStore;
  preferences: PreferencesStore;
  tapGuard: TapGuard;
}

/**
 * Starts the app's state and background work outside React, because the system can run the
 * location task while no screen is mounted.
 */
export function startRuntime(services: Services): Runtime {
  const app = createAppCore(services);
  const preferences = createPreferencesStore(services.storage);
  const auth = createAuthStore(app, preferences);
  void auth.startApp();
  // A launch in the background can precede the phone's first unlock, when storage is unreadable.
  services.appLifecycle.onForeground(() => {
    if (auth.getState().status === "startFailed") void auth.startApp();
  });
  return { ...app, auth, preferences, tapGuard: createTapGuard(services.deviceClock) };
}
