import { atom } from "jotai/vanilla";
import * as v from "valibot";

import { isLoginBlockedAtom, loginFailuresAtom } from "../../../atoms/remoteAtoms";
import { generatePin } from "../../../core/random";
import type { Runtime } from "../../../core/Runtime";
import { DAY_MS, MINUTE_MS } from "../../../models/durations";
import { epochMsSchema } from "../../../models/fieldSchemas";
import { pickValidFields } from "../../../models/validation";
import {
  assertRecordLoaded,
  loadRecord,
  saveRecord,
  type StoredRecord,
} from "../../../services/persistence";
import { getSettings, patchSettings } from "../../../services/settings";

const LOCK_FAILURE_COUNT = 5;
const LOCK_DURATION_MS = MINUTE_MS;

// The lock alone would let all 10,000 PINs be tried in 34 hours.
const BLOCK_FAILURE_COUNT = 50;
const BLOCK_WINDOW_MS = 30 * DAY_MS;

export interface PinVerdict {
  result: "accepted" | "rejected" | "locked" | "blocked";
  /** The time until the next attempt is allowed. */
  remainingLockMs: number;
}

const lockAtom = atom({ consecutiveFailureCount: 0, lockedUntilElapsedMs: 0 });

const LOGIN_FAILURE_ENTRIES = { timestampsMs: v.array(epochMsSchema), blocked: v.boolean() };

export const loginFailuresRecord: StoredRecord = {
  key: "loginFailures",
  formatVersion: 1,
  applyData({ store }, data) {
    store.set(loginFailuresAtom, (failures) => ({
      ...failures,
      ...pickValidFields(LOGIN_FAILURE_ENTRIES, data),
    }));
  },
  getData: ({ store }) => store.get(loginFailuresAtom),
};

function getRemainingLockMs({ store, adapters }: Runtime): number {
  return Math.max(0, store.get(lockAtom).lockedUntilElapsedMs - adapters.timeSource.getElapsedMs());
}

function resetLock({ store }: Runtime): void {
  store.set(lockAtom, { consecutiveFailureCount: 0, lockedUntilElapsedMs: 0 });
}

function recordFailure({ store, adapters: { timeSource } }: Runtime): void {
  const nowMs = timeSource.getNowMs();
  const recentTimestampsMs = store
    .get(loginFailuresAtom)
    .timestampsMs.filter((atMs) => nowMs - atMs < BLOCK_WINDOW_MS);
  const timestampsMs = [...recentTimestampsMs, nowMs];
  store.set(loginFailuresAtom, {
    timestampsMs,
    blocked: timestampsMs.length >= BLOCK_FAILURE_COUNT,
  });

  const consecutiveFailureCount = store.get(lockAtom).consecutiveFailureCount + 1;
  store.set(
    lockAtom,
    consecutiveFailureCount < LOCK_FAILURE_COUNT
      ? { consecutiveFailureCount, lockedUntilElapsedMs: 0 }
      : {
          consecutiveFailureCount: 0,
          lockedUntilElapsedMs: timeSource.getElapsedMs() + LOCK_DURATION_MS,
        },
  );
}

/** Rejects with a `StorageUnavailableError` if the stored failure count cannot be read. */
export async function verifyPin(runtime: Runtime, pin: string): Promise<PinVerdict> {
  await loadRecord(runtime, loginFailuresRecord);
  assertRecordLoaded(runtime, loginFailuresRecord);
  // Nothing is awaited between the checks and `recordFailure`, so parallel attempts all count.
  if (runtime.store.get(isLoginBlockedAtom)) {
    return { result: "blocked", remainingLockMs: 0 };
  }
  if (getRemainingLockMs(runtime) > 0) {
    return { result: "locked", remainingLockMs: getRemainingLockMs(runtime) };
  }
  if (pin === getSettings(runtime).remotePin) {
    resetLock(runtime);
    return { result: "accepted", remainingLockMs: 0 };
  }
  recordFailure(runtime);
  await saveRecord(runtime, loginFailuresRecord);
  return { result: "rejected", remainingLockMs: getRemainingLockMs(runtime) };
}

export async function unblockLogin(runtime: Runtime): Promise<void> {
  resetLock(runtime);
  runtime.store.set(loginFailuresAtom, { timestampsMs: [], blocked: false });
  await saveRecord(runtime, loginFailuresRecord);
}

/** Replaces the PIN with a different random one. */
export function regeneratePin(runtime: Runtime): Promise<void> {
  let remotePin = getSettings(runtime).remotePin;
  while (remotePin === getSettings(runtime).remotePin) {
    remotePin = generatePin(runtime.adapters.randomSource);
  }
  return patchSettings(runtime, { remotePin });
}
