import { HOUR_MS } from "@shared/rules/time";
import {
  buildFlag,
  buildPaymentSession,
  buildPermit,
  buildZone,
  getTimestampFromNow,
} from "@test/factories/entities";
import { buildSweepVehicles } from "@test/factories/sweep";

import { searchVehicles } from "./sweepVehicles";

const OTHER_CENTRE = { lat: 50.73, lng: -1.97 };
const zone = buildZone();
const otherZone = buildZone({}, OTHER_CENTRE);
const zoneIds = [zone.id, otherZone.id];

describe("listSweepVehicles", () => {
  it("omits expired permits and payments", async () => {
    const hourAgo = getTimestampFromNow(-HOUR_MS);
    const permits = [buildPermit({ zoneIds, validTo: hourAgo })];
    const paymentSessions = [buildPaymentSession({ zoneId: zone.id, paidUntil: hourAgo })];

    expect(await buildSweepVehicles({ permits, paymentSessions }, [zone])).toEqual([]);
  });

  it("puts a permit for all zones in the zone of its position", async () => {
    const permits = [buildPermit({ coversAllZones: true, zoneIds: [], ...OTHER_CENTRE })];

    expect(await buildSweepVehicles({ permits }, [zone, otherZone])).toMatchObject([
      { zoneId: otherZone.id },
    ]);
  });

  it("omits a record of a zone that is not assigned", async () => {
    const paymentSessions = [buildPaymentSession({ zoneId: otherZone.id })];

    expect(await buildSweepVehicles({ paymentSessions }, [zone])).toEqual([]);
  });

  it("lists a flagged vehicle with a permit once, as flagged", async () => {
    const records = {
      flags: [buildFlag({ plate: "AB12CDE", zoneId: zone.id })],
      permits: [buildPermit({ plate: "AB12CDE", zoneIds })],
    };

    expect(await buildSweepVehicles(records, [zone])).toMatchObject([{ kind: "flag" }]);
  });

  it("uses the extension of an extended payment", async () => {
    const paymentSessions = [HOUR_MS, 2 * HOUR_MS].map((offsetMs) =>
      buildPaymentSession({ zoneId: zone.id, paidUntil: getTimestampFromNow(offsetMs) }),
    );

    expect(await buildSweepVehicles({ paymentSessions }, [zone])).toMatchObject([
      { record: paymentSessions[1] },
    ]);
  });

  it("counts a permit without a position in each zone that it covers", async () => {
    const vehicles = await buildSweepVehicles({ permits: [buildPermit({ zoneIds })] }, [
      zone,
      otherZone,
    ]);

    expect(vehicles.map(({ zoneId }) => zoneId)).toEqual(zoneIds);
  });

  it("puts a permit with a position in the zone that contains it", async () => {
    const permits = [buildPermit({ zoneIds, ...OTHER_CENTRE })];

    expect(await buildSweepVehicles({ permits }, [zone, otherZone])).toMatchObject([
      { zoneId: otherZone.id },
    ]);
  });
});

describe("searchVehicles", async () => {
  const permits = ["KL68XRT", "AB12CDE"].map((plate) => buildPermit({ plate, zoneIds }));
  const flags = [buildFlag({ plate: "YE19KPD", zoneId: zone.id })];
  const vehicles = await buildSweepVehicles({ permits, flags }, [zone]);

  it("finds a part of a plate however it is typed", () => {
    expect(searchVehicles(vehicles, "68 x")).toMatchObject([{ plate: "KL68XRT" }]);
  });

  it("ignores confusable characters", () => {
    expect(searchVehicles(vehicles, "k16b")).toMatchObject([{ plate: "KL68XRT" }]);
  });

  it("orders flagged vehicles first, and then by plate", () => {
    expect(searchVehicles(vehicles, "").map(({ plate }) => plate)).toEqual([
      "YE19KPD",
      "AB12CDE",
      "KL68XRT",
    ]);
  });
});
