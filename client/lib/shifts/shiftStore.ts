import pLimit from "p-limit";
import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { Dependencies } from "@/lib/dependencies";
import { buildWrite } from "@/lib/outbox/outboxEntity";
import { createStoredValue } from "@/lib/storage/storedValue";
import { idSchema, timestampSchema } from "@shared/schemas/common";
import type { ShiftEvent } from "@shared/schemas/shifts";

import { shiftEventEntity } from "./shiftEventEntity";

const shiftSchema = z.object({ startEventId: idSchema, startedAt: timestampSchema });
export type Shift = z.infer<typeof shiftSchema>;

export interface ShiftStore extends StoreApi<{ shift: Shift | null }> {
  /** Does nothing on duty. */
  startShift: () => Promise<void>;
  /** Does nothing off duty. `endedAt` defaults to now. */
  endShift: (endedAt?: string) => Promise<void>;
}

export async function createShiftStore({
  clock,
  outbox,
  services,
  storage,
}: Dependencies<"clock" | "outbox" | "services" | "storage">): Promise<ShiftStore> {
  const storedShift = createStoredValue(storage, "shift", shiftSchema.nullable());
  const initialShift = await storedShift.readValue();
  const store = createStore(() => ({ shift: initialShift }));
  const limitChanges = pLimit(1);

  async function recordShiftEvent(type: ShiftEvent["type"], at: string): Promise<void> {
    const id = services.generateUuid();
    const shift = type === "shift_start" ? { startEventId: id, startedAt: at } : null;
    await outbox.enqueueWrites([buildWrite(shiftEventEntity, { id, type, at })], {
      relatedEntries: [storedShift.buildEntry(shift)],
    });
    store.setState({ shift });
  }

  return {
    ...store,

    startShift: () =>
      limitChanges(async () => {
        if (store.getState().shift) return;
        await recordShiftEvent("shift_start", clock.getTimestamp());
      }),

    endShift: (endedAt) =>
      limitChanges(async () => {
        if (!store.getState().shift) return;
        await recordShiftEvent("shift_end", endedAt ?? clock.getTimestamp());
      }),
  };
}
