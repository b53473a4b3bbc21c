import { and, count, eq, ilike, like, or, type SQL, sql } from "drizzle-orm";
import type { PgColumn, SelectedFieldsFlat } from "drizzle-orm/pg-core";
import type { SelectResultFields } from "drizzle-orm/query-builders/select.types";

import { normalisePlate } from "@shared/rules/plate";
import {
  TABLE_PAGE_SIZE,
  type TablePage,
  type TableQuery,
} from "@shared/schemas/console/collection";

import type { OperatorTable } from "../../db/accessScope";
import { zones } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { HttpError } from "../../http/HttpError";

interface TableDefinition<Fields> {
  table: OperatorTable & { id: PgColumn };
  fields: Fields;
  /** Selects the rows that the console shows. By default, all. */
  isListed?: SQL;
  matchSearch: (search: string, operatorId: string) => SQL[];
  order: (SQL | PgColumn)[];
}

export interface TableReader<Item> {
  listItems: (db: ScopedDatabase, query: TableQuery) => Promise<TablePage<Item>>;
  /** Throws 404 unless the item is listed. */
  getItem: (db: ScopedDatabase, id: string) => Promise<Item>;
}

function toSubstringPattern(text: string): string {
  return `%${text.replace(/[\\%_]/g, "\\$&")}%`;
}

export function matchText(column: PgColumn | SQL, search: string): SQL {
  return ilike(column, toSubstringPattern(search));
}

export function matchPlate(column: PgColumn, search: string): SQL {
  const plate = normalisePlate(search);
  return plate === "" ? sql`false` : like(column, toSubstringPattern(plate));
}

/** Matches by the zone's name. `column` holds one zone id or an array of them. */
export function matchZone(column: PgColumn, search: string, operatorId: string): SQL {
  const isMatch = and(eq(zones.operatorId, operatorId), matchText(zones.name, search));
  return sql`array[${column}] && array(select ${zones.id} from ${zones} where ${isMatch})`;
}

export function createTableReader<Fields extends SelectedFieldsFlat>({
  table,
  fields,
  isListed,
  matchSearch,
  order,
}: TableDefinition<Fields>): TableReader<SelectResultFields<Fields>> {
  async function selectPage(
    db: ScopedDatabase,
    condition: SQL | undefined,
    offset: number,
  ): Promise<SelectResultFields<Fields>[]> {
    const rows = await db
      .select<SelectedFieldsFlat, typeof table>(fields, table, condition)
      .orderBy(...order, table.id)
      .limit(TABLE_PAGE_SIZE)
      .offset(offset);
    // Drizzle's conditional types do not resolve for generic fields.
    return rows as SelectResultFields<Fields>[];
  }

  return {
    listItems: async (db, { search, cursor }) => {
      const searchConditions = search ? matchSearch(search, db.scope.operatorId) : [];
      const condition = and(isListed, or(...searchConditions));
      const offset = Number(cursor ?? 0);
      const items = await selectPage(db, condition, offset);
      const isOnlyPage = offset === 0 && items.length < TABLE_PAGE_SIZE;
      const totalCount = isOnlyPage ? items.length : await countRows(db, table, condition);
      const nextOffset = offset + items.length;
      const hasMore = nextOffset < totalCount;
      return { items, totalCount, hasMore, cursor: hasMore ? String(nextOffset) : null };
    },

    getItem: async (db, id) => {
      const [item] = await selectPage(db, and(isListed, eq(table.id, id)), 0);
      if (!item) throw new HttpError(404, "not_found", `No current record has id ${id}`);
      return item;
    },
  };
}

export async function countRows(
  db: ScopedDatabase,
  table: OperatorTable,
  condition: SQL | undefined,
): Promise<number> {
  const [row] = await db.select({ rowCount: count() }, table, condition);
  return row?.rowCount ?? 0;
}
