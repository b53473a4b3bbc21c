import { foldPlate } from "./plate";
import type { ChargeNotice } from "../schemas/charges";
import type { Observation } from "../schemas/observations";
import type { Flag } from "../schemas/queue";

// A charge's sources are the flag and the observation from which the agent started it.

type FlagMatchFields = Pick<ChargeNotice, "plate" | "zoneId" | "issuedAt" | "queueItemId">;

/** False once the agent has changed the zone, or more of the plate than a confusable character. */
export function isSourceFlag(flag: Flag, charge: Omit<FlagMatchFields, "issuedAt">): boolean {
  return (
    flag.id === charge.queueItemId &&
    flag.zoneId === charge.zoneId &&
    foldPlate(flag.plate) === foldPlate(charge.plate)
  );
}

/** Whether `charge` resolves `flag`, if that is still open. */
export function isFlagOfCharge(flag: Flag, charge: FlagMatchFields): boolean {
  return (
    isSourceFlag(flag, charge) || (isSameVehicle(flag, charge) && flag.flaggedAt <= charge.issuedAt)
  );
}

type ParkedVehicle = Pick<Flag, "plate" | "zoneId">;

export function isSameVehicle(first: ParkedVehicle, second: ParkedVehicle): boolean {
  return first.plate === second.plate && first.zoneId === second.zoneId;
}

/** The office withdraws a flag without a resolution. */
export function isWithdrawn({ status, resolutionId }: Flag): boolean {
  return status === "resolved" && resolutionId === null;
}

/**
 * Returns the source flag of a new `charge` if it is already resolved. A vehicle that left after
 * the time of issue does not contradict the charge.
 */
export function findResolvedSourceFlag(flags: Flag[], charge: FlagMatchFields): Flag | undefined {
  const flag = flags.find(({ id }) => id === charge.queueItemId);
  if (!flag?.resolvedAt || !isFlagOfCharge(flag, charge)) return undefined;
  const hasLeftAfterIssue =
    flag.outcome === "gone" && !isWithdrawn(flag) && flag.resolvedAt > charge.issuedAt;
  return hasLeftAfterIssue ? undefined : flag;
}

export function hasEndedBy({ endedAt }: Pick<Observation, "endedAt">, issuedAt: string): boolean {
  return endedAt !== null && endedAt <= issuedAt;
}
