/// <reference path="../portal/subsetFont.d.ts" />
import { createHash } from "node:crypto";
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";

import subsetFont from "subset-font";
import { build } from "vite";
import { viteSingleFile } from "vite-plugin-singlefile";

// Builds portal/ into one HTML document, with the hashes that its Content-Security-Policy needs.

const OUTPUT_FILE = "src/generated/portalPage.json";
const BUILD_DIRECTORY = path.resolve("build/portal");
const MAX_PAGE_BYTES = 150_000;

const DIGIT_FONT_MODULE =
  "@expo-google-fonts/barlow-semi-condensed/500Medium/BarlowSemiCondensed_500Medium.ttf";
const DIGIT_FONT_CHARACTERS = "0123456789: AMP";

/** Returns the path of a font file that has only the glyphs of a time. */
async function writeDigitFont(): Promise<string> {
  const font = readFileSync(createRequire(import.meta.url).resolve(DIGIT_FONT_MODULE));
  const subset = await subsetFont(font, DIGIT_FONT_CHARACTERS, {
    targetFormat: "woff2",
    keepFeatures: ["tnum"],
    noHinting: true,
  });
  const fontFile = path.join(BUILD_DIRECTORY, "digits.woff2");
  mkdirSync(BUILD_DIRECTORY, { recursive: true });
  writeFileSync(fontFile, subset);
  return fontFile;
}

async function bundlePage(): Promise<string> {
  await build({
    configFile: false,
    root: "portal",
    logLevel: "warn",
    resolve: { alias: { "@digit-font": await writeDigitFont() } },
    build: { outDir: BUILD_DIRECTORY, emptyOutDir: false, modulePreload: false },
    plugins: [viteSingleFile()],
  });
  return readFileSync(path.join(BUILD_DIRECTORY, "index.html"), "utf8");
}

function getInlineSource(html: string, tagName: "script" | "style"): string {
  const matches = [...html.matchAll(new RegExp(`<${tagName}[^>]*>(.*?)</${tagName}>`, "gs"))];
  if (matches.length !== 1) {
    throw new Error(`The page must have one <${tagName}> element, found ${matches.length}`);
  }
  return matches[0][1];
}

/** Hermes stores an ASCII string in one byte per character, and any other string in two. */
function escapeScriptToAscii(html: string): string {
  const escapeCodeUnit = (codeUnit: string): string =>
    `\\u${codeUnit.charCodeAt(0).toString(16).padStart(4, "0")}`;
  return html.replace(getInlineSource(html, "script"), (script) =>
    script.replace(/[\u0080-\uffff]/g, escapeCodeUnit),
  );
}

function hashSource(source: string): string {
  return `sha256-${createHash("sha256").update(source).digest("base64")}`;
}

/** An unchanged file keeps its timestamp, so that a running bundler does not reload the app. */
function writeFileIfChanged(file: string, content: string): void {
  if (!existsSync(file) || readFileSync(file, "utf8") !== content) {
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(file, content);
  }
}

const html = escapeScriptToAscii(await bundlePage());
const byteCount = Buffer.byteLength(html);
if (byteCount > MAX_PAGE_BYTES) {
  throw new Error(`The page must have at most ${MAX_PAGE_BYTES} bytes, found ${byteCount}`);
}

writeFileIfChanged(
  OUTPUT_FILE,
  JSON.stringify({
    html,
    scriptHash: hashSource(getInlineSource(html, "script")),
    styleHash: hashSource(getInlineSource(html, "style")),
  }),
);
console.log(`Portal page: ${byteCount} of ${MAX_PAGE_BYTES} bytes`);
