import {
  mdiPause,
  mdiPlay,
  mdiRepeat,
  mdiRepeatOff,
  mdiRepeatOnce,
  mdiShuffleVariant,
  mdiSkipNext,
  mdiSkipPrevious,
  mdiTimerSand,
} from "@mdi/js";
import type { VNode } from "preact";
import { useState } from "preact/hooks";

import { getNextPlaybackMode, type PlaybackMode } from "../../../src/models/Settings";
import { IconButton } from "../../components/IconButton";
import { useStatus } from "../../hooks/useStatus";
import { t } from "../../i18n";
import { runTransportAction, setPlaybackMode } from "../../state/statusCommands";
import { SleepTimerDialog } from "./SleepTimerDialog";

const MODE_ICONS: Record<PlaybackMode, string> = {
  off: mdiRepeatOff,
  shuffle: mdiShuffleVariant,
  repeatOne: mdiRepeatOnce,
  repeatAll: mdiRepeat,
};

export function TransportControls(): VNode {
  const { track, playing, playbackMode, sleepTimer } = useStatus();
  const [isTimerDialogOpen, setIsTimerDialogOpen] = useState(false);
  const disabled = track === null;

  return (
    <div class="transport">
      <IconButton
        variant={playbackMode === "off" ? "muted" : "accent"}
        icon={MODE_ICONS[playbackMode]}
        label={t("now.modeLabel", { mode: t(`now.modes.${playbackMode}`) })}
        onClick={() => setPlaybackMode(getNextPlaybackMode(playbackMode))}
      />
      <IconButton
        icon={mdiSkipPrevious}
        label={t("now.previous")}
        disabled={disabled}
        onClick={() => runTransportAction("prev")}
      />
      <IconButton
        variant="filled"
        icon={playing ? mdiPause : mdiPlay}
        label={playing ? t("now.pause") : t("now.play")}
        disabled={disabled}
        onClick={() => runTransportAction("play")}
      />
      <IconButton
        icon={mdiSkipNext}
        label={t("now.next")}
        disabled={disabled}
        onClick={() => runTransportAction("next")}
      />
      <IconButton
        variant={sleepTimer ? "accent" : "muted"}
        icon={mdiTimerSand}
        label={t("sleepTimer.title")}
        disabled={disabled}
        onClick={() => setIsTimerDialogOpen(true)}
      />
      {isTimerDialogOpen && <SleepTimerDialog onClose={() => setIsTimerDialogOpen(false)} />}
    </div>
  );
}
