import { formatCount, joinDetails } from "@shared/format/text";
import { formatDuration, formatInstant } from "@shared/format/time";
import { DAY_MS, getLocalDay, MINUTE_MS } from "@shared/rules/time";
import type { ChargeNotice } from "@shared/schemas/charges";
import type { EvidenceRecord } from "@shared/schemas/decisions";

const KIND_LABELS: Record<EvidenceRecord["kind"], string> = {
  permit: "Permit",
  whitelist_entry: "Whitelist",
  payment: "Payment",
};

/** `Permit · Resident` */
export function formatRecordTitle({ kind, description }: EvidenceRecord): string {
  return joinDetails(KIND_LABELS[kind], description);
}

/** `7 Jan, 10:15 – 12:15`, `1 Jan 2027 – 31 Mar 2027`, `Until 31 Mar 2027` or `No end date` */
export function formatRecordPeriod(
  { kind, startsAt, endsAt }: EvidenceRecord,
  timeZone: string,
): string {
  if (endsAt === null) return "No end date";
  const pattern = kind === "payment" ? "d MMM, HH:mm" : "d MMM yyyy";
  if (startsAt === null) return `Until ${formatInstant(endsAt, timeZone, pattern)}`;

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
  { plate, zoneName, issuedAt }: ChargeNotice,
): string {
  switch (record.coverage) {
    case "covered":
      return record.plate === plate
        ? "Covered the time of issue"
        : "Similar plate: covered the time of issue";
    case "archived":
      return "Not covered: removed before the charge";
    case "other_zone":
      return `Not covered: not valid in ${zoneName}`;
    case "not_started":
      return `Not covered: started ${formatInterval(issuedAt, record.startsAt ?? issuedAt)} later`;
    case "expired":
      return `Not covered: ended ${formatInterval(issuedAt, record.endsAt ?? issuedAt)} earlier`;
  }
}
