import pLimit, { type LimitFunction } from "p-limit";

import { RateLimitError } from "../http/HttpError";

/** A waiting task holds its upload in memory. */
const MAX_TASK_COUNT_PER_OPERATOR = 6;
const RETRY_AFTER_SECONDS = 30;

/** A large task holds up to 200,000 records in memory, and any task a database connection. */
const MAX_CONCURRENT_TASK_COUNTS = { small: 2, large: 2 };

type TaskSize = keyof typeof MAX_CONCURRENT_TASK_COUNTS;

/**
 * Runs one task at a time for each operator, so that no operator can take every slot. Small tasks
 * have their own slots, and so never wait for another operator's large one.
 */
export class ImportQueue {
  private readonly operatorQueues = new Map<string, { limit: LimitFunction; taskCount: number }>();
  private readonly sizeLimits = {
    small: pLimit(MAX_CONCURRENT_TASK_COUNTS.small),
    large: pLimit(MAX_CONCURRENT_TASK_COUNTS.large),
  };

  async runTask<Result>(
    operatorId: string,
    size: TaskSize,
    task: () => Promise<Result>,
  ): Promise<Result> {
    const queue = this.operatorQueues.get(operatorId) ?? { limit: pLimit(1), taskCount: 0 };
    if (queue.taskCount === MAX_TASK_COUNT_PER_OPERATOR) {
      throw new RateLimitError(RETRY_AFTER_SECONDS);
    }
    this.operatorQueues.set(operatorId, queue);
    queue.taskCount += 1;
    try {
      return await queue.limit(() => this.sizeLimits[size](task));
    } finally {
      queue.taskCount -= 1;
      if (queue.taskCount === 0) this.operatorQueues.delete(operatorId);
    }
  }
}
