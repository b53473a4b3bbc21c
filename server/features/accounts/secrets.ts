import { createHmac, hash, randomBytes, randomInt } from "node:crypto";

export function generateToken(): string {
  return randomBytes(32).toString("base64url");
}

/** Returns a token that only a holder of both `secret` and `label` can compute again. */
export function deriveToken(secret: string, label: string): string {
  return createHmac("sha256", secret).update(label).digest("base64url");
}

export function generateSignInCode(length: number): string {
  return Array.from({ length }, () => randomInt(10)).join("");
}

/** Codes, tokens and API keys are stored only as this digest. */
export function hashSecret(secret: string): string {
  return hash("sha256", secret, "base64url");
}
