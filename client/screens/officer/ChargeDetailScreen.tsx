import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { ChargeActions } from "@/components/charges/ChargeActions";
import { ChargeFacts } from "@/components/charges/ChargeFacts";
import { ChargeFollowUp } from "@/components/charges/ChargeFollowUp";
import { ChargeHero } from "@/components/charges/ChargeHero";
import { ChargeLoader } from "@/components/charges/ChargeLoader";
import { CancellationCard, DisputeCard } from "@/components/charges/ChargeOutcomeCards";
import { ChargePhotos } from "@/components/charges/ChargePhotos";
import { ChargeReviewCard } from "@/components/charges/ChargeReviewCard";
import { ChargeStateRow } from "@/components/charges/ChargeStateRow";
import { ChargeSyncBanner } from "@/components/charges/ChargeSyncBanner";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Layout";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { Section } from "@/components/ui/Section";
import { useStartCorrection } from "@/hooks/issue/useStartCorrection";
import type { ScreenProps } from "@/navigation/routes";
import { isPrintable } from "@shared/rules/chargeState";
import type { Charge } from "@shared/schemas/charges";

const TITLE = "Charge";

function FollowUpActions({ charge }: { charge: Charge }): ReactNode {
  const navigation = useNavigation();
  const startCorrection = useStartCorrection(charge);

  return (
    <Row canWrap>
      <Button
        label="Add note"
        icon="plus"
        variant="secondary"
        size="small"
        flexGrow={1}
        onPress={() => navigation.navigate("ChargeText", { chargeId: charge.id, purpose: "note" })}
      />
      {startCorrection && (
        <Button
          label="Correct it"
          icon="edit-2"
          variant="secondary"
          size="small"
          flexGrow={1}
          onPress={startCorrection}
        />
      )}
    </Row>
  );
}

export default function ChargeDetailScreen({ route }: ScreenProps<"ChargeDetail">): ReactNode {
  return (
    <ChargeLoader chargeId={route.params.chargeId} title={TITLE}>
      {(charge, refetchCharge) => (
        <Screen
          header={<StackHeader title={TITLE} />}
          footer={isPrintable(charge) && <ChargeActions charge={charge} />}
          onRefresh={refetchCharge}
        >
          <ChargeHero charge={charge} />
          <ChargeStateRow charge={charge} />
          <ChargeSyncBanner charge={charge} />
          <CancellationCard charge={charge} />
          {charge.dispute && <DisputeCard dispute={charge.dispute} />}
          {charge.reviews.map((review) => (
            <ChargeReviewCard key={review.id} review={review} />
          ))}
          <ChargeFollowUp charge={charge}>
            <FollowUpActions charge={charge} />
          </ChargeFollowUp>
          <Section title="Photos">
            <ChargePhotos charge={charge} />
          </Section>
          <Section title="Details">
            <ChargeFacts charge={charge} />
          </Section>
        </Screen>
      )}
    </ChargeLoader>
  );
}
