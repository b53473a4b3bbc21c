import { type SQL, sql, type SQLWrapper } from "drizzle-orm";
import { memoize } from "es-toolkit";

import { foldPlate } from "@shared/rules/plate";
import { toTimestamp } from "@shared/rules/time";
import {
  AUTHORISATION_LISTS,
  type AuthorisationList,
  type AuthorisationRecord,
} from "@shared/schemas/authorisations";
import type { ChargeNotice } from "@shared/schemas/charges";

import { AUTHORISATION_KINDS, endsAfter } from "./kinds";
import { authorisationVersions, type VersionSource } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { defineStatement, listFields, type Placeholders, scopeTable } from "../../db/statements";

export type RecordVersion<List extends AuthorisationList = AuthorisationList> =
  AuthorisationRecord<List> & {
    recordedAt: string;
    archivedAt: string | null;
    source: VersionSource;
  };

type ChargedVehicle = Pick<ChargeNotice, "plate" | "zoneId" | "issuedAt">;

/** Selects the replaced versions that were current at the time `at`. */
export function wasCurrentAt(at: SQLWrapper | string): SQL {
  const { recordedAt, replacedAt } = authorisationVersions;
  return sql`${recordedAt} <= ${at} and ${replacedAt} > ${at}`;
}

/** A FROM item under the name of the list's table: its rows, and their replaced versions. */
function uniteVersions(list: AuthorisationList, rowCondition: SQL, versionCondition: SQL): SQL {
  const { table } = AUTHORISATION_KINDS[list];
  return sql`(
    select * from ${scopeTable(table)} where ${rowCondition}
    union all
    select replaced_row.* from ${scopeTable(authorisationVersions)},
      jsonb_populate_record(null::${table}, ${authorisationVersions.storedRow}) replaced_row
    where ${authorisationVersions.list} = ${list} and ${versionCondition}
  ) ${table}`;
}

const getVersionsStatement = memoize((list: AuthorisationList) => {
  const { table, fields } = AUTHORISATION_KINDS[list];
  const { id, version, source, archivedAt } = table;
  const recordedAt = sql`coalesce(${table.updatedAt}, ${table.createdAt})`;

  return defineStatement(`select_${list}_versions`, ({ ids }: Placeholders<{ ids: string[] }>) => {
    const hasRecordId = sql`${authorisationVersions.recordId} = any(${ids})`;
    return sql`select ${listFields({ ...fields, source, archivedAt, recordedAt })}
      from ${uniteVersions(list, sql`${id} = any(${ids})`, hasRecordId)}
      order by ${id}, ${version}`;
  });
});

/** Lists every version of the records `ids`, oldest first within each record. */
export async function listVersions<List extends AuthorisationList>(
  db: ScopedDatabase,
  list: List,
  ids: string[],
): Promise<RecordVersion<List>[]> {
  return (await db.execute(getVersionsStatement(list), { ids })) as RecordVersion<List>[];
}

const selectIsAuthorised = defineStatement(
  "select_is_authorised",
  (values: Placeholders<ChargedVehicle & { foldedPlate: string; receivedAt: string }>) => {
    const issuedAt = sql`${values.issuedAt}::timestamptz`;
    const receivedAt = sql`${values.receivedAt}::timestamptz`;

    const selectCoveringRecords = AUTHORISATION_LISTS.map((list) => {
      const { table, covers } = AUTHORISATION_KINDS[list];
      const coversTime = (at: SQL): SQL =>
        sql`(${covers(values.zoneId, at)} and ${endsAfter(table.archivedAt, at)})`;
      const countsAtArrival =
        list === "paymentSessions" ? sql`${issuedAt} > ${receivedAt}` : sql`true`;
      const versions = uniteVersions(
        list,
        sql`${table.foldedPlate} = ${values.foldedPlate} and ${table.plate} = ${values.plate}`,
        sql`${authorisationVersions.plate} = ${values.plate} and ${wasCurrentAt(issuedAt)}`,
      );
      return sql`select from ${versions}
        where ${coversTime(issuedAt)} or (${countsAtArrival} and ${coversTime(receivedAt)})`;
    });
    return sql`${sql.join(selectCoveringRecords, sql` union all `)} limit 1`;
  },
);

/**
 * Whether a record authorises the vehicle of a charge that arrives now. Both the current version and
 * the one recorded at `issuedAt` count. So does a permit or a whitelist entry that covers the present,
 * and a payment that does if `issuedAt` is in the future, which shows that the phone's clock was ahead.
 */
export async function hasAuthorisation(
  db: ScopedDatabase,
  charge: ChargedVehicle,
): Promise<boolean> {
  const rows = await db.execute(selectIsAuthorised, {
    ...charge,
    foldedPlate: foldPlate(charge.plate),
    receivedAt: toTimestamp(Date.now()),
  });
  return rows.length > 0;
}
