import { useSession } from "@/context/SessionContext";
import { useDuty } from "@/hooks/shifts/useDuty";
import { useAction } from "@/hooks/ui/useAction";
import type { NewObservation } from "@/lib/observations/observationStore";
import { playSuccessHaptic } from "@/services/haptics";
import type { CapturedPhoto } from "@shared/schemas/chargePhotos";

export function useStartObservation(
  onStarted?: () => void,
): (vehicle: NewObservation, photos?: CapturedPhoto[]) => void {
  const { observations, toasts } = useSession();
  const { ensureOnDuty } = useDuty();

  const [startObservation] = useAction(
    async (vehicle: NewObservation, photos?: CapturedPhoto[]) => {
      if (!(await ensureOnDuty())) return;
      await observations.startObservation(vehicle, photos);
      playSuccessHaptic();
      toasts.showToast({ tone: "success", message: `Observing ${vehicle.plate}` });
      onStarted?.();
    },
    "Couldn't save the observation. Try again.",
  );
  return startObservation;
}
