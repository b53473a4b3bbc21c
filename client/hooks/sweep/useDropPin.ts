import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { useSession } from "@/context/SessionContext";
import { useDuty } from "@/hooks/shifts/useDuty";
import { useAction } from "@/hooks/ui/useAction";
import { NO_FIX_MESSAGE, waitForFreshFix } from "@/lib/sweep/waitForFreshFix";
import { playSuccessHaptic, playWarningHaptic } from "@/services/haptics";
import { findZonesContainingPoint } from "@shared/rules/geometry";
import type { Coordinates } from "@shared/schemas/common";
import type { Zone } from "@shared/schemas/zones";

const FAILURE_MESSAGE = "Couldn't save the pin. Try again.";

interface PinDrop {
  /** Drops a pin at the user's position, in the smallest zone that contains it. */
  dropPin: () => void;
  isDropping: boolean;
  /** Set when `dropPin` found the user outside every zone. The user then picks one. */
  outsidePosition: Coordinates | null;
  clearOutsidePosition: () => void;
  dropPinInZone: (zone: Zone, position: Coordinates) => void;
}

export function useDropPin(zones: Zone[]): PinDrop {
  const navigation = useNavigation();
  const session = useSession();
  const { ensureOnDuty } = useDuty();
  const [outsidePosition, setOutsidePosition] = useState<Coordinates | null>(null);

  async function savePin(zone: Zone, position: Coordinates): Promise<void> {
    await session.pins.dropPin(zone.id, position);
    playSuccessHaptic();
    session.toasts.showToast({ tone: "success", message: `Pin dropped in ${zone.name}` });
  }

  const [dropPinInZone] = useAction(savePin, FAILURE_MESSAGE);
  const [dropPin, isDropping] = useAction(async () => {
    if (!(await ensureOnDuty())) return;
    const fix = await waitForFreshFix(session);
    if (!fix) {
      playWarningHaptic();
      session.toasts.showToast({ tone: "warning", message: NO_FIX_MESSAGE });
      return;
    }

    const [zone] = findZonesContainingPoint(zones, fix);
    if (zone) await savePin(zone, fix);
    else if (navigation.isFocused()) setOutsidePosition(fix);
  }, FAILURE_MESSAGE);

  const clearOutsidePosition = (): void => setOutsidePosition(null);
  return { dropPin, isDropping, outsidePosition, clearOutsidePosition, dropPinInZone };
}
