import { eq, type SQL, sql } from "drizzle-orm";

import { PAYMENT_CACHE_WINDOW_MS, PERMIT_CACHE_WINDOW_MS } from "@shared/rules/cacheWindows";
import { getPlateAffixes } from "@shared/rules/nearMatch";
import { foldPlate } from "@shared/rules/plate";
import type { AuthorisationList } from "@shared/schemas/authorisations";

import { AUTHORISATION_KINDS, endsAfter } from "./kinds";
import { aggregateJson } from "../../db/json";
import { paymentSessions, permits, whitelistEntries } from "../../db/schema";
import { type Placeholders, scopeTable } from "../../db/statements";
import {
  paymentSessionFields,
  permitFields,
  whitelistEntryFields,
} from "../sync/cachedLists/fields";

/** A vehicle's response has at most this many of its records of each kind. */
export const MAX_PLATE_RECORD_COUNT = 100;

function getCutoff(windowMs: number): SQL {
  return sql.raw(`now() - interval '${windowMs} milliseconds'`);
}

// Phones receive the records that are neither archived nor long expired.

export const isListedPermit = sql`${permits.archivedAt} is null
  and ${permits.validTo} > ${getCutoff(PERMIT_CACHE_WINDOW_MS)}`;

export const isListedWhitelistEntry = sql`${whitelistEntries.archivedAt} is null
  and ${endsAfter(whitelistEntries.validTo, getCutoff(PERMIT_CACHE_WINDOW_MS))}`;

export const isListedPayment = sql`${paymentSessions.archivedAt} is null
  and ${endsAfter(paymentSessions.paidUntil, getCutoff(PAYMENT_CACHE_WINDOW_MS))}`;

export interface PlatePatterns {
  foldedPlate: string;
  prefixPattern: string;
  suffixPattern: string;
}

/** The values that find the records of `plate` and the candidates for its near matches. */
export function getPlatePatterns(plate: string): PlatePatterns {
  const { prefix, suffix } = getPlateAffixes(plate);
  return {
    foldedPlate: foldPlate(plate),
    prefixPattern: `${prefix}%`,
    suffixPattern: `%${suffix}`,
  };
}

/** Selects the payments whose plate may be mistyped. `matchPlateRecords` decides. */
export function matchSimilarPayments(patterns: PlatePatterns | Placeholders<PlatePatterns>): SQL {
  return sql`(${paymentSessions.plate} like ${patterns.prefixPattern}
    or ${paymentSessions.plate} like ${patterns.suffixPattern})`;
}

/** A select list for the `AuthorisationRecords` of a plate, with similar payments in `zoneIds`. */
export function selectCandidateRecords(patterns: Placeholders<PlatePatterns>, zoneIds: SQL): SQL {
  const isPlatePayment = eq(paymentSessions.foldedPlate, patterns.foldedPlate);

  // Records that authorise the vehicle come first, so that the limit changes no verdict.
  function selectPlateRows(list: AuthorisationList, isListed: SQL): SQL {
    const { table, startColumn, covers } = AUTHORISATION_KINDS[list];
    const isAuthorising = sql`exists (select from unnest(${zoneIds}) checked_zone where ${covers(sql`checked_zone`, sql`now()`)})`;
    return sql`(select * from ${scopeTable(table)} where ${table.foldedPlate} = ${patterns.foldedPlate} and ${isListed}
      order by ${isAuthorising} desc, ${startColumn} desc limit ${sql.raw(String(MAX_PLATE_RECORD_COUNT))})`;
  }

  return sql`
    (select ${aggregateJson(permitFields)} from ${selectPlateRows("permits", isListedPermit)} ${permits}) as "permits",
    (select ${aggregateJson(whitelistEntryFields)}
      from ${selectPlateRows("whitelistEntries", isListedWhitelistEntry)} ${whitelistEntries}) as "whitelistEntries",
    (select ${aggregateJson(paymentSessionFields)} from (
      ${selectPlateRows("paymentSessions", isListedPayment)}
      union all
      (select * from ${scopeTable(paymentSessions)}
      where ${paymentSessions.zoneId} = any(${zoneIds}) and ${paymentSessions.archivedAt} is null
        and ${endsAfter(paymentSessions.paidUntil, sql`now()`)}
        and ${matchSimilarPayments(patterns)} and not ${isPlatePayment})
    ) ${paymentSessions}) as "paymentSessions"`;
}
