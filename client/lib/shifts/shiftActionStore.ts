import { unionBy } from "es-toolkit";
import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { SessionCore } from "@/lib/session/sessionCore";
import { createStoredValue } from "@/lib/storage/storedValue";
import { idSchema, timestampSchema } from "@shared/schemas/common";

const MAX_ACTION_COUNT = 1000;

const shiftActionSchema = z.object({
  id: idSchema,
  entity: z.enum(["pin", "resolution"]),
  at: timestampSchema,
});
export type ShiftAction = z.infer<typeof shiftActionSchema>;

/**
 * The user's latest confirmed pins and resolutions, for the shift summary. The pin and queue lists
 * hold one day, so they lose part of a shift that crosses midnight.
 */
export type ShiftActionStore = StoreApi<{ actions: ShiftAction[] }>;

export async function createShiftActionStore(core: SessionCore): Promise<ShiftActionStore> {
  const storedActions = createStoredValue(core.storage, "shiftActions", z.array(shiftActionSchema));
  const initialActions = (await storedActions.readValue()) ?? [];
  const store = createStore(() => ({ actions: initialActions }));

  function addAction(action: ShiftAction): Promise<void> {
    const allActions = unionBy([action], store.getState().actions, ({ id }) => id);
    const actions = allActions.slice(0, MAX_ACTION_COUNT);
    store.setState({ actions });
    return storedActions.writeValue(actions);
  }

  core.outbox.onConfirmed("pin", ({ id, createdAt }) =>
    addAction({ id, entity: "pin", at: createdAt }),
  );
  core.outbox.onConfirmed("resolution", async ({ resolutionId, resolvedAt }) => {
    if (!resolutionId || !resolvedAt) return;
    await addAction({ id: resolutionId, entity: "resolution", at: resolvedAt });
  });

  return store;
}
