import { randomUUID } from "node:crypto";

import { getTableColumns, sql } from "drizzle-orm";
import { runOnce } from "graphile-worker";

import { dropDatabase, ensureDatabase } from "@dev/databaseServer";
import { applyMigrations } from "@server/db/migrate";
import { emails } from "@server/db/schema";
import type { ScopedDatabase } from "@server/db/ScopedDatabase";
import { buildWorkerOptions } from "@server/jobs/worker";
import { createLogger } from "@server/logger";

import { startTestServer, type TestServer } from "./testServer";

interface JobServer extends TestServer {
  /** Runs each waiting job, including retries and delayed jobs, and the jobs that those add. */
  runJobs: () => Promise<void>;
}

/**
 * Like `setUpTestServer`, for a file that runs jobs. It has a database of its own, because a worker
 * takes the jobs of every operator.
 */
export function setUpJobServer(): JobServer {
  const databaseName = `kerbline_test_jobs_${randomUUID()}`;
  const server = { runJobs } as JobServer;

  async function runJobs(): Promise<void> {
    await server.database.execute(sql`select from graphile_worker.reschedule_jobs(
      array(select id from graphile_worker.jobs), run_at => now())`);
    await runOnce(buildWorkerOptions(server));
  }

  beforeAll(async () => {
    vi.stubEnv("TEST_DATABASE_URL", await ensureDatabase(databaseName));
    Object.assign(server, await startTestServer({ logger: createLogger("silent") }));
    vi.unstubAllEnvs();
    await applyMigrations(server.database);
  });
  afterAll(async () => {
    await server.stopServer();
    await dropDatabase(databaseName);
  });
  return server;
}

/** Lists the operator's emails, oldest first, whether or not their jobs have run. */
export function listQueuedEmails(db: ScopedDatabase) {
  return db.select(getTableColumns(emails), emails).orderBy(emails.createdAt);
}
