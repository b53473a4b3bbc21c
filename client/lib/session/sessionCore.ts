import type { QueryClient } from "@tanstack/react-query";
import { createStore, type StoreApi } from "zustand/vanilla";

import {
  type ApiClient,
  type ApiCredentials,
  createApiClient,
  REQUEST_TIMEOUT_MS,
} from "@/lib/api/apiClient";
import { ApiError, NetworkError } from "@/lib/api/errors";
import { createQueryClient } from "@/lib/api/queryClient";
import { createEmitter } from "@/lib/emitter";
import { createOutbox, type Outbox } from "@/lib/outbox/outbox";
import { createOutboxSenders } from "@/lib/outbox/outboxSenders";
import { createUserStorage, type UserStorage } from "@/lib/storage/userStorage";
import type { Unsubscribe } from "@/services/system";
import type { Profile } from "@shared/schemas/accounts";

import type { AppCore } from "./appCore";
import { flushWithTimeout } from "./flushWithTimeout";

/** On a stalled connection a whole flush takes one request timeout for each item. */
const SYNC_FLUSH_TIMEOUT_MS = 2 * REQUEST_TIMEOUT_MS;

/** What every feature of a signed-in user builds on. */
export interface SessionCore extends AppCore {
  userId: string;
  profile: StoreApi<Profile>;
  api: ApiClient;
  storage: UserStorage;
  outbox: Outbox;
  queryClient: QueryClient;
  /** Aborted when the session closes, at sign-out or when the token is refused. */
  signal: AbortSignal;
  /** Runs `cleanUp` when the session closes, or at once if it has closed. */
  onClose: (cleanUp: () => void) => void;
  /** Flushes the outbox and runs every `onSync` listener. Never rejects. */
  syncNow: () => Promise<void>;
  /** `refreshData` runs at start, on reconnection, on foregrounding and every 15 minutes. */
  onSync: (refreshData: () => Promise<void>) => Unsubscribe;
}

export async function createSessionCore(
  app: AppCore,
  profile: Profile,
  credentials: ApiCredentials,
): Promise<SessionCore> {
  const { services, clock } = app;
  const { signal } = credentials;
  const userId = profile.user.id;
  const api = createApiClient(services, clock, credentials);
  const storage = createUserStorage(services.storage, userId);
  const syncEmitter = createEmitter();

  /** A failed request is expected in the field, and so is any failure after the session closed. */
  function reportError(error: unknown): void {
    const isRequestError = error instanceof NetworkError || error instanceof ApiError;
    if (!isRequestError && !signal.aborted) app.reportError(error);
  }

  const outbox = await createOutbox({
    storage,
    senders: createOutboxSenders(api, services.photoFiles, userId),
    clock,
    deviceClock: services.deviceClock,
    signal,
    reportError,
  });

  const queryClient = createQueryClient();
  syncEmitter.addListener(() => queryClient.invalidateQueries());

  const closeEmitter = createEmitter();
  closeEmitter.addListener(() => queryClient.clear());
  signal.addEventListener("abort", () => void closeEmitter.emitEvent().catch(app.reportError));

  return {
    ...app,
    userId,
    profile: createStore(() => profile),
    api,
    storage,
    outbox,
    queryClient,
    signal,
    reportError,
    onClose: (cleanUp) => {
      if (signal.aborted) cleanUp();
      else closeEmitter.addListener(cleanUp);
    },
    onSync: (refreshData) => syncEmitter.addListener(() => refreshData().catch(reportError)),
    syncNow: async () => {
      await Promise.all([
        flushWithTimeout(outbox, services.deviceClock, SYNC_FLUSH_TIMEOUT_MS),
        syncEmitter.emitEvent(),
      ]);
    },
  };
}
