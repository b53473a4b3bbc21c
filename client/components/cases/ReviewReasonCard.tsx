import type { ReactNode } from "react";

import { Card } from "@/components/ui/Card";
import { DetailRow } from "@/components/ui/DetailRow";
import { ListRow } from "@/components/ui/ListRow";
import { useReferenceData } from "@/hooks/authorisations/useReferenceData";
import { REVIEW_EXPLANATIONS } from "@/lib/cases/caseText";
import { formatMoney } from "@shared/format/money";
import { REVIEW_REASON_LABELS } from "@shared/format/review";
import type { ReviewDetail } from "@shared/schemas/reviews";

import { CASE_ICONS } from "./caseAppearances";
import { Quotation } from "./Quotation";

export function ReviewReasonCard({ review }: { review: ReviewDetail }): ReactNode {
  const { reason, detail, charge } = review;
  const { violationCodes } = useReferenceData();
  const currentCode = violationCodes.find(({ id }) => id === charge.violationCodeId);

  return (
    <Card>
      <ListRow
        icon={CASE_ICONS.review}
        title={REVIEW_REASON_LABELS[reason]}
        subtitle={REVIEW_EXPLANATIONS[reason]}
      />
      {detail !== null && <Quotation text={detail} />}
      {reason === "amount_mismatch" && currentCode && (
        <DetailRow
          label="Current amount"
          value={formatMoney(currentCode.amountMinor, currentCode.currency)}
        />
      )}
    </Card>
  );
}
