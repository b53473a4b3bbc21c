import { sumBy, unionBy } from "es-toolkit";
import { useStore } from "zustand";

import { useSession } from "@/context/SessionContext";
import { useRecentCharges } from "@/hooks/charges/useCharges";
import { useOutboxItems } from "@/hooks/sync/useOutboxItems";
import { selectPayloads } from "@/lib/outbox/outboxItem";
import type { ShiftAction } from "@/lib/shifts/shiftActionStore";
import type { Charge } from "@shared/schemas/charges";

interface ShiftTotals {
  charges: Charge[];
  /** Cancelled charges add nothing. */
  chargeAmountMinor: number;
  resolutionCount: number;
  pinCount: number;
}

/** Returns what the user did in a shift, synced or not. An open shift has no `endedAt`. */
export function useShiftTotals(startedAt: string, endedAt?: string): ShiftTotals {
  const outboxItems = useOutboxItems();
  const confirmedActions = useStore(useSession().shiftActions, (state) => state.actions);
  const isInShift = (at: string): boolean => at >= startedAt && (!endedAt || at <= endedAt);

  const pendingActions = [
    ...selectPayloads(outboxItems, "pin").map(({ id, createdAt }): ShiftAction => ({
      id,
      entity: "pin",
      at: createdAt,
    })),
    ...selectPayloads(outboxItems, "resolution").map(({ id, resolvedAt }): ShiftAction => ({
      id,
      entity: "resolution",
      at: resolvedAt,
    })),
  ];
  const actions = unionBy(confirmedActions, pendingActions, ({ id }) => id).filter(({ at }) =>
    isInShift(at),
  );
  const charges = useRecentCharges().filter((charge) => isInShift(charge.issuedAt));
  const payableCharges = charges.filter((charge) => charge.status !== "cancelled");

  return {
    charges,
    chargeAmountMinor: sumBy(payableCharges, (charge) => charge.amountMinor),
    resolutionCount: actions.filter((action) => action.entity === "resolution").length,
    pinCount: actions.filter((action) => action.entity === "pin").length,
  };
}
