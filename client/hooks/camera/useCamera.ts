import { useEffect, useState } from "react";

import { useSession } from "@/context/SessionContext";
import { usePermissionStatus } from "@/hooks/permissions/usePermissionStatus";

export interface Camera {
  status: "awaiting_permission" | "denied" | "starting" | "ready" | "failed";
  hasPreview: boolean;
  handleReady: () => void;
  handleError: (error: unknown) => void;
  restartCamera: () => void;
}

/** Asks for the camera permission, and follows the state of one `CameraPreview`. */
export function useCamera(): Camera {
  const { permissions, reportError } = useSession();
  const permissionStatus = usePermissionStatus("camera");
  const [viewStatus, setViewStatus] = useState<Camera["status"]>("starting");
  const refusalStatus = permissionStatus === "denied" ? "denied" : "awaiting_permission";
  const status = permissionStatus === "granted" ? viewStatus : refusalStatus;

  useEffect(() => {
    permissions.requestPermission("camera").catch(reportError);
  }, [permissions, reportError]);

  return {
    status,
    hasPreview: status === "starting" || status === "ready",
    handleReady: () => setViewStatus("ready"),
    restartCamera: () => setViewStatus("starting"),
    handleError: (error) => {
      reportError(error);
      setViewStatus("failed");
    },
  };
}
