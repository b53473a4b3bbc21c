import { z } from "zod";

import { defineTableEndpoint } from "./collection";
import { idParamsSchema, idSchema, timestampSchema } from "../common";
import { defineEndpoint } from "../endpoint";

/** `sent` means that the SMTP server accepted the email, and `failed` that no retry is left. */
export const EMAIL_STATUSES = ["failed", "retrying", "pending", "sent"] as const;
export type EmailStatus = (typeof EMAIL_STATUSES)[number];

const queuedEmailSchema = z.object({
  id: idSchema,
  recipient: z.string(),
  subject: z.string(),
  status: z.enum(EMAIL_STATUSES),
  lastError: z.string().nullable(),
  createdAt: timestampSchema,
});
export type QueuedEmail = z.infer<typeof queuedEmailSchema>;

export const listEmailsEndpoint = defineTableEndpoint("emails", queuedEmailSchema);

export const resendEmailEndpoint = defineEndpoint({
  method: "post",
  path: `${listEmailsEndpoint.path}/:id/resend`,
  summary: "Send an email again that has failed or is waiting for a retry",
  access: "administrator",
  params: idParamsSchema,
});

export const discardEmailEndpoint = defineEndpoint({
  method: "delete",
  path: `${listEmailsEndpoint.path}/:id`,
  summary: "Discard an email that has not been sent",
  access: "administrator",
  params: idParamsSchema,
});
