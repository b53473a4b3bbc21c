import { clamp } from "es-toolkit";
import { type ReactNode, useRef, useState } from "react";
import { FlatList, StyleSheet } from "react-native";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/ui/IconButton";
import { Column, Row } from "@/components/ui/Layout";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { Text } from "@/components/ui/Text";
import { ZoomableView } from "@/components/ui/ZoomableView";
import { SPACE } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";
import { useProfile } from "@/context/SessionContext";
import { useOutboxItems } from "@/hooks/sync/useOutboxItems";
import { type EvidencePhoto, getEvidencePhotos } from "@/lib/charges/chargeSync";
import { formatDateTime } from "@shared/format/time";
import type { Charge } from "@shared/schemas/charges";

import { EvidenceImage } from "./EvidenceImage";
import { UploadStateLabel } from "./UploadStateLabel";

function PhotoCaption({ photo }: { photo: EvidencePhoto }): ReactNode {
  const { timeZone } = useProfile().operator;
  return (
    <Column isFlexible gap="xxs">
      {photo.takenAt !== null && (
        <Text variant="bodyStrong" align="center">
          {formatDateTime(photo.takenAt, timeZone)}
        </Text>
      )}
      <UploadStateLabel uploadState={photo.uploadState} />
    </Column>
  );
}

interface PhotoGalleryProps {
  charge: Charge;
  initialPhotoId: string;
}

/** Fills the screen with one zoomable photo at a time. */
export function PhotoGallery({ charge, initialPhotoId }: PhotoGalleryProps): ReactNode {
  const backgroundColor = usePalette().viewfinder;
  const [{ width, height }, setSize] = useState(useSafeAreaFrame());
  const { top, bottom } = useSafeAreaInsets();
  const photos = getEvidencePhotos(charge, useOutboxItems());
  const listRef = useRef<FlatList<EvidencePhoto>>(null);
  const initialIndex = photos.findIndex(({ id }) => id === initialPhotoId);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const currentPhoto = photos[currentIndex];
  const lastIndex = photos.length - 1;

  function showPhoto(index: number): void {
    setCurrentIndex(index);
    listRef.current?.scrollToIndex({ index, animated: false });
  }

  return (
    <Column isFlexible style={{ backgroundColor, paddingTop: top, paddingBottom: bottom }}>
      <StackHeader title={`Photo ${currentIndex + 1} of ${photos.length}`} />
      <Column isFlexible onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
        <FlatList
          ref={listRef}
          data={photos}
          horizontal
          pagingEnabled
          scrollEnabled={!isZoomed}
          showsHorizontalScrollIndicator={false}
          initialScrollIndex={initialIndex}
          getItemLayout={(_photos, index) => ({ index, length: width, offset: index * width })}
          onScroll={({ nativeEvent }) =>
            setCurrentIndex(clamp(Math.round(nativeEvent.contentOffset.x / width), 0, lastIndex))
          }
          renderItem={({ item }) => (
            <ZoomableView size={{ width, height }} isZoomed={isZoomed} onZoomChange={setIsZoomed}>
              <EvidenceImage photo={item} variant="stamped" />
            </ZoomableView>
          )}
          style={StyleSheet.absoluteFill}
        />
      </Column>
      <Row style={styles.controls}>
        <IconButton
          icon="arrow-left"
          variant="tile"
          accessibilityLabel="Previous photo"
          isDisabled={isZoomed || currentIndex === 0}
          onPress={() => showPhoto(currentIndex - 1)}
        />
        {currentPhoto && <PhotoCaption photo={currentPhoto} />}
        <IconButton
          icon="arrow-right"
          variant="tile"
          accessibilityLabel="Next photo"
          isDisabled={isZoomed || currentIndex === lastIndex}
          onPress={() => showPhoto(currentIndex + 1)}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ controls: { padding: SPACE.lg } });
