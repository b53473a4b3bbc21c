import { existsSync } from "node:fs";

import { z } from "zod";

const requiredTextSchema = z.string("is required").trim().min(1, "is required");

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
  TRUSTED_PROXIES: requiredTextSchema.default("loopback"),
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
