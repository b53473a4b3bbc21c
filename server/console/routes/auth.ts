import type { CookieOptions } from "express";

import {
  signOutOfConsoleEndpoint,
  startConsoleSignInEndpoint,
  verifyConsoleSignInEndpoint,
} from "@shared/schemas/console/auth";
import { CONSOLE_PATH } from "@shared/schemas/console/collection";

import type { Config } from "../../config";
import { deleteSession } from "../../features/accounts/credentials";
import { sendSignInCode, SESSION_TTL_MS, verifySignInCode } from "../../features/accounts/signIn";
import { CONSOLE_COOKIE_NAME } from "../../http/authentication";
import { defineRoute } from "../../http/defineRoute";

function getCookieOptions({ PUBLIC_URL }: Config): CookieOptions {
  return {
    httpOnly: true,
    sameSite: "strict",
    secure: PUBLIC_URL.startsWith("https:"),
    path: CONSOLE_PATH,
    maxAge: SESSION_TTL_MS.console,
  };
}

export const consoleAuthRoutes = [
  defineRoute(startConsoleSignInEndpoint, (context) =>
    sendSignInCode(context, context.body.email, "console"),
  ),

  defineRoute(verifyConsoleSignInEndpoint, async (context) => {
    const { token, ...profile } = await verifySignInCode(context, context.body, "console");
    context.response.cookie(CONSOLE_COOKIE_NAME, token, getCookieOptions(context.config));
    return profile;
  }),

  defineRoute(signOutOfConsoleEndpoint, async ({ db, principal, config, response }) => {
    await deleteSession(db, principal.sessionId);
    response.clearCookie(CONSOLE_COOKIE_NAME, getCookieOptions(config));
  }),
];
