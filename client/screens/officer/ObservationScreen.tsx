import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";

import { SinglePhotoCamera } from "@/components/camera/SinglePhotoCamera";
import { CountdownBadge } from "@/components/observations/CountdownBadge";
import {
  ObservationImage,
  SightingTile,
  useSightingDistance,
} from "@/components/observations/Sightings";
import { ValveRow } from "@/components/observations/ValveRow";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { DetailRow } from "@/components/ui/DetailRow";
import { EmptyState } from "@/components/ui/EmptyState";
import { Column, Row } from "@/components/ui/Layout";
import { ListRow } from "@/components/ui/ListRow";
import { PlateBadge } from "@/components/ui/PlateBadge";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { useProfile, useSession } from "@/context/SessionContext";
import { useStartCharge } from "@/hooks/issue/useStartCharge";
import { useActiveObservations } from "@/hooks/observations/useObservations";
import { useAction } from "@/hooks/ui/useAction";
import { type ActiveObservation, isDue } from "@/lib/observations/activeObservations";
import { formatObservationPurpose } from "@/lib/observations/observationText";
import { deletePhotoFiles } from "@/lib/photos/photoFiles";
import type { ScreenProps } from "@/navigation/routes";
import { formatTime } from "@shared/format/time";
import { MAX_PHOTO_COUNT } from "@shared/schemas/charges";

const HEADER = <StackHeader title="Observation" />;

function ObservationDetails({ observation }: { observation: ActiveObservation }): ReactNode {
  const navigation = useNavigation();
  const session = useSession();
  const { timeZone } = useProfile().operator;
  const startCharge = useStartCharge();
  const distance = useSightingDistance(observation);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const { id, plate, region, zone, photos, startedAt, agentName } = observation;

  const [markGone] = useAction(async () => {
    await session.observations.markGone(observation);
    navigation.goBack();
  });
  const [markMoved] = useAction(async () => {
    await session.observations.restartObservation(observation);
    session.toasts.showToast({ tone: "success", message: `Timing ${plate} again from now` });
    navigation.goBack();
  });

  const footer = (
    <Column isFlexible gap="sm">
      <Row canWrap>
        <Button label="Vehicle gone" variant="secondary" flexGrow={1} onPress={markGone} />
        <Button label="It has moved" variant="secondary" flexGrow={1} onPress={markMoved} />
      </Row>
      <Button
        label={isDue(observation) ? "Not moved: charge" : "Prepare charge"}
        onPress={() =>
          startCharge({
            plate,
            region,
            zoneId: zone.id,
            confirmedObservationId: isDue(observation) ? id : undefined,
          })
        }
      />
    </Column>
  );

  return (
    <Screen header={HEADER} footer={footer}>
      <Card>
        <Row canWrap justify="space-between">
          <PlateBadge plate={plate} size="large" />
          <CountdownBadge remainingMs={observation.remainingMs} />
        </Row>
        <DetailRow label="For" value={formatObservationPurpose(observation)} />
        <DetailRow label="Zone" value={zone.name} />
        <DetailRow
          label="First seen"
          value={`${formatTime(startedAt, timeZone)} by ${agentName}`}
        />
        <DetailRow label="Your position" value={distance} />
      </Card>
      {photos.length > 0 && (
        <Row gap="md" align="flex-start" canWrap>
          {photos.map((photo) => (
            <SightingTile
              key={photo.id}
              title={formatTime(photo.takenAt, timeZone)}
              detail="Goes with the charge"
            >
              <ObservationImage observation={observation} photo={photo} />
            </SightingTile>
          ))}
        </Row>
      )}
      <Card>
        {photos.length < MAX_PHOTO_COUNT && (
          <ListRow
            icon="camera"
            title="Add photo"
            subtitle="Any officer in this zone can use it"
            onPress={() => setIsCameraOpen(true)}
          />
        )}
        <ValveRow observation={observation} />
      </Card>
      {isCameraOpen && (
        <SinglePhotoCamera
          title={plate}
          hint="Show the plate and where the vehicle is parked"
          onPhoto={async (photo) =>
            deletePhotoFiles(session, await session.observations.addPhotos(id, [photo]))
          }
          onClose={() => setIsCameraOpen(false)}
        />
      )}
    </Screen>
  );
}

export default function ObservationScreen({ route }: ScreenProps<"Observation">): ReactNode {
  const observation = useActiveObservations().find(({ id }) => id === route.params.observationId);
  if (observation) return <ObservationDetails observation={observation} />;

  return (
    <Screen header={HEADER}>
      <EmptyState
        icon="eye-off"
        title="This observation has ended"
        message="The vehicle has left, moved or been charged."
      />
    </Screen>
  );
}
