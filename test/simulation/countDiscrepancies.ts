import { hash } from "node:crypto";

import { inArray, isNotNull, notInArray, or } from "drizzle-orm";
import { compact, difference, keyBy, uniq } from "es-toolkit";

import {
  activityEvents,
  chargeNotes,
  chargePrints,
  charges,
  checks,
  flags,
  observations,
  photos,
  serviceRecords,
  sweepPins,
} from "@server/db/schema";
import type { ScopedDatabase } from "@server/db/ScopedDatabase";
import { chargeFields } from "@server/features/charges/fields";
import type { PhotoStorage } from "@server/features/photos/photoStorage";
import { shiftEventSchema } from "@shared/schemas/shifts";

import type { Job } from "./workload";

export const NO_DISCREPANCIES = {
  lostRecords: 0,
  duplicatedRecords: 0,
  lostActivityEvents: 0,
  duplicatedActivityEvents: 0,
  wrongPhotoHashes: 0,
  wrongPrintCounts: 0,
  wrongReviewCounts: 0,
  wrongStatuses: 0,
};

const SHIFT_EVENT_TYPES = shiftEventSchema.shape.type.options;
const NAMES_WITH_EVENTS = ["charge", "print", "pin", "service"];
const RECORD_NAMES = [...NAMES_WITH_EVENTS, "note", "observation", "shiftEvent"];

/** Lists the ids of the resolved flags, and of the records of `entityNames`, that `jobs` wrote. */
function listExpectedIds(jobs: Job[], entityNames: string[]): string[] {
  const recordIds = jobs
    .flatMap((job) => job.writes)
    .filter(({ entity }) => entityNames.includes(entity.name))
    .map(({ payload }) => payload.id);
  return [
    ...recordIds,
    ...jobs.map((job) => job.releasedFlag.id),
    ...uniq(compact(jobs.map((job) => job.queueItemId))),
  ];
}

async function listStoredIds(db: ScopedDatabase): Promise<string[]> {
  const rowLists = await Promise.all([
    ...[charges, chargePrints, sweepPins, serviceRecords, chargeNotes, checks].map((table) =>
      db.select({ id: table.id }, table),
    ),
    db.select(
      { id: activityEvents.id },
      activityEvents,
      inArray(activityEvents.type, SHIFT_EVENT_TYPES),
    ),
    db.select({ id: observations.id }, observations, isNotNull(observations.valves)),
    db.select(
      { id: flags.id },
      flags,
      or(isNotNull(flags.chargeId), isNotNull(flags.outcomeReason)),
    ),
  ]);
  return rowLists.flat().map(({ id }) => id);
}

function compareIds(
  expectedIds: string[],
  actualIds: (string | null)[],
): { lost: number; duplicated: number } {
  const lost = difference(expectedIds, actualIds).length;
  return { lost, duplicated: actualIds.length - (expectedIds.length - lost) };
}

/** Compares each photo on the phones with the server's recorded digest and with its file. */
async function countWrongPhotos(
  db: ScopedDatabase,
  photoStorage: PhotoStorage,
  jobs: Job[],
): Promise<number> {
  const { id, sha256, remoteKey } = photos;
  const rowsById = keyBy(await db.select({ id, sha256, remoteKey }, photos), (row) => row.id);

  let wrongPhotoCount = 0;
  for (const [photoId, content] of jobs.flatMap((job) => [...job.photos])) {
    const row = rowsById[photoId];
    const storedContent = row && (await photoStorage.readPhoto(row.remoteKey));
    if (row?.sha256 !== hash("sha256", content) || !storedContent?.equals(content)) {
      wrongPhotoCount++;
    }
  }
  return wrongPhotoCount;
}

/** Compares what the phones recorded with what the server holds. */
export async function countDiscrepancies(
  db: ScopedDatabase,
  photoStorage: PhotoStorage,
  jobs: Job[],
): Promise<typeof NO_DISCREPANCIES> {
  // A release has no event if a retry lets its flag's resolution overtake it.
  const eventRows = await db.select(
    { refId: activityEvents.refId },
    activityEvents,
    notInArray(activityEvents.type, ["release", ...SHIFT_EVENT_TYPES]),
  );
  const records = compareIds(
    [...listExpectedIds(jobs, RECORD_NAMES), ...jobs.map((job) => job.check.id)],
    await listStoredIds(db),
  );
  const events = compareIds(
    listExpectedIds(jobs, NAMES_WITH_EVENTS),
    eventRows.map(({ refId }) => refId),
  );
  const chargesById = keyBy(await db.select(chargeFields, charges), (charge) => charge.id);

  return {
    lostRecords: records.lost,
    duplicatedRecords: records.duplicated,
    lostActivityEvents: events.lost,
    duplicatedActivityEvents: events.duplicated,
    wrongPhotoHashes: await countWrongPhotos(db, photoStorage, jobs),
    wrongStatuses: jobs.filter(
      (job) => (chargesById[job.notice.id]?.status === "cancelled") !== job.hasCorrection,
    ).length,
    wrongReviewCounts: jobs.filter(
      (job) => chargesById[job.notice.id]?.reviews.length !== (job.hasCorrection ? 0 : 1),
    ).length,
    wrongPrintCounts: jobs.filter(
      (job) => chargesById[job.notice.id]?.printCount !== job.printCount,
    ).length,
  };
}
