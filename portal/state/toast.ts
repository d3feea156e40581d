import { Store } from "./Store";

interface Toast {
  message: string;
  onUndo?(): void;
}

export const toastStore = new Store<Toast | null>(null);

export function showToast(message: string, onUndo?: () => void): void {
  toastStore.setState({ message, onUndo });
}

export function hideToast(): void {
  toastStore.setState(null);
}
