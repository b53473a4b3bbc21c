import { and, eq, gte, lt } from "drizzle-orm";
import { omit } from "es-toolkit";

import type { TimeRange } from "@shared/rules/time";
import type { Page } from "@shared/schemas/common";
import type { SweepPin } from "@shared/schemas/pins";

import { insertOnce } from "../../db/insertOnce";
import { createKeyset } from "../../db/pagination";
import { activityEvents, sweepPins, users } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { publishRecords } from "../sync/events/publish";

const PAGE_SIZE = 500;

const pinFields = {
  id: sweepPins.id,
  agentId: sweepPins.agentId,
  agentName: users.name,
  zoneId: sweepPins.zoneId,
  lat: sweepPins.lat,
  lng: sweepPins.lng,
  createdAt: sweepPins.createdAt,
};

export async function listPins(
  db: ScopedDatabase,
  range: TimeRange,
  cursor: string | undefined,
): Promise<Page<SweepPin>> {
  const keyset = createKeyset({
    columns: [sweepPins.createdAt, sweepPins.id],
    direction: "desc",
    pageSize: PAGE_SIZE,
    cursor,
  });
  const isInRange = and(gte(sweepPins.createdAt, range.start), lt(sweepPins.createdAt, range.end));
  const rows = await db
    .select(pinFields, sweepPins, and(isInRange, keyset.condition))
    .innerJoin(users, eq(users.id, sweepPins.agentId))
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  return keyset.toPage(rows, (pin) => [pin.createdAt, pin.id]);
}

/** Stores the pin with its activity event, and returns whether this was its first write. */
export function insertPin(db: ScopedDatabase, pin: SweepPin): Promise<boolean> {
  return db.runTransaction(async (transaction) => {
    const isFirstWrite = await insertOnce(transaction, sweepPins, omit(pin, ["agentName"]));
    if (isFirstWrite) {
      await transaction.insert(activityEvents, {
        agentId: pin.agentId,
        type: "pin",
        refId: pin.id,
        at: pin.createdAt,
      });
      await publishRecords(transaction, "pins", [pin]);
    }
    return isFirstWrite;
  });
}
