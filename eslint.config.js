const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier/flat");
const typescriptEslint = require("typescript-eslint");

const TEST_FILES = ["**/*.test.{ts,tsx}", "test/**"];
const DEVELOPMENT_DIRECTORIES = ["./dev", "./test", "./bench"];
const DEVICE_MODULES = [
  "@react-native-async-storage/async-storage",
  "@react-native-community/netinfo",
  "expo-camera",
  "expo-crypto",
  "expo-file-system",
  "expo-image-manipulator",
  "expo-keep-awake",
  "expo-location",
  "expo-mlkit-ocr",
  "expo-notifications",
  "expo-secure-store",
  "expo-sharing",
  "expo-task-manager",
  "react-native-ble-plx",
  "react-native-maps",
].map((name) => ({ name, message: "Only client/services/device/ imports device modules." }));
const REACT_MODULES = ["react", "react-native"].map((name) => ({
  name,
  message: "client/lib/ is plain TypeScript that also runs in Node.",
}));

function restrictClientImports(paths) {
  const patterns = [{ regex: "^\\.\\.", message: "Import from another directory with @/." }];
  return { "no-restricted-imports": ["error", { paths, patterns }] };
}

const SERVER_ENTRY_POINTS = ["console", "imports", "ingest", "portal"];

/** An entry point calls features. Only itself and the files directly in server/ import it. */
const SERVER_ZONES = SERVER_ENTRY_POINTS.map((name) => ({
  target: `./server/!(${name})/**`,
  from: `./server/${name}`,
}));

/** The directories of client/lib/ that every feature builds on. */
const CLIENT_MECHANISMS = "api|cache|outbox|storage|sync|toasts";
const CLIENT_ZONES = [
  {
    target: `./client/lib/@(${CLIENT_MECHANISMS})/**`,
    from: `./client/lib/!(${CLIENT_MECHANISMS})/**`,
  },
  { target: ["./client/lib/*", "./client/lib/!(session)/**"], from: "./client/lib/session" },
  { target: "./client/lib", from: "./client/@(components|context|hooks|navigation|screens)/**" },
  { target: "./client/hooks", from: ["./client/components", "./client/screens"] },
  { target: "./client/components", from: "./client/screens" },
];

/** Node and Chromium have these, so no test would notice that the phone's runtime does not. */
const MISSING_FROM_HERMES = [
  { property: "toSorted" },
  { property: "throwIfAborted" },
  { property: "formatToParts" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Array", property: "fromAsync" },
  { object: "Intl", allowProperties: ["Collator", "DateTimeFormat", "NumberFormat"] },
].map((restriction) => ({ ...restriction, message: "It is not available on the phone." }));

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", ".data", "coverage", "test-results", "**/expo-env.d.ts"]),
  expoConfig,
  prettierConfig,
  {
    settings: { "import/resolver": { typescript: { project: "./tsconfig.json" } } },
    rules: {
      curly: ["error", "multi-line"],
      // TypeScript checks these four, without parsing every dependency again.
      "import/default": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
          pathGroups: [{ pattern: "@{,shared,server,dev,test}/**", group: "internal" }],
          pathGroupsExcludedImportTypes: [],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            { target: "./shared", from: ["./client", "./server", "./admin"] },
            { target: "./client", from: ["./server", "./admin"] },
            { target: "./server", from: ["./client", "./admin"] },
            { target: "./server/db", from: "./server/features" },
            ...SERVER_ZONES,
            ...CLIENT_ZONES,
            { target: "./admin", from: ["./client", "./server"] },
            {
              target: ["./shared", "./client", "./server", "./admin"],
              from: DEVELOPMENT_DIRECTORIES,
            },
          ],
        },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx,mts}"],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/consistent-type-imports": ["error", { fixStyle: "inline-type-imports" }],
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-non-null-assertion": "error",
      "no-nested-ternary": "error",
    },
  },
  { files: ["client/**"], rules: restrictClientImports(DEVICE_MODULES) },
  { files: ["client/services/device/**"], rules: restrictClientImports([]) },
  {
    files: ["client/lib/**"],
    rules: restrictClientImports([...DEVICE_MODULES, ...REACT_MODULES]),
  },
  {
    files: ["client/**"],
    ignores: ["client/constants/theme.ts", ...TEST_FILES],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: "Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]",
          message: "Colour literals belong in client/constants/theme.ts.",
        },
      ],
    },
  },
  {
    files: ["client/**", "shared/**"],
    ignores: TEST_FILES,
    rules: { "no-restricted-properties": ["error", ...MISSING_FROM_HERMES] },
  },
  {
    files: ["client/**", "server/**", "shared/**"],
    ignores: TEST_FILES,
    rules: { "import/no-cycle": ["error", { ignoreExternal: true }] },
  },
  { files: TEST_FILES, rules: { "import/no-restricted-paths": "off" } },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
]);
