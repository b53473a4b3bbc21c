import { mapValues, orderBy } from "es-toolkit";

import { HttpError } from "@server/http/HttpError";
import { matchPlateRecords } from "@shared/rules/nearMatch";
import { normalisePlate } from "@shared/rules/plate";
import { getLocalDay } from "@shared/rules/time";
import { getProfileEndpoint } from "@shared/schemas/auth";
import * as cachedLists from "@shared/schemas/cachedLists";
import { getChargeEndpoint, listChargesEndpoint } from "@shared/schemas/charges";
import { getCheckCountsEndpoint } from "@shared/schemas/checks";
import type { Page } from "@shared/schemas/common";
import { listObservationsEndpoint } from "@shared/schemas/observations";
import { listPinsEndpoint } from "@shared/schemas/pins";
import { listFlagsEndpoint } from "@shared/schemas/queue";
import { listShiftsEndpoint, type Shift } from "@shared/schemas/shifts";
import { listSuspensionsEndpoint } from "@shared/schemas/suspensions";
import { getChangedListsEndpoint, LIST_NAMES } from "@shared/schemas/sync";
import { getVehicleEndpoint } from "@shared/schemas/vehicles";

import type { FakeApi } from "./FakeApi";

const CHARGE_PAGE_SIZE = 50;

export function requireRecord<Item extends { id: string }>(records: Item[], id: string): Item {
  const record = records.find((candidate) => candidate.id === id);
  if (!record) throw new HttpError(404, "not_found", `No record has id ${id}`);
  return record;
}

export function buildPage<Item>(items: Item[], cursor = "0", pageSize = Infinity): Page<Item> {
  const endIndex = Number(cursor) + pageSize;
  const hasMore = endIndex < items.length;
  return {
    items: items.slice(Number(cursor), endIndex),
    cursor: hasMore ? String(endIndex) : null,
    hasMore,
  };
}

/** The fake answers every refresh with a complete download. */
function buildChangePage<Item>(items: Item[]) {
  return {
    items,
    deletedIds: [],
    cursor: "end",
    hasMore: false,
    isReset: true,
    scopeZoneIds: null,
  };
}

/** A cursor is the index of a snapshot of `api.data`. A list that is not there is always changed. */
function addChangedListsHandler(api: FakeApi): void {
  const snapshots: Record<string, string>[] = [];
  api.setHandler(getChangedListsEndpoint, ({ query }) => {
    const previous = snapshots[Number(query.cursor)] ?? {};
    const current: Record<string, string> = mapValues(api.data, (value) => JSON.stringify(value));
    return {
      changedLists: LIST_NAMES.filter((name) => !current[name] || current[name] !== previous[name]),
      cursor: String(snapshots.push(current) - 1),
    };
  });
}

/** One shift for each start event, newest first. Only an end event that names a shift closes it. */
export function listShifts({ shiftEvents, user }: FakeApi["data"]): Shift[] {
  const starts = shiftEvents.filter(({ type }) => type === "shift_start").reverse();
  return starts.map(({ id, at }) => {
    const end = shiftEvents.find(({ type, shiftId }) => type === "shift_end" && shiftId === id);
    const shift = { id, agentId: user.id, startedAt: at, onDutySince: at, breaks: [] };
    return end
      ? { ...shift, version: 2, endedAt: end.at, endReason: "user" }
      : { ...shift, version: 1, endedAt: null, endReason: null };
  });
}

export function addReadHandlers(api: FakeApi): void {
  const { data } = api;
  const listCharges = () => orderBy(data.charges, ["issuedAt"], ["desc"]);
  const listObservations = () => data.observations.filter(({ endedAt }) => endedAt === null);

  addChangedListsHandler(api);
  api.setHandler(getProfileEndpoint, () => ({
    user: data.user,
    operator: data.operator,
    shift: listShifts(data).find(({ endedAt }) => endedAt === null) ?? null,
  }));
  api.setHandler(listShiftsEndpoint, () => ({
    items: listShifts(data),
    cursor: null,
    hasMore: false,
  }));
  api.setHandler(cachedLists.listZonesEndpoint, () => buildChangePage(data.zones));
  api.setHandler(cachedLists.listViolationCodesEndpoint, () =>
    buildChangePage(data.violationCodes),
  );
  api.setHandler(cachedLists.listPermitsEndpoint, () => buildChangePage(data.permits));
  api.setHandler(cachedLists.listWhitelistEntriesEndpoint, () =>
    buildChangePage(data.whitelistEntries),
  );
  api.setHandler(cachedLists.listPaymentSessionsEndpoint, () =>
    buildChangePage(data.paymentSessions),
  );
  api.setHandler(listSuspensionsEndpoint, () => buildPage(data.suspensions));
  api.setHandler(listPinsEndpoint, () => buildPage(data.pins));
  api.setHandler(listObservationsEndpoint, () => buildPage(listObservations()));
  api.setHandler(getChargeEndpoint, ({ params }) => requireRecord(data.charges, params.id));

  api.setHandler(listFlagsEndpoint, ({ query }) =>
    buildPage(data.flags.filter(({ status }) => status === query.status)),
  );

  api.setHandler(listChargesEndpoint, ({ query }) => {
    const searchText = normalisePlate(query.search ?? "");
    const charges = listCharges().filter(({ issuedAt, status, plate, reference }) => {
      const getDay = (): string => getLocalDay(issuedAt, data.operator.timeZone);
      const isInRange =
        (!query.from || getDay() >= query.from) && (!query.to || getDay() <= query.to);
      const isMatch = plate.includes(searchText) || reference.includes(searchText);
      return isInRange && isMatch && status === (query.status ?? status);
    });
    return buildPage(charges, query.cursor, CHARGE_PAGE_SIZE);
  });

  api.setHandler(getCheckCountsEndpoint, () => ({ shifts: [] }));

  api.setHandler(getVehicleEndpoint, ({ params }) => {
    const isExact = ({ plate }: { plate: string }) => plate === params.plate;
    const charges = listCharges().filter(isExact);
    return {
      ...matchPlateRecords(data, params.plate, api.getEpochMs()),
      charges,
      chargeCount: charges.length,
      overdueCount: charges.filter(({ arrears }) => arrears === "overdue").length,
      scopeZoneIds: null,
      sightings: [],
      observations: listObservations().filter(isExact),
    };
  });
}
