import { Image } from "expo-image";
import { type ReactNode, useState } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { Column } from "@/components/ui/Layout";
import { usePalette } from "@/context/ColourSchemeContext";
import { usePhotoSource } from "@/hooks/charges/usePhotoSource";
import type { EvidencePhoto } from "@/lib/charges/chargeSync";
import type { PhotoVariant } from "@shared/schemas/chargePhotos";

import { MissingPhoto, MissingThumbnail } from "./MissingPhotoStates";

interface EvidenceImageProps {
  photo: EvidencePhoto;
  variant: PhotoVariant;
}

/** Fills its parent. A thumbnail is cropped to do so. */
export function EvidenceImage({ photo, variant }: EvidenceImageProps): ReactNode {
  const { foregroundMuted } = usePalette();
  const { source, handleLoadError, retryDownload } = usePhotoSource(photo, variant);
  const [isLoaded, setIsLoaded] = useState(false);
  const isThumbnail = variant === "thumbnail";
  const isUploaded = photo.uploadState === "uploaded";

  if (!source) {
    return (
      <Column isFlexible justify="center">
        {isThumbnail ? (
          <MissingThumbnail isUploaded={isUploaded} />
        ) : (
          <MissingPhoto isUploaded={isUploaded} onRetry={retryDownload} />
        )}
      </Column>
    );
  }
  return (
    <Column isFlexible justify="center">
      {!isLoaded && <ActivityIndicator aria-hidden color={foregroundMuted} />}
      <Image
        source={source}
        contentFit={isThumbnail ? "cover" : "contain"}
        // A disk cache would keep the photos on the phone after sign-out.
        cachePolicy="memory"
        accessibilityLabel="Evidence photo"
        onLoad={() => setIsLoaded(true)}
        onError={handleLoadError}
        style={StyleSheet.absoluteFill}
      />
    </Column>
  );
}
