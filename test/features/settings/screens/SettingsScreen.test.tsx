import { screen, within } from "@testing-library/react-native";
import { useColorScheme } from "react-native";

import { getAlarms } from "../../../../src/features/alarm/services/alarmCommands";
import { getSettings } from "../../../../src/services/settings";
import backupV1 from "../../../fixtures/backup-v1.json";
import {
  dragSlider,
  openSettingsSection,
  PORTRAIT,
  pressButton,
  pressControl,
  pressHardwareBack,
  renderApp,
  typeText,
} from "../../../support/renderApp";

const DARK_THEME_TEXT = { color: "#E5E1E6" };
const LIGHT_THEME_TEXT = { color: "#1C1B1F" };

async function openSection(title, options = {}) {
  const app = await renderApp(options);
  await openSettingsSection(title);
  return app;
}

test("opens a section as a sub-screen in portrait, and Back returns to the hub", async () => {
  await openSection("Dimming", { size: PORTRAIT });
  expect(screen.getByRole("heading", { name: "Dimming" })).toBeOnTheScreen();

  await pressHardwareBack();

  expect(screen.getByRole("heading", { name: "Settings" })).toBeOnTheScreen();
});

describe("Display", () => {
  test("updates its preview at once", async () => {
    await openSection("Display");

    await pressControl("radio", "Segment");

    expect(within(screen.getByLabelText("Preview of the clock")).getByText("21")).toHaveStyle({
      fontFamily: "DSEG7Classic-BoldItalic",
    });
  });

  test("writes once for a slider drag", async () => {
    const { runtime, device } = await openSection("Display");
    device.storage.writeCount = 0;

    await dragSlider("Date position", [39, 35, 30, 25]);

    expect(getSettings(runtime).dateOffsetPct).toBe(-15);
    expect(device.storage.writeCount).toBe(1);
  });

  test("accepts a custom color as people type it", async () => {
    const { runtime } = await openSection("Display");
    await pressControl("radio", "Custom color");

    await typeText("Color code", " 66ccff ");
    await pressButton("Apply");

    expect(getSettings(runtime).digitColor).toBe("#66CCFF");
  });

  test("shows a toast and keeps the value if the write fails", async () => {
    const { device } = await openSection("Display");
    device.storage.failsWrites = true;

    await pressControl("switch", "Pixel shift");

    expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByRole("switch", { name: "Pixel shift" })).not.toBeChecked();
  });
});

describe("Announcements", () => {
  test("speaks a sample", async () => {
    const { device } = await openSection("Announcements");

    await pressButton("Hear a sample");

    expect(device.speechEngine.utterances).toHaveLength(1);
  });

  test("offers All day for an empty range", async () => {
    const { runtime } = await openSection("Announcements", { settings: { announceEnd: "08:00" } });

    await pressButton("All day");

    expect(getSettings(runtime)).toMatchObject({ announceStart: "00:00", announceEnd: "23:59" });
  });

  test("offers the speech settings if there is no engine", async () => {
    const { device } = await openSection("Announcements", {
      prepareDevice: ({ speechEngine }) => (speechEngine.voices = null),
    });

    await pressButton("Open speech settings");

    expect(device.systemSettings.openedPages).toEqual(["speech"]);
  });
});

describe("Schedules", () => {
  test("sets a schedule's time", async () => {
    const { runtime, device } = await openSection("Schedules");
    await pressControl("switch", "Bedtime music stop");
    device.dateTimePicker.pickedTime = "23:45";

    await pressButton(/^Stop at/);

    expect(getSettings(runtime).musicStopTime).toBe("23:45");
  });

  test("switches a schedule off", async () => {
    const { runtime } = await openSection("Schedules", { settings: { nightDimTime: "22:00" } });

    await pressControl("switch", "Night dim");

    expect(getSettings(runtime).nightDimTime).toBeNull();
  });
});

test("Alarm defaults saves a color pair only once it is readable", async () => {
  const { runtime } = await openSection("Alarm defaults", {
    settings: { defaultOverlayBg: "#FFD9A0", defaultOverlayFg: "#000000" },
  });

  await pressControl("radio", "Teal");
  expect(getSettings(runtime).defaultOverlayBg).toBe("#FFD9A0");
  await pressControl("radio", "White");
  expect(getSettings(runtime)).toMatchObject({
    defaultOverlayBg: "#0B4F4A",
    defaultOverlayFg: "#FFFFFF",
  });
});

describe("General", () => {
  test.each([
    ["Light", "dark", LIGHT_THEME_TEXT],
    ["Dark", "light", DARK_THEME_TEXT],
    ["System", "dark", DARK_THEME_TEXT],
    ["System", "light", LIGHT_THEME_TEXT],
  ])("applies the %s theme on a %s system", async (theme, systemScheme, expectedStyle) => {
    jest.mocked(useColorScheme).mockReturnValue(systemScheme);
    await openSection("General");

    await pressControl("radio", theme);

    expect(screen.getByRole("heading", { name: "Settings" })).toHaveStyle(expectedStyle);
  });

  test("leaves the Clock black in the light theme", async () => {
    await renderApp({ settings: { theme: "light" } });

    expect(screen.getByTestId("clock")).toHaveStyle({ backgroundColor: "#000000" });
    expect(screen.getByText("No music selected")).toHaveStyle({ color: "#B4B1BD" });
  });

  test("resets the settings after a confirmation and keeps the alarms", async () => {
    const { runtime } = await openSection("General", {
      settings: { clockSizePct: 140 },
      alarms: [{}],
    });
    await pressButton(/^Reset settings/);
    expect(getSettings(runtime).clockSizePct).toBe(140);

    await pressButton("Reset");

    expect(getSettings(runtime).clockSizePct).toBe(100);
    expect(getAlarms(runtime)).toHaveLength(1);
  });
});

describe("Backup", () => {
  async function pickFile(content) {
    const app = await openSection("Backup", { alarms: [{ label: "Old" }] });
    app.device.filePicker.pickedBytes = Buffer.from(JSON.stringify(content));
    await pressButton(/^Restore from a backup/);
    return app;
  }

  test("confirms an export", async () => {
    await openSection("Backup");

    await pressButton(/^Export a backup/);

    expect(screen.getByText("Backup saved")).toBeOnTheScreen();
  });

  test("shows what a file holds, including a missing sound", async () => {
    await pickFile(backupV1);

    expect(screen.getByText("06:30 Café ☕ · 09:00 Weekend")).toBeOnTheScreen();
    expect(
      screen.getByText("1 sound isn't on this device and becomes a built-in tone."),
    ).toBeOnTheScreen();
  });

  test.each([
    ["Restore", ["Café ☕", "Weekend"]],
    ["Cancel", ["Old"]],
  ])("on %s has the alarms %j", async (buttonName, expectedLabels) => {
    const { runtime } = await pickFile(backupV1);

    await pressButton(buttonName);

    expect(getAlarms(runtime).map(({ label }) => label)).toEqual(expectedLabels);
  });

  test("names the cause of a rejection", async () => {
    await pickFile({ app: "other" });

    expect(screen.getByText("This file isn't a Duskdial backup.")).toBeOnTheScreen();
  });
});
