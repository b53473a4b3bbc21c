import { and, desc, eq, gt, not, sql } from "drizzle-orm";

import { MINUTE_MS, toTimestamp } from "@shared/rules/time";
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_TTL_MINUTES } from "@shared/schemas/auth";

import { generateSignInCode, hashSecret } from "./secrets";
import { findUsableCode, planCode, type RecentCode } from "./signInLimits";
import { acquireExclusiveLock } from "../../db/advisoryLocks";
import { insertRow } from "../../db/rows";
import { type Audience, signInCodes } from "../../db/schema";
import { CURRENT_TIME } from "../../db/schema/columns";
import type { ScopedDatabase } from "../../db/ScopedDatabase";

export interface CodeRequester {
  userId: string;
  audience: Audience;
  addressHash: string;
}

interface IssuedCode {
  codeLength: number;
  /** Absent when an earlier email has the code to enter. */
  newCode?: { id: string; code: string };
}

/** `now()` is the transaction's start, which can precede the use of a code by the lock's last holder. */
const isUnexpired = gt(signInCodes.expiresAt, sql`clock_timestamp()`);
const isRecent = gt(signInCodes.expiresAt, sql`now() - interval '1 hour'`);

/** The lock keeps concurrent requests from exceeding a limit. */
async function lockRecentCodes(
  transaction: ScopedDatabase,
  { userId, audience, addressHash }: CodeRequester,
): Promise<RecentCode[]> {
  await acquireExclusiveLock(transaction, `sign_in:${userId}`);
  const fields = {
    id: signInCodes.id,
    codeHash: signInCodes.codeHash,
    codeLength: signInCodes.codeLength,
    attemptCount: signInCodes.attemptCount,
    isValid: sql<boolean>`${isUnexpired} and ${signInCodes.audience} = ${audience}`,
    isFromSameAddress: sql<boolean>`${signInCodes.addressHash} = ${addressHash}`,
  };
  return transaction
    .select(fields, signInCodes, and(eq(signInCodes.userId, userId), isRecent))
    .orderBy(desc(signInCodes.expiresAt));
}

export function issueSignInCode(db: ScopedDatabase, requester: CodeRequester): Promise<IssuedCode> {
  const { userId } = requester;
  return db.runTransaction(async (transaction) => {
    const { codeLength, isNewCode } = planCode(await lockRecentCodes(transaction, requester));
    if (!isNewCode) return { codeLength };

    await transaction.delete(signInCodes, and(eq(signInCodes.userId, userId), not(isRecent)));
    const code = generateSignInCode(codeLength);
    const id = await insertRow(transaction, signInCodes, {
      ...requester,
      codeLength,
      codeHash: hashSecret(userId + code),
      attemptCount: 0,
      expiresAt: toTimestamp(Date.now() + SIGN_IN_CODE_TTL_MINUTES * MINUTE_MS),
    });
    return { codeLength, newCode: { id, code } };
  });
}

/** Withdraws a code that could not be emailed. Attempts that were made at it still count. */
export async function withdrawSignInCode(db: ScopedDatabase, id: string): Promise<void> {
  await db.update(signInCodes, { expiresAt: CURRENT_TIME }, eq(signInCodes.id, id));
  await db.delete(signInCodes, and(eq(signInCodes.id, id), eq(signInCodes.attemptCount, 0)));
}

/** Expires the user's codes for `audience`, or for both audiences. */
export async function expireSignInCodes(
  db: ScopedDatabase,
  userId: string,
  audience?: Audience,
): Promise<void> {
  await db.update(
    signInCodes,
    { expiresAt: CURRENT_TIME },
    and(
      eq(signInCodes.userId, userId),
      audience && eq(signInCodes.audience, audience),
      isUnexpired,
    ),
  );
}

export function consumeSignInCode(
  db: ScopedDatabase,
  requester: CodeRequester,
  code: string,
): Promise<"accepted" | "incorrect" | "expired"> {
  const { userId, audience } = requester;
  return db.runTransaction(async (transaction) => {
    const storedCode = findUsableCode(await lockRecentCodes(transaction, requester), code.length);
    if (!storedCode) return "expired";

    if (storedCode.codeHash === hashSecret(userId + code)) {
      await expireSignInCodes(transaction, userId, audience);
      return "accepted";
    }
    if (code.length === SIGN_IN_CODE_LENGTH) {
      const attemptCount = storedCode.attemptCount + 1;
      await transaction.update(signInCodes, { attemptCount }, eq(signInCodes.id, storedCode.id));
    }
    return "incorrect";
  });
}
