import { isEqual } from "es-toolkit";

import type { ConsoleContext } from "./changes";
import { auditEntries } from "../../db/schema";
import type { NewRow } from "../../db/ScopedDatabase";

export function getChangedFields<Item extends object>(before: Item, after: Item): string[] {
  const fields = Object.keys(after) as (keyof Item & string)[];
  return fields.filter((field) => field !== "version" && !isEqual(before[field], after[field]));
}

/** Records that the administrator made `change`, unless it is an update that changed no field. */
export async function recordChange(
  { db, principal }: ConsoleContext,
  change: Omit<NewRow<typeof auditEntries>, "userId">,
): Promise<void> {
  if (change.changedFields?.length === 0) return;
  await db.insert(auditEntries, { ...change, userId: principal.userId });
}
