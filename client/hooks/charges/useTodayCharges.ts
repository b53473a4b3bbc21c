import { useProfile } from "@/context/SessionContext";
import { useToday } from "@/hooks/ui/useToday";
import { getDayRange } from "@shared/rules/time";
import type { Charge } from "@shared/schemas/charges";

import { useRecentCharges } from "./useCharges";

/** Returns the charges that the user issued today, newest first. */
export function useTodayCharges(): Charge[] {
  const { start } = getDayRange(useToday(), useProfile().operator.timeZone);
  return useRecentCharges().filter((charge) => charge.issuedAt >= start);
}
