import { pino } from "pino";

import { createTestOperator } from "@test/factories/testOperator";
import { FakeMailer } from "@test/fakes/FakeMailer";
import { setUpTestServer } from "@test/support/setUpTestServer";

import { sendDecisionEmail } from "./decisionEmail";
import { submitDispute } from "./submitDispute";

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
  const logger = pino({ level: "silent" });
  return { chargeId, context: { db, config: server.config, logger, mailer: new FakeMailer() } };
}

describe("sendDecisionEmail", () => {
  it("sends the decision with a link to the charge", async () => {
    const { chargeId, context } = await createDispute(["driver@motorist.test"]);

    await sendDecisionEmail(context, chargeId, "cancelled");

    expect(context.mailer.emails).toMatchObject([
      {
        subject: expect.stringContaining("has been cancelled"),
        link: { url: `https://parking.example/charges/${chargeId}` },
      },
    ]);
  });

  it("sends one email to each address that was left", async () => {
    const [driver, keeper] = ["driver@motorist.test", "keeper@motorist.test"];
    const { chargeId, context } = await createDispute([driver, null, keeper, driver]);

    await sendDecisionEmail(context, chargeId, "upheld");

    expect(context.mailer.emails.map(({ to }) => to).sort()).toEqual([driver, keeper]);
  });

  it("resolves when the SMTP server fails", async () => {
    const { chargeId, context } = await createDispute(["driver@motorist.test"]);
    vi.spyOn(context.mailer, "sendEmail").mockRejectedValue(new Error("ECONNREFUSED"));

    await expect(sendDecisionEmail(context, chargeId, "upheld")).resolves.toBeUndefined();
  });
});
