import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { EvidenceImage } from "@/components/charges/EvidenceImage";
import { DraftPhoto } from "@/components/issue/DraftPhoto";
import { Icon } from "@/components/ui/Icon";
import { Column, Row } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";
import { RADIUS, SPACE } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";
import { useProfile } from "@/context/SessionContext";
import { usePosition } from "@/hooks/locations/usePosition";
import { useNow } from "@/hooks/ui/useNow";
import { isFreshFix } from "@/lib/locations/positionStore";
import { formatTime } from "@shared/format/time";
import { getDistanceMetres } from "@shared/rules/geometry";
import type { CapturedPhoto } from "@shared/schemas/chargePhotos";
import type { Observation } from "@shared/schemas/observations";

/** With less accurate fixes, the distance between two sightings would mislead. */
const MAX_ACCURACY_METRES = 30;

export function ObservationImage({
  observation,
  photo,
}: {
  observation: Observation;
  photo: CapturedPhoto;
}): ReactNode {
  const owner = { type: "observation", id: observation.id } as const;
  return <EvidenceImage photo={{ ...photo, owner, uploadState: "uploaded" }} variant="thumbnail" />;
}

interface SightingProps {
  title: string;
  detail: string;
  /** The photo, if there is one. */
  children: ReactNode;
}

export function SightingTile({ title, detail, children }: SightingProps): ReactNode {
  const backgroundColor = usePalette().surfaceRaised;

  return (
    <Column style={styles.tile}>
      <Column justify="center" style={[styles.photo, { backgroundColor }]}>
        {children ?? (
          <Column gap="xs" align="center">
            <Icon name="camera-off" colour="foregroundMuted" />
            <Text variant="caption" colour="foregroundMuted">
              No photo
            </Text>
          </Column>
        )}
      </Column>
      <Text variant="bodyStrong">{title}</Text>
      <Text variant="detail" colour="foregroundMuted">
        {detail}
      </Text>
    </Column>
  );
}

/** `4 m from there` */
export function useSightingDistance(observation: Observation): string {
  const fix = usePosition();
  const isComparable =
    isFreshFix(fix, useNow()) &&
    Math.max(fix.accuracyM, observation.accuracyM ?? Infinity) <= MAX_ACCURACY_METRES;
  return isComparable
    ? `${Math.round(getDistanceMetres(observation, fix))} m from there`
    : "Distance unknown";
}

/** The vehicle when `observation` started, beside the frame in which it has just been read. */
export function Sightings({
  observation,
  photo,
}: {
  observation: Observation;
  photo: CapturedPhoto | undefined;
}): ReactNode {
  const { timeZone } = useProfile().operator;
  const distance = useSightingDistance(observation);
  const nowMs = useNow();
  const [firstPhoto] = observation.photos;

  return (
    <Row gap="md" align="flex-start">
      <SightingTile
        title={`First seen ${formatTime(observation.startedAt, timeZone)}`}
        detail={`by ${observation.agentName}`}
      >
        {firstPhoto && <ObservationImage observation={observation} photo={firstPhoto} />}
      </SightingTile>
      <SightingTile
        title={`Now, ${formatTime(photo?.takenAt ?? nowMs, timeZone)}`}
        detail={distance}
      >
        {photo && <DraftPhoto photoId={photo.id} style={StyleSheet.absoluteFill} />}
      </SightingTile>
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexBasis: "40%", flexGrow: 1, maxWidth: "50%" },
  photo: { height: 150, marginBottom: SPACE.xs, borderRadius: RADIUS.tile, overflow: "hidden" },
});
