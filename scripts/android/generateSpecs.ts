import { mkdirSync, readdirSync } from "node:fs";
import path from "node:path";

import packageJson from "../../package.json";
import { readScriptOutput, resolvePackageFile } from "./runCommand";

/** Runs the two codegen steps of Gradle's build. Returns the paths of the Java spec classes. */
export function generateSpecs(outputDirectory: string): string[] {
  const { name, jsSrcsDir, android } = packageJson.codegenConfig;
  const schemaPath = path.join(outputDirectory, "schema.json");
  mkdirSync(outputDirectory, { recursive: true });

  readScriptOutput(
    resolvePackageFile("@react-native/codegen", "lib/cli/combine/combine-js-to-schema-cli.js", "react-native"),
    ["--platform", "android", schemaPath, jsSrcsDir],
  );
  readScriptOutput(resolvePackageFile("react-native", "scripts/generate-specs-cli.js"), [
    "--platform=android",
    `--schemaPath=${schemaPath}`,
    `--outputDir=${outputDirectory}`,
    `--libraryName=${name}`,
    `--javaPackageName=${android.javaPackageName}`,
  ]);

  const javaDirectory = path.join(outputDirectory, "java", ...android.javaPackageName.split("."));
  return readdirSync(javaDirectory).map((fileName) => path.join(javaDirectory, fileName));
}
