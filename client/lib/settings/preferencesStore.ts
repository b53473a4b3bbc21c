import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import { createStoredValue } from "@/lib/storage/storedValue";
import type { KeyValueStorage } from "@/services/storage";

const preferencesSchema = z.object({ appearance: z.enum(["system", "light", "dark"]) });
export type Preferences = z.infer<typeof preferencesSchema>;

/** Choices that belong to the phone and outlast a sign-out. */
export interface PreferencesStore extends StoreApi<Preferences> {
  restorePreferences: () => Promise<void>;
  savePreferences: (changes: Partial<Preferences>) => Promise<void>;
}

export function createPreferencesStore(storage: KeyValueStorage): PreferencesStore {
  const storedPreferences = createStoredValue(storage, "preferences", preferencesSchema);
  const store = createStore<Preferences>(() => ({ appearance: "system" }));

  return {
    ...store,
    restorePreferences: async () => store.setState((await storedPreferences.readValue()) ?? {}),
    savePreferences: (changes) => {
      store.setState(changes);
      return storedPreferences.writeValue(store.getState());
    },
  };
}
