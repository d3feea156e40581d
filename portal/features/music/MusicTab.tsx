import type { VNode } from "preact";

import { DirectoryBrowser } from "./DirectoryBrowser";
import { TrackRow } from "./TrackRow";
import { TrackSearch } from "./TrackSearch";

export function MusicTab(): VNode {
  return (
    <TrackSearch renderTrack={(track) => <TrackRow key={track.uri} track={track} />}>
      <DirectoryBrowser />
    </TrackSearch>
  );
}
