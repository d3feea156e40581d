import type { VNode } from "preact";

import { getLabelLength, MAX_LABEL_LENGTH } from "../../../src/models/Alarm";
import { PickerInput } from "../../components/PickerInput";
import { TextField } from "../../components/TextField";
import { TimeDigits } from "../../components/TimeDigits";
import { t } from "../../i18n";
import type { AlarmFormProps } from "./alarmDraft";
import { WeekdaySelector } from "./WeekdaySelector";

/** The time, the repeat days and the label. */
export function TimeCard({ fields, onChange }: AlarmFormProps): VNode {
  const labelLength = getLabelLength(fields.label);
  const isLabelTooLong = labelLength > MAX_LABEL_LENGTH;

  return (
    <div class="card time-card">
      <div class="alarm-time pressable">
        <span aria-hidden="true">
          <TimeDigits time={fields.time} />
        </span>
        <PickerInput
          type="time"
          class="overlay-input time-digits"
          required
          label={t("alarms.time")}
          name="time"
          value={fields.time}
          onChange={(time) => onChange({ time })}
        />
      </div>
      <WeekdaySelector days={fields.days} onChange={(days) => onChange({ days })} />
      <TextField
        label={t("alarms.label")}
        value={fields.label}
        suffix={t("alarms.labelLength", { length: labelLength, max: MAX_LABEL_LENGTH })}
        error={isLabelTooLong ? t("alarms.labelTooLong", { count: MAX_LABEL_LENGTH }) : null}
        onChange={(label) => onChange({ label })}
      />
    </div>
  );
}
