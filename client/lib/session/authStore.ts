import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import { createApiClient } from "@/lib/api/apiClient";
import type { AppCore } from "@/lib/dependencies";
import { selectUnfinishedDraft } from "@/lib/issue/draftStore";
import { hasStoredWrites } from "@/lib/outbox/outboxStore";
import { getPhotoDirectory } from "@/lib/photos/photoPaths";
import type { PreferencesStore } from "@/lib/settings/preferencesStore";
import { createStoredValue } from "@/lib/storage/storedValue";
import { startSyncTriggers } from "@/lib/sync/syncTriggers";
import { ADDED_OPERATOR_SETTINGS } from "@shared/rules/operatorDefaults";
import { MINUTE_MS, SECOND_MS } from "@shared/rules/time";
import { type Profile, profileSchema } from "@shared/schemas/accounts";
import {
  SIGN_IN_CODE_TTL_MINUTES,
  type SignInCredentials,
  signOutEndpoint,
  startSignInEndpoint,
  verifySignInEndpoint,
} from "@shared/schemas/auth";

import { OUTBOX_ENTITIES } from "./outboxEntities";
import { createSession, type Session } from "./session";
import { listUnsyncedWork } from "./unsyncedWork";

export const PROFILE_STORAGE_KEY = "profile";
const SIGN_OUT_TIMEOUT_MS = 3 * SECOND_MS;

/** Until the first sync after the upgrade, a profile of version 1.0 has these values. */
export const PROFILE_MIGRATIONS = [
  ({ user, operator }: { user: object; operator: object }) => ({
    user: { officerNumber: "", ...user },
    operator: { ...ADDED_OPERATOR_SETTINGS, ...operator },
  }),
];

/** The system can kill the app while the user reads the email. */
const codeRequestSchema = z.object({ email: z.string(), expiresAtMs: z.number() });

export type AuthState =
  | { status: "starting" }
  /** Storage or the keychain could not be read. The stored session is left as it is. */
  | { status: "startFailed" }
  | {
      status: "signedOut";
      hasSessionExpired: boolean;
      hasUnsyncedItems: boolean; /** The address to which a code that is still valid was sent. */
      codeEmail: string | null;
    }
  | { status: "signedIn"; session: Session };

export interface SignOutOptions {
  /** By default, unsynced work stays on the phone for the user's next sign-in. */
  deletesUnsyncedWork?: boolean;
}

export interface AuthStore extends StoreApi<AuthState> {
  /** Loads the stored settings and session. It needs no network, and never rejects. */
  startApp: () => Promise<void>;
  requestSignInCode: (email: string) => Promise<void>;
  signIn: (credentials: SignInCredentials) => Promise<void>;
  /** Erases the user's data from the phone, unless it includes unsynced work. */
  signOut: (options?: SignOutOptions) => Promise<void>;
  /** Stops the session's requests and timers, and leaves its stored data. */
  closeSession: () => void;
}

export function createAuthStore(app: AppCore, preferences: PreferencesStore): AuthStore {
  const { tokenStorage, storage, photoFiles } = app.services;
  const store = createStore<AuthState>(() => ({ status: "starting" }));
  const storedProfile = createStoredValue(
    storage,
    PROFILE_STORAGE_KEY,
    profileSchema,
    PROFILE_MIGRATIONS,
  );
  const storedCodeRequest = createStoredValue(storage, "codeRequest", codeRequestSchema);
  const publicApi = createApiClient(app);
  let sessionController = new AbortController();

  function closeSession(): void {
    sessionController.abort();
    app.toasts.hideToasts();
  }

  async function showSignIn({ hasSessionExpired }: { hasSessionExpired: boolean }): Promise<void> {
    const hasUnsyncedItems = await hasStoredWrites(storage, OUTBOX_ENTITIES.batchEntities);
    const codeRequest = await storedCodeRequest.readValue();
    const codeEmail =
      codeRequest && codeRequest.expiresAtMs > app.clock.getEpochMs() ? codeRequest.email : null;
    store.setState({ status: "signedOut", hasSessionExpired, hasUnsyncedItems, codeEmail }, true);
  }

  async function removeCredentials(): Promise<void> {
    closeSession();
    await storedProfile.removeValue();
    await tokenStorage.removeToken();
  }

  async function expireSession(): Promise<void> {
    await removeCredentials().catch(app.reportError);
    await showSignIn({ hasSessionExpired: true });
  }

  async function openSession(token: string, profile: Profile): Promise<void> {
    closeSession();
    sessionController = new AbortController();
    const session = await createSession(app, profile, {
      token,
      signal: sessionController.signal,
      onUnauthenticated: () => void expireSession().catch(app.reportError),
    });
    session.profile.subscribe((currentProfile) => {
      storedProfile.writeValue(currentProfile).catch(session.reportError);
    });
    store.setState({ status: "signedIn", session }, true);
    startSyncTriggers(session);
  }

  async function removeUserData(
    session: Session,
    { deletesUnsyncedWork }: SignOutOptions,
  ): Promise<void> {
    await removeCredentials();
    const draft = selectUnfinishedDraft(session.draft.getState());
    const hasUnsyncedWork = listUnsyncedWork(session.outbox.getState(), draft).length > 0;
    if (hasUnsyncedWork && !deletesUnsyncedWork) return session.storage.evictCache();

    await session.storage.eraseStorage();
    await photoFiles.deleteDirectory(getPhotoDirectory(session.userId));
    await photoFiles.clearTemporaryPictures();
  }

  return {
    ...store,
    closeSession,

    startApp: async () => {
      store.setState({ status: "starting" }, true);
      try {
        const [token, profile] = await Promise.all([
          tokenStorage.readToken(),
          storedProfile.readValue(),
          app.clock.restoreOffset(),
          preferences.restorePreferences(),
          app.permissions.refreshPermissions(),
        ]);
        if (token && profile) await openSession(token, profile);
        else await showSignIn({ hasSessionExpired: false });
      } catch (error) {
        closeSession();
        app.reportError(error);
        store.setState({ status: "startFailed" }, true);
      }
    },

    requestSignInCode: async (email) => {
      await publicApi.callEndpoint(startSignInEndpoint, { body: { email } });
      const expiresAtMs = app.clock.getEpochMs() + SIGN_IN_CODE_TTL_MINUTES * MINUTE_MS;
      await storedCodeRequest.writeValue({ email, expiresAtMs }).catch(app.reportError);
    },

    signIn: async (body) => {
      const { token, ...profile } = await publicApi.callEndpoint(verifySignInEndpoint, { body });
      await storedCodeRequest.removeValue();
      // In this order, an interruption never pairs one user's token with another's profile.
      await storedProfile.removeValue();
      await tokenStorage.writeToken(token);
      await storedProfile.writeValue(profile);
      await openSession(token, profile);
    },

    signOut: async (options = {}) => {
      const state = store.getState();
      if (state.status !== "signedIn") return;
      const { session } = state;

      // Offline, the token is only removed from the phone, and later expires on the server.
      await session.api
        .callEndpoint(signOutEndpoint, {}, { timeoutMs: SIGN_OUT_TIMEOUT_MS })
        .catch(session.reportError);
      await removeUserData(session, options).catch(app.reportError);
      await showSignIn({ hasSessionExpired: false });
    },
  };
}
