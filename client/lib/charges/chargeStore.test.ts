import type { Session } from "@/lib/session/session";
import { DAY_MS } from "@shared/rules/time";
import { uploadPhotoEndpoint } from "@shared/schemas/chargePhotos";
import type { ChargeNotice } from "@shared/schemas/charges";
import { buildCharge, getTimestampFromNow } from "@test/factories/entities";
import { issueTestCharge } from "@test/factories/issuedCharge";
import { createFakeApiDevice } from "@test/support/testDevice";
import { startTestSession } from "@test/support/testRuntime";

async function issueAndSendCharge(session: Session, overrides = {}): Promise<ChargeNotice> {
  const notice = await issueTestCharge(session, overrides);
  await session.outbox.flushOutbox();
  return notice;
}

describe("the recent charges", () => {
  it("gain a confirmed charge and its photo without a refresh", async () => {
    const session = await startTestSession(createFakeApiDevice().services);

    const { id, photoIds } = await issueAndSendCharge(session);

    expect(session.charges.getState().items).toMatchObject([{ id, photos: [{ id: photoIds[0] }] }]);
  });

  it("gain a confirmed print without a refresh", async () => {
    const session = await startTestSession(createFakeApiDevice().services);
    const notice = await issueAndSendCharge(session);

    await session.charges.recordPrint(notice.id);
    await session.outbox.flushOutbox();

    expect(session.charges.getState().items).toMatchObject([{ printCount: 1 }]);
  });

  it("gain the review of a confirmed void request without a refresh", async () => {
    const session = await startTestSession(createFakeApiDevice().services);
    const notice = await issueAndSendCharge(session);

    await session.charges.requestVoid(notice.id, "Wrong plate");
    await session.outbox.flushOutbox();

    expect(session.charges.getState().items).toMatchObject([
      { reviews: [{ detail: "Wrong plate" }] },
    ]);
  });

  it("are available after a restart without a network", async () => {
    const { api, services } = createFakeApiDevice();
    api.data.charges.push(buildCharge());
    await startTestSession(services);
    services.connectivity.setOnline(false);

    const { charges } = await startTestSession(services);

    expect(charges.getState().items).toEqual(api.data.charges);
  });

  it("end with the first page that has a charge older than 7 days", async () => {
    const { api, services } = createFakeApiDevice();
    const issuedAt = getTimestampFromNow(-8 * DAY_MS);
    api.data.charges.push(...Array.from({ length: 60 }, () => buildCharge({ issuedAt })));

    const { charges } = await startTestSession(services);

    expect(charges.getState().items).toHaveLength(50);
  });
});

describe("a photo file", () => {
  it("is kept after its upload while the charge is recent", async () => {
    const { services } = createFakeApiDevice();

    await issueAndSendCharge(await startTestSession(services));

    expect(services.photoFiles.files.size).toBe(1);
  });

  it("is deleted when the charge is no longer recent", async () => {
    const { api, services } = createFakeApiDevice();
    const session = await startTestSession(services);
    await issueAndSendCharge(session, { issuedAt: getTimestampFromNow(-8 * DAY_MS) });
    api.data.charges = [];

    await session.charges.refreshItems();

    expect(services.photoFiles.files.size).toBe(0);
  });

  it("is kept until its upload even when the charge is no longer recent", async () => {
    const { api, services } = createFakeApiDevice();
    api.setFault(uploadPhotoEndpoint, { type: "unreachable" });
    const session = await startTestSession(services);
    await issueAndSendCharge(session, { issuedAt: getTimestampFromNow(-8 * DAY_MS) });
    api.data.charges = [];

    await session.charges.refreshItems();

    expect(services.photoFiles.files.size).toBe(1);
  });
});
