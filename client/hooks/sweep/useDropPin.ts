import { useNavigation } from "@react-navigation/native";
import { use, useEffect, useState } from "react";

import { useSession } from "@/context/SessionContext";
import { TapGuardContext } from "@/context/TapGuardContext";
import { useDuty } from "@/hooks/shifts/useDuty";
import { useAction } from "@/hooks/ui/useAction";
import { isFreshFix } from "@/lib/locations/positionStore";
import { UNDO_INTERVAL_MS } from "@/lib/outbox/enqueueWithUndo";
import { NO_FIX_MESSAGE, waitForFreshFix } from "@/lib/sweep/waitForFreshFix";
import { playSuccessHaptic, playWarningHaptic } from "@/services/haptics";
import { findZonesContainingPoint } from "@shared/rules/geometry";
import { SECOND_MS } from "@shared/rules/time";
import type { Coordinates } from "@shared/schemas/common";
import type { AgentLocation } from "@shared/schemas/locations";
import type { Zone } from "@shared/schemas/zones";

const FAILURE_MESSAGE = "Couldn't save the pin. Try again.";
/** The `TapGuard` group of the button, which alternates between dropping a pin and undoing it. */
export const PIN_BUTTON_GROUP_ID = "pinButton";

interface PinDrop {
  /** Drops a pin at the user's position, in the smallest zone that contains it. */
  dropPin: () => void;
  isDropping: boolean;
  /** Null unless a pin was dropped within the undo interval. */
  undoPin: (() => void) | null;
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
  const tapGuard = use(TapGuardContext);
  const [undoablePinId, setUndoablePinId] = useState<string | null>(null);

  useEffect(() => {
    if (undoablePinId === null) return;
    return session.services.deviceClock.startTimer(() => {
      tapGuard.guardGroups([PIN_BUTTON_GROUP_ID]);
      setUndoablePinId(null);
    }, UNDO_INTERVAL_MS);
  }, [undoablePinId, session, tapGuard]);

  const [withdrawPin] = useAction(async (pinId: string) => {
    const isWithdrawn = await session.outbox.withdrawItem(pinId);
    setUndoablePinId(null);
    session.toasts.showToast(
      isWithdrawn
        ? { tone: "success", message: "Pin removed" }
        : { tone: "warning", message: "Couldn't undo. The pin stays." },
    );
  });
  const undoPin = undoablePinId === null ? null : () => withdrawPin(undoablePinId);

  async function savePin(zone: Zone, position: Coordinates): Promise<void> {
    setUndoablePinId(await session.pins.dropPin(zone.id, position, UNDO_INTERVAL_MS));
    playSuccessHaptic();
    session.toasts.showToast({ tone: "success", message: `Pin dropped in ${zone.name}` });
  }

  async function offerLastFix(): Promise<AgentLocation | null> {
    const { fix } = session.position.getState();
    const nowMs = session.clock.getEpochMs();
    playWarningHaptic();
    if (!isFreshFix(fix, nowMs)) {
      session.toasts.showToast({ tone: "warning", message: NO_FIX_MESSAGE });
      return null;
    }
    const isConfirmed = await session.services.dialogs.askConfirmation({
      title: "Use your last position?",
      message: `There is no GPS now. Your last position is ${Math.round((nowMs - Date.parse(fix.at)) / SECOND_MS)} seconds old.`,
      confirmLabel: "Drop pin there",
      cancelLabel: "Cancel",
    });
    return isConfirmed ? fix : null;
  }

  const [dropPinInZone] = useAction(savePin, FAILURE_MESSAGE);
  const [dropPin, isDropping] = useAction(async () => {
    if (!(await ensureOnDuty())) return;
    const fix = (await waitForFreshFix(session)) ?? (await offerLastFix());
    if (!fix) return;

    const [zone] = findZonesContainingPoint(zones, fix);
    if (zone) await savePin(zone, fix);
    else if (navigation.isFocused()) setOutsidePosition(fix);
  }, FAILURE_MESSAGE);

  const clearOutsidePosition = (): void => setOutsidePosition(null);
  return { dropPin, isDropping, undoPin, outsidePosition, clearOutsidePosition, dropPinInZone };
}
