import type { VNode } from "preact";

import { SETTING_OPTIONS } from "../../../src/models/Settings";
import { LevelRow } from "../../components/LevelRow";
import { SegmentedRow } from "../../components/SegmentedRow";
import { t } from "../../i18n";
import { bindSetting, type SectionProps } from "./bindSetting";

export function PlaybackSection({ settings }: SectionProps): VNode {
  return (
    <div class="card">
      <LevelRow {...bindSetting(settings, "volume")} />
      <SegmentedRow
        {...bindSetting(settings, "playbackMode")}
        title={t("settings.playback.mode")}
        options={SETTING_OPTIONS.playbackMode}
        formatOption={(mode) => t(`now.modes.${mode}`)}
      />
    </div>
  );
}
