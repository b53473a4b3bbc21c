import { isEqual } from "es-toolkit";

import type { LoggedValues } from "@shared/schemas/console/auditEntries";

import type { ConsoleContext } from "./changes";
import { auditEntries } from "../../db/schema";
import type { NewRow } from "../../db/ScopedDatabase";

export type Change = Omit<NewRow<typeof auditEntries>, "userId">;

export function getChangedFields(
  before: LoggedValues,
  after: LoggedValues,
  fields: string[],
): string[] {
  return fields.filter((field) => !isEqual(before[field], after[field]));
}

/** Records that the administrator made `changes`, except any update that changed no field. */
export async function recordChange(
  { db, principal }: ConsoleContext,
  ...changes: Change[]
): Promise<void> {
  const entries = changes
    .filter(({ changedFields }) => changedFields?.length !== 0)
    .map((change) => ({ ...change, userId: principal.userId }));
  if (entries.length > 0) await db.insert(auditEntries, entries);
}
