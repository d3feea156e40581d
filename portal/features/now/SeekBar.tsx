import type { VNode } from "preact";
import { useLayoutEffect, useState } from "preact/hooks";

import { formatTrackTime, SECOND_MS } from "../../../src/models/durations";
import { Slider } from "../../components/Slider";
import { useStatus } from "../../hooks/useStatus";
import { t } from "../../i18n";
import { seekToPosition } from "../../state/statusCommands";

/** Adds the second that passes between two polls, so that the position counts evenly. */
function useInterpolatedPositionMs(): number {
  const { positionMs, playing } = useStatus();
  const [elapsedMs, setElapsedMs] = useState(0);

  useLayoutEffect(() => {
    setElapsedMs(0);
    if (!playing) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setElapsedMs(SECOND_MS), SECOND_MS);
    return () => clearTimeout(timeoutId);
  }, [positionMs, playing]);

  return positionMs + elapsedMs;
}

export function SeekBar(): VNode {
  const durationMs = useStatus().track?.durationMs ?? 0;
  const positionMs = Math.min(useInterpolatedPositionMs(), durationMs);

  return (
    <div class="seek-bar caption">
      <Slider
        label={t("now.position")}
        name="position"
        value={Math.floor(positionMs / SECOND_MS)}
        range={{ min: 0, max: Math.floor(durationMs / SECOND_MS) }}
        disabled={durationMs === 0}
        formatValue={(positionSec) => formatTrackTime(positionSec * SECOND_MS)}
        onChange={(positionSec) => seekToPosition(positionSec * SECOND_MS)}
      />
      <span>{formatTrackTime(durationMs)}</span>
    </div>
  );
}
