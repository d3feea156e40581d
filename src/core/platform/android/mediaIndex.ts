import { Buffer } from "buffer";
import { readFile } from "react-native-fs";

import type { MediaIndex, TrackRow } from "../adapters/media";
import NativeMediaIndex, { type MediaStoreRow } from "../native/NativeMediaIndex";

const TRACK_URI_PREFIX = "content://media/external/audio/media/";
const UNKNOWN_ARTIST = "<unknown>";
const DISC_MULTIPLIER = 1000;

function getTrackUri(trackId: number): string {
  return `${TRACK_URI_PREFIX}${trackId}`;
}

function parseTrackId(trackUri: string): number | null {
  const trackId = Number(trackUri.slice(TRACK_URI_PREFIX.length));
  return Number.isSafeInteger(trackId) && getTrackUri(trackId) === trackUri ? trackId : null;
}

function toTrackRow(row: MediaStoreRow): TrackRow {
  const separatorIndex = row.path.lastIndexOf("/");
  return {
    uri: getTrackUri(row.id),
    directory: row.path.slice(0, separatorIndex),
    fileName: row.path.slice(separatorIndex + 1),
    title: row.title || null,
    artist: row.artist && row.artist !== UNKNOWN_ARTIST ? row.artist : null,
    albumId: row.albumId,
    discNumber: Math.floor(row.encodedTrackNumber / DISC_MULTIPLIER) || null,
    trackNumber: row.encodedTrackNumber % DISC_MULTIPLIER || null,
    durationMs: row.durationMs,
  };
}

export const mediaIndex: MediaIndex = {
  async listDirectories() {
    const directories = await NativeMediaIndex.listDirectories();
    return directories.map(({ path, trackCount, coverTrackId }) => ({
      path,
      trackCount,
      coverTrackUri: getTrackUri(coverTrackId),
    }));
  },

  async listTracks(directory) {
    return (await NativeMediaIndex.listTracks(directory)).map(toTrackRow);
  },

  async searchTracks(terms, { offset, limit }) {
    const { rows, totalCount } = await NativeMediaIndex.searchTracks(terms, offset, limit);
    return { rows: rows.map(toTrackRow), totalCount };
  },

  async findTrack(trackUri) {
    const trackId = parseTrackId(trackUri);
    const row = trackId === null ? null : await NativeMediaIndex.findTrack(trackId);
    return row ? toTrackRow(row) : null;
  },

  async getArtworkUri(trackUri) {
    const trackId = parseTrackId(trackUri);
    return trackId === null ? null : NativeMediaIndex.getArtworkUri(trackId);
  },

  async readArtwork(artworkUri) {
    const base64 = await readFile(artworkUri, "base64");
    return { bytes: Buffer.from(base64, "base64"), mimeType: "image/jpeg" };
  },
};
