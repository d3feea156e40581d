import "./support/installNativeModules";

import { display } from "../../../../src/core/platform/android/display";
import NativeSystemSettings from "../../../../src/core/platform/native/NativeSystemSettings";

jest.mock("@sayem314/react-native-keep-awake", () => ({}));
jest.mock("expo-brightness", () => ({}));

const getBrightnessLevel = jest.mocked(NativeSystemSettings.getBrightnessLevel);

test("scales the system's brightness level to a fraction", async () => {
  getBrightnessLevel.mockResolvedValue(51);

  expect(await display.getSystemBrightness()).toBe(0.2);
});

test("limits the system brightness to 1", async () => {
  getBrightnessLevel.mockResolvedValue(2047);

  expect(await display.getSystemBrightness()).toBe(1);
});
