import pLimit from "p-limit";
import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { SessionCore } from "@/lib/session/sessionCore";
import { createStoredValue } from "@/lib/storage/storedValue";
import { idSchema, timestampSchema } from "@shared/schemas/common";
import type { ShiftEvent } from "@shared/schemas/shifts";

const shiftSchema = z.object({ startEventId: idSchema, startedAt: timestampSchema });
export type Shift = z.infer<typeof shiftSchema>;

export interface ShiftStore extends StoreApi<{ shift: Shift | null }> {
  /** Does nothing on duty. */
  startShift: () => Promise<void>;
  /** Does nothing off duty. `endedAt` defaults to now. */
  endShift: (endedAt?: string) => Promise<void>;
}

export async function createShiftStore(core: SessionCore): Promise<ShiftStore> {
  const storedShift = createStoredValue(core.storage, "shift", shiftSchema);
  const initialShift = await storedShift.readValue();
  const store = createStore(() => ({ shift: initialShift }));
  const limitChanges = pLimit(1);

  async function enqueueShiftEvent(
    type: ShiftEvent["type"],
    at = core.clock.getTimestamp(),
  ): Promise<ShiftEvent> {
    const payload = { id: core.services.generateUuid(), type, at };
    await core.outbox.enqueueWrites([{ entity: "shiftEvent", payload }]);
    return payload;
  }

  return {
    ...store,

    startShift: () =>
      limitChanges(async () => {
        if (store.getState().shift) return;
        const event = await enqueueShiftEvent("shift_start");
        const shift = { startEventId: event.id, startedAt: event.at };
        store.setState({ shift });
        await storedShift.writeValue(shift);
      }),

    endShift: (endedAt) =>
      limitChanges(async () => {
        if (!store.getState().shift) return;
        await enqueueShiftEvent("shift_end", endedAt);
        store.setState({ shift: null });
        await storedShift.removeValue();
      }),
  };
}
