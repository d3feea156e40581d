import type { VNode } from "preact";

import { MINUTE_MS } from "../../../src/models/durations";
import type { SleepTimerStatus } from "../../../src/models/PortalApi";
import { useStatus } from "../../hooks/useStatus";
import { t } from "../../i18n";
import { joinDetails } from "../../i18n/formats";
import { formatRoute } from "../../state/route";
import { Artwork } from "./Artwork";
import { SeekBar } from "./SeekBar";
import { TransportControls } from "./TransportControls";

function describeSleepTimer({ untilTrackEnd, remainingMs }: SleepTimerStatus): string {
  return untilTrackEnd
    ? t("sleepTimer.stopsAtTrackEnd")
    : t("sleepTimer.stopsIn", { count: Math.ceil(remainingMs / MINUTE_MS) });
}

export function PlayerCard(): VNode {
  const { track, playing, sleepTimer } = useStatus();
  const playState = joinDetails([
    playing ? t("now.playing") : t("now.paused"),
    sleepTimer && describeSleepTimer(sleepTimer),
  ]);

  return (
    <div class="card player">
      <div class="player-track">
        <Artwork trackUri={track?.uri} />
        {track ? (
          <div>
            <p class="caption accent">{playState}</p>
            <h2>{track.title}</h2>
            <p class="supporting-text">{track.artist}</p>
          </div>
        ) : (
          <div>
            <h2>{t("now.noMusic")}</h2>
            <a class="button text pressable" href={formatRoute("music")}>
              {t("now.chooseMusic")}
            </a>
          </div>
        )}
      </div>
      <SeekBar />
      <TransportControls />
    </div>
  );
}
