import assert from "node:assert";

import { and, desc, eq } from "drizzle-orm";
import type { PgUpdateSetSource } from "drizzle-orm/pg-core";

import { flagEndpoints } from "@shared/schemas/console/flags";

import { requireCurrentRows } from "../../db/rows";
import { flags, zones } from "../../db/schema";
import { CURRENT_TIME } from "../../db/schema/columns";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { flagFields } from "../../features/queue/queries";
import { createFlags } from "../../features/queue/service";
import { publishRecords } from "../../features/sync/events/publish";
import { createFieldError, HttpError } from "../../http/HttpError";
import { defineCollectionRoutes } from "../collection";
import { createTableReader, matchPlate, matchReferencedName, matchText } from "../tables";

/** An officer may have resolved the flag offline, for the vehicle that these fields identify. */
const IMMUTABLE_FIELDS = ["plate", "zoneId"] as const;

async function updateOpenFlag(
  db: ScopedDatabase,
  id: string,
  values: PgUpdateSetSource<typeof flags>,
): Promise<void> {
  const isOpenFlag = and(eq(flags.id, id), eq(flags.status, "open"));
  const items = await db.update(flags, values, isOpenFlag).returning(flagFields);
  if (items.length === 0) {
    throw new HttpError(409, "already_resolved", `Flag ${id} is already resolved`);
  }
  await publishRecords(db, "flags", items);
}

export const flagRoutes = defineCollectionRoutes({
  entity: "flag",
  endpoints: flagEndpoints,
  reader: createTableReader({
    table: flags,
    fields: flagFields,
    matchSearch: async (search, db) => [
      matchPlate(flags.plate, search),
      matchText(flags.reason, search),
      await matchReferencedName(db, flags.zoneId, zones, search),
    ],
    order: [flags.status, desc(flags.flaggedAt)],
  }),
  describeItem: (flag) => flag.plate,

  insertItem: async ({ db }, values) => {
    await requireCurrentRows(db, zones, { zoneId: [values.zoneId] });
    const [flag] = await createFlags(db, [values]);
    assert(flag, "createFlags skipped a flag that has no externalId");
    return flag.id;
  },

  updateItem: async ({ db }, flag, values) => {
    const changedField = IMMUTABLE_FIELDS.find((field) => values[field] !== flag[field]);
    if (changedField) {
      throw createFieldError({ [changedField]: "Withdraw this flag and add a new one instead" });
    }
    await updateOpenFlag(db, flag.id, values);
  },

  // A resolved item needs an outcome. Clients show one without a resolutionId as "Withdrawn".
  archiveItem: ({ db, principal }, flag) =>
    updateOpenFlag(db, flag.id, {
      status: "resolved",
      outcome: "gone",
      resolvedBy: principal.userId,
      resolvedAt: CURRENT_TIME,
    }),
});
