import { sql } from "drizzle-orm";
import { pick } from "es-toolkit";

import { RECORD_SCHEMAS } from "@shared/schemas/sync";

import { charges } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { publishListChange, publishRecords } from "../sync/events/publish";

const pushedChargeFields = pick(charges, RECORD_SCHEMAS.charges.keyof().options);

/** Call it in a transaction that changes the charges `chargeIds`, or a row that belongs to them. */
export async function publishCharges(db: ScopedDatabase, chargeIds: string[]): Promise<void> {
  const isChanged = sql`${charges.id} = any(${sql.param(chargeIds)})`;
  const items = await db.widenToOperator().select(pushedChargeFields, charges, isChanged);
  await publishRecords(db, "charges", items);
}

/** Call it instead of `publishCharges` when a dispute or a review of the charges has changed. */
export async function publishCases(db: ScopedDatabase, chargeIds: string[]): Promise<void> {
  if (chargeIds.length === 0) return;
  await publishCharges(db, chargeIds);
  await publishListChange(db, "cases", "supervisors");
}
