import { UNDO_INTERVAL_MS } from "@/lib/outbox/enqueueWithUndo";
import { resolveFlagEndpoint } from "@shared/schemas/queue";
import { buildResolution, createFlag } from "@test/factories/queue";
import { createTestOperator } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";
import { createFakeApiDevice, createRealApiDevice } from "@test/support/testDevice";
import { startTestSession } from "@test/support/testRuntime";

describe("when a supervisor has resolved two flags before the phone syncs", () => {
  const server = setUpTestServer();

  async function syncLosingResolutions() {
    const operator = await createTestOperator(server);
    const flags = [await createFlag(operator), await createFlag(operator, { plate: "YE19KPD" })];
    const services = createRealApiDevice(server, operator, operator.officer);
    const session = await startTestSession(services);
    for (const flag of flags) {
      await session.queue.resolveItem(flag, "authorised");
      const input = { params: { id: flag.id }, body: buildResolution() };
      await operator.supervisor.callEndpoint(resolveFlagEndpoint, input);
    }
    services.deviceClock.advanceTime(UNDO_INTERVAL_MS);
    await session.outbox.flushOutbox();
    return session;
  }

  it("has a notice for each, also after a restart", async () => {
    const { services } = await syncLosingResolutions();

    const { syncNotices } = await startTestSession(services);

    expect(syncNotices.getState().notices).toMatchObject([
      { message: "Already resolved by Sam Okafor", detail: expect.stringContaining("YE19KPD") },
      { message: "Already resolved by Sam Okafor", detail: expect.stringContaining("KL68XRT") },
    ]);
  });

  it("does not restore a dismissed notice", async () => {
    const session = await syncLosingResolutions();
    const [dismissedNotice, otherNotice] = session.syncNotices.getState().notices;
    await session.syncNotices.dismissNotices([dismissedNotice.id]);

    const { syncNotices } = await startTestSession(session.services);

    expect(syncNotices.getState().notices).toEqual([otherNotice]);
  });
});

it("lists a notice once when its id is added twice", async () => {
  const { syncNotices } = await startTestSession(createFakeApiDevice().services);
  const notice = { id: "shift-ended", tone: "warning", message: "Your shift ended" };

  await Promise.all([syncNotices.addNotice(notice), syncNotices.addNotice(notice)]);

  expect(syncNotices.getState().notices).toHaveLength(1);
});
