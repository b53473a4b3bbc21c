import { differenceBy } from "es-toolkit";
import {
  type RefObject,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from "react";

import { useServices } from "@/context/RuntimeContext";
import { useSession } from "@/context/SessionContext";
import type { Flag } from "@shared/schemas/queue";

export const CARD_TRANSITION_MS = 220;
/** Covers one card's exit and the next card's move into its position. */
export const PRESS_LOCK_MS = 3 * CARD_TRANSITION_MS;

/** Returns the items that have just left the queue, for as long as their cards animate out. */
export function useExitingItems(onBeforeRemoval: () => void): Flag[] {
  const { queue, services } = useSession();
  const [exitingItems, setExitingItems] = useState<Flag[]>([]);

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

/** True just after `itemIds` or their order changed, when a press could reach the wrong card. */
export function usePressLockRef(itemIds: string[]): RefObject<boolean> {
  const { deviceClock } = useServices();
  const isLockedRef = useRef(false);
  const previousOrderKeyRef = useRef("");
  const orderKey = itemIds.join();

  useLayoutEffect(() => {
    // An empty list had no card that the user could be about to press.
    isLockedRef.current = previousOrderKeyRef.current !== "";
    previousOrderKeyRef.current = orderKey;
    return deviceClock.startTimer(() => {
      isLockedRef.current = false;
    }, PRESS_LOCK_MS);
  }, [orderKey, deviceClock]);

  return isLockedRef;
}
