import type { VNode } from "preact";
import { useEffect } from "preact/hooks";

import { SECOND_MS } from "../../../src/models/durations";
import { Button } from "../../components/Button";
import { useStore } from "../../hooks/useStore";
import { t } from "../../i18n";
import { hideToast, toastStore } from "../../state/toast";

const MESSAGE_TIMEOUT_MS = 8 * SECOND_MS;
const UNDO_TIMEOUT_MS = 20 * SECOND_MS;

export function ToastHost(): VNode {
  const toast = useStore(toastStore);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timeoutId = setTimeout(hideToast, toast.onUndo ? UNDO_TIMEOUT_MS : MESSAGE_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  function handleUndo(): void {
    hideToast();
    toast?.onUndo?.();
  }

  return (
    <div class="toast-host" role="status">
      {toast && (
        <div class="toast">
          <p>{toast.message}</p>
          {toast.onUndo && <Button label={t("common.undo")} onClick={handleUndo} />}
        </div>
      )}
    </div>
  );
}
