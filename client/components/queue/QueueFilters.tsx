import { countBy } from "es-toolkit";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Chip, ChipScroller } from "@/components/ui/Chip";
import { PickerChip } from "@/components/ui/PickerChip";
import type { PickerOption } from "@/components/ui/PickerSheet";
import { SPACE } from "@/constants/theme";
import { useReferenceData } from "@/hooks/authorisations/useReferenceData";
import { useOpenFlags } from "@/hooks/queue/useFlags";
import type { QueueOrder } from "@/lib/queue/queueOrder";

export type QueueView = QueueOrder | "resolved";

interface QueueFiltersProps {
  view: QueueView;
  onViewChange: (view: QueueView) => void;
  /** Null selects every zone. */
  zoneId: string | null;
  onZoneChange: (zoneId: string | null) => void;
}

export function QueueFilters({
  view,
  onViewChange,
  zoneId,
  onZoneChange,
}: QueueFiltersProps): ReactNode {
  const { zones } = useReferenceData();
  const openItems = useOpenFlags();
  const countsByZoneId = countBy(openItems, (item) => item.zoneId);
  const zoneOptions: PickerOption<string | null>[] = [
    { value: null, label: "All zones", detail: `${openItems.length} open` },
    ...zones.map(({ id, name }) => ({
      value: id,
      label: name,
      detail: `${countsByZoneId[id] ?? 0} open`,
    })),
  ];

  return (
    <View style={styles.container}>
      <ChipScroller>
        <Chip
          label="Nearest"
          isSelected={view === "nearest"}
          onPress={() => onViewChange("nearest")}
        />
        <Chip
          label="Oldest"
          isSelected={view === "oldest"}
          onPress={() => onViewChange("oldest")}
        />
        <Chip
          label="Done"
          accessibilityLabel="Done today"
          isSelected={view === "resolved"}
          onPress={() => onViewChange("resolved")}
        />
        {zones.length > 1 && (
          <PickerChip
            title="Zone"
            options={zoneOptions}
            selectedValue={zoneId}
            isSelected={zoneId !== null}
            onSelect={onZoneChange}
          />
        )}
      </ChipScroller>
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingHorizontal: SPACE.lg } });
