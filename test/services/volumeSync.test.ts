import { getSettings, patchSettings } from "../../src/services/settings";
import { openApp, startTestRuntime } from "../support/startTestRuntime";
import { flushPromises } from "../support/time";

test("never changes the device's volume at start", async () => {
  const { runtime, device } = await startTestRuntime({ settings: { volume: 1 } });

  expect(device.volumeControl.writeCount).toBe(0);
  expect(getSettings(runtime).volume).toBe(device.volumeControl.volumes.music);
});

test("sets the music stream when the setting changes", async () => {
  const { runtime, device } = await startTestRuntime();

  await patchSettings(runtime, { volume: 0.8 });

  expect(device.volumeControl.volumes.music).toBe(0.8);
});

test("follows the hardware keys without writing back", async () => {
  const { runtime, device } = await startTestRuntime();

  device.volumeControl.pressHardwareKeys(0.1);
  await flushPromises();

  expect(getSettings(runtime).volume).toBe(0.1);
  expect(device.volumeControl.writeCount).toBe(0);
});

test("adopts on resume what the keys did in the background", async () => {
  const { runtime, device } = await startTestRuntime();
  device.process.moveToBackground();
  device.volumeControl.pressHardwareKeys(0.1);

  await openApp(device);

  expect(getSettings(runtime).volume).toBe(0.1);
});
