import { useNavigation } from "@react-navigation/native";

import { useProfile, useSession } from "@/context/SessionContext";
import { usePermissionStatus } from "@/hooks/permissions/usePermissionStatus";
import { useDuty } from "@/hooks/shifts/useDuty";
import { useAction } from "@/hooks/ui/useAction";
import type { CompleteDraft } from "@/lib/issue/chargeForm";
import { toChargeNotice } from "@/lib/issue/chargeNotice";
import { isBlockedByCheck } from "@/lib/issue/issueRequirements";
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
  const { operator } = useProfile();
  const { ensureOnDuty } = useDuty();
  const { zone, violationCode, fix, observationRequirement } = flow;
  const hasPosition = usePermissionStatus("location") === "granted" && fix !== null;
  const isObserved = observationRequirement === null || observationRequirement.status === "met";

  async function issueDraft(draft: CompleteDraft): Promise<void> {
    // The draft is already closed on a second tap during the exit transition.
    if (!zone || !violationCode || !fix || session.draft.getState().isClosed) return;
    if (!(await ensureOnDuty())) return;

    const check = await flow.recheckVehicle();
    // A 401 from the check ends the session. The draft is offered again after sign-in.
    if (session.signal.aborted) return;
    const isAuthorised = check.verdict === "authorised";
    if (isBlockedByCheck(draft, check)) {
      const reason = isAuthorised ? "the vehicle is now authorised" : "there is a new warning";
      playWarningHaptic();
      session.toasts.showToast({ tone: "warning", message: `Not issued: ${reason}` });
      return;
    }

    const notice = toChargeNotice(draft, {
      operator,
      zone,
      violationCode,
      fix,
      observationRequirement,
      isAuthorised,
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
  return { canIssue, issueCharge, isIssuing };
}
