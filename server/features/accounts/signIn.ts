import type { Request } from "express";

import { DAY_MS, HOUR_MS, MINUTE_MS, toTimestamp } from "@shared/rules/time";
import type { Profile } from "@shared/schemas/accounts";
import { SIGN_IN_CODE_TTL_MINUTES, type SignInCredentials } from "@shared/schemas/auth";

import {
  type Account,
  consumeSignInCode,
  deleteExpiredSessions,
  findAccount,
  getProfile,
  saveSignInCode,
} from "./credentials";
import { generateSignInCode, generateToken, hashSecret } from "./secrets";
import type { Database } from "../../db/database";
import { type Audience, sessions } from "../../db/schema";
import { type ScopedDatabase, scopeToOperator } from "../../db/ScopedDatabase";
import type { Dependencies } from "../../dependencies";
import { HttpError } from "../../http/HttpError";
import type { RateLimit } from "../../http/rateLimiter";
import { sendRequiredEmail } from "../../mail/sendRequiredEmail";

export const SESSION_TTL_MS: Record<Audience, number> = {
  phone: 30 * DAY_MS,
  console: 12 * HOUR_MS,
};

/** Lets 200 officers on one network each make five requests at the start of a shift. */
const ADDRESS_LIMIT: RateLimit = {
  name: "sign_in_address",
  maxRequestCount: 1000,
  windowMs: 10 * MINUTE_MS,
};

export const CODES_PER_ACCOUNT_LIMIT: RateLimit = {
  name: "sign_in_account",
  maxRequestCount: 10,
  windowMs: HOUR_MS,
};

/** The part of a public route's context that sign-in uses. */
type SignInContext = Omit<Dependencies, "database"> & {
  unscopedDatabase: Database;
  request: Request;
};

async function requireAccount(
  { unscopedDatabase, rateLimiter, request }: SignInContext,
  email: string,
  audience: Audience,
): Promise<Account> {
  await rateLimiter.countRequest(ADDRESS_LIMIT, String(request.ip));
  const account = await findAccount(unscopedDatabase, email, audience);
  if (account) return account;
  throw new HttpError(403, "account_not_set_up", `email has no active ${audience} account`);
}

export async function sendSignInCode(
  context: SignInContext,
  email: string,
  audience: Audience,
): Promise<void> {
  const { userId } = await requireAccount(context, email, audience);
  await context.rateLimiter.countRequest(CODES_PER_ACCOUNT_LIMIT, userId);

  const code = generateSignInCode();
  await saveSignInCode(context.unscopedDatabase, {
    userId,
    audience,
    codeHash: hashSecret(userId + code),
    expiresAt: toTimestamp(Date.now() + SIGN_IN_CODE_TTL_MINUTES * MINUTE_MS),
  });

  await sendRequiredEmail(context, {
    to: email,
    subject: "Your Kerbline sign-in code",
    highlight: code,
    paragraphs: [
      `Enter this code to sign in. It works once, within ${SIGN_IN_CODE_TTL_MINUTES} minutes.`,
      "If you did not ask for it, you can ignore this email.",
    ],
  });
}

/** Creates a session and returns its token, which the server cannot recover afterwards. */
export async function createSession(
  db: ScopedDatabase,
  userId: string,
  audience: Audience,
): Promise<string> {
  const token = generateToken();
  const expiresAt = toTimestamp(Date.now() + SESSION_TTL_MS[audience]);
  await db.insert(sessions, { userId, audience, tokenHash: hashSecret(token), expiresAt });
  return token;
}

export async function verifySignInCode(
  context: SignInContext,
  { email, code }: SignInCredentials,
  audience: Audience,
): Promise<Profile & { token: string }> {
  const { userId, operatorId } = await requireAccount(context, email, audience);

  const codeHash = hashSecret(userId + code);
  const result = await consumeSignInCode(context.unscopedDatabase, { userId, audience, codeHash });
  if (result === "incorrect") throw new HttpError(401, "code_incorrect", "code is not correct");
  if (result === "expired") {
    throw new HttpError(
      401,
      "code_expired",
      "code has expired, was used, or had too many attempts",
    );
  }

  const db = scopeToOperator(context.unscopedDatabase, operatorId);
  await deleteExpiredSessions(db, userId);
  const token = await createSession(db, userId, audience);
  return { token, ...(await getProfile(db, userId, context.config.PUBLIC_URL)) };
}
