import type { ReactNode } from "react";

import { ChargeActions } from "@/components/charges/ChargeActions";
import { ChargeFacts } from "@/components/charges/ChargeFacts";
import { ChargeHero } from "@/components/charges/ChargeHero";
import { ChargeLoader } from "@/components/charges/ChargeLoader";
import { ChargePhotos } from "@/components/charges/ChargePhotos";
import { ChargeReviewCard } from "@/components/charges/ChargeReviewCard";
import { ChargeStateRow } from "@/components/charges/ChargeStateRow";
import { ChargeSyncBanner } from "@/components/charges/ChargeSyncBanner";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { Section } from "@/components/ui/Section";
import type { ScreenProps } from "@/navigation/routes";
import { isPrintable } from "@shared/rules/chargeState";

const TITLE = "Charge";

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
          {charge.reviews.map((review) => (
            <ChargeReviewCard key={review.id} review={review} />
          ))}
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
