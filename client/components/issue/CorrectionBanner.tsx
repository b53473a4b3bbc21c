import type { ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import { useRecentCharges } from "@/hooks/charges/useCharges";
import type { IssueFlow } from "@/hooks/issue/useIssueFlow";
import { formatReference } from "@shared/rules/chargeReference";
import { needsApproval } from "@shared/rules/correction";

/** Says what issuing the draft will do to the charge that it corrects. */
export function CorrectionBanner({
  flow: { draft, violationCode },
}: {
  flow: IssueFlow;
}): ReactNode {
  const original = useRecentCharges().find(({ id }) => id === draft.replacesChargeId);
  if (!original) return null;

  const amountMinor = draft.isWarning ? 0 : (violationCode?.amountMinor ?? original.amountMinor);
  return (
    <Banner
      tone="primary"
      icon="edit-2"
      title={`Correcting ${formatReference(original.reference)}`}
      message={
        needsApproval(original, { plate: draft.plate, amountMinor })
          ? "The original goes on hold until a supervisor approves this change."
          : "Tap what is wrong. Issuing this cancels the original."
      }
    />
  );
}
