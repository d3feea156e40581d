import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

export const MAIN_DIRECTORY = path.resolve(__dirname, "../../android/app/src/main");

export function readMainFile(relativePath: string): string {
  return readFileSync(path.join(MAIN_DIRECTORY, relativePath), "utf8");
}

/** Lists the files below `directory` as paths relative to MAIN_DIRECTORY. */
export function listMainFiles(directory: string): string[] {
  return readdirSync(path.join(MAIN_DIRECTORY, directory), { recursive: true, encoding: "utf8" })
    .filter((relativePath) => path.extname(relativePath) !== "")
    .map((relativePath) => path.join(directory, relativePath));
}

export function readKotlinClass(className: string): string {
  const filePath = listMainFiles("java").find((candidate) => path.basename(candidate) === `${className}.kt`);
  if (filePath === undefined) {
    throw new Error(`No Kotlin file for class ${className}`);
  }
  return readMainFile(filePath);
}

/** Returns the first capture group of each match of `pattern`. */
export function listCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match[1]);
}
