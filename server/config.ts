import { existsSync } from "node:fs";
import { isIP } from "node:net";

import { z } from "zod";

const requiredTextSchema = z.string("is required").trim().min(1, "is required");

const NAMED_SUBNETS = ["loopback", "linklocal", "uniquelocal"];

function isSubnetList(text: string): boolean {
  return text
    .split(",")
    .map((subnet) => subnet.trim().replace(/\/[\d.]+$/, ""))
    .every((address) => NAMED_SUBNETS.includes(address) || isIP(address) !== 0);
}

/** Express reads the number 1 as a count of proxies, but the string "1" as the address 0.0.0.1. */
const trustedProxiesSchema = requiredTextSchema
  .transform((text) => (/^\d+$/.test(text) ? Number(text) : text))
  .refine(
    (value) => typeof value === "number" || isSubnetList(value),
    "must be a number of proxies, or a comma-separated list of IP addresses and subnets",
  );

export const configSchema = z.object({
  DATABASE_URL: requiredTextSchema.regex(/^postgres(ql)?:\/\//, "must be a postgres:// URL"),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: "must be an smtp:// or smtps:// URL" }),
  MAIL_FROM: requiredTextSchema,
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: "must be an http:// or https:// URL" })
    .transform((url) => new URL(url).origin),
  MEDIA_DIRECTORY: requiredTextSchema,
  PORT: z.coerce.number("must be a port number").int().min(0).max(65535),
  /** The address to listen on. By default, every interface. */
  HOST: requiredTextSchema.optional(),
  /** The proxies whose X-Forwarded-For header is trusted, in Express's `trust proxy` syntax. */
  TRUSTED_PROXIES: trustedProxiesSchema.default("loopback"),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
});
export type Config = z.infer<typeof configSchema>;

/** Adds the variables of `.env`, if that file exists. The environment takes precedence. */
export function loadEnvironmentFile(): void {
  if (existsSync(".env")) process.loadEnvFile(".env");
}

/** Parses `environment`, or throws an error that names each missing or invalid variable. */
export function parseEnvironment<Result>(
  schema: z.ZodType<Result>,
  environment: Record<string, string | undefined>,
): Result {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;
  const messages = result.error.issues.map(({ path, message }) => `  ${path.join(".")} ${message}`);
  throw new Error(["Invalid environment variables:", ...messages].join("\n"));
}
