import { sql } from "drizzle-orm";

import type { ScopedDatabase } from "../db/ScopedDatabase";
import { defineStatement, type Placeholders } from "../db/statements";
import type { Dependencies } from "../dependencies";

/** The wait after attempt n is e^n seconds: 3 s at first, 6 h at most, and 22 h in total. */
export const MAX_ATTEMPT_COUNT = 13;

export interface JobContext extends Omit<Dependencies, "database"> {
  /** Scoped to the job's operator. */
  db: ScopedDatabase;
  isLastAttempt: boolean;
}

/** Background work for one operator. It is retried if it throws, and can run twice after a crash. */
export interface Job<Payload = void> {
  /** Stored with each queued job, as is the payload in JSON, so both must outlast an upgrade. */
  name: string;
  /** A waiting job with a lower number runs first. By default, 0. */
  priority?: number;
  runJob: (context: JobContext, payload: Payload) => Promise<void>;
}

export interface ScheduledJob extends Job {
  /** A cron expression in UTC, at which the job is added for every operator. */
  schedule: string;
}

/** What the queue stores for a job. */
export interface JobArguments<Payload> {
  operatorId: string;
  payload: Payload;
}

interface JobOptions {
  /** Replaces the operator's waiting job with the same name and key. */
  key?: string;
  /** Defaults to now. */
  runAt?: string;
}

interface NewJob {
  name: string;
  priority: number;
  argumentsJson: string;
  key: string | null;
  runAt: string | null;
}

const addJobStatement = defineStatement(
  "add_job",
  ({ name, priority, argumentsJson, key, runAt }: Placeholders<NewJob>) =>
    sql`select from graphile_worker.add_job(${name}, ${argumentsJson},
      job_key => ${key}, run_at => ${runAt}, priority => ${priority}, max_attempts => ${MAX_ATTEMPT_COUNT})`,
);

/** Call it in the transaction that causes the job, which then runs only if that one commits. */
export async function addJob<Payload>(
  transaction: ScopedDatabase,
  { name, priority = 0 }: Job<Payload>,
  payload: Payload,
  { key, runAt }: JobOptions = {},
): Promise<void> {
  const { operatorId } = transaction.scope;
  await transaction.execute(addJobStatement, {
    name,
    priority,
    argumentsJson: JSON.stringify({ operatorId, payload } satisfies JobArguments<Payload>),
    key: key === undefined ? null : `${name}:${operatorId}:${key}`,
    runAt: runAt ?? null,
  });
}
