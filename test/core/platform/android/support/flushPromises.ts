const { setImmediate: setRealImmediate } = jest.requireActual<typeof import("timers")>("timers");

export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setRealImmediate(resolve));
}
