import { delay, sortBy } from "es-toolkit";

import { getEndMs, isPaymentValid, isPermitValid } from "@shared/rules/authorisation";
import { findZonesContainingPoint, getCoordinates } from "@shared/rules/geometry";
import { buildPlatePattern } from "@shared/rules/plate";
import type { PaymentSession, Permit } from "@shared/schemas/authorisations";
import type { Coordinates } from "@shared/schemas/common";
import type { Flag } from "@shared/schemas/queue";
import type { Zone } from "@shared/schemas/zones";

/** The number of records between two yields to the event loop. */
const RECORDS_PER_TASK = 2000;

type VehicleSource =
  | { kind: "flag"; record: Flag }
  | { kind: "payment"; record: PaymentSession }
  | { kind: "permit"; record: Permit };

/** One plate in one zone, with the record that puts it on the map. */
export type SweepVehicle = VehicleSource & {
  id: string;
  plate: string;
  zoneId: string;
  zoneName: string;
  position: Coordinates | null;
};

export const SWEEP_FILTERS = [
  { value: "all", label: "All" },
  { value: "flag", label: "Flagged" },
  { value: "permit", label: "Permits" },
  { value: "payment", label: "Paid" },
  { value: "pin", label: "Pins" },
] as const;

export type SweepFilter = (typeof SWEEP_FILTERS)[number]["value"];

export interface SweepRecords {
  flags: Flag[];
  paymentSessions: PaymentSession[];
  permits: Permit[];
}

/**
 * A permit with a position is in one zone. One without is counted in each zone that it names, or
 * once if it covers all zones, which can be thousands.
 */
function findSourceZones(
  { kind, record }: VehicleSource,
  zones: Zone[],
  zonesById: Map<string, Zone>,
): Zone[] {
  const position = getCoordinates(record);
  if (kind === "permit" && record.coversAllZones) {
    return (position ? findZonesContainingPoint(zones, position) : zones).slice(0, 1);
  }
  const zoneIds = kind === "permit" ? record.zoneIds : [record.zoneId];
  const coveredZones = zoneIds.flatMap((zoneId) => zonesById.get(zoneId) ?? []);
  if (!position || coveredZones.length < 2) return coveredZones;
  return [...findZonesContainingPoint(coveredZones, position), ...coveredZones].slice(0, 1);
}

function isPaidLonger(first: VehicleSource, second: VehicleSource): boolean {
  return (
    first.kind === "payment" &&
    second.kind === "payment" &&
    getEndMs(first.record.paidUntil) > getEndMs(second.record.paidUntil)
  );
}

function buildVehicle(source: VehicleSource, { id: zoneId, name: zoneName }: Zone): SweepVehicle {
  const { plate } = source.record;
  const position = getCoordinates(source.record);
  return { ...source, id: `${zoneId}:${plate}`, plate, zoneId, zoneName, position };
}

function isCurrent({ kind, record }: VehicleSource, nowMs: number): boolean {
  if (kind === "flag") return true;
  return kind === "permit" ? isPermitValid(record, nowMs) : isPaymentValid(record, nowMs);
}

/** Of several records for one plate and zone, a flag takes precedence, then the longest payment. */
export async function listSweepVehicles(
  { flags, paymentSessions, permits }: SweepRecords,
  zones: Zone[],
  nowMs: number,
): Promise<SweepVehicle[]> {
  const sources = [
    ...flags.map((record): VehicleSource => ({ kind: "flag", record })),
    ...paymentSessions.map((record): VehicleSource => ({ kind: "payment", record })),
    ...permits.map((record): VehicleSource => ({ kind: "permit", record })),
  ];
  const zonesById = new Map(zones.map((zone) => [zone.id, zone]));
  const vehiclesById = new Map<string, SweepVehicle>();

  for (const [index, source] of sources.entries()) {
    if ((index + 1) % RECORDS_PER_TASK === 0) await delay(0);
    if (!isCurrent(source, nowMs)) continue;
    for (const zone of findSourceZones(source, zones, zonesById)) {
      const vehicle = buildVehicle(source, zone);
      const listedVehicle = vehiclesById.get(vehicle.id);
      if (!listedVehicle || isPaidLonger(vehicle, listedVehicle)) {
        vehiclesById.set(vehicle.id, vehicle);
      }
    }
  }
  return [...vehiclesById.values()];
}

export function isKindShown(kind: Exclude<SweepFilter, "all">, filter: SweepFilter): boolean {
  return filter === "all" || filter === kind;
}

/** Returns the vehicles whose plate contains `searchText`: flagged ones first, then by plate. */
export function searchVehicles(vehicles: SweepVehicle[], searchText: string): SweepVehicle[] {
  const platePattern = new RegExp(buildPlatePattern(searchText));
  const matches = vehicles.filter(({ plate }) => platePattern.test(plate));
  return sortBy(matches, [({ kind }) => kind !== "flag", "plate"]);
}
