import { useEffect } from "react";

import { useSession } from "@/context/SessionContext";
import { useVehicleCheck } from "@/hooks/checks/useVehicleCheck";
import { useVehicleObservations } from "@/hooks/observations/useObservations";
import type { VehicleCheck } from "@/lib/checks/vehicleCheck";
import type { ChargeDraft } from "@/lib/issue/chargeDraft";
import {
  getObservationRequirement,
  isBlockedByCheck,
  type ObservationRequirement,
} from "@/lib/issue/issueRequirements";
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
}

export function useIssueFlow(initialDraft: ChargeDraft): IssueFlow {
  const session = useSession();
  const form = useChargeForm(initialDraft);
  const draftZone = useDraftZone(form);
  const { draft } = form;
  const { plate, region, zoneId, violationCodeId, step } = draft;
  const vehicle = useVehicleCheck({ plate, region, zoneId, violationCodeId });
  const check = zoneId === null ? null : vehicle.check;
  const observations = useVehicleObservations(plate, zoneId);

  // Another officer can start or end an observation at any time, so each step refreshes them.
  useEffect(() => {
    void session.observations.refreshItems();
  }, [session, step]);

  return {
    ...form,
    ...draftZone,
    check,
    isCheckBlocking: check !== null && isBlockedByCheck(draft, check),
    recheckVehicle: vehicle.recheckVehicle,
    observations,
    observationRequirement: getObservationRequirement(draft, draftZone.violationCode, observations),
  };
}
