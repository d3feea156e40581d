import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import NodeID3 from "node-id3";

import { encodeRiffChunk, encodeWav } from "../../scripts/audio/encodeWav";
import { BELL, type Instrument, MARIMBA, MUSIC_BOX } from "../../scripts/audio/instruments";
import { createSequence, synthesizeLoop } from "../../scripts/audio/synthesizeLoop";
import { SeededRandomSource } from "../standins/fakeSystem";

interface SampleAlbum {
  name: string;
  instrument: Instrument;
  coverColors: [skyTop: string, skyBottom: string, hill: string];
  titles: string[];
}

const ARTIST = "Duskdial samples";
const SAMPLE_RATE_HZ = 11025;
const NOTE_COUNT = 8;
const NOTE_STEP_SEC = 0.75;
const LOOP_COUNT = 5;
const PENTATONIC_PITCHES = [60, 62, 64, 67, 69, 72, 74, 76];

const ALBUMS: SampleAlbum[] = [
  {
    name: "Ambient",
    instrument: BELL,
    coverColors: ["#2F8F83", "#5A6FD0", "#14332F"],
    titles: ["Low tide", "Lighthouse", "Fog over the bay"],
  },
  {
    name: "Evening chimes",
    instrument: MUSIC_BOX,
    coverColors: ["#35308F", "#C060B4", "#171233"],
    titles: [
      "Moonrise",
      "Berceuse étoilée",
      "Lanterns on the water",
      "Slow orbit",
      "Nocturne for a music box left open on the windowsill during the first snowfall of the year, long after midnight",
    ],
  },
  {
    name: "Morning marimba",
    instrument: MARIMBA,
    coverColors: ["#95306E", "#E0A060", "#33122A"],
    titles: ["First coffee", "Open window", "Garden path"],
  },
  {
    name: "Rain and sea",
    instrument: MARIMBA,
    coverColors: ["#2F7090", "#8A68D0", "#142A33"],
    titles: ["Drizzle", "Tin roof", "After the storm"],
  },
];

function drawCover([skyTop, skyBottom, hill]: SampleAlbum["coverColors"]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="240" height="240" viewBox="0 0 60 60">
    <linearGradient id="sky" x2="0" y2="0.8"><stop stop-color="${skyTop}"/><stop offset="1" stop-color="${skyBottom}"/></linearGradient>
    <rect width="60" height="60" fill="url(#sky)"/>
    <circle cx="40" cy="20" r="8" fill="#FFF3DC"/>
    <ellipse cx="14" cy="60" rx="52" ry="24" fill="${hill}"/>
  </svg>`;
}

function synthesizeTrack(instrument: Instrument, random: SeededRandomSource): Float32Array {
  const pitches = Array.from(
    { length: NOTE_COUNT },
    () => PENTATONIC_PITCHES[Math.floor(random.getFraction() * PENTATONIC_PITCHES.length)],
  );
  const notes = createSequence(pitches, NOTE_STEP_SEC);
  const loop = synthesizeLoop(
    { instrument, notes, durationSec: NOTE_COUNT * NOTE_STEP_SEC },
    SAMPLE_RATE_HZ,
  );
  return new Float32Array(loop.length * LOOP_COUNT).map((_, index) => loop[index % loop.length]);
}

/** Encodes a WAV file with ID3 `tags`. */
function encodeTaggedWav(samples: Float32Array, sampleRateHz: number, tags: NodeID3.Tags): Buffer {
  return encodeWav(samples, sampleRateHz, [encodeRiffChunk("id3 ", NodeID3.create(tags))]);
}

/** Synthesizes a few short tagged albums in `outputDirectory`. */
export function writeSampleMusic(outputDirectory: string): void {
  const random = new SeededRandomSource();
  for (const { name, instrument, coverColors, titles } of ALBUMS) {
    const image = {
      mime: "image/svg+xml",
      type: { id: 3 },
      description: "Cover",
      imageBuffer: Buffer.from(drawCover(coverColors)),
    };
    mkdirSync(path.join(outputDirectory, name), { recursive: true });
    titles.forEach((title, index) => {
      const tags = { title, artist: ARTIST, album: name, trackNumber: String(index + 1), image };
      const file = encodeTaggedWav(synthesizeTrack(instrument, random), SAMPLE_RATE_HZ, tags);
      writeFileSync(path.join(outputDirectory, name, `${index + 1}.wav`), file);
    });
  }
}
