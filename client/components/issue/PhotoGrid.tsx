import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Column } from "@/components/ui/Layout";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { Text } from "@/components/ui/Text";
import { getTint, RADIUS, SPACE } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";
import { getEvidenceShot } from "@/lib/issue/evidenceShots";
import type { CapturedPhoto } from "@shared/schemas/chargePhotos";
import { MAX_PHOTO_COUNT } from "@shared/schemas/charges";

import { DraftPhoto } from "./DraftPhoto";

interface PhotoGridProps {
  photos: CapturedPhoto[];
  onOpen: (photoId: string) => void;
  onAdd: () => void;
}

export function PhotoGrid({ photos, onOpen, onAdd }: PhotoGridProps): ReactNode {
  const palette = usePalette();
  const addColours = { backgroundColor: getTint(palette, "primary"), borderColor: palette.primary };

  return (
    <View style={styles.grid}>
      {photos.map(({ id }, index) => (
        <SpringPressable
          key={id}
          aria-label={`View photo ${index + 1}`}
          onPress={() => onOpen(id)}
          style={styles.cell}
        >
          <DraftPhoto
            photoId={id}
            style={[styles.tile, { backgroundColor: palette.surfaceRaised }]}
          />
        </SpringPressable>
      ))}
      {photos.length < MAX_PHOTO_COUNT && (
        <SpringPressable aria-label="Add photo" onPress={onAdd} style={styles.cell}>
          <Column
            gap="xs"
            align="center"
            justify="center"
            style={[styles.tile, styles.addTile, addColours]}
          >
            <Icon name="camera" size={26} colour="primary" />
            <Text variant="detailStrong" colour="primary" align="center">
              {getEvidenceShot(photos.length).label}
            </Text>
          </Column>
        </SpringPressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -SPACE.xs },
  cell: { width: "33.33%", padding: SPACE.xs },
  tile: { width: "100%", aspectRatio: 1, borderRadius: RADIUS.field },
  addTile: { borderWidth: 1, borderStyle: "dashed" },
});
