import { randomUUID } from "node:crypto";

import { eq, max } from "drizzle-orm";
import { randomInt, range } from "es-toolkit";
import pLimit from "p-limit";

import * as schema from "@server/db/schema";
import type { ScopedDatabase } from "@server/db/ScopedDatabase";
import { storeChargePhoto } from "@server/features/charges/chargePhotos";
import type { PhotoStorage } from "@server/features/photos/photoStorage";
import { recordShiftEvent } from "@server/features/shifts/service";
import {
  addCalendarDays,
  getDayRange,
  getLocalDay,
  HOUR_MS,
  MINUTE_MS,
  toTimestamp,
} from "@shared/rules/time";
import type { ShiftEvent } from "@shared/schemas/shifts";

import { OPERATOR_SETTINGS } from "./operators";
import { renderVehiclePhoto } from "./photos";
import { MEAL_BREAK, type SeedCharge, type ShiftRecords, simulateShift } from "./shiftRecords";
import { getUserId, STAFF, type StaffMember } from "./staff";

const MINUTES_SINCE_LAST_FIX = { moving: 0, break: 12, stale: 17, ended: 40 };
const limitPhotoWork = pLimit(4);

async function storeChargePhotos(
  db: ScopedDatabase,
  photoStorage: PhotoStorage,
  charge: SeedCharge,
): Promise<void> {
  for (const [shotIndex, id] of charge.photoIds.entries()) {
    const content = await renderVehiclePhoto(charge, shotIndex);
    await storeChargePhoto({ db, photoStorage }, charge, { id, takenAt: charge.issuedAt, content });
  }
}

async function insertShift(
  db: ScopedDatabase,
  photoStorage: PhotoStorage,
  records: ShiftRecords,
): Promise<void> {
  await db.runTransaction(async (transaction) => {
    await transaction.insert(schema.activityEvents, records.events);
    await transaction.insert(schema.agentLocations, records.locations);
    await transaction.insert(schema.sweepPins, records.pins);
    await transaction.insert(schema.checks, records.checks);
    await transaction.insert(schema.charges, records.charges);
    await transaction.insert(schema.chargePrints, records.prints);
    await transaction.insert(schema.serviceRecords, records.services);
    await transaction.insert(schema.flags, records.flags);
  });
  await limitPhotoWork.map(records.charges, (charge) =>
    storeChargePhotos(db, photoStorage, charge),
  );
}

/** Returns the time of the agent's last event or fix, or 0. */
async function getLastRecordMs(db: ScopedDatabase, agentId: string): Promise<number> {
  const rows = await Promise.all(
    [schema.activityEvents, schema.agentLocations].map((table) =>
      db.select({ at: max(table.at) }, table, eq(table.agentId, agentId)),
    ),
  );
  return Math.max(...rows.flat().map(({ at }) => (at ? Date.parse(at) : 0)));
}

/** Lists the member's shifts of the last `dayCount` days, oldest first. Every third day is a rest day. */
function planShifts(
  member: StaffMember,
  dayCount: number,
): { startMs: number; durationMinutes: number; isOpen: boolean }[] {
  const { timeZone } = OPERATOR_SETTINGS;
  const today = getLocalDay(Date.now(), timeZone);
  const pastShifts = range(-dayCount, 0)
    .filter((dayOffset) => (dayOffset + STAFF.indexOf(member)) % 3 !== 0)
    .map((dayOffset) => {
      const midnightMs = Date.parse(getDayRange(addCalendarDays(today, dayOffset), timeZone).start);
      const startMs = midnightMs + 8 * HOUR_MS + randomInt(-10, 20) * MINUTE_MS;
      return { startMs, durationMinutes: randomInt(400, 470), isOpen: false };
    });
  if (!member.today) return pastShifts;

  const durationMinutes = randomInt(200, 250);
  const startMs = Date.now() - (durationMinutes + MINUTES_SINCE_LAST_FIX[member.today]) * MINUTE_MS;
  return [...pastShifts, { startMs, durationMinutes, isOpen: member.today !== "ended" }];
}

async function seedAgentShifts(
  db: ScopedDatabase,
  photoStorage: PhotoStorage,
  member: StaffMember,
  dayCount: number,
): Promise<void> {
  const agentId = getUserId(member);
  async function addShiftEvent(type: ShiftEvent["type"], atMs: number): Promise<void> {
    const { activityEvents } = schema;
    const [id, at] = [randomUUID(), toTimestamp(atMs)];
    await recordShiftEvent(db, agentId, { id, type, at });
    await db.update(activityEvents, { receivedAt: at }, eq(activityEvents.id, id));
  }

  const lastRecordMs = await getLastRecordMs(db, agentId);
  const newShifts = planShifts(member, dayCount).filter(
    ({ startMs }) => startMs > lastRecordMs + MINUTE_MS,
  );

  for (const { startMs, durationMinutes, isOpen } of newShifts) {
    await addShiftEvent("shift_start", startMs);
    await insertShift(db, photoStorage, simulateShift(member, startMs, durationMinutes));
    await addShiftEvent("break_start", startMs + MEAL_BREAK.startMinute * MINUTE_MS);
    await addShiftEvent("break_end", startMs + MEAL_BREAK.endMinute * MINUTE_MS);
    const endMs = startMs + durationMinutes * MINUTE_MS;
    if (!isOpen) await addShiftEvent("shift_end", endMs);
    else if (member.today === "break") await addShiftEvent("break_start", endMs);
  }
}

/** Adds the shifts that each officer would have worked since their last record. */
export async function seedShifts(
  db: ScopedDatabase,
  photoStorage: PhotoStorage,
  dayCount: number,
): Promise<void> {
  const officers = STAFF.filter(({ zoneNames }) => zoneNames.length > 0);
  await Promise.all(officers.map((member) => seedAgentShifts(db, photoStorage, member, dayCount)));
}
