import { randomUUID } from "node:crypto";

import { printCharge } from "@/lib/printer/printJobs";
import { decideReviewEndpoint } from "@shared/schemas/reviews";
import { createTestOperator } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";
import { createRealApiDevice } from "@test/support/testDevice";
import { startTestSession } from "@test/support/testRuntime";

const server = setUpTestServer();

/** A supervisor decides the issuer's void request. The phone has not synced since. */
async function decideVoidRequest(decision: string, issuerRole = "officer") {
  const operator = await createTestOperator(server);
  const { id: chargeId } = await operator.insertCharge({ agentId: operator[issuerRole].id });
  const services = createRealApiDevice(server, operator, operator[issuerRole]);
  const session = await startTestSession(services);
  await session.charges.requestVoid(chargeId, "Wrong plate");
  await session.syncNow();
  const [staleCharge] = session.charges.getState().items;
  await operator.supervisor.callEndpoint(decideReviewEndpoint, {
    params: staleCharge.reviews[0],
    body: { id: randomUUID(), decision, note: "Checked the photos." },
  });
  return { services, session, staleCharge };
}

it("tells the officer of a cancellation that was made while the app was closed", async () => {
  const { services, staleCharge } = await decideVoidRequest("cancelled");

  const { syncNotices } = await startTestSession(services);

  expect(syncNotices.getState().notices).toMatchObject([
    { message: "Sam Okafor cancelled your charge for KL68XRT", chargeId: staleCharge.id },
  ]);
});

it("does not repeat a dismissed notice after a restart", async () => {
  const { services, session } = await decideVoidRequest("cancelled");
  await session.syncNow();
  await session.syncNotices.dismissNotices([session.syncNotices.getState().notices[0].id]);

  const { syncNotices } = await startTestSession(services);

  expect(syncNotices.getState().notices).toEqual([]);
});

it.each([
  ["a confirmed charge", "confirmed", "officer"],
  ["the user's own cancellation", "cancelled", "supervisor"],
])("adds no notice for %s", async (_description, decision, issuerRole) => {
  const { session } = await decideVoidRequest(decision, issuerRole);

  await session.syncNow();

  expect(session.syncNotices.getState().notices).toEqual([]);
});

it("sends the printer nothing for a stale copy of a cancelled charge", async () => {
  const { session, staleCharge } = await decideVoidRequest("cancelled");
  await session.syncNow();
  const printTicket = vi.spyOn(session.printer, "printTicket");

  await printCharge(session, staleCharge);

  expect(printTicket).not.toHaveBeenCalled();
});
