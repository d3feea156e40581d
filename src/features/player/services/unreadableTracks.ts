import { atom } from "jotai/vanilla";

import { isPlayingAtom } from "../../../atoms/playerAtoms";
import { t } from "../../../core/i18n";
import type { Runtime } from "../../../core/Runtime";
import { getCurrentTrack, type PlayQueue } from "../../../models/PlayQueue";
import { getSettings } from "../../../services/settings";
import { showToast } from "../../../services/toasts";
import { isEndOfPlayback, loadQueue, playerSessionAtom } from "./playerSession";
import { moveBackward, moveForward } from "./queueOrder";

type SkipDirection = "forward" | "backward";

/** Bounds the attempts when a whole large directory is gone, as after removing an SD card. */
const MAX_CONSECUTIVE_FAILURES = 100;

const failureRunAtom = atom(() => ({
  direction: "forward" as SkipDirection,
  failedUris: new Set<string>(),
}));

/** Forgets earlier failures. The next unreadable track is skipped in `direction`. */
export function resetTrackFailures({ store }: Runtime, direction: SkipDirection = "forward"): void {
  const failureRun = store.get(failureRunAtom);
  failureRun.direction = direction;
  failureRun.failedUris.clear();
}

async function stopAtUnreadableTrack({ store, adapters }: Runtime): Promise<void> {
  await adapters.musicPlayer.pause();
  store.get(playerSessionAtom).currentKey = null;
  store.set(isPlayingAtom, false);
}

/** Leaves the current track, which failed to load. A run of failures shows one toast. */
export async function skipUnreadableTrack(runtime: Runtime, queue: PlayQueue): Promise<void> {
  const failureRun = runtime.store.get(failureRunAtom);
  const { failedUris } = failureRun;
  const { uri, title } = getCurrentTrack(queue);
  const isFirstFailure = failedUris.size === 0;
  failedUris.add(uri);

  if (failedUris.size >= Math.min(queue.tracks.length, MAX_CONSECUTIVE_FAILURES)) {
    await stopAtUnreadableTrack(runtime);
    showToast(runtime, t("player.stoppedUnreadable", { count: failedUris.size }));
    return;
  }
  if (isFirstFailure) {
    showToast(runtime, t("player.skippedUnreadable", { title }));
  }

  const playing = runtime.store.get(isPlayingAtom);
  const previousQueue = moveBackward(queue, getSettings(runtime).playbackMode);
  if (failureRun.direction === "backward" && previousQueue) {
    await loadQueue(runtime, previousQueue, { playing });
    return;
  }
  failureRun.direction = "forward";
  await loadQueue(runtime, moveForward(queue), {
    playing: playing && !isEndOfPlayback(runtime, queue),
  });
}
