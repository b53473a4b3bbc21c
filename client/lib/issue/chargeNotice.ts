import { pick } from "es-toolkit";

import { MINUTE_MS, toTimestamp } from "@shared/rules/time";
import type { Operator } from "@shared/schemas/accounts";
import type { ChargeNotice } from "@shared/schemas/charges";
import type { AgentLocation } from "@shared/schemas/locations";
import type { ViolationCode } from "@shared/schemas/violationCodes";
import type { Zone } from "@shared/schemas/zones";

import type { CompleteDraft } from "./chargeForm";
import type { ObservationRequirement } from "./issueRequirements";

/** A larger difference between the clock and an observation's measured duration is a clock change. */
const MAX_CLOCK_DIFFERENCE_MS = MINUTE_MS;

interface NoticeContext {
  operator: Operator;
  zone: Zone;
  violationCode: ViolationCode;
  fix: AgentLocation;
  observationRequirement: ObservationRequirement | null;
  isAuthorised: boolean;
  issuedAtMs: number;
}

/** Returns the start of the observed period, which is never longer than the measured duration. */
export function getObservedFrom(
  requirement: ObservationRequirement | null,
  issuedAtMs: number,
): string | null {
  if (requirement?.status !== "met") return null;
  const { startedAt, elapsedMs } = requirement.observation;
  const measuredStartMs = issuedAtMs - elapsedMs;
  const differenceMs = Math.abs(measuredStartMs - Date.parse(startedAt));
  return differenceMs > MAX_CLOCK_DIFFERENCE_MS ? toTimestamp(measuredStartMs) : startedAt;
}

export function toChargeNotice(draft: CompleteDraft, context: NoticeContext): ChargeNotice {
  const { operator, zone, violationCode, fix, issuedAtMs } = context;
  return {
    ...pick(draft, ["id", "plate", "region", "make", "colour", "bodyType"]),
    model: draft.model || null,
    notes: draft.notes || null,
    photoIds: draft.photos.map(({ id }) => id),
    overrideReason: context.isAuthorised ? draft.overrideReason.trim() : null,
    advisories: draft.acknowledgedAdvisories,

    violationCodeId: violationCode.id,
    violationCode: violationCode.code,
    violationDescription: violationCode.description,
    ...pick(violationCode, ["amountMinor", "currency"]),
    ...pick(operator, ["discountPercent", "discountDays"]),

    zoneId: zone.id,
    zoneName: zone.name,
    zoneSource: draft.zoneSource ?? "manual",
    ...pick(fix, ["lat", "lng", "accuracyM"]),
    positionAt: fix.at,

    observedFrom: getObservedFrom(context.observationRequirement, issuedAtMs),
    issuedAt: toTimestamp(issuedAtMs),
  };
}
