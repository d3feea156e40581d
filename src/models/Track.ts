export const MAX_QUERY_LENGTH = 200;

/** An audio file of the media index. Tracks are never stored. */
export interface Track {
  uri: string;
  /** The title tag, or the file name if the file has none. */
  title: string;
  artist: string | null;
  albumId: string | null;
  /** The absolute path of the containing directory. */
  directory: string;
  durationMs: number;
}

export interface MusicDirectory {
  /** The absolute path, which identifies the directory. */
  path: string;
  name: string;
  trackCount: number;
}

export interface PageRange {
  offset: number;
  limit: number;
}

export interface TrackPage {
  tracks: Track[];
  totalCount: number;
}
