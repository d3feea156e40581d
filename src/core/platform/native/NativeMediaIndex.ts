import { type TurboModule, TurboModuleRegistry } from "react-native";

/** The unprocessed columns of a MediaStore audio row. */
export type MediaStoreRow = {
  id: number;
  path: string;
  title: string | null;
  artist: string | null;
  albumId: string | null;
  /** The disc number times 1000 plus the track number. 0 if unknown. */
  encodedTrackNumber: number;
  durationMs: number;
};

type MediaStoreDirectory = {
  path: string;
  trackCount: number;
  coverTrackId: number;
};

type MediaStorePage = {
  rows: MediaStoreRow[];
  totalCount: number;
};

export interface Spec extends TurboModule {
  listDirectories(): Promise<MediaStoreDirectory[]>;
  listTracks(directory: string): Promise<MediaStoreRow[]>;
  searchTracks(terms: string[], offset: number, limit: number): Promise<MediaStorePage>;
  findTrack(trackId: number): Promise<MediaStoreRow | null>;
  getArtworkUri(trackId: number): Promise<string | null>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("MediaIndex");
