import { useSession } from "@/context/SessionContext";
import { useAction } from "@/hooks/ui/useAction";
import type { PermissionName } from "@/services/permissions";

import { usePermissionStatus } from "./usePermissionStatus";

/** Returns a press handler that prompts for `name`, or opens the system settings once answered. */
export function usePermissionPrompt(name: PermissionName): () => void {
  const { permissions, services } = useSession();
  const status = usePermissionStatus(name);
  const [promptForPermission] = useAction(() =>
    status === "undetermined"
      ? permissions.requestPermission(name)
      : services.permissions.openSystemSettings(),
  );
  return promptForPermission;
}
