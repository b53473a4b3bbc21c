import { pick } from "es-toolkit";

import { getChargeKind } from "@shared/rules/chargeState";
import { getCurrentTerms } from "@shared/rules/noticeTerms";
import { toTimestamp } from "@shared/rules/time";
import type { Operator, User } from "@shared/schemas/accounts";
import type { Charge, ChargeNotice } from "@shared/schemas/charges";
import type { AgentLocation } from "@shared/schemas/locations";
import type { Observation } from "@shared/schemas/observations";
import type { ViolationCode } from "@shared/schemas/violationCodes";
import type { Zone } from "@shared/schemas/zones";

import type { CompleteDraft } from "./chargeForm";
import { getDraftLocation, getObservedFrom } from "./draftFacts";

interface NoticeContext {
  operator: Operator;
  user: User;
  /** Newest first. */
  ownCharges: Charge[];
  zone: Zone;
  violationCode: ViolationCode;
  fix: AgentLocation;
  observation: Observation | null;
  isAuthorised: boolean;
  issuedAtMs: number;
}

export function toChargeNotice(draft: CompleteDraft, context: NoticeContext): ChargeNotice {
  const { operator, zone, violationCode, fix, observation, issuedAtMs, ownCharges } = context;
  const original = ownCharges.find(({ id }) => id === draft.replacesChargeId);
  const amountMinor = draft.isWarning ? 0 : violationCode.amountMinor;
  return {
    ...pick(draft, ["id", "plate", "region", "make", "colour", "bodyType", "replacesChargeId"]),
    kind: getChargeKind({ amountMinor }),
    registrationExpiry: draft.registrationExpiry || null,
    vinSuffix: draft.vinSuffix || null,
    model: draft.model || null,
    notes: draft.notes || null,
    photoIds: draft.photos.map(({ id }) => id),
    overrideReason: context.isAuthorised ? draft.overrideReason.trim() : null,
    advisories: draft.acknowledgedAdvisories,

    violationCodeId: violationCode.id,
    violationCode: violationCode.code,
    violationDescription: violationCode.description,
    amountMinor,
    currency: violationCode.currency,
    terms: getCurrentTerms(operator),
    officerNumber: context.user.officerNumber,
    ...pick(operator, ["discountPercent", "discountDays"]),

    zoneId: zone.id,
    zoneName: zone.name,
    location: getDraftLocation(draft, ownCharges, issuedAtMs) || null,
    zoneSource: draft.zoneSource ?? "manual",
    ...pick(fix, ["lat", "lng", "accuracyM"]),
    positionAt: fix.at,

    queueItemId: draft.queueItemId,
    observationId: observation?.id ?? original?.observationId ?? null,
    observedFrom: original?.observedFrom ?? getObservedFrom(draft, observation, issuedAtMs),
    issuedAt: toTimestamp(issuedAtMs),
  };
}
