import { randomUUID } from "node:crypto";

import type { Session } from "@/lib/session/session";
import { observations, violationCodes } from "@server/db/schema";
import { getFlag } from "@server/features/queue/queries";
import { DAY_MS, MINUTE_MS } from "@shared/rules/time";
import { flagEndpoints } from "@shared/schemas/console/flags";
import { violationCodeEndpoints } from "@shared/schemas/console/violationCodes";
import { endObservationEndpoint } from "@shared/schemas/observations";
import { resolveFlagEndpoint } from "@shared/schemas/queue";
import { getTimestampFromNow, TEST_PLATE, ZONE_CENTRE } from "@test/factories/entities";
import { buildDraft, buildFix, buildObservation } from "@test/factories/issuing";
import { buildResolution, createFlag } from "@test/factories/queue";
import { createTestOperator, type TestOperator } from "@test/factories/testOperator";
import type { FakeServices } from "@test/fakes/fakeServices";
import { getReviewReasons } from "@test/support/chargeReviews";
import { setUpTestServer } from "@test/support/setUpTestServer";
import { createRealApiDevice } from "@test/support/testDevice";
import { startTestSession } from "@test/support/testRuntime";
import { waitUntil } from "@test/support/waitUntil";

import type { ChargeDraft } from "./chargeDraft";
import { issueDraft } from "./issueDraft";

const WARNING_REFUSAL = "there is a new warning";

const server = setUpTestServer();

let operator: TestOperator;
let services: FakeServices;
let session: Session;
let chargeId: string;

beforeEach(async () => {
  operator = await createTestOperator(server);
  services = createRealApiDevice(server, operator, operator.officer);
  chargeId = randomUUID();
});

async function startApp(): Promise<void> {
  session = await startTestSession(services);
}

/** Taps Issue for an unauthorised vehicle. The phone has no socket. */
function submitDraft(overrides: Partial<ChargeDraft> = {}): Promise<string | null> {
  const draft = buildDraft({
    id: chargeId,
    plate: TEST_PLATE,
    zoneId: operator.zone.id,
    make: "Ford",
    colour: "red",
    violationCodeId: operator.violationCode.id,
    photos: [{ id: randomUUID(), takenAt: getTimestampFromNow(0) }],
    ...overrides,
  });
  const recheckVehicle = async () => ({ verdict: "not_authorised", advisories: [] });
  return issueDraft(session, draft, { fix: buildFix(), recheckVehicle });
}

/** Reconnects, and waits until only photos remain to be sent. */
async function sendRecords(): Promise<void> {
  services.connectivity.setOnline(true);
  await session.syncNow();
  await waitUntil(() =>
    expect(session.outbox.getState().items.filter(({ entity }) => !entity.isUpload)).toEqual([]),
  );
}

describe("a charge from a flag", () => {
  async function createResolvedFlag(resolvedAt = getTimestampFromNow(0)): Promise<string> {
    const flag = await createFlag(operator);
    await startApp();
    const body = buildResolution({ outcome: "authorised", resolvedAt });
    await operator.supervisor.callEndpoint(resolveFlagEndpoint, { params: flag, body });
    return flag.id;
  }

  it.each([
    ["just now", 0],
    ["two days ago", -2 * DAY_MS],
  ])("is stopped when a colleague resolved the flag %s", async (_description, offsetMs) => {
    const queueItemId = await createResolvedFlag(getTimestampFromNow(offsetMs));

    expect(await submitDraft({ queueItemId })).toBe(WARNING_REFUSAL);
    expect(session.charges.getState().items).toEqual([]);
  });

  it("is stopped when the office withdrew the flag", async () => {
    const flag = await createFlag(operator);
    await startApp();
    await operator.administrator.callEndpoint(flagEndpoints.archive, { params: flag });

    expect(await submitDraft({ queueItemId: flag.id })).toBe(WARNING_REFUSAL);
  });

  it("gets a review when the officer accepts the warning", async () => {
    const queueItemId = await createResolvedFlag();

    await submitDraft({ queueItemId, acceptedReviewReasons: ["flag_resolved"] });
    await sendRecords();

    expect(await getReviewReasons(operator.db, chargeId)).toEqual(["flag_resolved"]);
  });

  it("gets a review when the phone was offline and could not warn", async () => {
    const queueItemId = await createResolvedFlag();
    services.connectivity.setOnline(false);

    await submitDraft({ queueItemId });
    await sendRecords();

    expect(await getReviewReasons(operator.db, chargeId)).toEqual(["flag_resolved"]);
  });
});

