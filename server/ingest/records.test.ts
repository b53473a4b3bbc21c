import { eq } from "drizzle-orm";

import { isAuthorised } from "@shared/rules/authorisation";
import { MINUTE_MS, toTimestamp } from "@shared/rules/time";
import { ingestPaymentSessionsEndpoint, ingestPermitsEndpoint } from "@shared/schemas/ingest";
import { getVehicleEndpoint } from "@shared/schemas/vehicles";
import { buildPermit, buildZone, TEST_PLATE } from "@test/factories/entities";
import { createTestOperator, type TestOperator } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";
import type { TestClient } from "@test/support/testClient";

import { permits, receivedItems, zones } from "../db/schema";

const START_MS = Date.now();
const ZONE_CODE = "4101";

const server = setUpTestServer();

let operator: TestOperator;
let provider: TestClient;
beforeEach(async () => {
  operator = await createTestOperator(server);
  provider = await operator.createIngestClient();
  await operator.db.update(zones, { providerCodes: [ZONE_CODE] }, eq(zones.id, operator.zone.id));
});

function getTime(offsetMinutes: number): string {
  return toTimestamp(START_MS + offsetMinutes * MINUTE_MS);
}

async function getVehicleRecords() {
  const params = { plate: TEST_PLATE };
  return (await operator.officer.callEndpoint(getVehicleEndpoint, { params })).body;
}

describe("a parking session", () => {
  const ENDED = { paidUntil: getTime(-20) };
  const CURRENT = { paidUntil: getTime(45) };
  const [FIRST, SECOND, THIRD] = [-3, -2, -1].map((minutes) => ({ updatedAt: getTime(minutes) }));

  function sendVersions(...versions: object[]) {
    const session = {
      externalId: "pay-1",
      plate: TEST_PLATE,
      zoneCode: ZONE_CODE,
      startedAt: getTime(-75),
    };
    const items = versions.map((version) => ({ ...session, ...version }));
    return provider.callEndpoint(ingestPaymentSessionsEndpoint, { body: { items } });
  }

  it.each([
    ["has no end", true, [{ paidUntil: null }]],
    ["is extended", true, [ENDED, CURRENT]],
    ["is stopped early", false, [CURRENT, ENDED]],
    ["had no end and is stopped", false, [{ paidUntil: null }, ENDED]],
    ["is refunded", false, [CURRENT, { ...CURRENT, isCancelled: true }]],
    ["is extended before a replay of its start", true, [ENDED, CURRENT, ENDED]],
    [
      "receives its extension first",
      true,
      [
        { ...CURRENT, ...SECOND },
        { ...ENDED, ...FIRST },
      ],
    ],
    [
      "receives its refund first",
      false,
      [
        { ...CURRENT, ...SECOND, isCancelled: true },
        { ...CURRENT, ...FIRST },
      ],
    ],
    [
      "changes twice with one updatedAt",
      true,
      [
        { ...ENDED, ...FIRST },
        { ...CURRENT, ...FIRST },
      ],
    ],
    [
      "returns to earlier values with a newer updatedAt",
      true,
      [CURRENT, ENDED, { ...CURRENT, ...THIRD }],
    ],
  ])("that %s authorises the vehicle: %s", async (_description, expected, versions) => {
    for (const version of versions) expect((await sendVersions(version)).status).toBe(200);

    expect(isAuthorised(await getVehicleRecords(), operator.zone.id, Date.now())).toBe(expected);
  });

  it("is counted as updated when its values are new", async () => {
    await sendVersions(ENDED);

    const response = await sendVersions(CURRENT);

    expect(response.body).toEqual({ createdCount: 0, updatedCount: 1, unchangedCount: 0 });
  });

  it("takes the last of its versions in one batch", async () => {
    await sendVersions(ENDED, CURRENT);

    expect((await getVehicleRecords()).paymentSessions).toMatchObject([CURRENT]);
  });

  it("is rejected when no zone has its zoneCode", async () => {
    const response = await sendVersions({ ...CURRENT, zoneCode: "9999" });

    expect(response.error?.fields).toEqual({
      "items.0.zoneCode": "No current zone has the provider code 9999",
    });
  });

  it("goes to the current zone when an archived zone also has its zoneCode", async () => {
    await operator.db.insert(zones, {
      ...buildZone(),
      providerCodes: [ZONE_CODE],
      archivedAt: getTime(-1),
    });

    await sendVersions(CURRENT);

    expect((await getVehicleRecords()).paymentSessions).toMatchObject([
      { zoneId: operator.zone.id },
    ]);
  });

  it("is a replay when it matches the hash that version 1.0 stored", async () => {
    const zoneId = "20000000-0000-4000-8000-000000000001";
    await operator.db.insert(zones, buildZone({ id: zoneId, name: "Old Quay" }));
    await operator.db.insert(receivedItems, {
      entity: "payment_session",
      externalId: "pay-1",
      payloadHash: "dXl_LjU26sF7f_U8G5vSe1cbBrI48RaPNsZk92T7c9A",
    });

    const response = await sendVersions({
      zoneId,
      zoneCode: undefined,
      startedAt: "2026-06-01T09:00:00Z",
      paidUntil: "2026-06-01T11:00:00Z",
    });

    expect(response.body.unchangedCount).toBe(1);
  });
});

describe("a permit", () => {
  const PERMIT = {
    ...buildPermit({ zoneIds: undefined }),
    externalId: "permit-1",
    zoneCodes: [ZONE_CODE],
  };

  function sendPermit(overrides = {}) {
    const items = [{ ...PERMIT, ...overrides }];
    return provider.callEndpoint(ingestPermitsEndpoint, { body: { items } });
  }

  it("takes its zones from zoneCodes", async () => {
    await sendPermit();

    expect((await getVehicleRecords()).permits).toMatchObject([{ zoneIds: [operator.zone.id] }]);
  });

  it("can cover all zones", async () => {
    await sendPermit({ zoneCodes: undefined, coversAllZones: true });

    expect((await getVehicleRecords()).permits).toMatchObject([{ coversAllZones: true }]);
  });

  it("is revoked by isCancelled", async () => {
    await sendPermit();

    await sendPermit({ isCancelled: true });

    expect((await getVehicleRecords()).permits).toEqual([]);
  });

  it("stays archived by an administrator when only its updatedAt changes", async () => {
    await sendPermit({ updatedAt: getTime(-2) });
    await operator.db.update(permits, { archivedAt: getTime(0) }, undefined);

    await sendPermit({ updatedAt: getTime(-1) });

    expect((await getVehicleRecords()).permits).toEqual([]);
  });
});
