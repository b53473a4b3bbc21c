import { desc, type SQL, sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { pick } from "es-toolkit";

import { getPlateAffixes, matchPlateRecords } from "@shared/rules/nearMatch";
import { foldPlate } from "@shared/rules/plate";
import { vehicleChargeSchema, type VehicleRecords } from "@shared/schemas/vehicles";

import { aggregateJson } from "../../db/json";
import { getMissingRowError } from "../../db/requireRow";
import {
  charges,
  observations,
  paymentSessions,
  permits,
  whitelistEntries,
  zones,
} from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { defineStatement, scopeTable } from "../../db/statements";
import { isActiveObservation, observationFields } from "../observations/queries";
import {
  isListedPayment,
  isListedPermit,
  isListedWhitelistEntry,
} from "../sync/cachedLists/conditions";
import {
  paymentSessionFields,
  permitFields,
  whitelistEntryFields,
} from "../sync/cachedLists/fields";

export const MAX_LISTED_CHARGE_COUNT = 10;

const plateParameter = sql.placeholder("plate");
/** The subquery hides the value from the planner, which would otherwise plan every call again. */
const zoneIdParameter = sql`(select ${sql.placeholder("zoneId")}::uuid)`;

function hasFoldedPlate(table: { foldedPlate: PgColumn }): SQL {
  return sql`${table.foldedPlate} = ${sql.placeholder("foldedPlate")}`;
}

const selectZoneIds = sql`select ${zones.id} from ${scopeTable(zones)}`;
const searchedZoneIds = sql`case when ${zoneIdParameter} is null
  then array(${selectZoneIds}) else array[${zoneIdParameter}] end`;

const selectPermits = sql`select ${aggregateJson(permitFields)} from ${scopeTable(permits)}
  where ${hasFoldedPlate(permits)} and ${isListedPermit}`;

const selectWhitelistEntries = sql`select ${aggregateJson(whitelistEntryFields)}
  from ${scopeTable(whitelistEntries)}
  where ${hasFoldedPlate(whitelistEntries)} and ${isListedWhitelistEntry}`;

/** The second branch finds candidates for a mistyped plate, and `matchPlateRecords` decides. */
const selectPayments = sql`select ${aggregateJson(paymentSessionFields)} from (
    select * from ${scopeTable(paymentSessions)}
    where ${hasFoldedPlate(paymentSessions)} and ${isListedPayment}
    union all
    select * from ${scopeTable(paymentSessions)}
    where ${paymentSessions.zoneId} = any(${searchedZoneIds})
      and ${paymentSessions.paidUntil} > now() and ${paymentSessions.archivedAt} is null
      and (${paymentSessions.plate} like ${sql.placeholder("prefixPattern")}
        or ${paymentSessions.plate} like ${sql.placeholder("suffixPattern")})
      and not ${hasFoldedPlate(paymentSessions)}
  ) ${paymentSessions}`;

const fromPlateCharges = sql`from ${scopeTable(charges)} where ${charges.plate} = ${plateParameter}`;
const chargeFields = pick(charges, vehicleChargeSchema.keyof().options);
const newestFirst = desc(charges.issuedAt);

const selectCharges = sql`select ${aggregateJson(chargeFields, newestFirst)} from (
    select * ${fromPlateCharges}
    order by ${newestFirst} limit ${sql.raw(String(MAX_LISTED_CHARGE_COUNT))}
  ) ${charges}`;

const selectObservations = sql`select ${aggregateJson(observationFields)}
  from ${scopeTable(observations)}
  where ${observations.plate} = ${plateParameter} and ${isActiveObservation}`;

/** Returns no row when `zoneId` is outside the scope. */
const selectVehicle = defineStatement<Omit<VehicleRecords, "nearMatches">>(
  "select_vehicle",
  sql`select (${selectPermits}) as "permits",
      (${selectWhitelistEntries}) as "whitelistEntries",
      (${selectPayments}) as "paymentSessions",
      (${selectCharges}) as "charges",
      (select count(*)::int ${fromPlateCharges}) as "chargeCount",
      (${selectObservations}) as "observations"
    where ${zoneIdParameter} is null
      or exists (${selectZoneIds} where ${zones.id} = ${zoneIdParameter})`,
);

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
