import type { ApiClient } from "@/lib/api/apiClient";
import type { ServerListActions } from "@/lib/cache/serverList";
import type { BatchRecord } from "@/lib/outbox/batchQueue";
import {
  defineOutboxEntity,
  type OutboxItem,
  requireRecordId,
  selectItems,
  selectPayloads,
} from "@/lib/outbox/outboxEntity";
import {
  createShiftEventEndpoint,
  type Shift,
  type ShiftEvent,
  shiftEventSchema,
} from "@shared/schemas/shifts";

const EVENT_TITLES: Record<ShiftEvent["type"], string> = {
  shift_start: "Shift start",
  shift_end: "Shift end",
  break_start: "Break start",
  break_end: "Break end",
};

interface ShiftEventDependencies {
  api: ApiClient;
  recentShifts: ServerListActions<Shift>;
}

export const shiftEventEntity = defineOutboxEntity({
  name: "shiftEvent",
  payloadSchema: shiftEventSchema,
  describePayload: ({ type }) => ({ title: EVENT_TITLES[type] }),
  async deliverPayload(body, { api, recentShifts }: ShiftEventDependencies) {
    const response = await api.callEndpoint(createShiftEventEndpoint, { body });
    const { latestShift } = requireRecordId(body.id, response);
    if (latestShift) await recentShifts.persistItem(latestShift);
  },
});

/** An end that version 1.0 queued has no `shiftId`. */
function closesShift({ id, type, shiftId }: ShiftEvent, shift: Shift): boolean {
  if (type === "shift_start") return id !== shift.id;
  return type === "shift_end" && (shiftId ?? shift.id) === shift.id;
}

/** Closes each open shift that an unsent event will close. */
export function applyPendingShiftEvents(shifts: Shift[], outboxItems: OutboxItem[]): Shift[] {
  const events = selectPayloads(outboxItems, shiftEventEntity);
  return shifts.map((shift) => {
    const closingEvent = events.find((event) => closesShift(event, shift));
    return closingEvent && !shift.endedAt ? { ...shift, endedAt: closingEvent.at } : shift;
  });
}

/** The server assigns a fix or a check to a shift, so each waits for the start event of its own. */
export function omitRecordsOfUnsentShift<ShiftRecord extends BatchRecord>(
  records: ShiftRecord[],
  outboxItems: OutboxItem[],
): ShiftRecord[] {
  const pendingStart = selectItems(outboxItems, shiftEventEntity).find(
    ({ payload, refusalCode }) => payload.type === "shift_start" && refusalCode === null,
  );
  return pendingStart ? records.filter(({ at }) => at < pendingStart.payload.at) : records;
}
