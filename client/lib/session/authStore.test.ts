import { eq } from "drizzle-orm";
import { range } from "es-toolkit";

import { users } from "@server/db/schema";
import { DAY_MS } from "@shared/rules/time";
import { createChargeEndpoint, listChargesEndpoint } from "@shared/schemas/charges";
import { createShiftEventEndpoint } from "@shared/schemas/shifts";
import { getChangedListsEndpoint } from "@shared/schemas/sync";
import { buildCharge, buildUser } from "@test/factories/entities";
import { issueTestCharge } from "@test/factories/issuedCharge";
import { createTestOperator } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";
import { createFakeApiDevice, createRealApiDevice } from "@test/support/testDevice";
import {
  getSession,
  signInToFakeApi,
  startTestRuntime,
  startTestSession,
} from "@test/support/testRuntime";
import { waitUntil } from "@test/support/waitUntil";

const UNAUTHENTICATED = { type: "errorResponse", status: 401, code: "unauthenticated" };

async function expireTokenWithPendingCharges(chargeCount) {
  const { api, services } = createFakeApiDevice();
  const runtime = await startTestRuntime(services);
  const session = getSession(runtime);
  api.setFault(createChargeEndpoint, { type: "unreachable" });
  await Promise.all(range(chargeCount).map(() => issueTestCharge(session)));

  api.setFault(getChangedListsEndpoint, UNAUTHENTICATED);
  await session.syncNow();
  await waitUntil(() => expect(runtime.auth.getState().status).toBe("signedOut"));
  api.clearFaults();
  return { api, runtime };
}

describe("start-up", () => {
  it("restores the session without a network", async () => {
    const { api, services } = createFakeApiDevice();
    services.connectivity.setOnline(false);

    const runtime = await startTestRuntime(services);

    expect(getSession(runtime).userId).toBe(api.data.user.id);
  });
});

describe("a keychain that cannot be read at start-up", () => {
  async function startOnLockedPhone() {
    const { services } = createFakeApiDevice();
    vi.spyOn(services.tokenStorage, "readToken").mockRejectedValueOnce(new Error("Locked"));
    vi.spyOn(console, "warn").mockReturnValueOnce();
    return { services, runtime: await startTestRuntime(services) };
  }

  it("does not sign the user out", async () => {
    const { runtime } = await startOnLockedPhone();

    expect(runtime.auth.getState().status).toBe("startFailed");
  });

  it("is read again when the app enters the foreground", async () => {
    const { services, runtime } = await startOnLockedPhone();

    await services.appLifecycle.enterForeground();

    await waitUntil(() => expect(runtime.auth.getState().status).toBe("signedIn"));
  });
});

describe("a forgotten shift whose token has expired", () => {
  async function restartNextDay() {
    const { api, services } = createFakeApiDevice();
    const { shift, outbox } = await startTestSession(services);
    await shift.startShift();
    await outbox.flushOutbox();
    services.deviceClock.cancelTimers();
    services.deviceClock.advanceTime(DAY_MS);
    api.setFault(createShiftEventEndpoint, UNAUTHENTICATED);

    const runtime = await startTestRuntime(services);
    await waitUntil(() => expect(services.tokenStorage.token).toBeNull());
    api.clearFaults();
    return { api, runtime };
  }

  it("returns to sign-in", async () => {
    const { runtime } = await restartNextDay();

    await waitUntil(() => expect(runtime.auth.getState().status).toBe("signedOut"));
  });

  it("has its end sent after the next sign-in", async () => {
    const { api, runtime } = await restartNextDay();

    await signInToFakeApi(runtime, api);

    expect(api.data.shiftEvents).toMatchObject([{ type: "shift_start" }, { type: "shift_end" }]);
  });
});

describe("an expired token", () => {
  it("returns to sign-in, which reports the unsynced work", async () => {
    const { runtime } = await expireTokenWithPendingCharges(1);

    expect(runtime.auth.getState()).toMatchObject({
      hasSessionExpired: true,
      hasUnsyncedItems: true,
    });
  });

  it("keeps 40 pending charges, which sync when the same user signs in", async () => {
    const { api, runtime } = await expireTokenWithPendingCharges(40);

    await signInToFakeApi(runtime, api);

    expect(api.data.charges.filter((charge) => charge.photos.length === 1)).toHaveLength(40);
  });

  it("does not let another user see or send the pending charges", async () => {
    const { api, runtime } = await expireTokenWithPendingCharges(1);
    api.data.user = buildUser();

    const session = await signInToFakeApi(runtime, api);

    expect(session.outbox.getState().items).toEqual([]);
    expect(api.data.charges).toEqual([]);
  });
});

describe("a deactivated user", () => {
  const server = setUpTestServer();

  it("keeps a pending charge, which syncs after reactivation", async () => {
    const operator = await createTestOperator(server);
    const { id, email } = operator.officer;
    const runtime = await startTestRuntime(createRealApiDevice(server, operator, operator.officer));
    await getSession(runtime).syncNow();
    await operator.db.update(users, { active: false }, eq(users.id, id));
    const notice = await issueTestCharge(getSession(runtime), operator.buildNotice());
    await waitUntil(() => expect(runtime.auth.getState().status).toBe("signedOut"));
    await operator.db.update(users, { active: true }, eq(users.id, id));

    await runtime.auth.requestSignInCode(email);
    await runtime.auth.signIn({ email, code: server.mailer.findLastEmail(email).highlight });
    await getSession(runtime).syncNow();

    const { body } = await operator.officer.callEndpoint(listChargesEndpoint, { query: {} });
    expect(body.items).toMatchObject([{ id: notice.id, photos: [{ id: notice.photoIds[0] }] }]);
  });
});

describe("signOut", () => {
  it("erases the user's token, stored data and photos", async () => {
    const { services } = createFakeApiDevice();
    const runtime = await startTestRuntime(services);
    await issueTestCharge(getSession(runtime));

    await runtime.auth.signOut({ deletesUnsyncedWork: true });

    expect(services.tokenStorage.token).toBeNull();
    expect(await services.storage.listKeys()).not.toContainEqual(
      expect.stringMatching(/^user:|profile/),
    );
    expect(services.photoFiles.files.size).toBe(0);
  });

  it("returns to sign-in although the photos cannot be deleted", async () => {
    const { services } = createFakeApiDevice();
    const runtime = await startTestRuntime(services);
    vi.spyOn(services.photoFiles, "deleteDirectory").mockRejectedValueOnce(new Error("EIO"));
    vi.spyOn(console, "warn").mockReturnValueOnce();

    await runtime.auth.signOut();

    expect(runtime.auth.getState().status).toBe("signedOut");
  });

  it("keeps the late response to the previous user's request from the next user", async () => {
    const { api, services } = createFakeApiDevice();
    let sendResponse;
    api.data.charges.push(buildCharge());
    api.setFault(listChargesEndpoint, {
      type: "delay",
      until: new Promise((resolve) => (sendResponse = resolve)),
    });
    const runtime = await startTestRuntime(services);
    await waitUntil(() => expect(api.countRequests(listChargesEndpoint)).toBe(1));
    await runtime.auth.signOut();
    api.clearFaults();
    Object.assign(api.data, { user: buildUser(), charges: [] });

    const session = await signInToFakeApi(runtime, api);
    sendResponse();
    await session.syncNow();

    expect(session.charges.getState().items).toEqual([]);
  });
});
