import cors from "cors";
import express, { type Router } from "express";

import { createApp } from "@server/app";
import { configSchema, parseEnvironment } from "@server/config";
import { applyMigrations } from "@server/db/migrate";
import { createDependencies } from "@server/dependencies";
import { startJobWorker } from "@server/jobs/worker";
import { type RunningServer, startServer } from "@server/startServer";
import { SERVER_TIME_HEADER } from "@shared/schemas/health";

import { createDevRouter } from "./devRouter";
import { type ReceivedEmail, startInbox } from "./inbox";
import { startMovingAgents } from "./movingAgents";
import { ensureDatabase } from "../databaseServer";
import { seedDatabase } from "../seed";

interface DevServerOptions {
  databaseName: string;
  mediaDirectory: string;
  /** The number of past days for which shifts are seeded. */
  historyDayCount: number;
  /** The server listens on this URL's host and port. */
  url: string;
  /** Serves the browser's pages, before the API's routes. */
  pageRouter: Router;
  onEmail?: (email: ReceivedEmail) => void;
}

/** Starts the real API with a local SMTP inbox, seed data and the dev panel's routes. */
export async function startDevServer(options: DevServerOptions): Promise<RunningServer> {
  const databaseUrl = await ensureDatabase(options.databaseName);
  const inbox = await startInbox(options.onEmail);
  const { hostname, port } = new URL(options.url);
  const dependencies = createDependencies(
    parseEnvironment(configSchema, {
      DATABASE_URL: databaseUrl,
      SMTP_URL: inbox.smtpUrl,
      MAIL_FROM: "Kerbline <no-reply@kerbline.test>",
      PUBLIC_URL: options.url,
      MEDIA_DIRECTORY: options.mediaDirectory,
      HOST: hostname,
      PORT: port,
      LOG_LEVEL: "warn",
    }),
  );
  await applyMigrations(dependencies.database);
  await dependencies.photoStorage.initialiseStorage();
  const db = await seedDatabase(dependencies, options.historyDayCount);

  const app = express();
  // The preview comes from Metro's port. A phone needs no CORS.
  app.use(
    cors({
      origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
      exposedHeaders: SERVER_TIME_HEADER,
      maxAge: 600,
    }),
  );
  app.use("/dev", createDevRouter(db, inbox));
  app.use(options.pageRouter);
  app.use(createApp(dependencies));

  const server = await startServer(app, dependencies);
  const jobWorker = await startJobWorker(dependencies);
  const stopMovingAgents = await startMovingAgents(db, dependencies.logger);

  return {
    port: server.port,
    stopServer: async () => {
      stopMovingAgents();
      await jobWorker.stop();
      await server.stopServer();
      await inbox.closeInbox();
    },
  };
}
