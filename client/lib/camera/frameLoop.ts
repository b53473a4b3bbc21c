import type { Dependencies } from "@/lib/dependencies";
import type { CameraHandle, RecognisedLine } from "@/services/camera";

/** A single capture can fail while the camera refocuses. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 3;

export interface Frame {
  /** A temporary file, which is deleted after `onFrame` unless that has saved it. */
  uri: string;
  takenAt: string;
  lines: RecognisedLine[];
}

interface FrameLoopOptions extends CameraHandle {
  onFrame: (frame: Frame) => Promise<void>;
  signal: AbortSignal;
}

/** Takes and recognises one picture after another until `signal` aborts, or rejects if it cannot. */
export async function runFrameLoop(
  { clock, services }: Dependencies<"clock" | "services">,
  { takePicture, onFrame, signal }: FrameLoopOptions,
): Promise<void> {
  async function processFrame(): Promise<void> {
    const uri = await takePicture();
    const takenAt = clock.getTimestamp();
    try {
      const lines = await services.textRecogniser.recogniseLines(uri);
      if (!signal.aborted) await onFrame({ uri, takenAt, lines });
    } finally {
      await services.photoFiles.deleteTemporaryPicture(uri);
    }
  }

  let failureCount = 0;
  while (!signal.aborted) {
    try {
      await processFrame();
      failureCount = 0;
    } catch (error) {
      failureCount += 1;
      if (failureCount === MAX_CONSECUTIVE_FAILURE_COUNT) throw error;
    }
  }
}
