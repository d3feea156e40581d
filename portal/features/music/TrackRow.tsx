import { mdiEqualizer, mdiMusicNote } from "@mdi/js";
import type { VNode } from "preact";

import { formatTrackTime } from "../../../src/models/durations";
import type { Track } from "../../../src/models/Track";
import { Icon } from "../../components/Icon";
import { RowLabel } from "../../components/Row";
import { useStatus } from "../../hooks/useStatus";
import { playDirectory } from "../../state/statusCommands";

interface TrackRowProps {
  track: Track;
  trackNumber?: number;
}

/** Plays the directory of `track`, starting at `track`. */
export function TrackRow({ track, trackNumber }: TrackRowProps): VNode {
  const isCurrent = useStatus().track?.uri === track.uri;
  const marker = trackNumber ?? <Icon path={mdiMusicNote} />;
  return (
    <button
      type="button"
      class="row track-row pressable"
      aria-current={isCurrent}
      onClick={() => playDirectory({ directory: track.directory, trackUri: track.uri })}
    >
      <span class="track-marker supporting-text" aria-hidden="true">
        {isCurrent ? <Icon path={mdiEqualizer} /> : marker}
      </span>
      <RowLabel title={track.title} description={track.artist} />
      {track.durationMs > 0 && (
        <span class="supporting-text">{formatTrackTime(track.durationMs)}</span>
      )}
    </button>
  );
}
