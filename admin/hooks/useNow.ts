import { useInterval } from "@mantine/hooks";
import { useState } from "react";

import { SECOND_MS } from "@shared/rules/time";

const UPDATE_INTERVAL_MS = 30 * SECOND_MS;

/** Returns the current time in epoch milliseconds, and keeps it up to date. */
export function useNow(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useInterval(() => setNowMs(Date.now()), UPDATE_INTERVAL_MS, { autoInvoke: true });
  return nowMs;
}
