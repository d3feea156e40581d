import "./support/installNativeModules";

import { getSystemBrightnessAsync } from "expo-brightness";

import { display } from "../../../../src/core/platform/android/display";

jest.mock("@sayem314/react-native-keep-awake", () => ({}));
jest.mock("expo-brightness", () => ({ getSystemBrightnessAsync: jest.fn() }));

test("limits the system brightness to 1", async () => {
  jest.mocked(getSystemBrightnessAsync).mockResolvedValue(8);

  expect(await display.getSystemBrightness()).toBe(1);
});

test("assumes half brightness without an activity", async () => {
  jest.spyOn(console, "warn").mockImplementationOnce(jest.fn());
  jest.mocked(getSystemBrightnessAsync).mockRejectedValue(new Error("No activity"));

  expect(await display.getSystemBrightness()).toBe(0.5);
});
