import { eq } from "drizzle-orm";

import { DAY_MS, HOUR_MS } from "@shared/rules/time";
import {
  listPaymentSessionsEndpoint,
  listPermitsEndpoint,
  listViolationCodesEndpoint,
  listWhitelistEntriesEndpoint,
  listZonesEndpoint,
} from "@shared/schemas/cachedLists";
import {
  buildPaymentSession,
  buildPermit,
  buildWhitelistEntry,
  getTimestampFromNow,
} from "@test/factories/entities";
import { createTestOperator } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";

import { PAGE_SIZE } from "./lists";
import { encodeCursor } from "../../../db/pagination";
import {
  paymentSessions,
  permits,
  whitelistEntries,
  zoneAssignments,
  zones,
} from "../../../db/schema";

const server = setUpTestServer();
const NO_CHANGES = { items: [], deletedIds: [], isReset: false };

async function fetchPage(user, endpoint, cursor?: string) {
  return (await user.callEndpoint(endpoint, { query: { cursor } })).body;
}

function editCursor(cursor: string, changes: object): string {
  return encodeCursor({ ...JSON.parse(Buffer.from(cursor, "base64url").toString()), ...changes });
}

function buildTwoPagesOfPermits(zone) {
  return Array.from({ length: PAGE_SIZE + 1 }, () => buildPermit({ zoneIds: [zone.id] }));
}

describe("a complete download", () => {
  it("lists only an officer's assigned zones", async () => {
    const { officer, zone } = await createTestOperator(server);

    const page = await fetchPage(officer, listZonesEndpoint);

    expect(page).toMatchObject({ items: [zone], isReset: true, hasMore: false });
  });

  it("lists every zone of a supervisor's operator", async () => {
    const { supervisor } = await createTestOperator(server);

    expect((await fetchPage(supervisor, listZonesEndpoint)).items).toHaveLength(2);
  });

  it("lists the operator's violation codes", async () => {
    const { officer, violationCode } = await createTestOperator(server);

    expect((await fetchPage(officer, listViolationCodesEndpoint)).items).toEqual([violationCode]);
  });

  it("lists only the whitelist entries in the officer's zones", async () => {
    const { officer, zone, otherZone, db } = await createTestOperator(server);
    const entry = buildWhitelistEntry({ zoneIds: [zone.id] });
    await db.insert(whitelistEntries, [entry, buildWhitelistEntry({ zoneIds: [otherZone.id] })]);

    const page = await fetchPage(officer, listWhitelistEntriesEndpoint);

    expect(page).toMatchObject({ items: [entry], deletedIds: [] });
  });

  it("is empty for an officer without zones", async () => {
    const { createUser, zone, db } = await createTestOperator(server);
    await db.insert(permits, buildPermit({ zoneIds: [zone.id] }));

    const page = await fetchPage(await createUser({ zoneIds: [] }), listPermitsEndpoint);

    expect(page).toMatchObject({ items: [], deletedIds: [] });
  });

  it("omits payments that ended more than 24 hours ago", async () => {
    const { officer, zone, db } = await createTestOperator(server);
    const [recentPayment, oldPayment] = [-23, -25].map((hours) =>
      buildPaymentSession({
        zoneId: zone.id,
        startedAt: getTimestampFromNow(-2 * DAY_MS),
        paidUntil: getTimestampFromNow(hours * HOUR_MS),
      }),
    );
    await db.insert(paymentSessions, [recentPayment, oldPayment]);

    expect((await fetchPage(officer, listPaymentSessionsEndpoint)).items).toEqual([recentPayment]);
  });

  it("pages through the rows of one transaction", async () => {
    const { officer, zone, db } = await createTestOperator(server);
    await db.insert(permits, buildTwoPagesOfPermits(zone));

    const firstPage = await fetchPage(officer, listPermitsEndpoint);
    const secondPage = await fetchPage(officer, listPermitsEndpoint, firstPage.cursor);

    const ids = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
    expect(new Set(ids).size).toBe(PAGE_SIZE + 1);
    expect(secondPage).toMatchObject({ isReset: false, hasMore: false });
  });

  it("removes a row that is archived after its page was sent", async () => {
    const { officer, zone, db } = await createTestOperator(server);
    await db.insert(permits, buildTwoPagesOfPermits(zone));
    const { items, cursor } = await fetchPage(officer, listPermitsEndpoint);
    await db.update(permits, { archivedAt: getTimestampFromNow(0) }, eq(permits.id, items[0].id));

    const secondPage = await fetchPage(officer, listPermitsEndpoint, cursor);

    expect(secondPage.deletedIds).toEqual([items[0].id]);
  });
});

