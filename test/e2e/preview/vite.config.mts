import { transformAsync } from "@babel/core";
import react from "@vitejs/plugin-react";
import { defineConfig } from "vite";

const EXTENSIONS = [".tsx", ".ts", ".mjs", ".js"];

/** Reanimated finds the dependencies of an animation through its Babel plugin. */
const workletPlugin = {
  name: "worklets",
  transform: {
    filter: { code: /from ["']react-native-reanimated["']/ },
    handler: (code, filename) =>
      transformAsync(code, {
        filename,
        configFile: false,
        plugins: ["react-native-worklets/plugin"],
      }),
  },
};

/** Bundles the browser preview for Playwright. Metro needs 90 s for it on two cores. */
export default defineConfig({
  plugins: [react({ compiler: true }), workletPlugin],
  logLevel: "error",
  define: { __DEV__: false, global: "globalThis", "process.env": { EXPO_OS: "web" } },
  resolve: {
    tsconfigPaths: true,
    alias: { "react-native": "react-native-web" },
    extensions: [...EXTENSIONS.map((extension) => `.web${extension}`), ...EXTENSIONS, ".json"],
  },
  build: {
    outDir: "../../../dist/preview",
    emptyOutDir: true,
    reportCompressedSize: false,

    rolldownOptions: { moduleTypes: { ".js": "jsx" }, shimMissingExports: true },
  },
});
