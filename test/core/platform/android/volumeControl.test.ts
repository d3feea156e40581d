import { AppState, type AppStateStatus } from "react-native";
import { VolumeManager } from "react-native-volume-manager";

import type { AudioStream } from "../../../../src/core/platform/adapters/media";
import { createVolumeControl } from "../../../../src/core/platform/android/volumeControl";
import { flushPromises } from "./support/flushPromises";

jest.mock("react-native-volume-manager", () => ({
  VolumeManager: { addVolumeListener: jest.fn(), getVolume: jest.fn(), setVolume: jest.fn() },
}));

const library = jest.mocked(VolumeManager);
const STEP_COUNT = 10;

function startVolumeControl() {
  const volumes = { music: 0.2, alarm: 0.7 };
  library.getVolume.mockImplementation(async () => ({ volume: volumes.music, ...volumes }));
  library.setVolume.mockImplementation(async (volume, config) => {
    volumes[config?.type as AudioStream] = Math.round(volume * STEP_COUNT) / STEP_COUNT;
  });
  AppState.currentState = "active";
  const volumeControl = createVolumeControl();
  const listener = jest.fn();
  volumeControl.subscribeToMusicVolume(listener);
  return { volumeControl, volumes, listener };
}

async function broadcastVolume(type: AudioStream, volume: number) {
  library.addVolumeListener.mock.lastCall?.[0]({ type, volume });
  await flushPromises();
}

function changeAppState(state: AppStateStatus) {
  AppState.currentState = state;
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);
}

test("reads the volume of the requested stream", async () => {
  const { volumeControl } = startVolumeControl();

  expect(await volumeControl.getVolume("alarm")).toBe(0.7);
});

test.each([
  ["music", "active", 1],
  ["alarm", "active", 0],
  ["music", "background", 0],
] as const)("reports a %s change in the %s state %d times", async (stream, appState, expectedCount) => {
  const { volumes, listener } = startVolumeControl();
  changeAppState(appState);

  volumes[stream] = 0.4;
  await broadcastVolume(stream, 0.4);

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

test("ignores the broadcast of a write that a later write has replaced", async () => {
  const { volumeControl, listener } = startVolumeControl();
  await volumeControl.setVolume("music", 0.42);

  volumeControl.setVolume("music", 0.58);
  await broadcastVolume("music", 0.4);

  expect(listener).not.toHaveBeenCalled();
});

test("reports the hardware keys leaving and returning to the written step", async () => {
  const { volumeControl, volumes, listener } = startVolumeControl();
  await volumeControl.setVolume("music", 0.4);

  for (const volume of [0.5, 0.4]) {
    volumes.music = volume;
    await broadcastVolume("music", volume);
  }

  expect(listener.mock.calls).toEqual([[0.5], [0.4]]);
});

test("reports a return to the written step after the app was in the background", async () => {
  const { volumeControl, listener } = startVolumeControl();
  await volumeControl.setVolume("music", 0.4);
  changeAppState("background");
  changeAppState("active");

  await broadcastVolume("music", 0.4);

  expect(listener).toHaveBeenCalledWith(0.4);
});
