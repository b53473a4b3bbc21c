import { useSession } from "@/context/SessionContext";
import { useDuty } from "@/hooks/shifts/useDuty";
import { useAction } from "@/hooks/ui/useAction";
import type { NewObservation } from "@/lib/observations/observationStore";
import { playSuccessHaptic } from "@/services/haptics";

type ObservedVehicle = Omit<NewObservation, "lat" | "lng">;

/** Returns the function that starts an observation at the last known position. */
export function useStartObservation(): (vehicle: ObservedVehicle) => void {
  const { observations, position, toasts } = useSession();
  const { ensureOnDuty } = useDuty();

  const [startObservation] = useAction(async (vehicle: ObservedVehicle) => {
    if (!(await ensureOnDuty())) return;
    const { fix } = position.getState();
    if (!fix) {
      const message = "No position yet. Move into the open and try again.";
      toasts.showToast({ tone: "warning", message });
      return;
    }
    await observations.startObservation({ ...vehicle, lat: fix.lat, lng: fix.lng });
    playSuccessHaptic();
    toasts.showToast({ tone: "success", message: `Observing ${vehicle.plate}` });
  }, "Couldn't save the observation. Try again.");
  return startObservation;
}
