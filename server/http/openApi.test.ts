import { setUpTestServer } from "@test/support/setUpTestServer";
import { createTestClient } from "@test/support/testClient";

import { routes } from "../routes";

const server = setUpTestServer();

async function fetchPaths() {
  return (await createTestClient(server.url).http.get("/openapi.json")).data.paths;
}

describe("GET /openapi.json", () => {
  it("has one operation for each route", async () => {
    const operations = Object.values(await fetchPaths()).flatMap(Object.keys);

    expect(operations).toHaveLength(routes.length);
  });

  it("describes a request body from its schema", async () => {
    const { requestBody } = (await fetchPaths())["/charges"].post;

    expect(requestBody.content["application/json"].schema.properties.photoIds).toMatchObject({
      minItems: 1,
      maxItems: 6,
    });
  });

  it("describes path and query parameters", async () => {
    const { parameters } = (await fetchPaths())["/vehicles/{plate}"].get;

    expect(parameters).toMatchObject([
      { name: "plate", in: "path", required: true },
      { name: "zoneId", in: "query", required: false },
      { name: "region", in: "query", required: false },
    ]);
  });
});
