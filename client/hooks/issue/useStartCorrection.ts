import { useNavigation } from "@react-navigation/native";

import { useProfile, useSession } from "@/context/SessionContext";
import { useDuty } from "@/hooks/shifts/useDuty";
import { useAction } from "@/hooks/ui/useAction";
import { useNow } from "@/hooks/ui/useNow";
import { buildCorrectionDraft } from "@/lib/issue/correctionDraft";
import { selectUnfinishedDraft } from "@/lib/issue/draftStore";
import { buildReplacementQuestion } from "@/lib/issue/draftText";
import type { ScreenProps } from "@/navigation/routes";
import { isCorrectable } from "@shared/rules/correction";
import type { Charge } from "@shared/schemas/charges";

/** Returns the function that opens a correction of `charge`, or null if the user cannot correct it. */
export function useStartCorrection(charge: Charge): (() => void) | null {
  const navigation = useNavigation<ScreenProps<"Service">["navigation"]>();
  const session = useSession();
  const { timeZone } = useProfile().operator;
  const { ensureOnDuty } = useDuty();
  const nowMs = useNow();

  const [startCorrection] = useAction(async () => {
    if (!(await ensureOnDuty())) return;
    const draft = selectUnfinishedDraft(session.draft.getState());
    const isResumed =
      draft &&
      (draft.replacesChargeId === charge.id ||
        !(await session.services.dialogs.askConfirmation(buildReplacementQuestion(draft))));
    if (!isResumed) {
      await session.draft.startDraft(buildCorrectionDraft(charge, session.outbox.getState().items));
    }
    navigation.replace("IssueCharge");
  });
  return charge.agentId === session.userId && isCorrectable(charge, nowMs, timeZone)
    ? startCorrection
    : null;
}
