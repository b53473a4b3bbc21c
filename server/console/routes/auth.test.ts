import {
  getConsoleProfileEndpoint,
  signOutOfConsoleEndpoint,
  startConsoleSignInEndpoint,
  verifyConsoleSignInEndpoint,
} from "@shared/schemas/console/auth";
import { createTestOperator } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";
import { createTestClient } from "@test/support/testClient";

import { CONSOLE_COOKIE_NAME } from "../../http/authentication";

const server = setUpTestServer();

describe("console sign-in", () => {
  it("exchanges the emailed code for an HttpOnly, SameSite=Strict cookie", async () => {
    const { email } = (await createTestOperator(server)).administrator;
    const client = createTestClient(server.url);
    await client.callEndpoint(startConsoleSignInEndpoint, { body: { email } });
    const code = server.mailer.findLastEmail(email).highlight;

    const response = await client.callEndpoint(verifyConsoleSignInEndpoint, {
      body: { email, code },
    });

    expect(response.headers["set-cookie"][0].split("; ")).toEqual(
      expect.arrayContaining(["HttpOnly", "SameSite=Strict", "Path=/admin"]),
    );
  });

  it("refuses a supervisor who is not an administrator", async () => {
    const { email } = (await createTestOperator(server)).supervisor;

    const response = await createTestClient(server.url).callEndpoint(startConsoleSignInEndpoint, {
      body: { email },
    });

    expect(response).toMatchObject({ status: 403, error: { code: "account_not_set_up" } });
  });

  it("refuses a phone token in the cookie", async () => {
    const { supervisor } = await createTestOperator(server);
    const client = createTestClient(server.url, {
      Cookie: `${CONSOLE_COOKIE_NAME}=${supervisor.token}`,
    });

    const response = await client.callEndpoint(getConsoleProfileEndpoint);

    expect(response.status).toBe(401);
  });

  it("refuses a request from another origin", async () => {
    const { administrator } = await createTestOperator(server);

    const response = await administrator.http.post(signOutOfConsoleEndpoint.path, null, {
      headers: { Origin: "http://other.test" },
    });

    expect(response.status).toBe(403);
  });

  it("revokes the cookie on sign-out", async () => {
    const { administrator } = await createTestOperator(server);

    await administrator.callEndpoint(signOutOfConsoleEndpoint);

    expect((await administrator.callEndpoint(getConsoleProfileEndpoint)).status).toBe(401);
  });
});
