import "./support/installNativeModules";

import { AppRegistry } from "react-native";

import { backgroundScheduler, registerSystemEventTask } from "../../../../src/core/platform/android/backgroundScheduler";
import NativeBackgroundScheduler from "../../../../src/core/platform/native/NativeBackgroundScheduler";
import { flushPromises } from "./support/flushPromises";

beforeEach(() => {
  jest.mocked(NativeBackgroundScheduler.startTimer).mockResolvedValue();
});

test("calls back when the native timer expires", async () => {
  const callback = jest.fn();

  backgroundScheduler.setTimer(callback, 500);
  await flushPromises();

  expect(callback).toHaveBeenCalledTimes(1);
});

test("does not call back a timer that was cancelled as it expired", async () => {
  const callback = jest.fn();
  const cancelTimer = backgroundScheduler.setTimer(callback, 500);

  cancelTimer();
  await flushPromises();

  expect(callback).not.toHaveBeenCalled();
});

test("delivers a system event to a listener that subscribes during start-up", async () => {
  const registration = jest.spyOn(AppRegistry, "registerHeadlessTask");
  const listener = jest.fn();
  registerSystemEventTask(flushPromises().then(() => backgroundScheduler.subscribe(listener)));
  const runTask = registration.mock.calls[0][1]();

  await runTask({ event: "boot" });

  expect(listener).toHaveBeenCalledWith("boot");
});
