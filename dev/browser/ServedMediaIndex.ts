import type { Artwork, DirectoryRow } from "../../src/core/platform/adapters/media";
import type { ScannedTrack } from "../server/scanMusic";
import { FakeMediaIndex } from "../standins/FakeMediaIndex";

async function fetchRows(): Promise<ScannedTrack["row"][]> {
  return (await fetch("/media/index")).json();
}

/** The files that the dev server finds in `MUSIC_DIR`. */
export class ServedMediaIndex extends FakeMediaIndex {
  override rows = fetchRows();

  override listDirectories(): Promise<DirectoryRow[]> {
    this.rows = fetchRows();
    return super.listDirectories();
  }

  override async getArtworkUri(trackUri: string): Promise<string | null> {
    const row = (await this.rows).find(({ uri }) => uri === trackUri);
    return row?.hasArtwork ? `${trackUri}?artwork` : null;
  }

  override async readArtwork(artworkUri: string): Promise<Artwork> {
    const blob = await (await fetch(artworkUri)).blob();
    return { bytes: new Uint8Array(await blob.arrayBuffer()), mimeType: blob.type };
  }
}
