import { fireEvent, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";

import { storeRecord } from "../../../../dev/standins/storedData";
import { playDirectory } from "../../../../src/features/player/services/playerCommands";
import {
  pressButton,
  pressControl,
  readAnimatedStyle,
  renderApp,
  runAndSettle,
  waitMinutes,
  waitSeconds,
} from "../../../support/renderApp";
import { ALBUM_DIRECTORY, buildAlbum } from "../../../support/startTestRuntime";
import { parseInstant } from "../../../support/time";

async function renderPlayingApp(options = {}) {
  const app = await renderApp({ tracks: buildAlbum(30), ...options });
  await runAndSettle(() => playDirectory(app.runtime, { directory: ALBUM_DIRECTORY }));
  return app;
}

describe("time and date", () => {
  test("flips the minute on the boundary", async () => {
    await renderApp({ now: "21:05:59" });

    await waitSeconds(1);

    expect(screen.getByRole("button", { name: "21:06" })).toBeOnTheScreen();
  });

  test("shows the current time at once on resume", async () => {
    const { device } = await renderApp({ now: "21:05" });
    await runAndSettle(() => device.process.moveToBackground());
    await waitMinutes(10);

    await runAndSettle(() => device.process.moveToForeground());

    expect(screen.getByRole("button", { name: "21:15" })).toBeOnTheScreen();
  });

  test("realigns the minute after a clock change", async () => {
    const { device } = await renderApp({ now: "21:05" });

    await runAndSettle(() => device.setClock(parseInstant("08:30:50")));
    expect(screen.getByRole("button", { name: "08:30" })).toBeOnTheScreen();
    await waitSeconds(10);
    expect(screen.getByRole("button", { name: "08:31" })).toBeOnTheScreen();
  });

  test("follows a zone change at once", async () => {
    const { device } = await renderApp({ now: "21:05" });

    await runAndSettle(() => device.setTimeZone("Asia/Kolkata"));

    expect(screen.getByRole("button", { name: "02:35" })).toBeOnTheScreen();
    expect(screen.getByText("Friday, January 8")).toBeOnTheScreen();
  });

  test("formats the date for the device's locale", async () => {
    await renderApp({ prepareDevice: ({ localization }) => (localization.localeTag = "de-DE") });

    expect(screen.getByText("Donnerstag, 7. Januar")).toBeOnTheScreen();
  });

  test("stays centered with pixel shift off", async () => {
    await renderApp({ settings: { pixelShift: false } });

    const { transform } = StyleSheet.flatten(screen.getByTestId("clock-content").props.style);

    expect(transform).toEqual([{ translateX: 0 }, { translateY: 0 }]);
  });
});

describe("touch", () => {
  test("opens the library on a tap without a queue", async () => {
    await renderApp({ now: "21:05" });

    await pressButton("21:05");

    expect(screen.getByRole("heading", { name: "Music" })).toBeOnTheScreen();
  });

  test("speaks the time on a long press", async () => {
    const { device } = await renderApp({ now: "21:05" });

    await runAndSettle(() => fireEvent(screen.getByRole("button", { name: "21:05" }), "longPress"));

    expect(device.speechEngine.utterances).toMatchObject([{ text: "It is twenty-one oh five" }]);
  });

  test("shows the faded icons again on any touch", async () => {
    await renderApp();
    await waitSeconds(5);
    await waitSeconds(1);
    expect((await readAnimatedStyle("clock-icons")).opacity).toBeCloseTo(0);

    await runAndSettle(screen.getByTestId("clock").props.onStartShouldSetResponderCapture);
    await waitSeconds(1);

    expect((await readAnimatedStyle("clock-icons")).opacity).toBe(1);
  });
});

describe("gesture hint", () => {
  test("shows on the first launch until a touch", async () => {
    await renderApp();
    expect(screen.getByText("Swipe for volume")).toBeOnTheScreen();

    await runAndSettle(screen.getByTestId("clock").props.onStartShouldSetResponderCapture);

    expect(screen.queryByText("Swipe for volume")).toBeNull();
  });

  test("does not show on a later launch", async () => {
    await renderApp({ prepareDevice: (device) => storeRecord(device, "gestureHintShown", true) });

    expect(screen.queryByText("Swipe for volume")).toBeNull();
  });
});

describe("dimming", () => {
  test("leaves only the time, the date and the next alarm", async () => {
    await renderApp({ now: "21:05", alarms: [{ label: "Work" }] });

    await waitMinutes(1);

    const texts = screen.getAllByText(/./).map(({ props }) => props.children);
    expect(texts).toEqual(["21", ":", "06", "Thursday, January 7", "07:00"]);
  });

  test("applies the night color to every lit element", async () => {
    await renderApp({ alarms: [{}], settings: { nightColor: "red", use24h: false } });

    await waitMinutes(1);

    const colors = screen
      .getAllByText(/./, { includeHiddenElements: true })
      .map(({ props }) => StyleSheet.flatten(props.style).color);
    expect(new Set(colors)).toEqual(new Set(["#D13424", "#882217"]));
  });

  test("does not apply to other screens", async () => {
    const { device } = await renderApp({ settings: { brightness: 0.6 } });
    await pressButton("Settings");

    await waitMinutes(2);

    expect(device.display.brightness).toBe(0.6);
  });
});

test("keeps the screen awake only while the Clock is in front", async () => {
  const { device } = await renderApp();
  expect(device.display.keepAwake).toBe(true);

  await pressButton("Settings");

  expect(device.display.keepAwake).toBe(false);
});

test("asks for no permission at the first launch", async () => {
  const { device } = await renderApp({
    prepareDevice({ mediaPermission, notifier }) {
      mediaPermission.granted = false;
      notifier.permissions.notifications = false;
    },
  });

  expect(device.mediaPermission.promptCount + device.notifier.promptCount).toBe(0);
});

describe("sleep timer", () => {
  test("shows the time left", async () => {
    await renderPlayingApp({ settings: { dimEnabled: false } });
    await pressButton("Sleep timer");
    await pressControl("radio", "30 min");

    await waitMinutes(2);

    expect(screen.getByRole("button", { name: "Sleep timer: 28 min" })).toBeOnTheScreen();
  });

  test("can be turned off", async () => {
    await renderPlayingApp();
    await pressButton("Sleep timer");
    await pressControl("radio", "End of track");

    await pressButton("Sleep timer: 3 min");
    await pressButton("Turn off");

    expect(screen.getByRole("button", { name: "Sleep timer" })).toBeOnTheScreen();
  });
});

describe("marquee", () => {
  async function getOffsetAfterLayout(contentWidth) {
    await renderPlayingApp();
    fireEvent(screen.getByTestId("marquee"), "layout", { nativeEvent: { layout: { width: 400 } } });
    fireEvent(screen.getByTestId("marquee-content"), "layout", {
      nativeEvent: { layout: { width: contentWidth } },
    });
    await waitSeconds(3);
    return (await readAnimatedStyle("marquee-content")).transform[0].translateX;
  }

  test("scrolls a title that overflows", async () => {
    expect(await getOffsetAfterLayout(600)).toBeLessThan(0);
  });

  test("does not scroll a title that fits", async () => {
    expect(await getOffsetAfterLayout(400)).toBe(0);
  });
});

describe("idle work", () => {
  test("is one commit and one timer callback a minute, with no storage write", async () => {
    const { device, onCommit } = await renderApp({ alarms: [{}] });
    await waitMinutes(2);
    onCommit.mockClear();
    device.timeSource.timers.callbackCount = 0;
    device.storage.writeCount = 0;

    await waitMinutes(10);

    expect(onCommit).toHaveBeenCalledTimes(10);
    expect(device.timeSource.timers.callbackCount).toBe(10);
    expect(device.storage.writeCount).toBe(0);
  });

  test("includes no commit for the blink and the progress line", async () => {
    const { onCommit } = await renderPlayingApp();
    await waitSeconds(10);
    onCommit.mockClear();

    await waitSeconds(35);

    expect((await readAnimatedStyle("progress")).transform[0].scaleX).toBeCloseTo(0.25, 1);
    expect(onCommit).not.toHaveBeenCalled();
  });

  test("includes no blink or progress timer while another screen is in front", async () => {
    const { device } = await renderPlayingApp();
    await pressButton("Alarms");
    device.timeSource.timers.callbackCount = 0;

    await waitSeconds(30);

    expect(device.timeSource.timers.callbackCount).toBe(0);
  });
});
