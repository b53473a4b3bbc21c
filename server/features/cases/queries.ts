import { and, count, eq, isNotNull, type SQL, sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { pick } from "es-toolkit";

import type { Page } from "@shared/schemas/common";
import {
  type CaseListQuery,
  type ChargeSummary,
  chargeSummarySchema,
} from "@shared/schemas/decisions";

import { buildJsonObject } from "../../db/json";
import { createKeyset } from "../../db/pagination";
import { charges, type disputes, type reviews } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { chargeFields } from "../charges/fields";

export type CaseTable = typeof disputes | typeof reviews;

interface CaseKeyset {
  condition: SQL | undefined;
  order: SQL[];
  limit: number;
  toPage: <Item extends { id: string; decidedAt: string | null }>(
    rows: Item[],
    getOpenedAt: (item: Item) => string,
  ) => Page<Item>;
}

export const CASE_PAGE_SIZE = 30;

export const chargeSummaryFields = pick(chargeFields, chargeSummarySchema.keyof().options);

/** A subquery for the charge of the selected row of `table`. */
export function selectChargeSummary(table: CaseTable): SQL<ChargeSummary> {
  return sql`(select ${buildJsonObject(chargeSummaryFields)} from ${charges}
    where ${eq(charges.id, table.chargeId)})`;
}

/** Decided cases are ordered by latest decision. Any other list starts with the longest wait. */
export function createCaseKeyset(
  table: CaseTable,
  openedAtColumn: PgColumn,
  { status, cursor }: CaseListQuery,
): CaseKeyset {
  const isDecided = status === "decided";
  const keyset = createKeyset({
    columns: [isDecided ? table.decidedAt : openedAtColumn, table.id],
    direction: isDecided ? "desc" : "asc",
    pageSize: CASE_PAGE_SIZE,
    cursor,
  });
  const statusConditions = { open: eq(table.status, "open"), decided: isNotNull(table.decidedAt) };
  return {
    ...keyset,
    condition: and(keyset.condition, status && statusConditions[status]),
    toPage: (rows, getOpenedAt) =>
      keyset.toPage(rows, (row) => [
        isDecided && row.decidedAt ? row.decidedAt : getOpenedAt(row),
        row.id,
      ]),
  };
}

export async function countOpenCases(db: ScopedDatabase, table: CaseTable): Promise<number> {
  const [row] = await db.select({ caseCount: count() }, table, eq(table.status, "open"));
  return row?.caseCount ?? 0;
}
