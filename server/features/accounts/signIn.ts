import { eq } from "drizzle-orm";
import { compact } from "es-toolkit";
import type { Request } from "express";

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, toTimestamp } from "@shared/rules/time";
import type { Profile } from "@shared/schemas/accounts";
import {
  LONG_SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_TTL_MINUTES,
  type SignInCredentials,
} from "@shared/schemas/auth";

import { deleteExpiredSessions, findAccount, getProfile } from "./credentials";
import { generateToken, hashSecret } from "./secrets";
import {
  type CodeRequester,
  consumeSignInCode,
  issueSignInCode,
  withdrawSignInCode,
} from "./signInCodes";
import type { Database } from "../../db/database";
import { type Audience, sessions, users } from "../../db/schema";
import { type ScopedDatabase, scopeToOperator } from "../../db/ScopedDatabase";
import type { Dependencies } from "../../dependencies";
import { HttpError, RateLimitError } from "../../http/HttpError";
import type { RateLimit } from "../../http/rateLimiter";
import type { Email } from "../../mail/mailer";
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

const CODE_TTL_SECONDS = (SIGN_IN_CODE_TTL_MINUTES * MINUTE_MS) / SECOND_MS;

/** The part of a public route's context that sign-in uses. */
type SignInContext = Omit<Dependencies, "database"> & {
  unscopedDatabase: Database;
  request: Request;
};

async function requireAccount(
  { unscopedDatabase, rateLimiter, request }: SignInContext,
  email: string,
  audience: Audience,
): Promise<{ db: ScopedDatabase; requester: CodeRequester }> {
  const address = String(request.ip);
  await rateLimiter.countRequest(ADDRESS_LIMIT, address);
  const account = await findAccount(unscopedDatabase, email, audience);
  if (!account) {
    throw new HttpError(403, "account_not_set_up", `email has no active ${audience} account`);
  }
  const { userId, operatorId } = account;
  return {
    db: scopeToOperator(unscopedDatabase, operatorId),
    requester: { userId, audience, addressHash: hashSecret(userId + address) },
  };
}

function buildCodeEmail(to: string, code: string): Email {
  const isLongCode = code.length === LONG_SIGN_IN_CODE_LENGTH;
  return {
    to,
    subject: "Your Kerbline sign-in code",
    highlight: isLongCode ? code.replace(/\d{4}\B/g, "$& ") : code,
    paragraphs: compact([
      `Enter this code to sign in. It works once, within ${SIGN_IN_CODE_TTL_MINUTES} minutes.`,
      isLongCode &&
        "It is longer than usual because many wrong codes were entered for your account.",
      "If you did not ask for it, you can ignore this email.",
    ]),
  };
}

/**
 * Emails a new six-digit code. When a limit prevents that, it throws 429 with the `codeLength` of a
 * usable code that has been emailed.
 */
export async function sendSignInCode(
  context: SignInContext,
  email: string,
  audience: Audience,
): Promise<void> {
  const { db, requester } = await requireAccount(context, email, audience);
  const { codeLength, newCode } = await issueSignInCode(db, requester);

  if (newCode) {
    try {
      await sendRequiredEmail(context, buildCodeEmail(email, newCode.code));
    } catch (error) {
      await withdrawSignInCode(db, newCode.id);
      throw error;
    }
  }
  if (!newCode || codeLength === LONG_SIGN_IN_CODE_LENGTH) {
    throw new RateLimitError(CODE_TTL_SECONDS, { codeLength });
  }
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
  await db.update(users, { hasSignedIn: true }, eq(users.id, userId));
  return token;
}

export async function verifySignInCode(
  context: SignInContext,
  { email, code }: SignInCredentials,
  audience: Audience,
): Promise<Profile & { token: string }> {
  const { db, requester } = await requireAccount(context, email, audience);
  const { userId } = requester;

  const result = await consumeSignInCode(db, requester, code);
  if (result === "incorrect") throw new HttpError(401, "code_incorrect", "code is not correct");
  if (result === "expired") {
    throw new HttpError(
      401,
      "code_expired",
      "code has expired, was used, or had too many attempts",
    );
  }

  await deleteExpiredSessions(db, userId);
  const token = await createSession(db, userId, audience);
  return { token, ...(await getProfile(db, userId, context.config.PUBLIC_URL)) };
}
