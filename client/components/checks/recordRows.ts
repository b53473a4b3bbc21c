import { compact, orderBy } from "es-toolkit";

import type { ListRowProps } from "@/components/ui/ListRow";
import type { VehicleCheck } from "@/lib/checks/vehicleCheck";
import { formatCount, formatList, joinDetails } from "@shared/format/text";
import { formatDate, formatDuration } from "@shared/format/time";
import { findLatestPayment, findNextPayment } from "@shared/rules/advisories";
import {
  coversZone,
  isPaymentValid,
  isPermitValid,
  isWhitelistEntryValid,
} from "@shared/rules/authorisation";
import type { PaymentSession, Permit, WhitelistEntry } from "@shared/schemas/authorisations";
import type { Zone } from "@shared/schemas/zones";

import { formatPaidUntil, formatPaymentStart } from "./verdictText";

const MAX_NAMED_ZONE_COUNT = 2;

interface RecordRow extends Pick<ListRowProps, "icon" | "tone" | "title" | "subtitle"> {
  id: string;
}

interface RowContext extends Pick<VehicleCheck, "zoneId" | "nowMs"> {
  zones: Zone[];
  timeZone: string;
}

type RowStatus = Pick<RecordRow, "tone" | "subtitle">;

export function formatPermitTitle({ type }: Permit): string {
  return /permit/i.test(type) ? type : `${type} permit`;
}

export function formatWhitelistTitle({ reason }: WhitelistEntry): string {
  return `Whitelist: ${reason}`;
}

function formatZoneNames(zoneIds: string[], zones: Zone[]): string {
  const names = zones.filter(({ id }) => zoneIds.includes(id)).map(({ name }) => name);
  if (names.length === 0) return "other zones";
  return names.length > MAX_NAMED_ZONE_COUNT
    ? formatCount(names.length, "zone")
    : formatList(names);
}

function describeValidity(
  record: Permit | WhitelistEntry,
  isValid: boolean,
  { zoneId, zones, nowMs, timeZone }: RowContext,
): RowStatus {
  const { zoneIds, validFrom, validTo } = record;
  if (Date.parse(validFrom) > nowMs) {
    return { tone: "warning", subtitle: `Not valid before ${formatDate(validFrom, timeZone)}` };
  }
  const endDate = validTo && formatDate(validTo, timeZone);
  if (!isValid) return { tone: "danger", subtitle: `Expired on ${endDate}` };
  if (zoneId !== null && !coversZone(record, zoneId)) {
    const subtitle = joinDetails("Not valid here", `Covers ${formatZoneNames(zoneIds, zones)}`);
    return { tone: "warning", subtitle };
  }
  return { tone: "success", subtitle: endDate ? `Valid until ${endDate}` : "No end date" };
}

function describePermit(permit: Permit, context: RowContext): RecordRow {
  const status = describeValidity(permit, isPermitValid(permit, context.nowMs), context);
  return { id: permit.id, icon: "award", title: formatPermitTitle(permit), ...status };
}

function describeWhitelistEntry(entry: WhitelistEntry, context: RowContext): RecordRow {
  const status = describeValidity(entry, isWhitelistEntryValid(entry, context.nowMs), context);
  return { id: entry.id, icon: "shield", title: formatWhitelistTitle(entry), ...status };
}

function describePayment(payment: PaymentSession, context: RowContext): RecordRow {
  const { zoneId, zones, nowMs, timeZone } = context;
  const row = { id: payment.id, icon: "credit-card" } as const;
  const paidUntil = formatPaidUntil(payment, nowMs, timeZone);
  const zoneName = zoneId === null && formatZoneNames([payment.zoneId], zones);
  if (!isPaymentValid(payment, nowMs)) {
    const subtitle = joinDetails(payment.paidUntil && paidUntil, zoneName);
    return Date.parse(payment.startedAt) > nowMs
      ? { ...row, tone: "warning", title: formatPaymentStart(payment, nowMs, timeZone), subtitle }
      : { ...row, tone: "danger", title: "Payment expired", subtitle };
  }
  if (zoneId !== null && zoneId !== payment.zoneId) {
    const title = `Paid in ${formatZoneNames([payment.zoneId], zones)}`;
    return { ...row, tone: "warning", title, subtitle: "Not valid in this zone" };
  }
  const timeLeft = payment.paidUntil
    ? `${formatDuration(Date.parse(payment.paidUntil) - nowMs)} left`
    : "Until the driver stops it";
  return { ...row, tone: "success", title: paidUntil, subtitle: joinDetails(timeLeft, zoneName) };
}

/** The latest and the next payment in each checked zone, and any current one in another zone. */
function listRelevantPayments(
  payments: PaymentSession[],
  { zoneId, zones, nowMs }: RowContext,
): PaymentSession[] {
  return zones
    .flatMap(({ id }) =>
      compact([findLatestPayment(payments, id, nowMs), findNextPayment(payments, id, nowMs)]),
    )
    .filter(
      (payment) => zoneId === null || payment.zoneId === zoneId || isPaymentValid(payment, nowMs),
    );
}

/** One row for each permit, whitelist entry and relevant payment. Those that authorise come first. */
export function buildRecordRows(check: VehicleCheck, context: RowContext): RecordRow[] {
  const { records, zoneId } = check;
  const permitRows = [
    ...records.permits.map((permit) => describePermit(permit, context)),
    ...records.whitelistEntries.map((entry) => describeWhitelistEntry(entry, context)),
  ];
  const paymentRows = listRelevantPayments(records.paymentSessions, context).map((payment) =>
    describePayment(payment, context),
  );
  const rows = orderBy(
    [...permitRows, ...paymentRows],
    [({ tone }) => tone === "success"],
    ["desc"],
  );

  function addAbsenceRow(icon: RecordRow["icon"], title: string, subtitle: string): void {
    rows.push({ id: title, tone: "foregroundMuted", icon, title, subtitle });
  }

  // Incomplete records cannot show that a permit or a payment is absent.
  if (check.checkedAt === null) {
    addAbsenceRow("download-cloud", "Download incomplete", "It resumes with signal");
    return rows;
  }
  if (permitRows.length === 0) {
    addAbsenceRow("award", "No permit or whitelist entry", "In any of your zones");
  }
  if (paymentRows.length === 0) {
    const scope = zoneId === null ? "your zones" : "this zone";
    addAbsenceRow("credit-card", "No payment", `No session in ${scope} today`);
  }
  return rows;
}
