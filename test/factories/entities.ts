import { randomUUID } from "node:crypto";

import { cloneDeep } from "es-toolkit";

import { toQueuedCharge } from "@/lib/charges/localCharges";
import { NO_FLAG_ACTIVITY } from "@shared/rules/flagClaim";
import { ADDED_OPERATOR_SETTINGS } from "@shared/rules/operatorDefaults";
import { DAY_MS, HOUR_MS, toTimestamp } from "@shared/rules/time";
import type { Operator, User } from "@shared/schemas/accounts";
import type { PaymentSession, Permit, WhitelistEntry } from "@shared/schemas/authorisations";
import type { ChargeReview } from "@shared/schemas/chargeReviews";
import type { Charge, ChargeNotice } from "@shared/schemas/charges";
import type { Coordinates } from "@shared/schemas/common";
import type { Flag } from "@shared/schemas/queue";
import type { Suspension } from "@shared/schemas/suspensions";
import type { ViolationCode } from "@shared/schemas/violationCodes";
import type { Zone } from "@shared/schemas/zones";

/** The centre of the zone from `buildZone`, and the fake location service's first position. */
export const ZONE_CENTRE: Coordinates = { lat: 50.72, lng: -1.98 };
export const TEST_PLATE = "KL68XRT";

export function getTimestampFromNow(offsetMs: number): string {
  return toTimestamp(Date.now() + offsetMs);
}

