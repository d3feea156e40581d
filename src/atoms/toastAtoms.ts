import { atom } from "jotai/vanilla";

export interface ToastAction {
  label: string;
  onPress(): void;
}

export interface Toast {
  id: number;
  message: string;
  action?: ToastAction;
}

export const toastAtom = atom<Toast | null>(null);
