import { writeFileSync } from "node:fs";
import path from "node:path";

import { TONE_IDS, type ToneId } from "../src/models/Tone";
import { encodeWav } from "./audio/encodeWav";
import { BELL, MARIMBA, MUSIC_BOX } from "./audio/instruments";
import { createSequence, type Score, synthesizeLoop } from "./audio/synthesizeLoop";

const SAMPLE_RATE_HZ = 22_050;
const OUTPUT_DIRECTORY = path.join(__dirname, "../android/app/src/main/res/raw");

// The melodies stay above 500 Hz, below which a phone's speaker produces little output.
const SCORES: Record<ToneId, Score> = {
  first_light: {
    instrument: MARIMBA,
    durationSec: 4.8,
    notes: [
      ...createSequence([74, 78, 81, 86, null, 81, 83, null, 79, 83, 86, 90, 88, null, 81], 0.3),
      ...createSequence([62, 66, 67, 69], 1.2, 0.5),
    ],
  },
  music_box: {
    instrument: MUSIC_BOX,
    durationSec: 4.8,
    notes: [
      ...createSequence([88, 91, 96, 95, 91, 86, 89, 93, 96, 91, 89, 86], 0.4),
      ...createSequence([72, 79, 76, 71, 79, 74, 69, 77, 72, 67, 74, 71], 0.4, 0.45),
    ],
  },
  harbor_bell: {
    instrument: BELL,
    durationSec: 4.5,
    notes: createSequence([81, 81, null, 76, null, 78, 78, null, 74], 0.45),
  },
};

for (const toneId of TONE_IDS) {
  const outputPath = path.join(OUTPUT_DIRECTORY, `tone_${toneId}.wav`);
  const wavBytes = encodeWav(synthesizeLoop(SCORES[toneId], SAMPLE_RATE_HZ), SAMPLE_RATE_HZ);
  writeFileSync(outputPath, wavBytes);
  console.log(`${path.basename(outputPath)}: ${wavBytes.length} bytes`);
}
