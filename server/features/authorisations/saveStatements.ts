import { type SQL, sql, type SQLWrapper } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { memoize, omit, snakeCase } from "es-toolkit";

import type { AuthorisationList } from "@shared/schemas/authorisations";

import { AUTHORISATION_KINDS } from "./kinds";
import { authorisationVersions } from "../../db/schema";
import {
  defineStatement,
  isInScope,
  type Placeholders,
  scopeOperatorId,
  scopeTable,
} from "../../db/statements";

// The records are one JSON parameter, because the query builder is too slow for 100,000 rows.

type SaveValues = Placeholders<{ recordsJson: string; sourceJson: string }>;
type Columns = Record<string, PgColumn>;

/** Unlike `now()`, this follows the row's lock, so the times of a record's versions are in order. */
const SAVE_TIME = sql`date_trunc('milliseconds', statement_timestamp())`;

export function getValueColumns(list: AuthorisationList): Columns {
  return omit(AUTHORISATION_KINDS[list].fields, ["id", "version"]);
}

/** A FROM item named `records`, with `id`, `isArchived` and the keys of `columns`. */
function parseRecords(recordsJson: SQLWrapper, columns: Columns): SQL {
  const definitions = Object.entries(columns).map(
    ([key, column]) => `"${key}" ${column.getSQLType()}`,
  );
  return sql`json_to_recordset(${recordsJson})
    as records (id uuid, "isArchived" boolean, ${sql.raw(definitions.join(", "))})`;
}

function listColumnNames(columns: Columns): SQL {
  return sql.raw(Object.keys(columns).map(snakeCase).join(", "));
}

function listRecordValues(columns: Columns): SQL {
  const values = Object.entries(columns).map(([key, column]) => {
    const value = sql`records.${sql.identifier(key)}`;
    return column.hasDefault ? sql`coalesce(${value}, ${column.default})` : value;
  });
  return sql.join(values, sql`, `);
}

export const getInsertStatement = memoize((list: AuthorisationList) => {
  const { table } = AUTHORISATION_KINDS[list];
  const columns = getValueColumns(list);
  if ("externalId" in table) columns.externalId = table.externalId;

  return defineStatement(
    `insert_${list}`,
    ({ recordsJson, sourceJson }: SaveValues) => sql`
      insert into ${table} (id, operator_id, source, archived_at, ${listColumnNames(columns)})
      select records.id, ${scopeOperatorId}, ${sourceJson},
        case when records."isArchived" then ${SAVE_TIME} end, ${listRecordValues(columns)}
      from ${parseRecords(recordsJson, columns)}`,
  );
});

export const getUpdateStatement = memoize((list: AuthorisationList) => {
  const { table } = AUTHORISATION_KINDS[list];
  const columns = getValueColumns(list);

  // Both parts read one snapshot, so the insert copies the rows as they were before the update.
  return defineStatement(
    `update_${list}`,
    ({ recordsJson, sourceJson }: SaveValues) => sql`
      with updated as (
        update ${table}
        set (${listColumnNames(columns)}) = (${listRecordValues(columns)}),
          version = version + 1, source = ${sourceJson}, updated_at = ${SAVE_TIME},
          archived_at = case when records."isArchived" then coalesce(archived_at, ${SAVE_TIME}) end
        from ${parseRecords(recordsJson, columns)}
        where ${table.id} = records.id and ${isInScope(table)}
        returning ${table.id}
      )
      insert into ${authorisationVersions}
        (operator_id, list, record_id, version, plate, recorded_at, replaced_at, stored_row)
      select operator_id, ${list}, id, version, plate, coalesce(updated_at, created_at),
        ${SAVE_TIME}, to_jsonb(${table})
      from ${scopeTable(table)} join updated using (id)`,
  );
});
