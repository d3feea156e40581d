import type { TrackRow } from "../../src/core/platform/adapters/media";
import { SeededRandomSource } from "./fakeSystem";
import { buildTrackRow, MUSIC_ROOT } from "./storedData";

const WORDS = [
  "Amber",
  "blue",
  "Café",
  "dawn",
  "Echo",
  "field",
  "Glass",
  "harbor",
  "Île",
  "June",
  "lantern",
  "Moon",
  "north",
  "Orbit",
  "rain",
  "Señal",
  "tide",
  "Über",
  "valley",
  "夜明け",
];

const LARGE_DIRECTORY_SHARE = 0.6;
const ALBUM_TRACK_COUNT = 20;

export const LARGE_DIRECTORY = `${MUSIC_ROOT}/All songs`;

/** Returns unordered rows: 60% of them in `LARGE_DIRECTORY`, and the others in albums of 20. */
export function generateLibrary(trackCount: number, seed = 1): TrackRow[] {
  const random = new SeededRandomSource(seed);
  const pickInteger = (limit: number): number => Math.floor(random.getFraction() * limit);
  const pickWord = (): string => WORDS[pickInteger(WORDS.length)];

  return Array.from({ length: trackCount }, (_, index) => {
    const title = `${pickWord()} ${pickWord()} ${pickInteger(1000)}`;
    const isInAlbum = index >= trackCount * LARGE_DIRECTORY_SHARE;
    return buildTrackRow(index, {
      directory: isInAlbum
        ? `${MUSIC_ROOT}/Volume ${Math.floor(index / ALBUM_TRACK_COUNT)}`
        : LARGE_DIRECTORY,
      fileName: `${title}.mp3`,
      title,
      artist: `The ${pickWord()} Ensemble`,
      trackNumber: isInAlbum ? (index % ALBUM_TRACK_COUNT) + 1 : null,
      durationMs: 120_000 + pickInteger(240_000),
    });
  });
}
