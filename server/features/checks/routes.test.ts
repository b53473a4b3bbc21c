import { range } from "es-toolkit";

import { DAY_MS, MINUTE_MS } from "@shared/rules/time";
import { getVehicleEndpoint } from "@shared/schemas/vehicles";
import {
  buildPaymentSession,
  buildPermit,
  buildWhitelistEntry,
  getTimestampFromNow,
  TEST_PLATE,
  ZONE_CENTRE,
} from "@test/factories/entities";
import { createTestOperator } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";

import { MAX_LISTED_CHARGE_COUNT } from "./queries";
import { observations, paymentSessions, permits, whitelistEntries } from "../../db/schema";

const server = setUpTestServer();

function fetchVehicle(user, plate = TEST_PLATE, query = {}) {
  return user.callEndpoint(getVehicleEndpoint, { params: { plate }, query });
}

describe("GET /vehicles/:plate", () => {
  it("returns the plate's permits, whitelist entries and payments", async () => {
    const { officer, zone, db } = await createTestOperator(server);
    const permit = buildPermit({ zoneIds: [zone.id] });
    const entry = buildWhitelistEntry({ zoneIds: [zone.id] });
    const payment = buildPaymentSession({ zoneId: zone.id });
    await db.insert(permits, permit);
    await db.insert(whitelistEntries, entry);
    await db.insert(paymentSessions, payment);

    const { body } = await fetchVehicle(officer);

    expect(body).toMatchObject({
      permits: [permit],
      whitelistEntries: [entry],
      paymentSessions: [payment],
    });
  });

  it("finds GÖAB12 when it is typed with a combining diaeresis", async () => {
    const { officer, zone, db } = await createTestOperator(server);
    const permit = buildPermit({ plate: "GÖAB12", zoneIds: [zone.id] });
    await db.insert(permits, permit);

    expect((await fetchVehicle(officer, "go\u0308-ab 12")).body.permits).toEqual([permit]);
  });

  it("returns a permit that is stored under another region", async () => {
    const { officer, zone, db } = await createTestOperator(server);
    await db.insert(permits, buildPermit({ region: "UK", zoneIds: [zone.id] }));

    const { body } = await fetchVehicle(officer, TEST_PLATE, { region: "GB" });

    expect(body.permits).toHaveLength(1);
  });

  it("omits an archived permit", async () => {
    const { officer, zone, db } = await createTestOperator(server);
    await db.insert(permits, {
      ...buildPermit({ zoneIds: [zone.id] }),
      archivedAt: getTimestampFromNow(0),
    });

    expect((await fetchVehicle(officer)).body.permits).toEqual([]);
  });

  it("omits records outside the officer's zones", async () => {
    const { officer, supervisor, otherZone, db, insertCharge } = await createTestOperator(server);
    await db.insert(permits, buildPermit({ zoneIds: [otherZone.id] }));
    await db.insert(paymentSessions, buildPaymentSession({ zoneId: otherZone.id }));
    await insertCharge({ agentId: supervisor.id, zoneId: otherZone.id });

    const { body } = await fetchVehicle(officer);

    expect(body).toMatchObject({ permits: [], paymentSessions: [], charges: [], chargeCount: 0 });
  });

  it("returns a permit with a confusable plate only as a near match", async () => {
    const { officer, zone, db } = await createTestOperator(server);
    const permit = buildPermit({ plate: "A012XYZ", zoneIds: [zone.id] });
    await db.insert(permits, permit);

    const { body } = await fetchVehicle(officer, "AO12XYZ");

    expect(body).toMatchObject({ permits: [], nearMatches: { permits: [permit] } });
  });

  it.each(["K16BXRT", "KL68", "LK68XRT", "KL6X8RT", "KL68RXT", "L68XRT", "KL68XRTT"])(
    "returns a payment keyed as %s as a near match",
    async (plate) => {
      const { officer, zone, db } = await createTestOperator(server);
      const payment = buildPaymentSession({ plate, zoneId: zone.id });
      await db.insert(paymentSessions, payment);

      const { body } = await fetchVehicle(officer, "KL68XRT", { zoneId: zone.id });

      expect(body.nearMatches.paymentSessions).toEqual([payment]);
    },
  );

  it("omits a payment that only starts like the plate", async () => {
    const { officer, zone, db } = await createTestOperator(server);
    await db.insert(paymentSessions, buildPaymentSession({ plate: "KL68ABC", zoneId: zone.id }));

    expect((await fetchVehicle(officer, "KL68XRT")).body.nearMatches.paymentSessions).toEqual([]);
  });

  it("lists the newest charges and counts all of them", async () => {
    const { officer, insertCharge } = await createTestOperator(server);
    const notices = await Promise.all(
      range(MAX_LISTED_CHARGE_COUNT + 2).map((days) =>
        insertCharge({ issuedAt: getTimestampFromNow(-days * DAY_MS) }),
      ),
    );

    const { body } = await fetchVehicle(officer);

    const expectedCharges = notices.slice(0, MAX_LISTED_CHARGE_COUNT).map(({ id }) => ({ id }));
    expect(body).toMatchObject({ charges: expectedCharges, chargeCount: notices.length });
  });

  it("returns another agent's active observation", async () => {
    const { officer, supervisor, zone, violationCode, db } = await createTestOperator(server);
    await db.insert(observations, {
      ...ZONE_CENTRE,
      agentId: supervisor.id,
      plate: TEST_PLATE,
      region: "GB",
      zoneId: zone.id,
      violationCodeId: violationCode.id,
      startedAt: getTimestampFromNow(-MINUTE_MS),
    });

    expect((await fetchVehicle(officer)).body.observations).toMatchObject([
      { agentName: supervisor.name },
    ]);
  });

  it("returns 403 for a zone that is not the officer's", async () => {
    const { officer, otherZone } = await createTestOperator(server);

    expect((await fetchVehicle(officer, TEST_PLATE, { zoneId: otherZone.id })).status).toBe(403);
  });

  it("returns 404 for another operator's zone", async () => {
    const { supervisor } = await createTestOperator(server);
    const { zone } = await createTestOperator(server);

    expect((await fetchVehicle(supervisor, TEST_PLATE, { zoneId: zone.id })).status).toBe(404);
  });

  it("returns 400 for an invalid plate", async () => {
    const { officer } = await createTestOperator(server);

    const response = await fetchVehicle(officer, "AB%");

    expect(response).toMatchObject({
      status: 400,
      error: { fields: { plate: expect.any(String) } },
    });
  });
});
