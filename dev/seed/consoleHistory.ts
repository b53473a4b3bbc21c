import { apiKeys, auditEntries, rejectedItems, zones } from "@server/db/schema";
import type { ScopedDatabase } from "@server/db/ScopedDatabase";
import { generateToken, hashSecret } from "@server/features/accounts/secrets";
import type { Change } from "@server/features/changeLog/auditLog";
import { DAY_MS, HOUR_MS, toTimestamp } from "@shared/rules/time";
import type { LoggedValues } from "@shared/schemas/console/auditEntries";

import { deriveId, generateExternalId, generatePlate } from "./random";
import { ADMINISTRATOR, getUserId, STAFF } from "./staff";
import { buildZonePolygon } from "./zones";

export const API_KEY_ID = deriveId("payment provider key");
const API_KEY_NAME = "Pay and display machines";

const ARCHIVED_ZONE = {
  name: "Ferry Terminal",
  polygon: buildZonePolygon({ west: -6, south: -6, east: -4, north: -5 }),
};

function buildUpdate(
  entity: Change["entity"],
  summary: string,
  oldValues: LoggedValues,
  newValues: LoggedValues,
): Change {
  const changedFields = Object.keys(newValues);
  return { entity, action: "updated", summary, changedFields, oldValues, newValues };
}

/** Records the administrator's set-up, a month ago, in the console's change log. */
export async function seedConsoleHistory(db: ScopedDatabase): Promise<void> {
  const userId = getUserId(ADMINISTRATOR);
  const getTimestamp = (index: number): string =>
    toTimestamp(Date.now() - 30 * DAY_MS + index * HOUR_MS);
  const changes: Change[] = [
    { entity: "zone", action: "imported", summary: "4 zones" },
    { entity: "violation_code", action: "imported", summary: "12 violation codes" },
    ...STAFF.filter(({ role }) => role !== null).map(
      ({ name }) => ({ entity: "user", action: "created", summary: name }) as const,
    ),
    { entity: "permit", action: "imported", summary: "320 permits" },
    { entity: "api_key", action: "created", summary: API_KEY_NAME },
    buildUpdate("violation_code", "06", { amountMinor: "£60.00" }, { amountMinor: "£70.00" }),
    buildUpdate("violation_code", "25", { observationMinutes: null }, { observationMinutes: 5 }),
    { entity: "zone", action: "archived", summary: ARCHIVED_ZONE.name },
  ];
  await db.insert(zones, { ...ARCHIVED_ZONE, archivedAt: getTimestamp(changes.length - 1) });
  await db.insert(
    auditEntries,
    changes.map((change, index) => ({ ...change, userId, at: getTimestamp(index) })),
  );
}

/** Gives the payment provider's key a delivery with one rejected item. */
export async function seedDelivery(db: ScopedDatabase, storedCount: number): Promise<void> {
  const key = generateToken();
  const entity = "payment_session";
  const lastDelivery = {
    at: toTimestamp(Date.now()),
    entity,
    storedCount,
    rejectedCount: 1,
  } as const;
  await db
    .insert(apiKeys, {
      id: API_KEY_ID,
      name: API_KEY_NAME,
      keyPrefix: key.slice(0, 8),
      keyHash: hashSecret(key),
      createdBy: getUserId(ADMINISTRATOR),
      createdAt: toTimestamp(Date.now() - 29 * DAY_MS),
      lastDelivery,
    })
    .onConflictDoUpdate({ target: apiKeys.id, set: { lastDelivery } });
  await db.insert(rejectedItems, {
    apiKeyId: API_KEY_ID,
    entity,
    externalId: generateExternalId(),
    plate: generatePlate(),
    field: "zoneCode",
    message: "No current zone has the provider code 4190",
  });
}
