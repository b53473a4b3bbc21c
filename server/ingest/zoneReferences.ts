import assert from "node:assert";

import { or, sql } from "drizzle-orm";
import { pick, uniq } from "es-toolkit";

import type { BatchContext, BatchEntry } from "./batch";
import { zones } from "../db/schema";
import type { ScopedDatabase } from "../db/ScopedDatabase";

const zoneFields = pick(zones, ["id", "providerCodes", "archivedAt"]);

/** The fields by which an item names its zones. */
export interface ZoneReferences {
  zoneId?: string;
  zoneIds?: string[];
  zoneCode?: string;
  zoneCodes?: string[];
}

interface ZoneReference {
  field: keyof ZoneReferences;
  type: "id" | "provider code";
  value: string;
}

export type ZonedEntry<Item> = BatchEntry<Item> & { zoneIds: string[] };

function listReferences({
  zoneId,
  zoneCode,
  zoneIds = [],
  zoneCodes = [],
}: ZoneReferences): ZoneReference[] {
  if (zoneId) return [{ field: "zoneId", type: "id", value: zoneId }];
  if (zoneCode) return [{ field: "zoneCode", type: "provider code", value: zoneCode }];
  return [
    ...zoneIds.map((value) => ({ field: "zoneIds", type: "id", value }) as const),
    ...zoneCodes.map((value) => ({ field: "zoneCodes", type: "provider code", value }) as const),
  ];
}

/** The returned function finds the id of the zone that one of `references` names. */
async function loadZoneFinder(
  db: ScopedDatabase,
  references: ZoneReference[],
  includesArchived: boolean,
): Promise<(reference: ZoneReference) => string | undefined> {
  const listValues = (type: ZoneReference["type"]): string[] =>
    uniq(references.filter((reference) => reference.type === type).map(({ value }) => value));
  const isReferenced = or(
    sql`${zones.id} = any(${sql.param(listValues("id"))})`,
    sql`${zones.providerCodes} && ${sql.param(listValues("provider code"))}`,
  );
  // Current zones sort last, so they take a code that an archived zone also has.
  const rows = await db.select(zoneFields, zones, isReferenced).orderBy(zones.archivedAt);

  const usableRows = rows.filter(({ archivedAt }) => includesArchived || archivedAt === null);
  const zoneIds = {
    id: new Map(usableRows.map(({ id }) => [id, id])),
    "provider code": new Map(
      usableRows.flatMap(({ id, providerCodes }) => providerCodes.map((code) => [code, id])),
    ),
  };
  return ({ type, value }) => zoneIds[type].get(value);
}

/** Returns `entries` with the ids of their zones, and rejects each that names an unknown zone. */
export async function resolveZones<Item extends ZoneReferences>(
  { db, rejectItem }: BatchContext,
  entries: BatchEntry<Item>[],
  { includesArchived }: { includesArchived: boolean },
): Promise<ZonedEntry<Item>[]> {
  const allReferences = entries.flatMap(({ item }) => listReferences(item));
  const findZoneId = await loadZoneFinder(db, allReferences, includesArchived);

  return entries.flatMap(({ index, item }) => {
    const references = listReferences(item);
    const unknownReference = references.find((reference) => !findZoneId(reference));
    if (unknownReference) {
      const { field, type, value } = unknownReference;
      rejectItem({ index, field, message: `No current zone has the ${type} ${value}` });
      return [];
    }
    const zoneIds = references.flatMap((reference) => findZoneId(reference) ?? []);
    return { index, item, zoneIds: uniq(zoneIds) };
  });
}

/** Returns the item of an entry that names one zone, with that zone's id. */
export function addZoneId<Item>({
  item,
  zoneIds: [zoneId],
}: ZonedEntry<Item>): Item & { zoneId: string } {
  assert(zoneId, "The item has neither zoneId nor zoneCode");
  return { ...item, zoneId };
}
