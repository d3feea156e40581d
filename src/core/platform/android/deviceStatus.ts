import { DeviceEventEmitter } from "react-native";
import { getPowerState } from "react-native-device-info";
import notifee from "react-native-notify-kit";

import type { DeviceStatus } from "../adapters/system";
import NativeAlarmDiagnostics from "../native/NativeAlarmDiagnostics";

const POWER_STATE_EVENT = "RNDeviceInfo_powerStateDidChange";

export const deviceStatus: DeviceStatus = {
  async getBatteryState() {
    const { batteryLevel = 1, batteryState } = await getPowerState();
    // A connected phone that holds its charge at a limit reports "unknown".
    return { level: batteryLevel, charging: batteryState !== "unplugged" };
  },
  subscribeToPowerChanges(listener) {
    const subscription = DeviceEventEmitter.addListener(POWER_STATE_EVENT, () => listener());
    return () => subscription.remove();
  },
  isBatteryOptimized: () => notifee.isBatteryOptimizationEnabled(),
  isAlarmBlockedByDoNotDisturb: () => NativeAlarmDiagnostics.isAlarmBlockedByDoNotDisturb(),
};
