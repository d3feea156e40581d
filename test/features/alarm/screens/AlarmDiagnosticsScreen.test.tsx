import { screen } from "@testing-library/react-native";

import { pressButton, renderApp, waitSeconds } from "../../../support/renderApp";

async function openDiagnostics(prepareDevice) {
  const app = await renderApp({ prepareDevice });
  await pressButton("Alarms");
  await pressButton("Alarm check");
  return app;
}

test("says so if nothing needs fixing", async () => {
  await openDiagnostics();

  expect(screen.getByText("All set")).toBeOnTheScreen();
});

test.each([
  [
    "Allow: Notifications",
    "notifications",
    ({ notifier }) => (notifier.permissions.notifications = false),
  ],
  [
    "Turn on: Alarm notifications",
    "alarmChannel",
    ({ notifier }) => (notifier.permissions.alarmChannel = false),
  ],
  [
    "Allow: Exact alarms",
    "exactAlarms",
    ({ notifier }) => (notifier.permissions.exactAlarms = false),
  ],
  [
    "Allow: Show over the lock screen",
    "fullScreenIntent",
    ({ notifier }) => (notifier.permissions.fullScreenIntent = false),
  ],
  [
    "Turn off: Battery optimization",
    "batteryOptimization",
    ({ deviceStatus }) => (deviceStatus.batteryOptimized = true),
  ],
  [
    "Change: Do Not Disturb",
    "doNotDisturb",
    ({ deviceStatus }) => (deviceStatus.blockedByDoNotDisturb = true),
  ],
])("%s opens the system page %s", async (buttonName, expectedPage, prepareDevice) => {
  const { device } = await openDiagnostics(prepareDevice);

  await pressButton(buttonName);

  expect(device.systemSettings.openedPages).toEqual([expectedPage]);
});

test("shows a toast if the system page is missing", async () => {
  const { device } = await openDiagnostics(
    ({ deviceStatus }) => (deviceStatus.batteryOptimized = true),
  );
  device.systemSettings.lacksPages = true;

  await pressButton("Turn off: Battery optimization");

  expect(screen.getByText(/That page isn't available/)).toBeOnTheScreen();
});

test("raises a low alarm volume", async () => {
  await openDiagnostics(({ volumeControl }) => (volumeControl.volumes.alarm = 0.1));

  await pressButton("Raise: Alarm volume");

  expect(screen.getByText("All set")).toBeOnTheScreen();
});

test("counts a battery that is not charging", async () => {
  await openDiagnostics(({ deviceStatus }) => (deviceStatus.battery.charging = false));

  expect(screen.getByText("1 thing to fix")).toBeOnTheScreen();
});

test("rings a test alarm after 10 s", async () => {
  await openDiagnostics();

  await pressButton("Ring a test alarm");
  await waitSeconds(10);

  expect(screen.getByRole("heading", { name: "Test alarm" })).toBeOnTheScreen();
});
