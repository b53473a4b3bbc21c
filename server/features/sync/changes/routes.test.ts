import { DAY_MS } from "@shared/rules/time";
import { getChangedListsEndpoint, LIST_NAMES } from "@shared/schemas/sync";
import { buildPermit, getTimestampFromNow } from "@test/factories/entities";
import { createFlag } from "@test/factories/queue";
import { createTestOperator } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";

import { MAX_CURSOR_AGE_MS, pruneChangeLogJob } from "./changeLog";
import { encodeCursor } from "../../../db/pagination";
import { listChanges, permits, zoneAssignments } from "../../../db/schema";
import { publishListChange } from "../events/publish";

const server = setUpTestServer();

async function syncOfficer() {
  const operator = await createTestOperator(server);
  const fetchSince = async (cursor?: string) =>
    (await operator.officer.callEndpoint(getChangedListsEndpoint, { query: { cursor } })).body;
  const firstResponse = await fetchSince();
  const cursorFields = JSON.parse(Buffer.from(firstResponse.cursor, "base64url").toString());
  const fetchChanges = (overrides = {}) =>
    fetchSince(encodeCursor({ ...cursorFields, ...overrides }));
  return { ...operator, firstResponse, fetchSince, fetchChanges };
}

describe("GET /changes", () => {
  it("names every list without a cursor", async () => {
    const { firstResponse } = await syncOfficer();

    expect(firstResponse).toMatchObject({ changedLists: LIST_NAMES });
  });

  it("names no list after changes outside the officer's zones", async () => {
    const operator = await syncOfficer();
    await operator.db.insert(permits, buildPermit({ zoneIds: [operator.otherZone.id] }));
    await createFlag(operator, { zoneId: operator.otherZone.id });

    expect((await operator.fetchChanges()).changedLists).toEqual([]);
  });

  it("names a cached list whose table was written directly", async () => {
    const { db, zone, fetchChanges } = await syncOfficer();
    await db.insert(permits, buildPermit({ zoneIds: [zone.id] }));

    expect((await fetchChanges()).changedLists).toEqual(["permits"]);
  });

  it("names a published change once", async () => {
    const operator = await syncOfficer();
    await createFlag(operator);

    const { changedLists, cursor } = await operator.fetchChanges();

    expect(changedLists).toEqual(["flags"]);
    expect((await operator.fetchSince(cursor)).changedLists).toEqual([]);
  });

  it("names a change whose transaction was open during the previous sync", async () => {
    const { db, fetchChanges, fetchSince } = await syncOfficer();

    const { cursor } = await db.runTransaction(async (transaction) => {
      await publishListChange(transaction, "pins", "everyone");
      return fetchChanges();
    });

    expect((await fetchSince(cursor)).changedLists).toEqual(["pins"]);
  });

  it("names every list after the officer's zones change", async () => {
    const { db, officer, otherZone, fetchChanges } = await syncOfficer();
    await db.insert(zoneAssignments, { userId: officer.id, zoneId: otherZone.id });

    expect(await fetchChanges()).toMatchObject({ changedLists: LIST_NAMES });
  });

  it("names every list for a cursor that is older than the log", async () => {
    const { fetchChanges } = await syncOfficer();

    const response = await fetchChanges({ createdAtMs: Date.now() - MAX_CURSOR_AGE_MS });

    expect(response).toMatchObject({ changedLists: LIST_NAMES });
  });

  it.each([
    ["another database", { scopeDigest: "other" }],
    ["a later state of this database", { snapshot: { nextXid: 2 ** 50, runningXids: [] } }],
  ])("names every list for a cursor of %s", async (_description, overrides) => {
    const { fetchChanges } = await syncOfficer();

    expect(await fetchChanges(overrides)).toMatchObject({
      changedLists: LIST_NAMES,
    });
  });
});

describe("pruneChangeLogJob", () => {
  it("deletes only the entries that no valid cursor needs", async () => {
    const { db } = await createTestOperator(server);
    await db.insert(listChanges, [
      { list: "pins", topics: [], createdAt: getTimestampFromNow(-MAX_CURSOR_AGE_MS) },
      { list: "flags", topics: [], createdAt: getTimestampFromNow(-MAX_CURSOR_AGE_MS - DAY_MS) },
    ]);

    await pruneChangeLogJob.runJob({ db });

    expect(await db.select({ list: listChanges.list }, listChanges)).toEqual([{ list: "pins" }]);
  });
});
