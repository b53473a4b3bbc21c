import { useEffect } from "react";
import { useStore } from "zustand";

import { useSession } from "@/context/SessionContext";
import { useRecentCharges } from "@/hooks/charges/useCharges";
import { useVehicleCheck } from "@/hooks/checks/useVehicleCheck";
import { usePosition } from "@/hooks/locations/usePosition";
import { useActiveObservations } from "@/hooks/observations/useObservations";
import { useNow } from "@/hooks/ui/useNow";
import type { VehicleCheck } from "@/lib/checks/vehicleCheck";
import type { ChargeDraft } from "@/lib/issue/chargeDraft";
import { getDraftLocation, selectChargeFix } from "@/lib/issue/draftFacts";
import {
  getObservationRequirement,
  getRequiredObservation,
  isBlockedByCheck,
  type ObservationRequirement,
} from "@/lib/issue/issueRequirements";
import { findIssueWarnings, type IssueWarning } from "@/lib/issue/issueWarnings";
import type { ActiveObservation } from "@/lib/observations/activeObservations";
import type { AgentLocation } from "@shared/schemas/locations";

import { type ChargeForm, useChargeForm } from "./useChargeForm";
import { type DraftZone, useDraftZone } from "./useDraftZone";

/** What the four steps share: the form, and everything that follows from its values. */
export interface IssueFlow extends ChargeForm, DraftZone {
  /** Null until the draft has a valid plate and a zone. */
  check: VehicleCheck | null;
  isCheckBlocking: boolean;
  recheckVehicle: () => Promise<VehicleCheck>;
  /** The active observations of the draft's plate in its zone. */
  observations: ActiveObservation[];
  observationRequirement: ObservationRequirement | null;
  warnings: IssueWarning[];
  /** The position that the charge records. Null if the phone has never had one. */
  fix: AgentLocation | null;
  location: string;
}

export function useIssueFlow(initialDraft: ChargeDraft): IssueFlow {
  const session = useSession();
  const form = useChargeForm(initialDraft);
  const lastFix = usePosition();
  const ownCharges = useRecentCharges();
  const nowMs = useNow();
  const draftZone = useDraftZone(form, lastFix);
  const { draft, updateDraft } = form;
  const { plate, region, zoneId, violationCodeId, replacesChargeId } = draft;
  const vehicle = useVehicleCheck({ plate, region, zoneId, violationCodeId, replacesChargeId });
  const check = zoneId === null ? null : vehicle.check;
  const observations = useActiveObservations({ plate, zoneId });
  const observationRequirement = getObservationRequirement(
    draft,
    draftZone.violationCode,
    observations,
    ownCharges.find(({ id }) => id === replacesChargeId),
  );
  const resolvedFlags = useStore(session.queue, (state) => state.resolvedItems);
  const clockChanges = useStore(session.clockMonitor);

  const observationId = getRequiredObservation(observationRequirement)?.id;
  useEffect(() => {
    if (observationId && observationId !== draft.observationId) updateDraft({ observationId });
  }, [observationId, draft.observationId, updateDraft]);

  const isNewCheck = check !== null && draft.checkedAt === null;
  const checkFix = draft.photos.length > 0 && draft.vehicleFix ? draft.vehicleFix : lastFix;
  useEffect(() => {
    if (isNewCheck) updateDraft({ checkedAt: session.clock.getTimestamp(), vehicleFix: checkFix });
  }, [isNewCheck, checkFix, session, updateDraft]);

  return {
    fix: selectChargeFix(draft, getRequiredObservation(observationRequirement), lastFix),
    location: getDraftLocation(draft, ownCharges, nowMs),
    ...form,
    ...draftZone,
    check,
    isCheckBlocking: check !== null && isBlockedByCheck(draft, check),
    recheckVehicle: vehicle.recheckVehicle,
    observations,
    observationRequirement,
    warnings: findIssueWarnings(draft, {
      ...draftZone,
      resolvedFlags,
      observations,
      observationRequirement,
      clockChanges,
    }),
  };
}
