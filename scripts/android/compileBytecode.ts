import { statSync } from "node:fs";
import path from "node:path";

import { BUNDLE_PATH } from "./checkBundle";
import { OUTPUT_DIRECTORY, resolvePackageFile, runCommand } from "./runCommand";

const BYTECODE_PATH = path.join(OUTPUT_DIRECTORY, "index.hbc");

const COMPILER_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: "hermesc/osx-bin/hermesc",
  linux: "hermesc/linux64-bin/hermesc",
  win32: "hermesc/win64-bin/hermesc.exe",
};

export function compileBytecode(): string {
  const compilerPath = COMPILER_PATHS[process.platform];
  if (compilerPath === undefined) {
    throw new Error(`hermes-compiler has no executable for platform ${process.platform}`);
  }
  runCommand(resolvePackageFile("hermes-compiler", compilerPath, "react-native"), [
    "-emit-binary",
    "-O",
    "-w",
    // As in Gradle's build, this moves the debug information out of the bytecode.
    "-output-source-map",
    `-out=${BYTECODE_PATH}`,
    BUNDLE_PATH,
  ]);
  const sizeBytes = statSync(BYTECODE_PATH).size;
  return `${(sizeBytes / 1_000_000).toFixed(2)} MB (${sizeBytes} bytes)`;
}
