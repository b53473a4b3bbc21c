import { cloneDeep, flattenObject, union } from "es-toolkit";
import { set } from "es-toolkit/compat";

import { buildPath, type Endpoint } from "@shared/schemas/endpoint";

import { type CallerName, createFixture, createFixtureFactory } from "./fixture";
import { callRoute, ROUTE_CASES } from "./routeCases";
import { setUpTestServer } from "../support/setUpTestServer";

const server = setUpTestServer();
const getFixture = createFixtureFactory(server);

function getCallerName({ access, apiKeyScope }: Endpoint): CallerName {
  return access === "apiKey" && apiKeyScope === "charges"
    ? "chargesKey"
    : CALLER_NAMES_BY_ACCESS[access];
}

const CALLER_NAMES_BY_ACCESS = {
  public: "anonymous",
  agent: "officer",
  supervisor: "supervisor",
  administrator: "administrator",
  apiKey: "apiKey",
};

/** No field accepts these. */
const INVALID_VALUES = ["a\u0000b", "x".repeat(9000)];

/** Some fields accept these, so a request with one can succeed. */
const BOUNDARY_VALUES = [
  "not-a-uuid",
  "2027-02-30",
  "0001-01-01T00:00:00+14:00",
  "9999-12-31T23:59:59.999Z",
  "%'\\",
  1e300,
  1e-300,
  2 ** 31,
  -1,
  null,
  [[1]],
];

let callers, ids;

/** Lists the endpoint's declared fields, and the fields of the items in `input`'s arrays. */
function listFieldPaths(endpoint, input) {
  const declaredPaths = ["params", "query", "body"].flatMap((part) =>
    Object.keys(endpoint[part]?.shape ?? {}).map((field) => `${part}.${field}`),
  );
  const itemPaths = Object.keys(flattenObject({ body: input.body })).filter((path) =>
    /^body\.\w+\.0/.test(path),
  );
  return union(declaredPaths, itemPaths);
}

/** Sends one request for each field and each of `values`, with the other fields valid. */
async function sendWithEachValue({ endpoint, buildInput }, values) {
  const client = callers[getCallerName(endpoint)];
  const results = [];
  for (const path of listFieldPaths(endpoint, buildInput(ids))) {
    for (const value of values) {
      const input = set(cloneDeep(buildInput(ids)), path, value);
      const { status } = await callRoute(client, endpoint, input);
      results.push({ path, value: JSON.stringify(value).slice(0, 30), status });
    }
  }
  return results;
}

const inputCases = ROUTE_CASES.filter(
  ({ endpoint }) => endpoint.params || endpoint.query || endpoint.body,
);

describe.each(inputCases)("$name", (routeCase) => {
  // A request with a boundary value can succeed, and so change the records.
  beforeAll(async () => {
    ({ callers, ids } = await getFixture(routeCase.endpoint));
  });

  it("returns 400 for a NUL byte or an overlong value in any field", async () => {
    const results = await sendWithEachValue(routeCase, INVALID_VALUES);

    expect(results.filter(({ status }) => status !== 400)).toEqual([]);
  });

  it("never returns 5xx for a boundary value in any field", async () => {
    const results = await sendWithEachValue(routeCase, BOUNDARY_VALUES);

    expect(results.filter(({ status }) => status >= 500)).toEqual([]);
  });
});

describe("an unreadable request", () => {
  beforeAll(async () => {
    ({ callers, ids } = await createFixture(server));
  });

  describe.each(ROUTE_CASES.filter(({ endpoint }) => endpoint.body))(
    "$name",
    ({ endpoint, buildInput }) => {
      it.each([
        ["truncated JSON", "application/json", '{"id":'],
        ["JSON nested 40,000 deep", "application/json", "[".repeat(40_000) + "]".repeat(40_000)],
        ["a truncated multipart body", "multipart/form-data; boundary=x", "--x\r\nContent-"],
      ])("returns 400 for %s", async (_description, contentType, text) => {
        const { status } = await callers[getCallerName(endpoint)].http.request({
          method: endpoint.method,
          url: buildPath(endpoint, buildInput(ids).params),
          headers: { "Content-Type": contentType },
          data: Buffer.from(text),
        });

        expect(status).toBe(400);
      });
    },
  );

  it("returns 413 for a JSON body over 100 KB", async () => {
    const { status } = await callers.officer.http.post("/charges", { notes: "x".repeat(110_000) });

    expect(status).toBe(413);
  });

  it("returns 400 for a path with invalid percent-encoding", async () => {
    expect((await callers.officer.http.get("/vehicles/%E0%A4%A")).status).toBe(400);
  });
});
