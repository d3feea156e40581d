import { screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";

import {
  dragSlider,
  isColonBlinking,
  openSettingsSection,
  pressButton,
  pressControl,
  renderApp,
  waitMinutes,
  waitSeconds,
} from "../support/renderApp";
import { buildAlbum } from "../support/startTestRuntime";

async function playFirstTrack() {
  await pressButton("No music selected");
  await pressButton(/Track 1/);
}

function getClockOffset() {
  return StyleSheet.flatten(screen.getByTestId("clock-content").props.style).transform;
}

describe("a fresh install", () => {
  test("shows the current time, no alarm chip and no music", async () => {
    await renderApp({ now: "21:05" });

    expect(screen.getByRole("button", { name: "21:05" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Cancel next alarm" })).toBeNull();
    expect(screen.getByText("No music selected")).toBeOnTheScreen();
  });

  test("locks the Clock to landscape and hides the system bars", async () => {
    await renderApp();

    const nativeScreens = screen.UNSAFE_getAllByProps({ screenOrientation: "landscape" });

    expect(nativeScreens[0].props).toMatchObject({
      statusBarHidden: true,
      navigationBarHidden: true,
    });
  });
});

test("switching to 12-hour shows 9:05 PM instead of 21:05", async () => {
  await renderApp({ now: "21:05" });

  await pressButton("Settings");
  await pressControl("radio", "12-hour");
  await pressButton("Back");

  expect(screen.getByRole("button", { name: "9:05 PM" })).toBeOnTheScreen();
});

test("tapping a track plays it and makes the colon blink", async () => {
  const { device } = await renderApp({ tracks: buildAlbum(3) });

  await playFirstTrack();

  expect(device.musicPlayer).toMatchObject({ playing: true, currentItem: { title: "Track 1" } });
  expect(await isColonBlinking()).toBe(true);
});

test("tapping the time pauses the music and stops the blinking", async () => {
  const { device } = await renderApp({ now: "21:05", tracks: buildAlbum(3) });
  await playFirstTrack();

  await pressButton("21:05");

  expect(device.musicPlayer.playing).toBe(false);
  expect(await isColonBlinking()).toBe(false);
});

test("Repeat One restarts the same track when it ends", async () => {
  const { device } = await renderApp({ tracks: buildAlbum(3) });
  await playFirstTrack();
  await pressButton("Playback mode: Off");
  await pressButton("Playback mode: Shuffle");

  await waitSeconds(181);

  expect(device.musicPlayer).toMatchObject({ playing: true, currentItem: { title: "Track 1" } });
  expect(await device.musicPlayer.getPositionMs()).toBe(1000);
});

test("a dim timeout of 5 s dims to 1%, and a tap restores the brightness", async () => {
  const { device } = await renderApp({ settings: { brightness: 0.6 } });
  await openSettingsSection("Dimming");
  await dragSlider("Dim after", [0]);
  await pressButton("Back");

  await waitSeconds(6);
  expect(device.display.brightness).toBe(0.01);
  await pressButton("Wake the screen");
  expect(device.display.brightness).toBe(0.6);
});

test("the clock's position changes at each minute boundary only", async () => {
  await renderApp({ now: "21:05" });
  const firstOffset = getClockOffset();

  await waitSeconds(59);
  expect(getClockOffset()).toEqual(firstOffset);
  await waitSeconds(1);
  const secondOffset = getClockOffset();
  await waitMinutes(1);

  expect(secondOffset).not.toEqual(firstOffset);
  expect(getClockOffset()).not.toEqual(secondOffset);
});
