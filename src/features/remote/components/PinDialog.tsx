import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import * as v from "valibot";

import { useColors } from "../../../app/theme";
import { AppDialog, DialogText } from "../../../components/AppDialog";
import { TextField } from "../../../components/TextField";
import { useRuntime } from "../../../hooks/useRuntime";
import { PIN_LENGTH, settingsSchema } from "../../../models/Settings";
import { patchSettings } from "../../../services/settings";

export function PinDialog({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const colors = useColors();
  const [remotePin, setRemotePin] = useState("");
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isValid = v.is(settingsSchema.entries.remotePin, remotePin);

  function submitPin(): void {
    setWasSubmitted(true);
    if (isValid) {
      patchSettings(runtime, { remotePin });
      onClose();
    }
  }

  return (
    <AppDialog
      title={t("remote.choosePin")}
      onDismiss={onClose}
      action={{ label: t("common.save"), onPress: submitPin }}
    >
      <DialogText>{t("remote.choosePinDescription")}</DialogText>
      <TextField
        autoFocus
        label={t("remote.pin")}
        inputMode="numeric"
        maxLength={PIN_LENGTH}
        value={remotePin}
        onChangeText={setRemotePin}
        onSubmitEditing={submitPin}
        backgroundColor={colors.raised}
        errorText={
          wasSubmitted && !isValid ? t("remote.pinInvalid", { count: PIN_LENGTH }) : undefined
        }
      />
    </AppDialog>
  );
}
