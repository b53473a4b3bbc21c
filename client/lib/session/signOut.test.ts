import { printCharge } from "@/lib/printer/printJobs";
import { createChargeEndpoint } from "@shared/schemas/charges";
import { createLocationsEndpoint } from "@shared/schemas/locations";
import { createShiftEventEndpoint } from "@shared/schemas/shifts";
import { buildCharge, buildPermit, buildUser, TEST_PLATE } from "@test/factories/entities";
import { issueTestCharge } from "@test/factories/issuedCharge";
import { pairFakePrinter } from "@test/factories/printing";
import { createFakeApiDevice } from "@test/support/testDevice";
import { getSession, signInToFakeApi, startTestRuntime } from "@test/support/testRuntime";
import { waitUntil } from "@test/support/waitUntil";

import { endShiftAndSignOut } from "./signOut";
import { listUnsyncedWork } from "./unsyncedWork";

async function startShift({ api, services } = createFakeApiDevice()) {
  const runtime = await startTestRuntime(services);
  const session = getSession(runtime);
  await session.shift.startShift();
  await session.syncNow();
  const signOut = (options) => endShiftAndSignOut(session, runtime.auth, options);
  function signIn() {
    api.clearFaults();
    return signInToFakeApi(runtime, api);
  }
  return { api, services, runtime, session, signOut, signIn };
}

describe("signing out with an unsent charge", () => {
  async function issueUnsentCharge(device) {
    const phone = await startShift(device);
    phone.api.setFault(createChargeEndpoint, { type: "unreachable" });
    await issueTestCharge(phone.session);
    return phone;
  }

  it("keeps the charge and its photo while another user signs in and out", async () => {
    const { api, runtime, signOut, signIn } = await issueUnsentCharge();
    const { user } = api.data;
    await signOut();
    api.data.user = buildUser();
    await endShiftAndSignOut(await signIn(), runtime.auth, { deletesUnsyncedWork: true });
    api.data.user = user;

    await signIn();

    expect(api.data.charges).toMatchObject([{ agentId: user.id, photos: [{}] }]);
  });

  it("removes the cached permits", async () => {
    const device = createFakeApiDevice();
    device.api.data.permits.push(buildPermit({ plate: "MT70WFA" }));
    const { services, signOut } = await issueUnsentCharge(device);

    await signOut();

    expect([...services.storage.values.values()].join()).not.toContain("MT70WFA");
  });

  it("downloads the permits again at the next sign-in", async () => {
    const device = createFakeApiDevice();
    device.api.data.permits.push(buildPermit());
    const { signOut, signIn } = await issueUnsentCharge(device);
    await signOut();

    const { referenceCache } = await signIn();

    expect(await referenceCache.listRecords("permits")).toHaveLength(1);
  });

  it("deletes the charge with deletesUnsyncedWork", async () => {
    const { api, signOut, signIn } = await issueUnsentCharge();

    await signOut({ deletesUnsyncedWork: true });
    await signIn();

    expect(api.data.charges).toEqual([]);
  });
});

describe("signing out with an unsent route", () => {
  async function signOutWithUnsentFix() {
    const phone = await startShift();
    await waitUntil(() => expect(phone.services.location.hasBackgroundUpdates).toBe(true));
    phone.api.setFault(createLocationsEndpoint, { type: "unreachable" });
    await phone.services.location.emitFix();
    await phone.signOut();
    return phone;
  }

  it("reports unsynced work at sign-in", async () => {
    const { runtime } = await signOutWithUnsentFix();

    expect(runtime.auth.getState()).toMatchObject({ status: "signedOut", hasUnsyncedItems: true });
  });

  it("sends the route after the next sign-in", async () => {
    const { api, signIn } = await signOutWithUnsentFix();

    await signIn();

    expect(api.data.locations).toHaveLength(1);
  });
});

describe("endShiftAndSignOut", () => {
  it("keeps a shift end that it could not send", async () => {
    const { api, signOut, signIn } = await startShift();
    api.setFault(createShiftEventEndpoint, { type: "unreachable" });

    await signOut();
    await signIn();

    expect(api.data.shiftEvents.at(-1).type).toBe("shift_end");
  });

  it("keeps an unfinished charge", async () => {
    const { session, signOut, signIn } = await startShift();
    await session.draft.startDraft({ plate: TEST_PLATE, make: "Ford" });
    await session.draft.saveDraft(session.draft.getState().draft);

    await signOut();

    expect((await signIn()).draft.getState().draft).toMatchObject({ make: "Ford" });
  });

  it("erases the user's storage when everything has synced", async () => {
    const { services, signOut } = await startShift();

    await signOut();

    expect(await services.storage.listKeys()).not.toContainEqual(expect.stringMatching(/^user:/));
  });

  it("keeps the user signed in while a ticket is printing", async () => {
    const device = createFakeApiDevice();
    pairFakePrinter(device.services);
    device.services.printer.printOutcome = new Promise(() => {});
    const { runtime, session, signOut } = await startShift(device);
    void printCharge(session, buildCharge());

    await signOut();

    expect(runtime.auth.getState().status).toBe("signedIn");
  });
});

it("lists unsent charges as one kind of work, with their first plates", async () => {
  const { services, session } = await startShift();
  services.connectivity.setOnline(false);

  for (const plate of ["AA11", "BB22", "CC33", "DD44"]) await issueTestCharge(session, { plate });

  expect(listUnsyncedWork(session.outbox.getState(), null)).toEqual([
    { title: "Charge", count: 4, detail: "AA11, BB22, CC33 and 1 more" },
  ]);
});
