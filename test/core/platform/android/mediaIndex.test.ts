import "./support/installNativeModules";

import { mediaIndex } from "../../../../src/core/platform/android/mediaIndex";
import NativeMediaIndex, { type MediaStoreRow } from "../../../../src/core/platform/native/NativeMediaIndex";

jest.mock("react-native-fs", () => ({ readFile: async () => "/9j/" }));

const nativeModule = jest.mocked(NativeMediaIndex);
const TRACK_URI = "content://media/external/audio/media/42";

function findTrack(overrides: Partial<MediaStoreRow>, trackUri = TRACK_URI) {
  nativeModule.findTrack.mockResolvedValue({ id: 42, path: "/Music/a.mp3", title: "Title", artist: "Artist", albumId: "7", encodedTrackNumber: 0, durationMs: 1000, ...overrides });
  return mediaIndex.findTrack(trackUri);
}

test("keeps special characters in the path and out of the URI", async () => {
  const track = await findTrack({ path: "/Music/100%_#1/Où? 夜's 🌙.MP3" });

  expect(track).toMatchObject({ uri: TRACK_URI, directory: "/Music/100%_#1", fileName: "Où? 夜's 🌙.MP3" });
});

test.each([
  [2003, 2, 3],
  [12, null, 12],
  [0, null, null],
])("decodes %d as disc %s and track %s", async (encodedTrackNumber, discNumber, trackNumber) => {
  expect(await findTrack({ encodedTrackNumber })).toMatchObject({ discNumber, trackNumber });
});

test("reads MediaStore's placeholder as no artist", async () => {
  expect(await findTrack({ artist: "<unknown>" })).toMatchObject({ artist: null });
});

test.each([
  "file:///Music/42",
  "content://media/external/video/media/42",
  "content://media/external/audio/media/",
  "content://media/external/audio/media/042",
  "content://media/external/audio/media/42/albumart",
])("finds no track for %s", async (trackUri) => {
  expect(await findTrack({}, trackUri)).toBeNull();
});

test("gives a directory the URI of its cover track", async () => {
  nativeModule.listDirectories.mockResolvedValue([{ path: "/Music", trackCount: 3, coverTrackId: 42 }]);

  expect(await mediaIndex.listDirectories()).toEqual([{ path: "/Music", trackCount: 3, coverTrackUri: TRACK_URI }]);
});

test("reads artwork as bytes", async () => {
  const { bytes } = await mediaIndex.readArtwork("file:///cache/artwork/42-1.jpg");

  expect([...bytes]).toEqual([0xff, 0xd8, 0xff]);
});
