import type { AuditAction, AuditEntity, AuditEntry } from "@shared/schemas/console/auditEntries";

const ENTITY_NOUNS: Record<AuditEntity, string> = {
  user: "staff member",
  zone: "zone",
  violation_code: "violation code",
  permit: "a permit for",
  whitelist_entry: "a whitelist entry for",
  payment_session: "a parking session for",
  charge_payment: "a payment for",
  vehicle: "the data of",
  flag: "a flag for",
  suspension: "a suspension for",
  operator: "the settings of",
  api_key: "an API key for",
};

const ACTION_VERBS: Record<AuditAction, string> = {
  created: "Added",
  updated: "Changed",
  archived: "Archived",
  restored: "Restored",
  erased: "Erased",
  imported: "Imported",
  import_undone: "Undid the import of",
};

const SPECIFIC_VERBS: Partial<Record<`${AuditEntity} ${AuditAction}`, string>> = {
  "user archived": "Deactivated",
  "user restored": "Reactivated",
  "flag archived": "Withdrew",
  "suspension archived": "Ended",
  "api_key archived": "Revoked",
};

/** `Added a permit for AB12CDE` */
export function describeChange({ entity, action, summary }: AuditEntry): string {
  const verb = SPECIFIC_VERBS[`${entity} ${action}`] ?? ACTION_VERBS[action];
  return action === "imported" || action === "import_undone"
    ? `${verb} ${summary}`
    : `${verb} ${ENTITY_NOUNS[entity]} ${summary}`;
}
