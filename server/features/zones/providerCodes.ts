import { and, arrayOverlaps, isNull, ne } from "drizzle-orm";
import { intersection } from "es-toolkit";

import { zones } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { createFieldError } from "../../http/HttpError";
import { lockCollection } from "../changeLog/changes";

/** Throws 400 if a current zone other than `zoneId` has one of `providerCodes`. */
export async function requireUnusedProviderCodes(
  transaction: ScopedDatabase,
  zoneId: string,
  providerCodes: string[] = [],
): Promise<void> {
  if (providerCodes.length === 0) return;
  await lockCollection(transaction, "zone");
  const [otherZone] = await transaction.select(
    { name: zones.name, providerCodes: zones.providerCodes },
    zones,
    and(
      ne(zones.id, zoneId),
      isNull(zones.archivedAt),
      arrayOverlaps(zones.providerCodes, providerCodes),
    ),
  );
  if (!otherZone) return;
  const [code] = intersection(providerCodes, otherZone.providerCodes);
  throw createFieldError({ providerCodes: `${otherZone.name} already has the code ${code}` });
}
