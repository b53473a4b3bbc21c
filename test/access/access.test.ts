import { eq } from "drizzle-orm";
import { mapValues, omit } from "es-toolkit";

import { zones } from "@server/db/schema";
import { MINUTE_MS } from "@shared/rules/time";
import { permitEndpoints } from "@shared/schemas/console/authorisations";

import { createCallers, createFixtureFactory, insertRecords } from "./fixture";
import { ACCESS_TABLE, callRoute, ROUTE_CASES } from "./routeCases";
import { getTimestampFromNow, TEST_PLATE } from "../factories/entities";
import { postShiftEvent } from "../factories/locations";
import { createTestOperator } from "../factories/testOperator";
import { setUpTestServer } from "../support/setUpTestServer";

const server = setUpTestServer();
const getFixture = createFixtureFactory(server);

it("has one row for each registered route", () => {
  expect(Object.keys(ACCESS_TABLE).sort()).toEqual(ROUTE_CASES.map(({ name }) => name).sort());
});

it.each(ROUTE_CASES)(
  "$name admits only its callers",
  async ({ endpoint, expected, buildInput }) => {
    const { operator, callers, ...fixture } = await getFixture(endpoint);
    let { ids } = fixture;

    const outcomes = {};
    for (const [callerName, client] of Object.entries(callers)) {
      const { status, error } = await callRoute(client, endpoint, buildInput(ids));
      outcomes[callerName] = error ? status : "allowed";
      // The supervisor comes next, and needs records that the officer has not changed.
      const hasChangedRecords = callerName === "officer" && !error && endpoint.method !== "get";
      if (hasChangedRecords) ids = await insertRecords(server, operator);
    }

    expect(outcomes).toEqual(
      mapValues(callers, (_client, callerName) =>
        typeof expected === "object" ? (expected[callerName] ?? 401) : expected,
      ),
    );
  },
);

describe("a route that callers outside the zone or the operator may also use", () => {
  const INSIDERS = {
    otherZoneOfficer: "officer",
    otherOperatorSupervisor: "supervisor",
    otherOperatorAdministrator: "administrator",
    otherOperatorApiKey: "apiKey",
    otherOperatorChargesKey: "chargesKey",
  };
  const readCases = ROUTE_CASES.filter(({ name }) => /^GET|^POST \/locations/.test(name))
    // It returns only the names of lists, and has its own tests of scope.
    .filter(({ name }) => name !== "GET /changes")
    .flatMap((routeCase) =>
      Object.keys(INSIDERS)
        .filter((outsider) => routeCase.expected?.[outsider] === "allowed")
        .map((outsider) => ({ ...routeCase, outsider })),
    )
    // Violation codes belong to the whole operator.
    .filter(
      ({ name, outsider }) => !(name === "GET /violation-codes" && outsider === "otherZoneOfficer"),
    );
  const earlierTexts = new Map();
  let callers, ids, operator;

  async function readText({ endpoint, buildInput }, callerName) {
    const { body } = await callRoute(callers[callerName], endpoint, buildInput(ids));
    return JSON.stringify(body, (key, value) => (key === "cursor" ? undefined : value));
  }

  /** Whether the response names one of the records, or has changed with them, as a total does. */
  async function revealsRecords(readCase, callerName) {
    const hiddenIds =
      readCase.outsider === "otherZoneOfficer"
        ? omit(ids, ["violationCodeId"])
        : { ...ids, id: operator.id };
    const text = await readText(readCase, callerName);
    return (
      text !== earlierTexts.get(readCase.name + callerName) ||
      [TEST_PLATE, ...Object.values(hiddenIds)].some((id) => text.includes(id))
    );
  }

  beforeAll(async () => {
    operator = await createTestOperator(server);
    callers = await createCallers(server, operator);
    ids = { zoneId: operator.zone.id };
    for (const readCase of readCases) {
      for (const callerName of [readCase.outsider, INSIDERS[readCase.outsider]]) {
        earlierTexts.set(readCase.name + callerName, await readText(readCase, callerName));
      }
    }
    for (const agent of [operator.officer, operator.supervisor]) {
      await postShiftEvent(agent, "shift_start", getTimestampFromNow(-MINUTE_MS));
    }
    ids = await insertRecords(server, operator);
    await operator.insertCharge({ agentId: operator.supervisor.id });
    await operator.db.update(zones, { dailyVisitTarget: 1 }, eq(zones.id, ids.zoneId));
    await operator.administrator.callEndpoint(permitEndpoints.update, {
      params: { id: ids.permitId },
      body: { type: "Trade" },
    });
  });

  it.each(readCases)(
    "$name reveals the records to an insider, but not to $outsider",
    async (readCase) => {
      expect({
        insider: await revealsRecords(readCase, INSIDERS[readCase.outsider]),
        outsider: await revealsRecords(readCase, readCase.outsider),
      }).toEqual({ insider: true, outsider: false });
    },
  );
});
