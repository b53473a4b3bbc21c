import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
  type Task,
} from "graphile-worker";
import type { Logger } from "pino";

import { SECOND_MS } from "@shared/rules/time";

import { addJob, type Job, type JobArguments, type ScheduledJob } from "./job";
import { operators } from "../db/schema";
import { scopeToOperator } from "../db/ScopedDatabase";
import type { Dependencies } from "../dependencies";
import { removeCheckPlatesJob } from "../features/checks/checkLog";
import { deleteUncitedPhotosJob } from "../features/observations/service";
import { retentionJob } from "../features/retention/retentionJob";
import { closeShiftsJob } from "../features/shifts/service";
import { pruneChangeLogJob } from "../features/sync/changes/changeLog";
import { refreshVisitsJob, storeVisitsJob } from "../features/visits/storedVisits";
import { sendEmailJob } from "../mail/emailQueue";

const SCHEDULED_JOBS: ScheduledJob[] = [
  pruneChangeLogJob,
  closeShiftsJob,
  removeCheckPlatesJob,
  deleteUncitedPhotosJob,
  retentionJob,
  refreshVisitsJob,
];
const JOBS: Job<never>[] = [...SCHEDULED_JOBS, sendEmailJob, storeVisitsJob];

const MAX_CONCURRENT_JOB_COUNT = 3;
/** Applies to retries and delayed jobs. A new job starts at once, through LISTEN. */
const POLL_INTERVAL_MS = 5 * SECOND_MS;
const LOG_LEVELS = { error: "error", warning: "warn", info: "debug", debug: "trace" } as const;

/** A failure's message can quote users' data, so only its redacted error is logged. */
function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(({ taskIdentifier }) => (level, message, details) => {
    const error = details?.error;
    logger[LOG_LEVELS[level]]({ err: error, job: taskIdentifier }, error ? "Job error" : message);
  });
}

function createJobTask({ database, ...dependencies }: Dependencies, job: Job<never>): Task {
  return (jobArguments, helpers) => {
    const { operatorId, payload } = jobArguments as JobArguments<never>;
    const db = scopeToOperator(database, operatorId);
    const isLastAttempt = helpers.job.attempts >= helpers.job.max_attempts;
    return job.runJob({ ...dependencies, db, isLastAttempt }, payload);
  };
}

/** Each operator gets a job of its own, so that one operator's failure affects no other. */
function createScheduleTask({ database }: Dependencies, job: Job): Task {
  return async () => {
    for (const { id } of await database.select({ id: operators.id }).from(operators)) {
      await addJob(scopeToOperator(database, id), job, undefined, { key: "scheduled" });
    }
  };
}

export function getScheduleTaskName(job: Job): string {
  return `schedule_${job.name}`;
}

export function buildWorkerOptions(dependencies: Dependencies): RunnerOptions {
  return {
    connectionString: dependencies.config.DATABASE_URL,
    concurrency: MAX_CONCURRENT_JOB_COUNT,
    maxPoolSize: MAX_CONCURRENT_JOB_COUNT,
    pollInterval: POLL_INTERVAL_MS,
    noHandleSignals: true,
    // Only in batch mode does a stopping worker wait until the results of its jobs are stored.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: createWorkerLogger(dependencies.logger),
    taskList: Object.fromEntries([
      ...JOBS.map((job) => [job.name, createJobTask(dependencies, job)] as const),
      ...SCHEDULED_JOBS.map(
        (job) => [getScheduleTaskName(job), createScheduleTask(dependencies, job)] as const,
      ),
    ]),
    parsedCronItems: parseCronItems(
      SCHEDULED_JOBS.map((job) => ({ task: getScheduleTaskName(job), match: job.schedule })),
    ),
  };
}

/**
 * Runs queued and scheduled jobs. Any number of processes can share the queue. Stop the worker,
 * which waits for its running jobs, before `dependencies` close.
 */
export function startJobWorker(dependencies: Dependencies): Promise<Runner> {
  return run(buildWorkerOptions(dependencies));
}
