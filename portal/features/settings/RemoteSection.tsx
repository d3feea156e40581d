import type { VNode } from "preact";
import { useState } from "preact/hooks";

import { ButtonRow } from "../../components/ButtonRow";
import { Dialog } from "../../components/Dialog";
import { SwitchRow } from "../../components/Switch";
import { t } from "../../i18n";
import type { SectionProps } from "./bindSetting";
import { PinDialog } from "./PinDialog";
import { disableRemote } from "./settingsCommands";

export function RemoteSection({ settings }: SectionProps): VNode {
  const [openDialog, setOpenDialog] = useState<"disable" | "pin" | null>(null);

  function closeDialog(): void {
    setOpenDialog(null);
  }

  function confirmDisable(): void {
    closeDialog();
    disableRemote();
  }

  return (
    <div class="card">
      <SwitchRow
        name="remoteEnabled"
        title={t("settings.remote.enabled")}
        description={t("settings.remote.enabledDescription")}
        value={settings.remoteEnabled}
        onChange={() => setOpenDialog("disable")}
      />
      <ButtonRow
        name="remotePin"
        title={t("settings.remote.changePin")}
        description={t("settings.remote.pinHidden")}
        onClick={() => setOpenDialog("pin")}
      />
      {openDialog === "disable" && (
        <Dialog
          title={t("settings.remote.turnOffTitle")}
          description={t("settings.remote.turnOffDescription")}
          confirmLabel={t("settings.remote.turnOff")}
          onConfirm={confirmDisable}
          onClose={closeDialog}
        />
      )}
      {openDialog === "pin" && <PinDialog onClose={closeDialog} />}
    </div>
  );
}
