import "./support/installNativeModules";

import { DeviceEventEmitter, NativeModules } from "react-native";

import type { PlayerEvent, PlayerItem } from "../../../../src/core/platform/adapters/media";
import { AndroidMusicPlayer } from "../../../../src/core/platform/android/AndroidMusicPlayer";
import { registerPlaybackService } from "../../../../src/core/platform/android/playbackService";
import { FakeNativeTrackPlayer } from "./support/FakeNativeTrackPlayer";
import { flushPromises } from "./support/flushPromises";

const nativePlayer: FakeNativeTrackPlayer = NativeModules.TrackPlayer;

function buildItem(key: string): PlayerItem {
  return { key, uri: "content://media/1", title: key, artist: null, artUri: null, durationMs: 0 };
}

async function deliverEvents() {
  do {
    await flushPromises();
  } while (nativePlayer.deliverEvents() > 0);
}

/** Plays the item "first" and records the events from then on. */
async function startPlayer({ nextKey }: { nextKey?: string } = {}) {
  const player = new AndroidMusicPlayer();
  await player.loadItem(buildItem("first"), { positionMs: 0, playing: true });
  await player.setNextItem(nextKey ? buildItem(nextKey) : null);
  await deliverEvents();
  const events: PlayerEvent[] = [];
  player.subscribe((event) => {
    events.push(event);
  });
  return { player, events };
}

beforeEach(() => {
  Object.assign(nativePlayer, new FakeNativeTrackPlayer());
  DeviceEventEmitter.removeAllListeners();
});

describe("set-up", () => {
  test("rejects a command before the first load", async () => {
    await expect(new AndroidMusicPlayer().play()).rejects.toThrow("not set up");
  });

  test("sets up once, with a wake lock and audio focus, for concurrent loads", async () => {
    const player = new AndroidMusicPlayer();
    const options = { positionMs: 0, playing: false };

    await Promise.all(["first", "second"].map((key) => player.loadItem(buildItem(key), options)));

    expect(nativePlayer.setupOptions).toMatchObject([{ androidWakeMode: 1, autoHandleInterruptions: true }]);
  });

  test("loads an item paused at a position", async () => {
    const { player } = await startPlayer();

    await player.loadItem(buildItem("second"), { positionMs: 12_500, playing: false });

    expect(nativePlayer).toMatchObject({ positionSec: 12.5, playWhenReady: false });
  });
});

describe("advancing", () => {
  test("reports the next item once it is current", async () => {
    const { events } = await startPlayer({ nextKey: "second" });

    nativePlayer.finishTrack();
    await deliverEvents();

    expect(events).toEqual([{ type: "advanced", key: "second" }]);
  });

  test("keeps two native tracks while a listener supplies each next item", async () => {
    const { player } = await startPlayer({ nextKey: "second" });
    player.subscribe(() => player.setNextItem(buildItem("third")));

    nativePlayer.finishTrack();
    await deliverEvents();

    expect(nativePlayer.tracks.map((track) => track.key)).toEqual(["second", "third"]);
  });

  test("ignores an advance that a load has superseded", async () => {
    const { player, events } = await startPlayer({ nextKey: "second" });

    nativePlayer.finishTrack();
    await player.loadItem(buildItem("selected"), { positionMs: 0, playing: true });
    await deliverEvents();

    expect(events).toEqual([]);
  });

  test("advances to a next item that was replaced just after the transition", async () => {
    const { player, events } = await startPlayer({ nextKey: "second" });

    nativePlayer.finishTrack();
    await player.setNextItem(buildItem("replacement"));
    await deliverEvents();

    expect(events).toEqual([{ type: "advanced", key: "replacement" }]);
    expect(nativePlayer.activeKey).toBe("replacement");
  });

  test("ends if the next item was removed just after the transition", async () => {
    const { player, events } = await startPlayer({ nextKey: "second" });

    nativePlayer.finishTrack();
    await player.setNextItem(null);
    await deliverEvents();

    expect(events[0]).toEqual({ type: "ended", key: "first" });
    expect(nativePlayer.activeKey).toBe("first");
  });

  test("advances to a next item that was added just after the end", async () => {
    const { player, events } = await startPlayer();

    nativePlayer.finishTrack();
    await player.setNextItem(buildItem("second"));
    await deliverEvents();

    expect(events).toEqual([{ type: "advanced", key: "second" }]);
    expect(nativePlayer.activeKey).toBe("second");
  });

  test("ends and pauses without a next item", async () => {
    const { events } = await startPlayer();

    nativePlayer.finishTrack();
    await deliverEvents();

    expect(events).toEqual([
      { type: "ended", key: "first" },
      { type: "playingChanged", playing: false, positionMs: 0 },
    ]);
  });
});

describe("failures", () => {
  test("reports a failed item once", async () => {
    const { events } = await startPlayer();

    nativePlayer.failTrack();
    nativePlayer.failTrack();
    await deliverEvents();

    expect(events).toEqual([{ type: "failed", key: "first" }]);
  });

  test("reports a next item that fails as it becomes current", async () => {
    const { events } = await startPlayer({ nextKey: "second" });

    nativePlayer.advanceToUnreadableTrack();
    await deliverEvents();

    expect(events).toEqual([
      { type: "advanced", key: "second" },
      { type: "failed", key: "second" },
    ]);
  });

  test("does not attribute an earlier failure to a new item", async () => {
    const { player, events } = await startPlayer();

    nativePlayer.failTrack();
    await player.loadItem(buildItem("second"), { positionMs: 0, playing: true });
    await deliverEvents();

    expect(events).toEqual([]);
  });
});

describe("play state", () => {
  test("reports a pause by the system with its position", async () => {
    const { events } = await startPlayer();

    nativePlayer.positionSec = 4.2;
    await nativePlayer.pause();
    await deliverEvents();

    expect(events).toEqual([{ type: "playingChanged", playing: false, positionMs: 4200 }]);
  });

  test("reports nothing while buffering", async () => {
    const { events } = await startPlayer();

    DeviceEventEmitter.emit("playback-state", { state: "buffering" });
    await deliverEvents();

    expect(events).toEqual([]);
  });

  test("pauses on a transient loss of audio focus", async () => {
    const { events } = await startPlayer();

    DeviceEventEmitter.emit("remote-duck", { paused: true, permanent: false });
    await deliverEvents();

    expect(events).toMatchObject([{ type: "playingChanged", playing: false }]);
  });

  test("reports a play command for which audio focus was refused", async () => {
    const { player, events } = await startPlayer();
    await player.pause();
    nativePlayer.isFocusRefused = true;

    await player.play();

    expect(events).toMatchObject([{ playing: false }, { playing: false }]);
  });

  test("forwards a lock-screen control without acting on it", async () => {
    registerPlaybackService(Promise.resolve());
    const { events } = await startPlayer();

    DeviceEventEmitter.emit("remote-pause");
    await deliverEvents();

    expect(events).toEqual([{ type: "remoteCommand", command: "pause" }]);
  });
});
