import type { Session } from "@/lib/session/session";
import { HOUR_MS, SECOND_MS } from "@shared/rules/time";
import { reportClockChangeEndpoint } from "@shared/schemas/charges";
import { issueTestCharge } from "@test/factories/issuedCharge";
import type { FakeApi } from "@test/fakes/api/FakeApi";
import type { FakeServices } from "@test/fakes/fakeServices";
import { createFakeApiDevice } from "@test/support/testDevice";
import { startTestSession } from "@test/support/testRuntime";
import { waitUntil } from "@test/support/waitUntil";

let api: FakeApi;
let services: FakeServices;
let session: Session;

beforeEach(async () => {
  ({ api, services } = createFakeApiDevice());
  session = await startTestSession(services);
  services.connectivity.setOnline(false);
});

/** Reconnects so much later that no charge is still dated in the future. */
async function listReportedChargeIds(): Promise<string[]> {
  const chargeIds: string[] = [];
  api.setHandler(reportClockChangeEndpoint, ({ params }) => {
    chargeIds.push(params.id);
    return api.data.charges.find(({ id }) => id === params.id);
  });
  services.deviceClock.advanceTime(2 * HOUR_MS);
  services.connectivity.setOnline(true);
  await session.syncNow();
  await waitUntil(() => expect(session.outbox.getState().items).toEqual([]));
  return chargeIds;
}

it("reports a charge when the server contradicts a clock that was set forward", async () => {
  services.deviceClock.moveWallClock(HOUR_MS);
  const { id } = await issueTestCharge(session);

  expect(await listReportedChargeIds()).toEqual([id]);
});

it.each([
  ["returns to the foreground", () => services.appLifecycle.enterForeground()],
  ["restarts", async () => void (session = await startTestSession(services))],
])(
  "reports a charge when the clock went forward and back, and the app %s",
  async (_event, resumeApp) => {
    services.deviceClock.moveWallClock(HOUR_MS);
    await resumeApp();
    const { id } = await issueTestCharge(session);
    services.deviceClock.moveWallClock(-HOUR_MS);
    await resumeApp();

    expect(await listReportedChargeIds()).toEqual([id]);
  },
);

it("reports nothing after the phone slept", async () => {
  const { getEpochMs } = api;
  api.getEpochMs = () => getEpochMs() + HOUR_MS;
  services.deviceClock.moveWallClock(HOUR_MS);
  await services.appLifecycle.enterForeground();
  await issueTestCharge(session);

  expect(await listReportedChargeIds()).toEqual([]);
});

it("reports nothing after a drift of 30 seconds", async () => {
  services.deviceClock.moveWallClock(30 * SECOND_MS);
  await issueTestCharge(session);

  expect(await listReportedChargeIds()).toEqual([]);
});

it("reports no charge that was issued after the server corrected the clock", async () => {
  services.deviceClock.moveWallClock(HOUR_MS);
  await services.appLifecycle.enterForeground();
  await listReportedChargeIds();
  services.connectivity.setOnline(false);
  await issueTestCharge(session);

  expect(await listReportedChargeIds()).toEqual([]);
});
