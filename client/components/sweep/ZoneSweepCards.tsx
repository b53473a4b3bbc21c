import type { ReactNode } from "react";
import { FlatList, StyleSheet } from "react-native";

import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Column, Row } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";
import { SPACE } from "@/constants/theme";
import { useDueVisits } from "@/hooks/sweep/useDueVisits";
import { useNow } from "@/hooks/ui/useNow";
import { isFreshFix } from "@/lib/locations/positionStore";
import { listZoneSweeps, type ZoneSweep } from "@/lib/sweep/zoneSweeps";
import { formatCount, joinDetails } from "@shared/format/text";
import { formatAge } from "@shared/format/time";
import { HOUR_MS } from "@shared/rules/time";
import type { AgentLocation } from "@shared/schemas/locations";
import type { SweepPin } from "@shared/schemas/pins";
import type { Zone } from "@shared/schemas/zones";

/** A zone whose newest pin is older than this is highlighted as due. */
const RECENT_SWEEP_AGE_MS = HOUR_MS;

interface ZoneSweepCardProps extends ZoneSweep {
  nowMs: number;
  onPress?: () => void;
}

function ZoneSweepCard({
  zone,
  lastSweptAt,
  isCurrent,
  dueVisitCount,
  nowMs,
  onPress,
}: ZoneSweepCardProps): ReactNode {
  const isRecent = lastSweptAt !== null && nowMs - Date.parse(lastSweptAt) < RECENT_SWEEP_AGE_MS;
  const tone = isRecent ? "success" : "warning";
  const sweepText = lastSweptAt ? `Swept ${formatAge(lastSweptAt, nowMs)}` : "Not swept today";
  const dueText = dueVisitCount > 0 && `${formatCount(dueVisitCount, "visit")} due`;

  return (
    <Card
      onPress={onPress}
      accessibilityLabel={joinDetails(zone.name, isCurrent && "You are here", sweepText, dueText)}
      style={styles.card}
    >
      <Column gap="xxs">
        <Row>
          <Text variant="detailStrong" numberOfLines={1}>
            {zone.name}
          </Text>
          {isCurrent && <Icon name="navigation" size={14} colour="primary" />}
        </Row>
        <Row gap="xs">
          <Icon name={isRecent ? "check" : "clock"} size={14} colour={tone} />
          <Text variant="badge" colour={tone}>
            {sweepText}
          </Text>
          {dueText && (
            <Text variant="badge" colour="primary">
              · {dueText}
            </Text>
          )}
        </Row>
      </Column>
    </Card>
  );
}

interface ZoneSweepCardsProps {
  zones: Zone[];
  pins: SweepPin[];
  fix: AgentLocation | null;
  onSelect?: (zone: Zone) => void;
}

/** The time since each zone was last swept, in one line that scrolls sideways. */
export function ZoneSweepCards({ zones, pins, fix, onSelect }: ZoneSweepCardsProps): ReactNode {
  const nowMs = useNow();
  const dueCountsByZoneId = useDueVisits(zones);
  return (
    <FlatList
      horizontal
      showsHorizontalScrollIndicator={false}
      data={listZoneSweeps(zones, pins, isFreshFix(fix, nowMs) ? fix : null, dueCountsByZoneId)}
      keyExtractor={({ zone }) => zone.id}
      renderItem={({ item }) => (
        <ZoneSweepCard {...item} nowMs={nowMs} onPress={onSelect && (() => onSelect(item.zone))} />
      )}
      style={styles.list}
      contentContainerStyle={styles.listContent}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -SPACE.lg },
  listContent: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
  card: { maxWidth: 280, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
});
