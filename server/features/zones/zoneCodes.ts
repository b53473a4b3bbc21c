import { and, inArray, isNotNull, isNull, sql } from "drizzle-orm";

import type { Zone } from "@shared/schemas/zones";

import { publishViolationCodes } from "./publishZones";
import { requireRow } from "../../db/requireRow";
import { requireCurrentRows } from "../../db/rows";
import { operators, violationCodes, zones } from "../../db/schema";
import { CURRENT_TIME } from "../../db/schema/columns";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { HttpError } from "../../http/HttpError";
import { publishListChange } from "../sync/events/publish";

type CodeChoice = Pick<Zone, "allowsAllCodes" | "violationCodeIds">;

/** Returns the columns to store. A zone that names no `violationCodeIds` allows all codes. */
export async function resolveCodeChoice(
  db: ScopedDatabase,
  { violationCodeIds, allowsAllCodes = !violationCodeIds }: Partial<CodeChoice>,
): Promise<CodeChoice> {
  if (allowsAllCodes || !violationCodeIds) return { allowsAllCodes, violationCodeIds: [] };
  await requireCurrentRows(db, violationCodes, { violationCodeIds });
  return { allowsAllCodes, violationCodeIds };
}

export async function removeArchivedCodesFromZones(db: ScopedDatabase): Promise<void> {
  const archivedIds = db.select(
    { id: violationCodes.id },
    violationCodes,
    isNotNull(violationCodes.archivedAt),
  );
  const remainingIds = sql`array(
    select code_id from unnest(${zones.violationCodeIds}) code_id where code_id not in ${archivedIds})`;
  const { rowCount } = await db.update(
    zones,
    { violationCodeIds: remainingIds },
    and(isNull(zones.archivedAt), sql`${zones.violationCodeIds} && array${archivedIds}`),
  );
  if (rowCount !== 0) await publishListChange(db, "zones", "everyone");
}

export async function archiveViolationCodes(db: ScopedDatabase, ids: string[]): Promise<void> {
  await db.update(violationCodes, { archivedAt: CURRENT_TIME }, inArray(violationCodes.id, ids));
  await publishViolationCodes(db, ids);
  await removeArchivedCodesFromZones(db);
}

/** Throws 409 if the operator's currency has changed since a code was archived. */
export async function restoreViolationCodes(
  transaction: ScopedDatabase,
  ids: string[],
): Promise<void> {
  const operator = await requireRow(transaction, operators, transaction.scope.operatorId);
  const codes = await transaction
    .update(violationCodes, { archivedAt: null }, inArray(violationCodes.id, ids))
    .returning({ code: violationCodes.code, currency: violationCodes.currency });
  const mismatch = codes.find(({ currency }) => currency !== operator.currency);
  if (mismatch) {
    const message = `Code ${mismatch.code} has currency ${mismatch.currency}, not ${operator.currency}`;
    throw new HttpError(409, "currency_mismatch", message);
  }
  await publishViolationCodes(transaction, ids);
}
