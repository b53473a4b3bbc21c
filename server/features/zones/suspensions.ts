import { and, gt, inArray, sql } from "drizzle-orm";
import { pick } from "es-toolkit";

import { type Suspension, suspensionSchema } from "@shared/schemas/suspensions";

import { insertOnce } from "../../db/insertOnce";
import { requireCurrentRows } from "../../db/rows";
import { suspensions, zones } from "../../db/schema";
import { CURRENT_TIME } from "../../db/schema/columns";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { defineStatement, type Placeholders, selectScoped } from "../../db/statements";
import { publishRecords } from "../sync/events/publish";

export const suspensionFields = pick(suspensions, suspensionSchema.keyof().options);

const selectSuspensions = defineStatement(
  "select_suspensions",
  ({ since }: Placeholders<{ since: string }>) =>
    selectScoped(suspensionFields, suspensions, gt(suspensions.endsAt, since)),
);

/** Returns the suspensions that end after the time `since`. */
export function listSuspensions(db: ScopedDatabase, since: string): Promise<Suspension[]> {
  return db.execute(selectSuspensions, { since });
}

/** Returns whether this was the suspension's first write. */
export async function insertSuspension(
  transaction: ScopedDatabase,
  suspension: Suspension,
): Promise<boolean> {
  await requireCurrentRows(transaction, zones, { zoneIds: suspension.zoneIds });
  const isFirstWrite = await insertOnce(transaction, suspensions, suspension);
  if (isFirstWrite) await publishRecords(transaction, "suspensions", [suspension]);
  return isFirstWrite;
}

/** Keeps the part that has passed, by which a charge that syncs late is judged. */
export async function endSuspensions(
  transaction: ScopedDatabase,
  ids: string[],
): Promise<Suspension[]> {
  const endedSuspensions = await transaction
    .update(
      suspensions,
      { startsAt: sql`least(${suspensions.startsAt}, ${CURRENT_TIME})`, endsAt: CURRENT_TIME },
      and(inArray(suspensions.id, ids), gt(suspensions.endsAt, CURRENT_TIME)),
    )
    .returning(suspensionFields);
  await publishRecords(transaction, "suspensions", endedSuspensions);
  return endedSuspensions;
}
