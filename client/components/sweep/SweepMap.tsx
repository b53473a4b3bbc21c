import { type ReactNode, useRef, useState } from "react";
import { StyleSheet } from "react-native";

import { MapLayout } from "@/components/map/MapLayout";
import { PatrolButton } from "@/components/patrol/PatrolButton";
import { FilterChips } from "@/components/ui/FilterChips";
import { IconButton } from "@/components/ui/IconButton";
import { Column, Row } from "@/components/ui/Layout";
import { SPACE } from "@/constants/theme";
import { useProfile, useSession } from "@/context/SessionContext";
import { usePosition } from "@/hooks/locations/usePosition";
import { useSweepMarkers } from "@/hooks/sweep/useSweepMarkers";
import { useSweepVehicles } from "@/hooks/sweep/useSweepVehicles";
import { useTodayPins } from "@/hooks/sweep/useTodayPins";
import { useBottomInset } from "@/hooks/ui/useBottomInset";
import {
  isKindShown,
  SWEEP_FILTERS,
  type SweepFilter,
  type SweepVehicle,
} from "@/lib/sweep/sweepVehicles";
import type { ClusterContents } from "@/lib/sweep/vehicleClusters";
import type { MapHandle } from "@/services/map";
import { formatTime } from "@shared/format/time";
import { type Bounds, getBounds } from "@shared/rules/geometry";
import type { SweepPin } from "@shared/schemas/pins";
import type { Zone } from "@shared/schemas/zones";

import { DropPinButton } from "./DropPinButton";
import { LocateButton } from "./LocateButton";
import { SyncStatusPill } from "./SyncStatusPill";
import { VehicleListSheet } from "./VehicleListSheet";
import { ZoneSweepCards } from "./ZoneSweepCards";

const BOTTOM_CONTROLS_HEIGHT = 128;

interface SweepMapProps {
  zones: Zone[];
  initialBounds: Bounds;
  onSelectVehicle: (vehicle: SweepVehicle) => void;
}

export function SweepMap({ zones, initialBounds, onSelectVehicle }: SweepMapProps): ReactNode {
  const { toasts } = useSession();
  const { timeZone } = useProfile().operator;
  const tabBarHeight = useBottomInset();
  const mapRef = useRef<MapHandle>(null);
  const [filter, setFilter] = useState<SweepFilter>("all");
  const [listedVehicles, setListedVehicles] = useState<SweepVehicle[] | null>(null);
  const fix = usePosition();
  const pins = useTodayPins();
  const { vehicles, cacheStatus } = useSweepVehicles(filter);
  const { markers, setViewport, findClusterContents } = useSweepMarkers({
    zones,
    vehicles,
    fix,
    pins: isKindShown("pin", filter) ? pins : [],
  });

  function fitBounds(bounds: Bounds | null): void {
    if (bounds) mapRef.current?.fitBounds(bounds);
  }

  function openCluster(contents: ClusterContents): void {
    const [vehicle] = contents.vehicles;
    if (contents.splitBounds) fitBounds(contents.splitBounds);
    else if (vehicle && contents.vehicles.length === 1) onSelectVehicle(vehicle);
    else setListedVehicles(contents.vehicles);
  }

  function showPinDetails({ agentName, createdAt }: SweepPin): void {
    const message = `Swept by ${agentName} at ${formatTime(createdAt, timeZone)}`;
    toasts.showToast({ tone: "primary", message });
  }

  function handleMarkerPress(markerId: string): void {
    const contents = findClusterContents(markerId);
    const pin = pins.find(({ id }) => id === markerId);
    if (contents) openCluster(contents);
    if (pin) showPinDetails(pin);
  }

  return (
    <MapLayout
      ref={mapRef}
      initialBounds={initialBounds}
      zones={zones}
      markers={markers}
      onMarkerPress={handleMarkerPress}
      onViewportChange={setViewport}
      bottomInset={tabBarHeight + BOTTOM_CONTROLS_HEIGHT}
      topBar={
        <>
          <SyncStatusPill cacheStatus={cacheStatus} />
          <LocateButton onLocate={(position) => fitBounds(getBounds([], [position]))} />
        </>
      }
      filters={<FilterChips options={SWEEP_FILTERS} selectedValue={filter} onSelect={setFilter} />}
    >
      <Column gap="sm" style={[styles.bottomControls, { marginBottom: tabBarHeight }]}>
        <ZoneSweepCards
          zones={zones}
          pins={pins}
          fix={fix}
          onSelect={({ polygon }) => fitBounds(getBounds([polygon]))}
        />
        <Row>
          <PatrolButton variant="secondary" flexGrow={1} />
          <DropPinButton zones={zones} />
          <IconButton
            icon="list"
            variant="floating"
            accessibilityLabel="List vehicles"
            isDisabled={vehicles.length === 0}
            onPress={() => setListedVehicles(vehicles)}
          />
        </Row>
      </Column>
      {listedVehicles && (
        <VehicleListSheet
          vehicles={listedVehicles}
          onSelect={onSelectVehicle}
          onClose={() => setListedVehicles(null)}
        />
      )}
    </MapLayout>
  );
}

const styles = StyleSheet.create({
  bottomControls: {
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.md,
    pointerEvents: "box-none",
  },
});
