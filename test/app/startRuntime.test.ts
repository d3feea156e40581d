import { alarmStateAtom } from "../../src/atoms/alarmAtoms";
import { playQueueAtom } from "../../src/atoms/playerAtoms";
import { loginFailuresAtom } from "../../src/atoms/remoteAtoms";
import { getPositionMs } from "../../src/features/player/services/playbackPosition";
import { restoreQueue } from "../../src/features/player/services/queueStorage";
import { getSettings } from "../../src/services/settings";
import storedRecords from "../fixtures/storage-v1.json";
import { buildAlbum, startTestRuntime } from "../support/startTestRuntime";

function startWithStoredRecords() {
  return startTestRuntime({
    now: "07:02",
    tracks: buildAlbum(5),
    prepareDevice({ storage }) {
      Object.entries(storedRecords).forEach(([key, record]) =>
        storage.items.set(key, JSON.stringify(record)),
      );
    },
  });
}

test("starts without a media query, the speech engine or the player", async () => {
  const { device } = await startWithStoredRecords();

  expect(device.mediaIndex.queryCount).toBe(0);
  expect(device.speechEngine.listCount).toBe(0);
  expect(device.musicPlayer.loadCount).toBe(0);
});

describe("data of format version 1", () => {
  test.each([
    ["settings", getSettings],
    ["alarms", ({ store }) => store.get(alarmStateAtom)],
    ["loginFailures", ({ store }) => store.get(loginFailuresAtom)],
  ])("opens with the whole %s record", async (key, getState) => {
    const { runtime } = await startWithStoredRecords();

    expect(getState(runtime)).toMatchObject(storedRecords[key].data);
  });

  test("opens with its queue and position", async () => {
    const { runtime } = await startWithStoredRecords();

    await restoreQueue(runtime);

    expect(runtime.store.get(playQueueAtom)?.shuffle).toMatchObject(
      storedRecords.queue.data.shuffle,
    );
    expect(getPositionMs(runtime)).toBe(storedRecords.position.data.positionMs);
  });
});
