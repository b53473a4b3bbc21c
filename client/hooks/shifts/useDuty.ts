import { useNavigation } from "@react-navigation/native";
import { useStore } from "zustand";

import { useProfile, useSession } from "@/context/SessionContext";
import { findOpenShift } from "@/lib/shifts/recentShifts";
import type { PhoneShift } from "@/lib/shifts/shiftStore";
import { formatTime } from "@shared/format/time";
import { getBreakMs, getBreakStart } from "@shared/rules/shiftBreaks";
import type { Shift } from "@shared/schemas/shifts";

interface Duty {
  /** Null off duty. */
  shift: PhoneShift | null;
  /**
   * Asks for the permissions, and starts a shift or continues that of another phone. Without
   * `continuedShift` it asks which. Resolves to false if location is refused.
   */
  goOnDuty: (continuedShift?: Shift) => Promise<boolean>;
  /** Ends the shift and opens its summary. */
  goOffDuty: () => Promise<void>;
  /** Call before an action that needs a shift. It offers to start one, or to end a break. */
  ensureOnDuty: () => Promise<boolean>;
  /** Call before an action that also works off duty. It offers to end a break. */
  ensureOffBreak: () => Promise<boolean>;
}

export function useDuty(): Duty {
  const navigation = useNavigation();
  const session = useSession();
  const { timeZone } = useProfile().operator;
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

  async function chooseShiftToContinue(): Promise<Shift | undefined> {
    const openShift = findOpenShift(session.recentShifts.getState().items);
    if (!openShift) return undefined;
    const shouldContinue = await dialogs.askConfirmation({
      title: "Continue your shift?",
      message: `You went on duty at ${formatTime(openShift.onDutySince, timeZone)} on another phone. That phone will go off duty.`,
      confirmLabel: "Continue shift",
      cancelLabel: "Start new shift",
    });
    return shouldContinue ? openShift : undefined;
  }

  async function goOnDuty(continuedShift?: Shift): Promise<boolean> {
    if (!(await ensureLocationPermission())) return false;
    await session.permissions.requestPermission("notifications");
    await session.shift.startShift(continuedShift ?? (await chooseShiftToContinue()));
    return true;
  }

  async function goOffDuty(): Promise<void> {
    if (!shift) return;
    await session.shift.endShift();
    const endedAt = session.clock.getTimestamp();
    const breakMs = getBreakMs(shift.breaks, endedAt);
    navigation.navigate("ShiftSummary", { startedAt: shift.onDutySince, endedAt, breakMs });
  }

  async function ensureOffBreak(): Promise<boolean> {
    if (!getBreakStart(session.shift.getState().shift?.breaks ?? [])) return true;
    const shouldEndBreak = await dialogs.askConfirmation({
      title: "End your break?",
      message: "You need to be back at work for this. Your location will be shared again.",
      confirmLabel: "End break",
      cancelLabel: "Stay on break",
    });
    if (shouldEndBreak) await session.shift.setOnBreak(false);
    return shouldEndBreak;
  }

  async function ensureOnDuty(): Promise<boolean> {
    if (session.shift.getState().shift) {
      return (await ensureLocationPermission()) && ensureOffBreak();
    }
    const shouldStartShift = await dialogs.askConfirmation({
      title: "Start your shift?",
      message: "You need to be on duty for this. Your location is shared until your shift ends.",
      confirmLabel: "Start shift",
      cancelLabel: "Not now",
    });
    return shouldStartShift && goOnDuty();
  }

  return { shift, goOnDuty, goOffDuty, ensureOnDuty, ensureOffBreak };
}
