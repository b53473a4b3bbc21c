import { and, eq, inArray, not, or, type SQL, sql } from "drizzle-orm";
import type { PgColumn, SelectedFieldsFlat } from "drizzle-orm/pg-core";
import type { SelectResultFields } from "drizzle-orm/query-builders/select.types";

import { buildPlatePattern } from "@shared/rules/plate";
import {
  type ItemState,
  TABLE_PAGE_SIZE,
  type TablePage,
  type TableQuery,
} from "@shared/schemas/console/collection";

import type { OperatorTable } from "../db/accessScope";
import { countRows } from "../db/rows";
import type { ScopedDatabase } from "../db/ScopedDatabase";
import { HttpError } from "../http/HttpError";

type StateFilter = ItemState | "any";

interface TableDefinition<Fields> {
  table: OperatorTable & { id: PgColumn };
  fields: Fields;
  isArchived?: SQL;
  /** The rows that are listed unless a request names a state. By default, the current ones. */
  listedState?: StateFilter;
  matchSearch: (search: string, db: ScopedDatabase) => SQL[] | Promise<SQL[]>;
  order: (SQL | PgColumn)[];
}

export interface TableReader<Item> {
  listItems: (db: ScopedDatabase, query: TableQuery) => Promise<TablePage<Item>>;
  /** Throws 404 unless the item is in `state`, which by default is the listed one. */
  getItem: (db: ScopedDatabase, id: string, state?: StateFilter) => Promise<Item>;
  /** Returns the items of `ids` that are in `state`. Throws 404 if an id is in no state. */
  getItems: (db: ScopedDatabase, ids: string[], state: ItemState) => Promise<Item[]>;
}

function toSubstringPattern(text: string): string {
  return `%${text.replace(/[\\%_]/g, "\\$&")}%`;
}

/** ILIKE has the same result, but converts the pattern to lower case again for every row. */
export function matchText(column: PgColumn, search: string): SQL {
  return sql`lower(${column}) like lower(${toSubstringPattern(search)})`;
}

export function matchPlate(column: PgColumn, search: string): SQL {
  const pattern = buildPlatePattern(search);
  return pattern === "" ? sql`false` : sql`${column} ~ ${pattern}`;
}

/**
 * Matches by the name of the `table` row that `column` refers to, with one id or an array of them.
 * The ids are read first, because a subquery hides from the planner that there are usually none.
 */
export async function matchReferencedName(
  db: ScopedDatabase,
  column: PgColumn,
  table: OperatorTable & { id: PgColumn; name: PgColumn },
  search: string,
): Promise<SQL> {
  const rows = await db.select({ id: table.id }, table, matchText(table.name, search));
  const ids = rows.map(({ id }) => id);
  return ids.length === 0 ? sql`false` : sql`array[${column}] && ${sql.param(ids)}`;
}

export function createTableReader<Fields extends SelectedFieldsFlat>({
  table,
  fields,
  isArchived = sql`false`,
  listedState = "current",
  matchSearch,
  order,
}: TableDefinition<Fields>): TableReader<SelectResultFields<Fields>> {
  const stateConditions = { current: not(isArchived), archived: isArchived, any: undefined };

  async function selectItems(
    db: ScopedDatabase,
    condition: SQL | undefined,
    { offset = 0, limit = TABLE_PAGE_SIZE } = {},
  ): Promise<SelectResultFields<Fields>[]> {
    const rows = await db
      .select<SelectedFieldsFlat, typeof table>(fields, table, condition)
      .orderBy(...order, table.id)
      .limit(limit)
      .offset(offset);
    // Drizzle's conditional types do not resolve for generic fields.
    return rows as SelectResultFields<Fields>[];
  }

  return {
    listItems: async (db, { search, state, cursor }) => {
      const searchConditions = search ? await matchSearch(search, db) : [];
      const condition = and(stateConditions[state ?? listedState], or(...searchConditions));
      const offset = Number(cursor ?? 0);
      const items = await selectItems(db, condition, { offset });
      const isOnlyPage = offset === 0 && items.length < TABLE_PAGE_SIZE;
      const totalCount = isOnlyPage ? items.length : await countRows(db, table, condition);
      const nextOffset = offset + items.length;
      const hasMore = nextOffset < totalCount;
      return { items, totalCount, hasMore, cursor: hasMore ? String(nextOffset) : null };
    },

    getItem: async (db, id, state = listedState) => {
      const [item] = await selectItems(db, and(stateConditions[state], eq(table.id, id)));
      if (!item) throw new HttpError(404, "not_found", `No current record has id ${id}`);
      return item;
    },

    getItems: async (db, ids, state) => {
      const isRequested = inArray(table.id, ids);
      if ((await countRows(db, table, isRequested)) < new Set(ids).size) {
        throw new HttpError(404, "not_found", "ids contains an id that no record has");
      }
      return selectItems(db, and(stateConditions[state], isRequested), { limit: ids.length });
    },
  };
}
