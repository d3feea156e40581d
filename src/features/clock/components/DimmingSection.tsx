import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { RowCard } from "../../../components/Card";
import { ScrollPane } from "../../../components/ScrollPane";
import { SettingSegments, SettingSlider, SettingSwitch } from "../../../components/SettingRows";
import { useSetting } from "../../../hooks/useSetting";

export function DimmingSection(): ReactNode {
  const { t } = useTranslation();
  const disabled = !useSetting("dimEnabled");

  return (
    <ScrollPane>
      <RowCard>
        <SettingSwitch
          setting="dimEnabled"
          title={t("settings.dimming.enabled")}
          description={t("settings.dimming.enabledDescription")}
        />
        <SettingSlider
          setting="dimTimeoutSec"
          title={t("settings.dimming.timeout")}
          disabled={disabled}
          formatValue={(count) => t("common.seconds", { count })}
        />
        <SettingSegments
          setting="nightColor"
          title={t("settings.dimming.nightColor")}
          description={t("settings.dimming.nightColorDescription")}
          disabled={disabled}
          formatOption={(color) =>
            color === "off" ? t("common.off") : t(`common.colors.${color}`)
          }
        />
        <SettingSlider
          setting="extraDimPct"
          title={t("settings.dimming.extraDim")}
          description={t("settings.dimming.extraDimDescription")}
          disabled={disabled}
          formatValue={(value) => (value === 0 ? t("common.off") : t("common.percent", { value }))}
        />
      </RowCard>
    </ScrollPane>
  );
}
