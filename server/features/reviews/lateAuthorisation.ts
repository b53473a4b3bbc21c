import { and, gte, isNull, lt, ne, type SQL, sql } from "drizzle-orm";
import { chunk, uniq } from "es-toolkit";

import { isAuthorised } from "@shared/rules/authorisation";
import type { ChargeNotice } from "@shared/schemas/charges";

import { loadAuthorisationHistory } from "./authorisationHistory";
import { lockAllPlates } from "./locks";
import { charges, reviews } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";

type CandidateCharge = Pick<ChargeNotice, "id" | "plate" | "zoneId" | "issuedAt">;

/** Bounds the parameters of one statement, and the time for which the event loop is blocked. */
const BATCH_SIZE = 2000;

/** A charge's transaction takes milliseconds, so every charge received before this has committed. */
const RECENT_CHARGE_CUTOFF = sql`now() - interval '5 minutes'`;

/** Lists the charges that match `condition` and have no override, oldest first. */
function listCandidateCharges(
  db: ScopedDatabase,
  condition: SQL | undefined,
): Promise<CandidateCharge[]> {
  return db
    .select(
      { id: charges.id, plate: charges.plate, zoneId: charges.zoneId, issuedAt: charges.issuedAt },
      charges,
      and(condition, isNull(charges.overrideReason), ne(charges.status, "cancelled")),
    )
    .orderBy(charges.issuedAt, charges.id);
}

async function reviewAuthorisedCharges(
  db: ScopedDatabase,
  candidates: CandidateCharge[],
): Promise<void> {
  const [oldestCharge] = candidates;
  if (!oldestCharge) return;

  const plates = uniq(candidates.map(({ plate }) => plate));
  const history = await loadAuthorisationHistory(db, plates, oldestCharge.issuedAt);
  const newReviews = candidates
    .filter(({ plate, zoneId, issuedAt }) => {
      const issuedAtMs = Date.parse(issuedAt);
      return isAuthorised(history.getRecords(plate, issuedAtMs), zoneId, issuedAtMs);
    })
    .map(({ id }) => ({ chargeId: id, reason: "late_authorisation" as const }));

  for (const batch of chunk(newReviews, BATCH_SIZE)) {
    await db.insert(reviews, batch).onConflictDoNothing();
  }
}

/**
 * Opens a review for each charge of `plates` whose vehicle turns out to have been authorised. Call
 * it last in the transaction that writes permits, whitelist entries or payments: new charges wait
 * from its return until that transaction commits.
 *
 * `earliestStart` is a time before which none of the new records is valid. It saves a frequent
 * caller from checking each plate's whole history.
 */
export async function openLateAuthorisationReviews(
  db: ScopedDatabase,
  plates: string[],
  earliestStart?: string,
): Promise<void> {
  if (plates.length === 0) return;
  const plateSet = new Set(plates);
  const isInPeriod = earliestStart ? gte(charges.issuedAt, earliestStart) : undefined;

  await db.runTransaction(async (transaction) => {
    // The older charges are nearly all of the work, and need no lock.
    for (const batch of chunk([...plateSet], BATCH_SIZE)) {
      const hasPlate = sql`${charges.plate} = any(${sql.param(batch)})`;
      const condition = and(hasPlate, isInPeriod, lt(charges.receivedAt, RECENT_CHARGE_CUTOFF));
      await reviewAuthorisedCharges(
        transaction,
        await listCandidateCharges(transaction, condition),
      );
    }

    await lockAllPlates(transaction);
    const isRecent = gte(charges.receivedAt, RECENT_CHARGE_CUTOFF);
    const recentCharges = await listCandidateCharges(transaction, isRecent);
    await reviewAuthorisedCharges(
      transaction,
      recentCharges.filter(({ plate }) => plateSet.has(plate)),
    );
  });
}
