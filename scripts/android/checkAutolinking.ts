import { existsSync } from "node:fs";
import path from "node:path";

import packageJson from "../../package.json";
import { PROJECT_ROOT, readScriptOutput, resolvePackageFile } from "./runCommand";

function runAutolinking<Output>(command: string): Output {
  const scriptPath = resolvePackageFile("expo", "bin/autolinking");
  return JSON.parse(readScriptOutput(scriptPath, [command, "--platform", "android", "--json"]));
}

function hasAndroidProject(packageName: string): boolean {
  const directory = path.join(PROJECT_ROOT, "node_modules", packageName, "android");
  return ["build.gradle", "build.gradle.kts"].some((fileName) => existsSync(path.join(directory, fileName)));
}

/** Checks that Gradle would link every dependency that has an Android project. */
export function checkAutolinking(): string {
  const { dependencies } = runAutolinking<{ dependencies: object }>("react-native-config");
  const { modules } = runAutolinking<{ modules: { packageName: string }[] }>("resolve");
  const linkedNames = new Set([...Object.keys(dependencies), ...modules.map(({ packageName }) => packageName)]);
  const missingNames = Object.keys(packageJson.dependencies).filter(
    (packageName) => hasAndroidProject(packageName) && !linkedNames.has(packageName),
  );
  if (missingNames.length > 0) {
    throw new Error(`Autolinking omits ${missingNames.join(", ")}`);
  }
  return `${linkedNames.size} native packages`;
}
