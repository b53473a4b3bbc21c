import pLimit from "p-limit";
import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { SessionCore } from "@/lib/session/sessionCore";
import { createStoredValue, serializeValue } from "@/lib/storage/storedValue";
import { idSchema, timestampSchema } from "@shared/schemas/common";
import type { ShiftEvent } from "@shared/schemas/shifts";

const STORAGE_KEY = "shift";

const shiftSchema = z.object({ startEventId: idSchema, startedAt: timestampSchema });
export type Shift = z.infer<typeof shiftSchema>;

export interface ShiftStore extends StoreApi<{ shift: Shift | null }> {
  /** Does nothing on duty. */
  startShift: () => Promise<void>;
  /** Does nothing off duty. `endedAt` defaults to now. */
  endShift: (endedAt?: string) => Promise<void>;
}

export async function createShiftStore(core: SessionCore): Promise<ShiftStore> {
  const { clock, outbox, services } = core;
  const initialShift = await createStoredValue(core.storage, STORAGE_KEY, shiftSchema).readValue();
  const store = createStore(() => ({ shift: initialShift }));
  const limitChanges = pLimit(1);

  async function recordShiftEvent(type: ShiftEvent["type"], at: string): Promise<void> {
    const id = services.generateUuid();
    const shift = type === "shift_start" ? { startEventId: id, startedAt: at } : null;
    await outbox.enqueueWrites([{ entity: "shiftEvent", payload: { id, type, at } }], {
      relatedEntries: [[STORAGE_KEY, serializeValue(shift)]],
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
