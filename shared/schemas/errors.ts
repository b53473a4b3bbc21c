import { z } from "zod";

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    /** On 400: the path of each invalid field, with its message. */
    fields: z.record(z.string(), z.string()).optional(),
    /** On `rate_limited` from a sign-in request: the length of an emailed code that is usable. */
    codeLength: z.int().optional(),
    /** On an ingest batch with invalid items: the number of its other items, which are stored. */
    storedCount: z.int().optional(),
    /** On `already_resolved`. */
    resolvedByName: z.string().optional(),
  }),
});
export type ErrorDetails = z.infer<typeof errorResponseSchema>["error"];
