import type {
  AuthorisationRecords,
  PaymentSession,
  Permit,
  WhitelistEntry,
} from "../schemas/authorisations";

export function isPermitValid(permit: Permit, atMs: number): boolean {
  return Date.parse(permit.validFrom) <= atMs && atMs <= Date.parse(permit.validTo);
}

export function isWhitelistEntryValid(entry: WhitelistEntry, atMs: number): boolean {
  return entry.validTo === null || atMs < Date.parse(entry.validTo);
}

export function isPaymentValid(payment: PaymentSession, atMs: number): boolean {
  return Date.parse(payment.startedAt) <= atMs && atMs < Date.parse(payment.paidUntil);
}

/** Returns those of `records` that cover `zoneId` at the time `atMs`. */
export function findAuthorisingRecords(
  records: AuthorisationRecords,
  zoneId: string,
  atMs: number,
): AuthorisationRecords {
  return {
    permits: records.permits.filter(
      (permit) => permit.zoneIds.includes(zoneId) && isPermitValid(permit, atMs),
    ),
    whitelistEntries: records.whitelistEntries.filter(
      (entry) => entry.zoneIds.includes(zoneId) && isWhitelistEntryValid(entry, atMs),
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
