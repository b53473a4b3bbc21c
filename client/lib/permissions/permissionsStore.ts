import { createStore, type StoreApi } from "zustand/vanilla";

import {
  PERMISSION_NAMES,
  type PermissionName,
  type Permissions,
  type PermissionStatus,
} from "@/services/permissions";

type PermissionsState = Record<PermissionName, PermissionStatus>;

export interface PermissionsStore extends StoreApi<PermissionsState> {
  /** Reads every status again; the user can change them in the system settings at any time. */
  refreshPermissions: () => Promise<void>;
  /** Prompts if necessary, and resolves to whether the permission is granted. */
  requestPermission: (name: PermissionName) => Promise<boolean>;
}

export function createPermissionsStore(permissions: Permissions): PermissionsStore {
  const store = createStore<PermissionsState>(() => ({
    location: "undetermined",
    camera: "undetermined",
    notifications: "undetermined",
  }));

  return {
    ...store,
    refreshPermissions: async () => {
      for (const name of PERMISSION_NAMES) {
        store.setState({ [name]: await permissions.getStatus(name) });
      }
    },
    requestPermission: async (name) => {
      let status = await permissions.getStatus(name);
      if (status !== "granted") status = await permissions.requestPermission(name);
      store.setState({ [name]: status });
      return status === "granted";
    },
  };
}
