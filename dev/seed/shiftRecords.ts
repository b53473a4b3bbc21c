import { randomUUID } from "node:crypto";

import { randomInt, range, sample } from "es-toolkit";

import type * as schema from "@server/db/schema";
import type { NewRow } from "@server/db/ScopedDatabase";
import { findPositionAt } from "@shared/rules/agentRoute";
import { DEFAULT_PAYMENT_DAYS } from "@shared/rules/balance";
import { getChargeReference } from "@shared/rules/chargeReference";
import { DAY_MS, MINUTE_MS, SECOND_MS, toTimestamp } from "@shared/rules/time";
import type { Coordinates } from "@shared/schemas/common";

import { buildRandomFlag } from "./flags";
import { OPERATOR_SETTINGS } from "./operators";
import { createPatrol, findZoneAt } from "./patrol";
import { generatePlate, generateVehicle, occursWithProbability } from "./random";
import { getUserId, type StaffMember } from "./staff";
import { getZoneId, VIOLATION_CODES } from "./zones";
import { PARKED_ROW } from "../parkedRow";
import { toCoordinates, type ZoneName } from "../town";

/** The order in which an agent's actions repeat, about 25 minutes apart. */
const ACTION_CYCLE = [addPin, addCharge, addResolution, addPin, addCharge, addPin];
const CHECK_INTERVAL_MS = 9 * SECOND_MS;
const COMMON_VIOLATION_CODES = VIOLATION_CODES.slice(0, 4);

/** Each shift loses its signal for these minutes, and syncs when it returns. */
const OUTAGE = { startMinute: 95, endMinute: 117 };

export const MEAL_BREAK = { startMinute: 160, endMinute: 191 };

export type SeedCharge = NewRow<typeof schema.charges> & { id: string };

export interface ShiftRecords {
  locations: NewRow<typeof schema.agentLocations>[];
  events: NewRow<typeof schema.activityEvents>[];
  pins: NewRow<typeof schema.sweepPins>[];
  checks: NewRow<typeof schema.checks>[];
  charges: SeedCharge[];
  prints: NewRow<typeof schema.chargePrints>[];
  services: NewRow<typeof schema.serviceRecords>[];
  flags: NewRow<typeof schema.flags>[];
}

interface ActionContext {
  agentId: string;
  zoneName: ZoneName;
  position: Coordinates;
  at: string;
  receivedAt: string;
}

function addPin(records: ShiftRecords, { zoneName, position, ...event }: ActionContext): void {
  const id = randomUUID();
  records.pins.push({
    id,
    agentId: event.agentId,
    zoneId: getZoneId(zoneName),
    createdAt: event.at,
    ...position,
  });
  records.events.push({ ...event, type: "pin", refId: id });
}

/** Adds the run of checks that ends with `chargedPlate`. */
function addChecks(records: ShiftRecords, context: ActionContext, chargedPlate: string): void {
  const { agentId, zoneName, position } = context;
  const plates = range(randomInt(12, 40)).map(() =>
    occursWithProbability(0.1) ? sample(PARKED_ROW).plate : generatePlate(),
  );
  for (const [index, plate] of [chargedPlate, ...plates].entries()) {
    const at = toTimestamp(Date.parse(context.at) - MINUTE_MS - index * CHECK_INTERVAL_MS);
    const verdict = index === 0 ? "not_authorised" : "authorised";
    const zoneId = getZoneId(zoneName);
    records.checks.push({
      ...(findPositionAt([records.locations], at) ?? position),
      agentId,
      zoneId,
      plate,
      verdict,
      source: "scan",
      at,
      receivedAt: at,
    });
  }
}

/** Each common code in turn, then any code. The common ones therefore top every officer's list. */
function selectViolation(chargeIndex: number): (typeof VIOLATION_CODES)[number] {
  const cycleIndex = chargeIndex % (COMMON_VIOLATION_CODES.length + 1);
  return COMMON_VIOLATION_CODES[cycleIndex] ?? sample(VIOLATION_CODES);
}

