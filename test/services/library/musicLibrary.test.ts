import { buildTrackRow, MUSIC_ROOT } from "../../../dev/standins/storedData";
import { formatDirectoryPath } from "../../../src/services/library/directoryNames";
import {
  listTracks,
  refreshDirectories,
  searchTracks,
} from "../../../src/services/library/musicLibrary";
import { ALBUM_DIRECTORY, buildAlbum, startTestRuntime } from "../../support/startTestRuntime";

async function listTitles(rowOverrides) {
  const { runtime } = await startTestRuntime({
    tracks: rowOverrides.map((overrides, index) => buildTrackRow(index, overrides)),
  });
  return (await listTracks(runtime, ALBUM_DIRECTORY)).map(({ title }) => title);
}

function listUntaggedTitles(fileNames) {
  return listTitles(fileNames.map((fileName) => ({ fileName, title: null })));
}

test("orders by disc, then by track number", async () => {
  const titles = await listTitles([
    { title: "2-1", discNumber: 2, trackNumber: 1 },
    { title: "1-10", discNumber: 1, trackNumber: 10 },
    { title: "1-2", discNumber: null, trackNumber: 2 },
  ]);

  expect(titles).toEqual(["1-2", "1-10", "2-1"]);
});

test("puts files without a track number last", async () => {
  expect(
    await listTitles([
      { title: "Bonus", fileName: "0.mp3" },
      { title: "Opener", trackNumber: 1 },
    ]),
  ).toEqual(["Opener", "Bonus"]);
});

test("compares the numbers in file names as numbers", async () => {
  expect(
    await listUntaggedTitles(["Part 10.mp3", "Part 2.mp3", "Part 03.mp3", "Part.mp3"]),
  ).toEqual(["Part", "Part 2", "Part 03", "Part 10"]);
});

test("ignores case and accents in file names", async () => {
  expect(await listUntaggedTitles(["Zebra.mp3", "Étude.mp3", "apple.mp3", "fugue.mp3"])).toEqual([
    "apple",
    "Étude",
    "fugue",
    "Zebra",
  ]);
});

test.each(["No #1 at 100%?", "夜明け 🌙", "v1.2 mix"])(
  "shows the untagged file %s by its name",
  async (name) => {
    expect(await listUntaggedTitles([`${name}.MP3`])).toEqual([name]);
  },
);

test("keeps two directories with the same name apart", async () => {
  const paths = [`${MUSIC_ROOT}/A/Live`, `${MUSIC_ROOT}/B/Live`];
  const { runtime } = await startTestRuntime({
    tracks: paths.map((directory, index) => buildTrackRow(index, { directory })),
  });

  expect(await refreshDirectories(runtime)).toMatchObject(
    paths.map((path) => ({ path, name: "Live", trackCount: 1 })),
  );
});

test("finds new files after a refresh", async () => {
  const { runtime, device } = await startTestRuntime({ tracks: buildAlbum(1) });
  await listTracks(runtime, ALBUM_DIRECTORY);
  device.mediaIndex.rows = buildAlbum(2);

  await refreshDirectories(runtime);

  expect(await listTracks(runtime, ALBUM_DIRECTORY)).toHaveLength(2);
});

test("matches the words of a query across title and artist", async () => {
  const tracks = [
    buildTrackRow(1, { title: "Clair de lune", artist: "Debussy" }),
    buildTrackRow(2, { artist: "Debussy" }),
  ];
  const { runtime } = await startTestRuntime({ tracks });

  const page = await searchTracks(runtime, " debussy  LUNE ", { offset: 0, limit: 10 });

  expect(page).toMatchObject({ totalCount: 1, tracks: [{ title: "Clair de lune" }] });
});

test.each([
  ["/storage/emulated/0/Music/Jazz", "Music/Jazz"],
  ["/storage/emulated/0", "Internal storage"],
  ["/storage/1A2B-3C4D/Jazz", "SD card/Jazz"],
])("formats the path %s as %s", (path, expectedText) => {
  expect(formatDirectoryPath(path)).toBe(expectedText);
});
