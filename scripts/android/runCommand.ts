import { execFileSync } from "node:child_process";
import path from "node:path";

export const PROJECT_ROOT = path.resolve(__dirname, "../..");
export const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, "build", "android");

const COMMAND_OPTIONS = {
  cwd: PROJECT_ROOT,
  env: { ...process.env, EXPO_NO_TELEMETRY: "1" },
};

/** Resolves `filePath` in the copy of `packageName` that `parentPackageName` depends on. */
export function resolvePackageFile(packageName: string, filePath: string, parentPackageName = packageName): string {
  const parentDirectory = path.dirname(require.resolve(`${parentPackageName}/package.json`));
  const manifestPath = require.resolve(`${packageName}/package.json`, { paths: [parentDirectory] });
  return path.join(path.dirname(manifestPath), filePath);
}

/** Throws if the exit status is not 0. It uses no shell, so arguments need no quoting. */
export function runCommand(executablePath: string, commandArguments: string[]): void {
  execFileSync(executablePath, commandArguments, { ...COMMAND_OPTIONS, stdio: "inherit" });
}

/** Runs a script with the current Node and returns its standard output. */
export function readScriptOutput(scriptPath: string, scriptArguments: string[]): string {
  return execFileSync(process.execPath, [scriptPath, ...scriptArguments], { ...COMMAND_OPTIONS, encoding: "utf8" });
}

export function runExpo(expoArguments: string[]): void {
  runCommand(process.execPath, [resolvePackageFile("expo", "bin/cli"), ...expoArguments]);
}
