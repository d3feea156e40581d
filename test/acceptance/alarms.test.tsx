import { screen } from "@testing-library/react-native";

import {
  dragSlider,
  pressButton,
  pressControl,
  renderApp,
  waitMinutes,
} from "../support/renderApp";
import { EVERY_DAY } from "../support/time";

/** Creates a one-time alarm in white on teal with a 5 minute snooze, and waits until it rings. */
async function createAndRingAlarm() {
  const { device } = await renderApp({ now: "21:05" });
  await pressButton("Alarms");
  await pressButton("Add alarm");
  device.dateTimePicker.pickedTime = "21:07";
  await pressButton(/^Alarm time/);
  await dragSlider("Snooze", [4]);
  await pressControl("radio", "Teal");
  await pressControl("radio", "White");
  await pressButton("Save");
  await waitMinutes(2);
}

test("a one-time alarm shows the overlay in the chosen colors", async () => {
  await createAndRingAlarm();

  expect(screen.getByTestId("ringing")).toHaveStyle({ backgroundColor: "#0B4F4A" });
  expect(screen.getByText("Dismiss")).toHaveStyle({ color: "#FFFFFF" });
});

test("Snooze rings again 5 minutes later", async () => {
  await createAndRingAlarm();

  await pressButton("Snooze 5 min");

  await waitMinutes(4);
  expect(screen.queryByTestId("ringing")).toBeNull();
  await waitMinutes(1);
  expect(screen.getByTestId("ringing")).toBeOnTheScreen();
});

test("Dismiss leaves the one-time alarm disabled", async () => {
  await createAndRingAlarm();

  await pressButton("Dismiss");

  expect(screen.getByRole("switch", { name: "21:07 alarm" })).not.toBeChecked();
});

test("cancelling on the chip shows the following occurrence", async () => {
  await renderApp({ now: "21:05", alarms: [{ time: "06:45", days: EVERY_DAY }] });
  expect(screen.getByText("in 9 h 40 min")).toBeOnTheScreen();

  await pressButton("Cancel next alarm");
  await pressButton("Skip");

  expect(screen.getByText("in 1 day 9 h")).toBeOnTheScreen();
});
