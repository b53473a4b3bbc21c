import { and, inArray } from "drizzle-orm";

import { violationCodes, zones } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { violationCodeFields, zoneFields } from "../sync/cachedLists/fields";
import { violationCodeList, zoneList } from "../sync/cachedLists/lists";
import { publishRecords } from "../sync/events/publish";

/** Sends phones the zones `ids`, or the deletion of those that are archived. */
export async function publishZones(db: ScopedDatabase, ids: string[]): Promise<void> {
  const items = await db.select(zoneFields, zones, and(inArray(zones.id, ids), zoneList.isListed));
  const previousItems = ids.map((id) => ({ id }));
  await publishRecords(db, "zones", items, previousItems);
}

/** Sends phones the violation codes `ids`, or the deletion of those that are archived. */
export async function publishViolationCodes(db: ScopedDatabase, ids: string[]): Promise<void> {
  const isListedCode = and(inArray(violationCodes.id, ids), violationCodeList.isListed);
  const items = await db.select(violationCodeFields, violationCodes, isListedCode);
  const previousItems = ids.map((id) => ({ id }));
  await publishRecords(db, "violationCodes", items, previousItems);
}
