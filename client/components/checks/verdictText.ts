import { uniq } from "es-toolkit";

import type { BadgeProps } from "@/components/ui/Badge";
import type { IconName } from "@/components/ui/Icon";
import type { Tone } from "@/constants/theme";
import { describeFreeParking } from "@/lib/checks/freeParkingText";
import { getStayStatus } from "@/lib/checks/stayStatus";
import type { VehicleCheck } from "@/lib/checks/vehicleCheck";
import type { ZoneContext } from "@/lib/checks/zoneContext";
import { formatList } from "@shared/format/text";
import { formatAge, formatTimeWithDay } from "@shared/format/time";
import { findLatestPayment } from "@shared/rules/advisories";
import { findAuthorisingRecords } from "@shared/rules/authorisation";
import { getLocalDay } from "@shared/rules/time";
import type { PaymentSession } from "@shared/schemas/authorisations";
import type { Verdict } from "@shared/schemas/checks";

export const VERDICT_STYLES: Record<Verdict, { tone: Tone; icon: IconName }> = {
  authorised: { tone: "success", icon: "check-circle" },
  not_authorised: { tone: "danger", icon: "x-circle" },
  unknown: { tone: "warning", icon: "help-circle" },
};

/** `Paid until 12:30`, or `Paid until 8 Jan, 09:00` on another day than that of `nowMs`. */
export function formatPaidUntil(
  { paidUntil }: PaymentSession,
  nowMs: number,
  timeZone: string,
): string {
  if (paidUntil === null) return "Paid session running";
  return `Paid until ${formatTimeWithDay(paidUntil, getLocalDay(nowMs, timeZone), timeZone)}`;
}

/** `Payment starts at 12:30`, or `Payment starts at 8 Jan, 09:00` */
export function formatPaymentStart(
  { startedAt }: PaymentSession,
  nowMs: number,
  timeZone: string,
): string {
  return `Payment starts at ${formatTimeWithDay(startedAt, getLocalDay(nowMs, timeZone), timeZone)}`;
}

/** `Checked live just now` or `Using records cached 12 min ago` */
export function formatCheckSource({
  isZoneUnassigned,
  source,
  checkedAt,
  nowMs,
}: VehicleCheck): string {
  if (isZoneUnassigned) return "Choose another zone, or ask your administrator";
  if (checkedAt === null) return "The cached records are incomplete";
  const age = formatAge(checkedAt, nowMs);
  return source === "live" ? `Checked live ${age}` : `Using records cached ${age}`;
}

/** The verdict in `zoneId` in a few words, with its reason where the vehicle is authorised. */
export function formatVerdictLabel(check: VehicleCheck, zoneId: string, timeZone: string): string {
  const { records, zoneVerdicts, nowMs } = check;
  const verdict = zoneVerdicts.find(({ zone }) => zone.id === zoneId)?.verdict;
  if (verdict === "not_authorised") return "Not authorised";
  if (verdict !== "authorised") return "Could not check";

  const { permits, whitelistEntries } = findAuthorisingRecords(records, zoneId, nowMs);
  const payment = findLatestPayment(records.paymentSessions, zoneId, nowMs);
  if (permits.length > 0) return "Valid permit";
  if (whitelistEntries.length > 0 || !payment) return "Whitelisted";
  return formatPaidUntil(payment, nowMs, timeZone);
}

/** Shows free parking in place of a verdict that would call for a charge. */
export function getVerdictBadge(
  check: VehicleCheck,
  zoneId: string,
  context: ZoneContext,
): BadgeProps {
  const { zone = null, verdict = "unknown" } =
    check.zoneVerdicts.find((entry) => entry.zone.id === zoneId) ?? {};
  const { freeParking } = getStayStatus({ ...check, zone }, context, check.nowMs);
  if (freeParking && verdict !== "authorised") {
    return {
      tone: "success",
      icon: "clock",
      label: describeFreeParking(freeParking, check.nowMs, context.timeZone).label,
    };
  }
  return { ...VERDICT_STYLES[verdict], label: formatVerdictLabel(check, zoneId, context.timeZone) };
}

export function formatVerdictTitle({
  isZoneUnassigned,
  verdict,
  zoneVerdicts,
}: VehicleCheck): string {
  if (isZoneUnassigned) return "This zone is no longer yours";
  if (verdict === "authorised") return "Vehicle has valid authorisation";
  if (verdict === "unknown") return "Could not check";
  const [first, second] = zoneVerdicts;
  return `Not authorised in ${first && !second ? first.zone.name : "any of your zones"}`;
}

/** Returns null unless every authorising record has a region other than `check.region`. */
export function formatRegionMismatch(check: VehicleCheck): string | null {
  const { region, records, zoneVerdicts, nowMs } = check;
  const recordRegions = zoneVerdicts.flatMap(({ zone }) => {
    const { permits, whitelistEntries } = findAuthorisingRecords(records, zone.id, nowMs);
    return [...permits, ...whitelistEntries].map((record) => record.region);
  });
  if (!region || recordRegions.length === 0 || recordRegions.includes(region)) return null;
  return `Registered in ${formatList(uniq(recordRegions))}, not ${region}`;
}
