import { omit, orderBy, pick } from "es-toolkit";

import { isPaymentValid, isPermitValid, isWhitelistEntryValid } from "@shared/rules/authorisation";
import { matchPlateRecords } from "@shared/rules/nearMatch";
import type { ChargeNotice } from "@shared/schemas/charges";
import type { EvidenceRecord } from "@shared/schemas/decisions";

import type { paymentSessions, permits, whitelistEntries } from "../../db/schema";

export interface CandidateRows {
  permits: (typeof permits.$inferSelect)[];
  whitelistEntries: (typeof whitelistEntries.$inferSelect)[];
  paymentSessions: (typeof paymentSessions.$inferSelect)[];
}

/** `isValid` says whether the record's period includes the time of issue. */
type CandidateRecord = Omit<EvidenceRecord, "coverage"> & { isValid: boolean };

const COMMON_KEYS = ["id", "plate", "createdAt", "archivedAt"] as const;

function toCandidateRecords(rows: CandidateRows, issuedAtMs: number): CandidateRecord[] {
  return [
    ...rows.permits.map((permit): CandidateRecord => ({
      ...pick(permit, COMMON_KEYS),
      kind: "permit",
      description: permit.type,
      zoneIds: permit.zoneIds,
      startsAt: permit.validFrom,
      endsAt: permit.validTo,
      isValid: isPermitValid(permit, issuedAtMs),
    })),
    ...rows.whitelistEntries.map((entry): CandidateRecord => ({
      ...pick(entry, COMMON_KEYS),
      kind: "whitelist_entry",
      description: entry.reason,
      zoneIds: entry.zoneIds,
      startsAt: null,
      endsAt: entry.validTo,
      isValid: isWhitelistEntryValid(entry, issuedAtMs),
    })),
    ...rows.paymentSessions.map((payment): CandidateRecord => ({
      ...pick(payment, COMMON_KEYS),
      kind: "payment",
      description: "",
      zoneIds: [payment.zoneId],
      startsAt: payment.startedAt,
      endsAt: payment.paidUntil,
      isValid: isPaymentValid(payment, issuedAtMs),
    })),
  ];
}

function getCoverage(
  record: CandidateRecord,
  { zoneId, issuedAt }: ChargeNotice,
): EvidenceRecord["coverage"] {
  if (record.archivedAt !== null && record.archivedAt <= issuedAt) return "archived";
  if (!record.zoneIds.includes(zoneId)) return "other_zone";
  if (record.isValid) return "covered";
  return record.startsAt !== null && record.startsAt > issuedAt ? "not_started" : "expired";
}

/** Picks from `rows` the records of the charge's plate and its near matches, with their coverage. */
export function buildEvidenceRecords(rows: CandidateRows, charge: ChargeNotice): EvidenceRecord[] {
  const issuedAtMs = Date.parse(charge.issuedAt);
  const { nearMatches } = matchPlateRecords(rows, charge.plate, issuedAtMs);
  const nearMatchIds = [
    ...nearMatches.permits,
    ...nearMatches.whitelistEntries,
    ...nearMatches.paymentSessions,
  ].map(({ id }) => id);
  const isExactMatch = ({ plate }: { plate: string }): boolean => plate === charge.plate;

  const records = toCandidateRecords(rows, issuedAtMs)
    .filter((record) => isExactMatch(record) || nearMatchIds.includes(record.id))
    .map((record) => ({ ...omit(record, ["isValid"]), coverage: getCoverage(record, charge) }));
  return orderBy(
    records,
    [({ coverage }) => coverage === "covered", isExactMatch, "startsAt"],
    ["desc", "desc", "asc"],
  );
}
