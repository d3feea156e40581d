import { screen } from "@testing-library/react-native";

import { generateLibrary } from "../../../../dev/standins/generateLibrary";
import { buildTrackRow, MUSIC_ROOT } from "../../../../dev/standins/storedData";
import {
  PORTRAIT,
  pressButton,
  pressHardwareBack,
  renderApp,
  runAndSettle,
  typeText,
  waitSeconds,
} from "../../../support/renderApp";
import { buildAlbum } from "../../../support/startTestRuntime";

const WITHOUT_PERMISSION = {
  prepareDevice: ({ mediaPermission }) => (mediaPermission.granted = false),
};

async function openLibrary(options = {}) {
  const app = await renderApp({ tracks: buildAlbum(3), ...options });
  await pressButton("No music selected");
  return app;
}

async function searchFor(query) {
  await pressButton("Search");
  await typeText("Search titles and artists", query);
  await waitSeconds(1);
}

test("lists folders with their track counts", async () => {
  await openLibrary();

  expect(screen.getByRole("button", { name: "Album" })).toHaveTextContent(/3 tracks$/);
});

test("shows the paths of folders that share a name", async () => {
  await openLibrary({
    tracks: ["A", "B"].map((parent, index) =>
      buildTrackRow(index, { directory: `${MUSIC_ROOT}/${parent}/Live` }),
    ),
  });

  expect(screen.getByText("1 track · Music/B/Live")).toBeOnTheScreen();
});

test("shows the empty state", async () => {
  await openLibrary({ tracks: [] });

  expect(screen.getByText("No audio files found on this device.")).toBeOnTheScreen();
});

test("offers the system settings if the permission is denied", async () => {
  const { device } = await openLibrary(WITHOUT_PERMISSION);

  await pressButton("Open Settings");

  expect(device.mediaPermission.promptCount).toBe(1);
  expect(device.systemSettings.openedPages).toEqual(["appDetails"]);
});

test("lists the music on return from granting the permission", async () => {
  const { device } = await openLibrary(WITHOUT_PERMISSION);
  await runAndSettle(() => device.process.moveToBackground());
  device.mediaPermission.granted = true;

  await runAndSettle(() => device.process.moveToForeground());

  expect(screen.getByText("Track 1")).toBeOnTheScreen();
});

test("recovers from a failed query with Retry", async () => {
  const { device } = await openLibrary({
    prepareDevice: ({ mediaIndex }) => (mediaIndex.failsQueries = true),
  });
  device.mediaIndex.failsQueries = false;

  await pressButton("Retry");

  expect(screen.getByText("Track 1")).toBeOnTheScreen();
});

test("refreshes each time it opens", async () => {
  const { device } = await openLibrary();
  await pressButton("Back");
  device.mediaIndex.rows = buildAlbum(4);

  await pressButton("No music selected");

  expect(screen.getByText("Track 4")).toBeOnTheScreen();
});

test("refreshes the open folder on return to the app", async () => {
  const { device } = await openLibrary();
  device.mediaIndex.rows = buildAlbum(4);

  await runAndSettle(() => device.process.moveToForeground());

  expect(screen.getByText("Track 4")).toBeOnTheScreen();
});

test("marks the current track", async () => {
  await openLibrary();
  await pressButton(/Track 2/);

  await pressButton(/Track 2/);

  expect(screen.getByRole("button", { name: /Track 2/ })).toBeSelected();
  expect(screen.getByRole("button", { name: /Track 1/ })).not.toBeSelected();
});

test("shuffles a folder", async () => {
  await openLibrary();

  await pressButton("Shuffle");

  expect(screen.getByRole("button", { name: "Playback mode: Shuffle" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Pause" })).toBeOnTheScreen();
});

test("plays a search result", async () => {
  const { device } = await openLibrary({
    tracks: [...buildAlbum(3), buildTrackRow(4, { artist: "Satie" })],
  });
  await searchFor("satie");

  await pressButton(/Track/);

  expect(device.musicPlayer.currentItem?.title).toBe("Track 4");
});

test("says so if a search finds nothing", async () => {
  await openLibrary();

  await searchFor("%");

  expect(screen.getByText("No matching tracks")).toBeOnTheScreen();
});

test("returns from a folder to the folder list on Back in portrait", async () => {
  await openLibrary({ size: PORTRAIT });
  await pressButton(/^Album/);

  await pressHardwareBack();

  expect(screen.queryByText("Track 1")).toBeNull();
  expect(screen.getByRole("button", { name: /^Album/ })).toBeOnTheScreen();
});

test("renders only a few rows of a folder of 30,000 tracks", async () => {
  await openLibrary({ tracks: generateLibrary(50_000) });

  expect(screen.getByText("30,000 tracks")).toBeOnTheScreen();
  expect(screen.getAllByText(/Ensemble/).length).toBeLessThan(50);
});
