import type { VNode } from "preact";

import { SETTING_OPTIONS } from "../../../src/models/Settings";
import { LevelRow } from "../../components/LevelRow";
import { RadioRow } from "../../components/RadioRow";
import { t } from "../../i18n";
import { bindSetting, type SectionProps } from "./bindSetting";

export function PlaybackSection({ settings }: SectionProps): VNode {
  const { name, value, onChange } = bindSetting(settings, "playbackMode");
  return (
    <>
      <div class="card">
        <LevelRow {...bindSetting(settings, "volume")} />
      </div>
      <h3 class="group-title">{t("settings.playback.mode")}</h3>
      <div class="card" role="radiogroup" aria-label={t("settings.playback.mode")}>
        {SETTING_OPTIONS.playbackMode.map((mode) => (
          <RadioRow
            key={mode}
            name={name}
            title={t(`now.modes.${mode}`)}
            checked={mode === value}
            onSelect={() => onChange(mode)}
          />
        ))}
      </div>
    </>
  );
}
