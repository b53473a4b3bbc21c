import { useStore } from "zustand";

import { useProfile, useSession } from "@/context/SessionContext";
import { useToday } from "@/hooks/ui/useToday";
import { getDayRange } from "@shared/rules/time";
import type { SweepPin } from "@shared/schemas/pins";

/** Returns today's pins in the user's zones, including the user's own unsynced ones. */
export function useTodayPins(): SweepPin[] {
  const pins = useStore(useSession().pins, (state) => state.items);
  const { start } = getDayRange(useToday(), useProfile().operator.timeZone);
  return pins.filter((pin) => pin.createdAt >= start);
}
