import { useProfile } from "@/context/SessionContext";
import { getLocalDay, MINUTE_MS } from "@shared/rules/time";

import { useNow } from "./useNow";

/** Returns the operator's current calendar day, as YYYY-MM-DD. */
export function useToday(): string {
  return getLocalDay(useNow(MINUTE_MS), useProfile().operator.timeZone);
}
