import { isNull, type SQL, sql, type SQLWrapper } from "drizzle-orm";

import type { PaymentSession, Permit, WhitelistEntry } from "@shared/schemas/authorisations";
import type { ListName } from "@shared/schemas/sync";
import type { ViolationCode } from "@shared/schemas/violationCodes";
import type { Zone } from "@shared/schemas/zones";

import {
  paymentSessionFields,
  permitFields,
  violationCodeFields,
  whitelistEntryFields,
  zoneFields,
} from "./fields";
import {
  type charges,
  paymentSessions,
  permits,
  violationCodes,
  whitelistEntries,
  zones,
} from "../../../db/schema";
import type { ScopedDatabase } from "../../../db/ScopedDatabase";
import {
  isListedPayment,
  isListedPermit,
  isListedWhitelistEntry,
} from "../../authorisations/currentRecords";

/** The phone validates a page in one task, so a larger page would stall its interface. */
export const PAGE_SIZE = 1000;
/** One polygon can have thousands of positions. */
const ZONE_PAGE_SIZE = 50;

type CachedTable =
  | typeof charges
  | typeof zones
  | typeof violationCodes
  | typeof permits
  | typeof whitelistEntries
  | typeof paymentSessions;

export interface CachedList<Item> {
  table: CachedTable;
  pageSize: number;
  /** Selects the rows that belong on a phone. */
  isListed: SQL;
  /** Selects the rows that are, or ever were, in one of `zoneIds`. Absent if zones do not apply. */
  wasInZones?: (zoneIds: SQLWrapper) => SQL;
  selectItems: (db: ScopedDatabase, condition: SQL) => Promise<Item[]>;
}

function hasCoveredZones(
  table: typeof permits | typeof whitelistEntries,
  zoneIds: SQLWrapper,
): SQL {
  return sql`(${table.coversAllZones} or ${table.wasInAllZones}
    or (${table.formerZoneIds} || ${table.zoneIds}) && ${zoneIds})`;
}

export const zoneList: CachedList<Zone> = {
  table: zones,
  pageSize: ZONE_PAGE_SIZE,
  isListed: isNull(zones.archivedAt),
  wasInZones: (zoneIds) => sql`${zones.id} = any(${zoneIds})`,
  selectItems: (db, condition) => db.select(zoneFields, zones, condition),
};

export const violationCodeList: CachedList<ViolationCode> = {
  table: violationCodes,
  pageSize: PAGE_SIZE,
  isListed: isNull(violationCodes.archivedAt),
  selectItems: (db, condition) => db.select(violationCodeFields, violationCodes, condition),
};

export const permitList: CachedList<Permit> = {
  table: permits,
  pageSize: PAGE_SIZE,
  isListed: isListedPermit,
  wasInZones: (zoneIds) => hasCoveredZones(permits, zoneIds),
  selectItems: (db, condition) => db.select(permitFields, permits, condition),
};

export const whitelistEntryList: CachedList<WhitelistEntry> = {
  table: whitelistEntries,
  pageSize: PAGE_SIZE,
  isListed: isListedWhitelistEntry,
  wasInZones: (zoneIds) => hasCoveredZones(whitelistEntries, zoneIds),
  selectItems: (db, condition) => db.select(whitelistEntryFields, whitelistEntries, condition),
};

export const paymentSessionList: CachedList<PaymentSession> = {
  table: paymentSessions,
  pageSize: PAGE_SIZE,
  isListed: isListedPayment,
  wasInZones: (zoneIds) =>
    sql`(${paymentSessions.formerZoneIds} || ${paymentSessions.zoneId}) && ${zoneIds}`,
  selectItems: (db, condition) => db.select(paymentSessionFields, paymentSessions, condition),
};

export const CACHED_LISTS: Partial<Record<ListName, CachedList<unknown>>> = {
  zones: zoneList,
  violationCodes: violationCodeList,
  permits: permitList,
  whitelistEntries: whitelistEntryList,
  paymentSessions: paymentSessionList,
};
