import { randomUUID } from "node:crypto";
import { setTimeout } from "node:timers/promises";

import { refetchVehicleSources } from "@/lib/checks/vehicleSources";
import { UNDO_INTERVAL_MS } from "@/lib/outbox/enqueueWithUndo";
import type { Session } from "@/lib/session/session";
import { findOpenShift } from "@/lib/shifts/recentShifts";
import { HOUR_MS } from "@shared/rules/time";
import {
  paymentSessionEndpoints,
  permitEndpoints,
  whitelistEndpoints,
} from "@shared/schemas/console/authorisations";
import { flagEndpoints } from "@shared/schemas/console/flags";
import { userEndpoints } from "@shared/schemas/console/users";
import { violationCodeEndpoints } from "@shared/schemas/console/violationCodes";
import type { Endpoint } from "@shared/schemas/endpoint";
import { decideReviewEndpoint, listReviewsEndpoint } from "@shared/schemas/reviews";
import type { Zone } from "@shared/schemas/zones";

import { buildPermitValues } from "../factories/console";
import { buildDecision } from "../factories/decisions";
import { getTimestampFromNow, ZONE_CENTRE } from "../factories/entities";
import { issueTestCharge } from "../factories/issuedCharge";
import type { TestOperator, TestUser } from "../factories/testOperator";
import type { FakeServices } from "../fakes/fakeServices";
import { getSession, startTestRuntime } from "../support/testRuntime";

export const PLATES = ["AB12CDE", "KL68XRT"];

export interface Phone {
  user: TestUser;
  services: FakeServices;
  session: Session;
  /** While true, the server handles each request and its response does not arrive. */
  losesResponses: boolean;
  startedShiftIds: Set<string>;
}

type Collection = Record<"create" | "update" | "archive", Endpoint>;

export interface ActionContext {
  operator: TestOperator;
  /** The records that the office has created. */
  officeRecords: { collection: Collection; id: string }[];
  phone: Phone;
  plate: string;
  zone: Zone;
  /** A random number that selects among the records that an action can apply to. */
  choice: number;
}

function pickItem<Item>(items: Item[], { choice }: ActionContext): Item | undefined {
  return items[choice % items.length];
}

export async function restoreSignal(phone: Phone): Promise<void> {
  const { connectivity } = phone.services;
  if (connectivity.isOnline && !phone.losesResponses) return;
  phone.losesResponses = false;
  connectivity.isOnline = true;
  await connectivity.emitChange();
}

/** Each collection ignores the fields of `body` that belong to the others. */
async function createOfficeRecord(
  { officeRecords, operator, plate, zone }: ActionContext,
  collection: Collection,
): Promise<void> {
  const body = {
    ...buildPermitValues(zone, { plate }),
    id: randomUUID(),
    zoneId: zone.id,
    reason: "Reported by a resident",
    startedAt: getTimestampFromNow(-HOUR_MS),
    paidUntil: getTimestampFromNow(HOUR_MS),
  };
  const { status } = await operator.administrator.callEndpoint(collection.create, { body });
  expect(status).toBe(201);
  officeRecords.push({ collection, id: body.id });
}

async function changeOfficeRecord(
  context: ActionContext,
  change: "update" | "archive",
): Promise<void> {
  const record = pickItem(context.officeRecords, context);
  if (!record) return;
  const { operator, plate, zone } = context;
  await operator.administrator.callEndpoint(record.collection[change], {
    params: record,
    body: { plate, zoneId: zone.id, zoneIds: [zone.id] },
  });
}

