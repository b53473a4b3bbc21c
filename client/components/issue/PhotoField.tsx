import { type ReactNode, useState } from "react";

import { FullScreenModal } from "@/components/camera/FullScreenModal";
import { Section } from "@/components/ui/Section";
import type { CapturedPhoto } from "@shared/schemas/chargePhotos";
import { MAX_PHOTO_COUNT } from "@shared/schemas/charges";

import { EvidenceCamera } from "./EvidenceCamera";
import { PhotoGrid } from "./PhotoGrid";
import { PhotoPreview } from "./PhotoPreview";

interface PhotoFieldProps {
  photos: CapturedPhoto[];
  error: string | undefined;
  onChange: (photos: CapturedPhoto[]) => void;
}

/** The evidence photos. Without any, it opens on the camera. */
export function PhotoField({ photos, error, onChange }: PhotoFieldProps): ReactNode {
  const [isCameraOpen, setIsCameraOpen] = useState(photos.length === 0);
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);
  const openPhoto = photos.find(({ id }) => id === openPhotoId);

  function closeModal(): void {
    setIsCameraOpen(false);
    setOpenPhotoId(null);
  }

  return (
    <Section title={`Photos · ${photos.length} of ${MAX_PHOTO_COUNT}`} error={error}>
      <PhotoGrid photos={photos} onOpen={setOpenPhotoId} onAdd={() => setIsCameraOpen(true)} />
      {/* One modal holds both views, because iOS cannot present a modal while it dismisses one. */}
      {(isCameraOpen || openPhoto) && (
        <FullScreenModal accessibilityLabel="Evidence photos" onClose={closeModal}>
          {openPhoto && !isCameraOpen ? (
            <PhotoPreview
              title={`Photo ${photos.indexOf(openPhoto) + 1} of ${photos.length}`}
              photoId={openPhoto.id}
              onRetake={() => setIsCameraOpen(true)}
              onDelete={() => onChange(photos.filter((photo) => photo !== openPhoto))}
              onClose={closeModal}
            />
          ) : (
            <EvidenceCamera
              photos={photos}
              retakenPhoto={openPhoto}
              onChange={onChange}
              onClose={closeModal}
            />
          )}
        </FullScreenModal>
      )}
    </Section>
  );
}
