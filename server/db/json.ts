import { type SQL, sql } from "drizzle-orm";
import type { SelectedFieldsFlat } from "drizzle-orm/pg-core";
import type { SelectResultFields } from "drizzle-orm/query-builders/select.types";

/** An aggregate that turns rows into a JSON array of objects with the keys of `fields`. */
export function aggregateJson<Fields extends SelectedFieldsFlat>(
  fields: Fields,
  order?: SQL,
): SQL<SelectResultFields<Fields>[]> {
  const pairs = Object.entries(fields).map(([key, field]) => sql`${sql.raw(`'${key}'`)}, ${field}`);
  const orderClause = order && sql` order by ${order}`;
  return sql`coalesce(json_agg(json_build_object(${sql.join(pairs, sql`, `)})${orderClause}), '[]')`;
}
