import type { ReactNode } from "react";

import { DetailRow } from "@/components/ui/DetailRow";
import { Section } from "@/components/ui/Section";
import { type Share, ShareBars } from "@/components/ui/ShareBars";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useProfile } from "@/context/SessionContext";
import { OUTSIDE_ZONES_LABEL } from "@/lib/agents/agentStatus";
import { formatMoney } from "@shared/format/money";
import { formatDistance, joinDetails } from "@shared/format/text";
import { formatDuration } from "@shared/format/time";
import { getTotalMs } from "@shared/rules/agentRoute";
import { MINUTE_MS } from "@shared/rules/time";
import type { Timeline } from "@shared/schemas/timeline";

function buildShare(label: string, durationMs: number, tone: Share["tone"]): Share {
  return {
    key: `${tone}-${label}`,
    label,
    value: durationMs,
    valueLabel: formatDuration(durationMs),
    tone,
  };
}

function buildZoneShares({ summary, gaps }: Timeline): Share[] {
  const zoneShares = summary.zoneTimes.map(({ zoneName, durationMs }) =>
    buildShare(
      zoneName ?? OUTSIDE_ZONES_LABEL,
      durationMs,
      zoneName ? "primary" : "foregroundMuted",
    ),
  );
  const shares = [...zoneShares, buildShare("No location", getTotalMs(gaps), "warning")];
  return shares.filter((share) => share.value >= MINUTE_MS);
}

interface DaySummarySheetProps {
  timeline: Timeline;
  onClose: () => void;
}

export function DaySummarySheet({ timeline, onClose }: DaySummarySheetProps): ReactNode {
  const { currency } = useProfile().operator;
  const { summary, breaks } = timeline;
  const zoneShares = buildZoneShares(timeline);
  const chargeValue = formatMoney(summary.chargeAmountMinor, currency);

  return (
    <Sheet onClose={onClose}>
      <Text role="heading" variant="title">
        Day summary
      </Text>
      <DetailRow label="On duty" value={formatDuration(summary.onDutyMs)} />
      {breaks.length > 0 && <DetailRow label="Breaks" value={formatDuration(getTotalMs(breaks))} />}
      <DetailRow label="Vehicles checked" value={String(summary.checkCount)} />
      <DetailRow label="Charges" value={joinDetails(String(summary.chargeCount), chargeValue)} />
      <DetailRow label="Tickets printed" value={String(summary.printCount)} />
      <DetailRow label="Flags resolved" value={String(summary.resolutionCount)} />
      {summary.medianResponseMs !== null && (
        <DetailRow label="Median response" value={formatDuration(summary.medianResponseMs)} />
      )}
      <DetailRow label="Sweep pins" value={String(summary.pinCount)} />
      <DetailRow label="Distance" value={formatDistance(summary.distanceM)} />
      {zoneShares.length > 0 && (
        <Section title="Time per zone">
          <ShareBars shares={zoneShares} />
        </Section>
      )}
    </Sheet>
  );
}
