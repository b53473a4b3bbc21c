import { type RefObject, useEffect, useRef, useState } from "react";

import { useSession } from "@/context/SessionContext";
import { useAction } from "@/hooks/ui/useAction";
import type { CameraHandle } from "@/services/camera";

interface Camera {
  cameraRef: RefObject<CameraHandle | null>;
  status: "starting" | "ready" | "failed";
  handleReady: () => void;
  handleError: (error: Error) => void;
  restartCamera: () => void;
  capturePicture: () => void;
  isCapturing: boolean;
  hasCaptureFailed: boolean;
}

/** Asks for the camera permission, and passes each picture's temporary URI to `onPicture`. */
export function useCamera(onPicture: (pictureUri: string) => Promise<void>): Camera {
  const { permissions, reportError } = useSession();
  const cameraRef = useRef<CameraHandle>(null);
  const [status, setStatus] = useState<Camera["status"]>("starting");
  const [hasCaptureFailed, setHasCaptureFailed] = useState(false);

  useEffect(() => {
    permissions.requestPermission("camera").catch(reportError);
  }, [permissions, reportError]);

  const [capturePicture, isCapturing] = useAction(async () => {
    if (!cameraRef.current) return;
    setHasCaptureFailed(false);
    try {
      await onPicture(await cameraRef.current.takePicture());
    } catch (error) {
      // The camera's modal would cover the toast that `useAction` shows.
      reportError(error);
      setHasCaptureFailed(true);
    }
  });

  return {
    cameraRef,
    status,
    capturePicture,
    isCapturing,
    hasCaptureFailed,
    handleReady: () => setStatus("ready"),
    restartCamera: () => setStatus("starting"),
    handleError: (error) => {
      reportError(error);
      setStatus("failed");
    },
  };
}
