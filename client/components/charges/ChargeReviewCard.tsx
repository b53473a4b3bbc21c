import type { ReactNode } from "react";

import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Layout";
import { ListRow, type ListRowProps } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { useProfile } from "@/context/SessionContext";
import { REVIEW_REASON_LABELS } from "@shared/format/review";
import { joinDetails } from "@shared/format/text";
import { formatDateTime } from "@shared/format/time";
import type { ChargeReview } from "@shared/schemas/chargeReviews";

import { REVIEW_APPEARANCES } from "./reviewAppearances";

const OUTCOMES: Record<ChargeReview["status"], string> = {
  open: "Waiting for a supervisor",
  confirmed: "The charge stands",
  cancelled: "The charge was cancelled",
  unknown: "Decided",
};

/** For a void request, a cancellation is the success. */
const VOID_APPEARANCES: Partial<Record<ChargeReview["status"], Partial<ListRowProps>>> = {
  cancelled: { tone: "success", icon: "check-circle", title: "Void granted" },
  confirmed: { tone: "danger", icon: "x-circle", title: "Void refused" },
};

export function ChargeReviewCard({ review }: { review: ChargeReview }): ReactNode {
  const { timeZone } = useProfile().operator;

  return (
    <Card>
      <ListRow
        {...REVIEW_APPEARANCES[review.status]}
        title={REVIEW_REASON_LABELS[review.reason]}
        subtitle={OUTCOMES[review.status]}
        {...(review.reason === "void_request" && VOID_APPEARANCES[review.status])}
      />
      {review.detail !== null && <Text>“{review.detail}”</Text>}
      {review.decidedAt !== null && (
        <Column gap="xxs">
          <Text variant="detailStrong" colour="foregroundMuted">
            {joinDetails(review.decidedByName, formatDateTime(review.decidedAt, timeZone))}
          </Text>
          {review.note !== null && <Text>{review.note}</Text>}
        </Column>
      )}
    </Card>
  );
}
