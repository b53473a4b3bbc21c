import { eq } from "drizzle-orm";

import { activityEvents, shifts } from "@server/db/schema";
import { findOpenShift as findServerShift } from "@server/features/shifts/service";
import { HOUR_MS } from "@shared/rules/time";
import { getTimestampFromNow } from "@test/factories/entities";
import { createTestOperator } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";
import { createRealApiDevice } from "@test/support/testDevice";
import { startTestSession } from "@test/support/testRuntime";
import { waitUntil } from "@test/support/waitUntil";

import { findOpenShift } from "./recentShifts";

const server = setUpTestServer();

/** An officer who is on duty on their first phone. */
async function startFirstPhone() {
  const operator = await createTestOperator(server);

  async function startPhone() {
    const services = createRealApiDevice(server, operator, operator.officer);
    return { ...(await startTestSession(services)), services };
  }

  const firstPhone = await startPhone();
  await firstPhone.shift.startShift();
  await firstPhone.outbox.flushOutbox();
  const getServerShift = () => findServerShift(operator.db, operator.officer.id);
  return { db: operator.db, firstPhone, startPhone, getServerShift };
}

function findOfferedShift(phone) {
  return findOpenShift(phone.recentShifts.getState().items);
}

async function continueShift(phone): Promise<void> {
  await phone.shift.startShift(findOfferedShift(phone));
  await phone.outbox.flushOutbox();
}

describe("a second phone", () => {
  it("keeps the start time and the breaks of the shift that it continues", async () => {
    const { firstPhone, startPhone } = await startFirstPhone();
    await firstPhone.shift.setOnBreak(true);
    await firstPhone.shift.setOnBreak(false);
    await firstPhone.outbox.flushOutbox();
    const { onDutySince, breaks } = firstPhone.shift.getState().shift;
    const secondPhone = await startPhone();

    await continueShift(secondPhone);

    expect(secondPhone.shift.getState().shift).toMatchObject({ onDutySince, breaks });
  });

  it("stays on duty when the first phone later ends its idle shift", async () => {
    const { firstPhone, startPhone, getServerShift } = await startFirstPhone();
    const secondPhone = await startPhone();
    await continueShift(secondPhone);

    await firstPhone.shift.endIdleShift(getTimestampFromNow(1000));
    await firstPhone.outbox.flushOutbox();

    expect(await getServerShift()).toMatchObject({ id: secondPhone.shift.getState().shift.id });
  });
});

describe("the first phone", () => {
  it("goes off duty with the reason at its next sync", async () => {
    const { firstPhone, startPhone } = await startFirstPhone();
    await continueShift(await startPhone());

    await firstPhone.syncNow();

    expect(firstPhone.shift.getState().shift).toBeNull();
    expect(firstPhone.syncNotices.getState().notices).toMatchObject([
      { detail: "You continued it on another phone." },
    ]);
  });

  it("stops sharing after its next fix, without a socket or a sync", async () => {
    const { firstPhone, startPhone } = await startFirstPhone();
    const { location } = firstPhone.services;
    await continueShift(await startPhone());

    await location.emitFix({ lat: 51, lng: -1, deviceEpochMs: Date.now() + 1000 });

    await waitUntil(() => expect(location.hasBackgroundUpdates).toBe(false));
  });
});

describe("a single phone", () => {
  it("goes off duty when its shift has timed out on the server", async () => {
    const { db, firstPhone } = await startFirstPhone();
    const { id } = firstPhone.shift.getState().shift;
    const at = getTimestampFromNow(-13 * HOUR_MS);
    await db.update(activityEvents, { at }, eq(activityEvents.id, id));
    await db.update(shifts, { startedAt: at, lastRecordAt: at }, eq(shifts.id, id));

    await firstPhone.shift.syncShift();

    expect(firstPhone.shift.getState().shift).toBeNull();
  });

  it.each([
    ["unsent", false],
    ["confirmed", true],
  ])("does not offer to continue a shift whose end is %s", async (_case, isOnline) => {
    const { firstPhone } = await startFirstPhone();
    firstPhone.services.connectivity.setOnline(isOnline);

    await firstPhone.shift.endShift();
    await firstPhone.outbox.flushOutbox();

    expect(findOfferedShift(firstPhone)).toBeNull();
  });

  it("sends its start again to a restored database that lacks it", async () => {
    const { db, firstPhone, getServerShift } = await startFirstPhone();
    await db.delete(shifts, undefined);
    await db.delete(activityEvents, undefined);

    await firstPhone.shift.syncShift();
    await firstPhone.outbox.flushOutbox();

    expect(await getServerShift()).toMatchObject({ id: firstPhone.shift.getState().shift.id });
  });
});
