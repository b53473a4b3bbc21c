import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { CameraHint } from "@/components/camera/CameraHint";
import { Viewfinder } from "@/components/camera/Viewfinder";
import { Text } from "@/components/ui/Text";
import { RADIUS } from "@/constants/theme";
import { useSession } from "@/context/SessionContext";
import { getEvidenceShot } from "@/lib/issue/evidenceShots";
import { savePicture } from "@/lib/photos/photoFiles";
import { playSelectionHaptic } from "@/services/haptics";
import type { CapturedPhoto } from "@shared/schemas/chargePhotos";
import { MAX_PHOTO_COUNT } from "@shared/schemas/charges";

import { DraftPhoto } from "./DraftPhoto";
import { ShotChecklist } from "./ShotChecklist";

interface EvidenceCameraProps {
  photos: CapturedPhoto[];
  /** The photo that the next picture replaces. Without it, pictures are added. */
  retakenPhoto?: CapturedPhoto;
  onChange: (photos: CapturedPhoto[]) => void;
  onClose: () => void;
}

export function EvidenceCamera({
  photos,
  retakenPhoto,
  onChange,
  onClose,
}: EvidenceCameraProps): ReactNode {
  const session = useSession();
  const photoIndex = retakenPhoto ? photos.indexOf(retakenPhoto) : photos.length;
  const thumbnailPhoto = retakenPhoto ?? photos.at(-1);

  async function keepPicture(uri: string): Promise<void> {
    const photo = await savePicture(session, { uri, takenAt: session.clock.getTimestamp() });
    playSelectionHaptic();
    const newPhotos = [...photos.slice(0, photoIndex), photo, ...photos.slice(photoIndex + 1)];
    onChange(newPhotos);
    if (retakenPhoto || newPhotos.length === MAX_PHOTO_COUNT) onClose();
  }

  return (
    <Viewfinder
      title={retakenPhoto ? `Retake photo ${photoIndex + 1}` : `Photo ${photoIndex + 1}`}
      onPicture={keepPicture}
      onClose={onClose}
      hasDoneButton={!retakenPhoto && photos.length > 0}
      belowShutter={<ShotChecklist photoIndex={photoIndex} />}
      beforeShutter={
        thumbnailPhoto && (
          <>
            <DraftPhoto photoId={thumbnailPhoto.id} style={styles.thumbnail} />
            <Text variant="detailStrong">{`${photos.length}/${MAX_PHOTO_COUNT}`}</Text>
          </>
        )
      }
    >
      <CameraHint message={getEvidenceShot(photoIndex).hint} />
    </Viewfinder>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 52, height: 52, borderRadius: RADIUS.tile },
});
