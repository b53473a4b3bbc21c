import { and, eq, gt, lt, sql } from "drizzle-orm";

import type { Profile } from "@shared/schemas/accounts";

import { canUseClient } from "./principals";
import { userFields } from "./userFields";
import type { Database } from "../../db/database";
import { getMissingRowError } from "../../db/requireRow";
import { type Audience, sessions, signInCodes, users } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { getOperator } from "../operators/queries";

export const MAX_CODE_ATTEMPT_COUNT = 5;

export interface Account {
  userId: string;
  operatorId: string;
}

export async function findAccount(
  database: Database,
  email: string,
  audience: Audience,
): Promise<Account | undefined> {
  const [account] = await database
    .select({ userId: users.id, operatorId: users.operatorId })
    .from(users)
    .where(and(eq(users.email, email), canUseClient(audience)));
  return account;
}

/** Stores the user's code, replacing any earlier one. */
export async function saveSignInCode(
  database: Database,
  code: Omit<typeof signInCodes.$inferInsert, "attemptCount">,
): Promise<void> {
  const row = { ...code, attemptCount: 0 };
  await database
    .insert(signInCodes)
    .values(row)
    .onConflictDoUpdate({ target: [signInCodes.userId, signInCodes.audience], set: row });
}

/**
 * Counts an attempt and deletes the code if `codeHash` matches. The count comes first, in one
 * statement, so that concurrent guesses cannot exceed `MAX_CODE_ATTEMPT_COUNT`.
 */
export async function consumeSignInCode(
  database: Database,
  { userId, audience, codeHash }: { userId: string; audience: Audience; codeHash: string },
): Promise<"accepted" | "incorrect" | "expired"> {
  const isUsersCode = and(eq(signInCodes.userId, userId), eq(signInCodes.audience, audience));
  const isUsable = and(
    gt(signInCodes.expiresAt, sql`now()`),
    lt(signInCodes.attemptCount, MAX_CODE_ATTEMPT_COUNT),
  );
  const attempt = await database
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(and(isUsersCode, isUsable));
  if (attempt.rowCount === 0) return "expired";

  const deletion = await database
    .delete(signInCodes)
    .where(and(isUsersCode, eq(signInCodes.codeHash, codeHash)));
  return deletion.rowCount === 1 ? "accepted" : "incorrect";
}

export async function deleteSession(db: ScopedDatabase, sessionId: string): Promise<void> {
  await db.delete(sessions, eq(sessions.id, sessionId));
}

export async function deleteExpiredSessions(db: ScopedDatabase, userId: string): Promise<void> {
  await db.delete(sessions, and(eq(sessions.userId, userId), lt(sessions.expiresAt, sql`now()`)));
}

export async function getProfile(
  db: ScopedDatabase,
  userId: string,
  publicUrl: string,
): Promise<Profile> {
  const [user] = await db.select(userFields, users, eq(users.id, userId));
  if (!user) throw await getMissingRowError(db, users, userId);
  return { user, operator: await getOperator(db, publicUrl) };
}
