import { gt, sql } from "drizzle-orm";
import { randomInt, range, sample } from "es-toolkit";

import { paymentSessions, permits, whitelistEntries } from "@server/db/schema";
import type { NewRow, ScopedDatabase } from "@server/db/ScopedDatabase";
import { DAY_MS, getLocalDayRange, MINUTE_MS, toTimestamp } from "@shared/rules/time";

import { API_KEY_ID, seedDelivery } from "./consoleHistory";
import { OPERATOR_SETTINGS } from "./operators";
import {
  deriveId,
  generateExternalId,
  generatePlate,
  occursWithProbability,
  pickKerbPosition,
} from "./random";
import { getZoneId, ZONE_NAMES } from "./zones";
import { PARKED_ROW, PARKED_ROW_ZONE_NAME } from "../parkedRow";
import type { ZoneName } from "../town";

const PERMIT_COUNT = 320;
const PAYMENT_COUNT = 80;
const PERMIT_TYPES = ["Resident", "Resident", "Resident", "Business", "Visitor", "Season ticket"];
const WHITELIST_REASONS = [
  "Harbour master",
  "Maintenance contractor",
  "District nurse",
  "Lifeboat crew",
];

function getMidnight(dayOffset: number): string {
  return getLocalDayRange(Date.now() + dayOffset * DAY_MS, OPERATOR_SETTINGS.timeZone).start;
}

function buildPermit(
  index: number,
  plate = generatePlate(),
  zoneName = sample(ZONE_NAMES),
): NewRow<typeof permits> {
  return {
    id: deriveId(`permit ${index}`),
    plate,
    region: "GB",
    zoneIds: [getZoneId(zoneName)],
    type: sample(PERMIT_TYPES),
    number: `HP-${1001 + index}`,
    validFrom: getMidnight(-randomInt(30, 300)),
    validTo: toTimestamp(Date.parse(getMidnight(randomInt(7, 330))) - 1),
    ...(occursWithProbability(0.3) && pickKerbPosition(zoneName)),
  };
}

function buildPayment(
  plate: string,
  zoneName: ZoneName,
  remainingMinutes: number,
): NewRow<typeof paymentSessions> {
  return {
    plate,
    externalId: generateExternalId(),
    source: { apiKeyId: API_KEY_ID },
    zoneId: getZoneId(zoneName),
    startedAt: toTimestamp(Date.now() - randomInt(65, 120) * MINUTE_MS),
    paidUntil: toTimestamp(Date.now() + remainingMinutes * MINUTE_MS),
    ...pickKerbPosition(zoneName),
  };
}

function listRowPlates(authorisation: "permit" | "payment"): string[] {
  return PARKED_ROW.filter((vehicle) => vehicle.authorisation === authorisation).map(
    ({ plate }) => plate,
  );
}

async function seedPayments(db: ScopedDatabase): Promise<void> {
  const isRecent = gt(paymentSessions.createdAt, toTimestamp(Date.now() - 10 * MINUTE_MS));
  const [recentPayment] = await db
    .select({ id: paymentSessions.id }, paymentSessions, isRecent)
    .limit(1);
  if (recentPayment) return;

  await db.insert(paymentSessions, [
    buildPayment("RV22OLM", "Station Road", 180),
    // Keyed with a zero, so AO12XYZ raises the near-match advisory.
    buildPayment("A012XYZ", "Market Square", 180),
    { ...buildPayment("WK21PNE", "Market Square", 0), paidUntil: null },
    buildPayment("YE19KPD", "Market Square", -57),
    ...listRowPlates("payment").map((plate) =>
      buildPayment(plate, PARKED_ROW_ZONE_NAME, randomInt(180, 360)),
    ),
    ...range(PAYMENT_COUNT).map(() =>
      buildPayment(generatePlate(), sample(ZONE_NAMES), randomInt(-60, 180)),
    ),
  ]);
  await seedDelivery(db, PAYMENT_COUNT);
}

/** Adds permits, whitelist entries and payments that are current now. */
export async function seedAuthorisations(db: ScopedDatabase): Promise<void> {
  await db
    .insert(permits, [
      { ...buildPermit(0, "MT70WFA", "Market Square"), type: "Resident" },
      ...range(1, PERMIT_COUNT).map((index) => buildPermit(index)),
      ...listRowPlates("permit").map((plate, index) =>
        buildPermit(PERMIT_COUNT + index, plate, PARKED_ROW_ZONE_NAME),
      ),
    ])
    .onConflictDoUpdate({
      target: permits.id,
      set: { validTo: sql`excluded.valid_to` },
      setWhere: sql`${permits.validTo} < now()`,
    });

  await db
    .insert(
      whitelistEntries,
      WHITELIST_REASONS.map((reason, index) => ({
        id: deriveId(`whitelist ${reason}`),
        plate: `HM2${index}WHV`,
        region: "GB",
        coversAllZones: true,
        reason,
        validFrom: getMidnight(-30),
      })),
    )
    .onConflictDoNothing();

  await seedPayments(db);
}
