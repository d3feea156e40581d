import { readFileSync } from "node:fs";
import path from "node:path";

import { TONE_IDS } from "../../src/models/Tone";
import { listCaptures, listMainFiles, MAIN_DIRECTORY, readKotlinClass, readMainFile } from "./projectFiles";

const WAV_HEADER_BYTE_COUNT = 44;

function listDefinedResources(): string[] {
  return listMainFiles("res").flatMap((filePath) => {
    const [resourceType] = path.basename(path.dirname(filePath)).split("-");
    if (resourceType !== "values") {
      return [`${resourceType}/${path.parse(filePath).name}`];
    }
    const definitions = readMainFile(filePath).matchAll(/<(\w+) name="([\w.]+)"/g);
    return [...definitions].map(([, type, name]) => `${type}/${name}`);
  });
}

function readToneSamples(toneId: string): number[] {
  const bytes = readFileSync(path.join(MAIN_DIRECTORY, `res/raw/tone_${toneId}.wav`));
  const data = Uint8Array.from(bytes.subarray(WAV_HEADER_BYTE_COUNT));
  return Array.from(new Int16Array(data.buffer), (sample) => sample / 0x7fff);
}

test("defines each resource that Kotlin references", () => {
  const source = listMainFiles("java").map(readMainFile).join("\n");
  const references = listCaptures(source, /(?<![\w.])R\.(\w+\.\w+)/g).map((name) => name.replace(".", "/"));

  expect(listDefinedResources()).toEqual(expect.arrayContaining(references));
});

test("defines each resource that XML references", () => {
  const filePaths = ["AndroidManifest.xml", ...listMainFiles("res")].filter((filePath) => filePath.endsWith(".xml"));
  const references = listCaptures(filePaths.map(readMainFile).join("\n"), /@(\w+\/[\w.]+)["<]/g);

  expect(listDefinedResources()).toEqual(expect.arrayContaining(references));
});

test("bundles each clock font under its family name", () => {
  expect(listMainFiles("assets/fonts").map((filePath) => path.parse(filePath).name).sort()).toEqual([
    "BarlowSemiCondensed_200ExtraLight",
    "BarlowSemiCondensed_500Medium",
    "DSEG7Classic-BoldItalic",
  ]);
});

test("sounds the default tone on the fallback channel", () => {
  expect(readKotlinClass("FallbackNotification")).toContain(`TONE_ID = "${TONE_IDS[0]}"`);
});

describe.each(TONE_IDS)("the tone %s", (toneId) => {
  const samples = readToneSamples(toneId);

  test("has an RMS level above -14 dBFS", () => {
    const meanSquare = samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length;

    expect(10 * Math.log10(meanSquare)).toBeGreaterThan(-14);
  });

  test("loops with a step no larger than those just before it", () => {
    const tail = samples.slice(-200);
    const steps = tail.slice(1).map((sample, index) => Math.abs(sample - tail[index]));

    expect(Math.abs(samples[0] - tail[tail.length - 1])).toBeLessThanOrEqual(Math.max(...steps));
  });
});
