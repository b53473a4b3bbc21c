import { and, eq, gte, sql } from "drizzle-orm";

import { OBSERVATION_EXPIRY_MINUTES } from "@shared/rules/observation";
import type { Page } from "@shared/schemas/common";
import type { Observation } from "@shared/schemas/observations";

import { createKeyset } from "../../db/pagination";
import { charges, observations, violationCodes } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { selectUserName } from "../accounts/userFields";

const PAGE_SIZE = 500;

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
  endedAt: observations.endedAt,
};

const expiryCutoff = sql`now() - make_interval(mins => ${OBSERVATION_EXPIRY_MINUTES})`;

const requiredDuration = sql`(
  select make_interval(mins => coalesce(${violationCodes.observationMinutes}, 0))
  from ${violationCodes} where ${violationCodes.id} = ${observations.violationCodeId})`;

const isLaterCharge = and(
  eq(charges.operatorId, observations.operatorId),
  eq(charges.plate, observations.plate),
  gte(charges.issuedAt, observations.startedAt),
);

/**
 * The vehicle is neither gone nor charged, and the observation has not expired. Charges are checked
 * when reading, because one can reach the server before the observation that it ends. The bound of
 * 24 hours, which is the longest `observationMinutes`, lets the index on `startedAt` apply.
 */
export const isActiveObservation = sql`(${observations.endedAt} is null
  and ${observations.startedAt} > ${expiryCutoff} - interval '24 hours'
  and ${observations.startedAt} + ${requiredDuration} > ${expiryCutoff}
  and not exists (select from ${charges} where ${isLaterCharge}))`;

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
