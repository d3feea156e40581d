import type { VNode } from "preact";

import { COLOR_SWATCHES } from "../../../src/models/Color";
import { SETTING_OPTIONS, SETTING_RANGES } from "../../../src/models/Settings";
import { ColorRow } from "../../components/ColorRow";
import { LevelRow } from "../../components/LevelRow";
import { SegmentedRow } from "../../components/SegmentedRow";
import { SliderRow } from "../../components/SliderRow";
import { SwitchRow } from "../../components/Switch";
import { t } from "../../i18n";
import { formatPercent } from "../../i18n/formats";
import { bindSetting, type SectionProps } from "./bindSetting";

export function describeTimeFormat(use24h: boolean): string {
  return use24h ? t("settings.display.hours24") : t("settings.display.hours12");
}

export function DisplaySection({ settings }: SectionProps): VNode {
  return (
    <div class="card">
      <SegmentedRow
        {...bindSetting(settings, "use24h")}
        title={t("settings.display.timeFormat")}
        options={[false, true]}
        formatOption={describeTimeFormat}
      />
      <LevelRow {...bindSetting(settings, "brightness")} />
      <SliderRow
        {...bindSetting(settings, "clockSizePct")}
        title={t("settings.display.clockSize")}
        range={SETTING_RANGES.clockSizePct}
        formatValue={formatPercent}
      />
      <SliderRow
        {...bindSetting(settings, "dateOffsetPct")}
        title={t("settings.display.datePosition")}
        range={SETTING_RANGES.dateOffsetPct}
        formatValue={formatPercent}
      />
      <SwitchRow
        {...bindSetting(settings, "pixelShift")}
        title={t("settings.display.pixelShift")}
        description={t("settings.display.pixelShiftDescription")}
      />
      <SegmentedRow
        {...bindSetting(settings, "clockFace")}
        title={t("settings.display.face")}
        options={SETTING_OPTIONS.clockFace}
        formatOption={(face) => t(`settings.display.faces.${face}`)}
      />
      <ColorRow
        {...bindSetting(settings, "digitColor")}
        title={t("settings.display.digitColor")}
        swatches={COLOR_SWATCHES.digitColor}
      />
    </div>
  );
}
