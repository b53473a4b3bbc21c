import { savePicture } from "@/lib/photos/photoFiles";
import { MINUTE_MS } from "@shared/rules/time";
import { TEST_PLATE } from "@test/factories/entities";
import { issueTestCharge } from "@test/factories/issuedCharge";
import { createFakeApiDevice } from "@test/support/testDevice";
import { startTestSession } from "@test/support/testRuntime";
import { waitUntil } from "@test/support/waitUntil";

import { DUE_NOTIFICATION_PREFIX } from "./dueNotifications";

async function startObserving() {
  const { api, services } = createFakeApiDevice();
  const { zone, violationCode } = api.data;
  violationCode.observationMinutes = 5;
  const session = await startTestSession(services);
  await session.shift.startShift();
  const subject = { plate: TEST_PLATE, zoneId: zone.id, violationCodeId: violationCode.id };
  await session.observations.startObservation(subject);
  await session.outbox.flushOutbox();
  const listItems = () => session.observations.getState().items;
  return { api, services, session, subject, listItems, observation: listItems()[0] };
}

describe("an observation", () => {
  it("ends when its vehicle is marked gone offline", async () => {
    const { services, session, observation, listItems } = await startObserving();
    services.connectivity.setOnline(false);

    await session.observations.markGone(observation);

    expect(listItems()).toEqual([]);
  });

  it("returns on Undo", async () => {
    const { session, observation, listItems } = await startObserving();
    await session.observations.markGone(observation);

    session.toasts.pressAction(0);

    await waitUntil(() => expect(listItems()).toEqual([observation]));
  });

  it("ends with an unsent charge under its code", async () => {
    const { services, session, subject, listItems } = await startObserving();
    services.connectivity.setOnline(false);

    await issueTestCharge(session, { ...subject, issuedAt: session.clock.getTimestamp() });

    expect(listItems()).toEqual([]);
  });

  it("is replaced when the vehicle has moved", async () => {
    const { session, observation, listItems } = await startObserving();

    await session.observations.restartObservation(observation);

    expect(listItems()).toHaveLength(1);
    expect(listItems()[0].id).not.toBe(observation.id);
  });

  it("keeps the photos of its draft when another vehicle is charged", async () => {
    const { api, session, observation } = await startObserving();
    const photo = await savePicture(session, {
      uri: "file:///cache/picture.jpg",
      takenAt: observation.startedAt,
    });
    await session.draft.startDraft({
      plate: TEST_PLATE,
      observationId: observation.id,
      photos: [photo],
    });

    await session.draft.startDraft({ plate: "OT11HER" });

    await waitUntil(() => expect(api.data.observations[0].photos).toEqual([photo]));
  });
});

describe("the notification of an observation", () => {
  it("is scheduled for the time at which it is due", async () => {
    const { services } = await startObserving();

    const [{ title, delayMs }] = services.notifications.shownNotifications;

    expect(title).toBe(`Time is up for ${TEST_PLATE}`);
    expect(delayMs / MINUTE_MS).toBeCloseTo(5, 1);
  });

  it("is cancelled when the vehicle has gone", async () => {
    const { services, session, observation } = await startObserving();

    await session.observations.markGone(observation);

    await waitUntil(() =>
      expect(services.notifications.dismissedIds).toContain(
        DUE_NOTIFICATION_PREFIX + observation.id,
      ),
    );
  });
});
