import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Layout";
import { PickerSheet } from "@/components/ui/PickerSheet";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { MAX_CELL_FONT_SCALE, Text } from "@/components/ui/Text";
import { MIN_TOUCH_SIZE, SPACE } from "@/constants/theme";
import { useReferenceData } from "@/hooks/authorisations/useReferenceData";
import { listZoneOptions, type ZoneDetection } from "@/lib/issue/zoneSelection";

interface PatrolHeaderProps {
  zoneId: string;
  detection: ZoneDetection;
  onPickZone: (zoneId: string) => void;
  subtitle: string;
  trailing: ReactNode;
}

export function PatrolHeader({
  zoneId,
  detection,
  onPickZone,
  subtitle,
  trailing,
}: PatrolHeaderProps): ReactNode {
  const navigation = useNavigation();
  const { zones } = useReferenceData();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <Row style={styles.header}>
      <IconButton icon="x" accessibilityLabel="End patrol" onPress={() => navigation.goBack()} />
      <SpringPressable
        accessibilityHint="Changes the zone"
        onPress={() => setIsPickerOpen(true)}
        style={styles.zone}
      >
        <Row gap="xs" style={styles.titleRow}>
          <Text
            role="heading"
            variant="title"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
            style={styles.title}
          >
            {zones.find(({ id }) => id === zoneId)?.name ?? "Choose zone"}
          </Text>
          <Icon name="chevron-down" size={18} />
        </Row>
        <Text variant="detail" colour="foregroundMuted" maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
          {subtitle}
        </Text>
      </SpringPressable>
      <View style={styles.trailing}>{trailing}</View>
      {isPickerOpen && (
        <PickerSheet
          title="Zone"
          options={listZoneOptions(zones, detection)}
          selectedValue={zoneId}
          onSelect={onPickZone}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 52, paddingHorizontal: SPACE.xs },
  zone: { flex: 1, alignItems: "center", justifyContent: "center", minHeight: MIN_TOUCH_SIZE },
  titleRow: { maxWidth: "100%" },
  title: { fontSize: 18, lineHeight: 24 },
  trailing: { minWidth: MIN_TOUCH_SIZE },
});
