import { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Column } from "@/components/ui/Layout";
import { SearchField } from "@/components/ui/SearchField";
import { SheetFrame } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { SPACE } from "@/constants/theme";
import { useToday } from "@/hooks/ui/useToday";
import { searchVehicles, type SweepVehicle } from "@/lib/sweep/sweepVehicles";
import { formatCount, joinDetails } from "@shared/format/text";

import { NoVehiclesState } from "./NoVehiclesState";
import { VehicleRow } from "./VehicleRow";

/** A longer list fills the screen and has a search field. */
const MAX_UNSEARCHABLE_VEHICLE_COUNT = 6;

/** `Market Square · 12 without a known position` */
function formatVehicleLocations(vehicles: SweepVehicle[]): string {
  const zoneIds = new Set(vehicles.map(({ zoneId }) => zoneId));
  const unpositionedCount = vehicles.filter(({ position }) => position === null).length;
  return joinDetails(
    zoneIds.size > 1 ? formatCount(zoneIds.size, "zone") : vehicles[0]?.zoneName,
    unpositionedCount > 0 && `${unpositionedCount} without a known position`,
  );
}

interface VehicleListSheetProps {
  vehicles: SweepVehicle[];
  onSelect: (vehicle: SweepVehicle) => void;
  onClose: () => void;
}

export function VehicleListSheet({
  vehicles,
  onSelect,
  onClose,
}: VehicleListSheetProps): ReactNode {
  const today = useToday();
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.lg;
  const [searchText, setSearchText] = useState("");
  const isSearchable = vehicles.length > MAX_UNSEARCHABLE_VEHICLE_COUNT;

  return (
    <SheetFrame onClose={onClose} isFullHeight={isSearchable}>
      <BottomSheetFlatList
        data={searchVehicles(vehicles, searchText)}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.content, { paddingBottom }]}
        ListHeaderComponent={
          <Column gap="md">
            <Column>
              <Text role="heading" variant="title">
                {formatCount(vehicles.length, "vehicle")}
              </Text>
              <Text variant="detail" colour="foregroundMuted">
                {formatVehicleLocations(vehicles)}
              </Text>
            </Column>
            {isSearchable && (
              <SearchField label="Search plates" value={searchText} onChangeText={setSearchText} />
            )}
          </Column>
        }
        ListEmptyComponent={<NoVehiclesState searchText={searchText} />}
        renderItem={({ item }: { item: SweepVehicle }) => (
          <VehicleRow vehicle={item} today={today} onSelect={onSelect} />
        )}
      />
    </SheetFrame>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACE.md, paddingHorizontal: SPACE.lg } });
