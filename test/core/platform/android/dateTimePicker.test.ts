import "./support/installNativeModules";

import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";

import { dateTimePicker } from "../../../../src/core/platform/android/dateTimePicker";
import NativeSystemTime from "../../../../src/core/platform/native/NativeSystemTime";

jest.mock("@react-native-community/datetimepicker", () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const dialog = jest.mocked(DateTimePickerAndroid);

function selectInstant(instant: string) {
  const date = new Date(instant);
  dialog.open.mock.calls[0][0].onValueChange?.({ nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } }, date);
}

test("returns the selected time", async () => {
  const selection = dateTimePicker.pickTime({ initialTime: "07:00", use24h: true });

  selectInstant("2000-01-01T02:30:00Z");

  expect(await selection).toBe("02:30");
});

test("returns the selected date in the device's zone", async () => {
  jest.mocked(NativeSystemTime.getTimeZone).mockReturnValue("Pacific/Auckland");
  const selection = dateTimePicker.pickDate({ initialDate: "2027-01-10", minimumDate: "2027-01-09" });

  selectInstant("2027-01-14T23:00:00Z");

  expect(await selection).toBe("2027-01-15");
});

test("resolves to null when the dialog is dismissed", async () => {
  const selection = dateTimePicker.pickTime({ initialTime: "07:00", use24h: true });

  dialog.open.mock.calls[0][0].onDismiss?.();

  expect(await selection).toBeNull();
});

test("does not call the library, which needs an activity, if no dialog is open", async () => {
  await dateTimePicker.dismissDialog();

  expect(dialog.dismiss).not.toHaveBeenCalled();
});
