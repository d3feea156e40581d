import type { createStore } from "jotai/vanilla";

import type { DeviceAdapters } from "./platform/DeviceAdapters";

/** The first parameter of every command: the device, and the one store that holds all state. */
export interface Runtime {
  adapters: DeviceAdapters;
  store: ReturnType<typeof createStore>;
}
