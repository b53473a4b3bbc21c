import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { Badge, type BadgeProps } from "@/components/ui/Badge";
import { ErrorState } from "@/components/ui/ErrorState";
import { Row } from "@/components/ui/Layout";
import { Skeleton } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { useProfile } from "@/context/SessionContext";
import type { MapMarker } from "@/services/map";
import { formatTime } from "@shared/format/time";
import { getCoordinates } from "@shared/rules/geometry";
import type { Verdict } from "@shared/schemas/checks";
import { type ListedCheck, MAX_LISTED_CHECK_COUNT } from "@shared/schemas/timeline";

const VERDICT_APPEARANCES: Record<Verdict, Omit<BadgeProps, "label">> = {
  authorised: { tone: "success", icon: "check" },
  not_authorised: { tone: "danger", icon: "x" },
  unknown: { tone: "warning", icon: "help-circle" },
};

export function buildCheckMarkers(checks: ListedCheck[]): MapMarker[] {
  // The last marker is on top, and authorised vehicles are listed last.
  return [...checks].reverse().flatMap((check): MapMarker[] => {
    const position = getCoordinates(check);
    const { tone } = VERDICT_APPEARANCES[check.verdict];
    return position
      ? [
          {
            id: `check-${check.id}`,
            position,
            tone,
            shape: "dot",
            accessibilityLabel: `Check of ${check.plate ?? "a vehicle"}`,
          },
        ]
      : [];
  });
}

/** The vehicles of a run of checks. One whose plate has been removed shows its time. */
export function RunChecks({ query }: { query: UseQueryResult<ListedCheck[]> }): ReactNode {
  const { timeZone } = useProfile().operator;
  const { data: checks, error, refetch } = query;
  if (error) {
    return (
      <ErrorState title="Couldn't load the checks" error={error} isCompact onRetry={refetch} />
    );
  }
  if (!checks) return <Skeleton height={60} count={1} />;

  return (
    <Row canWrap gap="xs">
      {checks.map(({ id, plate, verdict, at }) => (
        <Badge
          key={id}
          label={plate ?? formatTime(at, timeZone)}
          {...VERDICT_APPEARANCES[verdict]}
        />
      ))}
      {checks.length === MAX_LISTED_CHECK_COUNT && (
        <Text variant="detail" colour="foregroundMuted">
          The first {MAX_LISTED_CHECK_COUNT} are shown.
        </Text>
      )}
    </Row>
  );
}
