import { createConnectivityStore } from "@/lib/api/connectivity";
import { createServerClock } from "@/lib/api/serverClock";
import type { AppCore } from "@/lib/dependencies";
import { createEmitter } from "@/lib/emitter";
import { createPermissionsStore } from "@/lib/permissions/permissionsStore";
import { createToastStore } from "@/lib/toasts/toastStore";
import type { Services } from "@/services";

export function createAppCore(services: Services): AppCore {
  const errorEmitter = createEmitter<unknown>();
  function reportError(error: unknown): void {
    console.warn(error);
    void errorEmitter.emitEvent(error);
  }

  const permissions = createPermissionsStore(services.permissions);
  services.appLifecycle.onForeground(() => {
    permissions.refreshPermissions().catch(reportError);
  });

  return {
    services,
    clock: createServerClock(services, reportError),
    connectivity: createConnectivityStore(services),
    permissions,
    toasts: createToastStore(services.deviceClock),
    reportError,
    onError: errorEmitter.addListener,
  };
}
