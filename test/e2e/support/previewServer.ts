import { once } from "node:events";
import { rm } from "node:fs/promises";

import { Router, static as serveFiles } from "express";

import { dropDatabase } from "@dev/databaseServer";
import { startDevServer } from "@dev/server";
import { runCommand } from "@server/cli/runCommand";

import { PREVIEW_PORT, PREVIEW_URL } from "./addresses";

const DATABASE_NAME = `kerbline_test_e2e_${PREVIEW_PORT}`;
const MEDIA_DIRECTORY = ".data/e2e-media";

async function deleteData(): Promise<void> {
  await dropDatabase(DATABASE_NAME);
  await rm(MEDIA_DIRECTORY, { recursive: true, force: true });
}

runCommand(async () => {
  await deleteData();
  const server = await startDevServer({
    databaseName: DATABASE_NAME,
    mediaDirectory: MEDIA_DIRECTORY,
    url: PREVIEW_URL,
    pageRouter: Router().use(serveFiles("dist/preview")),
  });

  await once(process, "SIGTERM");
  await server.stopServer();
  await deleteData();
});
