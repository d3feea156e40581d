/** A Thursday. */
export const TODAY = "2027-01-07";

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
export const WEEKDAYS = [1, 2, 3, 4, 5];

/** Parses "07:00" or "07:00:30" on `TODAY`, or a full date and time, as UTC. */
export function parseInstant(text: string) {
  return Date.parse(`${text.includes("T") ? "" : `${TODAY}T`}${text}Z`);
}

/** Sockets keep working, because the immediate and next-tick queues stay real. */
export function installFakeClock(now: string) {
  jest.useFakeTimers({
    now: parseInstant(now),
    doNotFake: ["nextTick", "queueMicrotask", "setImmediate", "clearImmediate"],
  });
}

export async function advanceSeconds(seconds: number) {
  await jest.advanceTimersByTimeAsync(seconds * 1000);
}

export function advanceMinutes(minutes: number) {
  return advanceSeconds(minutes * 60);
}

export function advanceHours(hours: number) {
  return advanceMinutes(hours * 60);
}

export function flushPromises() {
  return advanceSeconds(0);
}
