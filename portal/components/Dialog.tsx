import type { ComponentChildren, VNode } from "preact";
import { useId, useLayoutEffect, useRef } from "preact/hooks";

import { t } from "../i18n";
import { Button } from "./Button";
import { RingingBanner } from "./RingingBanner";

interface DialogProps {
  title: string;
  description?: string;
  closeLabel?: string;
  confirmLabel?: string;
  children?: ComponentChildren;
  onConfirm?(): void;
  onClose(): void;
}

/** A modal dialog that is open while it is mounted. */
export function Dialog({
  title,
  description,
  closeLabel = t("common.cancel"),
  confirmLabel,
  children,
  onConfirm,
  onClose,
}: DialogProps): VNode {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const descriptionId = useId();

  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog?.showModal();
    // Closing returns the focus to the control that opened the dialog.
    return () => dialog?.close();
  }, []);

  function handleSubmit(event: Event): void {
    event.preventDefault();
    onConfirm?.();
  }

  return (
    <dialog
      ref={dialogRef}
      aria-label={title}
      aria-describedby={description && descriptionId}
      onCancel={onClose}
    >
      {/* The page's own banner is inert behind a modal dialog. */}
      <RingingBanner />
      <form onSubmit={handleSubmit}>
        <h2>{title}</h2>
        {description && (
          <p id={descriptionId} class="supporting-text">
            {description}
          </p>
        )}
        {children}
        <div class="dialog-actions">
          <Button label={closeLabel} onClick={onClose} />
          {confirmLabel && <Button type="submit" variant="filled" label={confirmLabel} />}
        </div>
      </form>
    </dialog>
  );
}
