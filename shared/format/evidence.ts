import { compact, isEqual } from "es-toolkit";

import { formatCount, joinDetails } from "@shared/format/text";
import { formatDuration, formatInstant } from "@shared/format/time";
import { DAY_MS, getLocalDay, MINUTE_MS } from "@shared/rules/time";
import type { Charge } from "@shared/schemas/charges";
import type { EvidenceRecord, EvidenceVersion } from "@shared/schemas/decisions";

const KIND_LABELS: Record<EvidenceRecord["kind"], string> = {
  permit: "Permit",
  whitelist_entry: "Whitelist",
  payment: "Payment",
  unknown: "Record",
};

/** `Permit · Resident` */
export function formatRecordTitle({ kind, description }: EvidenceRecord): string {
  return joinDetails(KIND_LABELS[kind], description);
}

/** `7 Jan, 10:15 – 12:15`, `1 Jan 2027 – 31 Mar 2027` or `From 1 Jan 2027, no end` */
export function formatRecordPeriod(
  { kind, startsAt, endsAt }: EvidenceVersion,
  timeZone: string,
): string {
  const pattern = kind === "payment" ? "d MMM, HH:mm" : "d MMM yyyy";
  if (endsAt === null) return `From ${formatInstant(startsAt, timeZone, pattern)}, no end`;

  const isWithinOneDay = getLocalDay(startsAt, timeZone) === getLocalDay(endsAt, timeZone);
  const start = formatInstant(startsAt, timeZone, isWithinOneDay ? "d MMM, HH:mm" : pattern);
  const end = formatInstant(endsAt, timeZone, isWithinOneDay ? "HH:mm" : pattern);
  return `${start} – ${end}`;
}

/** `under a minute`, `8 min`, `3h 44m` or `12 days` */
function formatInterval(firstTime: string, secondTime: string): string {
  const intervalMs = Math.abs(Date.parse(firstTime) - Date.parse(secondTime));
  if (intervalMs < MINUTE_MS) return "under a minute";
  return intervalMs < DAY_MS
    ? formatDuration(intervalMs)
    : formatCount(Math.floor(intervalMs / DAY_MS), "day");
}

/** Says whether `record` covered the vehicle at the time of issue, and if not, why. */
export function formatCoverage(
  record: EvidenceRecord,
  { plate, zoneName, issuedAt }: Charge,
): string {
  switch (record.coverage) {
    case "covered":
      if (record.plate === plate) return "Covered the time of issue";
      return record.laterVersion?.plate === plate
        ? "Recorded under another plate at the time"
        : "Similar plate: covered the time of issue";
    case "archived":
      return "Not covered: removed before the charge";
    case "other_zone":
      return `Not covered: not valid in ${zoneName}`;
    case "not_started":
      return `Not covered: started ${formatInterval(issuedAt, record.startsAt ?? issuedAt)} later`;
    case "expired":
      return `Not covered: ended ${formatInterval(issuedAt, record.endsAt ?? issuedAt)} earlier`;
    case "unknown":
      return "Update Kerbline to see whether this covered the vehicle";
  }
}

interface LaterChange {
  title: string;
  details: string[];
}

function listChangedValues(
  record: EvidenceRecord,
  laterVersion: EvidenceVersion,
  charge: Charge,
  timeZone: string,
): string[] {
  const hasChanged = (field: keyof EvidenceVersion): boolean =>
    !isEqual(record[field], laterVersion[field]);
  const coversCharge = laterVersion.coverage === "covered" && laterVersion.plate === charge.plate;
  return compact([
    hasChanged("plate") && `New plate: ${laterVersion.plate}`,
    hasChanged("description") && `Now: ${laterVersion.description}`,
    (hasChanged("startsAt") || hasChanged("endsAt")) &&
      `New period: ${formatRecordPeriod(laterVersion, timeZone)}`,
    hasChanged("zoneIds") && "Its zones were changed",
    coversCharge
      ? "As changed, it covers this charge"
      : "As changed, it does not cover this charge",
  ]);
}

/** Describes what has happened to `record` since `charge` was issued. */
export function listLaterChanges(
  record: EvidenceRecord,
  charge: Charge,
  timeZone: string,
): LaterChange[] {
  const { createdAt, laterVersion, archivedAt } = record;
  const describeChange = (verb: string, at: string, details: string[] = []): LaterChange => ({
    title: `${verb} ${formatInterval(charge.issuedAt, at)} after the charge`,
    details,
  });

  return compact([
    createdAt > charge.issuedAt && describeChange("Recorded", createdAt),
    laterVersion &&
      describeChange(
        record.coverage === "archived" ? "Restored" : "Changed",
        laterVersion.recordedAt,
        listChangedValues(record, laterVersion, charge, timeZone),
      ),
    archivedAt !== null && archivedAt > charge.issuedAt && describeChange("Removed", archivedAt),
  ]);
}
