import { randomUUID } from "node:crypto";

import { eq } from "drizzle-orm";

import { getPhotoDirectory } from "@/lib/photos/photoPaths";
import { charges } from "@server/db/schema";
import { DAY_MS } from "@shared/rules/time";
import { listChargesEndpoint } from "@shared/schemas/charges";
import { eraseVehicleDataEndpoint } from "@shared/schemas/console/dataRequests";
import { getTimestampFromNow } from "@test/factories/entities";
import { issueTestCharge } from "@test/factories/issuedCharge";
import { createTestOperator } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";
import { createRealApiDevice } from "@test/support/testDevice";
import { startTestSession } from "@test/support/testRuntime";
import { waitUntil } from "@test/support/waitUntil";

import { LOST_CANCELLATION_REASON } from "./resendMissingRecords";

const CHARGE_TABLES = ["activity_events", "reviews", "charge_prints", "charge_photos", "charges"];

const server = setUpTestServer();

async function syncNewCharge(overrides = {}) {
  const operator = await createTestOperator(server);
  const services = createRealApiDevice(server, operator, operator.officer);
  const session = await startTestSession(services);
  const notice = await issueTestCharge(session, operator.buildNotice(overrides));
  await session.outbox.flushOutbox();

  /** Leaves the database as a dump from before these rows would. */
  async function deleteRows(tableNames = CHARGE_TABLES) {
    for (const name of tableNames) {
      await server.database.$client.query(`delete from ${name} where operator_id = $1`, [
        operator.id,
      ]);
    }
  }

  async function listServerChargesAfterSync(phone = session) {
    await phone.charges.downloadItems();
    await phone.outbox.flushOutbox();
    return (await operator.officer.callEndpoint(listChargesEndpoint, { query: {} })).body.items;
  }

  return { operator, services, session, notice, deleteRows, listServerChargesAfterSync };
}

describe("after the database is restored from an older dump", () => {
  it("a restarted phone sends a 6-day-old charge and its photo again", async () => {
    const issuedAt = getTimestampFromNow(-6 * DAY_MS);
    const { services, notice, deleteRows, listServerChargesAfterSync } = await syncNewCharge({
      issuedAt,
    });
    await deleteRows();

    const session = await startTestSession(services);

    expect(await listServerChargesAfterSync(session)).toMatchObject([
      { id: notice.id, issuedAt, photos: [{ id: notice.photoIds[0] }] },
    ]);
  });

  it("sends a charge whose flag and observation were lost with it", async () => {
    const sources = { queueItemId: randomUUID(), observationId: randomUUID() };
    const { deleteRows, listServerChargesAfterSync } = await syncNewCharge(sources);

    await deleteRows();

    expect(await listServerChargesAfterSync()).toHaveLength(1);
  });

  it("sends a missing photo of a charge that the dump has", async () => {
    const { notice, deleteRows, listServerChargesAfterSync } = await syncNewCharge();

    await deleteRows(["charge_photos"]);

    expect(await listServerChargesAfterSync()).toMatchObject([
      { photos: [{ id: notice.photoIds[0] }] },
    ]);
  });

  it("sends the charge's print and void request again", async () => {
    const { session, notice, deleteRows, listServerChargesAfterSync } = await syncNewCharge();
    await session.charges.recordPrint(notice.id);
    await session.charges.requestVoid(notice.id, "Wrong plate");
    await session.outbox.flushOutbox();

    await deleteRows();

    expect(await listServerChargesAfterSync()).toMatchObject([
      { printCount: 1, reviews: [{ detail: "Wrong plate" }] },
    ]);
  });

  it("asks a supervisor to void a charge that had been cancelled", async () => {
    const { operator, session, notice, deleteRows, listServerChargesAfterSync } =
      await syncNewCharge();
    await operator.db.update(charges, { status: "cancelled" }, eq(charges.id, notice.id));
    await session.charges.downloadItems();

    await deleteRows();

    expect(await listServerChargesAfterSync()).toMatchObject([
      { reviews: [{ status: "open", detail: LOST_CANCELLATION_REASON }] },
    ]);
  });

  it("queues no photo on a second phone, which lacks the file", async () => {
    const { operator, deleteRows, listServerChargesAfterSync } = await syncNewCharge();
    const secondPhone = await startTestSession(
      createRealApiDevice(server, operator, operator.officer),
    );
    await deleteRows();

    await listServerChargesAfterSync(secondPhone);

    expect(secondPhone.outbox.getState().items).toEqual([]);
  });

  it("does not send a charge that is older than 7 days", async () => {
    const issuedAt = getTimestampFromNow(-8 * DAY_MS);
    const { deleteRows, listServerChargesAfterSync } = await syncNewCharge({ issuedAt });

    await deleteRows();

    expect(await listServerChargesAfterSync()).toEqual([]);
  });
});

describe("after the office erases the plate", () => {
  async function syncErasedCharge() {
    const phone = await syncNewCharge();
    await phone.operator.administrator.callEndpoint(eraseVehicleDataEndpoint, {
      params: phone.notice,
    });
    return phone;
  }

  it("the phone drops the charge and sends nothing again", async () => {
    const { session, listServerChargesAfterSync } = await syncErasedCharge();

    expect(await listServerChargesAfterSync()).toMatchObject([{ plate: "ERASED", photos: [] }]);
    expect(session.charges.getState().items).toEqual([]);
  });

  it("the phone deletes the photo file", async () => {
    const { services, session, listServerChargesAfterSync } = await syncErasedCharge();
    await listServerChargesAfterSync();

    await waitUntil(async () =>
      expect(await services.photoFiles.listPhotos(getPhotoDirectory(session.userId))).toEqual([]),
    );
  });

  it("a queued note leaves the outbox", async () => {
    const { session, notice } = await syncErasedCharge();
    await session.charges.addNote(notice.id, "The driver returned.");
    await session.outbox.flushOutbox();

    expect(session.outbox.getState().items).toEqual([]);
  });
});
