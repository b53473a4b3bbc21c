import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { createApp } from "@server/app";
import { configSchema, parseEnvironment } from "@server/config";
import { createDependencies, type Dependencies } from "@server/dependencies";
import { startServer } from "@server/startServer";

import { FakeMailer } from "../fakes/FakeMailer";

export interface TestServer extends Dependencies {
  url: string;
  mailer: FakeMailer;
  stopServer: () => Promise<void>;
}

/** Starts the real API in this process, on a free loopback port and the test database. */
export async function startTestServer(
  overrides: Partial<Omit<Dependencies, "mailer">> = {},
): Promise<TestServer> {
  const config = parseEnvironment(configSchema, {
    DATABASE_URL: process.env.TEST_DATABASE_URL,
    SMTP_URL: "smtp://127.0.0.1",
    MAIL_FROM: "kerbline@operator.test",
    PUBLIC_URL: "http://kerbline.test",
    MEDIA_DIRECTORY: await mkdtemp(path.join(tmpdir(), "kerbline-media-")),
    HOST: "127.0.0.1",
    PORT: "0",
    LOG_LEVEL: "error",
  });
  const dependencies = { ...createDependencies(config), ...overrides, mailer: new FakeMailer() };
  await dependencies.photoStorage.initialiseStorage();
  const server = await startServer(createApp(dependencies), dependencies);

  return {
    ...dependencies,
    url: `http://127.0.0.1:${server.port}`,
    stopServer: async () => {
      await server.stopServer();
      await rm(config.MEDIA_DIRECTORY, { recursive: true });
    },
  };
}