function addCharge(records: ShiftRecords, context: ActionContext): void {
  const { zoneName, position, ...event } = context;
  const { agentId, at, receivedAt } = event;
  const [id, printId, serviceId] = [randomUUID(), randomUUID(), randomUUID()];
  const isWarning = occursWithProbability(0.08);
  const servedAt = toTimestamp(Date.parse(at) + 45 * SECOND_MS);
  const violation = selectViolation(records.charges.length);
  const printedAt = toTimestamp(Date.parse(at) + 20 * SECOND_MS);
  const observedMs = (violation.observationMinutes ?? 0) * MINUTE_MS;

  const vehicle = generateVehicle();
  addChecks(records, context, vehicle.plate);
  records.charges.push({
    ...vehicle,
    ...position,
    id,
    agentId,
    reference: getChargeReference(id),
    region: OPERATOR_SETTINGS.defaultRegion,
    violationCodeId: violation.id,
    violationCode: violation.code,
    violationDescription: violation.description,
    kind: isWarning ? "warning" : "charge",
    amountMinor: isWarning ? 0 : violation.amountMinor,
    overdueAt: toTimestamp(Date.parse(at) + DEFAULT_PAYMENT_DAYS * DAY_MS),
    currency: violation.currency,
    discountPercent: OPERATOR_SETTINGS.discountPercent,
    discountDays: OPERATOR_SETTINGS.discountDays,
    zoneId: getZoneId(zoneName),
    zoneName,
    zoneSource: "gps",
    accuracyM: randomInt(4, 12),
    positionAt: at,
    observedFrom: observedMs > 0 ? toTimestamp(Date.parse(at) - observedMs) : null,
    issuedAt: at,
    receivedAt,
    advisories: [],
    photoIds: [randomUUID(), randomUUID()],
  });
  records.prints.push({ id: printId, chargeId: id, agentId, printedAt });
  records.services.push({
    id: serviceId,
    chargeId: id,
    method: occursWithProbability(0.9) ? "handed" : "drove_away",
    at: servedAt,
    photoIds: [],
  });
  records.events.push(
    { ...event, type: "service", refId: serviceId, at: servedAt },
    { ...event, type: "charge", refId: id },
    { ...event, type: "print", refId: printId, at: printedAt },
  );
}

function addResolution(
  records: ShiftRecords,
  { zoneName, position, ...event }: ActionContext,
): void {
  const id = randomUUID();
  records.flags.push({
    ...buildRandomFlag(zoneName),
    ...position,
    id,
    flaggedAt: toTimestamp(Date.parse(event.at) - randomInt(4, 22) * MINUTE_MS),
    status: "resolved",
    outcome: occursWithProbability(0.7) ? "gone" : "authorised",
    resolutionId: randomUUID(),
    resolvedBy: event.agentId,
    resolvedAt: event.at,
  });
  const claimedAt = toTimestamp(Date.parse(event.at) - 3 * MINUTE_MS);
  records.events.push(
    { ...event, type: "claim", refId: id, at: claimedAt, receivedAt: claimedAt },
    { ...event, type: "resolve", refId: id },
  );
}

/** Simulates `durationMinutes` on patrol from `startMs`, minute by minute. */
export function simulateShift(
  member: StaffMember,
  startMs: number,
  durationMinutes: number,
): ShiftRecords {
  const agentId = getUserId(member);
  const getTimestamp = (minute: number): string => toTimestamp(startMs + minute * MINUTE_MS);
  const records: ShiftRecords = {
    locations: [],
    events: [],
    pins: [],
    checks: [],
    charges: [],
    prints: [],
    services: [],
    flags: [],
  };

  const patrol = createPatrol(member.zoneNames);
  let gridPoint = patrol.takeStep();
  let actionCount = 0;
  let nextActionMinute = randomInt(8, 20);

  for (const minute of range(durationMinutes)) {
    if (minute > MEAL_BREAK.startMinute && minute < MEAL_BREAK.endMinute) continue;

    // Between steps, the agent stands and checks vehicles.
    if (occursWithProbability(0.6)) gridPoint = patrol.takeStep();
    const position = toCoordinates(gridPoint);
    const at = getTimestamp(minute);
    const hasSignal = minute < OUTAGE.startMinute || minute >= OUTAGE.endMinute;
    if (hasSignal) {
      records.locations.push({ agentId, at, accuracyM: randomInt(4, 12), ...position });
    }

    const zoneName = findZoneAt(gridPoint, member.zoneNames);
    if (zoneName && minute >= nextActionMinute) {
      const receivedAt = getTimestamp(hasSignal ? minute + 0.5 : OUTAGE.endMinute);
      const addAction = ACTION_CYCLE[actionCount++ % ACTION_CYCLE.length];
      addAction?.(records, { agentId, zoneName, position, at, receivedAt });
      nextActionMinute = minute + randomInt(12, 38);
    }
  }
  return records;
}
