import { isNull } from "drizzle-orm";

import type { Zone } from "@shared/schemas/zones";

import { type BatchEntry, getFieldPath } from "./batch";
import { zones } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { createFieldError } from "../../http/HttpError";

export function listActiveZones(db: ScopedDatabase): Promise<Pick<Zone, "id" | "name">[]> {
  return db
    .select({ id: zones.id, name: zones.name }, zones, isNull(zones.archivedAt))
    .orderBy(zones.name);
}

/** Includes archived zones, so that archiving one does not stop a provider's whole feed. */
export function listAllZones(db: ScopedDatabase): Promise<Pick<Zone, "id">[]> {
  return db.select({ id: zones.id }, zones);
}

/** Throws 400 for the first entry whose `field` names a zone that is not in `knownZones`. */
export function rejectUnknownZones<Field extends "zoneId" | "zoneIds">(
  entries: BatchEntry<Record<Field, string | string[]>>[],
  field: Field,
  knownZones: Pick<Zone, "id">[],
): void {
  const knownIds = new Set(knownZones.map(({ id }) => id));

  for (const { index, item } of entries) {
    const value: string | string[] = item[field];
    const unknownId = [value].flat().find((id) => !knownIds.has(id));
    if (unknownId === undefined) continue;
    throw createFieldError({
      [getFieldPath(index, field)]: `The operator has no zone with id ${unknownId}`,
    });
  }
}
