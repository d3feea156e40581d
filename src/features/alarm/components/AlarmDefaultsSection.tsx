import { useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { userSettingsAtom } from "../../../atoms/settingsAtoms";
import { RowGroup } from "../../../components/RowGroup";
import { ScrollPane } from "../../../components/ScrollPane";
import { SettingSwitch } from "../../../components/SettingRows";
import { useRuntime } from "../../../hooks/useRuntime";
import { INITIAL_ALARM_TIME } from "../../../models/Alarm";
import { hasReadableContrast } from "../../../models/Color";
import { createAlarmFields } from "../../../models/Settings";
import { applySettings, patchSettings } from "../../../services/settings";
import { type RingFields, RingOptionsCard } from "./RingOptionsCard";

export function AlarmDefaultsSection(): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const settings = useAtomValue(userSettingsAtom);
  // Swapping a dark and a light color passes through an unreadable pair, which is not saved.
  const [unsavedColors, setUnsavedColors] = useState<Partial<RingFields>>({});
  const fields = { ...createAlarmFields(settings, INITIAL_ALARM_TIME), ...unsavedColors };

  function changeDefaults(patch: Partial<RingFields>): void {
    const { soundUri, snoozeMin, fullVolume, vibrate, overlayBg, overlayFg } = {
      ...fields,
      ...patch,
    };
    const isReadable = hasReadableContrast(overlayFg, overlayBg);
    setUnsavedColors(isReadable ? {} : { overlayBg, overlayFg });
    patchSettings(runtime, {
      defaultSoundUri: soundUri,
      defaultSnoozeMin: snoozeMin,
      defaultFullVolume: fullVolume,
      defaultVibrate: vibrate,
      ...(isReadable && { defaultOverlayBg: overlayBg, defaultOverlayFg: overlayFg }),
    });
  }

  return (
    <ScrollPane>
      <RingOptionsCard
        fields={fields}
        onChange={changeDefaults}
        onDrag={({ snoozeMin }) => applySettings(runtime, { defaultSnoozeMin: snoozeMin })}
      />
      <RowGroup title={t("alarm.allAlarms")}>
        <SettingSwitch
          setting="holdToDismiss"
          icon="gesture-tap-hold"
          title={t("alarm.holdToDismiss")}
          description={t("alarm.holdToDismissDescription")}
        />
      </RowGroup>
    </ScrollPane>
  );
}
