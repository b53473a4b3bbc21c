import { useStore } from "zustand";

import { useRuntime } from "@/context/RuntimeContext";
import type { PermissionName, PermissionStatus } from "@/services/permissions";

export function usePermissionStatus(name: PermissionName): PermissionStatus {
  return useStore(useRuntime().permissions, (state) => state[name]);
}
