import { hash, randomBytes, randomInt } from "node:crypto";

import { SIGN_IN_CODE_LENGTH } from "@shared/schemas/auth";

export function generateToken(): string {
  return randomBytes(32).toString("base64url");
}

export function generateSignInCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, "0");
}

/** Codes, tokens and API keys are stored only as this digest. */
export function hashSecret(secret: string): string {
  return hash("sha256", secret, "base64url");
}
