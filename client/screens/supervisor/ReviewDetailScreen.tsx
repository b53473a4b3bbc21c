import type { ReactNode } from "react";

import { CaseDetailLayout } from "@/components/cases/CaseDetailLayout";
import type { ScreenProps } from "@/navigation/routes";

export default function ReviewDetailScreen({
  route,
  navigation,
}: ScreenProps<"ReviewDetail">): ReactNode {
  return (
    <CaseDetailLayout
      kind="review"
      caseId={route.params.reviewId}
      title="Review"
      onOpenCase={(reviewId) => navigation.replace("ReviewDetail", { reviewId })}
    />
  );
}
