import { atom } from "jotai/vanilla";

import { BoundedCache } from "../../core/BoundedCache";
import type { TrackRow } from "../../core/platform/adapters/media";
import type { Runtime } from "../../core/Runtime";
import { createNaturalSortKey, sortByKey } from "../../core/sorting";
import type { MusicDirectory, PageRange, Track, TrackPage } from "../../models/Track";
import { describeValue, ValidationError } from "../../models/validation";
import { getDirectoryName } from "./directoryNames";
import { removeExtension, sortTrackRows } from "./trackOrder";

export interface LibraryDirectory extends MusicDirectory {
  coverTrackUri: string;
}

const MAX_CACHED_DIRECTORY_COUNT = 4;
const MAX_SEARCH_TERM_COUNT = 10;

const trackCacheAtom = atom(() => new BoundedCache<Promise<Track[]>>(MAX_CACHED_DIRECTORY_COUNT));

function createTrack(row: TrackRow): Track {
  return {
    uri: row.uri,
    title: row.title?.trim() || removeExtension(row.fileName),
    artist: row.artist?.trim() || null,
    albumId: row.albumId,
    directory: row.directory,
    durationMs: row.durationMs,
  };
}

export function clearTrackCache({ store }: Runtime): void {
  store.get(trackCacheAtom).clear();
}

/** Lists the directories by name. */
export async function listDirectories({ adapters }: Runtime): Promise<LibraryDirectory[]> {
  const rows = await adapters.mediaIndex.listDirectories();
  const directories = rows.map((row) => ({ ...row, name: getDirectoryName(row.path) }));
  return sortByKey(directories, ({ name, path }) => `${createNaturalSortKey(name)}\0${path}`);
}

/** Lists the directories, and makes the next `listTracks` call query the index again. */
export function refreshDirectories(runtime: Runtime): Promise<LibraryDirectory[]> {
  clearTrackCache(runtime);
  return listDirectories(runtime);
}

/** Lists the tracks of `directory` in play order. The result is cached until the next refresh. */
export async function listTracks(
  { store, adapters }: Runtime,
  directory: string,
): Promise<Track[]> {
  const cache = store.get(trackCacheAtom);
  let tracks: Track[] = [];
  try {
    tracks = await cache.getOrCreate(directory, async () =>
      sortTrackRows(await adapters.mediaIndex.listTracks(directory)).map(createTrack),
    );
    return tracks;
  } finally {
    // A failed or empty query can succeed later, for example after an SD card is mounted.
    if (tracks.length === 0) {
      cache.delete(directory);
    }
  }
}

/** As `listTracks`, but rejects with a `ValidationError` if `directory` has no track. */
export async function requireTracks(runtime: Runtime, directory: string): Promise<Track[]> {
  const tracks = await listTracks(runtime, directory);
  if (tracks.length === 0) {
    throw new ValidationError(
      "directory",
      `must be in the music library, received ${describeValue(directory)}`,
    );
  }
  return tracks;
}

/** Finds the tracks whose title or artist contains every word of `query`. */
export async function searchTracks(
  { adapters }: Runtime,
  query: string,
  page: PageRange,
): Promise<TrackPage> {
  const terms = query.split(/\s+/).filter(Boolean).slice(0, MAX_SEARCH_TERM_COUNT);
  if (terms.length === 0) {
    return { tracks: [], totalCount: 0 };
  }
  const { rows, totalCount } = await adapters.mediaIndex.searchTracks(terms, page);
  return { tracks: rows.map(createTrack), totalCount };
}

/** Resolves to null if the index does not list `trackUri` or the media permission is missing. */
export async function findTrack({ adapters }: Runtime, trackUri: string): Promise<Track | null> {
  if (!(await adapters.mediaPermission.isGranted())) {
    return null;
  }
  const row = await adapters.mediaIndex.findTrack(trackUri);
  return row && createTrack(row);
}
