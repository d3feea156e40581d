import { screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import {
  LANDSCAPE,
  performAccessibilityAction,
  pressButton,
  renderApp,
  runAndSettle,
  waitSeconds,
} from "../../../support/renderApp";

const LEFT_X = LANDSCAPE.width * 0.39;
const CENTER_X = LANDSCAPE.width * 0.5;
const RIGHT_X = LANDSCAPE.width * 0.61;
const START_Y = 300;

/** A fifth of the distance that covers a level's whole range. */
const SHORT_DISTANCE = 66;

function swipeUp(x, distance) {
  const moves = [0.25, 0.5, 0.75, 1].map((fraction) => ({
    state: State.ACTIVE,
    x,
    y: START_Y - distance * fraction,
  }));
  return runAndSettle(() =>
    fireGestureHandler(getByGestureTestId("level-swipe"), [
      { state: State.BEGAN, x, y: START_Y },
      ...moves,
      { state: State.END },
    ]),
  );
}

test("raises the volume on the left 40%", async () => {
  const { device } = await renderApp();

  await swipeUp(LEFT_X, SHORT_DISTANCE);

  expect(device.volumeControl.volumes.music).toBe(0.65);
});

test("raises the brightness on the right 40%", async () => {
  const { device } = await renderApp({ settings: { brightness: 0.5 } });

  await swipeUp(RIGHT_X, SHORT_DISTANCE);

  expect(device.display.brightness).toBe(0.7);
});

test("stops lowering the brightness at 1%", async () => {
  const { device } = await renderApp();

  await swipeUp(RIGHT_X, -1000);

  expect(device.display.brightness).toBe(0.01);
});

test("changes nothing in the middle 20%", async () => {
  const { device } = await renderApp({ settings: { brightness: 0.5 } });

  await swipeUp(CENTER_X, SHORT_DISTANCE);

  expect(device.volumeControl.writeCount).toBe(0);
  expect(device.display.brightness).toBe(0.5);
});

test("only wakes a dimmed screen", async () => {
  const { device } = await renderApp({ settings: { brightness: 0.5 } });
  await waitSeconds(60);

  await swipeUp(RIGHT_X, SHORT_DISTANCE);

  expect(device.display.brightness).toBe(0.5);
});

test("shows the level in a bubble for a moment", async () => {
  await renderApp();

  await swipeUp(LEFT_X, SHORT_DISTANCE);
  expect(screen.getByText("65")).toBeOnTheScreen();
  await waitSeconds(1);
  expect(screen.queryByText("65")).toBeNull();
});

test("writes to storage once", async () => {
  const { device } = await renderApp();
  device.storage.writeCount = 0;

  await swipeUp(RIGHT_X, -SHORT_DISTANCE);

  expect(device.storage.writeCount).toBe(1);
});

test("never counts as a tap", async () => {
  await renderApp({ now: "21:05" });

  await swipeUp(CENTER_X, SHORT_DISTANCE);
  await pressButton("21:05");

  expect(screen.queryByRole("heading", { name: "Music" })).toBeNull();
});

test("has an accessibility action for the volume", async () => {
  const { device } = await renderApp();

  await performAccessibilityAction(screen.getByRole("adjustable", { name: "Volume" }), "increment");

  expect(device.volumeControl.volumes.music).toBe(0.55);
});

test("has an accessibility action for the brightness", async () => {
  const { device } = await renderApp({ settings: { brightness: 0.5 } });

  await performAccessibilityAction(
    screen.getByRole("adjustable", { name: "Brightness" }),
    "decrement",
  );

  expect(device.display.brightness).toBe(0.4);
});
