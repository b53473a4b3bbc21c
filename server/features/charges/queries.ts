import { and, eq, gte, lt, type SQL, sql, type SQLWrapper } from "drizzle-orm";

import { normaliseReference } from "@shared/rules/chargeReference";
import { buildPlatePattern, foldPlate, normalisePlate } from "@shared/rules/plate";
import { getDayRange } from "@shared/rules/time";
import type { Charge, listChargesEndpoint } from "@shared/schemas/charges";
import type { Page } from "@shared/schemas/common";
import type { EndpointRequest } from "@shared/schemas/endpoint";

import { chargeFields } from "./fields";
import { createKeyset } from "../../db/pagination";
import { getMissingRowError, requireRow } from "../../db/requireRow";
import { charges } from "../../db/schema";
import { FOLDED_PLATE } from "../../db/schema/columns";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { defineStatement, type Placeholders, selectScoped } from "../../db/statements";
import { HttpError } from "../../http/HttpError";
import type { UserPrincipal } from "../accounts/principals";

type ChargeRow = typeof charges.$inferSelect;
type ChargeQuery = EndpointRequest<typeof listChargesEndpoint>["query"];

const PAGE_SIZE = 50;

const selectCharge = defineStatement("select_charge", ({ id }: Placeholders<{ id: string }>) =>
  selectScoped(chargeFields, charges, eq(charges.id, id)),
);

export async function findCharge(db: ScopedDatabase, id: string): Promise<Charge | undefined> {
  const [charge] = await db.execute(selectCharge, { id });
  return charge;
}

/** Returns the charge `id`, or throws 403 or 404. */
export async function getCharge(db: ScopedDatabase, id: string): Promise<Charge> {
  const charge = await findCharge(db, id);
  if (!charge) throw await getMissingRowError(db, charges, id);
  return charge;
}

/** Returns the charge `id` if `agentId` issued it, or throws 403 or 404. */
export async function requireOwnCharge(
  db: ScopedDatabase,
  id: string,
  agentId: string,
): Promise<ChargeRow> {
  const charge = await requireRow(db, charges, id);
  if (charge.agentId === agentId) return charge;
  throw new HttpError(403, "forbidden", `Charge ${id} was issued by another user`);
}

/** Finds a charge by what its ticket shows. The reference alone is not unique. */
export async function findChargeId(
  db: ScopedDatabase,
  { reference, plate }: Pick<Charge, "reference" | "plate">,
): Promise<string | undefined> {
  const platePattern = `^${buildPlatePattern(plate)}$`;
  const matchesTicket = and(
    eq(charges.reference, reference),
    sql`${charges.plate} ~ ${platePattern}`,
  );
  const [charge] = await db.select({ id: charges.id }, charges, matchesTicket);
  return charge?.id;
}

/** Unlike LIKE, `strpos` gives `%` and `_` no special meaning. */
function matchesSearch(search: string): SQL {
  return sql`(${charges.plate} ~ ${buildPlatePattern(search)}
    or strpos(${charges.reference}, ${normaliseReference(search)}) > 0)`;
}

/** Unlike a search for any part, this uses an index, so its cost does not grow with the charges. */
export function startsWithSearch(search: string): SQL {
  const matchPrefix = (value: SQLWrapper, prefix: string): SQL =>
    /^[\p{L}\p{N}]+$/u.test(prefix) ? sql`${value} like ${`${prefix}%`}` : sql`false`;
  return sql`(${matchPrefix(FOLDED_PLATE, foldPlate(normalisePlate(search)))}
    or ${matchPrefix(charges.reference, normaliseReference(search))})`;
}

export async function listCharges(
  db: ScopedDatabase,
  { userId, timeZone }: UserPrincipal,
  { from, to, status, issuer, search, cursor }: ChargeQuery,
): Promise<Page<Charge>> {
  const keyset = createKeyset({
    columns: [charges.issuedAt, charges.id],
    direction: "desc",
    pageSize: PAGE_SIZE,
    cursor,
  });
  const matchSearch = issuer === "all" ? startsWithSearch : matchesSearch;
  const condition = and(
    issuer === "all" ? undefined : eq(charges.agentId, userId),
    from ? gte(charges.issuedAt, getDayRange(from, timeZone).start) : undefined,
    to ? lt(charges.issuedAt, getDayRange(to, timeZone).end) : undefined,
    status ? eq(charges.status, status) : undefined,
    search ? matchSearch(search) : undefined,
    keyset.condition,
  );
  const rows = await db
    .select(chargeFields, charges, condition)
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  return keyset.toPage(rows, (charge) => [charge.issuedAt, charge.id]);
}
