import { z } from "zod";

import { profileSchema } from "./accounts";
import { emailSchema } from "./common";
import { defineEndpoint } from "./endpoint";
import { shiftSchema } from "./shifts";

export const SIGN_IN_CODE_LENGTH = 6;
/** The length of the codes of an account that has had too many incorrect attempts. */
export const LONG_SIGN_IN_CODE_LENGTH = 16;
export const SIGN_IN_CODE_TTL_MINUTES = 10;

export const startSignInSchema = z.object({ email: emailSchema });

export const verifySignInSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .overwrite((code) => code.replace(/\s/g, ""))
    .regex(/^(\d{6}|\d{16})$/, "Enter every digit of the code"),
});
export type SignInCredentials = z.infer<typeof verifySignInSchema>;

export const startSignInEndpoint = defineEndpoint({
  method: "post",
  path: "/auth/start",
  summary: "Email a sign-in code",
  access: "public",
  body: startSignInSchema,
});

export const verifySignInEndpoint = defineEndpoint({
  method: "post",
  path: "/auth/verify",
  summary: "Exchange a sign-in code for a session token",
  access: "public",
  body: verifySignInSchema,
  response: profileSchema.extend({ token: z.string() }),
});

export const getProfileEndpoint = defineEndpoint({
  method: "get",
  path: "/me",
  summary: "Get the signed-in user, their operator and their open shift",
  access: "agent",
  additionalAccess: ["administrator"],
  response: profileSchema.extend({ shift: shiftSchema.nullable() }),
});

export const signOutEndpoint = defineEndpoint({
  method: "post",
  path: "/auth/sign-out",
  summary: "Revoke the session token",
  access: "agent",
});
