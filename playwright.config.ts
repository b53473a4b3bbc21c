import { existsSync } from "node:fs";
import path from "node:path";

import { defineConfig } from "@playwright/test";

import { PREVIEW_URL } from "./test/e2e/support/addresses";

/** In order of preference. The headless shell opens a page in a fraction of the time. */
const CHROMIUM_COMMANDS = [
  "chromium-headless-shell",
  "chromium",
  "chromium-browser",
  "google-chrome",
];

/** Undefined selects the browser that `npx playwright install chromium` downloads. */
function findChromium(): string | undefined {
  const directories = (process.env.PATH ?? "").split(path.delimiter);
  const candidatePaths = CHROMIUM_COMMANDS.flatMap((command) =>
    directories.map((directory) => path.join(directory, command)),
  );
  return process.env.CHROMIUM_PATH ?? candidatePaths.find((candidate) => existsSync(candidate));
}

export default defineConfig({
  testDir: "test/e2e",
  testMatch: "*.spec.ts",
  tsconfig: "./tsconfig.json",
  workers: 3,
  // A project's files share a test login, so they run one at a time.
  projects: [
    { name: "console", testMatch: "console*.spec.ts", workers: 1 },
    { name: "phone", testIgnore: ["console*.spec.ts", "goLive.spec.ts"], workers: 1 },
    { name: "deployment", testMatch: "goLive.spec.ts" },
  ],
  retries: process.env.CI ? 1 : 0,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    contextOptions: { reducedMotion: "reduce" },
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium(), args: ["--disable-gpu"] },
  },
  webServer: {
    command: "tsx test/e2e/support/previewServer.ts",
    wait: { stdout: /Preview ready/ },
    timeout: 900_000,
    gracefulShutdown: { signal: "SIGTERM", timeout: 20_000 },
  },
});
