import { AppRegistry } from "react-native";

import { Emitter } from "../../Emitter";
import { logError } from "../../logging";
import type { BackgroundScheduler, SystemEvent } from "../adapters/time";
import NativeBackgroundScheduler from "../native/NativeBackgroundScheduler";

/** Equals TASK_NAME in BackgroundTaskService.kt. */
const TASK_NAME = "SystemEvent";

const systemEvents = new Emitter<SystemEvent>();
let lastTimerId = 0;

export function registerSystemEventTask(runtimePromise: Promise<unknown>): void {
  AppRegistry.registerHeadlessTask(TASK_NAME, () => async ({ event }: { event: SystemEvent }) => {
    await runtimePromise;
    await systemEvents.emit(event);
  });
}

export const backgroundScheduler: BackgroundScheduler = {
  scheduleWakeup: (atMs) => NativeBackgroundScheduler.scheduleWakeup(atMs),
  cancelWakeup: () => NativeBackgroundScheduler.cancelWakeup(),
  setTimer(callback, delayMs) {
    lastTimerId += 1;
    const timerId = lastTimerId;
    let isCancelled = false;
    NativeBackgroundScheduler.startTimer(timerId, delayMs)
      .then(() => {
        if (!isCancelled) {
          callback();
        }
      })
      .catch((error: unknown) => logError("Native timer", error));
    return () => {
      isCancelled = true;
      NativeBackgroundScheduler.cancelTimer(timerId);
    };
  },
  subscribe: (listener) => systemEvents.subscribe(listener),
};
