import { difference, uniq } from "es-toolkit";

import type { VehicleCheck } from "@/lib/checks/vehicleCheck";
import {
  type ActiveObservation,
  findObservationForCode,
  getRequiredMs,
} from "@/lib/observations/activeObservations";
import { getElapsedMs } from "@shared/rules/agentRoute";
import { type AdvisoryType, type Charge, overrideReasonSchema } from "@shared/schemas/charges";
import type { ViolationCode } from "@shared/schemas/violationCodes";

import type { ChargeDraft } from "./chargeDraft";

type CheckResult = Pick<VehicleCheck, "verdict" | "advisories">;

export function listPendingAdvisories(draft: ChargeDraft, check: CheckResult): AdvisoryType[] {
  return difference(uniq(check.advisories.map(({ type }) => type)), draft.acknowledgedAdvisories);
}

const MIN_DISTINCT_LETTER_COUNT = 4;

/** Stricter than the server, which must accept any reason that version 1.0 has queued. */
export function isOverrideReason(text: string): boolean {
  const distinctLetterCount = new Set(text.toLowerCase().match(/\p{L}/gu)).size;
  return (
    overrideReasonSchema.safeParse(text).success && distinctLetterCount >= MIN_DISTINCT_LETTER_COUNT
  );
}

/** Whether `check` still needs an override reason or an acknowledgement from the officer. */
export function isBlockedByCheck(draft: ChargeDraft, check: CheckResult): boolean {
  if (check.verdict === "authorised" && !isOverrideReason(draft.overrideReason)) return true;
  return listPendingAdvisories(draft, check).length > 0;
}

export type ObservationRequirement =
  | { status: "not_started" }
  | {
      /** `unconfirmed`: the time has passed, and the officer must say that the vehicle has not moved. */
      status: "running" | "unconfirmed" | "met";
      observation: ActiveObservation;
      remainingMs: number;
    };

/**
 * `observations` are those of the draft's plate and zone. Returns null if the code needs none, unless
 * the charge was started from one. A correction can rely on the observation of its `original`.
 */
export function getObservationRequirement(
  draft: ChargeDraft,
  violationCode: ViolationCode | undefined,
  observations: ActiveObservation[],
  original?: Charge,
): ObservationRequirement | null {
  const originalMs =
    original?.observationId && original.observedFrom
      ? getElapsedMs(original.observedFrom, original.issuedAt)
      : -1;
  if (violationCode && originalMs >= getRequiredMs(violationCode)) return null;
  if (!violationCode || (!violationCode.observationMinutes && !draft.confirmedObservationId)) {
    return null;
  }
  const observation =
    observations.find(({ id }) => id === draft.confirmedObservationId) ??
    findObservationForCode(observations, violationCode);
  if (!observation) return { status: "not_started" };

  const remainingMs = violationCode.observationMinutes
    ? getRequiredMs(violationCode) - observation.elapsedMs
    : observation.remainingMs;
  if (remainingMs > 0) return { status: "running", observation, remainingMs };
  const isConfirmed = draft.confirmedObservationId === observation.id;
  return { status: isConfirmed ? "met" : "unconfirmed", observation, remainingMs };
}

export function getRequiredObservation(
  requirement: ObservationRequirement | null,
): ActiveObservation | null {
  return requirement && requirement.status !== "not_started" ? requirement.observation : null;
}
