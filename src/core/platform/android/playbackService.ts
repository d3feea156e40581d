import TrackPlayer, { AndroidAudioContentType, AppKilledPlaybackBehavior, Capability, Event, type PlayerOptions } from "react-native-track-player";

import { Emitter } from "../../Emitter";
import type { PlayerEvent } from "../adapters/media";

/** Holds a partial wake lock during playback. The library's type omits the option. */
const WAKE_MODE_LOCAL = 1;

const PLAYER_OPTIONS: PlayerOptions & { androidWakeMode: number } = {
  androidAudioContentType: AndroidAudioContentType.Music,
  androidWakeMode: WAKE_MODE_LOCAL,
  autoHandleInterruptions: true,
};

const REMOTE_COMMANDS = [
  [Event.RemotePlay, "play"],
  [Event.RemotePause, "pause"],
  [Event.RemoteStop, "pause"],
  [Event.RemotePlayPause, "toggle"],
  [Event.RemoteNext, "next"],
  [Event.RemotePrevious, "previous"],
] as const;

/** Lock-screen, notification and headset controls. They can arrive before the first load. */
export const remoteControlEvents = new Emitter<PlayerEvent>();

export function registerPlaybackService(runtimePromise: Promise<unknown>): void {
  async function forwardEvent(event: PlayerEvent): Promise<void> {
    await runtimePromise;
    await remoteControlEvents.emit(event);
  }

  // The listeners are added outside the task, which runs again for each instance of the service.
  for (const [eventName, command] of REMOTE_COMMANDS) {
    TrackPlayer.addEventListener(eventName, () => forwardEvent({ type: "remoteCommand", command }));
  }
  TrackPlayer.addEventListener(Event.RemoteSeek, ({ position }) =>
    forwardEvent({ type: "remoteSeek", positionMs: Math.round(position * 1000) }),
  );
  TrackPlayer.registerPlaybackService(() => async () => {
    await runtimePromise;
  });
}

/** Binds the service until the process ends. Binding is also allowed from the background. */
export async function startPlaybackService(): Promise<void> {
  await TrackPlayer.setupPlayer(PLAYER_OPTIONS);
  await TrackPlayer.updateOptions({
    // The behavior that removes the notification exits the process, even during an alarm.
    android: { appKilledPlaybackBehavior: AppKilledPlaybackBehavior.ContinuePlayback },
    capabilities: [Capability.Play, Capability.Pause, Capability.SkipToNext, Capability.SkipToPrevious, Capability.SeekTo],
  });
}
