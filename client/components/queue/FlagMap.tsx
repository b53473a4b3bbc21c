import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/Card";
import { useServices } from "@/context/RuntimeContext";
import type { MapMarker } from "@/services/map";
import { type Bounds, getBounds, getCoordinates, getDistanceMetres } from "@shared/rules/geometry";
import type { Coordinates } from "@shared/schemas/common";
import type { Flag } from "@shared/schemas/queue";
import type { Zone } from "@shared/schemas/zones";

/** A map that also included a more distant user would not show the flag's street. */
const MAX_USER_DISTANCE_METRES = 500;

interface FlagMapProps {
  item: Flag;
  zone: Zone | undefined;
  userPosition: Coordinates | null;
}

function getInitialBounds({ item, zone, userPosition }: FlagMapProps): Bounds | null {
  const flagPosition = getCoordinates(item);
  if (!flagPosition) return getBounds(zone ? [zone.polygon] : []);
  const isUserNear =
    userPosition && getDistanceMetres(userPosition, flagPosition) <= MAX_USER_DISTANCE_METRES;
  return getBounds([], isUserNear ? [flagPosition, userPosition] : [flagPosition]);
}

/** Shows the flag in its zone. A flag without a position has no marker. */
export function FlagMap({ item, zone, userPosition }: FlagMapProps): ReactNode {
  const { MapView } = useServices();
  const flagPosition = getCoordinates(item);
  const bounds = getInitialBounds({ item, zone, userPosition });
  if (!MapView || !bounds) return null;

  const markers: MapMarker[] = [];
  if (userPosition) {
    markers.push({
      id: "self",
      position: userPosition,
      tone: "primary",
      shape: "self",
      accessibilityLabel: "Your position",
    });
  }
  if (flagPosition) {
    markers.push({
      id: item.id,
      position: flagPosition,
      tone: "warning",
      shape: "badge",
      label: "!",
      accessibilityLabel: `Position of ${item.plate}`,
    });
  }

  return (
    <Card style={styles.card}>
      <MapView
        initialBounds={bounds}
        zones={zone && [zone]}
        markers={markers}
        isInteractive={false}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { height: 180, padding: 0, overflow: "hidden" } });
