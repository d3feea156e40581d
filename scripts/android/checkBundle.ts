import { readFileSync } from "node:fs";
import path from "node:path";

import { OUTPUT_DIRECTORY, PROJECT_ROOT, runExpo } from "./runCommand";

export const BUNDLE_PATH = path.join(OUTPUT_DIRECTORY, "index.js");

const SOURCE_MAP_PATH = `${BUNDLE_PATH}.map`;
const FORBIDDEN_MODULE_PATTERN = /^(dev|test)\/|node_modules\/(react-native-web|react-dom)\//;

function listBundledModules(): string[] {
  const sourceMap: { sources: string[] } = JSON.parse(readFileSync(SOURCE_MAP_PATH, "utf8"));
  return sourceMap.sources.map((source) => source.replace(PROJECT_ROOT, "").replaceAll("\\", "/").replace(/^\//, ""));
}

/** Builds the production bundle as Gradle does, and rejects development code in it. */
export function checkBundle(): string {
  runExpo([
    "export:embed",
    "--platform=android",
    "--dev=false",
    "--minify=false",
    `--entry-file=${path.join(PROJECT_ROOT, "index.ts")}`,
    `--bundle-output=${BUNDLE_PATH}`,
    `--sourcemap-output=${SOURCE_MAP_PATH}`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, "res")}`,
  ]);
  const modulePaths = listBundledModules();
  if (!modulePaths.includes("index.ts")) {
    throw new Error(`${SOURCE_MAP_PATH} does not list index.ts relative to the project root`);
  }
  const forbiddenPaths = modulePaths.filter((modulePath) => FORBIDDEN_MODULE_PATTERN.test(modulePath));
  if (forbiddenPaths.length > 0) {
    throw new Error(`The bundle contains development modules:\n${forbiddenPaths.join("\n")}`);
  }
  return `${modulePaths.length} modules, none from dev/, test/ or react-native-web`;
}
