import { compact } from "es-toolkit";

import type { ActiveObservation } from "@/lib/observations/activeObservations";
import { isSourceFlag, isWithdrawn } from "@shared/rules/chargeSources";
import type { Flag } from "@shared/schemas/queue";
import type { ViolationCode } from "@shared/schemas/violationCodes";
import type { Zone } from "@shared/schemas/zones";

import type { ChargeDraft } from "./chargeDraft";
import type { ClockChanges } from "./clockMonitor";
import { getRequiredObservation, type ObservationRequirement } from "./issueRequirements";

/** A change since the draft was started, for which the server would open the review `reason`. */
export interface IssueWarning {
  reason: "flag_resolved" | "observation_ended" | "code_archived" | "clock_changed";
  title: string;
  message: string;
}

/** What the phone knows now about the records that a draft refers to. */
export interface DraftSources {
  zone: Zone | undefined;
  violationCode: ViolationCode | undefined;
  resolvedFlags: Flag[];
  /** The active observations of the draft's plate in its zone. */
  observations: ActiveObservation[];
  observationRequirement: ObservationRequirement | null;
  clockChanges: ClockChanges;
}

const REVIEW_NOTE = "A supervisor will review this charge if you issue it.";

function describeResolution(flag: Flag): string {
  if (flag.outcome !== null && isWithdrawn(flag)) return "The office withdrew this flag";
  const name = flag.resolvedByName ?? "Another officer";
  if (flag.outcome === "charged") return `${name} has charged this vehicle`;
  return flag.outcome === "gone" || flag.outcome === "authorised"
    ? `${name} marked this vehicle as ${flag.outcome}`
    : `${name} resolved this flag`;
}

function findFlagWarning(
  draft: ChargeDraft,
  { zone, resolvedFlags }: DraftSources,
): IssueWarning | null {
  const flag =
    zone &&
    resolvedFlags.find((candidate) => isSourceFlag(candidate, { ...draft, zoneId: zone.id }));
  return flag
    ? { reason: "flag_resolved", title: describeResolution(flag), message: REVIEW_NOTE }
    : null;
}

function findObservationWarning(
  { observationId }: ChargeDraft,
  { observations, observationRequirement }: DraftSources,
): IssueWarning | null {
  const hasEnded = observationId !== null && !observations.some(({ id }) => id === observationId);
  if (!hasEnded || observationRequirement?.status !== "not_started") return null;
  return {
    reason: "observation_ended",
    title: "The observation has ended",
    message: "The vehicle was marked as gone or charged, or the observation expired.",
  };
}

function findCodeWarning(
  draft: ChargeDraft,
  { zone, violationCode }: DraftSources,
): IssueWarning | null {
  if (!zone || violationCode || draft.violationCodeId === null) return null;
  return {
    reason: "code_archived",
    title: "This violation isn't in use",
    message: `The office has archived it, or doesn't allow it in ${zone.name}.`,
  };
}

function findClockWarning({
  clockChanges,
  observationRequirement,
}: DraftSources): IssueWarning | null {
  const observation = getRequiredObservation(observationRequirement);
  const isObservationAffected =
    observation !== null && clockChanges.affectedObservationIds.includes(observation.id);
  if (!clockChanges.hasChanged && !isObservationAffected) return null;
  return {
    reason: "clock_changed",
    title: "This phone's clock was changed",
    message: `The ticket's times may be wrong. ${REVIEW_NOTE}`,
  };
}

/** Returns the warnings that the officer has not accepted. Each one blocks Issue. */
export function findIssueWarnings(draft: ChargeDraft, sources: DraftSources): IssueWarning[] {
  return compact([
    findFlagWarning(draft, sources),
    findObservationWarning(draft, sources),
    findCodeWarning(draft, sources),
    findClockWarning(sources),
  ]).filter(({ reason }) => !draft.acceptedReviewReasons.includes(reason));
}
