import { exec } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

import { Router, static as serveFiles } from "express";

import { createTemporaryDatabase, dropDatabase } from "@dev/databaseServer";
import { startDevServer } from "@dev/server";
import { runCommand } from "@server/cli/runCommand";

import { PREVIEW_PORT, PREVIEW_URL } from "./addresses";

const DATABASE_NAME = `kerbline_test_e2e_${PREVIEW_PORT}`;

runCommand(async () => {
  const builds = promisify(exec)("npm run build && npm run build:preview");
  await createTemporaryDatabase(DATABASE_NAME);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), "kerbline-media-"));
  const server = await startDevServer({
    databaseName: DATABASE_NAME,
    mediaDirectory,
    historyDayCount: 3,
    url: PREVIEW_URL,
    pageRouter: Router().use(serveFiles("dist/preview")),
  });
  await builds;
  console.log("Preview ready");

  await once(process, "SIGTERM");
  await server.stopServer();
  await dropDatabase(DATABASE_NAME);
  await rm(mediaDirectory, { recursive: true });
});
