import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { promisify } from "node:util";

import { dropDatabase, ensureDatabase, getDatabaseUrl } from "@dev/databaseServer";
import { createTestOperator } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";

import { findAccount } from "../features/accounts/credentials";

const server = setUpTestServer();

/** Runs `script` with the test server's settings. The promise rejects unless it exits with 0. */
function runScript(script: string, scriptArguments: string[], variables = {}) {
  return promisify(execFile)(process.execPath, [script, ...scriptArguments], {
    env: { ...server.config, ...variables },
  });
}

function buildFailure(message: string) {
  return { code: 1, stderr: expect.stringContaining(message) };
}

describe("the server", () => {
  const runServer = (variables: object) => runScript("dist/server.js", [], variables);

  it("exits with status 0 on SIGTERM", async () => {
    const result = runServer({ LOG_LEVEL: "info" });
    await once(result.child.stdout, "data");

    result.child.kill("SIGTERM");

    expect((await result).stdout).toContain("Server stopped");
  });

  it("does not start when it cannot connect to the database", async () => {
    const result = runServer({ DATABASE_URL: getDatabaseUrl("kerbline_test_missing") });

    await expect(result).rejects.toMatchObject(buildFailure("A query to DATABASE_URL failed"));
  });

  it("does not start when MEDIA_DIRECTORY cannot be written", async () => {
    const result = runServer({ MEDIA_DIRECTORY: __filename });

    await expect(result).rejects.toMatchObject(buildFailure("MEDIA_DIRECTORY"));
  });

  describe("with an empty database", () => {
    const databaseName = `kerbline_test_empty_${process.pid}`;
    afterAll(() => dropDatabase(databaseName));

    it("does not start, and names the migration command", async () => {
      const result = runServer({ DATABASE_URL: await ensureDatabase(databaseName) });

      await expect(result).rejects.toMatchObject(buildFailure("npm run db:migrate"));
    });
  });
});

it.each([
  ["operator:create", "dist/createOperator.js"],
  ["db:migrate", "dist/migrate.js"],
])("%s --help prints the usage without a database", async (name, script) => {
  const { stdout } = await runScript(script, ["--help"], { DATABASE_URL: "" });

  expect(stdout).toContain(`Usage: npm run ${name}`);
});

describe("operator:create", () => {
  function createOperator(overrides: Record<string, string>) {
    const options = {
      name: "Harbour Parking",
      "admin-email": `${randomUUID()}@operator.test`,
      "admin-name": "Helen Marsh",
      "time-zone": "Europe/London",
      currency: "GBP",
      region: "GB",
      ...overrides,
    };
    const scriptArguments = Object.entries(options).map(([name, value]) => `--${name}=${value}`);
    return runScript("dist/createOperator.js", scriptArguments);
  }

  it("creates an administrator who can use the console", async () => {
    const email = `${randomUUID()}@operator.test`;

    await createOperator({ "admin-email": email });

    expect(await findAccount(server.database, email, "console")).toBeDefined();
  });

  it("names the missing options", async () => {
    const result = runScript("dist/createOperator.js", []);

    await expect(result).rejects.toMatchObject(buildFailure("--admin-email is required"));
  });

  it("names an invalid option", async () => {
    const result = createOperator({ "time-zone": "London" });

    await expect(result).rejects.toMatchObject(buildFailure("time-zone: Expected an IANA"));
  });

  it("refuses an email that has an account", async () => {
    const { officer } = await createTestOperator(server);

    const result = createOperator({ "admin-email": officer.email });

    await expect(result).rejects.toMatchObject(buildFailure(`${officer.email} exists`));
  });
});
