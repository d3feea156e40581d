import { AppState } from "react-native";
import { VolumeManager } from "react-native-volume-manager";

import { createVolumeControl } from "../../../../src/core/platform/android/volumeControl";

jest.mock("react-native-volume-manager", () => ({
  VolumeManager: { addVolumeListener: jest.fn(), getVolume: async () => ({ volume: 0.2, music: 0.2, alarm: 0.75 }) },
}));

test("reads the volume of the requested stream", async () => {
  expect(await createVolumeControl().getVolume("alarm")).toBe(0.75);
});

test.each([
  ["music", "active", 1],
  ["alarm", "active", 0],
  ["music", "background", 0],
] as const)("reports a %s change in the %s state %d times", (type, appState, expectedCount) => {
  const listener = jest.fn();
  createVolumeControl().subscribeToMusicVolume(listener);
  AppState.currentState = appState;

  jest.mocked(VolumeManager.addVolumeListener).mock.lastCall?.[0]({ type, volume: 0.4 });

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});
