import { eq } from "drizzle-orm";

import { createTestOperator } from "@test/factories/testOperator";
import { listQueuedEmails } from "@test/support/jobs";
import { setUpTestServer } from "@test/support/setUpTestServer";

import { queueDecisionEmail } from "./decisionEmail";
import { submitDispute } from "./submitDispute";
import { charges } from "../../../db/schema";

const server = setUpTestServer();

/** Disputes a new charge, with one statement for each of `emails`. */
async function createDispute(emails: (string | null)[]) {
  const { db, insertCharge } = await createTestOperator(server, {
    portalUrl: "https://parking.example",
  });
  const { id: chargeId } = await insertCharge();
  for (const [index, email] of emails.entries()) {
    await submitDispute(db, { chargeId, statement: `Statement ${index}`, email });
  }
  return { chargeId, context: { db, config: server.config } };
}

describe("queueDecisionEmail", () => {
  it("queues the decision with a link to the charge", async () => {
    const { chargeId, context } = await createDispute(["driver@motorist.test"]);

    await context.db.update(charges, { status: "cancelled" }, eq(charges.id, chargeId));
    await queueDecisionEmail(context, chargeId);

    expect(await listQueuedEmails(context.db)).toMatchObject([
      {
        subject: expect.stringContaining("has been cancelled"),
        body: { link: { url: `https://parking.example/charges/${chargeId}` } },
      },
    ]);
  });

  it("queues one email to each address that was left", async () => {
    const [driver, keeper] = ["driver@motorist.test", "keeper@motorist.test"];
    const { chargeId, context } = await createDispute([driver, null, keeper, driver]);

    await queueDecisionEmail(context, chargeId);

    const emails = await listQueuedEmails(context.db);
    expect(emails.map(({ recipient }) => recipient).sort()).toEqual([driver, keeper]);
  });

  it("replaces an earlier decision that has not been sent", async () => {
    const { chargeId, context } = await createDispute(["driver@motorist.test"]);
    await queueDecisionEmail(context, chargeId);

    await context.db.update(charges, { status: "cancelled" }, eq(charges.id, chargeId));
    await queueDecisionEmail(context, chargeId);

    expect(await listQueuedEmails(context.db)).toMatchObject([
      { subject: expect.stringContaining("cancelled") },
    ]);
  });
});
