import { desc, sql } from "drizzle-orm";
import { pick } from "es-toolkit";

import { matchPlateRecords } from "@shared/rules/nearMatch";
import { vehicleChargeSchema, type VehicleRecords } from "@shared/schemas/vehicles";

import { aggregateJson } from "../../db/json";
import { getMissingRowError } from "../../db/requireRow";
import { charges, checks, observations, zones } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import {
  defineStatement,
  type Placeholders,
  scopeOperatorId,
  scopeTable,
} from "../../db/statements";
import { selectUserName } from "../accounts/userFields";
import {
  getPlatePatterns,
  type PlatePatterns,
  selectCandidateRecords,
} from "../authorisations/currentRecords";
import { isOverdue, isUnerasedCharge } from "../charges/conditions";
import { isActiveObservation, observationFields } from "../observations/queries";

export const MAX_LISTED_CHARGE_COUNT = 10;

type VehicleQuery = Placeholders<PlatePatterns & { plate: string; zoneId: string | null }>;

const chargeFields = pick(charges, vehicleChargeSchema.keyof().options);
const newestFirst = desc(charges.issuedAt);
const sightingFields = {
  ...pick(checks, ["at", "zoneId", "agentId"]),
  agentName: selectUserName(checks.agentId),
};
const selectZoneIds = sql`select ${zones.id} from ${scopeTable(zones)}`;

/** Returns no row when `zoneId` is outside the scope. */
const selectVehicle = defineStatement("select_vehicle", (query: VehicleQuery) => {
  const { plate } = query;
  // The subquery hides the value from the planner, which would otherwise plan every call again.
  const zoneId = sql`(select ${query.zoneId}::uuid)`;
  const searchedZoneIds = sql`case when ${zoneId} is null
    then array(${selectZoneIds}) else array[${zoneId}] end`;
  const fromPlateCharges = sql`from ${scopeTable(charges)} where ${charges.plate} = ${plate} and ${isUnerasedCharge}`;

  return sql<Omit<VehicleRecords, "nearMatches" | "scopeZoneIds">>`select
      ${selectCandidateRecords(query, searchedZoneIds)},
      (select ${aggregateJson(chargeFields, newestFirst)} from (
        select * ${fromPlateCharges}
        order by ${newestFirst} limit ${sql.raw(String(MAX_LISTED_CHARGE_COUNT))}
      ) ${charges}) as "charges",
      (select count(*)::int ${fromPlateCharges}) as "chargeCount",
      (select count(*)::int from ${charges} where ${charges.operatorId} = ${scopeOperatorId}
        and ${charges.plate} = ${plate} and ${isOverdue}) as "overdueCount",
      (select ${aggregateJson(sightingFields, desc(checks.at))} from (
        select * from ${scopeTable(checks)} where ${checks.plate} = ${plate}
        order by ${desc(checks.at)} limit 2
      ) ${checks}) as "sightings",
      (select ${aggregateJson(observationFields)} from ${scopeTable(observations)}
        where ${observations.plate} = ${plate} and ${isActiveObservation}) as "observations"
    where ${zoneId} is null or exists (${selectZoneIds} where ${zones.id} = ${zoneId})`;
});

/**
 * Returns the records of the normalised `plate`. A `zoneId` that is not the user's is an error,
 * because an empty result would read as "not authorised" on a phone that still lists the zone.
 */
export async function getVehicleRecords(
  db: ScopedDatabase,
  plate: string,
  zoneId: string | null,
): Promise<VehicleRecords> {
  const [candidates] = await db.execute(selectVehicle, {
    plate,
    zoneId,
    ...getPlatePatterns(plate),
  });
  if (!candidates) throw await getMissingRowError(db, zones, String(zoneId));
  return {
    ...candidates,
    ...matchPlateRecords(candidates, plate, Date.now()),
    scopeZoneIds: db.scope.officer?.zoneIds ?? null,
  };
}