describe("a refresh", () => {
  async function downloadPermit() {
    const operator = await createTestOperator(server);
    const permit = buildPermit({ zoneIds: [operator.zone.id] });
    await operator.db.insert(permits, permit);
    const { cursor } = await fetchPage(operator.officer, listPermitsEndpoint);
    return {
      ...operator,
      permit,
      cursor,
      updatePermit: (changes) => operator.db.update(permits, changes, eq(permits.id, permit.id)),
      fetchChanges: (fromCursor = cursor) =>
        fetchPage(operator.officer, listPermitsEndpoint, fromCursor),
    };
  }

  it("is empty when nothing changed", async () => {
    const { fetchChanges } = await downloadPermit();

    expect(await fetchChanges()).toMatchObject(NO_CHANGES);
  });

  it("returns an edited record", async () => {
    const { permit, updatePermit, fetchChanges } = await downloadPermit();
    await updatePermit({ type: "Visitor" });

    expect((await fetchChanges()).items).toEqual([{ ...permit, type: "Visitor" }]);
  });

  it("removes an archived zone", async () => {
    const { officer, zone, db } = await createTestOperator(server);
    const { cursor } = await fetchPage(officer, listZonesEndpoint);
    await db.update(zones, { archivedAt: getTimestampFromNow(0) }, eq(zones.id, zone.id));

    const page = await fetchPage(officer, listZonesEndpoint, cursor);

    expect(page).toMatchObject({ items: [], deletedIds: [zone.id] });
  });

  it("removes a permit that left the officer's zones and was then edited", async () => {
    const { permit, otherZone, updatePermit, fetchChanges } = await downloadPermit();
    await updatePermit({ zoneIds: [otherZone.id] });
    await updatePermit({ type: "Visitor" });

    expect(await fetchChanges()).toMatchObject({ items: [], deletedIds: [permit.id] });
  });

  it("removes a payment that left the officer's zones", async () => {
    const { officer, zone, otherZone, db } = await createTestOperator(server);
    const payment = buildPaymentSession({ zoneId: zone.id });
    await db.insert(paymentSessions, payment);
    const { cursor } = await fetchPage(officer, listPaymentSessionsEndpoint);
    await db.update(paymentSessions, { zoneId: otherZone.id }, eq(paymentSessions.id, payment.id));

    const page = await fetchPage(officer, listPaymentSessionsEndpoint, cursor);

    expect(page.deletedIds).toEqual([payment.id]);
  });

  it("does not carry the id of a payment in another zone", async () => {
    const { officer, otherZone, db } = await createTestOperator(server);
    const { cursor } = await fetchPage(officer, listPaymentSessionsEndpoint);
    await db.insert(paymentSessions, buildPaymentSession({ zoneId: otherZone.id }));

    expect(await fetchPage(officer, listPaymentSessionsEndpoint, cursor)).toMatchObject(NO_CHANGES);
  });

  it("returns a row whose transaction commits after a later one was sent", async () => {
    const { zone, db, fetchChanges } = await downloadPermit();
    const latePermit = buildPermit({ zoneIds: [zone.id] });
    const pageBeforeCommit = await db.runTransaction(async (transaction) => {
      await transaction.insert(permits, latePermit);
      await db.insert(permits, buildPermit({ zoneIds: [zone.id] }));
      return fetchChanges();
    });

    const pageAfterCommit = await fetchChanges(pageBeforeCommit.cursor);

    expect(pageAfterCommit.items).toEqual([latePermit]);
  });

  it("starts again when the officer's zones change", async () => {
    const { officer, otherZone, permit, db, fetchChanges } = await downloadPermit();
    await db.insert(zoneAssignments, { userId: officer.id, zoneId: otherZone.id });

    expect(await fetchChanges()).toMatchObject({ items: [permit], isReset: true });
  });

  it("starts again when the database is older than the cursor", async () => {
    const { permit, cursor, fetchChanges } = await downloadPermit();
    const previousSnapshot = { nextXid: Number.MAX_SAFE_INTEGER, runningXids: [] };

    const page = await fetchChanges(editCursor(cursor, { previousSnapshot }));

    expect(page).toMatchObject({ items: [permit], isReset: true });
  });

  it("sends a restored row with a future transaction id only once", async () => {
    const { officer, zone, db } = await createTestOperator(server);
    const permit = buildPermit({ zoneIds: [zone.id] });
    await db.insert(permits, { ...permit, changeXid: Number.MAX_SAFE_INTEGER });

    const download = await fetchPage(officer, listPermitsEndpoint);
    const refresh = await fetchPage(officer, listPermitsEndpoint, download.cursor);

    expect([download.items, refresh.items]).toEqual([[permit], []]);
  });

  it.each([
    ["text that is not a cursor", () => "not-a-cursor"],
    [
      "a negative id",
      (cursor) => editCursor(cursor, { previousSnapshot: { nextXid: -1, runningXids: [] } }),
    ],
    [
      "an id beyond bigint",
      (cursor) => editCursor(cursor, { previousSnapshot: { nextXid: 1, runningXids: [1e30] } }),
    ],
  ])("returns 400 for %s", async (_description, corruptCursor) => {
    const { officer, cursor } = await downloadPermit();

    const response = await officer.callEndpoint(listPermitsEndpoint, {
      query: { cursor: corruptCursor(cursor) },
    });

    expect(response).toMatchObject({
      status: 400,
      error: { fields: { cursor: expect.any(String) } },
    });
  });
});
