import { mdiClose } from "@mdi/js";
import type { VNode } from "preact";
import { useState } from "preact/hooks";

import { Button } from "../../components/Button";
import { Dialog } from "../../components/Dialog";
import { IconButton } from "../../components/IconButton";
import { PaneHeader } from "../../components/PaneHeader";
import { t } from "../../i18n";
import {
  type AlarmDraft,
  changeDraft,
  closeDraft,
  hasUnsavedChanges,
  saveDraft,
} from "./alarmDraft";
import { ExtrasCard } from "./ExtrasCard";
import { RingOptionsCard } from "./RingOptionsCard";
import { TimeCard } from "./TimeCard";

export function AlarmEditor({ draft }: { draft: AlarmDraft }): VNode {
  const [isSaving, setIsSaving] = useState(false);
  const [isDiscardDialogOpen, setIsDiscardDialogOpen] = useState(false);

  async function handleSave(): Promise<void> {
    setIsSaving(true);
    await saveDraft(draft);
    setIsSaving(false);
  }

  function handleClose(): void {
    if (hasUnsavedChanges()) {
      setIsDiscardDialogOpen(true);
    } else {
      closeDraft();
    }
  }

  return (
    <div class="stack alarm-editor">
      <PaneHeader
        title={draft.alarmId === null ? t("alarms.newTitle") : t("alarms.editTitle")}
        leading={
          <IconButton
            icon={mdiClose}
            label={t("common.close")}
            disabled={isSaving}
            onClick={handleClose}
          />
        }
      >
        <Button
          variant="filled"
          label={t("common.save")}
          disabled={isSaving}
          onClick={handleSave}
        />
      </PaneHeader>
      <div class="columns">
        <TimeCard fields={draft.fields} onChange={changeDraft} />
        <div class="stack">
          <RingOptionsCard fields={draft.fields} onChange={changeDraft} />
          <ExtrasCard fields={draft.fields} onChange={changeDraft} />
        </div>
      </div>
      {isDiscardDialogOpen && (
        <Dialog
          title={t("alarms.discardTitle")}
          description={t("alarms.discardDescription")}
          closeLabel={t("alarms.keepEditing")}
          confirmLabel={t("alarms.discard")}
          onConfirm={closeDraft}
          onClose={() => setIsDiscardDialogOpen(false)}
        />
      )}
    </div>
  );
}
