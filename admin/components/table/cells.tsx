import { Group, Text } from "@mantine/core";
import type { ReactNode } from "react";

import { formatDay } from "@shared/format/time";
import type { PeriodBoundary } from "@shared/rules/localTime";
import { toEpochMs } from "@shared/rules/time";

import { useNow } from "../../hooks/useNow";
import { useSession } from "../../hooks/useSession";
import { useZoneOptions } from "../../hooks/useZoneOptions";
import { toDateTimeInput } from "../../lib/dateTimeInput";
import { PlateBadge } from "../ui/PlateBadge";
import { StatusBadge } from "../ui/StatusBadge";

const MAX_VISIBLE_NAME_COUNT = 2;

export function MutedText({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text span inherit c="dimmed">
      {children}
    </Text>
  );
}

export function PlateCell({ plate, region }: { plate: string; region: string }): ReactNode {
  return (
    <Group gap={8} wrap="nowrap" style={{ whiteSpace: "nowrap" }}>
      <PlateBadge plate={plate} />
      <MutedText>{region}</MutedText>
    </Group>
  );
}

export function ShortList({ names }: { names: string[] }): ReactNode {
  const hiddenCount = names.length - MAX_VISIBLE_NAME_COUNT;
  return (
    <span title={names.join(", ")}>
      {names.slice(0, MAX_VISIBLE_NAME_COUNT).join(", ")}
      {hiddenCount > 0 && <MutedText> +{hiddenCount}&nbsp;more</MutedText>}
    </span>
  );
}

export function ZonesCell({
  zoneIds,
  coversAllZones,
}: {
  zoneIds: string[];
  coversAllZones?: boolean;
}): ReactNode {
  const names = useZoneOptions(zoneIds)
    .filter(({ value }) => zoneIds.includes(value))
    .map(({ label }) => label);
  return coversAllZones ? "All zones" : <ShortList names={names} />;
}

interface TimeCellProps {
  timestamp: string;
  /** The time is omitted when `timestamp` is this boundary of a day. */
  boundary?: PeriodBoundary;
}

export function TimeCell({ timestamp, boundary = "start" }: TimeCellProps): ReactNode {
  const { day, time } = toDateTimeInput(timestamp, boundary, useSession().operator.timeZone);
  return (
    <time dateTime={timestamp} style={{ whiteSpace: "nowrap" }}>
      {formatDay(day, "d MMM yyyy")}
      {time && <MutedText>, {time}</MutedText>}
    </time>
  );
}

interface PeriodCellProps {
  start: string;
  end: string | null;
  openEndLabel?: string;
}

export function PeriodCell({
  start,
  end,
  openEndLabel = "no end date",
}: PeriodCellProps): ReactNode {
  return (
    <>
      <TimeCell timestamp={start} /> –{" "}
      {end ? (
        <TimeCell timestamp={end} boundary="end" />
      ) : (
        <span style={{ whiteSpace: "nowrap" }}>{openEndLabel}</span>
      )}
    </>
  );
}

interface ValidityCellProps {
  start?: string;
  end: string | null;
  /** Empty for a record that covers all zones. */
  zoneIds: string[];
}

export function ValidityCell({ start, end, zoneIds }: ValidityCellProps): ReactNode {
  const nowMs = useNow();
  const zones = useSession().zones.filter(({ id }) => zoneIds.includes(id));
  if (zones.length > 0 && zones.every(({ isArchived }) => isArchived)) {
    return <StatusBadge tone="danger" label="Zone archived" />;
  }
  if (start && toEpochMs(start) > nowMs) return <StatusBadge tone="warning" label="Upcoming" />;
  if (end && toEpochMs(end) < nowMs) return <StatusBadge tone="muted" label="Expired" />;
  return <StatusBadge tone="success" label="Valid" />;
}
