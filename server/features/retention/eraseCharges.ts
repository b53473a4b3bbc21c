import { and, eq, inArray, notInArray, type SQL, sql } from "drizzle-orm";
import { mapAsync } from "es-toolkit";

import { toTimestamp } from "@shared/rules/time";

import { requireRow } from "../../db/requireRow";
import { countRows, getIds } from "../../db/rows";
import {
  chargeNotes,
  charges,
  disputes,
  disputeStatements,
  emails,
  flags,
  observations,
  photos,
  reviews,
} from "../../db/schema";
import { CURRENT_TIME } from "../../db/schema/columns";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { listWithCorrections } from "../charges/chargePhotos";
import { ERASED_PLATE, isUnerasedCharge } from "../charges/conditions";
import { publishCases } from "../charges/publishCharges";
import { updateObservation } from "../observations/queries";
import { deletePhotos, type PhotoContext } from "../photos/service";
import { updateFlags } from "../queue/queries";

const ERASED_TEXT = "Erased";

/** The time, zone, issuer, violation, amount and status stay, because reports total them. */
const ERASED_VALUES = {
  erasedAt: CURRENT_TIME,
  plate: ERASED_PLATE,
  make: ERASED_TEXT,
  model: null,
  registrationExpiry: null,
  vinSuffix: null,
  location: null,
  lat: 0,
  lng: 0,
  notes: null,
  overrideReason: null,
  cancellationNote: null,
  observationId: null,
};

async function eraseCases(transaction: ScopedDatabase, chargeIds: string[]): Promise<void> {
  const disputeIds = transaction.select(
    { id: disputes.id },
    disputes,
    inArray(disputes.chargeId, chargeIds),
  );
  await transaction.delete(disputeStatements, inArray(disputeStatements.disputeId, disputeIds));
  for (const table of [disputes, reviews, chargeNotes, emails]) {
    await transaction.delete(table, inArray(table.chargeId, chargeIds));
  }
}

/** Erases and closes the observations that satisfy `condition`. */
export async function eraseObservations(context: PhotoContext, condition: SQL): Promise<void> {
  for (const { id } of await context.db.select({ id: observations.id }, observations, condition)) {
    await deletePhotos(context, eq(photos.observationId, id));
    await updateObservation(context.db, id, {
      plate: ERASED_PLATE,
      lat: 0,
      lng: 0,
      closedAt: toTimestamp(Date.now()),
    });
  }
}

/** Erases the resolved flags that satisfy `condition`. */
export async function eraseFlags(transaction: ScopedDatabase, condition: SQL): Promise<void> {
  const values = {
    plate: ERASED_PLATE,
    reason: ERASED_TEXT,
    outcomeReason: null,
    lat: null,
    lng: null,
  };
  await updateFlags(transaction, values, condition);
}

async function listCorrectionChain(db: ScopedDatabase, id: string): Promise<string[]> {
  const { replacesChargeId } = await requireRow(db, charges, id);
  const isOriginalStored =
    replacesChargeId && (await countRows(db, charges, eq(charges.id, replacesChargeId))) > 0;
  return [
    ...(await listWithCorrections(db, id)),
    ...(isOriginalStored ? await listCorrectionChain(db, replacesChargeId) : []),
  ];
}

/** Removes what identifies the vehicle or the motorist from the charges that match `condition`. */
export function eraseCharges(
  { db, photoStorage }: PhotoContext,
  condition: SQL | undefined,
): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const selectIds = async (): Promise<string[]> =>
      getIds(
        await transaction
          .select({ id: charges.id }, charges, condition)
          .orderBy(charges.id)
          .for("update"),
      );
    // The second query sees a dispute that committed while the first waited for its lock.
    await selectIds();
    const ids = await selectIds();
    const context = { db: transaction, photoStorage };
    const observationIds = transaction.select(
      { id: charges.observationId },
      charges,
      inArray(charges.id, ids),
    );
    const keptCharges = sql`from ${charges} where ${and(eq(charges.operatorId, db.scope.operatorId), isUnerasedCharge, notInArray(charges.id, ids))}`;
    // A correction and its original share evidence, which stays while either does.
    const corrections = sql`${keptCharges} and ${inArray(charges.id, (await mapAsync(ids, (id) => listCorrectionChain(transaction, id), { concurrency: 1 })).flat())}`;
    const ownPhotoIds = transaction.select(
      { id: sql`unnest(${charges.photoIds})` },
      charges,
      inArray(charges.id, ids),
    );

    await eraseFlags(transaction, inArray(flags.chargeId, ids));
    await eraseCases(transaction, ids);
    await eraseObservations(
      context,
      sql`${inArray(observations.id, observationIds)} and not exists (select ${corrections} and ${charges.observationId} = ${observations.id})`,
    );
    await deletePhotos(
      context,
      sql`(${inArray(photos.chargeId, ids)} or ${photos.id} = any(array${ownPhotoIds})) and not exists (select ${corrections} and ${photos.id} = any(${charges.photoIds}))`,
    );
    await transaction.update(charges, ERASED_VALUES, inArray(charges.id, ids));
    await publishCases(transaction, ids);
  });
}
