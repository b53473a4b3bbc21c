import { differenceBy, xorBy } from "es-toolkit";
import { type RefObject, useEffect, useEffectEvent, useRef, useState } from "react";

import { useSession } from "@/context/SessionContext";
import type { QueueItem } from "@shared/schemas/queue";

export const CARD_TRANSITION_MS = 220;
/** Covers one card's exit and the next card's move into its position. */
export const PRESS_LOCK_MS = 3 * CARD_TRANSITION_MS;

/** Returns the items that have just left the queue, for as long as their cards animate out. */
export function useExitingItems(onBeforeRemoval: () => void): QueueItem[] {
  const { queue, services } = useSession();
  const [exitingItems, setExitingItems] = useState<QueueItem[]>([]);

  const removeExitingItems = useEffectEvent(() => {
    onBeforeRemoval();
    setExitingItems([]);
  });

  useEffect(
    () =>
      queue.subscribe((state, previousState) => {
        const removedItems = differenceBy(previousState.openItems, state.openItems, ({ id }) => id);
        if (removedItems.length > 0) setExitingItems(removedItems);
      }),
    [queue],
  );

  useEffect(() => {
    if (exitingItems.length === 0) return;
    return services.deviceClock.startTimer(() => removeExitingItems(), CARD_TRANSITION_MS);
  }, [exitingItems, services]);

  return exitingItems;
}

function canMoveCards(previousItems: QueueItem[], items: QueueItem[]): boolean {
  return previousItems.length > 0 && xorBy(previousItems, items, ({ id }) => id).length > 0;
}

/** True just after an item enters or leaves the queue, when a press could reach the wrong card. */
export function usePressLockRef(): RefObject<boolean> {
  const { queue, services } = useSession();
  const isLockedRef = useRef(false);

  useEffect(() => {
    let cancelTimer: (() => void) | undefined;
    const unsubscribe = queue.subscribe((state, previousState) => {
      if (!canMoveCards(previousState.openItems, state.openItems)) return;
      isLockedRef.current = true;
      cancelTimer?.();
      cancelTimer = services.deviceClock.startTimer(() => {
        isLockedRef.current = false;
      }, PRESS_LOCK_MS);
    });
    return () => {
      unsubscribe();
      cancelTimer?.();
    };
  }, [queue, services]);

  return isLockedRef;
}
