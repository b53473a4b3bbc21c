import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef, useState } from "react";

import { useSession } from "@/context/SessionContext";
import { useDebouncedValue } from "@/hooks/ui/useDebouncedValue";
import type { NewCheck } from "@/lib/checks/checkLog";
import type { VehicleCheck } from "@/lib/checks/vehicleCheck";
import { isValidPlate } from "@shared/rules/plate";

const DELETION_DEBOUNCE_MS = 800;

/**
 * Logs the check of a plate field when the user has finished with it: when the field is emptied,
 * another plate is scanned, or the screen is left. The beginnings of a typed plate are not logged.
 * Returns the function that marks a plate as scanned.
 */
export function useCheckLogging(
  plate: string,
  check: VehicleCheck | null,
  { isPlate } = { isPlate: true },
): (scannedPlate: string) => void {
  const { checkLog, services } = useSession();
  const isFocused = useIsFocused();
  const isPlateStable = useDebouncedValue(plate, DELETION_DEBOUNCE_MS) === plate;
  const [scannedPlate, setScannedPlate] = useState<string>();
  const source = plate === scannedPlate ? "scan" : "keyboard";
  const pendingCheckRef = useRef<NewCheck>(null);

  const logPendingCheck = useEffectEvent(() => {
    if (pendingCheckRef.current) void checkLog.logCheck(pendingCheckRef.current);
    pendingCheckRef.current = null;
  });

  const zoneId = check?.zoneId ?? null;
  const verdict = check?.plate === plate ? check.verdict : null;
  const needsStayObservation = check?.needsStayObservation ?? false;

  useEffect(() => {
    const pendingPlate = pendingCheckRef.current?.plate ?? plate;
    const hasChanged = pendingPlate !== plate;
    if (!isValidPlate(plate) || (hasChanged && source === "scan")) logPendingCheck();

    const isBeingDeleted = hasChanged && pendingPlate.startsWith(plate) && !isPlateStable;
    if (verdict && !isBeingDeleted) {
      pendingCheckRef.current = { plate, zoneId, verdict, source, needsStayObservation };
    }
    if (!isPlate) pendingCheckRef.current = null;
  }, [plate, zoneId, verdict, source, needsStayObservation, isPlateStable, isPlate]);

  useEffect(() => {
    if (!isFocused) return;
    const unsubscribe = services.appLifecycle.onBackground(() => logPendingCheck());
    return () => {
      unsubscribe();
      logPendingCheck();
    };
  }, [services, isFocused]);

  return setScannedPlate;
}
