import { z } from "zod";

import { defineTableEndpoint } from "./collection";
import { idSchema, timestampSchema } from "../common";

const auditEntrySchema = z.object({
  id: idSchema,
  userId: idSchema,
  userName: z.string(),
  entity: z.enum([
    "user",
    "zone",
    "violation_code",
    "permit",
    "whitelist_entry",
    "payment_session",
    "flag",
    "operator",
    "api_key",
  ]),
  /** Null for an import. */
  entityId: idSchema.nullable(),
  action: z.enum(["created", "updated", "archived", "imported", "import_undone"]),
  /** The record's name or plate at the time of the change. */
  summary: z.string(),
  changedFields: z.array(z.string()),
  at: timestampSchema,
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;
export type AuditEntity = AuditEntry["entity"];
export type AuditAction = AuditEntry["action"];

export const listAuditEntriesEndpoint = defineTableEndpoint("audit-entries", auditEntrySchema);
