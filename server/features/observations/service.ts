import { and, eq, getTableColumns, gt, isNull, sql } from "drizzle-orm";
import { differenceWith, isEqual, union } from "es-toolkit";

import { hasEndedBy } from "@shared/rules/chargeSources";
import { MAX_OBSERVATION_MS, OBSERVATION_PHOTO_RETENTION_HOURS } from "@shared/rules/observation";
import { HOUR_MS, toTimestamp } from "@shared/rules/time";
import { MAX_PHOTO_COUNT } from "@shared/schemas/charges";
import type { EndpointRequest } from "@shared/schemas/endpoint";
import type {
  createObservationEndpoint,
  Observation,
  ValvePositions,
} from "@shared/schemas/observations";

import { deriveEnds } from "./deriveEnds";
import { getObservation, updateObservation } from "./queries";
import { insertOnce } from "../../db/insertOnce";
import { requireRow } from "../../db/requireRow";
import { getIds } from "../../db/rows";
import { charges, observations, photos } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { defineStatement, type Placeholders, selectScoped } from "../../db/statements";
import { createFieldError } from "../../http/HttpError";
import type { ScheduledJob } from "../../jobs/job";
import { lockPlate } from "../cases/reviews/locks";
import { openReview } from "../cases/reviews/openReview";
import { deletePhotos, type PhotoContext, type PhotoUpload, storePhoto } from "../photos/service";
import { publishRecords } from "../sync/events/publish";

/** Phones that were offline can each add `MAX_PHOTO_COUNT` photos to one observation. */
const MAX_STORED_PHOTO_COUNT = 3 * MAX_PHOTO_COUNT;

type NewObservation = EndpointRequest<typeof createObservationEndpoint>["body"] & {
  agentId: string;
};

const selectPlateObservations = defineStatement(
  "select_plate_observations",
  ({ plate, since }: Placeholders<{ plate: string; since: string }>) =>
    selectScoped(
      getTableColumns(observations),
      observations,
      and(eq(observations.plate, plate), gt(observations.startedAt, since)),
    ),
);

/**
 * Call it after storing or cancelling a charge of `plate`, or changing one of its observations.
 * `at` is that record's time. The caller holds `lockPlate`.
 */
export async function updateObservationEnds(
  transaction: ScopedDatabase,
  plate: string,
  at: string,
): Promise<void> {
  const firstAffectedAt = toTimestamp(Date.parse(at) - MAX_OBSERVATION_MS);
  // An affected observation can be the duplicate of one that is a day older still.
  const since = toTimestamp(Date.parse(firstAffectedAt) - MAX_OBSERVATION_MS);
  const rows = await transaction.execute(selectPlateObservations, { plate, since });
  if (rows.length === 0) return;

  const plateCharges = await transaction.select(
    getTableColumns(charges),
    charges,
    and(eq(charges.plate, plate), gt(charges.issuedAt, since)),
  );
  const changedRows = differenceWith(deriveEnds(rows, plateCharges), rows, isEqual);
  for (const { id, endedAt, closedAt } of changedRows.filter(
    (row) => row.startedAt > firstAffectedAt,
  )) {
    await updateObservation(transaction, id, { endedAt, closedAt });
    for (const charge of plateCharges) {
      if (charge.observationId === id && hasEndedBy({ endedAt }, charge.issuedAt)) {
        await openReview(transaction, charge.id, "observation_ended");
      }
    }
  }
}

/** Returns whether this was the observation's first write. */
export function insertObservation(
  db: ScopedDatabase,
  observation: NewObservation,
): Promise<boolean> {
  return db.runTransaction(async (transaction) => {
    await lockPlate(transaction, observation.plate);
    if (!(await insertOnce(transaction, observations, observation))) return false;
    await updateObservationEnds(transaction, observation.plate, observation.startedAt);
    await publishRecords(transaction, "observations", [
      await getObservation(transaction, observation.id),
    ]);
    return true;
  });
}

/** The first `endedAt` is kept, so a replay or a second agent's request does not change it. */
export function markVehicleGone(
  db: ScopedDatabase,
  { id, plate, startedAt }: Pick<Observation, "id" | "plate" | "startedAt">,
  endedAt: string,
): Promise<void> {
  return db.runTransaction(async (transaction) => {
    await lockPlate(transaction, plate);
    const isUnmarked = and(eq(observations.id, id), isNull(observations.endedAt));
    // Clearing `closedAt` makes the row differ from its derived form, which is then saved.
    await transaction.update(observations, { endedAt, closedAt: null }, isUnmarked);
    await updateObservationEnds(transaction, plate, startedAt);
  });
}

export function recordValves(
  db: ScopedDatabase,
  { id, plate }: Observation,
  valves: ValvePositions,
): Promise<void> {
  return db.runTransaction(async (transaction) => {
    await lockPlate(transaction, plate);
    const stored = await requireRow(transaction, observations, id);
    if (!stored.valves || stored.valves.at < valves.at) {
      await updateObservation(transaction, id, { valves });
    }
  });
}

/** Returns whether this was the photo's first write. */
export async function storeObservationPhoto(
  context: PhotoContext,
  observation: Observation,
  upload: PhotoUpload,
): Promise<boolean> {
  if (union(getIds(observation.photos), [upload.id]).length > MAX_STORED_PHOTO_COUNT) {
    throw createFieldError({
      id: `Expected at most ${MAX_STORED_PHOTO_COUNT} photos of an observation`,
    });
  }
  const { isFirstWrite } = await storePhoto(
    context,
    { observationId: observation.id },
    upload,
    (transaction) => updateObservation(transaction, observation.id),
  );
  return isFirstWrite;
}

export const deleteUncitedPhotosJob: ScheduledJob = {
  name: "delete_uncited_observation_photos",
  schedule: "25 * * * *",
  runJob: (context) => {
    const cutoff = toTimestamp(Date.now() - OBSERVATION_PHOTO_RETENTION_HOURS * HOUR_MS);
    return deletePhotos(
      context,
      sql`${photos.observationId} is not null and ${photos.receivedAt} < ${cutoff} and not exists (
        select from ${observations} join ${charges} using (operator_id, plate)
        where ${observations.id} = ${photos.observationId} and ${charges.observationId} = ${observations.id})`,
    );
  },
};
