import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { FullScreenLayout, FullScreenModal } from "@/components/camera/FullScreenModal";
import { Icon } from "@/components/ui/Icon";
import { Column, Row } from "@/components/ui/Layout";
import { PlateBadge } from "@/components/ui/PlateBadge";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { RADIUS, SPACE } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";
import { useIsShortWindow } from "@/hooks/ui/useIsShortWindow";

import { DraftPhoto } from "./DraftPhoto";

const PHOTO_HEIGHT = 200;
const COMPACT_PHOTO_HEIGHT = 130;

interface PlatePhotoProps {
  photoId: string;
  plate: string;
  isCompact?: boolean;
}

/** The middle of a photo, to compare with `plate`. A tap shows all of it. */
export function PlatePhoto({ photoId, plate, isCompact = false }: PlatePhotoProps): ReactNode {
  const backgroundColor = usePalette().scrim;
  const height = useIsShortWindow() || isCompact ? COMPACT_PHOTO_HEIGHT : PHOTO_HEIGHT;
  const [isOpen, setIsOpen] = useState(false);
  const closePhoto = (): void => setIsOpen(false);

  return (
    <>
      <SpringPressable aria-label="Enlarge the photo" onPress={() => setIsOpen(true)}>
        <DraftPhoto photoId={photoId} style={[styles.photo, { height }]} />
        <Column style={[styles.icon, { backgroundColor }]}>
          <Icon name="maximize-2" size={16} colour="onHero" />
        </Column>
      </SpringPressable>
      {isOpen && (
        <FullScreenModal accessibilityLabel="Photo of the plate" onClose={closePhoto}>
          <FullScreenLayout
            title="Check the plate"
            closeLabel="Close photo"
            onClose={closePhoto}
            footer={
              <Row justify="center">
                <PlateBadge plate={plate} size="hero" />
              </Row>
            }
          >
            <DraftPhoto photoId={photoId} contentFit="contain" style={StyleSheet.absoluteFill} />
          </FullScreenLayout>
        </FullScreenModal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { borderRadius: RADIUS.card },
  icon: {
    position: "absolute",
    top: SPACE.sm,
    right: SPACE.sm,
    padding: SPACE.sm,
    borderRadius: RADIUS.pill,
  },
});
