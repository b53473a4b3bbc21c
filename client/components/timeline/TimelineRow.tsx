import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Layout";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { Text } from "@/components/ui/Text";
import { RADIUS, SPACE } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";
import type { TimelineEntry } from "@/lib/timeline/timelineEntry";

import { EntrySummary } from "./EntrySummary";

function EntryDetails({ entry: { note, chargeId } }: { entry: TimelineEntry }): ReactNode {
  const navigation = useNavigation();
  if (note === undefined && chargeId === undefined) return null;
  return (
    <Column gap="sm" style={styles.details}>
      {note !== undefined && <Text variant="detail">{note}</Text>}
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
}

export function TimelineRow({ entry, isSelected, isLast, onPress }: TimelineRowProps): ReactNode {
  const { surface, primary } = usePalette();
  return (
    <View style={[styles.row, isSelected && { backgroundColor: surface, borderColor: primary }]}>
      <SpringPressable aria-expanded={isSelected} onPress={onPress}>
        <EntrySummary entry={entry} hasConnector={!isLast && !isSelected} />
      </SpringPressable>
      {isSelected && <EntryDetails entry={entry} />}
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
  details: { paddingBottom: SPACE.sm },
});
