import type { ReactNode } from "react";

import { CaseListLayout } from "@/components/cases/CaseListLayout";
import type { ScreenProps } from "@/navigation/routes";

export default function DisputesScreen({ navigation }: ScreenProps<"Disputes">): ReactNode {
  return (
    <CaseListLayout
      kind="dispute"
      title="Disputes"
      onOpenCase={(disputeId) => navigation.navigate("DisputeDetail", { disputeId })}
    />
  );
}
