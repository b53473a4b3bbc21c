import type { VehicleCheck } from "@/lib/checks/vehicleCheck";
import type { ActiveObservation } from "@/lib/observations/activeObservations";
import { findLatestPayment, findNextPayment, type FreeParking } from "@shared/rules/advisories";
import { findAuthorisingRecords } from "@shared/rules/authorisation";
import { foldPlate } from "@shared/rules/plate";
import type { PaymentSession, Permit, WhitelistEntry } from "@shared/schemas/authorisations";
import type { Flag } from "@shared/schemas/queue";

type PassReason =
  | { reason: "permit"; permit: Permit }
  | { reason: "whitelist"; entry: WhitelistEntry }
  | { reason: "payment"; payment: PaymentSession }
  | { reason: "free_parking"; freeParking: FreeParking };

type StopReason =
  | { reason: "observation_due"; observation: ActiveObservation }
  | { reason: "flagged"; flag: Flag }
  | { reason: "payment_expired"; paidUntil: string }
  | { reason: "payment_not_started"; payment: PaymentSession }
  | { reason: "unknown" | "near_match" | "grace_period" | "not_authorised" };

export type PatrolDecision =
  (PassReason & { shouldStop: false }) | (StopReason & { shouldStop: true });

export interface PatrolFacts {
  check: VehicleCheck;
  zoneId: string;
  /** The open flags in the user's zones, of any plate. */
  flags: Flag[];
}

function findPassReason({
  check: { records, freeParking, nowMs },
  zoneId,
}: PatrolFacts): PassReason | null {
  const authorisingRecords = findAuthorisingRecords(records, zoneId, nowMs);
  const [permit] = authorisingRecords.permits;
  if (permit) return { reason: "permit", permit };
  const [entry] = authorisingRecords.whitelistEntries;
  if (entry) return { reason: "whitelist", entry };
  const payment = findLatestPayment(authorisingRecords.paymentSessions, zoneId, nowMs);
  if (payment) return { reason: "payment", payment };
  return freeParking && { reason: "free_parking", freeParking };
}

/** A reason for doubt comes before a reason to charge. */
function getStopReason({ check, zoneId }: PatrolFacts): StopReason {
  const { verdict, advisories, records, nowMs } = check;
  if (verdict === "unknown") return { reason: "unknown" };
  for (const { type } of advisories) {
    if (type === "near_match" || type === "grace_period") return { reason: type };
  }
  const payment = findNextPayment(records.paymentSessions, zoneId, nowMs);
  if (payment) return { reason: "payment_not_started", payment };
  const paidUntil = findLatestPayment(records.paymentSessions, zoneId, nowMs)?.paidUntil;
  return paidUntil ? { reason: "payment_expired", paidUntil } : { reason: "not_authorised" };
}

/** Decides whether Patrol stops for a vehicle, and why. */
export function decidePatrolStop(facts: PatrolFacts): PatrolDecision {
  const foldedPlate = foldPlate(facts.check.plate);
  const plateFlags = facts.flags.filter(({ plate }) => foldPlate(plate) === foldedPlate);
  const flag = plateFlags.find(({ zoneId }) => zoneId === facts.zoneId) ?? plateFlags[0];
  if (flag) return { shouldStop: true, reason: "flagged", flag };

  const observation = facts.check.dueObservation;
  if (observation) return { shouldStop: true, reason: "observation_due", observation };

  const passReason = findPassReason(facts);
  return passReason
    ? { shouldStop: false, ...passReason }
    : { shouldStop: true, ...getStopReason(facts) };
}
