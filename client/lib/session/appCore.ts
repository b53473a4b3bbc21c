import { createStore, type StoreApi } from "zustand/vanilla";

import { createEmitter } from "@/lib/emitter";
import { createServerClock, type ServerClock } from "@/lib/serverClock";
import type { Services } from "@/services";
import type { Unsubscribe } from "@/services/system";
import { createPermissionsStore, type PermissionsStore } from "@/stores/permissionsStore";
import { createPreferencesStore, type PreferencesStore } from "@/stores/preferencesStore";
import { createToastStore, type ToastStore } from "@/stores/toastStore";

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
