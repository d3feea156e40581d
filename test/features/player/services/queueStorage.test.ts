import { playQueueAtom } from "../../../../src/atoms/playerAtoms";
import { getPositionMs } from "../../../../src/features/player/services/playbackPosition";
import {
  pausePlayback,
  resumePlayback,
} from "../../../../src/features/player/services/playerCommands";
import { restoreQueue } from "../../../../src/features/player/services/queueStorage";
import { advanceOneTrack, getPlayerState, startPlaying } from "../../../support/player";
import { buildAlbum, restartApp } from "../../../support/startTestRuntime";
import { advanceMinutes, advanceSeconds } from "../../../support/time";

async function restartAndRestore({ runtime, device }) {
  await restartApp(device);
  await restoreQueue(runtime);
}

test("restores the track, paused", async () => {
  const context = await startPlaying({ trackNumber: 2 });

  await restartAndRestore(context);

  expect(getPlayerState(context.runtime)).toEqual({ title: "Track 2", playing: false });
});

test("resumes at the position of the last pause", async () => {
  const context = await startPlaying();
  await advanceSeconds(42);
  await pausePlayback(context.runtime);
  await restartAndRestore(context);

  await resumePlayback(context.runtime);

  expect(await context.device.musicPlayer.getPositionMs()).toBe(42_000);
});

test("loses less than a minute if the process dies in the background", async () => {
  const context = await startPlaying();
  context.device.process.moveToBackground();
  await advanceSeconds(150);

  await restartAndRestore(context);

  expect(getPositionMs(context.runtime)).toBe(120_000);
});

test("restores the shuffle order and the index in it", async () => {
  const context = await startPlaying({
    tracks: buildAlbum(20),
    settings: { playbackMode: "shuffle" },
  });
  await advanceOneTrack();
  const expectedQueue = context.runtime.store.get(playQueueAtom);

  await restartAndRestore(context);

  expect(context.runtime.store.get(playQueueAtom)).toEqual(expectedQueue);
});

test("starts from the first track if the stored one is gone", async () => {
  const context = await startPlaying({ trackNumber: 3 });
  context.device.mediaIndex.rows = buildAlbum(2);

  await restartAndRestore(context);

  expect(getPlayerState(context.runtime).title).toBe("Track 1");
});

test("keeps the stored queue while the media permission is missing", async () => {
  const context = await startPlaying({ trackNumber: 2 });
  context.device.mediaPermission.granted = false;
  await restartAndRestore(context);
  context.device.mediaPermission.granted = true;

  await restartAndRestore(context);

  expect(getPlayerState(context.runtime).title).toBe("Track 2");
});

test("stores a shuffled queue of 30,000 tracks in less than 1 kB", async () => {
  const { device } = await startPlaying({
    tracks: buildAlbum(30_000),
    settings: { playbackMode: "shuffle" },
  });

  expect(device.storage.items.get("queue")!.length).toBeLessThan(1000);
});

test("writes once a minute while a track plays", async () => {
  const { device } = await startPlaying();
  device.storage.writeCount = 0;

  await advanceMinutes(2);

  expect(device.storage.writeCount).toBe(2);
});
