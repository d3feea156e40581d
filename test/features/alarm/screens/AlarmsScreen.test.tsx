import { screen } from "@testing-library/react-native";

import { getNextRingMs } from "../../../support/alarms";
import {
  performAccessibilityAction,
  pressButton,
  pressControl,
  renderApp,
} from "../../../support/renderApp";
import { parseInstant, WEEKDAYS } from "../../../support/time";

async function openAlarms(options = {}) {
  const app = await renderApp(options);
  await pressButton("Alarms");
  return app;
}

test("shows the empty state", async () => {
  await openAlarms();

  expect(screen.getByText("No alarms yet.")).toBeOnTheScreen();
});

test.each([
  [{ label: "Work", days: WEEKDAYS }, "Work · Weekdays"],
  [{ days: [1, 3] }, "Mon, Wed"],
  [{ days: WEEKDAYS, skipNextDate: "2027-01-08" }, "Weekdays · skips Jan 8"],
  [{ days: WEEKDAYS, skipNextDate: "2027-01-20" }, "Weekdays · paused through Jan 20"],
])("describes %j as %s", async (alarm, expectedText) => {
  await openAlarms({ alarms: [alarm] });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("arms an alarm with its switch", async () => {
  await openAlarms({ now: "21:05", alarms: [{ enabled: false }] });

  await pressControl("switch", "07:00 alarm");

  expect(screen.getByText("Next alarm in 9 h 55 min")).toBeOnTheScreen();
});

test("undoes a skip", async () => {
  const { runtime } = await openAlarms({
    alarms: [{ days: WEEKDAYS, skipNextDate: "2027-01-08" }],
  });

  await pressButton("Undo skip");

  expect(getNextRingMs(runtime)).toBe(parseInstant("2027-01-08T07:00"));
});

test("deletes through the accessibility action and restores with Undo", async () => {
  await openAlarms({ alarms: [{ label: "Work" }] });

  await performAccessibilityAction(screen.getByRole("button", { name: /Work/ }), "delete");
  expect(screen.getByText("07:00 alarm deleted")).toBeOnTheScreen();
  await pressButton("Undo");
  expect(screen.getByRole("switch", { name: "07:00 alarm" })).toBeChecked();
});

test("refuses to add a 101st alarm", async () => {
  await openAlarms({ alarms: Array(100).fill({}) });

  await pressButton("Add alarm");

  expect(screen.getByText(/up to 100 alarms/)).toBeOnTheScreen();
});

test("recovers from a failed read with Retry", async () => {
  const { device } = await openAlarms({
    alarms: [{}],
    prepareDevice: ({ storage }) => (storage.failsReads = true),
  });
  device.storage.failsReads = false;

  await pressButton("Retry");

  expect(screen.getByRole("switch", { name: "07:00 alarm" })).toBeOnTheScreen();
});
