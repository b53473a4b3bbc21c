import { z } from "zod";

/** Rewords zod's default messages for a form. A message that a schema sets takes precedence. */
function formatIssue(issue: z.core.$ZodRawIssue): string | undefined {
  if (issue.input === undefined || issue.input === null) return "Fill in this field";
  if (issue.code === "invalid_type" && issue.expected === "int") return "Enter a whole number";
  if (issue.code === "invalid_type" && issue.expected === "number") {
    return "Enter a number, without units or separators";
  }
  if (issue.origin !== "number") return undefined;
  if (issue.code === "too_small") return `Enter ${issue.minimum} or more`;
  if (issue.code === "too_big") return `Enter ${issue.maximum} or less`;
  return undefined;
}

// The content security policy forbids eval. This must run before any schema is created.
z.config({ jitless: true, customError: formatIssue });
