import type { Dependencies } from "@/lib/dependencies";
import { isFreshFix, type PositionStore } from "@/lib/locations/positionStore";
import { SECOND_MS } from "@shared/rules/time";
import type { AgentLocation } from "@shared/schemas/locations";

export const FIX_TIMEOUT_MS = 8 * SECOND_MS;
export const NO_FIX_MESSAGE = "No position yet. Move into the open and try again.";

/** A walking officer covers 40 m in this time. */
const MAX_FIX_AGE_MS = 30 * SECOND_MS;

/** Resolves to a fix at most 30 seconds old, or to null if none arrives within `FIX_TIMEOUT_MS`. */
export function waitForFreshFix({
  position,
  clock,
  services,
}: Dependencies<"clock" | "services"> & {
  position: PositionStore;
}): Promise<AgentLocation | null> {
  return new Promise((resolve) => {
    const cancelTimeout = services.deviceClock.startTimer(() => finishWait(null), FIX_TIMEOUT_MS);
    const unsubscribe = position.subscribe(checkFix);

    function finishWait(fix: AgentLocation | null): void {
      cancelTimeout();
      unsubscribe();
      resolve(fix);
    }

    function checkFix(): void {
      const { fix } = position.getState();
      if (isFreshFix(fix, clock.getEpochMs(), MAX_FIX_AGE_MS)) finishWait(fix);
    }

    checkFix();
  });
}
