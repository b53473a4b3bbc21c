import { checks } from "@server/db/schema";
import { TEST_PLATE } from "@test/factories/entities";
import { createTestOperator } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";
import { createRealApiDevice } from "@test/support/testDevice";
import { startTestSession } from "@test/support/testRuntime";
import { waitUntil } from "@test/support/waitUntil";

import { countChecks } from "./checkLog";

const server = setUpTestServer();

async function startOfflinePhone() {
  const operator = await createTestOperator(server);
  const { officer, zone, db } = operator;
  const createDevice = () => createRealApiDevice(server, operator, officer);
  const services = createDevice();
  const session = await startTestSession(services);
  services.connectivity.setOnline(false);

  const logCheck = (plate = TEST_PLATE) =>
    session.checkLog.logCheck({ plate, zoneId: zone.id, verdict: "authorised", source: "scan" });

  async function restartOnline() {
    services.connectivity.setOnline(true);
    const { checkLog } = await startTestSession(services);
    await waitUntil(() => expect(checkLog.getState().unsentChecks).toEqual([]));
    return checkLog;
  }
  return { db, session, createDevice, logCheck, restartOnline };
}

it("sends the checks of an offline shift after a restart", async () => {
  const { db, session, logCheck, restartOnline } = await startOfflinePhone();
  await session.shift.startShift();
  await logCheck();

  await restartOnline();

  expect(await db.select({ plate: checks.plate }, checks)).toEqual([{ plate: TEST_PLATE }]);
});

it("has the same count before sending, after it, and on another phone", async () => {
  const { session, createDevice, logCheck, restartOnline } = await startOfflinePhone();
  await session.shift.startShift();
  const { startedAt } = session.shift.getState().shift;
  await logCheck("MT70WFA");
  await logCheck("HM20WHV");

  const states = [
    session.checkLog.getState(),
    (await restartOnline()).getState(),
    (await startTestSession(createDevice())).checkLog.getState(),
  ];

  expect(states.map((state) => countChecks(state, startedAt))).toEqual([2, 2, 2]);
});

it("logs a vehicle once when two screens check it", async () => {
  const { session, logCheck } = await startOfflinePhone();
  await session.shift.startShift();

  await logCheck();
  await logCheck();

  expect(session.checkLog.getState().unsentChecks).toHaveLength(1);
});

it("logs nothing off duty", async () => {
  const { session, logCheck } = await startOfflinePhone();

  await logCheck();

  expect(session.checkLog.getState().unsentChecks).toEqual([]);
});

it("records no position during a break", async () => {
  const { session, logCheck } = await startOfflinePhone();
  await session.shift.startShift();
  await session.shift.setOnBreak(true);
  session.position.recordFix({ lat: 50, lng: -2, accuracyM: 5, deviceEpochMs: Date.now() });

  await logCheck();

  expect(session.checkLog.getState().unsentChecks[0]).not.toHaveProperty("lat");
});
