import type { QueryClient } from "@tanstack/react-query";

import type { Services } from "@/services";
import type { Unsubscribe } from "@/services/system";
import type { Profile } from "@shared/schemas/accounts";

import type { ApiClient } from "./api/apiClient";
import type { ConnectivityStore } from "./api/connectivity";
import type { ServerClock } from "./api/serverClock";
import type { OpenServerList } from "./cache/serverList";
import type { ReadonlyStore } from "./derivedStore";
import type { Outbox } from "./outbox/outbox";
import type { PermissionsStore } from "./permissions/permissionsStore";
import type { UserStorage } from "./storage/userStorage";
import type { SyncNotices } from "./sync/syncNotices";
import type { ToastStore } from "./toasts/toastStore";

/** What exists whether or not a user is signed in. */
export interface AppCore {
  services: Services;
  clock: ServerClock;
  connectivity: ConnectivityStore;
  permissions: PermissionsStore;
  toasts: ToastStore;
  /** Records an unexpected error that has no caller to handle it. */
  reportError: (error: unknown) => void;
  onError: (listener: (error: unknown) => void) => Unsubscribe;
}

/** What the features of a signed-in user build on. */
export interface SessionCore extends AppCore {
  userId: string;
  profile: ReadonlyStore<Profile>;
  api: ApiClient;
  storage: UserStorage;
  outbox: Outbox;
  queryClient: QueryClient;
  openServerList: OpenServerList;
  syncNotices: SyncNotices;
  /** Aborted when the session closes, at sign-out or when the token is refused. */
  signal: AbortSignal;
  /** Runs `cleanUp` when the session closes, or at once if it has closed. */
  onClose: (cleanUp: () => void) => void;
}

/** The parameter of a factory, which names the parts of the session that it uses. */
export type Dependencies<Name extends keyof SessionCore> = Pick<SessionCore, Name>;
