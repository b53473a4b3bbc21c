import { randomUUID } from "node:crypto";

import { HOUR_MS } from "@shared/rules/time";
import { type AgentLocation, createLocationsEndpoint } from "@shared/schemas/locations";
import { createShiftEventEndpoint, type ShiftEvent } from "@shared/schemas/shifts";

import { insertShift } from "./activity";
import { getNoonTimeZone, getTimestampFromNow } from "./entities";
import { createTestOperator, type TestOperator, type TestUser } from "./testOperator";
import type { TestServer } from "../support/testServer";

/** Creates an operator whose officer has an open shift. */
export async function createOperatorOnDuty(
  server: TestServer,
  shiftAgeMs = 2 * HOUR_MS,
): Promise<TestOperator> {
  const operator = await createTestOperator(server, { timeZone: getNoonTimeZone() });
  await insertShift(operator.db, operator.officer.id, getTimestampFromNow(-shiftAgeMs));
  return operator;
}

export function postFixes(user: TestUser, locations: AgentLocation[]) {
  return user.callEndpoint(createLocationsEndpoint, { body: { locations } });
}

export function postShiftEvent(
  user: TestUser,
  type: ShiftEvent["type"],
  at: string,
  fields: Partial<ShiftEvent> = {},
) {
  const body = { id: randomUUID(), type, at, ...fields };
  return user.callEndpoint(createShiftEventEndpoint, { body });
}
