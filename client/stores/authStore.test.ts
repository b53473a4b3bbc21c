import { range } from "es-toolkit";

import { getProfileEndpoint } from "@shared/schemas/auth";
import { createChargeEndpoint, listChargesEndpoint } from "@shared/schemas/charges";
import { buildCharge, buildUser } from "@test/factories/entities";
import { issueTestCharge } from "@test/factories/issuedCharge";
import { createFakeApiDevice } from "@test/support/testDevice";
import { getSession, startTestRuntime } from "@test/support/testRuntime";
import { waitUntil } from "@test/support/waitUntil";

async function signIn(runtime, api) {
  const { email } = api.data.user;
  await runtime.auth.requestSignInCode(email);
  await runtime.auth.signIn({ email, code: api.data.signInCode });
  await getSession(runtime).syncNow();
  return getSession(runtime);
}

async function expireTokenWithPendingCharges(chargeCount) {
  const { api, services } = createFakeApiDevice();
  const runtime = await startTestRuntime(services);
  const session = getSession(runtime);
  api.setFault(createChargeEndpoint, { type: "unreachable" });
  await Promise.all(range(chargeCount).map(() => issueTestCharge(session)));

  api.setFault(getProfileEndpoint, { type: "errorResponse", status: 401, code: "unauthenticated" });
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

  it("keeps the stored session when the keychain cannot be read", async () => {
    const { services } = createFakeApiDevice();
    jest.spyOn(services.tokenStorage, "readToken").mockRejectedValueOnce(new Error("Locked"));
    jest.spyOn(console, "warn").mockReturnValueOnce();

    const firstStatus = (await startTestRuntime(services)).auth.getState().status;
    const secondStatus = (await startTestRuntime(services)).auth.getState().status;

    expect([firstStatus, secondStatus]).toEqual(["startFailed", "signedIn"]);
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

    await signIn(runtime, api);

    expect(api.data.charges.filter((charge) => charge.photos.length === 1)).toHaveLength(40);
  });

  it("does not let another user see or send the pending charges", async () => {
    const { api, runtime } = await expireTokenWithPendingCharges(1);
    api.data.user = buildUser();

    const session = await signIn(runtime, api);

    expect(session.outbox.getState().items).toEqual([]);
    expect(api.data.charges).toEqual([]);
  });
});

describe("signOut", () => {
  it("erases the user's token, stored data and photos", async () => {
    const { services } = createFakeApiDevice();
    const runtime = await startTestRuntime(services);
    await issueTestCharge(getSession(runtime));

    await runtime.auth.signOut();

    expect(services.tokenStorage.token).toBeNull();
    expect(await services.storage.listKeys()).not.toContainEqual(
      expect.stringMatching(/^user:|profile/),
    );
    expect(services.photoFiles.files.size).toBe(0);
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

    const session = await signIn(runtime, api);
    sendResponse();
    await session.syncNow();

    expect(session.charges.getState().items).toEqual([]);
  });
});
