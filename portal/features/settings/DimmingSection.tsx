import type { VNode } from "preact";

import { SETTING_OPTIONS, SETTING_RANGES } from "../../../src/models/Settings";
import { SegmentedRow } from "../../components/SegmentedRow";
import { SliderRow } from "../../components/SliderRow";
import { SwitchRow } from "../../components/Switch";
import { t } from "../../i18n";
import { formatPercent } from "../../i18n/formats";
import { bindSetting, type SectionProps } from "./bindSetting";

export function DimmingSection({ settings }: SectionProps): VNode {
  const disabled = !settings.dimEnabled;
  return (
    <div class="card">
      <SwitchRow
        {...bindSetting(settings, "dimEnabled")}
        title={t("settings.dimming.enabled")}
        description={t("settings.dimming.enabledDescription")}
      />
      <SliderRow
        {...bindSetting(settings, "dimTimeoutSec")}
        title={t("settings.dimming.timeout")}
        range={SETTING_RANGES.dimTimeoutSec}
        disabled={disabled}
        formatValue={(count) => t("common.seconds", { count })}
      />
      <SegmentedRow
        {...bindSetting(settings, "nightColor")}
        title={t("settings.dimming.nightColor")}
        description={t("settings.dimming.nightColorDescription")}
        options={SETTING_OPTIONS.nightColor}
        disabled={disabled}
        formatOption={(color) => (color === "off" ? t("common.off") : t(`colors.${color}`))}
      />
      <SliderRow
        {...bindSetting(settings, "extraDimPct")}
        title={t("settings.dimming.extraDim")}
        description={t("settings.dimming.extraDimDescription")}
        range={SETTING_RANGES.extraDimPct}
        disabled={disabled}
        formatValue={(value) => (value === 0 ? t("common.off") : formatPercent(value))}
      />
    </div>
  );
}
