import { sql } from "drizzle-orm";
import { range } from "es-toolkit";

import { HOUR_MS } from "@shared/rules/time";
import {
  discardEmailEndpoint,
  listEmailsEndpoint,
  resendEmailEndpoint,
} from "@shared/schemas/console/emails";
import { getOverviewEndpoint } from "@shared/schemas/console/overview";
import { createOperatorOnDuty } from "@test/factories/locations";
import { createTestOperator } from "@test/factories/testOperator";
import { listQueuedEmails, setUpJobServer } from "@test/support/jobs";

import { MAX_ATTEMPT_COUNT } from "./job";
import { getScheduleTaskName, startJobWorker } from "./worker";
import { listShifts } from "../features/shifts/queries";
import { closeShiftsJob } from "../features/shifts/service";
import { queueEmail } from "../mail/emailQueue";

const server = setUpJobServer();
const EMAIL = { subject: "Welcome", paragraphs: ["You have been invited."] };

function queueInvitation(db, { id, email }): Promise<void> {
  return queueEmail(db, { kind: "invitation", userId: id }, { ...EMAIL, to: email });
}

async function createQueuedEmail() {
  const operator = await createTestOperator(server);
  await queueInvitation(operator.db, operator.officer);
  const [{ id }] = await listQueuedEmails(operator.db);
  return { ...operator, params: { id } };
}

function listSentEmails(user) {
  return server.mailer.emails.filter(({ to }) => to === user.email);
}

async function failAttempts(attemptCount: number, errorFields = {}): Promise<void> {
  const error = Object.assign(new Error("The SMTP server failed"), errorFields);
  const sendEmail = vi.spyOn(server.mailer, "sendEmail").mockRejectedValue(error);
  for (let index = 0; index < attemptCount; index++) await server.runJobs();
  sendEmail.mockRestore();
}

describe("the job worker", () => {
  it("runs no job of a transaction that was rolled back", async () => {
    const { db, officer } = await createTestOperator(server);
    const failedTransaction = db.runTransaction(async (transaction) => {
      await queueInvitation(transaction, officer);
      throw new Error("A later statement failed");
    });
    await expect(failedTransaction).rejects.toThrow();

    await server.runJobs();

    expect(listSentEmails(officer)).toEqual([]);
  });

  it("runs a scheduled job for every operator", async () => {
    const operators = await Promise.all(
      range(2).map(() => createOperatorOnDuty(server, 13 * HOUR_MS)),
    );
    await server.database.execute(
      sql`select graphile_worker.add_job(${getScheduleTaskName(closeShiftsJob)})`,
    );

    await server.runJobs();

    const shifts = await Promise.all(operators.map(({ db }) => listShifts(db)));
    expect(shifts.flat()).toMatchObject([{ endReason: "timeout" }, { endReason: "timeout" }]);
  });

  it("finishes a running job before it stops", async () => {
    const worker = await startJobWorker(server);
    const workerStop = new Promise((resolve) => {
      vi.spyOn(server.mailer, "sendEmail").mockImplementationOnce(async () =>
        resolve(worker.stop()),
      );
    });
    const { db } = await createQueuedEmail();

    await workerStop;

    expect(await listQueuedEmails(db)).toMatchObject([{ status: "sent" }]);
  });
});

describe("a queued email", () => {
  it("is sent once after an SMTP outage", async () => {
    const { officer } = await createQueuedEmail();
    await failAttempts(2);

    await server.runJobs();

    expect(listSentEmails(officer)).toMatchObject([EMAIL]);
  });

  it("has its first retry within 25 seconds, which leaves time for the worker's poll", async () => {
    const { params } = await createQueuedEmail();

    await failAttempts(1);

    const { rows } = await server.database.execute(sql`select attempts from graphile_worker.jobs
      where key like ${`%${params.id}`} and run_at < now() + interval '25 seconds'`);
    expect(rows).toEqual([{ attempts: 1 }]);
  });

  it("is listed in the console as failed after the last attempt", async () => {
    const { administrator } = await createQueuedEmail();

    await failAttempts(MAX_ATTEMPT_COUNT);

    const { body } = await administrator.callEndpoint(listEmailsEndpoint);
    expect(body.items).toMatchObject([{ status: "failed" }]);
  });

  it("fails without a retry when its address is refused", async () => {
    const { db } = await createQueuedEmail();

    await failAttempts(1, { command: "RCPT TO", responseCode: 550 });

    expect(await listQueuedEmails(db)).toMatchObject([{ status: "failed" }]);
  });

  it("is counted on the overview after a failed attempt", async () => {
    const { administrator } = await createQueuedEmail();

    await failAttempts(1);

    const { body } = await administrator.callEndpoint(getOverviewEndpoint);
    expect(body.failedEmailCount).toBe(1);
  });

  it("is sent once when two requests send it again", async () => {
    const { administrator, officer, params } = await createQueuedEmail();
    await failAttempts(1, { command: "RCPT TO", responseCode: 550 });

    await Promise.all(
      range(2).map(() => administrator.callEndpoint(resendEmailEndpoint, { params })),
    );
    await server.runJobs();

    expect(listSentEmails(officer)).toHaveLength(1);
  });

  it("is not retried after it is discarded", async () => {
    const { administrator, officer, params } = await createQueuedEmail();
    await failAttempts(1);

    await administrator.callEndpoint(discardEmailEndpoint, { params });
    await server.runJobs();

    expect(listSentEmails(officer)).toEqual([]);
  });
});
