import { useNavigation } from "@react-navigation/native";
import { useStore } from "zustand";

import { useSession } from "@/context/SessionContext";
import type { Shift } from "@/lib/shifts/shiftStore";

interface Duty {
  /** Null off duty. */
  shift: Shift | null;
  /** Asks for the permissions and starts a shift. Resolves to false if location is refused. */
  goOnDuty: () => Promise<boolean>;
  /** Ends the shift and opens its summary. */
  goOffDuty: () => Promise<void>;
  /** Call before issuing, observing or dropping a pin. Off duty, it offers to start a shift. */
  ensureOnDuty: () => Promise<boolean>;
}

export function useDuty(): Duty {
  const navigation = useNavigation();
  const session = useSession();
  const { dialogs, permissions } = session.services;
  const shift = useStore(session.shift, (state) => state.shift);

  async function ensureLocationPermission(): Promise<boolean> {
    if (await session.permissions.requestPermission("location")) return true;
    const shouldOpenSettings = await dialogs.askConfirmation({
      title: "Location is needed",
      message: "Allow precise location in Settings to go on duty and issue charges.",
      confirmLabel: "Open Settings",
      cancelLabel: "Not now",
    });
    if (shouldOpenSettings) await permissions.openSystemSettings();
    return false;
  }

  async function goOnDuty(): Promise<boolean> {
    if (!(await ensureLocationPermission())) return false;
    await session.permissions.requestPermission("notifications");
    await session.shift.startShift();
    return true;
  }

  async function goOffDuty(): Promise<void> {
    if (!shift) return;
    await session.shift.endShift();
    const endedAt = session.clock.getTimestamp();
    navigation.navigate("ShiftSummary", { startedAt: shift.startedAt, endedAt });
  }

  async function ensureOnDuty(): Promise<boolean> {
    if (session.shift.getState().shift) return ensureLocationPermission();
    const shouldStartShift = await dialogs.askConfirmation({
      title: "Start your shift?",
      message: "You need to be on duty for this. Your location is shared until your shift ends.",
      confirmLabel: "Start shift",
      cancelLabel: "Not now",
    });
    return shouldStartShift && goOnDuty();
  }

  return { shift, goOnDuty, goOffDuty, ensureOnDuty };
}
