import { type ToastAction, toastAtom } from "../atoms/toastAtoms";
import type { Runtime } from "../core/Runtime";

/** Shows `message` in place of the current toast. */
export function showToast({ store }: Runtime, message: string, action?: ToastAction): void {
  store.set(toastAtom, (previous) => ({ id: (previous?.id ?? 0) + 1, message, action }));
}

export function hideToast({ store }: Runtime): void {
  store.set(toastAtom, null);
}
