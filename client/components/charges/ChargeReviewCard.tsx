import type { ReactNode } from "react";

import { Card } from "@/components/ui/Card";
import { ListRow, type ListRowProps } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { REVIEW_REASON_LABELS } from "@shared/format/review";
import type { ChargeReview } from "@shared/schemas/chargeReviews";

import { DecisionNote } from "./ChargeOutcomeCards";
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
  return (
    <Card>
      <ListRow
        {...REVIEW_APPEARANCES[review.status]}
        title={REVIEW_REASON_LABELS[review.reason]}
        subtitle={OUTCOMES[review.status]}
        {...(review.reason === "void_request" && VOID_APPEARANCES[review.status])}
      />
      {review.detail !== null && <Text>“{review.detail}”</Text>}
      <DecisionNote {...review} />
    </Card>
  );
}
