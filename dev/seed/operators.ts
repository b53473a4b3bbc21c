import type { Database } from "@server/db/database";
import { operators, users, violationCodes, zoneAssignments, zones } from "@server/db/schema";
import { type ScopedDatabase, scopeToOperator } from "@server/db/ScopedDatabase";
import { NOTICE_PRESETS } from "@shared/rules/noticePresets";
import { DAY_MS, toTimestamp } from "@shared/rules/time";
import type { Zone } from "@shared/schemas/zones";

import { seedConsoleHistory } from "./consoleHistory";
import { deriveId } from "./random";
import { getEmail, getUserId, STAFF, TEST_LOGINS } from "./staff";
import { buildZonePolygon, getZoneId, VIOLATION_CODES, ZONE_NAMES } from "./zones";
import { ZONE_AREAS, type ZoneName } from "../town";

export const OPERATOR_ID = deriveId("operator Harbourside");
export const OPERATOR_SLUG = "harbourside-parking";
const SECOND_OPERATOR_ID = deriveId("operator Northgate");

export const OPERATOR_SETTINGS = {
  timeZone: "Europe/London",
  currency: "GBP",
  defaultRegion: "GB",
  ...NOTICE_PRESETS["Private land"],
};

const ZONE_RULES: Record<ZoneName, Partial<Zone>> = {
  "Market Square": {
    dailyVisitTarget: 4,
    locations: ["North side", "South side", "Corn Exchange"],
  },
  "Station Road": { dailyVisitTarget: 3 },
  "Quay Garage": {
    dailyVisitTarget: 2,
    maxStayMinutes: 120,
    isStayFree: true,
    locations: ["Level 1", "Level 2", "Roof"],
  },
  "Harbour View": {
    dailyVisitTarget: 2,
    controlledHours: [{ days: [1, 2, 3, 4, 5, 6], from: "08:00", to: "18:00" }],
  },
};

async function seedHarbourside(db: ScopedDatabase): Promise<void> {
  const assignedAt = toTimestamp(Date.now() - 90 * DAY_MS);

  await db.insert(violationCodes, VIOLATION_CODES);
  await db.insert(
    zones,
    ZONE_NAMES.map((name, index) => ({
      id: getZoneId(name),
      name,
      polygon: buildZonePolygon(ZONE_AREAS[name]),
      ...ZONE_RULES[name],
      createdAt: toTimestamp(Date.now() - 14 * DAY_MS),
      providerCodes: [String(4101 + index)],
    })),
  );
  await db.insert(
    users,
    STAFF.map((member) => ({
      ...member,
      id: getUserId(member),
      email: getEmail(member),
      isAdministrator: member.role === null,
    })),
  );
  await db.insert(
    zoneAssignments,
    STAFF.flatMap((member) =>
      member.zoneNames.map((name) => ({
        userId: getUserId(member),
        zoneId: getZoneId(name),
        assignedAt,
      })),
    ),
  );
  await seedConsoleHistory(db);
}

/** A small second operator, which shows that neither can see the other's data. */
async function seedNorthgate(db: ScopedDatabase): Promise<void> {
  const codeId = deriveId("Northgate code");
  await db.insert(violationCodes, {
    id: codeId,
    code: "N1",
    description: "No valid ticket",
    amountMinor: 8500,
    currency: "GBP",
  });
  await db.insert(zones, {
    name: "Northgate Retail Park",
    polygon: buildZonePolygon({ west: 4, south: -3, east: 6, north: -1 }),
  });
  await db.insert(users, {
    name: "Nia Hughes",
    email: TEST_LOGINS["Another operator"],
    role: "supervisor",
    isAdministrator: true,
  });
}

/** Creates both operators with their codes, zones and staff, unless they exist. */
export async function seedOperators(database: Database): Promise<void> {
  const { rowCount } = await database
    .insert(operators)
    .values([
      {
        ...OPERATOR_SETTINGS,
        id: OPERATOR_ID,
        slug: OPERATOR_SLUG,
        name: "Harbourside Parking",
        postalAddress: "4 Custom House Quay, Westhaven WH1 3QD",
        paymentUrl: "https://pay.harbourside.test/?reference={reference}&amount={amount}",
        contactPhone: "01632 960 114",
        contactEmail: "help@harbourside.test",
        appealInstructions:
          "You can appeal to the independent appeals service within 28 days, at appeals.example.",
      },
      {
        ...OPERATOR_SETTINGS,
        id: SECOND_OPERATOR_ID,
        name: "Northgate Car Parks",
        postalAddress: "Unit 9, Northgate, Westhaven WH4 7LP",
      },
    ])
    .onConflictDoNothing();
  if (rowCount === 0) return;

  await seedHarbourside(scopeToOperator(database, OPERATOR_ID));
  await seedNorthgate(scopeToOperator(database, SECOND_OPERATOR_ID));
}
