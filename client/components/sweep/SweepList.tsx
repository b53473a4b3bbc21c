import { orderBy } from "es-toolkit";
import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { PatrolButton } from "@/components/patrol/PatrolButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { FilterChips } from "@/components/ui/FilterChips";
import { Column, Row } from "@/components/ui/Layout";
import { List } from "@/components/ui/List";
import { ListRow } from "@/components/ui/ListRow";
import { ScreenFrame } from "@/components/ui/Screen";
import { TabHeader } from "@/components/ui/ScreenHeader";
import { SearchField } from "@/components/ui/SearchField";
import { SPACE } from "@/constants/theme";
import { useProfile, useSession } from "@/context/SessionContext";
import { usePosition } from "@/hooks/locations/usePosition";
import { useSweepVehicles } from "@/hooks/sweep/useSweepVehicles";
import { useTodayPins } from "@/hooks/sweep/useTodayPins";
import { useToday } from "@/hooks/ui/useToday";
import {
  searchVehicles,
  SWEEP_FILTERS,
  type SweepFilter,
  type SweepVehicle,
} from "@/lib/sweep/sweepVehicles";
import { joinDetails } from "@shared/format/text";
import { formatTime } from "@shared/format/time";
import type { SweepPin } from "@shared/schemas/pins";
import type { Zone } from "@shared/schemas/zones";

import { DropPinButton } from "./DropPinButton";
import { NoVehiclesState } from "./NoVehiclesState";
import { SyncStatusPill } from "./SyncStatusPill";
import { VehicleRow } from "./VehicleRow";
import { ZoneSweepCards } from "./ZoneSweepCards";

function NoPinsState(): ReactNode {
  return (
    <EmptyState
      isCompact
      icon="map-pin"
      title="No pins today"
      message="Drop a pin to mark where you have patrolled."
    />
  );
}

interface SweepListProps {
  zones: Zone[];
  onSelectVehicle: (vehicle: SweepVehicle) => void;
}

/** Sweep for a build without a map. */
export function SweepList({ zones, onSelectVehicle }: SweepListProps): ReactNode {
  const { syncNow } = useSession();
  const { timeZone } = useProfile().operator;
  const today = useToday();
  const [filter, setFilter] = useState<SweepFilter>("all");
  const [searchText, setSearchText] = useState("");
  const fix = usePosition();
  const pins = useTodayPins();
  const { vehicles, cacheStatus } = useSweepVehicles(filter);
  const isPinList = filter === "pin";

  function renderRow({ item }: { item: SweepVehicle | SweepPin }): ReactElement {
    if ("plate" in item) {
      return <VehicleRow vehicle={item} today={today} onSelect={onSelectVehicle} />;
    }
    const zoneName = zones.find(({ id }) => id === item.zoneId)?.name;
    const title = `Swept at ${formatTime(item.createdAt, timeZone)}`;
    return (
      <ListRow icon="map-pin" title={title} subtitle={joinDetails(zoneName, item.agentName)} />
    );
  }

  return (
    <ScreenFrame
      header={<TabHeader title="Sweep" />}
      footer={
        <>
          <PatrolButton variant="secondary" flexGrow={1} />
          <DropPinButton zones={zones} />
        </>
      }
    >
      <List
        data={
          isPinList ? orderBy(pins, ["createdAt"], ["desc"]) : searchVehicles(vehicles, searchText)
        }
        keyExtractor={({ id }) => id}
        renderItem={renderRow}
        onRefresh={syncNow}
        ListEmptyComponent={
          isPinList ? <NoPinsState /> : <NoVehiclesState searchText={searchText} />
        }
        ListHeaderComponent={
          <Column gap="sm" style={styles.header}>
            {/* During a search, the results need the height that the keyboard leaves. */}
            {(isPinList || searchText === "") && (
              <>
                <Row>
                  <SyncStatusPill cacheStatus={cacheStatus} />
                </Row>
                <ZoneSweepCards zones={zones} pins={pins} fix={fix} />
              </>
            )}
            <FilterChips options={SWEEP_FILTERS} selectedValue={filter} onSelect={setFilter} />
            {!isPinList && (
              <SearchField label="Search plates" value={searchText} onChangeText={setSearchText} />
            )}
          </Column>
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACE.md } });
