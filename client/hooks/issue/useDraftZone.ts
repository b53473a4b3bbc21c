import { useEffect } from "react";

import { useReferenceData } from "@/hooks/authorisations/useReferenceData";
import { useNow } from "@/hooks/ui/useNow";
import { EMPTY_ZONE } from "@/lib/issue/chargeDraft";
import { listZoneCodes } from "@/lib/issue/choiceRanking";
import { detectZones, getDetectedZoneChanges, type ZoneDetection } from "@/lib/issue/zoneSelection";
import type { AgentLocation } from "@shared/schemas/locations";
import type { ViolationCode } from "@shared/schemas/violationCodes";
import type { Zone } from "@shared/schemas/zones";

import type { ChargeForm } from "./useChargeForm";

export interface DraftZone {
  zone: Zone | undefined;
  zoneDetection: ZoneDetection;
  /** The codes that `zone` allows. */
  zoneCodes: ViolationCode[];
  violationCode: ViolationCode | undefined;
}

/** Selects the draft's zone from GPS, and clears a zone that is no longer available. */
export function useDraftZone(
  { draft, updateDraft }: ChargeForm,
  lastFix: AgentLocation | null,
): DraftZone {
  const { zones, violationCodes } = useReferenceData();
  const zoneDetection = detectZones(zones, lastFix, useNow());
  const zone = zones.find(({ id }) => id === draft.zoneId);
  const zoneCodes = listZoneCodes(zone, violationCodes);
  const violationCode = zoneCodes.find(({ id }) => id === draft.violationCodeId);

  useEffect(() => {
    const isZoneRemoved = draft.zoneId !== null && !zone;
    const zoneChanges = isZoneRemoved ? EMPTY_ZONE : getDetectedZoneChanges(draft, zoneDetection);
    if (zoneChanges) updateDraft(zoneChanges);
  }, [draft, zone, zoneDetection, updateDraft]);

  return { zone, zoneDetection, zoneCodes, violationCode };
}
