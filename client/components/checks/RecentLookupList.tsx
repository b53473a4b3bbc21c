import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Layout";
import { PlateBadge } from "@/components/ui/PlateBadge";
import { Section } from "@/components/ui/Section";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { Text } from "@/components/ui/Text";
import { MIN_TOUCH_SIZE, SPACE } from "@/constants/theme";
import { useNow } from "@/hooks/ui/useNow";
import type { RecentLookup } from "@/lib/checks/recentLookups";
import { formatAge } from "@shared/format/time";

interface RecentLookupListProps {
  lookups: RecentLookup[];
  onSelect: (plate: string) => void;
  onClear: () => void;
}

export function RecentLookupList({ lookups, onSelect, onClear }: RecentLookupListProps): ReactNode {
  const nowMs = useNow();

  if (lookups.length === 0) {
    return (
      <EmptyState
        icon="search"
        title="Check any vehicle"
        message="Type or scan a plate to see its permits, payments and charges. It works offline too."
      />
    );
  }
  return (
    <Section title="Recent lookups">
      <Card style={styles.card}>
        {lookups.map(({ plate, at }) => (
          <SpringPressable
            key={plate}
            aria-label={`Look up ${plate}`}
            onPress={() => onSelect(plate)}
          >
            <Row style={styles.row}>
              <PlateBadge plate={plate} />
              <Text variant="detail" colour="foregroundMuted" align="right" style={styles.age}>
                {formatAge(at, nowMs)}
              </Text>
              <Icon name="chevron-right" colour="foregroundMuted" />
            </Row>
          </SpringPressable>
        ))}
      </Card>
      <Button label="Clear recent lookups" variant="plain" size="small" onPress={onClear} />
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACE.sm },
  row: { minHeight: MIN_TOUCH_SIZE, paddingVertical: SPACE.sm },
  age: { flex: 1 },
});
