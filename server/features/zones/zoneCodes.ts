import { and, isNull, sql } from "drizzle-orm";

import type { Zone } from "@shared/schemas/zones";

import { requireCurrentRows } from "../../db/rows";
import { violationCodes, zones } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { publishListChange } from "../sync/events/publish";

type CodeChoice = Pick<Zone, "allowsAllCodes" | "violationCodeIds">;

/** Returns the columns to store. A zone that names no `violationCodeIds` allows all codes. */
export async function resolveCodeChoice(
  db: ScopedDatabase,
  { violationCodeIds, allowsAllCodes = !violationCodeIds }: Partial<CodeChoice>,
): Promise<CodeChoice> {
  if (allowsAllCodes || !violationCodeIds) return { allowsAllCodes, violationCodeIds: [] };
  await requireCurrentRows(db, violationCodes, { violationCodeIds });
  return { allowsAllCodes, violationCodeIds };
}

export async function removeCodeFromZones(db: ScopedDatabase, codeId: string): Promise<void> {
  await db.update(
    zones,
    { violationCodeIds: sql`array_remove(${zones.violationCodeIds}, ${codeId})` },
    and(isNull(zones.archivedAt), sql`${codeId} = any(${zones.violationCodeIds})`),
  );
  await publishListChange(db, "zones", "everyone");
}
