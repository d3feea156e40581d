import { fireEvent, screen } from "@testing-library/react-native";

import {
  performAccessibilityAction,
  pressButton,
  pressHardwareBack,
  readAnimatedStyle,
  renderApp,
  waitMinutes,
  waitSeconds,
} from "../../../support/renderApp";

function renderBeforeAlarm(settings = {}) {
  return renderApp({ now: "06:59:30", alarms: [{ label: "Work" }], settings });
}

test("is the only reachable content over an open dialog", async () => {
  await renderBeforeAlarm();
  await pressButton("Sleep timer");

  await waitSeconds(30);

  expect(screen.getAllByRole("button")).toHaveLength(2);
  expect(screen.getByRole("button", { name: "Dismiss" })).toBeOnTheScreen();
});

test("closes an open system picker", async () => {
  const { device } = await renderBeforeAlarm();

  await waitSeconds(30);

  expect(device.dateTimePicker.dismissCount).toBe(1);
});

test("shows from a cold start", async () => {
  await renderApp({
    now: "07:00:05",
    alarms: [{ lastOccurrence: { date: "2027-01-06", outcome: "none" } }],
  });

  expect(screen.getByTestId("ringing")).toBeOnTheScreen();
});

test("blocks the Back button", async () => {
  await renderBeforeAlarm();
  await pressButton("Alarms");
  await waitSeconds(30);

  await pressHardwareBack();
  await pressButton("Dismiss");

  expect(screen.getByRole("heading", { name: "Alarms" })).toBeOnTheScreen();
});

test("leaves a snooze on the chip, where it can be cancelled", async () => {
  const { device } = await renderBeforeAlarm();
  await waitSeconds(30);
  await pressButton("Snooze 9 min");
  expect(screen.getByText("Snoozed")).toBeOnTheScreen();

  await pressButton("Cancel next alarm");
  await pressButton("Cancel snooze");
  await waitMinutes(10);

  expect(device.alarmPlayer.ringCount).toBe(1);
});

test("keeps a double tap from dismissing a coinciding alarm", async () => {
  await renderApp({ now: "06:59:30", alarms: [{ label: "Work" }, { label: "Pills" }] });
  await waitSeconds(30);

  await pressButton("Dismiss");
  await pressButton("Dismiss");
  await waitSeconds(1);

  expect(screen.getByRole("heading", { name: "Pills" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Dismiss" })).toBeEnabled();
});

describe("Hold to dismiss", () => {
  async function renderHoldButton() {
    await renderBeforeAlarm({ holdToDismiss: true });
    await waitSeconds(30);
    return screen.getByRole("button", { name: "Hold to dismiss" });
  }

  test("ignores a short press", async () => {
    const button = await renderHoldButton();

    fireEvent(button, "pressIn");
    await waitSeconds(1);
    fireEvent(button, "pressOut");
    await waitSeconds(2);

    expect(screen.getByTestId("ringing")).toBeOnTheScreen();
  });

  test("shows its progress", async () => {
    fireEvent(await renderHoldButton(), "pressIn");

    await waitSeconds(0.75);

    expect((await readAnimatedStyle("hold-progress")).transform[0].scaleX).toBeCloseTo(0.5, 1);
  });

  test("dismisses after a full hold", async () => {
    fireEvent(await renderHoldButton(), "pressIn");

    await waitSeconds(1.5);

    expect(screen.queryByTestId("ringing")).toBeNull();
  });

  test("dismisses through its accessibility action", async () => {
    await performAccessibilityAction(await renderHoldButton(), "activate");

    expect(screen.queryByTestId("ringing")).toBeNull();
  });
});
