import { omit } from "es-toolkit";

import type { Operator } from "@shared/schemas/accounts";

import { requireRow } from "../../db/requireRow";
import { operators } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";

export function getDefaultPortalUrl(publicUrl: string, operatorId: string): string {
  return `${publicUrl}/portal/${operatorId}`;
}

export async function getOperator(db: ScopedDatabase, publicUrl: string): Promise<Operator> {
  const row = await requireRow(db, operators, db.scope.operatorId);
  return {
    ...omit(row, ["createdAt"]),
    portalUrl: row.portalUrl ?? getDefaultPortalUrl(publicUrl, row.id),
  };
}
