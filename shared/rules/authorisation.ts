import type {
  AuthorisationRecords,
  PaymentSession,
  Permit,
  WhitelistEntry,
} from "../schemas/authorisations";

/** The end of a period in epoch milliseconds. A null `end` is infinitely late. */
export function getEndMs(end: string | null): number {
  return end === null ? Infinity : Date.parse(end);
}

export function coversZone(
  record: Pick<Permit, "coversAllZones" | "zoneIds">,
  zoneId: string,
): boolean {
  return record.coversAllZones || record.zoneIds.includes(zoneId);
}

export function isPermitValid(permit: Permit, atMs: number): boolean {
  return Date.parse(permit.validFrom) <= atMs && atMs <= Date.parse(permit.validTo);
}

export function isWhitelistEntryValid(entry: WhitelistEntry, atMs: number): boolean {
  return Date.parse(entry.validFrom) <= atMs && atMs < getEndMs(entry.validTo);
}

export function isPaymentValid(payment: PaymentSession, atMs: number): boolean {
  return Date.parse(payment.startedAt) <= atMs && atMs < getEndMs(payment.paidUntil);
}

/** Returns those of `records` that cover `zoneId` at the time `atMs`. */
export function findAuthorisingRecords(
  records: AuthorisationRecords,
  zoneId: string,
  atMs: number,
): AuthorisationRecords {
  return {
    permits: records.permits.filter(
      (permit) => coversZone(permit, zoneId) && isPermitValid(permit, atMs),
    ),
    whitelistEntries: records.whitelistEntries.filter(
      (entry) => coversZone(entry, zoneId) && isWhitelistEntryValid(entry, atMs),
    ),
    paymentSessions: records.paymentSessions.filter(
      (payment) => payment.zoneId === zoneId && isPaymentValid(payment, atMs),
    ),
  };
}

export function hasRecords(records: AuthorisationRecords): boolean {
  const { permits, whitelistEntries, paymentSessions } = records;
  return permits.length + whitelistEntries.length + paymentSessions.length > 0;
}

/** Whether the vehicle that has `records` may park in `zoneId` at the time `atMs`. */
export function isAuthorised(records: AuthorisationRecords, zoneId: string, atMs: number): boolean {
  return hasRecords(findAuthorisingRecords(records, zoneId, atMs));
}
