import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { playSuccessHaptic, playWarningHaptic } from "@/components/ui/haptics";
import { useProfile, useSession } from "@/context/SessionContext";
import type { CompleteDraft } from "@/lib/issue/chargeForm";
import { toChargeNotice } from "@/lib/issue/chargeNotice";
import { isBlockedByCheck } from "@/lib/issue/issueRequirements";
import type { ScreenProps } from "@/navigation/routes";

import { useDuty } from "../shift/useDuty";
import { useAction } from "../useAction";
import type { IssueFlow } from "./useIssueFlow";
import { usePermissionStatus } from "../usePermissionStatus";

interface IssueSubmission {
  /** Invalid fields do not make this false, because tapping Issue shows their errors. */
  canIssue: boolean;
  issueCharge: () => void;
  isIssuing: boolean;
  /** How often the check at Issue has stopped the charge. */
  blockedAttemptCount: number;
}

export function useIssueSubmission(flow: IssueFlow): IssueSubmission {
  const navigation = useNavigation<ScreenProps<"IssueCharge">["navigation"]>();
  const session = useSession();
  const { operator } = useProfile();
  const { ensureOnDuty } = useDuty();
  const { zone, violationCode, fix, observationRequirement } = flow;
  const hasPosition = usePermissionStatus("location") === "granted" && fix !== null;
  const isObserved = observationRequirement === null || observationRequirement.status === "met";
  const [blockedAttemptCount, setBlockedAttemptCount] = useState(0);

  async function issueDraft(draft: CompleteDraft): Promise<void> {
    // A closed draft is a second tap while the screen animates away.
    if (!zone || !violationCode || !fix || session.draft.getState().isClosed) return;
    if (!(await ensureOnDuty())) return;

    const check = await flow.recheckVehicle();
    if (isBlockedByCheck(draft, check)) {
      playWarningHaptic();
      session.toasts.showToast({ tone: "warning", message: "Not issued: the check has changed" });
      setBlockedAttemptCount((count) => count + 1);
      return;
    }

    const notice = toChargeNotice(draft, {
      operator,
      zone,
      violationCode,
      fix,
      observationRequirement,
      isAuthorised: check.verdict === "authorised",
      issuedAtMs: session.clock.getEpochMs(),
    });
    const resolutions = session.queue.buildChargeResolutions(
      notice,
      draft.queueItemId ?? undefined,
    );
    await session.charges.issueCharge(notice, draft.photos, resolutions);
    await session.draft.closeIssuedDraft();
    playSuccessHaptic();
    navigation.replace("PrintTicket", { chargeId: notice.id, isJustIssued: true });
  }

  const [issueCharge, isIssuing] = useAction(
    () => flow.submitForm(issueDraft),
    "Not issued: the charge couldn't be saved. Free up storage and try again.",
  );
  const canIssue = hasPosition && isObserved && !flow.isCheckBlocking;
  return { canIssue, issueCharge, isIssuing, blockedAttemptCount };
}
