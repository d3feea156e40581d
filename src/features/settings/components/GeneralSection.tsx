import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { AppDialog, DialogText } from "../../../components/AppDialog";
import { RowCard } from "../../../components/Card";
import { Chevron, Row } from "../../../components/Row";
import { ScrollPane } from "../../../components/ScrollPane";
import { SettingSegments } from "../../../components/SettingRows";
import { useRuntime } from "../../../hooks/useRuntime";
import { resetSettings } from "../../../services/settings";
import { showToast } from "../../../services/toasts";

export function GeneralSection(): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmReset(): void {
    setIsConfirming(false);
    showToast(runtime, t("settings.general.resetDone"));
    resetSettings(runtime);
  }

  return (
    <ScrollPane>
      <RowCard>
        <SettingSegments
          setting="theme"
          icon="theme-light-dark"
          title={t("settings.general.theme")}
          description={t("settings.general.themeDescription")}
          formatOption={(theme) => t(`settings.general.themes.${theme}`)}
        />
        <Row
          icon="restore"
          title={t("settings.general.reset")}
          description={t("settings.general.resetDescription")}
          trailing={<Chevron />}
          onPress={() => setIsConfirming(true)}
        />
      </RowCard>
      {isConfirming && (
        <AppDialog
          title={t("settings.general.resetTitle")}
          onDismiss={() => setIsConfirming(false)}
          action={{ label: t("settings.general.resetConfirm"), onPress: confirmReset }}
        >
          <DialogText>{t("settings.general.resetWarning")}</DialogText>
        </AppDialog>
      )}
    </ScrollPane>
  );
}
