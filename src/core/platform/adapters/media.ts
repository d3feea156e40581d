import type { PageRange } from "../../../models/Track";
import type { Disposer } from "../../Disposer";
import type { Listener } from "../../Emitter";

export interface MediaPermission {
  isGranted(): Promise<boolean>;
  /** Shows the system prompt, unless the user has blocked it. Resolves to whether it is granted. */
  requestPermission(): Promise<boolean>;
}

export interface TrackRow {
  /** A content URI that ends in the row's numeric id. */
  uri: string;
  /** The absolute path of the containing directory. */
  directory: string;
  fileName: string;
  /** For an untagged file: null, or the file name without its extension. */
  title: string | null;
  artist: string | null;
  albumId: string | null;
  discNumber: number | null;
  trackNumber: number | null;
  /** 0 if unknown. */
  durationMs: number;
}

export interface DirectoryRow {
  /** An absolute path such as "/storage/emulated/0/Music/Jazz". */
  path: string;
  trackCount: number;
  /** The track whose artwork represents the directory. */
  coverTrackUri: string;
}

export interface Artwork {
  bytes: Uint8Array;
  mimeType: string;
}

/** Android's MediaStore. Without the media permission a query rejects or finds nothing. */
export interface MediaIndex {
  /** Unordered. */
  listDirectories(): Promise<DirectoryRow[]>;
  /** The tracks directly in `directory`, unordered. */
  listTracks(directory: string): Promise<TrackRow[]>;
  /** The tracks whose title or artist contains each of `terms` in any case, ordered by title. */
  searchTracks(terms: string[], page: PageRange): Promise<{ rows: TrackRow[]; totalCount: number }>;
  /** Resolves to null for any `trackUri` that the index does not list. */
  findTrack(trackUri: string): Promise<TrackRow | null>;
  /** Resolves to an image in a bounded cache, or to null if the track has no artwork. */
  getArtworkUri(trackUri: string): Promise<string | null>;
  /** `artworkUri` is a result of `getArtworkUri`. */
  readArtwork(artworkUri: string): Promise<Artwork>;
}

export interface PlayerItem {
  /** Identifies the item in events. The caller never reuses a key, not even for the same track. */
  key: string;
  uri: string;
  title: string;
  artist: string | null;
  artUri: string | null;
  durationMs: number;
}

export type PlayerEvent =
  /** Follows `play` and `pause`, and also a loss of audio focus or unplugged headphones. */
  | { type: "playingChanged"; playing: boolean; positionMs: number }
  /** The current item ended and the next item, `key`, became current. There is no next item now. */
  | { type: "advanced"; key: string }
  /** The current item, `key`, ended with no next item. Playback is paused. */
  | { type: "ended"; key: string }
  /** The current item, `key`, cannot be read. Nothing plays until the next `loadItem`. */
  | { type: "failed"; key: string }
  /** A lock-screen, notification or headset control. The player does not act on it. */
  | { type: "remoteCommand"; command: "play" | "pause" | "toggle" | "next" | "previous" }
  | { type: "remoteSeek"; positionMs: number };

/**
 * The native player, which holds only the current item and the next one. The first `loadItem`
 * sets it up; until then every other command rejects.
 */
export interface MusicPlayer {
  /** Replaces the current item and removes the next one. */
  loadItem(item: PlayerItem, options: { positionMs: number; playing: boolean }): Promise<void>;
  /** Replaces the item that follows without a gap. It never interrupts the current item. */
  setNextItem(item: PlayerItem | null): Promise<void>;
  play(): Promise<void>;
  pause(): Promise<void>;
  seekTo(positionMs: number): Promise<void>;
  /** Scales the player's output from 0 to 1 and leaves the stream volume unchanged. */
  setGain(gain: number): Promise<void>;
  subscribe(listener: Listener<PlayerEvent>): Disposer;
}

export type AudioStream = "music" | "alarm";

/** Volumes are from 0 to 1. */
export interface VolumeControl {
  getVolume(stream: AudioStream): Promise<number>;
  /** Selects the nearest of the stream's steps. A result of `getVolume` is restored exactly. */
  setVolume(stream: AudioStream, volume: number): Promise<void>;
  /** Reports the hardware keys, and only while the activity is resumed. */
  subscribeToMusicVolume(listener: Listener<number>): Disposer;
}
