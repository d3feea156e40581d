import { buildTrackRow } from "../../../../../dev/standins/storedData";
import { startSignedIn } from "../../../../support/FakePortalClient";
import { ALBUM_DIRECTORY, buildAlbum } from "../../../../support/startTestRuntime";

const TRACK_URI = buildTrackRow(2).uri;

async function startPlayingSecondTrack() {
  const context = await startSignedIn({ tracks: buildAlbum(3) });
  await context.client.sendRequest("POST /queue", {
    directory: ALBUM_DIRECTORY,
    trackUri: TRACK_URI,
  });
  return context;
}

test("POST /queue plays the directory from the track", async () => {
  const { device } = await startPlayingSecondTrack();

  expect(device.musicPlayer).toMatchObject({ playing: true, currentItem: { title: "Track 2" } });
});

test.each([
  [{ action: "prev" }, { track: { title: "Track 1" } }],
  [{ action: "next" }, { track: { title: "Track 3" } }],
  [{ action: "play" }, { playing: false }],
  [{ action: "seek", positionMs: 60_000 }, { positionMs: 60_000 }],
])("POST /transport with %j returns the new status", async (request, expectedStatus) => {
  const { client } = await startPlayingSecondTrack();

  expect((await client.sendRequest("POST /transport", request)).body).toMatchObject(expectedStatus);
});

test.each([
  [{ durationMin: 30 }, { remainingMs: 1_800_000, untilTrackEnd: false }],
  [{ untilTrackEnd: true }, { remainingMs: 180_000, untilTrackEnd: true }],
  [{ durationMin: null }, null],
])("POST /sleep-timer with %j replaces the timer", async (request, expectedTimer) => {
  const { client } = await startPlayingSecondTrack();
  await client.sendRequest("POST /sleep-timer", { durationMin: 90 });

  expect((await client.sendRequest("POST /sleep-timer", request)).body.sleepTimer).toEqual(
    expectedTimer,
  );
});

test.each([
  ["POST /queue", { directory: "/data", trackUri: TRACK_URI }, "directory"],
  ["POST /queue", { directory: ALBUM_DIRECTORY, trackUri: "file:///data/private.mp3" }, "trackUri"],
  ["POST /transport", { action: "seek" }, "positionMs"],
  ["POST /transport", { action: "seek", positionMs: 180_001 }, "positionMs"],
  ["POST /sleep-timer", { durationMin: 20 }, "durationMin"],
  ["POST /sleep-timer", { durationMin: 15, untilTrackEnd: true }, "durationMin"],
])("%s rejects %j and keeps playing", async (requestLine, request, field) => {
  const { device, client } = await startPlayingSecondTrack();

  expect(await client.sendRequest(requestLine, request)).toMatchObject({
    status: 400,
    body: { field },
  });
  expect(device.musicPlayer).toMatchObject({ playing: true, currentItem: { title: "Track 2" } });
});

describe("GET /artwork", () => {
  test("returns the current track's image", async () => {
    const { device, client } = await startPlayingSecondTrack();
    const bytes = Uint8Array.of(0xff, 0xd8, 0x00);
    device.mediaIndex.artworks.set(TRACK_URI, { bytes, mimeType: "image/jpeg" });

    expect(await client.sendRequest("GET /artwork")).toEqual({
      status: 200,
      headers: { "Content-Type": "image/jpeg" },
      body: bytes,
    });
  });

  test("answers 404 for a track without one", async () => {
    const { client } = await startPlayingSecondTrack();

    expect(await client.sendRequest("GET /artwork")).toMatchObject({ status: 404 });
  });
});
