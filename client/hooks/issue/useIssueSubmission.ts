import { useNavigation } from "@react-navigation/native";

import { useSession } from "@/context/SessionContext";
import { usePermissionStatus } from "@/hooks/permissions/usePermissionStatus";
import { useDuty } from "@/hooks/shifts/useDuty";
import { useAction } from "@/hooks/ui/useAction";
import type { CompleteDraft } from "@/lib/issue/chargeForm";
import { issueDraft } from "@/lib/issue/issueDraft";
import type { ScreenProps } from "@/navigation/routes";
import { playSuccessHaptic, playWarningHaptic } from "@/services/haptics";

import type { IssueFlow } from "./useIssueFlow";

interface IssueSubmission {
  /** Invalid fields do not make this false, because tapping Issue shows their errors. */
  canIssue: boolean;
  issueCharge: () => void;
  isIssuing: boolean;
}

export function useIssueSubmission(flow: IssueFlow): IssueSubmission {
  const navigation = useNavigation<ScreenProps<"IssueCharge">["navigation"]>();
  const session = useSession();
  const { ensureOnDuty } = useDuty();
  const { fix, observationRequirement, recheckVehicle } = flow;
  const hasPosition = usePermissionStatus("location") === "granted" && fix !== null;
  const isObserved = observationRequirement === null || observationRequirement.status === "met";

  async function submitDraft(draft: CompleteDraft): Promise<void> {
    // The draft is already closed on a second tap during the exit transition.
    if (!fix || session.draft.getState().isClosed) return;
    if (!(await ensureOnDuty())) return;

    const refusal = await issueDraft(session, draft, { fix, recheckVehicle });
    if (refusal !== null) {
      playWarningHaptic();
      session.toasts.showToast({ tone: "warning", message: `Not issued: ${refusal}` });
      return;
    }
    await session.draft.closeIssuedDraft();
    playSuccessHaptic();
    if (draft.hasDrivenAway) navigation.replace("ChargeDetail", { chargeId: draft.id });
    else navigation.replace("PrintTicket", { chargeId: draft.id, isJustIssued: true });
  }

  const [issueCharge, isIssuing] = useAction(
    () => flow.submitForm(submitDraft),
    "Not issued: the charge couldn't be saved. Free up storage and try again.",
  );
  const canIssue = hasPosition && isObserved && !flow.isCheckBlocking && flow.warnings.length === 0;
  return { canIssue, issueCharge, isIssuing };
}
