import { and, eq, gte, isNull, lte, type SQL, sql } from "drizzle-orm";

import { OBSERVATION_EXPIRY_MINUTES } from "@shared/rules/observation";
import type { Charge } from "@shared/schemas/charges";
import type { Page } from "@shared/schemas/common";
import type { Observation } from "@shared/schemas/observations";

import { createKeyset } from "../../db/pagination";
import { getMissingRowError } from "../../db/requireRow";
import { charges, observations, violationCodes } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { defineStatement, type Placeholders, selectScoped } from "../../db/statements";
import { selectUserName } from "../accounts/userFields";
import { publishRecords } from "../sync/events/publish";

const PAGE_SIZE = 500;

const isLaterCharge = and(
  eq(charges.operatorId, observations.operatorId),
  eq(charges.plate, observations.plate),
  gte(charges.issuedAt, observations.startedAt),
);

/**
 * When the vehicle was marked gone or else charged. Charges are checked when reading, because one can
 * reach the server before the observation that it ends.
 */
const endTime: SQL<string | null> = sql`coalesce(${observations.endedAt},
  (select min(${charges.issuedAt}) from ${charges} where ${isLaterCharge}))`.mapWith(
  observations.endedAt,
);

/** Selects an `Observation` from `observations`, without a join. */
export const observationFields = {
  id: observations.id,
  agentId: observations.agentId,
  agentName: selectUserName(observations.agentId),
  plate: observations.plate,
  region: observations.region,
  zoneId: observations.zoneId,
  violationCodeId: observations.violationCodeId,
  lat: observations.lat,
  lng: observations.lng,
  startedAt: observations.startedAt,
  endedAt: endTime,
};

const expiryCutoff = sql`now() - make_interval(mins => ${OBSERVATION_EXPIRY_MINUTES})`;

const requiredDuration = sql`(
  select make_interval(mins => coalesce(${violationCodes.observationMinutes}, 0))
  from ${violationCodes} where ${violationCodes.id} = ${observations.violationCodeId})`;

/**
 * The observation has neither ended nor expired. The bound of 24 hours, which is the longest
 * `observationMinutes`, lets the index on `startedAt` apply.
 */
export const isActiveObservation = sql`(${endTime} is null
  and ${observations.startedAt} > ${expiryCutoff} - interval '24 hours'
  and ${observations.startedAt} + ${requiredDuration} > ${expiryCutoff})`;

export async function listActiveObservations(
  db: ScopedDatabase,
  cursor: string | undefined,
): Promise<Page<Observation>> {
  const keyset = createKeyset({
    columns: [observations.startedAt, observations.id],
    direction: "asc",
    pageSize: PAGE_SIZE,
    cursor,
  });
  const rows = await db
    .select(observationFields, observations, and(isActiveObservation, keyset.condition))
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  return keyset.toPage(rows, (observation) => [observation.startedAt, observation.id]);
}

type ChargedVehicle = Pick<Charge, "plate" | "issuedAt">;

const selectChargedObservations = defineStatement(
  "select_charged_observations",
  ({ plate, issuedAt }: Placeholders<ChargedVehicle>) =>
    selectScoped(
      observationFields,
      observations,
      and(
        eq(observations.plate, plate),
        lte(observations.startedAt, issuedAt),
        isNull(observations.endedAt),
        eq(endTime, issuedAt),
      ),
    ),
);

/** Publishes the observations that `charge` ends, in the transaction that inserts it. */
export async function publishChargedObservations(
  transaction: ScopedDatabase,
  charge: ChargedVehicle,
): Promise<void> {
  const items = await transaction.execute(selectChargedObservations, charge);
  await publishRecords(transaction, "observations", items);
}

export async function getObservation(db: ScopedDatabase, id: string): Promise<Observation> {
  const [observation] = await db.select(observationFields, observations, eq(observations.id, id));
  if (!observation) throw await getMissingRowError(db, observations, id);
  return observation;
}
