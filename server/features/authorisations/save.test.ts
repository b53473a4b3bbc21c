import { range } from "es-toolkit";

import { DAY_MS } from "@shared/rules/time";
import { listPermitsEndpoint } from "@shared/schemas/cachedLists";
import { buildPermit, buildWhitelistEntry, getTimestampFromNow } from "@test/factories/entities";
import { createTestOperator, type TestOperator } from "@test/factories/testOperator";
import { getReviewReasons } from "@test/support/chargeReviews";
import { setUpTestServer } from "@test/support/setUpTestServer";
import { connectTestSocket } from "@test/support/testSocket";
import { waitUntil } from "@test/support/waitUntil";

import { listVersions } from "./history";
import { saveAuthorisations } from "./save";
import { countRows } from "../../db/rows";
import { authorisationVersions } from "../../db/schema";
import { MAX_PUSHED_RECORD_COUNT } from "../sync/events/publish";

const ALL_ZONES = { coversAllZones: true, zoneIds: [] };

const server = setUpTestServer();

let operator: TestOperator;
beforeEach(async () => {
  operator = await createTestOperator(server);
});

async function createPermit(overrides = {}) {
  const permit = buildPermit({ zoneIds: [operator.zone.id], ...overrides });
  await saveAuthorisations(operator.db, "permits", { created: [permit] }, {});
  return permit;
}

function updatePermit(id: string, values: object, db = operator.db) {
  return saveAuthorisations(db, "permits", { updated: [{ id, ...values }] }, {});
}

function listPermitVersions(id: string) {
  return listVersions(operator.db, "permits", [id]);
}

describe("the versions of a record", () => {
  it("take no history row while there is only one", async () => {
    await createPermit();

    expect(await countRows(operator.db, authorisationVersions, undefined)).toBe(0);
  });

  it("include the values that an update replaced", async () => {
    const permit = await createPermit();

    await updatePermit(permit.id, { type: "Visitor" });

    expect(await listPermitVersions(permit.id)).toMatchObject([
      permit,
      { ...permit, type: "Visitor", version: 2 },
    ]);
  });

  it("gain none from an update that changes no value", async () => {
    const permit = await createPermit();

    await updatePermit(permit.id, permit);

    expect(await listPermitVersions(permit.id)).toHaveLength(1);
  });

  it("include archiving and restoring", async () => {
    const { id } = await createPermit();

    await updatePermit(id, { isArchived: true });
    await updatePermit(id, { isArchived: false });

    const archiveTimes = (await listPermitVersions(id)).map(({ archivedAt }) => archivedAt);
    expect(archiveTimes).toEqual([null, expect.any(String), null]);
  });

  it("combine two concurrent updates of different fields", async () => {
    const { id } = await createPermit();

    await Promise.all([updatePermit(id, { type: "Visitor" }), updatePermit(id, { number: "R-7" })]);

    expect((await listPermitVersions(id)).at(-1)).toMatchObject({
      version: 3,
      type: "Visitor",
      number: "R-7",
    });
  });

  it("gain none from another operator", async () => {
    const { id } = await createPermit();

    await updatePermit(id, { type: "Visitor" }, (await createTestOperator(server)).db);

    expect(await listPermitVersions(id)).toHaveLength(1);
  });
});

describe("an officer's socket", () => {
  async function expectMessage(saveChange: () => Promise<unknown>, expectedMessage: object) {
    const { messages } = await connectTestSocket(server, operator.officer);
    await saveChange();
    await waitUntil(() => expect(messages.at(-1)).toMatchObject(expectedMessage));
  }

  it("receives a changed permit with its version", async () => {
    const { id } = await createPermit();

    await expectMessage(() => updatePermit(id, { type: "Visitor" }), {
      items: [{ id, type: "Visitor", version: 2 }],
    });
  });

  it("receives the id of an archived permit", async () => {
    const { id } = await createPermit();

    await expectMessage(() => updatePermit(id, { isArchived: true }), { deletedIds: [id] });
  });

  it("receives a permit for all zones", async () => {
    await expectMessage(() => createPermit(ALL_ZONES), { items: [ALL_ZONES] });
  });

  it("receives only the list's name after a bulk change", async () => {
    const created = range(MAX_PUSHED_RECORD_COUNT + 1).map(() => buildPermit(ALL_ZONES));

    await expectMessage(() => saveAuthorisations(operator.db, "permits", { created }, {}), {
      type: "listChange",
      list: "permits",
    });
  });
});

it("removes a permit from a phone when all zones become another officer's zone", async () => {
  const { id } = await createPermit(ALL_ZONES);
  const { cursor } = (await operator.officer.callEndpoint(listPermitsEndpoint)).body;

  await updatePermit(id, { coversAllZones: false, zoneIds: [operator.otherZone.id] });

  const response = await operator.officer.callEndpoint(listPermitsEndpoint, { query: { cursor } });
  expect(response.body.deletedIds).toEqual([id]);
});

describe("a new whitelist entry", () => {
  it.each([
    ["opens no review of an earlier charge by default", undefined, []],
    [
      "opens a review of a charge after its validFrom",
      getTimestampFromNow(-2 * DAY_MS),
      ["late_authorisation"],
    ],
  ])("%s", async (_description, validFrom, expectedReasons) => {
    const charge = await operator.insertCharge({ issuedAt: getTimestampFromNow(-DAY_MS) });
    const created = [buildWhitelistEntry({ ...ALL_ZONES, validFrom })];

    await saveAuthorisations(operator.db, "whitelistEntries", { created }, {});

    expect(await getReviewReasons(operator.db, charge.id)).toEqual(expectedReasons);
  });
});
