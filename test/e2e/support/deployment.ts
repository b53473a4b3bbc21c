import { execFile } from "node:child_process";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

import type { Page } from "@playwright/test";

import { createTemporaryDatabase, dropDatabase } from "@dev/databaseServer";
import { startInbox } from "@dev/server/inbox";
import { startApiProcess } from "@test/support/apiProcess";

import { PREVIEW_PORT } from "./addresses";

const DATABASE_NAME = `kerbline_test_deployment_${PREVIEW_PORT}`;

/** Runs the production build on an empty, migrated database, with a local SMTP inbox. */
export async function startDeployment() {
  const databaseUrl = await createTemporaryDatabase(DATABASE_NAME);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), "kerbline-media-"));
  const inbox = await startInbox();

  function runScript(name: string, options: Record<string, string> = {}) {
    const scriptArguments = Object.entries(options).flatMap(([option, value]) => [
      `--${option}`,
      value,
    ]);
    const env = { ...process.env, DATABASE_URL: databaseUrl };
    return promisify(execFile)("npm", ["run", name, "--", ...scriptArguments], { env });
  }

  await runScript("db:migrate");
  const { url, stopProcess } = await startApiProcess({
    databaseUrl,
    mediaDirectory,
    smtpUrl: inbox.smtpUrl,
  });
  const findLastEmail = (recipient: string) => inbox.emails.find(({ to }) => to === recipient);

  return {
    url,
    runScript,
    findLastEmail,
    setSmtpAvailable: inbox.setAvailable,
    readSignInCode: async (_page: Page, email: string) => findLastEmail(email)?.signInCode ?? "",

    /** Opens the phone app of the server at `previewUrl`, with this deployment as its API. */
    openPhoneApp: async (page: Page, previewUrl: string | undefined) => {
      const isPreviewPath = ({ pathname }: URL) => /^\/($|assets\/|dev\/)/.test(pathname);
      // Chromium treats an intercepted page as public, and would refuse its socket to loopback.
      await page.context().grantPermissions(["local-network-access"]);
      await page.route(isPreviewPath, async (route) => {
        const response = await route.fetch({
          url: route.request().url().replace(url, `${previewUrl}`),
        });
        await route.fulfill({ response });
      });
      await page.goto(url);
    },

    stopDeployment: async () => {
      await stopProcess();
      await inbox.closeInbox();
      await dropDatabase(DATABASE_NAME);
      await rm(mediaDirectory, { recursive: true });
    },
  };
}
