import { atom } from "jotai/vanilla";
import * as v from "valibot";

import type { Runtime } from "../../../core/Runtime";
import { createAtomRecord, loadRecord, saveRecord } from "../../../services/persistence";

export const isGestureHintVisibleAtom = atom(false);

const wasHintShownAtom = atom<boolean | null>(null);

const hintRecord = createAtomRecord(
  { key: "gestureHintShown", formatVersion: 1 },
  wasHintShownAtom,
  v.boolean(),
);

/** Shows the hint on the first launch only. */
export async function showGestureHintOnce(runtime: Runtime): Promise<void> {
  const { store } = runtime;
  if ((await loadRecord(runtime, hintRecord)) && !store.get(wasHintShownAtom)) {
    store.set(wasHintShownAtom, true);
    store.set(isGestureHintVisibleAtom, true);
    await saveRecord(runtime, hintRecord);
  }
}

export function hideGestureHint({ store }: Runtime): void {
  store.set(isGestureHintVisibleAtom, false);
}
