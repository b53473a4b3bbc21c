import { desc, eq, type SQL, sql } from "drizzle-orm";
import { pick } from "es-toolkit";

import { getPlateAffixes, matchPlateRecords } from "@shared/rules/nearMatch";
import { foldPlate } from "@shared/rules/plate";
import { vehicleChargeSchema, type VehicleRecords } from "@shared/schemas/vehicles";

import { aggregateJson } from "../../db/json";
import { getMissingRowError } from "../../db/requireRow";
import {
  charges,
  checks,
  observations,
  paymentSessions,
  permits,
  whitelistEntries,
  zones,
} from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { defineStatement, type Placeholders, scopeTable } from "../../db/statements";
import { selectUserName } from "../accounts/userFields";
import { endsAfter } from "../authorisations/kinds";
import { isActiveObservation, observationFields } from "../observations/queries";
import {
  isListedPayment,
  isListedPermit,
  isListedWhitelistEntry,
} from "../authorisations/currentRecords";
import {
  paymentSessionFields,
  permitFields,
  whitelistEntryFields,
} from "../sync/cachedLists/fields";

export const MAX_LISTED_CHARGE_COUNT = 10;

type VehicleQuery = Placeholders<{
  plate: string;
  foldedPlate: string;
  prefixPattern: string;
  suffixPattern: string;
  zoneId: string | null;
}>;

const chargeFields = pick(charges, vehicleChargeSchema.keyof().options);
const newestFirst = desc(charges.issuedAt);
const sightingFields = {
  ...pick(checks, ["at", "zoneId", "agentId"]),
  agentName: selectUserName(checks.agentId),
};
const selectZoneIds = sql`select ${zones.id} from ${scopeTable(zones)}`;

/** The second branch finds candidates for a mistyped plate, and `matchPlateRecords` decides. */
function selectPayments(query: VehicleQuery, searchedZoneIds: SQL): SQL {
  const hasPlate = eq(paymentSessions.foldedPlate, query.foldedPlate);
  return sql`select ${aggregateJson(paymentSessionFields)} from (
      select * from ${scopeTable(paymentSessions)} where ${hasPlate} and ${isListedPayment}
      union all
      select * from ${scopeTable(paymentSessions)}
      where ${paymentSessions.zoneId} = any(${searchedZoneIds})
        and ${endsAfter(paymentSessions.paidUntil, sql`now()`)} and ${paymentSessions.archivedAt} is null
        and (${paymentSessions.plate} like ${query.prefixPattern}
          or ${paymentSessions.plate} like ${query.suffixPattern})
        and not ${hasPlate}
    ) ${paymentSessions}`;
}

/** Returns no row when `zoneId` is outside the scope. */
const selectVehicle = defineStatement("select_vehicle", (query: VehicleQuery) => {
  const { plate, foldedPlate } = query;
  // The subquery hides the value from the planner, which would otherwise plan every call again.
  const zoneId = sql`(select ${query.zoneId}::uuid)`;
  const searchedZoneIds = sql`case when ${zoneId} is null
    then array(${selectZoneIds}) else array[${zoneId}] end`;
  const fromPlateCharges = sql`from ${scopeTable(charges)} where ${charges.plate} = ${plate}`;

  return sql<Omit<VehicleRecords, "nearMatches">>`select
      (select ${aggregateJson(permitFields)} from ${scopeTable(permits)}
        where ${permits.foldedPlate} = ${foldedPlate} and ${isListedPermit}) as "permits",
      (select ${aggregateJson(whitelistEntryFields)} from ${scopeTable(whitelistEntries)}
        where ${whitelistEntries.foldedPlate} = ${foldedPlate}
          and ${isListedWhitelistEntry}) as "whitelistEntries",
      (${selectPayments(query, searchedZoneIds)}) as "paymentSessions",
      (select ${aggregateJson(chargeFields, newestFirst)} from (
        select * ${fromPlateCharges}
        order by ${newestFirst} limit ${sql.raw(String(MAX_LISTED_CHARGE_COUNT))}
      ) ${charges}) as "charges",
      (select count(*)::int ${fromPlateCharges}) as "chargeCount",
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
  const { prefix, suffix } = getPlateAffixes(plate);
  const [candidates] = await db.execute(selectVehicle, {
    plate,
    zoneId,
    foldedPlate: foldPlate(plate),
    prefixPattern: `${prefix}%`,
    suffixPattern: `%${suffix}`,
  });
  if (!candidates) throw await getMissingRowError(db, zones, String(zoneId));
  return { ...candidates, ...matchPlateRecords(candidates, plate, Date.now()) };
}
