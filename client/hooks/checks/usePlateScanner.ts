import { type RefObject, useEffect, useEffectEvent, useRef, useState } from "react";

import { useSession } from "@/context/SessionContext";
import { type Camera, useCamera } from "@/hooks/camera/useCamera";
import { type Frame, runFrameLoop } from "@/lib/camera/frameLoop";
import { createPlateReader, type ScanContext } from "@/lib/checks/plateReader";
import type { VehicleCheck } from "@/lib/checks/vehicleCheck";
import type { CameraHandle } from "@/services/camera";

/** More frames than the walk from one vehicle to the next takes. */
const MAX_EMPTY_FRAME_COUNT = 8;

export interface PlateScannerOptions extends ScanContext {
  /** Receives each read that counts, with its cached check. The next frame waits for it. */
  onRead: (check: VehicleCheck, frame: Frame) => Promise<void> | void;
}

interface PlateScannerState {
  camera: Camera;
  cameraRef: RefObject<CameraHandle | null>;
  uncertainPlate: string | null;
  /** No plate has been in view for some seconds. */
  isViewEmpty: boolean;
}

/** Reads plates continuously from the time the camera is ready. */
export function usePlateScanner({ onRead, ...context }: PlateScannerOptions): PlateScannerState {
  const session = useSession();
  const camera = useCamera();
  const cameraRef = useRef<CameraHandle>(null);
  const [reader] = useState(() => createPlateReader(session));
  const [uncertainPlate, setUncertainPlate] = useState<string | null>(null);
  const [emptyFrameCount, setEmptyFrameCount] = useState(0);
  const isReady = camera.status === "ready";

  const handleFailure = useEffectEvent(camera.handleError);
  const handleFrame = useEffectEvent(async (frame: Frame, signal: AbortSignal) => {
    const result = await reader.readFrame(frame.lines, context);
    if (signal.aborted) return;
    setUncertainPlate(result.uncertainPlate);
    setEmptyFrameCount((count) =>
      result.hasPlate ? 0 : Math.min(count + 1, MAX_EMPTY_FRAME_COUNT),
    );
    if (result.check) await onRead(result.check, frame);
  });

  useEffect(() => {
    if (!isReady) return;
    const abortController = new AbortController();
    const { signal } = abortController;
    runFrameLoop(session, {
      signal,
      onFrame: (frame) => handleFrame(frame, signal),
      takePicture: () =>
        cameraRef.current?.takePicture() ?? Promise.reject(new Error("The camera is not mounted")),
    }).catch((error: unknown) => handleFailure(error));
    return () => abortController.abort();
  }, [session, isReady]);

  return {
    camera,
    cameraRef,
    uncertainPlate,
    isViewEmpty: emptyFrameCount === MAX_EMPTY_FRAME_COUNT,
  };
}
