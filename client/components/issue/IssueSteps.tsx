import type { ReactNode } from "react";

import { useIssueFlow } from "@/hooks/issue/useIssueFlow";
import type { ChargeDraft } from "@/lib/issue/chargeDraft";

import { EvidenceStep } from "./EvidenceStep";
import { PlateStep } from "./PlateStep";
import { VehicleStep } from "./VehicleStep";
import { ViolationStep } from "./ViolationStep";

const STEP_COMPONENTS = {
  plate: PlateStep,
  vehicle: VehicleStep,
  violation: ViolationStep,
  evidence: EvidenceStep,
};

export function IssueSteps({ initialDraft }: { initialDraft: ChargeDraft }): ReactNode {
  const flow = useIssueFlow(initialDraft);
  const Step = STEP_COMPONENTS[flow.draft.step];
  return <Step flow={flow} />;
}
