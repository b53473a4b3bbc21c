import { useEffect } from "react";
import { useStore } from "zustand";

import { useSession } from "@/context/SessionContext";
import { useVehicleCheck } from "@/hooks/checks/useVehicleCheck";
import { useActiveObservations } from "@/hooks/observations/useObservations";
import type { VehicleCheck } from "@/lib/checks/vehicleCheck";
import type { ChargeDraft } from "@/lib/issue/chargeDraft";
import {
  getObservationRequirement,
  getRequiredObservation,
  isBlockedByCheck,
  type ObservationRequirement,
} from "@/lib/issue/issueRequirements";
import { findIssueWarnings, type IssueWarning } from "@/lib/issue/issueWarnings";
import type { ActiveObservation } from "@/lib/observations/activeObservations";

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
}

export function useIssueFlow(initialDraft: ChargeDraft): IssueFlow {
  const session = useSession();
  const form = useChargeForm(initialDraft);
  const draftZone = useDraftZone(form);
  const { draft, updateDraft } = form;
  const { plate, region, zoneId, violationCodeId } = draft;
  const vehicle = useVehicleCheck({ plate, region, zoneId, violationCodeId });
  const check = zoneId === null ? null : vehicle.check;
  const observations = useActiveObservations({ plate, zoneId });
  const observationRequirement = getObservationRequirement(
    draft,
    draftZone.violationCode,
    observations,
  );
  const resolvedFlags = useStore(session.queue, (state) => state.resolvedItems);
  const clockChanges = useStore(session.clockMonitor);

  const observationId = getRequiredObservation(observationRequirement)?.id;
  useEffect(() => {
    if (observationId && observationId !== draft.observationId) updateDraft({ observationId });
  }, [observationId, draft.observationId, updateDraft]);

  return {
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
