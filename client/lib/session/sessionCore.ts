import { QueryObserver } from "@tanstack/react-query";

import { type ApiCredentials, createApiClient } from "@/lib/api/apiClient";
import { ApiError, NetworkError } from "@/lib/api/errors";
import { createQueryClient } from "@/lib/api/queryClient";
import { openServerList } from "@/lib/cache/serverList";
import type { AppCore, Dependencies, SessionCore } from "@/lib/dependencies";
import { createDerivedStore, type ReadonlyStore } from "@/lib/derivedStore";
import { createEmitter } from "@/lib/emitter";
import { createOutbox, type OutboxEntities, type UnstartedOutbox } from "@/lib/outbox/outbox";
import { createUserStorage } from "@/lib/storage/userStorage";
import { createSyncNotices } from "@/lib/sync/syncNotices";
import type { Profile } from "@shared/schemas/accounts";
import { getProfileEndpoint } from "@shared/schemas/auth";

export const PROFILE_QUERY_KEY = ["profile"];

function observeProfile(
  { api, queryClient }: Dependencies<"api" | "queryClient">,
  initialData: Profile,
): ReadonlyStore<Profile> {
  const observer = new QueryObserver(queryClient, {
    queryKey: PROFILE_QUERY_KEY,
    queryFn: () => api.callEndpoint(getProfileEndpoint, {}),
    initialData,
    staleTime: Infinity,
  });
  return createDerivedStore([observer], () => observer.getCurrentResult().data ?? initialData);
}

/** Builds the mechanisms of a session. It starts no feature and sends nothing. */
export async function createSessionCore<EntityDependencies extends object>(
  app: AppCore,
  initialProfile: Profile,
  credentials: ApiCredentials,
  outboxEntities: OutboxEntities<EntityDependencies>,
): Promise<SessionCore & { outbox: UnstartedOutbox<EntityDependencies> }> {
  const { services, clock, toasts } = app;
  const { deviceClock } = services;
  const { signal } = credentials;
  const userId = initialProfile.user.id;

  /** A failed request is expected in the field, and so is any failure after the session closed. */
  function reportError(error: unknown): void {
    const isRequestError = error instanceof NetworkError || error instanceof ApiError;
    if (!isRequestError && !signal.aborted) app.reportError(error);
  }

  const closeEmitter = createEmitter();
  signal.addEventListener("abort", () => void closeEmitter.emitEvent().catch(app.reportError));
  function onClose(cleanUp: () => void): void {
    if (signal.aborted) cleanUp();
    else closeEmitter.addListener(cleanUp);
  }

  const api = createApiClient(app, credentials);
  const storage = createUserStorage(services.storage, userId);
  const outbox = await createOutbox(outboxEntities, {
    storage,
    clock,
    deviceClock,
    signal,
    reportError,
  });
  const queryClient = createQueryClient();
  onClose(() => queryClient.clear());
  const profile = observeProfile({ api, queryClient }, initialProfile);
  const mechanisms = { ...app, api, onClose, outbox, profile, queryClient, reportError, storage };

  return {
    ...mechanisms,
    userId,
    signal,
    syncNotices: await createSyncNotices({ storage, clock, toasts }),
    openServerList: (options) => openServerList(mechanisms, options),
  };
}
