import { and, eq, getTableColumns, sql } from "drizzle-orm";
import { omit } from "es-toolkit";

import { MAX_OBSERVATION_MS } from "@shared/rules/observation";
import type { Page } from "@shared/schemas/common";
import type { Observation } from "@shared/schemas/observations";

import { createKeyset } from "../../db/pagination";
import { getMissingRowError } from "../../db/requireRow";
import { observations, photos } from "../../db/schema";
import type { NewRow, ScopedDatabase } from "../../db/ScopedDatabase";
import { defineStatement, type Placeholders, selectScoped } from "../../db/statements";
import { selectUserName } from "../accounts/userFields";
import { selectCapturedPhotos } from "../photos/fields";
import { publishRecords } from "../sync/events/publish";

const PAGE_SIZE = 500;

/** Selects an `Observation` from `observations`, without a join. */
export const observationFields = {
  ...omit(getTableColumns(observations), ["operatorId", "payloadHash", "closedAt"]),
  agentName: selectUserName(observations.agentId),
  endedAt: observations.closedAt,
  photos: selectCapturedPhotos(eq(photos.observationId, observations.id)),
};

export const isActiveObservation = sql`(${observations.closedAt} is null
  and ${observations.startedAt} > now() - ${sql.raw(`interval '${MAX_OBSERVATION_MS} ms'`)})`;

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

const selectObservation = defineStatement(
  "select_observation",
  ({ id }: Placeholders<{ id: string }>) =>
    selectScoped(observationFields, observations, eq(observations.id, id)),
);

export async function getObservation(db: ScopedDatabase, id: string): Promise<Observation> {
  const [observation] = await db.execute(selectObservation, { id });
  if (!observation) throw await getMissingRowError(db, observations, id);
  return observation;
}

/** Saves `values` as the next version of the observation `id`, and publishes it. */
export async function updateObservation(
  transaction: ScopedDatabase,
  id: string,
  values: Partial<NewRow<typeof observations>> = {},
): Promise<void> {
  await transaction.update(
    observations,
    { ...values, version: sql`${observations.version} + 1` },
    eq(observations.id, id),
  );
  await publishRecords(transaction, "observations", [await getObservation(transaction, id)]);
}
