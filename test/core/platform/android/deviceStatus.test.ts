import "./support/installNativeModules";

import { getPowerState } from "react-native-device-info";

import { deviceStatus } from "../../../../src/core/platform/android/deviceStatus";

jest.mock("react-native-device-info", () => ({ getPowerState: jest.fn() }));

test.each([
  ["charging", true],
  ["full", true],
  ["unknown", true],
  ["unplugged", false],
] as const)("reads the battery state %s as charging: %s", async (batteryState, charging) => {
  jest.mocked(getPowerState).mockResolvedValue({ batteryLevel: 0.8, batteryState });

  expect(await deviceStatus.getBatteryState()).toEqual({ level: 0.8, charging });
});
