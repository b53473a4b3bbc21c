import { useNavigation } from "@react-navigation/native";
import { compact } from "es-toolkit";

import { useProfile, useSession } from "@/context/SessionContext";
import { useDuty } from "@/hooks/shifts/useDuty";
import { useAction } from "@/hooks/ui/useAction";
import { type ChargeDraft, isDraftOfVehicle } from "@/lib/issue/chargeDraft";
import { selectUnfinishedDraft } from "@/lib/issue/draftStore";
import { buildReplacementQuestion } from "@/lib/issue/draftText";
import type { ChargePrefill } from "@/navigation/routes";
import { MAX_PHOTO_COUNT } from "@shared/schemas/charges";

/**
 * Returns the function that opens the issue flow. A draft of the same vehicle is resumed.
 * `onVehicleDraft` is called unless the user chooses to resume the draft of another vehicle.
 */
export function useStartCharge(
  onVehicleDraft?: (draft: ChargeDraft) => void,
): (prefill?: ChargePrefill) => void {
  const navigation = useNavigation();
  const session = useSession();
  const { defaultRegion } = useProfile().operator;
  const { ensureOnDuty } = useDuty();

  async function prepareDraft(prefill: ChargePrefill | undefined): Promise<void> {
    const draft = selectUnfinishedDraft(session.draft.getState());
    if (draft && prefill && isDraftOfVehicle(draft, prefill)) {
      const queueItemId = prefill.queueItemId ?? draft.queueItemId;
      const confirmedObservationId = prefill.confirmedObservationId ?? draft.confirmedObservationId;
      const photos = compact([...draft.photos, prefill.photo]).slice(0, MAX_PHOTO_COUNT);
      await session.draft
        .saveDraft({ ...draft, queueItemId, confirmedObservationId, photos })
        .catch(session.reportError);
    } else if (
      !draft ||
      (await session.services.dialogs.askConfirmation(buildReplacementQuestion(draft)))
    ) {
      await session.draft.startDraft({
        step: prefill?.skipsPlateStep ? "vehicle" : "plate",
        plate: prefill?.plate ?? "",
        detailsPlate: prefill?.plate ?? "",
        photos: prefill?.photo ? [prefill.photo] : [],
        region: prefill?.region ?? defaultRegion,
        zoneId: prefill?.zoneId ?? null,
        queueItemId: prefill?.queueItemId ?? null,
        confirmedObservationId: prefill?.confirmedObservationId ?? null,
      });
    }
  }

  const [startCharge] = useAction(async (prefill?: ChargePrefill) => {
    if (!(await ensureOnDuty())) return;
    await prepareDraft(prefill);
    const { draft } = session.draft.getState();
    if (draft && prefill && isDraftOfVehicle(draft, prefill)) onVehicleDraft?.(draft);
    // A notification can open a flag above the flow; `pop` avoids a second copy of the flow.
    navigation.navigate("IssueCharge", undefined, { pop: true });
  });
  return startCharge;
}
