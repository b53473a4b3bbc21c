import { and, eq } from "drizzle-orm";

import { violationCodes, zones } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { violationCodeFields, zoneFields } from "../sync/cachedLists/fields";
import { violationCodeList, zoneList } from "../sync/cachedLists/lists";
import { publishRecords } from "../sync/events/publish";

/** Sends phones the zone `id`, or its deletion if it is archived. */
export async function publishZone(db: ScopedDatabase, id: string): Promise<void> {
  const items = await db.select(zoneFields, zones, and(eq(zones.id, id), zoneList.isListed));
  await publishRecords(db, "zones", items, [{ id }]);
}

/** Sends phones the violation code `id`, or its deletion if it is archived. */
export async function publishViolationCode(db: ScopedDatabase, id: string): Promise<void> {
  const isListedCode = and(eq(violationCodes.id, id), violationCodeList.isListed);
  const items = await db.select(violationCodeFields, violationCodes, isListedCode);
  await publishRecords(db, "violationCodes", items, [{ id }]);
}
