import { registerRootComponent } from "expo";
import { createElement, type ReactElement } from "react";

import { App } from "./src/app/App";
import { startRuntime } from "./src/app/startRuntime";
import { registerSystemEventTask } from "./src/core/platform/android/backgroundScheduler";
import { createAndroidAdapters } from "./src/core/platform/android/createAndroidAdapters";
import { registerNotificationHandlers } from "./src/core/platform/android/notifier";
import { registerPlaybackService } from "./src/core/platform/android/playbackService";

// An alarm or a system event can start the process, so the runtime does not wait for a screen.
const runtimePromise = startRuntime(createAndroidAdapters());

function Root(): ReactElement {
  return createElement(App, { runtimePromise });
}

registerRootComponent(Root);
registerSystemEventTask(runtimePromise);
registerNotificationHandlers(runtimePromise);
registerPlaybackService(runtimePromise);
