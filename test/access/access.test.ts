import { mapValues, omit } from "es-toolkit";

import { createCallers, insertRecords } from "./fixture";
import { ACCESS_TABLE, callRoute, ROUTE_CASES } from "./routeCases";
import { TEST_PLATE } from "../factories/entities";
import { createTestOperator } from "../factories/testOperator";
import { setUpTestServer } from "../support/setUpTestServer";

const server = setUpTestServer();

it("has one row for each registered route", () => {
  expect(Object.keys(ACCESS_TABLE).sort()).toEqual(ROUTE_CASES.map(({ name }) => name).sort());
});

it.each(ROUTE_CASES)(
  "$name admits only its callers",
  async ({ endpoint, expected, buildInput }) => {
    const operator = await createTestOperator(server);
    const callers = await createCallers(server, operator);
    let ids = await insertRecords(server, operator);

    const outcomes = {};
    for (const [callerName, client] of Object.entries(callers)) {
      const { status, error } = await callRoute(client, endpoint, buildInput(ids));
      outcomes[callerName] = error ? status : "allowed";
      // The supervisor comes next, and needs records that the officer has not changed.
      if (callerName === "officer" && !error) ids = await insertRecords(server, operator);
    }

    expect(outcomes).toEqual(
      mapValues(callers, (_client, callerName) =>
        typeof expected === "object" ? (expected[callerName] ?? 401) : expected,
      ),
    );
  },
);

describe("a caller outside the zone or the operator", () => {
  const readCases = ROUTE_CASES.filter(({ name }) => /^GET|^POST \/locations/.test(name)).flatMap(
    (routeCase) =>
      Object.entries(routeCase.expected ?? {})
        .filter(([callerName, outcome]) => callerName.startsWith("other") && outcome === "allowed")
        .map(([callerName]) => ({ ...routeCase, callerName })),
  );

  let callers, ids;
  beforeAll(async () => {
    const operator = await createTestOperator(server);
    callers = await createCallers(server, operator);
    ids = await insertRecords(server, operator);
  });

  it.each(readCases)(
    "gets none of the zone's records from $name as $callerName",
    async ({ endpoint, buildInput, callerName }) => {
      // Violation codes belong to the whole operator.
      const hiddenIds = callerName === "otherZoneOfficer" ? omit(ids, ["violationCodeId"]) : ids;

      const { body } = await callRoute(callers[callerName], endpoint, buildInput(ids));

      expect(JSON.stringify(body)).not.toMatch(
        new RegExp([TEST_PLATE, ...Object.values(hiddenIds)].join("|")),
      );
    },
  );
});
