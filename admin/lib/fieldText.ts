import { difference, intersection, isPlainObject, lowerCase, upperFirst } from "es-toolkit";

import { formatCount, joinDetails } from "@shared/format/text";
import { formatDay } from "@shared/format/time";
import type { PeriodBoundary } from "@shared/rules/localTime";
import type { AuditEntry } from "@shared/schemas/console/auditEntries";

import { toDateTimeInput } from "./dateTimeInput";
import type { Session } from "./session";
import { DAY_NAMES } from "./weeklyHours";

/** Supplies the names for ids, and the time zone. */
type ValueContext = Pick<
  Session,
  "zones" | "violationCodes" | "archivedViolationCodes" | "operator"
>;

type FormatValue = (text: string, context: ValueContext) => string;

const MAX_LISTED_VALUE_COUNT = 5;

function formatBoundary(boundary: PeriodBoundary): FormatValue {
  return (timestamp, { operator }) => {
    const { day, time } = toDateTimeInput(timestamp, boundary, operator.timeZone);
    return formatDay(day, "d MMM yyyy") + (time && `, ${time}`);
  };
}

const formatMinutes: FormatValue = (minutes) => `${minutes} min`;

const formatZoneId: FormatValue = (zoneId, { zones }) =>
  zones.find(({ id }) => id === zoneId)?.name ?? "A new zone";

const formatCodeId: FormatValue = (codeId, { violationCodes, archivedViolationCodes }) =>
  [...violationCodes, ...archivedViolationCodes].find(({ id }) => id === codeId)?.code ??
  "A new code";

/** A field that is absent here is labelled with the words of its name, and shown as it is stored. */
const FIELDS: Record<string, { label?: string; formatValue?: FormatValue }> = {
  allowsAllCodes: { label: "All violation codes" },
  amountMinor: { label: "Amount" },
  coversAllZones: { label: "All zones" },
  days: { formatValue: (day) => DAY_NAMES[Number(day) - 1] ?? day },
  endsAt: { label: "Until", formatValue: formatBoundary("end") },
  startsAt: { label: "From", formatValue: formatBoundary("start") },
  isStayFree: { label: "Free stay" },
  maxStayMinutes: { label: "Maximum stay", formatValue: formatMinutes },
  defaultRegion: { label: "Default plate region" },
  discountDays: {
    label: "Discount period",
    formatValue: (days) => formatCount(Number(days), "day"),
  },
  discountPercent: { label: "Discount", formatValue: (percent) => `${percent}%` },
  gracePeriodMinutes: { label: "Grace period", formatValue: formatMinutes },
  isAdministrator: { label: "Administrator" },
  keyPrefix: { label: "Key", formatValue: (prefix) => `${prefix}…` },
  lat: { label: "Latitude" },
  lng: { label: "Longitude" },
  number: { label: "Permit number" },
  observationMinutes: { label: "Observation", formatValue: formatMinutes },
  paidUntil: { formatValue: formatBoundary("end") },
  paymentUrl: { label: "Payment page" },
  polygon: { label: "Shape" },
  portalUrl: { label: "Motorist portal" },
  role: { formatValue: upperFirst },
  startedAt: { label: "Paid from", formatValue: formatBoundary("start") },
  validFrom: { formatValue: formatBoundary("start") },
  validTo: { formatValue: formatBoundary("end") },
  violationCodeIds: { label: "Violation codes", formatValue: formatCodeId },
  zoneId: { label: "Zone", formatValue: formatZoneId },
  zoneIds: { label: "Zones", formatValue: formatZoneId },
};

function getFieldLabel(field: string): string {
  return FIELDS[field]?.label ?? upperFirst(lowerCase(field));
}

function isBlank(value: unknown): boolean {
  return (value ?? "") === "" || (Array.isArray(value) && value.length === 0);
}

function formatFieldValue(field: string, value: unknown, context: ValueContext): string {
  if (isBlank(value)) return "None";
  if (typeof value === "boolean") return value ? "Yes" : "No";
  if (isPlainObject(value)) return describeValues(value, context);
  if (!Array.isArray(value)) {
    return FIELDS[field]?.formatValue?.(String(value), context) ?? String(value);
  }

  const texts = value
    .slice(0, MAX_LISTED_VALUE_COUNT)
    .map((item) => formatFieldValue(field, item, context));
  const hiddenCount = value.length - texts.length;
  return texts.join(", ") + (hiddenCount > 0 ? ` and ${hiddenCount} more` : "");
}

/** `Type: Resident · Valid to: 31 Dec 2027`. Blank fields and switches that are off are omitted. */
export function describeValues(values: Record<string, unknown>, context: ValueContext): string {
  const entries = Object.entries(values).filter(([, value]) => !isBlank(value) && value !== false);
  return joinDetails(
    ...entries.map(
      ([field, value]) => `${getFieldLabel(field)}: ${formatFieldValue(field, value, context)}`,
    ),
  );
}

/** Puts first the items of a list that `otherValue` lacks, so that shortening it hides no change. */
function sortDifferencesFirst(value: unknown, otherValue: unknown): unknown {
  if (!Array.isArray(value) || !Array.isArray(otherValue)) return value;
  return [...difference<unknown>(value, otherValue), ...intersection<unknown>(value, otherValue)];
}

interface ValueChange {
  label: string;
  /** Both texts are absent if the values were not recorded. */
  oldText?: string;
  newText?: string;
}

export function describeValueChanges(
  {
    changedFields,
    oldValues,
    newValues,
  }: Pick<AuditEntry, "changedFields" | "oldValues" | "newValues">,
  context: ValueContext,
): ValueChange[] {
  return changedFields.map((field) => {
    const label = getFieldLabel(field);
    if (!oldValues || !newValues) return { label };
    const [oldValue, newValue] = [oldValues[field], newValues[field]];
    return {
      label,
      oldText: formatFieldValue(field, sortDifferencesFirst(oldValue, newValue), context),
      newText: formatFieldValue(field, sortDifferencesFirst(newValue, oldValue), context),
    };
  });
}
