import { DrizzleQueryError } from "drizzle-orm";

import { getVehicleEndpoint } from "@shared/schemas/vehicles";
import { TEST_PLATE } from "@test/factories/entities";
import { createTestOperator } from "@test/factories/testOperator";
import { startTestServer } from "@test/support/testServer";

import { createLogger } from "./logger";

function createRecordingLogger() {
  const lines = [];
  return { lines, logger: createLogger("info", { write: (line) => lines.push(line) }) };
}

it("logs a request's route without its token or its plate", async () => {
  const { lines, logger } = createRecordingLogger();
  const server = await startTestServer({ logger });
  const { officer } = await createTestOperator(server);

  await officer.callEndpoint(getVehicleEndpoint, { params: { plate: TEST_PLATE } });
  await server.stopServer();

  expect(lines.join()).toContain('"route":"/vehicles/:plate","status":200');
  expect(lines.join()).not.toMatch(new RegExp(`${officer.token}|${TEST_PLATE}`));
});

it("logs a failed query without its parameters", () => {
  const { lines, logger } = createRecordingLogger();

  logger.error(
    { err: new DrizzleQueryError("select $1", [TEST_PLATE], new Error("Timeout")) },
    "Failed",
  );

  expect(lines.join()).toContain("select $1");
  expect(lines.join()).not.toContain(TEST_PLATE);
});

it("logs an SMTP refusal without the recipient's address", () => {
  const { lines, logger } = createRecordingLogger();

  logger.error({ err: new Error("550 <driver@motorist.test>: User unknown") }, "Failed");

  expect(lines.join()).toContain("User unknown");
  expect(lines.join()).not.toMatch(/driver|motorist/);
});
