import type { ReactNode } from "react";

import { useSession } from "@/context/SessionContext";
import { savePicture } from "@/lib/photos/photoFiles";
import { playSelectionHaptic } from "@/services/haptics";
import type { CapturedPhoto } from "@shared/schemas/chargePhotos";

import { CameraHint } from "./CameraHint";
import { FullScreenModal } from "./FullScreenModal";
import { Viewfinder } from "./Viewfinder";

interface SinglePhotoCameraProps {
  title: string;
  hint: string;
  onPhoto: (photo: CapturedPhoto) => Promise<unknown>;
  /** Called after `onPhoto`, and when the user closes the camera. */
  onClose: () => void;
  belowShutter?: ReactNode;
}

export function SinglePhotoCamera({
  hint,
  onPhoto,
  ...viewfinderProps
}: SinglePhotoCameraProps): ReactNode {
  const session = useSession();
  const { title, onClose } = viewfinderProps;

  async function keepPicture(uri: string): Promise<void> {
    await onPhoto(await savePicture(session, { uri, takenAt: session.clock.getTimestamp() }));
    playSelectionHaptic();
    onClose();
  }

  return (
    <FullScreenModal accessibilityLabel={title} onClose={onClose}>
      <Viewfinder {...viewfinderProps} onPicture={keepPicture}>
        <CameraHint message={hint} />
      </Viewfinder>
    </FullScreenModal>
  );
}
