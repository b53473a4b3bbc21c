import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { FullScreenLayout, FullScreenModal } from "@/components/camera/FullScreenModal";
import { EvidenceImage } from "@/components/charges/EvidenceImage";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Layout";
import { ListRow } from "@/components/ui/ListRow";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { RADIUS } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";
import { useProfile } from "@/context/SessionContext";
import type { EvidencePhoto } from "@/lib/charges/chargeSync";
import { formatDateTime } from "@shared/format/time";
import type { DisputeDetail, DisputeStatement } from "@shared/schemas/disputes";

import { CASE_ICONS } from "./caseAppearances";
import { Quotation } from "./Quotation";

function EnlargedPhoto({
  photo,
  onClose,
}: {
  photo: EvidencePhoto;
  onClose: () => void;
}): ReactNode {
  return (
    <FullScreenModal accessibilityLabel="Motorist's photo" onClose={onClose}>
      <FullScreenLayout title="Motorist's photo" closeLabel="Close photo" onClose={onClose}>
        <EvidenceImage photo={photo} variant="stamped" />
      </FullScreenLayout>
    </FullScreenModal>
  );
}

function StatementPhotos({
  disputeId,
  photoIds,
}: {
  disputeId: string;
  photoIds: string[];
}): ReactNode {
  const backgroundColor = usePalette().surfaceRaised;
  const [enlargedPhoto, setEnlargedPhoto] = useState<EvidencePhoto>();
  const photos = photoIds.map((id): EvidencePhoto => ({
    id,
    owner: { type: "dispute", id: disputeId },
    takenAt: null,
    uploadState: "uploaded",
  }));

  return (
    <Row>
      {photos.map((photo, index) => (
        <SpringPressable
          key={photo.id}
          aria-label={`Motorist's photo ${index + 1}`}
          onPress={() => setEnlargedPhoto(photo)}
          style={[styles.thumbnail, { backgroundColor }]}
        >
          <EvidenceImage photo={photo} variant="thumbnail" />
        </SpringPressable>
      ))}
      {enlargedPhoto && (
        <EnlargedPhoto photo={enlargedPhoto} onClose={() => setEnlargedPhoto(undefined)} />
      )}
    </Row>
  );
}

export function DisputeStatements({
  dispute,
  statements = dispute.statements,
}: {
  dispute: DisputeDetail;
  statements?: DisputeStatement[];
}): ReactNode {
  const { timeZone } = useProfile().operator;

  return statements.map(({ id, statement, submittedAt, photoIds }) => (
    <Card key={id}>
      <ListRow
        icon={CASE_ICONS.dispute}
        title={id === dispute.statements[0]?.id ? "Motorist's statement" : "Further statement"}
        subtitle={formatDateTime(submittedAt, timeZone)}
      />
      <Quotation text={statement} />
      {photoIds.length > 0 && <StatementPhotos disputeId={dispute.id} photoIds={photoIds} />}
    </Card>
  ));
}

const styles = StyleSheet.create({
  thumbnail: { width: "31%", aspectRatio: 1, borderRadius: RADIUS.tile, overflow: "hidden" },
});
