import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const DEVELOPMENT_SOURCE = /^[./]*(dev|test|bench)\//;

function findPhoneSourceMap(platform: string): string {
  const directory = `dist/phone/_expo/static/js/${platform}`;
  const fileName = readdirSync(directory).find((name) => name.endsWith(".map"));
  assert(fileName, `${directory} has no source map`);
  return path.join(directory, fileName);
}

/** Fails unless the bundle includes `entryFile` and nothing from dev/, test/ or bench/. */
function checkBundle(sourceMapPath: string, entryFile: string): void {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, "utf8")) as { sources: string[] };
  assert(
    sources.some((source) => source.replace(/^[./]*/, "") === entryFile),
    `${sourceMapPath} does not list ${entryFile}`,
  );
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
  );
  console.log(`${sourceMapPath}: ${sources.length} modules, none for development`);
}

checkBundle(findPhoneSourceMap("ios"), "client/index.ts");
checkBundle(findPhoneSourceMap("android"), "client/index.ts");
checkBundle("dist/server.js.map", "server/index.ts");
