import { type StartedRuntime, startRuntime } from "../../src/app/startRuntime";
import type { DeviceAdapters } from "../../src/core/platform/DeviceAdapters";
import type { Runtime } from "../../src/core/Runtime";
import type { FakeDevice } from "./FakeDevice";

/**
 * Makes each start of the device's process start a new runtime, and each kill stop it. The result
 * always refers to the latest of those runtimes.
 */
export function connectRuntime(device: FakeDevice, adapters: DeviceAdapters = device): Runtime {
  let latestRuntime: StartedRuntime | undefined;
  device.process.runEntryPoint = async () => {
    latestRuntime = await startRuntime(adapters);
  };
  device.process.killEvents.subscribe(() => latestRuntime?.stop());

  return {
    adapters,
    get store() {
      if (!latestRuntime) {
        throw new Error("The runtime has no store before the first process start");
      }
      return latestRuntime.store;
    },
  };
}
