import { flatMapAsync, keyBy, pick } from "es-toolkit";

import { findOpenShift } from "@/lib/shifts/recentShifts";
import { isAuthorised } from "@shared/rules/authorisation";
import { getBreakStart } from "@shared/rules/shiftBreaks";
import { listViolationCodesEndpoint, listZonesEndpoint } from "@shared/schemas/cachedLists";
import { listChargesEndpoint } from "@shared/schemas/charges";
import type { Charge } from "@shared/schemas/charges";
import { listObservationsEndpoint } from "@shared/schemas/observations";
import { listFlagsEndpoint } from "@shared/schemas/queue";
import { listShiftsEndpoint, type Shift } from "@shared/schemas/shifts";
import { getVehicleEndpoint } from "@shared/schemas/vehicles";

import { type Phone, PLATES } from "./actions";
import { checkPlate } from "../support/connectedPhone";

function indexById<Item extends { id: string }>(items: Item[]): Record<string, Item> {
  return keyBy(items, ({ id }) => id);
}

/** The order of a charge's own records does not matter. */
function indexCharges(charges: Charge[]): object {
  return indexById(
    charges.map((charge) => ({
      ...charge,
      photos: indexById(charge.photos),
      prints: indexById(charge.prints),
      reviews: indexById(charge.reviews),
    })),
  );
}

function describeDuty(shift: Pick<Shift, "id" | "breaks"> | null | undefined): object | null {
  return shift ? { ...pick(shift, ["id"]), isOnBreak: getBreakStart(shift.breaks) !== null } : null;
}

/** What `phone` shows, read without a request. */
export async function readPhoneState({ session }: Phone): Promise<object> {
  const { zones, violationCodes } = session.referenceCache.getState();
  const { openItems, resolvedItems } = session.queue.getState();
  // The phone also keeps the user's own resolutions in a former zone, for the shift summary.
  const resolvedFlags = resolvedItems.filter(({ zoneId }) => zones.some(({ id }) => id === zoneId));
  const verdicts = await flatMapAsync(PLATES, async (plate) => {
    const { zoneVerdicts } = await checkPlate(session, { plate, zoneId: null });
    return zoneVerdicts.map(({ zone, verdict }) => `${plate} in ${zone.name}: ${verdict}`);
  });

  return {
    verdicts: verdicts.sort(),
    violationCodes,
    flags: indexById([...openItems, ...resolvedFlags]),
    observations: indexById(session.observations.getState().items),
    charges: indexCharges(session.charges.getState().items),
    userDuty: describeDuty(findOpenShift(session.recentShifts.getState().items)),
    phoneDuty: describeDuty(session.shift.getState().shift),
  };
}

/** The same state, as the server has it for the user of `phone`. */
export async function readServerState({ user, startedShiftIds }: Phone): Promise<object> {
  const [zones, violationCodes, openFlags, resolvedFlags, observations, charges, shifts] =
    await Promise.all([
      user.callEndpoint(listZonesEndpoint),
      user.callEndpoint(listViolationCodesEndpoint),
      user.callEndpoint(listFlagsEndpoint),
      user.callEndpoint(listFlagsEndpoint, { query: { status: "resolved" } }),
      user.callEndpoint(listObservationsEndpoint),
      user.callEndpoint(listChargesEndpoint),
      user.callEndpoint(listShiftsEndpoint),
    ]);
  const verdicts = await flatMapAsync(PLATES, async (plate) => {
    const { body: records } = await user.callEndpoint(getVehicleEndpoint, { params: { plate } });
    return zones.body.items.map((zone) => {
      const verdict = isAuthorised(records, zone.id, Date.now()) ? "authorised" : "not_authorised";
      return `${plate} in ${zone.name}: ${verdict}`;
    });
  });
  const openShift = shifts.body.items.find(({ endedAt }) => endedAt === null);

  return {
    verdicts: verdicts.sort(),
    violationCodes: violationCodes.body.items,
    flags: indexById([...openFlags.body.items, ...resolvedFlags.body.items]),
    observations: indexById(observations.body.items),
    charges: indexCharges(charges.body.items),
    userDuty: describeDuty(openShift),
    phoneDuty: describeDuty(openShift && startedShiftIds.has(openShift.id) ? openShift : null),
  };
}
