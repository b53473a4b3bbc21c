import { useStore } from "zustand";

import { useProfile, useSession } from "@/context/SessionContext";
import { useToday } from "@/hooks/ui/useToday";
import { joinDetails } from "@shared/format/text";
import { formatTimeWithDay } from "@shared/format/time";
import type { Flag } from "@shared/schemas/queue";

/** `By Sam Okafor · 11:42`, or `By you · 11:42 · Waiting to sync` */
export function useResolutionSummary({
  resolutionId,
  resolvedBy,
  resolvedByName,
  resolvedAt,
}: Flag): string {
  const { user, operator } = useProfile();
  const today = useToday();
  const isUnsynced = useStore(useSession().outbox, ({ items }) =>
    items.some(({ id }) => id === resolutionId),
  );

  const name = resolvedBy === user.id ? "you" : resolvedByName;

  return joinDetails(
    name && `By ${name}`,
    resolvedAt && formatTimeWithDay(resolvedAt, today, operator.timeZone),
    isUnsynced && "Waiting to sync",
  );
}
