import { useStore } from "zustand";

import { useSession } from "@/context/SessionContext";
import { useRecentCharges } from "@/hooks/charges/useCharges";
import { countChecks } from "@/lib/checks/checkLog";
import { isCounted } from "@shared/rules/chargeState";
import type { Charge } from "@shared/schemas/charges";

interface ShiftTotals {
  /** Without the cancelled ones. */
  charges: Charge[];
  checkCount: number;
  resolutionCount: number;
  pinCount: number;
}

/** Returns what the user did in a shift, synced or not. An open shift has no `endedAt`. */
export function useShiftTotals(startedAt: string, endedAt?: string): ShiftTotals {
  const session = useSession();
  const pins = useStore(session.pins, (state) => state.items);
  const flags = useStore(session.queue, (state) => state.resolvedItems);
  const checkCount = useStore(session.checkLog, (state) => countChecks(state, startedAt, endedAt));
  const isInShift = (agentId: string | null, at: string | null): boolean =>
    agentId === session.userId && at !== null && at >= startedAt && (!endedAt || at <= endedAt);

  const charges = useRecentCharges().filter(
    (charge) => isInShift(charge.agentId, charge.issuedAt) && isCounted(charge),
  );

  return {
    charges,
    checkCount,
    resolutionCount: flags.filter((flag) => isInShift(flag.resolvedBy, flag.resolvedAt)).length,
    pinCount: pins.filter((pin) => isInShift(pin.agentId, pin.createdAt)).length,
  };
}
