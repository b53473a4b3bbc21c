import { getEvidencePackEndpoint } from "@shared/schemas/console/charges";
import { decideDisputeEndpoint } from "@shared/schemas/disputes";
import { getCallerEndpoint } from "@shared/schemas/endpoint";
import { buildDecision, openDispute, TEST_STATEMENT } from "@test/factories/decisions";
import { buildPaymentSession, TEST_PLATE } from "@test/factories/entities";
import { createTestOperator } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";

import { paymentSessions } from "../db/schema";

const server = setUpTestServer();

let html: string;

beforeAll(async () => {
  const operator = await createTestOperator(server, {
    appealInstructions: "Appeal at appeals.example.",
  });
  const administrator = await operator.createUser({ role: "supervisor", isAdministrator: true });
  const charge = await operator.insertCharge({ notes: "Internal remark" });
  await operator.db.insert(
    paymentSessions,
    buildPaymentSession({ zoneId: operator.zone.id, plate: "KL68XRY" }),
  );
  await administrator.callEndpoint(getCallerEndpoint(decideDisputeEndpoint, "administrator"), {
    params: { id: await openDispute(operator.db, charge.id) },
    body: {
      ...buildDecision("upheld"),
      note: "Internal decision",
      reply: "No payment <b>found</b>.",
      appealCode: "A-77",
    },
  });
  html = (await administrator.callEndpoint(getEvidencePackEndpoint, { params: charge })).body;
});

it.each([
  TEST_PLATE,
  TEST_STATEMENT,
  "A similar plate",
  "No payment &lt;b&gt;found",
  "Appeal at appeals.example.",
  "A-77",
])("includes %j", (text) => {
  expect(html).toContain(text);
});

it.each(["Internal", "KL68XRY"])("omits %j", (text) => {
  expect(html).not.toContain(text);
});
