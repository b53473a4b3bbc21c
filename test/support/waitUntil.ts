import { setTimeout } from "node:timers/promises";

const TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 10;

/** Repeats `assertCondition` until it stops throwing. Screen tests use Testing Library's `waitFor`. */
export async function waitUntil(assertCondition: () => unknown): Promise<void> {
  const deadlineMs = performance.now() + TIMEOUT_MS;
  for (;;) {
    try {
      await assertCondition();
      return;
    } catch (error) {
      if (performance.now() > deadlineMs) throw error;
      await setTimeout(POLL_INTERVAL_MS);
    }
  }
}
