import { orderBy } from "es-toolkit";

import { isFreshFix } from "@/lib/locations/positionStore";
import type { MapMarker } from "@/services/map";
import { formatCount } from "@shared/format/text";
import { type Bounds, isInBounds } from "@shared/rules/geometry";
import { SECOND_MS } from "@shared/rules/time";
import type { AgentLocation } from "@shared/schemas/locations";
import type { SweepPin } from "@shared/schemas/pins";

import type { SweepVehicle } from "./sweepVehicles";
import type { VehicleCluster } from "./vehicleClusters";

const MAX_MARKER_COUNT = 200;
/** A newer pin is drawn above the vehicles. An older one would take presses meant for them. */
const NEW_PIN_AGE_MS = 3 * SECOND_MS;

const KIND_DESCRIPTIONS: Record<SweepVehicle["kind"], string> = {
  flag: "flagged",
  payment: "paid",
  permit: "permit",
};

const KIND_ICONS: Partial<Record<SweepVehicle["kind"], MapMarker["icon"]>> = {
  payment: "credit-card",
  permit: "award",
};

/** A marker's label holds three characters: `999`, `1k` or `99k`. */
function formatMarkerCount(count: number): string {
  return count < 1000 ? String(count) : `${Math.min(Math.floor(count / 1000), 99)}k`;
}

function formatClusterDescription(cluster: VehicleCluster): string {
  const vehicleCountText = formatCount(cluster.vehicleCount, "vehicle");
  const flagSuffix = cluster.flagCount > 0 ? `, ${cluster.flagCount} flagged` : "";
  if (!("vehicles" in cluster)) return `${vehicleCountText}${flagSuffix}`;

  const {
    vehicles: [vehicle],
    zoneName,
  } = cluster;
  if (zoneName === null && cluster.vehicleCount > 1) return `${vehicleCountText}${flagSuffix}`;
  if (vehicle && zoneName === null) return `${vehicle.plate}, ${KIND_DESCRIPTIONS[vehicle.kind]}`;
  return `${vehicleCountText} without a position in ${zoneName}${flagSuffix}`;
}

function buildClusterMarker(cluster: VehicleCluster): MapMarker {
  const { id, position, vehicleCount, flagCount } = cluster;
  const isSingleFlag = vehicleCount === 1 && flagCount === 1;
  const [singleVehicle] = vehicleCount === 1 && "vehicles" in cluster ? cluster.vehicles : [];
  return {
    id,
    position,
    shape: "badge",
    tone: flagCount > 0 ? "warning" : "success",
    label: isSingleFlag ? "!" : formatMarkerCount(vehicleCount),
    icon: singleVehicle && KIND_ICONS[singleVehicle.kind],
    accessibilityLabel: formatClusterDescription(cluster),
  };
}

function buildPinMarker(pin: SweepPin, userId: string, nowMs: number): MapMarker {
  const { id, lat, lng, agentId, agentName, createdAt } = pin;
  const isOwn = agentId === userId;
  return {
    id,
    position: { lat, lng },
    shape: "pin",
    tone: isOwn ? "primary" : "foregroundMuted",
    isSelected: isOwn && nowMs - Date.parse(createdAt) < NEW_PIN_AGE_MS,
    accessibilityLabel: isOwn ? "Your sweep pin" : `Sweep pin by ${agentName}`,
  };
}

function buildSelfMarker(fix: AgentLocation, nowMs: number): MapMarker {
  const position = { lat: fix.lat, lng: fix.lng };
  const isFresh = isFreshFix(fix, nowMs);
  return {
    id: "self",
    position,
    shape: "self",
    tone: isFresh ? "primary" : "foregroundMuted",
    accessibilityLabel: isFresh ? "Your position" : "Your last known position",
  };
}

/** Adds half of the size on every side, so that a pan reveals markers that are already drawn. */
export function expandBounds([west, south, east, north]: Bounds): Bounds {
  const [lngMargin, latMargin] = [(east - west) / 2, (north - south) / 2];
  return [west - lngMargin, south - latMargin, east + lngMargin, north + latMargin];
}

interface MarkerSources {
  clusters: VehicleCluster[];
  pins: SweepPin[];
  fix: AgentLocation | null;
  userId: string;
  nowMs: number;
}

/** Returns at most 200 markers. The oldest pins in `bounds` are the ones that are left out. */
export function buildSweepMarkers(
  { clusters, pins, fix, userId, nowMs }: MarkerSources,
  bounds: Bounds,
): MapMarker[] {
  const selfMarkers = fix ? [buildSelfMarker(fix, nowMs)] : [];
  const visiblePins = pins.filter((pin) => isInBounds(pin, bounds));
  const pinMarkers = orderBy(visiblePins, ["createdAt"], ["desc"])
    .slice(0, MAX_MARKER_COUNT - clusters.length - selfMarkers.length)
    .map((pin) => buildPinMarker(pin, userId, nowMs));
  return [...pinMarkers, ...selfMarkers, ...clusters.map(buildClusterMarker)];
}
