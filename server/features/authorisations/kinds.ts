import { type SQL, sql, type SQLWrapper } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";

import type { AuthorisationList } from "@shared/schemas/authorisations";

import { paymentSessions, permits, whitelistEntries } from "../../db/schema";
import {
  paymentSessionFields,
  permitFields,
  whitelistEntryFields,
} from "../sync/cachedLists/fields";

/** What differs between permits, whitelist entries and payments. */
export interface AuthorisationKind {
  table: typeof permits | typeof whitelistEntries | typeof paymentSessions;
  /** Selects the record as the API sends it. */
  fields: Record<string, PgColumn>;
  startColumn: PgColumn;
  endColumn: PgColumn;
  /** The SQL form of `shared/rules/authorisation.ts`. A test compares the two. */
  covers: (zoneId: SQLWrapper, at: SQLWrapper) => SQL;
}

/** An `endColumn` that is NULL never ends. */
export function endsAfter(endColumn: PgColumn, at: SQLWrapper | string): SQL {
  return sql`(${endColumn} is null or ${endColumn} > ${at})`;
}

function coversZone(table: typeof permits | typeof whitelistEntries, zoneId: SQLWrapper): SQL {
  return sql`(${table.coversAllZones} or ${zoneId} = any(${table.zoneIds}))`;
}

export const AUTHORISATION_KINDS: Record<AuthorisationList, AuthorisationKind> = {
  permits: {
    table: permits,
    fields: permitFields,
    startColumn: permits.validFrom,
    endColumn: permits.validTo,
    covers: (zoneId, at) => sql`${coversZone(permits, zoneId)}
      and ${permits.validFrom} <= ${at} and ${permits.validTo} >= ${at}`,
  },
  whitelistEntries: {
    table: whitelistEntries,
    fields: whitelistEntryFields,
    startColumn: whitelistEntries.validFrom,
    endColumn: whitelistEntries.validTo,
    covers: (zoneId, at) => sql`${coversZone(whitelistEntries, zoneId)}
      and ${whitelistEntries.validFrom} <= ${at} and ${endsAfter(whitelistEntries.validTo, at)}`,
  },
  paymentSessions: {
    table: paymentSessions,
    fields: paymentSessionFields,
    startColumn: paymentSessions.startedAt,
    endColumn: paymentSessions.paidUntil,
    covers: (zoneId, at) => sql`${paymentSessions.zoneId} = ${zoneId}
      and ${paymentSessions.startedAt} <= ${at} and ${endsAfter(paymentSessions.paidUntil, at)}`,
  },
};
