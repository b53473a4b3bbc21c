import { pick } from "es-toolkit";

import { toTimestamp } from "@shared/rules/time";
import type { Operator } from "@shared/schemas/accounts";
import type { ChargeNotice } from "@shared/schemas/charges";
import type { AgentLocation } from "@shared/schemas/locations";
import type { Observation } from "@shared/schemas/observations";
import type { ViolationCode } from "@shared/schemas/violationCodes";
import type { Zone } from "@shared/schemas/zones";

import type { CompleteDraft } from "./chargeForm";

interface NoticeContext {
  operator: Operator;
  zone: Zone;
  violationCode: ViolationCode;
  fix: AgentLocation;
  observation: Observation | null;
  isAuthorised: boolean;
  issuedAtMs: number;
}

export function toChargeNotice(draft: CompleteDraft, context: NoticeContext): ChargeNotice {
  const { operator, zone, violationCode, fix, observation, issuedAtMs } = context;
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

    queueItemId: draft.queueItemId,
    observationId: observation?.id ?? null,
    observedFrom: observation?.startedAt ?? null,
    issuedAt: toTimestamp(issuedAtMs),
  };
}
