import { screen } from "@testing-library/react-native";

import { pressButton, renderApp, runAndSettle, waitMinutes } from "../../../support/renderApp";

const LOW_BATTERY_TEXT = /Battery low/;

function renderWithAlarm(prepareDevice) {
  return renderApp({ alarms: [{}], prepareDevice });
}

describe.each([
  ["notifications", "Alarms may not ring: notifications are off"],
  ["exactAlarms", "Alarms may not ring: exact alarms are off"],
])("with %s denied", (permission, expectedText) => {
  const renderDenied = () =>
    renderWithAlarm(({ notifier }) => (notifier.permissions[permission] = false));

  test("shows the banner on the Clock and on Alarms", async () => {
    await renderDenied();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();

    await pressButton("Alarms");

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("opens the system page from the banner", async () => {
    const { device } = await renderDenied();

    await pressButton(/Fix$/);

    expect(device.systemSettings.openedPages).toEqual([permission]);
  });

  test("removes the banner on return from allowing it", async () => {
    const { device } = await renderDenied();
    device.notifier.permissions[permission] = true;

    await runAndSettle(() => device.process.moveToForeground());

    expect(screen.queryByText(expectedText)).toBeNull();
  });
});

test("shows a scheduling failure until Retry succeeds", async () => {
  const { device } = await renderWithAlarm(({ notifier }) => (notifier.failsScheduling = true));
  device.notifier.failsScheduling = false;

  await pressButton(/couldn't be scheduled/);

  expect(screen.queryByText(/couldn't be scheduled/)).toBeNull();
});

test("shows a missed alarm until it is acknowledged", async () => {
  const { device } = await renderApp({ now: "06:59", alarms: [{ label: "Work" }] });
  await waitMinutes(11);

  await pressButton(/Missed alarm: 07:00 · Work/);

  expect(screen.queryByText(/Missed alarm/)).toBeNull();
  expect(device.notifier.missedNotifications.size).toBe(0);
});

test("reports a stored alarm that is invalid", async () => {
  await renderApp({ alarms: [{ time: "25:00" }] });

  expect(screen.getByText(/A saved alarm was damaged/)).toBeOnTheScreen();
});

test("warns, also while dimmed, once the battery has run low", async () => {
  const { device } = await renderWithAlarm();

  device.deviceStatus.battery = { level: 0.15, charging: false };
  await waitMinutes(2);

  expect(screen.getByText(LOW_BATTERY_TEXT)).toBeOnTheScreen();
});

test.each([
  ["is charging", true, [{}]],
  ["has no alarm to ring", false, []],
])("does not warn about a low battery that %s", async (_description, charging, alarms) => {
  await renderApp({
    alarms,
    prepareDevice: ({ deviceStatus }) => (deviceStatus.battery = { level: 0.15, charging }),
  });

  expect(screen.queryByText(LOW_BATTERY_TEXT)).toBeNull();
});
