import { z } from "zod";

import { defineTableEndpoint } from "./collection";
import { idSchema, timestampSchema } from "../common";

const loggedValuesSchema = z.record(z.string(), z.unknown());
export type LoggedValues = z.infer<typeof loggedValuesSchema>;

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
    "suspension",
    "charge_payment",
    "vehicle",
    "operator",
    "api_key",
  ]),
  /** Null for an import. */
  entityId: idSchema.nullable(),
  action: z.enum([
    "created",
    "updated",
    "archived",
    "restored",
    "imported",
    "import_undone",
    "erased",
  ]),
  /** The record's name or plate at the time of the change. */
  summary: z.string(),
  changedFields: z.array(z.string()),
  /** The values that an update replaced, or those of an archived record. */
  oldValues: loggedValuesSchema.nullable(),
  /** The values that an update set, or those of a created or restored record. */
  newValues: loggedValuesSchema.nullable(),
  at: timestampSchema,
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;
export type AuditEntity = AuditEntry["entity"];
export type AuditAction = AuditEntry["action"];

export const listAuditEntriesEndpoint = defineTableEndpoint("audit-entries", auditEntrySchema);
