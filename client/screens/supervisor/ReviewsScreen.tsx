import type { ReactNode } from "react";

import { CaseListLayout } from "@/components/cases/CaseListLayout";
import type { ScreenProps } from "@/navigation/routes";

export default function ReviewsScreen({ navigation }: ScreenProps<"Reviews">): ReactNode {
  return (
    <CaseListLayout
      kind="review"
      title="Reviews"
      onOpenCase={(reviewId) => navigation.navigate("ReviewDetail", { reviewId })}
    />
  );
}
