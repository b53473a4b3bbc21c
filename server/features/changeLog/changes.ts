import { DatabaseError } from "pg";

import type { AuditEntity } from "@shared/schemas/console/auditEntries";

import { acquireExclusiveLock } from "../../db/advisoryLocks";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import type { Dependencies } from "../../dependencies";
import { HttpError } from "../../http/HttpError";
import type { UserPrincipal } from "../accounts/principals";

export interface ConsoleContext extends Pick<Dependencies, "config" | "logger" | "mailer"> {
  db: ScopedDatabase;
  principal: UserPrincipal;
}

const UNIQUE_CONSTRAINT_FIELDS: Record<string, Record<string, string>> = {
  users_email_unique: { email: "An account with this email already exists" },
  zones_name_key: { name: "Another zone has this name" },
  violation_codes_code_key: { code: "This code already exists" },
};

function toDuplicateError(error: unknown): HttpError | undefined {
  if (!(error instanceof Error && error.cause instanceof DatabaseError)) return undefined;
  if (error.cause.constraint?.endsWith("_pkey")) {
    return new HttpError(409, "id_conflict", "id belongs to another record");
  }
  const fields = UNIQUE_CONSTRAINT_FIELDS[error.cause.constraint ?? ""];
  if (!fields) return undefined;
  const message = `${Object.keys(fields).join()} is already in use`;
  return new HttpError(409, "duplicate_value", message, { fields });
}

/** Runs `applyChange` in a transaction, and reports a duplicate id, email, name or code as 409. */
export async function runChange<Result>(
  context: ConsoleContext,
  applyChange: (context: ConsoleContext) => Promise<Result>,
): Promise<Result> {
  try {
    return await context.db.runTransaction((db) => applyChange({ ...context, db }));
  } catch (error) {
    throw toDuplicateError(error) ?? error;
  }
}

/** Makes other transactions that lock the operator's `entity` records wait until this one ends. */
export function lockCollection(db: ScopedDatabase, entity: AuditEntity): Promise<void> {
  return acquireExclusiveLock(db, `console:${entity}`);
}
