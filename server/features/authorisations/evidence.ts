import assert from "node:assert";

import { and, eq, lt, type SQL, sql } from "drizzle-orm";
import { groupBy, isEqual, orderBy } from "es-toolkit";

import {
  coversZone,
  isPaymentValid,
  isPermitValid,
  isWhitelistEntryValid,
} from "@shared/rules/authorisation";
import { matchPlateRecords } from "@shared/rules/nearMatch";
import { foldPlate } from "@shared/rules/plate";
import { DAY_MS, toTimestamp } from "@shared/rules/time";
import { AUTHORISATION_LISTS, type AuthorisationList } from "@shared/schemas/authorisations";
import type { Charge } from "@shared/schemas/charges";
import type { EvidenceRecord, EvidenceVersion } from "@shared/schemas/decisions";

import { getPlatePatterns, matchSimilarPayments } from "./currentRecords";
import { listVersions, type RecordVersion, wasCurrentAt } from "./history";
import { AUTHORISATION_KINDS, endsAfter } from "./kinds";
import { authorisationVersions } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";

/** How long before or after the time of issue a record is still relevant. */
const MARGINS_MS: Record<AuthorisationList, number> = {
  permits: 30 * DAY_MS,
  whitelistEntries: 30 * DAY_MS,
  paymentSessions: DAY_MS,
};

function matchMistypedPayments({ plate, zoneId, issuedAt }: Charge): SQL | undefined {
  return and(
    AUTHORISATION_KINDS.paymentSessions.covers(sql.param(zoneId), sql.param(issuedAt)),
    matchSimilarPayments(getPlatePatterns(plate)),
  );
}

/** Lists all versions of the records that concern `charge` now, or did when it was issued. */
async function listCandidateVersions<List extends AuthorisationList>(
  db: ScopedDatabase,
  list: List,
  charge: Charge,
): Promise<RecordVersion<List>[]> {
  const { table, startColumn, endColumn } = AUTHORISATION_KINDS[list];
  const issuedAtMs = Date.parse(charge.issuedAt);
  const isNearIssue = and(
    eq(table.foldedPlate, foldPlate(charge.plate)),
    endsAfter(endColumn, toTimestamp(issuedAtMs - MARGINS_MS[list])),
    lt(startColumn, toTimestamp(issuedAtMs + MARGINS_MS[list])),
  );
  const hadPlateAtIssue = and(
    eq(authorisationVersions.list, list),
    eq(authorisationVersions.plate, charge.plate),
    wasCurrentAt(charge.issuedAt),
  );

  const rows = [
    ...(await db.select({ id: table.id }, table, isNearIssue)),
    ...(await db.select(
      { id: authorisationVersions.recordId },
      authorisationVersions,
      hadPlateAtIssue,
    )),
  ];
  if (list === "paymentSessions") {
    rows.push(...(await db.select({ id: table.id }, table, matchMistypedPayments(charge))));
  }
  const ids = rows.map(({ id }) => id);
  return listVersions(db, list, ids);
}

type RecordSummary = Pick<EvidenceRecord, "kind" | "description" | "startsAt" | "endsAt"> & {
  zones: { zoneIds: string[]; coversAllZones: boolean };
  isInPeriod: boolean;
};

function summariseRecord(record: RecordVersion, atMs: number): RecordSummary {
  if ("paidUntil" in record) {
    return {
      kind: "payment",
      description: "",
      zones: { zoneIds: [record.zoneId], coversAllZones: false },
      startsAt: record.startedAt,
      endsAt: record.paidUntil,
      isInPeriod: isPaymentValid(record, atMs),
    };
  }
  const summary = { zones: record, startsAt: record.validFrom, endsAt: record.validTo };
  if ("type" in record) {
    const isInPeriod = isPermitValid(record, atMs);
    return { ...summary, kind: "permit", description: record.type, isInPeriod };
  }
  const isInPeriod = isWhitelistEntryValid(record, atMs);
  return { ...summary, kind: "whitelist_entry", description: record.reason, isInPeriod };
}

function toEvidenceVersion(record: RecordVersion, { zoneId, issuedAt }: Charge): EvidenceVersion {
  const { zones, isInPeriod, ...summary } = summariseRecord(record, Date.parse(issuedAt));

  function judgeRecord(): EvidenceVersion["coverage"] {
    if (record.archivedAt !== null && record.archivedAt <= issuedAt) return "archived";
    if (!coversZone(zones, zoneId)) return "other_zone";
    if (isInPeriod) return "covered";
    return summary.startsAt > issuedAt ? "not_started" : "expired";
  }
  return { ...summary, plate: record.plate, zoneIds: zones.zoneIds, coverage: judgeRecord() };
}

/** `versions` are those of one record, oldest first. */
function toEvidenceRecord(versions: RecordVersion[], charge: Charge): EvidenceRecord {
  const [first] = versions;
  const current = versions.at(-1);
  assert(first && current, "versions is empty");

  const recorded = versions.findLast(({ recordedAt }) => recordedAt <= charge.issuedAt) ?? first;
  const recordedVersion = toEvidenceVersion(recorded, charge);
  const currentVersion = toEvidenceVersion(current, charge);
  return {
    ...recordedVersion,
    id: current.id,
    createdAt: first.recordedAt,
    archivedAt: current.archivedAt,
    laterVersion: isEqual(currentVersion, recordedVersion)
      ? null
      : { ...currentVersion, recordedAt: current.recordedAt },
  };
}

/** Lists the records of the charge's plate and its near matches, as recorded at the time of issue. */
export async function listEvidenceRecords(
  db: ScopedDatabase,
  charge: Charge,
): Promise<EvidenceRecord[]> {
  const candidates = {
    permits: await listCandidateVersions(db, "permits", charge),
    whitelistEntries: await listCandidateVersions(db, "whitelistEntries", charge),
    paymentSessions: await listCandidateVersions(db, "paymentSessions", charge),
  };
  const matches = matchPlateRecords(candidates, charge.plate, Date.parse(charge.issuedAt));

  const records = AUTHORISATION_LISTS.flatMap((list) => {
    const matchIds = new Set([...matches[list], ...matches.nearMatches[list]].map(({ id }) => id));
    const versions = candidates[list].filter(({ id }) => matchIds.has(id));
    return Object.values(groupBy(versions, ({ id }) => id)).map((recordVersions) =>
      toEvidenceRecord(recordVersions, charge),
    );
  });
  return orderBy(
    records,
    [({ coverage }) => coverage === "covered", ({ plate }) => plate === charge.plate, "startsAt"],
    ["desc", "desc", "asc"],
  );
}
