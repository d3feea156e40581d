import { mdiTimerSand, mdiWeatherSunset } from "@mdi/js";
import type { VNode } from "preact";

import { ALARM_RANGES, INITIAL_RAMP_DURATION_MIN } from "../../../src/models/Alarm";
import { SliderRow } from "../../components/SliderRow";
import { SwitchRow } from "../../components/Switch";
import { t } from "../../i18n";
import { formatMinutes } from "../../i18n/formats";
import type { AlarmFormProps } from "./alarmDraft";
import { PauseRows } from "./PauseRows";

/** The brightness ramp and the pause, which have no default in the settings. */
export function ExtrasCard({ fields, onChange }: AlarmFormProps): VNode {
  const rampDurationMin = fields.brightnessRampDurationMin;
  const hasRamp = rampDurationMin !== null;

  function changeRamp(brightnessRampDurationMin: number | null): void {
    onChange({ brightnessRampDurationMin });
  }

  return (
    <div class="card">
      <SwitchRow
        name="brightnessRampDurationMin"
        icon={mdiWeatherSunset}
        title={t("alarms.ramp")}
        description={hasRamp ? t("alarms.rampOn", { count: rampDurationMin }) : t("alarms.rampOff")}
        value={hasRamp}
        onChange={(isOn) => changeRamp(isOn ? INITIAL_RAMP_DURATION_MIN : null)}
      />
      {hasRamp && (
        <SliderRow
          name="brightnessRampDurationMin"
          icon={mdiTimerSand}
          title={t("alarms.rampDuration")}
          value={rampDurationMin}
          range={ALARM_RANGES.brightnessRampDurationMin}
          formatValue={formatMinutes}
          onChange={changeRamp}
        />
      )}
      <PauseRows fields={fields} onChange={onChange} />
    </div>
  );
}
