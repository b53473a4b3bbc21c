import { type SQL, sql } from "drizzle-orm";
import type { SelectedFieldsFlat } from "drizzle-orm/pg-core";
import type { SelectResultFields } from "drizzle-orm/query-builders/select.types";

/** A JSON object with the keys of `fields`. Its timestamps have the database's UTC offset. */
export function buildJsonObject<Fields extends SelectedFieldsFlat>(
  fields: Fields,
): SQL<SelectResultFields<Fields>> {
  const pairs = Object.entries(fields).map(([key, field]) => sql`${sql.raw(`'${key}'`)}, ${field}`);
  return sql`json_build_object(${sql.join(pairs, sql`, `)})`;
}

/** An aggregate that turns rows into a JSON array of `buildJsonObject(fields)`. */
export function aggregateJson<Fields extends SelectedFieldsFlat>(
  fields: Fields,
  order?: SQL,
): SQL<SelectResultFields<Fields>[]> {
  const orderClause = order && sql` order by ${order}`;
  return sql`coalesce(json_agg(${buildJsonObject(fields)}${orderClause}), '[]')`;
}
