import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { RowCard } from "../../../components/Card";
import { ColorRow } from "../../../components/ColorRow";
import { SliderRow } from "../../../components/SliderRow";
import { SwitchRow } from "../../../components/Switch";
import { ALARM_RANGES, type AlarmFields } from "../../../models/Alarm";
import { COLOR_SWATCHES, hasReadableContrast } from "../../../models/Color";
import { SoundRow } from "./SoundRow";

export type RingFields = Pick<
  AlarmFields,
  "soundUri" | "snoozeMin" | "fullVolume" | "vibrate" | "overlayBg" | "overlayFg"
>;

interface RingOptionsCardProps {
  fields: RingFields;
  onChange(patch: Partial<RingFields>): void;
  /** Receives the intermediate values of a drag. Defaults to `onChange`. */
  onDrag?(patch: Pick<RingFields, "snoozeMin">): void;
}

/** The options that Alarm Edit and Alarm defaults share. */
export function RingOptionsCard({
  fields,
  onChange,
  onDrag = onChange,
}: RingOptionsCardProps): ReactNode {
  const { t } = useTranslation();
  const isReadable = hasReadableContrast(fields.overlayFg, fields.overlayBg);

  return (
    <RowCard>
      <SoundRow soundUri={fields.soundUri} onChange={(soundUri) => onChange({ soundUri })} />
      <SliderRow
        icon="alarm-snooze"
        title={t("alarm.snooze")}
        value={fields.snoozeMin}
        range={ALARM_RANGES.snoozeMin}
        formatValue={(count) => t("common.minutes", { count })}
        onChange={(snoozeMin) => onDrag({ snoozeMin })}
        onCommit={(snoozeMin) => onChange({ snoozeMin })}
      />
      <SwitchRow
        icon="volume-high"
        title={t("alarm.fullVolume")}
        description={fields.fullVolume ? t("alarm.fullVolumeOn") : t("alarm.fullVolumeOff")}
        value={fields.fullVolume}
        onChange={(fullVolume) => onChange({ fullVolume })}
      />
      <ColorRow
        icon="format-color-fill"
        title={t("alarm.background")}
        value={fields.overlayBg}
        swatches={COLOR_SWATCHES.overlayBg}
        onChange={(overlayBg) => onChange({ overlayBg })}
      />
      <ColorRow
        icon="format-color-text"
        title={t("alarm.text")}
        description={isReadable ? undefined : t("alarm.colorsTooClose")}
        hasError={!isReadable}
        value={fields.overlayFg}
        swatches={COLOR_SWATCHES.overlayFg}
        onChange={(overlayFg) => onChange({ overlayFg })}
      />
      <SwitchRow
        icon="vibrate"
        title={t("alarm.vibrate")}
        value={fields.vibrate}
        onChange={(vibrate) => onChange({ vibrate })}
      />
    </RowCard>
  );
}
