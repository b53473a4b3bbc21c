import { memoize } from "es-toolkit";
import pLimit, { type LimitFunction } from "p-limit";

import { RateLimitError } from "./HttpError";

const RETRY_AFTER_SECONDS = 30;

interface OperatorLimits {
  maxRunningCount: number;
  /** A further task is refused with 429. */
  maxWaitingCount: number;
}

/** Limits each operator's concurrent tasks of one kind, so that none can take a shared resource. */
export class OperatorQueue {
  private readonly getLimit: (operatorId: string) => LimitFunction;

  constructor(private readonly limits: OperatorLimits) {
    this.getLimit = memoize((_operatorId: string) => pLimit(limits.maxRunningCount));
  }

  async runTask<Result>(operatorId: string, task: () => Promise<Result>): Promise<Result> {
    const limit = this.getLimit(operatorId);
    if (limit.pendingCount >= this.limits.maxWaitingCount) {
      throw new RateLimitError(RETRY_AFTER_SECONDS);
    }
    return limit(task);
  }
}