/** An action that does not apply, such as resolving a flag of an empty queue, does nothing. */
export const ACTIONS: Record<string, (context: ActionContext) => unknown> = {
  // The office
  addPermit: (context) => createOfficeRecord(context, permitEndpoints),
  addWhitelistEntry: (context) => createOfficeRecord(context, whitelistEndpoints),
  addPayment: (context) => createOfficeRecord(context, paymentSessionEndpoints),
  addFlag: (context) => createOfficeRecord(context, flagEndpoints),
  editRecord: (context) => changeOfficeRecord(context, "update"),
  archiveRecord: (context) => changeOfficeRecord(context, "archive"),

  changePrice: ({ operator, choice }) =>
    operator.administrator.callEndpoint(violationCodeEndpoints.update, {
      params: operator.violationCode,
      body: { amountMinor: 1000 + choice },
    }),

  assignZones: ({ operator, phone, zone, choice }) =>
    operator.administrator.callEndpoint(userEndpoints.update, {
      params: { id: phone.user.id },
      body: { zoneIds: choice % 2 === 0 ? [zone.id] : [operator.zone.id, operator.otherZone.id] },
    }),

  cancelCharge: async (context) => {
    const { supervisor } = context.operator;
    const { body } = await supervisor.callEndpoint(listReviewsEndpoint, {
      query: { status: "open" },
    });
    const review = pickItem(body.items, context);
    if (!review) return;
    await supervisor.callEndpoint(decideReviewEndpoint, {
      params: review,
      body: buildDecision("cancelled"),
    });
  },

  // An agent
  checkVehicle: ({ phone, plate }) => refetchVehicleSources(phone.session, { plate, zoneId: null }),

  issueCharge: (context) => {
    const { operator, phone, plate } = context;
    const zone = pickItem(phone.session.referenceCache.getState().zones, context);
    const notice = {
      plate,
      violationCodeId: operator.violationCode.id,
      issuedAt: phone.session.clock.getTimestamp(),
    };
    return zone && issueTestCharge(phone.session, { ...notice, zoneId: zone.id });
  },

  printTicket: (context) => {
    const { charges } = context.phone.session;
    const charge = pickItem(charges.getState().items, context);
    return charge && charges.recordPrint(charge.id);
  },

  requestVoid: (context) => {
    const { charges } = context.phone.session;
    const charge = pickItem(charges.getState().items, context);
    return charge && charges.requestVoid(charge.id, "Wrong vehicle");
  },

  resolveFlag: (context) => {
    const { queue } = context.phone.session;
    const flag = pickItem(queue.getState().openItems, context);
    return flag && queue.resolveItem(flag, "gone");
  },

  startObservation: (context) => {
    const { operator, phone, plate } = context;
    const zone = pickItem(phone.session.referenceCache.getState().zones, context);
    const observation = {
      ...ZONE_CENTRE,
      plate,
      region: "GB",
      violationCodeId: operator.violationCode.id,
    };
    return zone && phone.session.observations.startObservation({ ...observation, zoneId: zone.id });
  },

  endObservation: (context) => {
    const { observations } = context.phone.session;
    const observation = pickItem(observations.getState().items, context);
    return observation && observations.markGone(observation);
  },

  startShift: async ({ phone, choice }) => {
    const { recentShifts, shift } = phone.session;
    const continuedShift = choice % 2 === 0 ? findOpenShift(recentShifts.getState().items) : null;
    await shift.startShift(continuedShift ?? undefined);
    const startedShift = shift.getState().shift;
    if (startedShift) phone.startedShiftIds.add(startedShift.id);
  },

  setOnBreak: ({ phone, choice }) => phone.session.shift.setOnBreak(choice % 2 === 0),
  endShift: ({ phone }) => phone.session.shift.endShift(),

  // The phone and its signal
  loseSignal: ({ phone }) => phone.services.connectivity.setOnline(false),
  loseResponses: ({ phone }) => {
    phone.losesResponses = true;
  },
  restoreSignal: ({ phone }) => restoreSignal(phone),
  restartApp: async ({ phone }) => {
    phone.session = getSession(await startTestRuntime(phone.services));
  },
  endUndoInterval: ({ phone }) => phone.services.deviceClock.advanceTime(UNDO_INTERVAL_MS),
  waitForRequests: ({ choice }) => setTimeout(choice),
};
