import { z } from "zod";

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    /** On 400: the path of each invalid field, with its message. */
    fields: z.record(z.string(), z.string()).optional(),
    /** On `already_resolved`. */
    resolvedByName: z.string().optional(),
  }),
});
export type ErrorDetails = z.infer<typeof errorResponseSchema>["error"];
