import { setUpTestServer } from "@test/support/setUpTestServer";
import { createTestClient } from "@test/support/testClient";

const server = setUpTestServer();

function requestPath(path: string, acceptedTypes: string) {
  return createTestClient(server.url, { Accept: acceptedTypes }).http.get(path);
}

it("links to the console from PUBLIC_URL", async () => {
  const response = await requestPath("/", "*/*");

  expect(response).toMatchObject({ status: 200, data: expect.stringContaining('href="/admin/"') });
});

describe("an unknown path", () => {
  it("returns a page to a browser", async () => {
    const response = await requestPath("/pay", "text/html,*/*;q=0.8");

    expect(response).toMatchObject({
      status: 404,
      data: expect.stringContaining("Page not found"),
    });
  });

  it("returns JSON to a program", async () => {
    const response = await requestPath("/pay", "*/*");

    expect(response).toMatchObject({ status: 404, data: { error: { code: "route_not_found" } } });
  });
});
