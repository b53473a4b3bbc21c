import { z } from "zod";
import { createStore } from "zustand/vanilla";

import type { ServerClock } from "@/lib/api/serverClock";
import type { ReadonlyStore } from "@/lib/derivedStore";
import { createStoredValue } from "@/lib/storage/storedValue";
import { TOAST_TONES, type ToastStore } from "@/lib/toasts/toastStore";
import type { KeyValueStorage } from "@/services/storage";
import { idSchema, timestampSchema } from "@shared/schemas/common";

const MAX_NOTICE_COUNT = 500;

const syncNoticeSchema = z.object({
  /** Identifies the event, so that a repeated response does not report it twice. */
  id: z.string(),
  tone: z.enum(TOAST_TONES),
  message: z.string(),
  detail: z.string().optional(),
  /** The charge that the notice opens. */
  chargeId: idSchema.optional(),
  createdAt: timestampSchema,
});
export type SyncNotice = z.infer<typeof syncNoticeSchema>;

/** What a sync found that the user must know. Each stays in Sync status until it is dismissed. */
export interface SyncNotices extends ReadonlyStore<{ notices: SyncNotice[] }> {
  /** Also shows `notice` as a toast. Resolves once it is in storage. */
  addNotice: (notice: Omit<SyncNotice, "createdAt">) => Promise<void>;
  dismissNotices: (ids: string[]) => Promise<void>;
}

export async function createSyncNotices({
  storage,
  clock,
  toasts,
}: {
  storage: KeyValueStorage;
  clock: ServerClock;
  toasts: ToastStore;
}): Promise<SyncNotices> {
  const storedNotices = createStoredValue(storage, "syncNotices", z.array(syncNoticeSchema));
  const initialNotices = (await storedNotices.readValue()) ?? [];
  const { setState, ...store } = createStore(() => ({ notices: initialNotices }));

  function saveNotices(notices: SyncNotice[]): Promise<void> {
    setState({ notices });
    return storedNotices.writeValue(notices);
  }

  return {
    ...store,

    addNotice: (notice) => {
      const { notices } = store.getState();
      if (notices.some(({ id }) => id === notice.id)) return saveNotices(notices);
      toasts.showToast(notice);
      const createdAt = clock.getTimestamp();
      return saveNotices([{ ...notice, createdAt }, ...notices].slice(0, MAX_NOTICE_COUNT));
    },

    dismissNotices: (ids) =>
      saveNotices(store.getState().notices.filter(({ id }) => !ids.includes(id))),
  };
}
