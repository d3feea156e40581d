import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import { writeSampleMusic } from "../../../dev/server/sampleMusic";
import { encodeWav } from "../../../scripts/audio/encodeWav";
import { PROJECT_DIRECTORY } from "./previewConfig";

const SAMPLE_RATE_HZ = 8000;

export const MUSIC_DIRECTORY = path.join(PROJECT_DIRECTORY, "build/test-music");

export const SPECIAL_FILE_NAMES = ["No #1 at 100%.wav", "Déjà vu.WAV", "夜明け 🌙.wav"];

function encodeSineWave(durationSec: number) {
  const samples = new Float32Array(durationSec * SAMPLE_RATE_HZ).map(
    (_, index) => Math.sin(index / 3) / 4,
  );
  return encodeWav(samples, SAMPLE_RATE_HZ);
}

function writeMusicFile(directoryName: string, fileName: string, content: Buffer | string) {
  mkdirSync(path.join(MUSIC_DIRECTORY, directoryName), { recursive: true });
  writeFileSync(path.join(MUSIC_DIRECTORY, directoryName, fileName), content);
}

/** Writes the sample albums, untagged files with special names, and a directory with a bad file. */
export function writeTestMusic() {
  writeSampleMusic(MUSIC_DIRECTORY);
  SPECIAL_FILE_NAMES.forEach((fileName) =>
    writeMusicFile("Special #names", fileName, encodeSineWave(30)),
  );
  writeMusicFile("Short tracks", "1 First.wav", encodeSineWave(1));
  writeMusicFile("Short tracks", "2 Corrupt.wav", "not audio");
  writeMusicFile("Short tracks", "10 Last.wav", encodeSineWave(30));
}
