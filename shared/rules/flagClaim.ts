import { MINUTE_MS } from "./time";
import type { Flag } from "../schemas/queue";

export const CLAIM_DURATION_MS = 20 * MINUTE_MS;
const MAX_WAIT_MS = 15 * MINUTE_MS;

/** The values of a flag to which nothing has happened. */
export const NO_FLAG_ACTIVITY = {
  outcomeReason: null,
  version: 1,
  assignedTo: null,
  assignedToName: null,
  assignedByName: null,
  assignedAt: null,
  checkedAt: null,
  chargedAt: null,
} satisfies Partial<Flag>;

/** Returns the id of the agent whose claim holds at the time `nowMs`, or null. */
export function getClaimantId({ assignedTo, assignedAt }: Flag, nowMs: number): string | null {
  return assignedAt && nowMs - Date.parse(assignedAt) < CLAIM_DURATION_MS ? assignedTo : null;
}

/** Whether an open flag has waited too long with nobody on the way. */
export function isFlagOverdue(flag: Flag, nowMs: number): boolean {
  return nowMs - Date.parse(flag.flaggedAt) >= MAX_WAIT_MS && getClaimantId(flag, nowMs) === null;
}
