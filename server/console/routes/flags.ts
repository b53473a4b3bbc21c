import { and, desc, eq, inArray } from "drizzle-orm";

import { flagEndpoints } from "@shared/schemas/console/flags";

import { requireCurrentRows } from "../../db/rows";
import { flags, zones } from "../../db/schema";
import { flagFields, isOpenFlag, withdrawFlags } from "../../features/queue/queries";
import { createFlags } from "../../features/queue/service";
import { publishRecords } from "../../features/sync/events/publish";
import { createFieldError, HttpError } from "../../http/HttpError";
import { defineCollectionRoutes } from "../collection";
import { createTableReader, matchPlate, matchReferencedName, matchText } from "../tables";

/** An officer may have resolved the flag offline, for the vehicle that these fields identify. */
const IMMUTABLE_FIELDS = ["plate", "zoneId"] as const;

function createResolvedError(ids: string[]): HttpError {
  return new HttpError(409, "already_resolved", `Flag ${ids.join(", ")} is already resolved`);
}

export const flagRoutes = defineCollectionRoutes({
  entity: "flag",
  endpoints: flagEndpoints,
  reader: createTableReader({
    table: flags,
    fields: flagFields,
    isArchived: eq(flags.status, "resolved"),
    listedState: "any",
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
    await createFlags(db, [values]);
  },

  updateItem: async ({ db }, flag, values) => {
    const changedField = IMMUTABLE_FIELDS.find((field) => values[field] !== flag[field]);
    if (changedField) {
      throw createFieldError({ [changedField]: "Withdraw this flag and add a new one instead" });
    }
    const updatedFlags = await db
      .update(flags, values, and(eq(flags.id, flag.id), isOpenFlag))
      .returning(flagFields);
    if (updatedFlags.length === 0) throw createResolvedError([flag.id]);
    await publishRecords(db, "flags", updatedFlags);
  },

  archiveItems: async ({ db, principal }, ids) => {
    const withdrawnFlags = await withdrawFlags(db, inArray(flags.id, ids), principal.userId);
    if (withdrawnFlags.length === 0) throw createResolvedError(ids);
  },
});
