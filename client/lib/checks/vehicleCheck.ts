import { orderBy, unionBy } from "es-toolkit";

import type { CachedRecords, PlateQuery } from "@/lib/authorisations/cachedRecords";
import { type Advisory, findAdvisories } from "@shared/rules/advisories";
import { isAuthorised } from "@shared/rules/authorisation";
import { isZoneInScope } from "@shared/rules/zoneScope";
import type { Verdict } from "@shared/schemas/checks";
import type { VehicleCharge, VehicleRecords } from "@shared/schemas/vehicles";
import type { Zone } from "@shared/schemas/zones";

import { getStayStatus, type StayStatus } from "./stayStatus";
import type { ZoneContext } from "./zoneContext";

export interface VehicleQuery extends PlateQuery {
  region?: string;
  /** The chosen violation, for the `duplicate_charge` advisory. */
  violationCodeId?: string | null;
  replacesChargeId?: string | null;
}

export interface LiveRecords {
  records: VehicleRecords;
  checkedAt: string;
}

export interface VehicleSources {
  cached: CachedRecords | undefined;
  /** The last response of the server, of any age. */
  live: LiveRecords | undefined;
  /** Whether a request has failed since `live`. */
  hasLiveCheckFailed: boolean;
}

interface VehicleCheckContext extends ZoneContext {
  /** The user's queued and recent charges, of any plate. */
  ownCharges: VehicleCharge[];
  nowMs: number;
}

export interface VehicleCheck extends VehicleQuery, StayStatus {
  /** Without a `zoneId`, `authorised` means in at least one of the user's zones. */
  verdict: Verdict;
  /** The verdict in the zone `zoneId`, or else in each of the user's zones. */
  zoneVerdicts: { zone: Zone; verdict: Verdict }[];
  /** True if `zoneId` is no longer one of the user's zones. The verdict is then `unknown`. */
  isZoneUnassigned: boolean;
  advisories: Advisory[];
  records: VehicleRecords;
  source: "live" | "cached";
  /** When the server supplied `records`, or null if they are incomplete. */
  checkedAt: string | null;
  /** The time to which the verdict applies. */
  nowMs: number;
}

const NO_AUTHORISATIONS = { permits: [], whitelistEntries: [], paymentSessions: [] };
const NO_RECORDS: VehicleRecords = {
  ...NO_AUTHORISATIONS,
  nearMatches: NO_AUTHORISATIONS,
  charges: [],
  chargeCount: 0,
  overdueCount: 0,
  sightings: [],
  observations: [],
  scopeZoneIds: null,
};

interface MergedSources extends Pick<VehicleCheck, "records" | "checkedAt"> {
  coversZone: (zoneId: string) => boolean;
}

/**
 * The cache receives every live and pushed record, so its authorisations are the newest. While it
 * is incomplete, as after an eviction, it can lack some that the live result has.
 */
function mergeSources({ cached, live }: VehicleSources, zoneIds: string[]): MergedSources {
  const completeness = cached?.completeness;
  const isCached = (zoneId: string): boolean =>
    !!completeness && isZoneInScope(completeness.zoneIds, zoneId);
  const isCheckedLive = (zoneId: string): boolean =>
    !!live && isZoneInScope(live.records.scopeZoneIds, zoneId);
  const isCacheNewer = completeness && (!live || completeness.syncedAt > live.checkedAt);

  const scopeZoneIds = isCacheNewer ? completeness.zoneIds : (live?.records.scopeZoneIds ?? null);
  const records = { ...NO_RECORDS, ...live?.records, ...cached?.records, scopeZoneIds };
  if (live && !zoneIds.every(isCached)) {
    const getId = ({ id }: { id: string }): string => id;
    records.permits = unionBy(records.permits, live.records.permits, getId);
    records.whitelistEntries = unionBy(
      records.whitelistEntries,
      live.records.whitelistEntries,
      getId,
    );
    records.paymentSessions = unionBy(records.paymentSessions, live.records.paymentSessions, getId);
    records.nearMatches = live.records.nearMatches;
  }

  return {
    records,
    checkedAt: isCacheNewer ? completeness.syncedAt : (live?.checkedAt ?? null),
    coversZone: (zoneId) => isCached(zoneId) || isCheckedLive(zoneId),
  };
}

