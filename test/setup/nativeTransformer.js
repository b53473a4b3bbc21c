// Expo's Babel preset needs about 100 s for each platform's modules, so SWC compiles them instead.
const { transformSync } = require("@babel/core");
const { createTransformer: createSwcTransformer } = require("@swc/jest");

/** React Native and several of its libraries publish Flow source. */
const FLOW_PARSER = { syntax: "flow", jsx: true, all: true, components: true, enums: true };

function createCompiler({ platform, parser, isProjectSource }) {
  return createSwcTransformer({
    // A module then loads at its first use, so a test loads only the screens that it opens.
    module: { type: "commonjs", lazy: true },
    sourceMaps: true,
    inlineSourcesContent: false,
    jsc: {
      parser,
      transform: {
        reactCompiler: isProjectSource,
        react: { runtime: "automatic" },
        useDefineForClassFields: false,
        optimizer: { simplify: false, globals: { envs: { EXPO_OS: JSON.stringify(platform) } } },
      },
    },
  });
}

/** Reanimated finds the dependencies of an animation through its Babel plugin. */
function addWorklets({ code, map }, filename) {
  return transformSync(code, {
    filename,
    configFile: false,
    inputSourceMap: JSON.parse(map),
    sourceMaps: true,
    plugins: ["react-native-worklets/plugin"],
  });
}

function createTransformer({ platform, syntax, isProjectSource }) {
  const parser = syntax === "flow" ? FLOW_PARSER : { syntax };
  const { getCacheKey, process } = createCompiler({ platform, parser, isProjectSource });
  return {
    getCacheKey,
    process: (source, filename, options) => {
      const output = process(source, filename, options);
      const hasWorklets = isProjectSource && source.includes('from "react-native-reanimated"');
      return hasWorklets ? addWorklets(output, filename) : output;
    },
  };
}

module.exports = { createTransformer };
