import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

// Writes the data of the licenses screen: every production dependency and the two digit fonts.

interface PackageManifest {
  version: string;
  license?: string;
  dependencies?: Record<string, string>;
}

const OUTPUT_FILE = "src/generated/licenses.json";
const FONT_PACKAGES = ["@expo-google-fonts/barlow-semi-condensed", "dseg"];

/** Build tools that the libraries list as dependencies. None of their code is in the app. */
const BUILD_TOOL_PATTERN =
  /^(@types\/|@babel\/(?!runtime)|@expo\/|@react-native\/(codegen|community-cli-plugin|gradle-plugin)|babel-|hermes-compiler|metro-source-map|commander|yargs|tinyglobby|ws$|plist|find-up)/;

const LICENSE_FILE_PATTERN = /licen[sc]e/i;

function readManifest(packageDirectory: string): PackageManifest {
  return JSON.parse(readFileSync(path.join(packageDirectory, "package.json"), "utf8"));
}

function findPackageDirectory(name: string, parentDirectory: string): string {
  const directory = path.resolve(parentDirectory, "node_modules", name);
  if (existsSync(directory)) {
    return directory;
  }
  if (path.resolve(parentDirectory) === process.cwd()) {
    throw new Error(`Package "${name}" is not installed`);
  }
  return findPackageDirectory(name, path.dirname(parentDirectory));
}

/** Returns the directory of each package in the app, by name. */
function collectPackageDirectories(): Map<string, string> {
  const rootNames = [...Object.keys(readManifest(".").dependencies ?? {}), ...FONT_PACKAGES];
  const directories = new Map(rootNames.map((name) => [name, findPackageDirectory(name, ".")]));
  // The iteration also visits the entries that it adds.
  for (const directory of directories.values()) {
    for (const name of Object.keys(readManifest(directory).dependencies ?? {})) {
      if (!directories.has(name) && !BUILD_TOOL_PATTERN.test(name)) {
        directories.set(name, findPackageDirectory(name, directory));
      }
    }
  }
  return directories;
}

function readLicenseParagraphs(packageDirectory: string): string[] {
  return readdirSync(packageDirectory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && LICENSE_FILE_PATTERN.test(entry.name))
    .flatMap(({ name }) => readFileSync(path.join(packageDirectory, name), "utf8").split(/\n\s*\n/))
    .map((paragraph) => paragraph.replace(/\s+/g, " ").trim())
    .filter(Boolean);
}

const packages = [...collectPackageDirectories()]
  .sort(([firstName], [secondName]) => firstName.localeCompare(secondName))
  .map(([name, directory]) => {
    const { version, license = "" } = readManifest(directory);
    return { name, version, license, paragraphs: readLicenseParagraphs(directory) };
  });

// Most licenses differ only in their copyright line, so each paragraph is stored once.
const distinctParagraphs = [...new Set(packages.flatMap(({ paragraphs }) => paragraphs))];

mkdirSync(path.dirname(OUTPUT_FILE), { recursive: true });
writeFileSync(
  OUTPUT_FILE,
  JSON.stringify({
    paragraphs: distinctParagraphs,
    packages: packages.map(({ paragraphs, ...identity }) => ({
      ...identity,
      paragraphIndexes: paragraphs.map((paragraph) => distinctParagraphs.indexOf(paragraph)),
    })),
  }),
);
