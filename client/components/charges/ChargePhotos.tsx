import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SpringPressable } from "@/components/ui/SpringPressable";
import { RADIUS, SPACE } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";
import { useOutboxItems } from "@/hooks/sync/useOutboxItems";
import { getEvidencePhotos } from "@/lib/charges/chargeSync";
import type { Charge } from "@shared/schemas/charges";

import { EvidenceImage } from "./EvidenceImage";
import { UPLOAD_STATE_APPEARANCES, UploadStateLabel } from "./UploadStateLabel";

/** Thumbnails, three in a row, that open the photo viewer. */
export function ChargePhotos({ charge }: { charge: Charge }): ReactNode {
  const navigation = useNavigation();
  const backgroundColor = usePalette().surfaceRaised;
  const photos = getEvidencePhotos(charge, useOutboxItems());

  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <SpringPressable
          key={photo.id}
          aria-label={`Photo ${index + 1}: ${UPLOAD_STATE_APPEARANCES[photo.uploadState].label}`}
          onPress={() =>
            navigation.navigate("PhotoViewer", { chargeId: charge.id, photoId: photo.id })
          }
          style={styles.cell}
        >
          <View style={[styles.thumbnail, { backgroundColor }]}>
            <EvidenceImage photo={photo} variant="thumbnail" />
          </View>
          <UploadStateLabel uploadState={photo.uploadState} />
        </SpringPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -SPACE.xs },
  cell: { width: "33.33%", gap: SPACE.xs, padding: SPACE.xs },
  thumbnail: { aspectRatio: 1, borderRadius: RADIUS.card, overflow: "hidden" },
});
