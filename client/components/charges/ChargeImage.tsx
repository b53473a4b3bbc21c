import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Column } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";
import { usePhotoSource } from "@/hooks/charges/usePhotoSource";
import type { EvidencePhoto } from "@/lib/charges/chargeSync";
import type { PhotoVariant } from "@shared/schemas/chargePhotos";

interface ChargeImageProps {
  photo: EvidencePhoto;
  variant: PhotoVariant;
}

/** Fills its parent. A thumbnail is cropped to do so. */
export function ChargeImage({ photo, variant }: ChargeImageProps): ReactNode {
  const { source, handleLoadError } = usePhotoSource(photo, variant);

  if (!source) {
    return (
      <Column isFlexible gap="xs" align="center" justify="center">
        <Icon name="image" colour="foregroundMuted" />
        <Text variant="caption" colour="foregroundMuted" align="center">
          {photo.uploadState === "uploaded" ? "Couldn't load" : "Not received yet"}
        </Text>
      </Column>
    );
  }
  return (
    <Image
      source={source}
      contentFit={variant === "thumbnail" ? "cover" : "contain"}
      // A disk cache would keep the photos on the phone after sign-out.
      cachePolicy="memory"
      accessibilityLabel="Evidence photo"
      onError={handleLoadError}
      style={StyleSheet.absoluteFill}
    />
  );
}
