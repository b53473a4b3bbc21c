import { CONSOLE_API_PATH } from "./collection";
import { profileSchema } from "../accounts";
import { getProfileEndpoint, startSignInSchema, verifySignInSchema } from "../auth";
import { defineEndpoint, getCallerEndpoint } from "../endpoint";

export const startConsoleSignInEndpoint = defineEndpoint({
  method: "post",
  path: `${CONSOLE_API_PATH}/auth/start`,
  summary: "Email a sign-in code to an administrator",
  access: "public",
  body: startSignInSchema,
});

export const verifyConsoleSignInEndpoint = defineEndpoint({
  method: "post",
  path: `${CONSOLE_API_PATH}/auth/verify`,
  summary: "Exchange a sign-in code for the session cookie",
  access: "public",
  body: verifySignInSchema,
  response: profileSchema,
});

export const getConsoleProfileEndpoint = getCallerEndpoint(getProfileEndpoint, "administrator");

export const signOutOfConsoleEndpoint = defineEndpoint({
  method: "post",
  path: `${CONSOLE_API_PATH}/auth/sign-out`,
  summary: "Revoke the session cookie",
  access: "administrator",
});
