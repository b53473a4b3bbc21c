import { eq } from "drizzle-orm";
import { range } from "es-toolkit";

import { SYNC_INTERVAL_MS } from "@/lib/sync/syncTriggers";
import { permits, zoneAssignments } from "@server/db/schema";
import {
  buildChargeNotice,
  buildPaymentSession,
  buildPermit,
  TEST_PLATE,
} from "@test/factories/entities";
import { createTestOperator } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";
import { createFakeApiDevice, createRealApiDevice } from "@test/support/testDevice";
import { startTestSession } from "@test/support/testRuntime";
import { waitUntil } from "@test/support/waitUntil";

function findPlate(session, plate = TEST_PLATE) {
  return session.referenceCache.findPlateRecords({ plate, zoneId: null });
}

describe("the reference cache", () => {
  it("has zones, codes and permits after an offline restart", async () => {
    const { api, services } = createFakeApiDevice();
    api.data.permits.push(buildPermit());
    await startTestSession(services);
    services.connectivity.setOnline(false);

    const session = await startTestSession(services);

    const { zones, violationCodes } = api.data;
    expect(session.referenceCache.getState()).toMatchObject({ zones, violationCodes });
    expect((await findPlate(session)).records.permits).toEqual(api.data.permits);
  });

  it("refreshes after 15 minutes", async () => {
    const { api, services } = createFakeApiDevice();
    const session = await startTestSession(services);
    api.data.permits.push(buildPermit());

    services.deviceClock.advanceTime(SYNC_INTERVAL_MS);

    await waitUntil(async () => expect((await findPlate(session)).records.permits).toHaveLength(1));
  });

  it("finds a permit whose plate differs by a confusable character", async () => {
    const { api, services } = createFakeApiDevice();
    api.data.permits.push(buildPermit({ plate: "A012XYZ" }));
    const session = await startTestSession(services);

    const { records } = await findPlate(session, "AO12XYZ");

    expect(records.nearMatches.permits).toEqual(api.data.permits);
  });

  it("reads a zone whose payments exceed Android's limit for one value", async () => {
    const { api, services } = createFakeApiDevice();
    const zoneId = api.data.zone.id;
    api.data.paymentSessions = range(12_000).map((index) =>
      buildPaymentSession({ zoneId, plate: `AB${index}` }),
    );
    const session = await startTestSession(services);

    expect((await findPlate(session, "AB11999")).records.paymentSessions).toHaveLength(1);
  });

  it("lists the records of every shard", async () => {
    const { api, services } = createFakeApiDevice();
    api.data.permits = range(20).map((index) => buildPermit({ plate: `AB${index}` }));
    const { referenceCache } = await startTestSession(services);

    expect(await referenceCache.listRecords("permits")).toHaveLength(20);
  });
});

describe("when a charge does not fit in storage", () => {
  async function issueWithFullStorage() {
    const { api, services } = createFakeApiDevice();
    api.data.permits = range(100).map(() => buildPermit());
    const session = await startTestSession(services);
    services.connectivity.setOnline(false);
    services.storage.capacityBytes = services.storage.getUsedBytes();
    await session.charges.issueCharge(buildChargeNotice(), []);
    return startTestSession(services);
  }

  it("evicts the permits and stops covering their zones", async () => {
    const session = await issueWithFullStorage();

    expect(await findPlate(session)).toMatchObject({
      records: { permits: [] },
      completeness: null,
    });
  });

  it("keeps the zones and codes", async () => {
    const { referenceCache } = await issueWithFullStorage();

    expect(referenceCache.getState()).toMatchObject({
      zones: [{ name: "Market Square" }],
      violationCodes: [{ code: "05" }],
    });
  });
});

describe("with the real server", () => {
  const server = setUpTestServer();

  it("stops finding a permit under its former plate", async () => {
    const operator = await createTestOperator(server);
    const permit = buildPermit({ zoneIds: [operator.zone.id] });
    await operator.db.insert(permits, permit);
    const session = await startTestSession(createRealApiDevice(server, operator, operator.officer));
    await operator.db.update(permits, { plate: "AB12CDE" }, eq(permits.id, permit.id));

    await session.syncNow();

    expect((await findPlate(session)).records.permits).toEqual([]);
    expect((await findPlate(session, "AB12CDE")).records.permits).toHaveLength(1);
  });

  it("downloads the older permits of a newly assigned zone", async () => {
    const operator = await createTestOperator(server);
    const { db, officer, otherZone } = operator;
    const permit = buildPermit({ zoneIds: [otherZone.id] });
    await db.insert(permits, permit);
    const session = await startTestSession(createRealApiDevice(server, operator, officer));
    await db.insert(zoneAssignments, { userId: officer.id, zoneId: otherZone.id });

    await session.syncNow();

    expect((await findPlate(session)).records.permits).toEqual([permit]);
  });
});
