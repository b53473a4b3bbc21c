import { createStore, type StoreApi } from "zustand/vanilla";

import { createServerClock, type ServerClock } from "@/lib/api/serverClock";
import { createEmitter } from "@/lib/emitter";
import { createPermissionsStore, type PermissionsStore } from "@/lib/permissions/permissionsStore";
import { createPreferencesStore, type PreferencesStore } from "@/lib/settings/preferencesStore";
import { createToastStore, type ToastStore } from "@/lib/toasts/toastStore";
import type { Services } from "@/services";
import type { Unsubscribe } from "@/services/system";

/** The state that exists whether or not a user is signed in. */
export interface AppCore {
  services: Services;
  clock: ServerClock;
  /** For labels and as a sync trigger. Requests are attempted whatever it says. */
  connectivity: StoreApi<{ isOnline: boolean }>;
  permissions: PermissionsStore;
  preferences: PreferencesStore;
  toasts: ToastStore;
  /** Records an unexpected error that has no caller to handle it. */
  reportError: (error: unknown) => void;
  onError: (listener: (error: unknown) => void) => Unsubscribe;
}

export function createAppCore(services: Services): AppCore {
  const errorEmitter = createEmitter<unknown>();
  function reportError(error: unknown): void {
    console.warn(error);
    void errorEmitter.emitEvent(error);
  }

  const connectivity = createStore<{ isOnline: boolean }>(() => ({ isOnline: true }));
  services.connectivity.onChange((isOnline) => connectivity.setState({ isOnline }));

  const permissions = createPermissionsStore(services.permissions);
  services.appLifecycle.onForeground(() => {
    permissions.refreshPermissions().catch(reportError);
  });

  return {
    services,
    clock: createServerClock(services, reportError),
    connectivity,
    permissions,
    preferences: createPreferencesStore(services.storage),
    toasts: createToastStore(services.deviceClock),
    reportError,
    onError: errorEmitter.addListener,
  };
}
