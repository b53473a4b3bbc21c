import { hash, randomBytes, randomInt } from "node:crypto";

export function generateToken(): string {
  return randomBytes(32).toString("base64url");
}

export function generateSignInCode(length: number): string {
  return Array.from({ length }, () => randomInt(10)).join("");
}

/** Codes, tokens and API keys are stored only as this digest. */
export function hashSecret(secret: string): string {
  return hash("sha256", secret, "base64url");
}
