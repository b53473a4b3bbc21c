import { sql } from "drizzle-orm";
import { memoize } from "es-toolkit";

import { isReviewable } from "@shared/rules/chargeState";
import type { AuthorisationList } from "@shared/schemas/authorisations";

import { lockAllPlates, lockPlate } from "./locks";
import { requireRow } from "../../../db/requireRow";
import { charges, reviews, violationCodes } from "../../../db/schema";
import type { ScopedDatabase } from "../../../db/ScopedDatabase";
import {
  defineStatement,
  type Placeholders,
  scopeOperatorId,
  scopeTable,
} from "../../../db/statements";
import { AUTHORISATION_KINDS } from "../../authorisations/kinds";
import { publishCases } from "../../charges/publishCharges";
import { matchChargeState } from "../../charges/stateCondition";

const getInsertStatement = memoize((list: AuthorisationList) => {
  const { table, startColumn, covers } = AUTHORISATION_KINDS[list];
  const { plate, zoneId, issuedAt, receivedAt, overrideReason } = charges;

  // An `issuedAt` after `receivedAt` shows that the phone's clock was ahead, so both times count.
  // `offset 0` keeps this an index lookup for each record, whatever the planner estimates.
  const selectCoveredCharges = sql`select ${charges.id} from ${scopeTable(charges)}
    where ${plate} = ${table.plate} and ${issuedAt} >= ${startColumn}
      and ${overrideReason} is null and ${matchChargeState(isReviewable)} and ${charges.kind} = 'charge'
      and not (select ${violationCodes.appliesWhenAuthorised} from ${violationCodes}
        where ${violationCodes.id} = ${charges.violationCodeId})
      and (${covers(zoneId, issuedAt)} or (${issuedAt} > ${receivedAt} and ${covers(zoneId, receivedAt)}))
    offset 0`;

  return defineStatement(
    `insert_late_${list}_reviews`,
    ({ recordIds }: Placeholders<{ recordIds: string[] }>) => sql<{ chargeId: string }>`
      insert into ${reviews} (operator_id, charge_id, reason)
      select ${scopeOperatorId}, covered_charge.id, 'late_authorisation'
      from ${scopeTable(table)} cross join lateral (${selectCoveredCharges}) covered_charge
      where ${table.id} = any(${recordIds}) and ${table.archivedAt} is null
      on conflict do nothing
      returning charge_id as "chargeId"`,
  );
});

/** Opens a review of each charge that one of the saved records `recordIds` covers. */
export async function openLateAuthorisationReviews(
  transaction: ScopedDatabase,
  list: AuthorisationList,
  recordIds: string[],
): Promise<void> {
  const { table } = AUTHORISATION_KINDS[list];
  const [onlyId] = recordIds;
  // A feed's single payment then makes no charge of another vehicle wait.
  if (onlyId && recordIds.length === 1) {
    await lockPlate(transaction, (await requireRow(transaction, table, onlyId)).plate);
  } else await lockAllPlates(transaction);

  const newReviews = await transaction.execute(getInsertStatement(list), { recordIds });
  const chargeIds = newReviews.map(({ chargeId }) => chargeId);
  await publishCases(transaction, chargeIds);
}
