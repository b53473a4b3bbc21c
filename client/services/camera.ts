import type { Ref } from "react";

export interface CameraHandle {
  /** Takes a picture, resizes it for upload, and returns the URI of a temporary JPEG file. */
  takePicture: () => Promise<string>;
}

/** The view fills its parent. Mount it only with the camera permission. */
export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  /** For repeated capture: the shutter makes no sound or flash, and the pictures are smaller. */
  isScanning: boolean;
  /** `takePicture` works only after this call. */
  onReady: () => void;
  /** The camera did not start, for example because another app is using it. */
  onError: (error: Error) => void;
}

export interface RecognisedLine {
  text: string;
  /** In pixels, from the top left corner of the picture. */
  boundingBox: { x: number; y: number; width: number; height: number };
}

export interface TextRecogniser {
  recogniseLines: (pictureUri: string) => Promise<RecognisedLine[]>;
}