/** Omits a zone that a live result, newer than the last sync, shows to be no longer the user's. */
function selectAssignedZones(zones: Zone[], { cached, live }: VehicleSources): Zone[] {
  if (!live || live.checkedAt < (cached?.completeness?.syncedAt ?? "")) return zones;
  return zones.filter(({ id }) => isZoneInScope(live.records.scopeZoneIds, id));
}

/** Adds the charges that the server did not have, or could not be asked for. */
function addOwnCharges(records: VehicleRecords, ownCharges: VehicleCharge[]): VehicleRecords {
  const isTruncated = records.chargeCount > records.charges.length;
  const oldestListedAt = records.charges.at(-1)?.issuedAt ?? "";
  const uncountedCharges = ownCharges.filter(
    ({ status, issuedAt }) =>
      !isTruncated || status === "queued_offline" || issuedAt > oldestListedAt,
  );
  const charges = unionBy(records.charges, uncountedCharges, (charge) => charge.id);
  return {
    ...records,
    charges: orderBy(charges, ["issuedAt"], ["desc"]),
    chargeCount: records.chargeCount + charges.length - records.charges.length,
  };
}

/** Derives the verdict and the advisories for `query` from `sources`. */
export function buildVehicleCheck(
  query: VehicleQuery,
  sources: VehicleSources,
  context: VehicleCheckContext,
): VehicleCheck {
  const { plate, zoneId, violationCodeId } = query;
  const zones = selectAssignedZones(context.zones, sources).filter(
    ({ id }) => zoneId === null || id === zoneId,
  );
  const zoneIds = zones.map(({ id }) => id);
  const { coversZone, ...selected } = mergeSources(sources, zoneIds);
  const ownCharges = context.ownCharges.filter((charge) => charge.plate === plate);
  const records = addOwnCharges(selected.records, ownCharges);

  // The server sends no records for a zone that is not the user's, so that zone is never complete.
  const isComplete = (ids: string[]): boolean => ids.length > 0 && ids.every(coversZone);
  const checkedAt = isComplete(zoneIds) ? selected.checkedAt : null;
  // A payment that started just before it reached the phone must count, though `nowMs` is older.
  const nowMs = Math.max(
    context.nowMs,
    sources.cached?.readAtMs ?? 0,
    selected.checkedAt ? Date.parse(selected.checkedAt) : 0,
  );

  function getVerdict(ids: string[]): Verdict {
    if (ids.some((id) => isAuthorised(records, id, nowMs))) return "authorised";
    return isComplete(ids) ? "not_authorised" : "unknown";
  }

  const zone = zones.find(({ id }) => id === zoneId) ?? null;
  const stayStatus = getStayStatus({ plate, zone, records }, context, nowMs);
  const violationCode = context.violationCodes.find(({ id }) => id === violationCodeId);

  return {
    ...query,
    ...stayStatus,
    verdict: getVerdict(zoneIds),
    zoneVerdicts: zones.map((userZone) => ({ zone: userZone, verdict: getVerdict([userZone.id]) })),
    isZoneUnassigned:
      zoneId !== null && zones.length === 0 && !isZoneInScope(records.scopeZoneIds, zoneId),
    advisories: findAdvisories({
      records,
      checkedAt,
      zone,
      freeParking: violationCode?.appliesAtAllTimes ? null : stayStatus.freeParking,
      violationCodeId,
      replacesChargeId: query.replacesChargeId,
      timeZone: context.timeZone,
      nowMs,
    }),
    records,
    source: sources.live && !sources.hasLiveCheckFailed ? "live" : "cached",
    checkedAt,
    nowMs,
  };
}
