import { maxBy } from "es-toolkit";

import type { ServerList } from "@/lib/cache/serverList";
import type { Dependencies } from "@/lib/dependencies";
import { listShiftsEndpoint, type Shift, shiftSchema } from "@shared/schemas/shifts";

import { applyPendingShiftEvents } from "./shiftEventEntity";

/** The user's latest shifts, on any phone. */
export type RecentShifts = ServerList<Shift>;

export function openRecentShifts({
  api,
  openServerList,
}: Dependencies<"api" | "openServerList">): Promise<RecentShifts> {
  return openServerList({
    name: "shifts",
    itemSchema: shiftSchema,
    fetchItems: async () => (await api.callEndpoint(listShiftsEndpoint, {})).items,
    applyPendingWrites: applyPendingShiftEvents,
    mergeCopies: (current, received) => (current.version > received.version ? current : received),
  });
}

/** Only the latest shift can be open, also when the phone has missed the end of an earlier one. */
export function findOpenShift(shifts: Shift[]): Shift | null {
  const latestShift = maxBy(shifts, ({ startedAt }) => Date.parse(startedAt));
  return latestShift?.endedAt === null ? latestShift : null;
}
