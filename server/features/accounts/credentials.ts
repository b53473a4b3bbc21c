import { and, eq, lt, sql } from "drizzle-orm";

import type { Profile } from "@shared/schemas/accounts";

import { canUseClient } from "./principals";
import { userFields } from "./userFields";
import type { Database } from "../../db/database";
import { getMissingRowError } from "../../db/requireRow";
import { type Audience, sessions, users } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { getOperator } from "../operators/queries";

interface Account {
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
