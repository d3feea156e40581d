import { createHash } from "node:crypto";
import { readdir } from "node:fs/promises";
import path from "node:path";

import { parseFile } from "music-metadata";

import { catchAndLog } from "../../src/core/logging";
import type { TrackRow } from "../../src/core/platform/adapters/media";
import { MUSIC_ROOT } from "../standins/storedData";

export interface ScannedTrack {
  filePath: string;
  row: TrackRow & { hasArtwork: boolean };
}

const AUDIO_FILE_PATTERN = /\.(aac|flac|m4a|m4b|mp3|oga|ogg|opus|wav)$/i;

async function scanFile(musicDirectory: string, relativePath: string): Promise<ScannedTrack> {
  const filePath = path.join(musicDirectory, relativePath);
  // Like MediaStore, the scan also lists a file whose tags it cannot read.
  const metadata = await catchAndLog(
    `Reading the tags of ${relativePath}`,
    parseFile(filePath, { duration: true }),
  );
  const id = createHash("sha256").update(relativePath).digest().readUIntBE(0, 6);
  return {
    filePath,
    row: {
      uri: `/media/tracks/${id}`,
      directory: path.posix.join(MUSIC_ROOT, ...path.dirname(relativePath).split(path.sep)),
      fileName: path.basename(relativePath),
      title: metadata?.common.title ?? null,
      artist: metadata?.common.artist ?? null,
      albumId: metadata?.common.album ?? null,
      discNumber: metadata?.common.disk.no ?? null,
      trackNumber: metadata?.common.track.no ?? null,
      durationMs: Math.round((metadata?.format.duration ?? 0) * 1000),
      hasArtwork: Boolean(metadata?.common.picture?.length),
    },
  };
}

/** Returns a function that lists the audio files below `musicDirectory`. It reads each file once. */
export function createMusicScanner(musicDirectory: string): () => Promise<ScannedTrack[]> {
  const tracksByPath = new Map<string, ScannedTrack>();
  return async () => {
    const relativePaths = await readdir(musicDirectory, { recursive: true });
    const tracks: ScannedTrack[] = [];
    for (const relativePath of relativePaths.filter((name) => AUDIO_FILE_PATTERN.test(name))) {
      const track =
        tracksByPath.get(relativePath) ?? (await scanFile(musicDirectory, relativePath));
      tracksByPath.set(relativePath, track);
      tracks.push(track);
    }
    return tracks;
  };
}
