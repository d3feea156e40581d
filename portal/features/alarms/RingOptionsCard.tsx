import {
  mdiAlarmSnooze,
  mdiFormatColorFill,
  mdiFormatColorText,
  mdiVibrate,
  mdiVolumeHigh,
} from "@mdi/js";
import type { VNode } from "preact";

import { ALARM_RANGES, type AlarmFields } from "../../../src/models/Alarm";
import { COLOR_SWATCHES, hasReadableContrast } from "../../../src/models/Color";
import { ColorRow } from "../../components/ColorRow";
import type { FieldBinding } from "../../components/Row";
import { SliderRow } from "../../components/SliderRow";
import { SwitchRow } from "../../components/Switch";
import { t } from "../../i18n";
import { formatMinutes } from "../../i18n/formats";
import { SoundRow } from "./SoundRow";

export type RingFields = Pick<
  AlarmFields,
  "soundUri" | "snoozeMin" | "fullVolume" | "vibrate" | "overlayBg" | "overlayFg"
>;

interface RingOptionsCardProps {
  fields: RingFields;
  /** The API's names for `fields`, if they are not those of an alarm. */
  fieldNames?: Record<keyof RingFields, string>;
  onChange(patch: Partial<RingFields>): void;
}

/** The options that the alarm editor and the alarm defaults share. */
export function RingOptionsCard({ fields, fieldNames, onChange }: RingOptionsCardProps): VNode {
  const isReadable = hasReadableContrast(fields.overlayFg, fields.overlayBg);

  function bindField<Key extends keyof RingFields>(key: Key): FieldBinding<RingFields[Key]> {
    return {
      name: fieldNames?.[key] ?? key,
      value: fields[key],
      onChange: (value) => onChange({ [key]: value }),
    };
  }

  return (
    <div class="card">
      <SoundRow {...bindField("soundUri")} />
      <SliderRow
        {...bindField("snoozeMin")}
        icon={mdiAlarmSnooze}
        title={t("ringing.snooze")}
        range={ALARM_RANGES.snoozeMin}
        formatValue={formatMinutes}
      />
      <SwitchRow
        {...bindField("fullVolume")}
        icon={mdiVolumeHigh}
        title={t("alarms.fullVolume")}
        description={fields.fullVolume ? t("alarms.fullVolumeOn") : t("alarms.fullVolumeOff")}
      />
      <ColorRow
        {...bindField("overlayBg")}
        icon={mdiFormatColorFill}
        title={t("alarms.background")}
        swatches={COLOR_SWATCHES.overlayBg}
      />
      <ColorRow
        {...bindField("overlayFg")}
        icon={mdiFormatColorText}
        title={t("alarms.text")}
        swatches={COLOR_SWATCHES.overlayFg}
        error={isReadable ? null : t("alarms.colorsTooClose")}
      />
      <SwitchRow {...bindField("vibrate")} icon={mdiVibrate} title={t("alarms.vibrate")} />
    </div>
  );
}
