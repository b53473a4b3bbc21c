import { differenceBy } from "es-toolkit";
import { use, useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from "react";

import { useSession } from "@/context/SessionContext";
import { TapGuardContext } from "@/context/TapGuardContext";
import { findMovedRowIds } from "@/lib/taps/tapGuard";
import type { Flag } from "@shared/schemas/queue";

export const CARD_TRANSITION_MS = 220;

/** Returns the items that have just left the queue, for as long as their cards animate out. */
export function useExitingItems(onBeforeRemoval: () => void): Flag[] {
  const { queue, services } = useSession();
  const tapGuard = use(TapGuardContext);
  const [exitingItems, setExitingItems] = useState<Flag[]>([]);

  const removeExitingItems = useEffectEvent(() => {
    onBeforeRemoval();
    setExitingItems([]);
  });

  useEffect(
    () =>
      queue.subscribe((state, previousState) => {
        const removedItems = differenceBy(previousState.openItems, state.openItems, ({ id }) => id);
        tapGuard.guardGroups(removedItems.map(({ id }) => id));
        if (removedItems.length > 0) setExitingItems(removedItems);
      }),
    [queue, tapGuard],
  );

  useEffect(() => {
    if (exitingItems.length === 0) return;
    return services.deviceClock.startTimer(() => removeExitingItems(), CARD_TRANSITION_MS);
  }, [exitingItems, services]);

  return exitingItems;
}

/** Makes the cards that have just moved ignore presses. Each card is a group with its flag's id. */
export function useMovedCardGuard(listedFlags: Flag[]): void {
  const tapGuard = use(TapGuardContext);
  const previousIdsRef = useRef<string[]>([]);

  useLayoutEffect(() => {
    const ids = listedFlags.map(({ id }) => id);
    tapGuard.guardGroups(findMovedRowIds(previousIdsRef.current, ids));
    previousIdsRef.current = ids;
  }, [listedFlags, tapGuard]);
}
