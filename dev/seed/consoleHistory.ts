import { apiKeys, auditEntries, rejectedItems } from "@server/db/schema";
import type { ScopedDatabase } from "@server/db/ScopedDatabase";
import { generateToken, hashSecret } from "@server/features/accounts/secrets";
import { DAY_MS, HOUR_MS, toTimestamp } from "@shared/rules/time";
import type { AuditEntry } from "@shared/schemas/console/auditEntries";

import { deriveId, generateExternalId, generatePlate } from "./random";
import { ADMINISTRATOR, getUserId, STAFF } from "./staff";

export const API_KEY_ID = deriveId("payment provider key");
const API_KEY_NAME = "Pay and display machines";

/** Records the administrator's set-up, a month ago, in the console's change log. */
export async function seedConsoleHistory(db: ScopedDatabase): Promise<void> {
  const userId = getUserId(ADMINISTRATOR);
  const getTimestamp = (index: number): string =>
    toTimestamp(Date.now() - 30 * DAY_MS + index * HOUR_MS);
  const changes: Pick<AuditEntry, "entity" | "action" | "summary">[] = [
    { entity: "zone", action: "imported", summary: "4 zones" },
    { entity: "violation_code", action: "imported", summary: "12 violation codes" },
    ...STAFF.filter(({ role }) => role !== null).map(
      ({ name }) => ({ entity: "user", action: "created", summary: name }) as const,
    ),
    { entity: "permit", action: "imported", summary: "320 permits" },
    { entity: "api_key", action: "created", summary: API_KEY_NAME },
  ];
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
