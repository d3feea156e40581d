import { buildTrackRow } from "../../../../dev/standins/storedData";
import { toastAtom } from "../../../../src/atoms/toastAtoms";
import { skipToPreviousTrack } from "../../../../src/features/player/services/playerCommands";
import { SETTING_OPTIONS } from "../../../../src/models/Settings";
import { advanceOneTrack, getPlayerState, startPlaying } from "../../../support/player";
import { buildAlbum, getToastMessage } from "../../../support/startTestRuntime";
import { flushPromises } from "../../../support/time";

function startWithUnreadable(trackNumbers, options = {}) {
  return startPlaying({
    prepareDevice: ({ audioOutput }) =>
      trackNumbers.forEach((number) => audioOutput.unreadableUris.add(buildTrackRow(number).uri)),
    ...options,
  });
}

test("skips a run of unreadable files with one toast", async () => {
  const { runtime } = await startWithUnreadable([2, 3], { tracks: buildAlbum(4) });

  await advanceOneTrack();

  expect(getPlayerState(runtime)).toEqual({ title: "Track 4", playing: true });
  expect(runtime.store.get(toastAtom)).toMatchObject({
    id: 1,
    message: "Couldn't play “Track 2”, so it was skipped.",
  });
});

test("leaves an unreadable file in Repeat One", async () => {
  const { runtime } = await startWithUnreadable([1], { settings: { playbackMode: "repeatOne" } });

  expect(getPlayerState(runtime)).toEqual({ title: "Track 2", playing: true });
});

test("skips backward after Previous", async () => {
  const { runtime } = await startWithUnreadable([2], { trackNumber: 3 });

  await skipToPreviousTrack(runtime);
  await flushPromises();

  expect(getPlayerState(runtime).title).toBe("Track 1");
});

test.each(SETTING_OPTIONS.playbackMode)(
  "stops a queue with no readable file in mode %s",
  async (playbackMode) => {
    const { runtime, device } = await startWithUnreadable([1, 2, 3], {
      settings: { playbackMode },
    });

    expect(device.musicPlayer).toMatchObject({ playing: false, loadCount: 3 });
    expect(getToastMessage(runtime)).toBe("Music stopped: 3 files in a row can't be played.");
  },
);

test("gives up on a large directory after 100 failures", async () => {
  const trackNumbers = Array.from({ length: 500 }, (_, index) => index + 1);

  const { device } = await startWithUnreadable(trackNumbers, { tracks: buildAlbum(500) });

  expect(device.musicPlayer).toMatchObject({ playing: false, loadCount: 100 });
});
