import { fetchAllPages } from "@/lib/api/fetchAllPages";
import type { ServerList } from "@/lib/cache/serverList";
import type { Dependencies } from "@/lib/dependencies";
import { buildWrite } from "@/lib/outbox/outboxEntity";
import { DAY_MS } from "@shared/rules/time";
import type { Coordinates } from "@shared/schemas/common";
import { listPinsEndpoint, type SweepPin, sweepPinSchema } from "@shared/schemas/pins";

import { applyPendingPins, pinEntity } from "./pinEntity";

/** Today's sweep pins of every agent in the user's zones, and the user's own of the last 24 hours. */
export interface PinStore extends ServerList<SweepPin> {
  /** Resolves to the pin's id, by which the outbox withdraws it during `holdMs`. */
  dropPin: (zoneId: string, position: Coordinates, holdMs?: number) => Promise<string>;
}

export async function createPinStore({
  api,
  clock,
  openServerList,
  outbox,
  services,
  userId,
}: Dependencies<
  "api" | "clock" | "openServerList" | "outbox" | "services" | "userId"
>): Promise<PinStore> {
  const list = await openServerList({
    name: "pins",
    itemSchema: sweepPinSchema,
    fetchItems: () =>
      fetchAllPages((cursor) => api.callEndpoint(listPinsEndpoint, { query: { cursor } })),
    applyPendingWrites: applyPendingPins,
    // The summary of a shift that crosses midnight counts these.
    isRetained: ({ agentId, createdAt }) =>
      agentId === userId && clock.getEpochMs() - Date.parse(createdAt) < DAY_MS,
  });

  return {
    ...list,
    dropPin: async (zoneId, { lat, lng }, holdMs) => {
      const id = services.generateUuid();
      const pin = { id, zoneId, lat, lng, createdAt: clock.getTimestamp() };
      await outbox.enqueueWrites([buildWrite(pinEntity, pin)], { holdMs });
      return id;
    },
  };
}
