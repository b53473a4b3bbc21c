import { and, eq, type SQL, sql } from "drizzle-orm";

import { buildPlatePattern } from "@shared/rules/plate";
import type { Charge, ChargeQuery } from "@shared/schemas/charges";
import type { Page } from "@shared/schemas/common";

import { isUnerasedCharge, matchChargeQuery } from "./conditions";
import { chargeFields, toCharge } from "./fields";
import { createKeyset } from "../../db/pagination";
import { getMissingRowError, requireRow } from "../../db/requireRow";
import { charges } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { defineStatement, type Placeholders, selectScoped } from "../../db/statements";
import { HttpError } from "../../http/HttpError";
import type { UserPrincipal } from "../accounts/principals";

const PAGE_SIZE = 50;

const selectCharge = defineStatement("select_charge", ({ id }: Placeholders<{ id: string }>) =>
  selectScoped(chargeFields, charges, eq(charges.id, id)),
);

export async function findCharge(db: ScopedDatabase, id: string): Promise<Charge | undefined> {
  const [row] = await db.execute(selectCharge, { id });
  return row && toCharge(row);
}

/** Returns the charge `id`, or throws 403 or 404. */
export async function getCharge(db: ScopedDatabase, id: string): Promise<Charge> {
  const charge = await findCharge(db, id);
  if (!charge) throw await getMissingRowError(db, charges, id);
  return charge;
}

export async function selectCharges(
  db: ScopedDatabase,
  condition: SQL | undefined,
): Promise<Charge[]> {
  return (await db.select(chargeFields, charges, condition).orderBy(charges.issuedAt)).map(
    toCharge,
  );
}

/** Returns the charge `id` for a write, or throws 403, 404 or, once it is erased, 410. */
export async function requireUnerasedCharge(
  db: ScopedDatabase,
  id: string,
): Promise<typeof charges.$inferSelect> {
  const charge = await requireRow(db, charges, id);
  if (charge.erasedAt) throw new HttpError(410, "erased", `Charge ${id} has been erased`);
  return charge;
}

/** `requireUnerasedCharge` for a write that only the charge's issuer can make. */
export async function requireOwnCharge(
  db: ScopedDatabase,
  id: string,
  agentId: string,
): Promise<typeof charges.$inferSelect> {
  const charge = await requireUnerasedCharge(db, id);
  if (charge.agentId === agentId) return charge;
  throw new HttpError(403, "forbidden", `Charge ${id} was issued by another user`);
}

/** Finds a charge by its id, or by what its ticket shows. Two charges can share a reference. */
export async function findChargeId(
  db: ScopedDatabase,
  { chargeId, reference = "", plate }: { chargeId?: string; reference?: string; plate?: string },
): Promise<string | undefined> {
  const matchesTicket = and(
    eq(charges.reference, reference),
    plate ? sql`${charges.plate} ~ ${`^${buildPlatePattern(plate)}$`}` : undefined,
  );
  const rows = await db.select(
    { id: charges.id },
    charges,
    and(isUnerasedCharge, chargeId ? eq(charges.id, chargeId) : matchesTicket),
  );
  return rows.length === 1 ? rows[0]?.id : undefined;
}

export async function listCharges(
  db: ScopedDatabase,
  principal: UserPrincipal,
  {
    cursor,
    issuer = principal.audience === "phone" ? "me" : "all",
    ...query
  }: ChargeQuery & { cursor?: string },
): Promise<Page<Charge>> {
  const keyset = createKeyset({
    columns: [charges.issuedAt, charges.id],
    direction: "desc",
    pageSize: PAGE_SIZE,
    cursor,
  });
  // A phone that missed an erased charge of its own would treat it as lost, and send it again.
  const condition = and(
    matchChargeQuery({ ...query, issuer }, principal),
    issuer === "me" ? undefined : isUnerasedCharge,
    keyset.condition,
  );
  const rows = await db
    .select(chargeFields, charges, condition)
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  return keyset.toPage(rows.map(toCharge), (charge) => [charge.issuedAt, charge.id]);
}
