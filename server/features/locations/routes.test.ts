import { DAY_MS, HOUR_MS } from "@shared/rules/time";
import { MAX_LOCATION_BATCH_SIZE } from "@shared/schemas/locations";
import { buildFix, buildFixes, getTimestampAt, insertShift } from "@test/factories/activity";
import { getTimestampFromNow } from "@test/factories/entities";
import { createOperatorOnDuty, postFixes, postShiftEvent } from "@test/factories/locations";
import { createTestOperator } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";

import { agentLocations, flags } from "../../db/schema";

const server = setUpTestServer();

function listStoredFixes(db) {
  const { lat, lng, accuracyM, at } = agentLocations;
  return db.select({ lat, lng, accuracyM, at }, agentLocations);
}

describe("POST /locations", () => {
  it("stores a fix once when its batch is sent twice", async () => {
    const { officer, db } = await createOperatorOnDuty(server);
    const fix = buildFix(getTimestampFromNow(0));

    await Promise.all([postFixes(officer, [fix]), postFixes(officer, [fix])]);

    expect(await listStoredFixes(db)).toEqual([fix]);
  });

  it.each([
    ["dated tomorrow", () => buildFix(getTimestampFromNow(DAY_MS))],
    ["at (0, 0)", () => buildFix(getTimestampFromNow(-1000), { lat: 0, lng: 0 })],
    ["from before the shift", () => buildFix(getTimestampFromNow(-3 * HOUR_MS))],
  ])("discards a fix %s and stores the rest of the batch", async (_case, buildInvalidFix) => {
    const { officer, db } = await createOperatorOnDuty(server);
    const validFix = buildFix(getTimestampFromNow(0), { lng: 0 });

    await postFixes(officer, [buildInvalidFix(), validFix]);

    expect(await listStoredFixes(db)).toEqual([validFix]);
  });

  it("stores the late fixes of an ended shift, up to its end", async () => {
    const { officer, db } = await createTestOperator(server);
    await insertShift(db, officer.id, getTimestampAt("08:00"), getTimestampAt("16:00"));
    const onDutyFix = buildFix(getTimestampAt("15:59"));

    await postFixes(officer, [onDutyFix, buildFix(getTimestampAt("16:01"))]);

    expect(await listStoredFixes(db)).toEqual([onDutyFix]);
  });

  it("discards a supervisor's fix during another agent's shift", async () => {
    const { supervisor, db } = await createOperatorOnDuty(server);

    await postFixes(supervisor, [buildFix(getTimestampFromNow(0))]);

    expect(await listStoredFixes(db)).toEqual([]);
  });

  it("discards the fix of a shift that another phone has replaced", async () => {
    const { officer, db } = await createTestOperator(server);
    const start = await postShiftEvent(officer, "shift_start", getTimestampAt("08:00"));
    await postShiftEvent(officer, "shift_start", getTimestampAt("09:00"));

    await postFixes(officer, [{ ...buildFix(getTimestampAt("09:01")), shiftId: start.body.id }]);

    expect(await listStoredFixes(db)).toEqual([]);
  });

  it("accepts a full batch", async () => {
    const { officer, db } = await createTestOperator(server);
    await insertShift(db, officer.id, getTimestampAt("08:00"));
    const fixes = buildFixes(getTimestampAt("08:00"), getTimestampAt("20:00"), 70);

    await postFixes(officer, fixes.slice(0, MAX_LOCATION_BATCH_SIZE));

    expect(await listStoredFixes(db)).toHaveLength(MAX_LOCATION_BATCH_SIZE);
  });

  it("returns the open flags in the officer's zones", async () => {
    const { officer, zone, otherZone, db } = await createTestOperator(server);
    await db.insert(flags, [
      { plate: "YE19KPD", zoneId: zone.id, reason: "Overstay" },
      { plate: "RV22OLM", zoneId: otherZone.id, reason: "Overstay" },
    ]);

    const response = await postFixes(officer, []);

    expect(response.body.queueItems).toMatchObject([{ plate: "YE19KPD" }]);
  });

  it("stores the valid fixes of a batch that it refuses", async () => {
    const { officer, db } = await createOperatorOnDuty(server);
    const fix = buildFix(getTimestampFromNow(0));

    await postFixes(officer, [{ ...fix, lat: 91 }, null, fix]);

    expect(await listStoredFixes(db)).toEqual([fix]);
  });

  it("returns 400 for a latitude out of range", async () => {
    const { officer } = await createOperatorOnDuty(server);

    const response = await postFixes(officer, [buildFix(getTimestampFromNow(0), { lat: 91 })]);

    expect(response.status).toBe(400);
  });
});
