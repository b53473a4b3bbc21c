import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { ChargeFacts } from "@/components/charges/ChargeFacts";
import { ChargeFollowUp } from "@/components/charges/ChargeFollowUp";
import { ChargePhotos } from "@/components/charges/ChargePhotos";
import { ChargeReviewCard } from "@/components/charges/ChargeReviewCard";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { useProfile } from "@/context/SessionContext";
import type { CaseDetail } from "@/lib/cases/caseRequests";
import { formatChargeStatus, formatViolation } from "@shared/format/charge";
import { joinDetails } from "@shared/format/text";
import { formatDateTime, formatTime } from "@shared/format/time";

import { EvidenceRecords } from "./EvidenceRecords";

export function EvidenceSections({ detail }: { detail: CaseDetail }): ReactNode {
  const navigation = useNavigation();
  const { timeZone } = useProfile().operator;
  const { charge, records, otherCharges } = detail;
  const otherReviews = charge.reviews.filter(({ id }) => id !== detail.id);

  return (
    <>
      <Section title="Photos">
        <ChargePhotos charge={charge} />
      </Section>
      <Section title={`Permits and payments around ${formatTime(charge.issuedAt, timeZone)}`}>
        <EvidenceRecords records={records} charge={charge} />
      </Section>
      {otherCharges.length > 0 && (
        <Section title="Other charges within a day">
          <Card>
            {otherCharges.map((otherCharge) => (
              <ListRow
                key={otherCharge.id}
                icon="file-text"
                tone="warning"
                title={formatViolation(otherCharge)}
                subtitle={joinDetails(
                  formatDateTime(otherCharge.issuedAt, timeZone),
                  otherCharge.zoneName,
                  formatChargeStatus(otherCharge),
                )}
                onPress={() => navigation.navigate("ChargeDetail", { chargeId: otherCharge.id })}
              />
            ))}
          </Card>
        </Section>
      )}
      <ChargeFollowUp charge={charge} />
      <Section title="Charge">
        <ChargeFacts charge={charge} />
      </Section>
      {otherReviews.length > 0 && (
        <Section title="Also on this charge">
          {otherReviews.map((review) => (
            <ChargeReviewCard key={review.id} review={review} />
          ))}
        </Section>
      )}
    </>
  );
}
