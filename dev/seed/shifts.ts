import { and, desc, eq, inArray, max } from "drizzle-orm";
import { randomInt, range } from "es-toolkit";
import pLimit from "p-limit";
import sharp from "sharp";

import * as schema from "@server/db/schema";
import type { ScopedDatabase } from "@server/db/ScopedDatabase";
import type { PhotoStorage } from "@server/features/photos/photoStorage";
import { storePhoto } from "@server/features/photos/service";
import {
  addCalendarDays,
  getDayRange,
  getLocalDay,
  HOUR_MS,
  MINUTE_MS,
  toTimestamp,
} from "@shared/rules/time";
import { SHIFT_EVENT_TYPES } from "@shared/schemas/shifts";

import { OPERATOR_SETTINGS } from "./operators";
import { type SeedCharge, type ShiftRecords, simulateShift } from "./shiftRecords";
import { getUserId, STAFF, type StaffMember } from "./staff";
import { drawVehiclePicture } from "../vehiclePicture";

const HISTORY_DAY_COUNT = 14;
const MINUTES_SINCE_LAST_FIX = { moving: 0, stale: 17, ended: 40 };
const limitPhotoWork = pLimit(4);

async function storeChargePhotos(
  db: ScopedDatabase,
  photoStorage: PhotoStorage,
  charge: SeedCharge,
): Promise<void> {
  for (const [shotIndex, id] of charge.photoIds.entries()) {
    const content = await sharp(Buffer.from(drawVehiclePicture(charge, shotIndex)))
      .jpeg()
      .toBuffer();
    await storePhoto(db, photoStorage, charge, { id, takenAt: charge.issuedAt, content });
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
    await transaction.insert(schema.charges, records.charges);
    await transaction.insert(schema.chargePrints, records.prints);
    await transaction.insert(schema.flags, records.flags);
  });
  await limitPhotoWork.map(records.charges, (charge) =>
    storeChargePhotos(db, photoStorage, charge),
  );
}

/** Returns the time of the agent's last record, and whether they have an open shift. */
async function getAgentState(
  db: ScopedDatabase,
  agentId: string,
): Promise<{ lastSeenMs: number; isOnDuty: boolean }> {
  const { activityEvents: events, agentLocations: locations } = schema;
  const [shiftEvent] = await db
    .select(
      { type: events.type, at: events.at },
      events,
      and(eq(events.agentId, agentId), inArray(events.type, SHIFT_EVENT_TYPES)),
    )
    .orderBy(desc(events.at))
    .limit(1);
  const [lastFix] = await db.select(
    { at: max(locations.at) },
    locations,
    eq(locations.agentId, agentId),
  );
  const times = [shiftEvent?.at, lastFix?.at].map((at) => (at ? Date.parse(at) : 0));
  return { lastSeenMs: Math.max(...times), isOnDuty: shiftEvent?.type === "shift_start" };
}

/** Lists the member's shifts of the last two weeks, oldest first. Every third day is a rest day. */
function planShifts(
  member: StaffMember,
): { startMs: number; durationMinutes: number; isOpen: boolean }[] {
  const { timeZone } = OPERATOR_SETTINGS;
  const today = getLocalDay(Date.now(), timeZone);
  const pastShifts = range(-HISTORY_DAY_COUNT, 0)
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
): Promise<void> {
  const agentId = getUserId(member);
  async function endShift(endMs: number): Promise<void> {
    const at = toTimestamp(endMs);
    await db.insert(schema.activityEvents, { agentId, type: "shift_end", at, receivedAt: at });
  }

  const { lastSeenMs, isOnDuty } = await getAgentState(db, agentId);
  const newShifts = planShifts(member).filter(({ startMs }) => startMs > lastSeenMs + MINUTE_MS);
  if (isOnDuty && newShifts.length > 0) await endShift(lastSeenMs + MINUTE_MS);

  for (const { startMs, durationMinutes, isOpen } of newShifts) {
    await insertShift(db, photoStorage, simulateShift(member, startMs, durationMinutes));
    if (!isOpen) await endShift(startMs + durationMinutes * MINUTE_MS);
  }
}

/** Adds the shifts that each officer would have worked since their last record. */
export async function seedShifts(db: ScopedDatabase, photoStorage: PhotoStorage): Promise<void> {
  const officers = STAFF.filter(({ zoneNames }) => zoneNames.length > 0);
  await Promise.all(officers.map((member) => seedAgentShifts(db, photoStorage, member)));
}
