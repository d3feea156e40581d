import type {
  Artwork,
  DirectoryRow,
  MediaIndex,
  MediaPermission,
  TrackRow,
} from "../../src/core/platform/adapters/media";
import { sortByKey } from "../../src/core/sorting";
import type { PageRange } from "../../src/models/Track";

export class FakeMediaPermission implements MediaPermission {
  granted = true;
  /** The user's answer to the system prompt. */
  grantsPermission = false;
  promptCount = 0;

  async isGranted(): Promise<boolean> {
    return this.granted;
  }

  async requestPermission(): Promise<boolean> {
    if (!this.granted) {
      this.promptCount += 1;
      this.granted = this.grantsPermission;
    }
    return this.granted;
  }
}

export class FakeMediaIndex implements MediaIndex {
  /** A promise that never settles keeps every query loading. */
  rows: TrackRow[] | Promise<TrackRow[]> = [];
  failsQueries = false;
  queryCount = 0;
  /** By track URI, which also serves as the artwork's URI. */
  readonly artworks = new Map<string, Artwork>();

  constructor(private readonly permission: FakeMediaPermission) {}

  async listDirectories(): Promise<DirectoryRow[]> {
    const directories = new Map<string, DirectoryRow>();
    for (const { directory, uri } of await this.queryRows()) {
      const row = directories.get(directory) ?? {
        path: directory,
        trackCount: 0,
        coverTrackUri: uri,
      };
      row.trackCount += 1;
      directories.set(directory, row);
    }
    return [...directories.values()];
  }

  async listTracks(directory: string): Promise<TrackRow[]> {
    return (await this.queryRows()).filter((row) => row.directory === directory);
  }

  async searchTracks(
    terms: string[],
    { offset, limit }: PageRange,
  ): Promise<{ rows: TrackRow[]; totalCount: number }> {
    const lowerCaseTerms = terms.map((term) => term.toLowerCase());
    const matches = (await this.queryRows()).filter(({ title, fileName, artist }) => {
      const text = `${title ?? fileName}\n${artist ?? ""}`.toLowerCase();
      return lowerCaseTerms.every((term) => text.includes(term));
    });
    const rows = sortByKey(matches, ({ title, fileName }) => (title ?? fileName).toLowerCase());
    return { rows: rows.slice(offset, offset + limit), totalCount: rows.length };
  }

  async findTrack(trackUri: string): Promise<TrackRow | null> {
    return (await this.queryRows()).find(({ uri }) => uri === trackUri) ?? null;
  }

  async getArtworkUri(trackUri: string): Promise<string | null> {
    return this.artworks.has(trackUri) ? trackUri : null;
  }

  async readArtwork(artworkUri: string): Promise<Artwork> {
    const artwork = this.artworks.get(artworkUri);
    if (!artwork) {
      throw new Error(`artworkUri is not in the cache, received ${artworkUri}`);
    }
    return artwork;
  }

  private async queryRows(): Promise<TrackRow[]> {
    this.queryCount += 1;
    if (this.failsQueries || !this.permission.granted) {
      throw new Error("The media query was refused");
    }
    return this.rows;
  }
}
