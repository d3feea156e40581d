import { buildTrackRow } from "../../../../dev/standins/storedData";
import { getPositionMs } from "../../../../src/features/player/services/playbackPosition";
import {
  cyclePlaybackMode,
  playDirectory,
  skipToNextTrack,
  skipToPreviousTrack,
  togglePlayback,
} from "../../../../src/features/player/services/playerCommands";
import { getSettings, patchSettings } from "../../../../src/services/settings";
import {
  advanceOneTrack,
  collectPlayedTitles,
  getPlayerState,
  playTrack,
  startPlaying,
} from "../../../support/player";
import {
  ALBUM_DIRECTORY,
  buildAlbum,
  getToastMessage,
  startTestRuntime,
} from "../../../support/startTestRuntime";
import { advanceSeconds } from "../../../support/time";

describe("the end of the queue", () => {
  test("stops at the first track in mode off", async () => {
    const { runtime } = await startPlaying({ trackNumber: 3 });

    await advanceOneTrack();

    expect(getPlayerState(runtime)).toEqual({ title: "Track 1", playing: false });
  });

  test("wraps in Repeat All, also in the background", async () => {
    const { runtime, device } = await startPlaying({
      trackNumber: 2,
      settings: { playbackMode: "repeatAll" },
    });
    device.process.moveToBackground();

    expect(await collectPlayedTitles(runtime, 4)).toEqual([
      "Track 2",
      "Track 3",
      "Track 1",
      "Track 2",
    ]);
  });
});

describe("previous", () => {
  test("moves back within the first 3 s", async () => {
    const { runtime } = await startPlaying({ trackNumber: 2 });
    await advanceSeconds(3);

    await skipToPreviousTrack(runtime);

    expect(getPlayerState(runtime).title).toBe("Track 1");
  });

  test("restarts the track after its first 3 s", async () => {
    const { runtime, device } = await startPlaying({ trackNumber: 2 });
    await advanceSeconds(4);

    await skipToPreviousTrack(runtime);

    expect(getPlayerState(runtime).title).toBe("Track 2");
    expect(await device.musicPlayer.getPositionMs()).toBe(0);
  });
});

describe("next", () => {
  test("leaves the track in Repeat One", async () => {
    const { runtime } = await startPlaying({ settings: { playbackMode: "repeatOne" } });

    await skipToNextTrack(runtime);

    expect(getPlayerState(runtime)).toEqual({ title: "Track 2", playing: true });
  });

  test("counts each of several rapid presses", async () => {
    const { runtime, device } = await startPlaying();

    await Promise.all([skipToNextTrack(runtime), skipToNextTrack(runtime)]);

    expect(device.musicPlayer.currentItem?.title).toBe("Track 3");
  });
});

describe("playback mode", () => {
  test("cycles through Shuffle, Repeat One, Repeat All and Off", async () => {
    const { runtime } = await startPlaying();
    const modes = [];

    while (modes.length < 4) {
      await cyclePlaybackMode(runtime);
      modes.push(getSettings(runtime).playbackMode);
    }

    expect(modes).toEqual(["shuffle", "repeatOne", "repeatAll", "off"]);
  });

  test.each(["shuffle", "repeatOne", "repeatAll"])(
    "changes to %s without interrupting the track",
    async (playbackMode) => {
      const { runtime, device } = await startPlaying({ trackNumber: 2 });
      await advanceSeconds(30);

      await patchSettings(runtime, { playbackMode });
      await advanceSeconds(10);

      expect(getPlayerState(runtime)).toEqual({ title: "Track 2", playing: true });
      expect(await device.musicPlayer.getPositionMs()).toBe(40_000);
    },
  );

  test("follows a directory's Shuffle and Play buttons", async () => {
    const { runtime } = await startPlaying();

    await playDirectory(runtime, { directory: ALBUM_DIRECTORY, shuffle: true });
    expect(getSettings(runtime).playbackMode).toBe("shuffle");
    await playDirectory(runtime, { directory: ALBUM_DIRECTORY, shuffle: false });
    expect(await collectPlayedTitles(runtime, 3)).toEqual(["Track 1", "Track 2", "Track 3"]);
  });

  test("plays each track once per pass in Shuffle", async () => {
    const { runtime } = await startPlaying({
      tracks: buildAlbum(8),
      settings: { playbackMode: "shuffle" },
    });

    const titles = await collectPlayedTitles(runtime, 16);

    expect(new Set(titles.slice(0, 8)).size).toBe(8);
    expect(new Set(titles.slice(8)).size).toBe(8);
  });
});

describe("native events", () => {
  test("shows the pause that unplugged headphones cause", async () => {
    const { runtime, device } = await startPlaying();

    device.musicPlayer.unplugHeadphones();

    expect(getPlayerState(runtime).playing).toBe(false);
  });

  test.each([
    ["pause", { title: "Track 2", playing: false }],
    ["toggle", { title: "Track 2", playing: false }],
    ["next", { title: "Track 3", playing: true }],
    ["previous", { title: "Track 1", playing: true }],
  ])("obeys the lock screen's %s", async (command, expectedState) => {
    const { runtime, device } = await startPlaying({ trackNumber: 2 });

    await device.musicPlayer.events.emit({ type: "remoteCommand", command });

    expect(getPlayerState(runtime)).toEqual(expectedState);
  });

  test("stays paused if audio focus is refused", async () => {
    const { runtime } = await startPlaying({
      prepareDevice: ({ musicPlayer }) => (musicPlayer.refusesAudioFocus = true),
    });

    expect(getPlayerState(runtime).playing).toBe(false);
  });

  test("obeys the lock screen's seek", async () => {
    const { runtime, device } = await startPlaying();

    await device.musicPlayer.events.emit({ type: "remoteSeek", positionMs: 90_000 });

    expect(getPositionMs(runtime)).toBe(90_000);
  });

  test("ignores the end of a track that has been replaced", async () => {
    const { runtime, device } = await startPlaying();
    const { key } = device.musicPlayer.currentItem!;
    await skipToNextTrack(runtime);

    await device.musicPlayer.events.emit({ type: "ended", key });

    expect(getPlayerState(runtime).title).toBe("Track 2");
  });
});

test("hands two tracks to the native player, however long the queue is", async () => {
  const { device } = await startPlaying({ tracks: buildAlbum(3000) });

  expect(device.musicPlayer.receivedItemCount).toBe(2);
});

test("plays a file that was added after its directory was listed", async () => {
  const { runtime, device } = await startPlaying();
  device.mediaIndex.rows = [...buildAlbum(3), buildTrackRow(4)];

  await playTrack(runtime, 4);

  expect(getPlayerState(runtime).title).toBe("Track 4");
});

test("resumes at the same position after the player's service was lost", async () => {
  const { runtime, device } = await startPlaying();
  await advanceSeconds(42);
  await togglePlayback(runtime);
  device.musicPlayer.destroyService();

  await togglePlayback(runtime);

  expect(device.musicPlayer.playing).toBe(true);
  expect(await device.musicPlayer.getPositionMs()).toBe(42_000);
});

test("shows a toast and stays paused if the player cannot be set up", async () => {
  const { runtime, device } = await startTestRuntime({ tracks: buildAlbum(1) });
  jest.spyOn(device.musicPlayer, "loadItem").mockRejectedValue(new Error("Set-up failed"));

  await playTrack(runtime, 1);

  expect(getPlayerState(runtime).playing).toBe(false);
  expect(getToastMessage(runtime)).toBe("The music couldn't start. Please try again.");
});
