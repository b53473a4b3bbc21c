const { availableParallelism } = require("node:os");

// Neither UTC nor the test operator's zone, so that a test fails if code uses the machine's own.
process.env.TZ = "Asia/Tokyo";

// Babel and React allocate many short-lived objects, so workers get a larger young generation.
process.env.NODE_OPTIONS ??= "--max-semi-space-size=64";

/** Packages that Jest must transform: React Native source, and packages that are ES modules only. */
const TRANSFORMED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@gorhom",
  "@shopify/flash-list",
  "any-ascii",
  "p-limit",
  "yocto-queue",
  "supercluster",
  "kdbush",
  "uuid",
];

const commonOptions = {
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/client/$1",
    "^@(shared|server|dev|test)/(.*)$": "<rootDir>/$1/$2",
    // The react-native builds of these packages cannot open a socket in Node.
    "^axios$": require.resolve("axios"),
    "^ws$": require.resolve("ws"),
  },
  roots: ["<rootDir>/client", "<rootDir>/test"],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
    "/node_modules/react-native-(reanimated|worklets)/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
};

const BOTH_PLATFORMS_TESTS = [
  "<rootDir>/test/acceptance/**/*.test.tsx",
  "<rootDir>/client/services/device/**/*.test.{ts,tsx}",
];

function createNativeProject(platform, testMatch) {
  const getTransformer = (syntax, isProjectSource) => [
    "<rootDir>/test/setup/nativeTransformer.js",
    { platform, syntax, isProjectSource },
  ];
  return {
    ...commonOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: "react-native-worklets/jest/resolver",
    // The first match applies. The last pattern replaces the preset's.
    transform: {
      "/node_modules/.+\\.tsx?$": getTransformer("typescript", false),
      "\\.tsx?$": getTransformer("typescript", true),
      "\\.[jt]sx?$": getTransformer("flow", false),
    },
    setupFilesAfterEnv: ["<rootDir>/test/setup/nativeMocks.ts"],
    testMatch,
  };
}

module.exports = {
  globalSetup: "<rootDir>/test/setup/createTestDatabase.ts",
  globalTeardown: "<rootDir>/test/setup/dropTestDatabase.ts",
  // Jest's default leaves one core idle. More than six workers could exhaust PostgreSQL's connections.
  maxWorkers: Math.min(availableParallelism(), 6),
  testTimeout: 120_000,
  workerIdleMemoryLimit: "1.5GB",
  projects: [
    createNativeProject("ios", BOTH_PLATFORMS_TESTS),
    // Screen tests run under the preset that also has a hardware back button.
    createNativeProject("android", [...BOTH_PLATFORMS_TESTS, "<rootDir>/client/**/*.test.tsx"]),
  ],
};
