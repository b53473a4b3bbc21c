import type { ReactNode } from "react";

import { CaseDetailLayout } from "@/components/cases/CaseDetailLayout";
import type { ScreenProps } from "@/navigation/routes";

export default function DisputeDetailScreen({
  route,
  navigation,
}: ScreenProps<"DisputeDetail">): ReactNode {
  return (
    <CaseDetailLayout
      kind="dispute"
      caseId={route.params.disputeId}
      title="Dispute"
      onOpenCase={(disputeId) => navigation.replace("DisputeDetail", { disputeId })}
    />
  );
}
