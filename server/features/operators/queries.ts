import { eq } from "drizzle-orm";
import { omit } from "es-toolkit";

import type { Operator } from "@shared/schemas/accounts";
import type { OperatorDetails } from "@shared/schemas/console/operator";

import { getPortalPath } from "./portalPaths";
import type { Database } from "../../db/database";
import { requireRow } from "../../db/requireRow";
import { operators } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";

const SLUG_PATTERN = /^[a-z0-9-]+$/i;

export function getDefaultPortalUrl(publicUrl: string, slug: string): string {
  return `${publicUrl}${getPortalPath(slug)}`;
}

export async function getOperatorDetails(
  db: ScopedDatabase,
  publicUrl: string,
): Promise<OperatorDetails> {
  const row = await requireRow(db, operators, db.scope.operatorId);
  const defaultPortalUrl = getDefaultPortalUrl(publicUrl, row.slug);
  return {
    ...omit(row, ["slug", "createdAt"]),
    portalUrl: row.portalUrl ?? defaultPortalUrl,
    defaultPortalUrl,
  };
}

export async function getOperator(db: ScopedDatabase, publicUrl: string): Promise<Operator> {
  return omit(await getOperatorDetails(db, publicUrl), ["defaultPortalUrl"]);
}

/** Finds an operator by its slug in any case. */
export async function findOperatorKeys(
  database: Database,
  slug: string,
): Promise<{ id: string; slug: string } | undefined> {
  if (!SLUG_PATTERN.test(slug)) return undefined;

  const [keys] = await database
    .select({ id: operators.id, slug: operators.slug })
    .from(operators)
    .where(eq(operators.slug, slug.toLowerCase()));
  return keys;
}
