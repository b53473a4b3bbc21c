import { and, gte, isNull, lt, type SQL, sql } from "drizzle-orm";
import { chunk, pick } from "es-toolkit";

import { isReviewable } from "@shared/rules/chargeState";
import { MINUTE_MS } from "@shared/rules/time";

import { lockAllPlates } from "./locks";
import { charges, reviews } from "../../../db/schema";
import type { ScopedDatabase } from "../../../db/ScopedDatabase";
import { defineStatement, type Placeholders, scopeOperatorId } from "../../../db/statements";
import {
  loadAuthorisationHistory,
  type ReceivedCharge,
  wasAuthorisedAtIssue,
} from "../../authorisations/authorisationHistory";
import { publishCases } from "../../charges/publishCharges";
import { matchChargeState } from "../../charges/stateCondition";

type CandidateCharge = ReceivedCharge & { id: string };

/** Bounds the parameters of one statement, and the time for which the event loop is blocked. */
export const BATCH_SIZE = 2000;

/** A charge's transaction takes milliseconds, so every charge older than this has committed. */
export const RECENT_CHARGE_AGE_MS = 5 * MINUTE_MS;
const RECENT_CHARGE_CUTOFF = sql`now() - ${RECENT_CHARGE_AGE_MS} * interval '1 millisecond'`;

const candidateFields = pick(charges, ["id", "plate", "zoneId", "issuedAt", "receivedAt"]);

const insertReviews = defineStatement(
  "insert_late_authorisation_reviews",
  ({
    chargeIds,
  }: Placeholders<{
    chargeIds: string[];
  }>) => sql`insert into ${reviews} (operator_id, charge_id, reason)
    select ${scopeOperatorId}, charge_id, 'late_authorisation'
    from unnest(${chargeIds}::uuid[]) charge_id
    on conflict do nothing`,
);

/** Lists the charges that match `condition` and have no override. */
function listCandidateCharges(
  db: ScopedDatabase,
  condition: SQL | undefined,
): Promise<CandidateCharge[]> {
  return db.select(
    candidateFields,
    charges,
    and(condition, isNull(charges.overrideReason), matchChargeState(isReviewable)),
  );
}

/** Returns the ids of the `candidates` whose vehicle was authorised when they were issued. */
async function selectAuthorisedChargeIds(
  db: ScopedDatabase,
  candidates: CandidateCharge[],
): Promise<string[]> {
  if (candidates.length === 0) return [];
  const history = await loadAuthorisationHistory(db, candidates);
  return candidates.filter((charge) => wasAuthorisedAtIssue(history, charge)).map(({ id }) => id);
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
    const chargeIdBatches: string[][] = [];

    // The older charges are nearly all of the work, and reading them needs no lock.
    for (const batch of chunk([...plateSet], BATCH_SIZE)) {
      const hasPlate = sql`${charges.plate} = any(${sql.param(batch)})`;
      const condition = and(hasPlate, isInPeriod, lt(charges.receivedAt, RECENT_CHARGE_CUTOFF));
      const olderCandidates = await listCandidateCharges(transaction, condition);
      chargeIdBatches.push(await selectAuthorisedChargeIds(transaction, olderCandidates));
    }

    await lockAllPlates(transaction);
    const isRecent = gte(charges.receivedAt, RECENT_CHARGE_CUTOFF);
    const recentCharges = await listCandidateCharges(transaction, isRecent);
    const recentCandidates = recentCharges.filter(({ plate }) => plateSet.has(plate));
    chargeIdBatches.push(await selectAuthorisedChargeIds(transaction, recentCandidates));

    const chargeIds = chargeIdBatches.flat();
    await transaction.execute(insertReviews, { chargeIds });
    await publishCases(transaction, chargeIds);
  });
}
