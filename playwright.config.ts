import { existsSync } from "node:fs";
import path from "node:path";

import { defineConfig } from "@playwright/test";

import { PREVIEW_URL } from "./test/e2e/support/addresses";

const DEPLOYMENT_TESTS = ["goLive.spec.ts", "tls.spec.ts"];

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
  workers: 4,
  // Files that share a test login run one at a time. A deployment file has its own database.
  projects: [
    { name: "console", testMatch: "console*.spec.ts", workers: 1 },
    { name: "phone", testIgnore: ["console*.spec.ts", ...DEPLOYMENT_TESTS], workers: 1 },
    { name: "deployment", testMatch: DEPLOYMENT_TESTS },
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
