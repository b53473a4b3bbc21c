// Babel needs about 100 s for each platform's modules, so SWC compiles all that it can.
const { createTransformer: createSwcTransformer } = require("@swc/jest");
const { createTransformer: createBabelTransformer } = require("babel-jest").default;

/** React Native and several of its libraries publish Flow source. */
const FLOW_PARSER = { syntax: "flow", jsx: true, all: true, components: true, enums: true };

function createTransformer({ platform }) {
  const createSwc = (parser, reactCompiler = false) =>
    createSwcTransformer({
      module: { type: "commonjs", lazy: true },
      jsc: {
        parser,
        transform: {
          reactCompiler,
          react: { runtime: "automatic" },
          useDefineForClassFields: false,
          optimizer: { simplify: false, globals: { envs: { EXPO_OS: `"${platform}"` } } },
        },
      },
    });
  const flowTransformer = createSwc(FLOW_PARSER);
  const typeScriptTransformer = createSwc({ syntax: "typescript" });
  const appTransformer = createSwc({ syntax: "typescript" }, true);
  const workletTransformer = createBabelTransformer({
    caller: { name: "metro", bundler: "jest", platform, supportsReactCompiler: true },
  });

  function selectTransformer(source, filePath) {
    if (!/\.tsx?$/.test(filePath)) return flowTransformer;
    if (filePath.includes("node_modules")) return typeScriptTransformer;
    return source.includes('from "react-native-reanimated"') ? workletTransformer : appTransformer;
  }

  return {
    process: (source, filePath, options) =>
      selectTransformer(source, filePath).process(source, filePath, options),
    getCacheKey: (source, filePath, options) =>
      selectTransformer(source, filePath).getCacheKey(source, filePath, options),
  };
}

module.exports = { createTransformer };
