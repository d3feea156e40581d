import type { VNode } from "preact";

import { SETTING_OPTIONS } from "../../../src/models/Settings";
import { SegmentedRow } from "../../components/SegmentedRow";
import { t } from "../../i18n";
import { bindSetting, type SectionProps } from "./bindSetting";

export function GeneralSection({ settings }: SectionProps): VNode {
  return (
    <div class="card">
      <SegmentedRow
        {...bindSetting(settings, "theme")}
        title={t("settings.general.theme")}
        description={t("settings.general.themeDescription")}
        options={SETTING_OPTIONS.theme}
        formatOption={(theme) => t(`settings.general.themes.${theme}`)}
      />
    </div>
  );
}
