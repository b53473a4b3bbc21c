import { asc, desc, type SQL, sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { z } from "zod";

import { idSchema, type Page, timestampSchema } from "@shared/schemas/common";

import { createFieldError } from "../http/HttpError";

export function encodeCursor(value: unknown): string {
  return Buffer.from(JSON.stringify(value)).toString("base64url");
}

export function decodeCursor<Value>(cursor: string, schema: z.ZodType<Value>): Value {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    throw createFieldError({ cursor: "Expected a cursor that this list returned" });
  }
}

const timeKeySchema = z.tuple([timestampSchema, idSchema]);
type TimeKey = z.infer<typeof timeKeySchema>;

interface KeysetOptions {
  columns: [time: PgColumn, id: PgColumn];
  direction: "asc" | "desc";
  pageSize: number;
  cursor: string | undefined;
}

interface Keyset {
  condition: SQL | undefined;
  order: SQL[];
  /** One more than the page size; the extra row shows that another page exists. */
  limit: number;
  toPage: <Item>(rows: Item[], getKey: (item: Item) => TimeKey) => Page<Item>;
}

/** The query clauses for one page of a list that is ordered by a time and then by id. */
export function createKeyset({ columns, direction, pageSize, cursor }: KeysetOptions): Keyset {
  const operator = direction === "asc" ? sql`>` : sql`<`;
  const key = cursor === undefined ? undefined : decodeCursor(cursor, timeKeySchema);
  return {
    condition: key && sql`(${columns[0]}, ${columns[1]}) ${operator} (${key[0]}, ${key[1]})`,
    order: columns.map(direction === "asc" ? asc : desc),
    limit: pageSize + 1,
    toPage: (rows, getKey) => {
      const items = rows.slice(0, pageSize);
      const lastItem = items.at(-1);
      const hasMore = rows.length > pageSize;
      return {
        items,
        hasMore,
        cursor: hasMore && lastItem ? encodeCursor(getKey(lastItem)) : null,
      };
    },
  };
}

export function toSinglePage<Item>(items: Item[]): Page<Item> {
  return { items, cursor: null, hasMore: false };
}
