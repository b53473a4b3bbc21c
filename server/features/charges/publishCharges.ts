import { sql } from "drizzle-orm";
import { pick } from "es-toolkit";

import { type ListRecord, RECORD_SCHEMAS } from "@shared/schemas/sync";

import { charges } from "../../db/schema";
import { CURRENT_XID } from "../../db/schema/columns";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { defineStatement, isInScope, listFields, type Placeholders } from "../../db/statements";
import { publishListChange, publishRecords } from "../sync/events/publish";

const pushedChargeFields = pick(charges, RECORD_SCHEMAS.charges.keyof().options);

const incrementVersions = defineStatement(
  "increment_charge_versions",
  ({ chargeIds }: Placeholders<{ chargeIds: string[] }>) => sql<ListRecord<"charges">>`
    update ${charges} set version = version + 1, change_xid = ${CURRENT_XID}
    where ${isInScope(charges)} and ${charges.id} = any(${chargeIds})
    returning ${listFields(pushedChargeFields)}`,
);

/** Call it in a transaction that changes the charges `chargeIds`, or a row that belongs to them. */
export async function publishCharges(db: ScopedDatabase, chargeIds: string[]): Promise<void> {
  const items = await db.widenToOperator().execute(incrementVersions, { chargeIds });
  await publishRecords(db, "charges", items);
}

/** Call it instead of `publishCharges` when a dispute or a review of the charges has changed. */
export async function publishCases(db: ScopedDatabase, chargeIds: string[]): Promise<void> {
  if (chargeIds.length === 0) return;
  await publishCharges(db, chargeIds);
  await publishListChange(db, "cases", "supervisors");
}
