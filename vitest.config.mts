import { createRequire } from "node:module";
import { availableParallelism } from "node:os";

import { defineConfig } from "vitest/config";

// Neither UTC nor the test operator's zone, so that a test fails if code uses the machine's own.
process.env.TZ = "Asia/Tokyo";

/** The tests that need no React Native. Jest runs the others, with Expo's presets. */
export default defineConfig({
  resolve: {
    alias: [
      // Vite would otherwise transform the 9 MB of this package's ES module build.
      {
        find: "zpl-renderer-js",
        replacement: createRequire(import.meta.url).resolve("zpl-renderer-js"),
      },
      { find: /^@\//, replacement: `${import.meta.dirname}/client/` },
      { find: /^@(shared|server|dev|test)\//, replacement: `${import.meta.dirname}/$1/` },
    ],
  },
  test: {
    include: ["*.test.ts", "{admin,client,dev,server,shared,test}/**/*.test.ts"],
    exclude: ["client/services/device/**", "**/node_modules/**"],
    globals: true,
    globalSetup: "test/setup/vitestGlobalSetup.ts",
    setupFiles: "test/setup/vitestSetup.ts",
    // A worker loads the server and the app once, and not again for each test file.
    isolate: false,
    // Each worker has a pool of `POOL_SIZE`, and PostgreSQL allows 100 connections by default.
    maxWorkers: Math.min(availableParallelism() + 1, 4),
    execArgv: ["--max-semi-space-size=64"],
    restoreMocks: true,
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
