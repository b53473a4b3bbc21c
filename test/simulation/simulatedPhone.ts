import { eq } from "drizzle-orm";

import { UPLOAD_TIMEOUT_MS } from "@/lib/api/apiClient";
import { checkEntity } from "@/lib/checks/checkEntity";
import type { Outbox } from "@/lib/outbox/outbox";
import type { OutboxWrite } from "@/lib/outbox/outboxEntity";
import { getPhotoPath } from "@/lib/photos/photoPaths";
import { createAppCore } from "@/lib/session/appCore";
import { createSession as openPhoneSession } from "@/lib/session/session";
import { sessions } from "@server/db/schema";
import { createSession } from "@server/features/accounts/signIn";
import { DAY_MS } from "@shared/rules/time";
import type { CheckRecord } from "@shared/schemas/checks";

import { createFaultyHttpClient, type FaultEffects } from "./faultyNetwork";
import { getTimestampFromNow } from "../factories/entities";
import type { TestOperator } from "../factories/testOperator";
import { createFakeServices } from "../fakes/fakeServices";

export interface SimulatedPhone {
  /** Saves `photos` and puts `writes` in the outbox, as the app does before it shows success. */
  recordWrites: (
    writes: OutboxWrite[],
    photos: Map<string, Buffer>,
    checks: CheckRecord[],
  ) => Promise<void>;
  /** Flushes once, and returns the number of items that remain and were not refused. */
  flushOutbox: () => Promise<number>;
  stopPhone: () => void;
}

function rethrowError(error: unknown): never {
  throw error;
}

/** A new officer's phone: the app without its screens, on storage that outlasts the app. */
export async function createSimulatedPhone(
  operator: TestOperator,
  getApiUrl: () => string,
  pickFault: FaultEffects["pickFault"],
): Promise<SimulatedPhone> {
  const officer = await operator.createUser();
  let token: string | null = officer.token;
  let app: { outbox: Outbox; controller: AbortController } | null = null;

  function killApp(): void {
    app?.controller.abort();
    app = null;
  }

  function handleUnauthenticated(): void {
    token = null;
    killApp();
  }

  const httpClient = createFaultyHttpClient(getApiUrl, {
    pickFault,
    killApp,
    // The server's time cannot skip, and a phone whose time did would report a changed clock.
    exceedTimeout: () => services.deviceClock.expireTimers(UPLOAD_TIMEOUT_MS),
    expireToken: async () => {
      const expiresAt = getTimestampFromNow(-DAY_MS);
      await operator.db.update(sessions, { expiresAt }, eq(sessions.userId, officer.id));
    },
  });
  const services = createFakeServices(httpClient);
  const appCore = { ...createAppCore(services), reportError: rethrowError };

  /** Starts the app if it was killed, and signs in again if the token has expired. */
  async function openApp(): Promise<Outbox> {
    if (app) return app.outbox;
    token ??= await createSession(operator.db, officer.id, "phone");
    const controller = new AbortController();
    const { outbox } = await openPhoneSession(
      appCore,
      { operator, user: officer },
      { token, signal: controller.signal, onUnauthenticated: handleUnauthenticated },
    );
    app = { outbox, controller };
    return outbox;
  }

  return {
    recordWrites: async (writes, photos, checks) => {
      const outbox = await openApp();
      for (const [id, content] of photos) {
        services.photoFiles.files.set(getPhotoPath(officer.id, id), content);
      }
      await Promise.all([outbox.enqueueRecords(checkEntity, checks), outbox.enqueueWrites(writes)]);
    },
    flushOutbox: async () => {
      const outbox = await openApp();
      await outbox.flushOutbox();
      const { items, batches } = outbox.getState();
      return items.filter((item) => item.refusalCode === null).length + batches.length;
    },
    stopPhone: () => {
      killApp();
      services.deviceClock.stopClock();
    },
  };
}
