import { and, arrayOverlaps, eq, inArray, isNull, sql } from "drizzle-orm";

import type { ZoneDependents } from "@shared/schemas/console/zones";

import { requireUnusedProviderCodes } from "./providerCodes";
import { publishZones } from "./publishZones";
import { removeArchivedCodesFromZones } from "./zoneCodes";
import { countRows } from "../../db/rows";
import { flags, paymentSessions, permits, users, whitelistEntries, zones } from "../../db/schema";
import { CURRENT_TIME } from "../../db/schema/columns";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { assignedZoneIds } from "../accounts/userFields";
import { reassignArchivedZones, unassignZones } from "../accounts/zoneAssignments";
import { endsAfter } from "../authorisations/kinds";
import type { ConsoleContext } from "../changeLog/changes";
import { isOpenFlag, withdrawFlags } from "../queue/queries";

/** Archives current zones, withdraws their open flags and ends their assignments. */
export async function archiveZones(
  { db, principal }: ConsoleContext,
  ids: string[],
): Promise<void> {
  await db.update(zones, { archivedAt: CURRENT_TIME }, inArray(zones.id, ids));
  await publishZones(db, ids);
  await withdrawFlags(db, inArray(flags.zoneId, ids), principal.userId);
  await unassignZones(db, ids);
}

/** Restores archived zones and their assignments. Their flags stay withdrawn. */
export async function restoreZones({ db }: ConsoleContext, ids: string[]): Promise<void> {
  await reassignArchivedZones(db, ids);
  const restoredZones = await db
    .update(zones, { archivedAt: null }, inArray(zones.id, ids))
    .returning({ id: zones.id, providerCodes: zones.providerCodes });
  for (const { id, providerCodes } of restoredZones) {
    await requireUnusedProviderCodes(db, id, providerCodes);
  }
  await removeArchivedCodesFromZones(db);
  await publishZones(db, ids);
}

export async function countZoneDependents(
  db: ScopedDatabase,
  ids: string[],
): Promise<ZoneDependents> {
  const now = sql`now()`;
  const countUnexpiredRows = (table: typeof permits | typeof whitelistEntries): Promise<number> =>
    countRows(
      db,
      table,
      and(
        isNull(table.archivedAt),
        arrayOverlaps(table.zoneIds, ids),
        endsAfter(table.validTo, now),
      ),
    );
  const isUnexpiredPayment = and(
    isNull(paymentSessions.archivedAt),
    inArray(paymentSessions.zoneId, ids),
    endsAfter(paymentSessions.paidUntil, now),
  );
  const isAssignedOfficer = and(
    users.active,
    eq(users.role, "officer"),
    sql`${assignedZoneIds} && ${sql.param(ids)}`,
  );

  return {
    permitCount: await countUnexpiredRows(permits),
    whitelistEntryCount: await countUnexpiredRows(whitelistEntries),
    paymentSessionCount: await countRows(db, paymentSessions, isUnexpiredPayment),
    openFlagCount: await countRows(db, flags, and(isOpenFlag, inArray(flags.zoneId, ids))),
    officerCount: await countRows(db, users, isAssignedOfficer),
  };
}