/** A time zone in which it is now about noon, so that "today" cannot change during a test. */
export function getNoonTimeZone(): string {
  const hoursWest = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursWest < 0 ? "" : "+"}${hoursWest}`;
}

export function buildSquareRing(
  { lat, lng }: Coordinates,
  halfSideDegrees = 0.002,
): [number, number][] {
  const [west, east] = [lng - halfSideDegrees, lng + halfSideDegrees];
  const [south, north] = [lat - halfSideDegrees, lat + halfSideDegrees];
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

export function buildOperator(overrides: Partial<Operator> = {}): Operator {
  return {
    id: randomUUID(),
    name: "Harbourside Parking",
    postalAddress: "1 Quay Street, Westhaven WH1 2AB",
    timeZone: "Europe/London",
    currency: "GBP",
    defaultRegion: "GB",
    portalUrl: "https://parking.example/portal",
    paymentUrl: null,
    discountPercent: 40,
    discountDays: 14,
    noticeWording: "The driver must pay this charge.",
    ...ADDED_OPERATOR_SETTINGS,
    ...overrides,
  };
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: randomUUID(),
    operatorId: randomUUID(),
    name: "Priya Nair",
    email: `${randomUUID()}@operator.test`,
    role: "officer",
    officerNumber: "214",
    zoneIds: [],
    active: true,
    isAdministrator: false,
    ...overrides,
  };
}

export function buildZone(overrides: Partial<Zone> = {}, centre = ZONE_CENTRE): Zone {
  return {
    id: randomUUID(),
    operatorId: randomUUID(),
    name: "Market Square",
    polygon: { type: "Polygon", coordinates: [buildSquareRing(centre)] },
    violationCodeIds: [],
    allowsAllCodes: false,
    gracePeriodMinutes: 10,
    controlledHours: [],
    maxStayMinutes: null,
    isStayFree: false,
    locations: [],
    dailyVisitTarget: null,
    ...overrides,
  };
}

export function buildViolationCode(overrides: Partial<ViolationCode> = {}): ViolationCode {
  return {
    id: randomUUID(),
    code: "05",
    description: "Paid time expired",
    amountMinor: 7000,
    currency: "GBP",
    observationMinutes: null,
    appliesAtAllTimes: false,
    appliesWhenAuthorised: false,
    ...overrides,
  };
}

export function buildPermit(overrides: Partial<Permit> = {}): Permit {
  return {
    id: randomUUID(),
    version: 1,
    plate: TEST_PLATE,
    region: "GB",
    zoneIds: [randomUUID()],
    coversAllZones: false,
    type: "Resident",
    number: null,
    validFrom: getTimestampFromNow(-30 * DAY_MS),
    validTo: getTimestampFromNow(30 * DAY_MS),
    lat: null,
    lng: null,
    ...overrides,
  };
}

export function buildWhitelistEntry(overrides: Partial<WhitelistEntry> = {}): WhitelistEntry {
  return {
    id: randomUUID(),
    version: 1,
    plate: TEST_PLATE,
    region: "GB",
    zoneIds: [randomUUID()],
    coversAllZones: false,
    reason: "Maintenance contractor",
    validFrom: "2020-01-01T00:00:00.000Z",
    validTo: null,
    ...overrides,
  };
}

export function buildPaymentSession(overrides: Partial<PaymentSession> = {}): PaymentSession {
  return {
    id: randomUUID(),
    version: 1,
    plate: TEST_PLATE,
    zoneId: randomUUID(),
    startedAt: getTimestampFromNow(-HOUR_MS),
    paidUntil: getTimestampFromNow(HOUR_MS),
    lat: null,
    lng: null,
    ...overrides,
  };
}

export function buildChargeNotice(overrides: Partial<ChargeNotice> = {}): ChargeNotice {
  return {
    id: randomUUID(),
    plate: TEST_PLATE,
    region: "GB",
    make: "Volkswagen",
    model: "Golf",
    colour: "blue",
    bodyType: "car",
    violationCodeId: randomUUID(),
    violationCode: "05",
    violationDescription: "Paid time expired",
    amountMinor: 7000,
    currency: "GBP",
    discountPercent: 40,
    discountDays: 14,
    zoneId: randomUUID(),
    zoneName: "Market Square",
    zoneSource: "gps",
    ...ZONE_CENTRE,
    accuracyM: 6,
    positionAt: null,
    observedFrom: null,
    issuedAt: getTimestampFromNow(0),
    photoIds: [randomUUID()],
    notes: null,
    overrideReason: null,
    advisories: [],
    ...overrides,
  };
}

export function buildCharge(overrides: Partial<Charge & ChargeNotice> = {}): Charge {
  const queuedCharge = toQueuedCharge(buildChargeNotice(overrides), buildUser());
  return {
    ...cloneDeep(queuedCharge),
    status: "issued",
    receivedAt: queuedCharge.issuedAt,
    ...overrides,
  };
}

export function buildFlag(overrides: Partial<Flag> = {}): Flag {
  return {
    id: randomUUID(),
    operatorId: randomUUID(),
    plate: TEST_PLATE,
    zoneId: randomUUID(),
    zoneName: "Market Square",
    reason: "Blocking the loading bay",
    lat: null,
    lng: null,
    flaggedAt: getTimestampFromNow(0),
    status: "open",
    resolutionId: null,
    resolvedBy: null,
    resolvedByName: null,
    resolvedAt: null,
    outcome: null,
    chargeId: null,
    ...NO_FLAG_ACTIVITY,
    ...overrides,
  };
}

export function buildChargeReview(overrides: Partial<ChargeReview> = {}): ChargeReview {
  return {
    id: randomUUID(),
    chargeId: randomUUID(),
    reason: "late_authorisation",
    detail: null,
    status: "open",
    openedAt: getTimestampFromNow(0),
    decisionId: null,
    decidedBy: null,
    decidedByName: null,
    decidedAt: null,
    note: null,
    ...overrides,
  };
}

export function buildSuspension(overrides: Partial<Suspension> = {}): Suspension {
  return {
    id: randomUUID(),
    zoneIds: [],
    coversAllZones: true,
    startsAt: getTimestampFromNow(-HOUR_MS),
    endsAt: getTimestampFromNow(HOUR_MS),
    reason: "Pay machine out of order",
    ...overrides,
  };
}