describe("an offline charge of a vehicle that was flagged meanwhile", () => {
  let flagId: string;
  beforeEach(async () => {
    await startApp();
    services.connectivity.setOnline(false);
    flagId = (await createFlag(operator)).id;
    await submitDraft();
  });

  it("resolves the flag", async () => {
    await sendRecords();

    expect(await getFlag(operator.db, flagId)).toMatchObject({ outcome: "charged", chargeId });
  });

  it("raises no alert when the open flag arrives before the charge is sent", async () => {
    const showNotification = vi.spyOn(services.notifications, "showNotification");

    session.queue.storeItems([await getFlag(operator.db, flagId)]);
    await sendRecords();

    expect(showNotification).not.toHaveBeenCalled();
  });
});

describe("a code that changed since the last sync", () => {
  beforeEach(startApp);

  it("stops the charge if it was archived", async () => {
    await operator.administrator.callEndpoint(violationCodeEndpoints.archive, {
      params: operator.violationCode,
    });

    expect(await submitDraft()).toBe(WARNING_REFUSAL);
  });

  it("gives the charge its new amount", async () => {
    await operator.administrator.callEndpoint(violationCodeEndpoints.update, {
      params: operator.violationCode,
      body: { amountMinor: 9000 },
    });

    await submitDraft();

    expect(session.charges.getState().items).toMatchObject([{ amountMinor: 9000 }]);
  });
});

describe("a code that needs 5 minutes of observation", () => {
  beforeEach(() => operator.db.update(violationCodes, { observationMinutes: 5 }, undefined));

  async function startObservation(): Promise<Partial<ChargeDraft>> {
    await session.observations.startObservation({
      plate: TEST_PLATE,
      region: "GB",
      zoneId: operator.zone.id,
      violationCodeId: operator.violationCode.id,
      ...ZONE_CENTRE,
    });
    const [{ id }] = session.observations.getState().items;
    return { observationId: id, confirmedObservationId: id };
  }

  it("is stopped when a colleague marked the vehicle as gone", async () => {
    const { db, supervisor, zone, violationCode } = operator;
    const { id, ...observation } = buildObservation({
      agentId: supervisor.id,
      zoneId: zone.id,
      violationCodeId: violationCode.id,
      startedAt: getTimestampFromNow(-10 * MINUTE_MS),
    });
    await db.insert(observations, { id, ...observation });
    await startApp();
    const body = { endedAt: getTimestampFromNow(0) };
    await supervisor.callEndpoint(endObservationEndpoint, { params: { id }, body });

    expect(await submitDraft({ observationId: id, confirmedObservationId: id })).toBe(
      WARNING_REFUSAL,
    );
  });

  // In both cases the wall clock advances and the monotonic clock does not.
  it.each([
    ["the phone slept", () => undefined],
    ["the app was closed", startApp],
  ])("counts the offline time for which %s", async (_description, resumeApp) => {
    await startApp();
    services.connectivity.setOnline(false);
    const observedFields = await startObservation();
    services.deviceClock.moveWallClock(6 * MINUTE_MS);
    await resumeApp();

    expect(await submitDraft(observedFields)).toBeNull();
  });

  it("is stopped when the clock was set forward while online", async () => {
    await startApp();
    const observedFields = await startObservation();
    await sendRecords();
    services.deviceClock.moveWallClock(6 * MINUTE_MS);

    expect(await submitDraft(observedFields)).toBe("the observation isn't complete");
  });

  describe("after the observation was started with the clock set back", () => {
    let observedFields: Partial<ChargeDraft>;
    beforeEach(async () => {
      await startApp();
      services.connectivity.setOnline(false);
      services.deviceClock.moveWallClock(-10 * MINUTE_MS);
      await startApp();
      observedFields = await startObservation();
      services.deviceClock.moveWallClock(10 * MINUTE_MS);
      await sendRecords();
    });

    it("is stopped", async () => {
      expect(await submitDraft(observedFields)).toBe(WARNING_REFUSAL);
    });

    it("gets a review when the officer accepts the warning", async () => {
      await submitDraft({ ...observedFields, acceptedReviewReasons: ["clock_changed"] });
      await sendRecords();

      expect(await getReviewReasons(operator.db, chargeId)).toEqual(["clock_changed"]);
    });
  });
});
