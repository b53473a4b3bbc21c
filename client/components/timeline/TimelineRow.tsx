import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { Column, Row } from "@/components/ui/Layout";
import { PlateBadge } from "@/components/ui/PlateBadge";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { Text } from "@/components/ui/Text";
import { RADIUS, SPACE } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";
import type { TimelineEntry } from "@/lib/timeline/timelineEntry";

import { EntryLayout } from "./EntryLayout";

function EntryText({ entry }: { entry: TimelineEntry }): ReactNode {
  const { title, subtitle, plate, badges = [] } = entry;
  return (
    <>
      <Row canWrap justify="space-between" style={styles.titleRow}>
        <Text variant="bodyStrong">{title}</Text>
        {plate !== undefined && <PlateBadge plate={plate} size="small" />}
      </Row>
      <Text variant="detail" colour="foregroundMuted">
        {subtitle}
      </Text>
      {badges.length > 0 && (
        <Row canWrap gap="xs" style={styles.badges}>
          {badges.map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
        </Row>
      )}
    </>
  );
}

function EntryDetails({
  entry: { note, chargeId },
  children,
}: {
  entry: TimelineEntry;
  children: ReactNode;
}): ReactNode {
  const navigation = useNavigation();
  if (note === undefined && chargeId === undefined && !children) return null;
  return (
    <Column gap="sm" style={styles.details}>
      {note !== undefined && <Text variant="detail">{note}</Text>}
      {children}
      {chargeId !== undefined && (
        <Button
          label="View charge and photos"
          icon="image"
          size="small"
          variant="secondary"
          onPress={() => navigation.navigate("ChargeDetail", { chargeId })}
        />
      )}
    </Column>
  );
}

interface TimelineRowProps {
  entry: TimelineEntry;
  isSelected: boolean;
  isLast: boolean;
  onPress: () => void;
  /** Shown while the entry is selected. */
  children?: ReactNode;
}

export function TimelineRow({
  entry,
  isSelected,
  isLast,
  onPress,
  children,
}: TimelineRowProps): ReactNode {
  const { surface, primary } = usePalette();
  return (
    <View style={[styles.row, isSelected && { backgroundColor: surface, borderColor: primary }]}>
      <SpringPressable aria-expanded={isSelected} onPress={onPress}>
        <EntryLayout entry={entry} hasConnector={!isLast && !isSelected}>
          <EntryText entry={entry} />
        </EntryLayout>
      </SpringPressable>
      {isSelected && <EntryDetails entry={entry}>{children}</EntryDetails>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    marginHorizontal: -SPACE.sm,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: "transparent",
  },
  titleRow: { rowGap: SPACE.xxs },
  badges: { marginTop: SPACE.xs },
  details: { paddingBottom: SPACE.sm },
});
