import { isAuthorised } from "@shared/rules/authorisation";
import { toTimestamp } from "@shared/rules/time";
import {
  buildPaymentSession,
  buildPermit,
  buildWhitelistEntry,
  TEST_PLATE,
} from "@test/factories/entities";
import { createTestOperator } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";

import { hasAuthorisation } from "./history";
import { saveAuthorisations } from "./save";
import { permits } from "../../db/schema";

const START = "2026-03-10T10:00:00.000Z";
const END = "2026-03-10T12:00:00.000Z";
const BOUNDARY_TIMES_MS = [START, END].flatMap((time) =>
  [-1, 0, 1].map((offsetMs) => Date.parse(time) + offsetMs),
);
const PERIOD = { validFrom: START, validTo: END };
const NO_RECORDS = { permits: [], whitelistEntries: [], paymentSessions: [] };

const server = setUpTestServer();

describe("hasAuthorisation", () => {
  it.each([
    ["a permit", "permits", (zoneId) => buildPermit({ ...PERIOD, zoneIds: [zoneId] })],
    [
      "a permit for all zones",
      "permits",
      () => buildPermit({ ...PERIOD, zoneIds: [], coversAllZones: true }),
    ],
    [
      "a whitelist entry",
      "whitelistEntries",
      (zoneId) => buildWhitelistEntry({ ...PERIOD, zoneIds: [zoneId] }),
    ],
    [
      "a payment",
      "paymentSessions",
      (zoneId) => buildPaymentSession({ zoneId, startedAt: START, paidUntil: END }),
    ],
    [
      "an open-ended payment",
      "paymentSessions",
      (zoneId) => buildPaymentSession({ zoneId, startedAt: START, paidUntil: null }),
    ],
  ] as const)(
    "agrees with the phone's rule at the boundaries of %s",
    async (_description, list, buildRecord) => {
      const { db, zone, otherZone } = await createTestOperator(server);
      const created = [buildRecord(zone.id)];
      await saveAuthorisations(db, list, { created }, {});

      for (const zoneId of [zone.id, otherZone.id]) {
        for (const atMs of BOUNDARY_TIMES_MS) {
          const charge = { plate: TEST_PLATE, zoneId, issuedAt: toTimestamp(atMs) };
          const expected = isAuthorised({ ...NO_RECORDS, [list]: created }, zoneId, atMs);
          expect(await hasAuthorisation(db, charge), charge.issuedAt).toBe(expected);
        }
      }
    },
  );

  it.each([
    ["counts a replaced version that was current at issuedAt", START, true],
    ["ignores a replaced version that was recorded after issuedAt", END, false],
  ])("%s", async (_description, createdAt, expected) => {
    const { db, zone } = await createTestOperator(server);
    const permit = buildPermit({ ...PERIOD, zoneIds: [zone.id] });
    await db.insert(permits, { ...permit, createdAt });

    await saveAuthorisations(db, "permits", { updated: [{ id: permit.id, plate: "NEW1" }] }, {});

    expect(
      await hasAuthorisation(db, { plate: TEST_PLATE, zoneId: zone.id, issuedAt: START }),
    ).toBe(expected);
  });
});
