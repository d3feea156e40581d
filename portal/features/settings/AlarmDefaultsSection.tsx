import type { VNode } from "preact";
import { useState } from "preact/hooks";

import { INITIAL_ALARM_TIME } from "../../../src/models/Alarm";
import { hasReadableContrast } from "../../../src/models/Color";
import { createAlarmFields, type Settings } from "../../../src/models/Settings";
import { SwitchRow } from "../../components/Switch";
import { t } from "../../i18n";
import { type RingFields, RingOptionsCard } from "../alarms/RingOptionsCard";
import { bindSetting, type SectionProps } from "./bindSetting";
import { patchSettings } from "./settingsCommands";

const SETTING_NAMES: Record<keyof RingFields, keyof Settings> = {
  soundUri: "defaultSoundUri",
  snoozeMin: "defaultSnoozeMin",
  fullVolume: "defaultFullVolume",
  vibrate: "defaultVibrate",
  overlayBg: "defaultOverlayBg",
  overlayFg: "defaultOverlayFg",
};

export function AlarmDefaultsSection({ settings }: SectionProps): VNode {
  // Swapping a dark and a light color passes through an unreadable pair, which the API rejects.
  const [unsavedColors, setUnsavedColors] = useState<Partial<RingFields>>({});
  const fields = { ...createAlarmFields(settings, INITIAL_ALARM_TIME), ...unsavedColors };

  function changeDefaults(patch: Partial<RingFields>): void {
    const { overlayBg, overlayFg, ...options } = { ...fields, ...patch };
    const isReadable = hasReadableContrast(overlayFg, overlayBg);
    setUnsavedColors(isReadable ? {} : { overlayBg, overlayFg });
    patchSettings({
      defaultSoundUri: options.soundUri,
      defaultSnoozeMin: options.snoozeMin,
      defaultFullVolume: options.fullVolume,
      defaultVibrate: options.vibrate,
      ...(isReadable && { defaultOverlayBg: overlayBg, defaultOverlayFg: overlayFg }),
    });
  }

  return (
    <>
      <RingOptionsCard fields={fields} fieldNames={SETTING_NAMES} onChange={changeDefaults} />
      <h3 class="group-title">{t("settings.alarmDefaults.allAlarms")}</h3>
      <div class="card">
        <SwitchRow
          {...bindSetting(settings, "holdToDismiss")}
          title={t("settings.alarmDefaults.holdToDismiss")}
          description={t("settings.alarmDefaults.holdToDismissDescription")}
        />
      </div>
    </>
  );
}
