import type { VNode } from "preact";
import { useState } from "preact/hooks";
import * as v from "valibot";

import { PIN_LENGTH, settingsSchema } from "../../../src/models/Settings";
import { Dialog } from "../../components/Dialog";
import { TextField } from "../../components/TextField";
import { t } from "../../i18n";
import { describeError } from "../../i18n/describeError";
import { changePin } from "./settingsCommands";

export function PinDialog({ onClose }: { onClose(): void }): VNode {
  const [pin, setPin] = useState("");
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function handleChange(text: string): void {
    setPin(text);
    setErrorMessage(null);
  }

  function submitPin(): void {
    if (v.is(settingsSchema.entries.remotePin, pin)) {
      changePin(pin).catch((error: unknown) => setErrorMessage(describeError(error)));
    } else {
      setErrorMessage(t("settings.remote.pinInvalid", { count: PIN_LENGTH }));
    }
  }

  return (
    <Dialog
      title={t("settings.remote.changePin")}
      description={t("settings.remote.changePinDescription")}
      confirmLabel={t("common.save")}
      onConfirm={submitPin}
      onClose={onClose}
    >
      <TextField
        label={t("settings.remote.newPin")}
        inputMode="numeric"
        value={pin}
        error={errorMessage}
        onChange={handleChange}
      />
    </Dialog>
  );
}
