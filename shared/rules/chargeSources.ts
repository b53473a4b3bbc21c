import { foldPlate } from "./plate";
import type { ChargeNotice } from "../schemas/charges";
import type { Observation } from "../schemas/observations";
import type { Flag } from "../schemas/queue";

// A charge's sources are the flag and the observation from which the agent started it.

type FlagMatchFields = Pick<ChargeNotice, "plate" | "zoneId" | "issuedAt" | "queueItemId">;

/**
 * Whether `flag` is about the vehicle of `charge`, in the same zone. The source flag also matches
 * after the agent corrected a confusable character of its plate.
 */
export function isFlagOfCharge(flag: Flag, charge: FlagMatchFields): boolean {
  if (flag.zoneId !== charge.zoneId) return false;
  return flag.id === charge.queueItemId
    ? foldPlate(flag.plate) === foldPlate(charge.plate)
    : flag.plate === charge.plate && flag.flaggedAt <= charge.issuedAt;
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
