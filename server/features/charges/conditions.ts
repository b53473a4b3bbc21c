import {
  and,
  desc,
  eq,
  type GetColumnData,
  gt,
  gte,
  isNotNull,
  isNull,
  lt,
  type SQL,
  sql,
  type SQLWrapper,
} from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";

import { normaliseReference } from "@shared/rules/chargeReference";
import { isPayable } from "@shared/rules/chargeState";
import { buildPlatePattern, foldPlate, normalisePlate } from "@shared/rules/plate";
import { getDayRange } from "@shared/rules/time";
import type { ChargeQuery } from "@shared/schemas/charges";

import { matchChargeState } from "./stateCondition";
import { charges, operators, serviceRecords } from "../../db/schema";
import { FOLDED_PLATE } from "../../db/schema/columns";
import type { UserPrincipal } from "../accounts/principals";

/** Replaces each erased plate. */
export const ERASED_PLATE = "ERASED";

export const isUnerasedCharge = isNull(charges.erasedAt);

function selectOperatorValue<Column extends PgColumn>(column: Column): SQL<GetColumnData<Column>> {
  return sql`(select ${column} from ${operators} where ${eq(operators.id, charges.operatorId)})`;
}

export const chargeTimeZone = selectOperatorValue(operators.timeZone);

export const isUnpaid = sql`(${matchChargeState(isPayable)} and ${charges.paidAt} is null and ${isUnerasedCharge}
  and ${charges.issuedAt} >= ${selectOperatorValue(operators.paymentsRecordedFrom)})`;

const isRecoverable = sql`(${isUnpaid} and ${charges.status} <> 'disputed')`;

export const isOverdue = sql`(${isRecoverable} and ${charges.overdueAt} <= now())`;

/** A subquery for `value` in the latest service record of the selected charge. */
export function selectFromService<Value>(value: SQL<Value> | PgColumn): SQL<Value | null> {
  return sql`(select ${value} from ${serviceRecords} where ${eq(serviceRecords.chargeId, charges.id)}
    order by ${desc(serviceRecords.at)} limit 1)`;
}

const CONDITIONS: Record<NonNullable<ChargeQuery["condition"]>, SQL> = {
  unpaid: isUnpaid,
  recoverable: isRecoverable,
  overdue: isOverdue,
  paid: isNotNull(charges.paidAt),
  refund_due: gt(charges.refundDueMinor, 0),
  not_served: sql`${matchChargeState(isPayable)} and ${selectFromService(serviceRecords.method)} in ('drove_away', 'prevented')`,
};

/** Unlike LIKE, `strpos` gives `%` and `_` no special meaning. */
function containsSearch(search: string): SQL {
  return sql`(${charges.plate} ~ ${buildPlatePattern(search)}
    or strpos(${charges.reference}, ${normaliseReference(search)}) > 0)`;
}

/** Unlike `containsSearch`, this uses an index, so its cost does not grow with the charges. */
function startsWithSearch(search: string): SQL {
  const matchPrefix = (value: SQLWrapper, prefix: string): SQL =>
    /^[\p{L}\p{N}]+$/u.test(prefix) ? sql`${value} like ${`${prefix}%`}` : sql`false`;
  return sql`(${matchPrefix(FOLDED_PLATE, foldPlate(normalisePlate(search)))}
    or ${matchPrefix(charges.reference, normaliseReference(search))})`;
}

/** An omitted `issuer` means all of them. */
export function matchChargeQuery(
  { from, to, status, condition, zoneId, agentId, issuer, search }: ChargeQuery,
  { userId, timeZone }: Pick<UserPrincipal, "userId" | "timeZone">,
): SQL | undefined {
  const matchSearch = issuer === "me" ? containsSearch : startsWithSearch;
  return and(
    issuer === "me" ? eq(charges.agentId, userId) : undefined,
    from ? gte(charges.issuedAt, getDayRange(from, timeZone).start) : undefined,
    to ? lt(charges.issuedAt, getDayRange(to, timeZone).end) : undefined,
    status && eq(charges.status, status),
    condition && CONDITIONS[condition],
    zoneId ? eq(charges.zoneId, zoneId) : undefined,
    agentId ? eq(charges.agentId, agentId) : undefined,
    search ? matchSearch(search) : undefined,
  );
}
