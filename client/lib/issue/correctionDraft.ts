import { pick } from "es-toolkit";

import { getEvidencePhotos } from "@/lib/charges/chargeSync";
import type { OutboxItem } from "@/lib/outbox/outboxEntity";
import type { Charge } from "@shared/schemas/charges";

import type { DraftChanges } from "./chargeDraft";

/** Returns the values of a draft that copies `charge`, opened at its review step. */
export function buildCorrectionDraft(charge: Charge, outboxItems: OutboxItem[]): DraftChanges {
  const { accuracyM, colour, lat, lng, plate } = charge;
  const photos = getEvidencePhotos(charge, outboxItems).flatMap(({ id, takenAt }) =>
    takenAt !== null && charge.photoIds.includes(id) ? { id, takenAt } : [],
  );

  return {
    ...pick(charge, [
      "plate",
      "region",
      "zoneId",
      "zoneSource",
      "make",
      "bodyType",
      "violationCodeId",
    ]),
    step: "evidence",
    replacesChargeId: charge.id,
    detailsPlate: plate,
    checkedAt: charge.observedFrom ?? charge.issuedAt,
    vehicleFix:
      accuracyM === null ? null : { lat, lng, accuracyM, at: charge.positionAt ?? charge.issuedAt },
    acknowledgedAdvisories: charge.advisories.filter((type) => type !== "unknown"),
    overrideReason: charge.overrideReason ?? "",
    colour: colour === "unknown" ? null : colour,
    model: charge.model ?? "",
    isWarning: charge.kind === "warning",
    location: charge.location ?? "",
    registrationExpiry: charge.registrationExpiry ?? "",
    vinSuffix: charge.vinSuffix ?? "",
    notes: charge.notes ?? "",
    photos,
  };
}
