import { unionBy } from "es-toolkit";
import { useStore } from "zustand";

import { useProfile, useSession } from "@/context/SessionContext";
import { useOutboxItems } from "@/hooks/sync/useOutboxItems";
import { useToday } from "@/hooks/ui/useToday";
import { selectPayloads } from "@/lib/outbox/outboxItem";
import { getDayRange } from "@shared/rules/time";
import type { SweepPin } from "@shared/schemas/pins";

/** Returns today's pins in the user's zones, including the user's own unsynced ones. */
export function useTodayPins(): SweepPin[] {
  const { user, operator } = useProfile();
  const serverPins = useStore(useSession().pins, (state) => state.items);
  const pendingPins = selectPayloads(useOutboxItems(), "pin").map((pin) => ({
    ...pin,
    agentId: user.id,
    agentName: user.name,
  }));
  const { start } = getDayRange(useToday(), operator.timeZone);
  return unionBy(serverPins, pendingPins, (pin) => pin.id).filter((pin) => pin.createdAt >= start);
}
