import type { VNode } from "preact";

import { INITIAL_SCHEDULE_TIMES, SETTING_RANGES } from "../../../src/models/Settings";
import { SliderRow } from "../../components/SliderRow";
import { SwitchRow } from "../../components/Switch";
import { TimeRow } from "../../components/TimeRow";
import { t } from "../../i18n";
import { formatPercent } from "../../i18n/formats";
import { bindSetting, type SectionProps } from "./bindSetting";

interface ScheduleCardProps extends SectionProps {
  timeSetting: keyof typeof INITIAL_SCHEDULE_TIMES;
  levelSetting?: "nightDimLevel" | "morningBrightLevel";
}

function ScheduleCard({ settings, timeSetting, levelSetting }: ScheduleCardProps): VNode {
  const { value: time, onChange: changeTime } = bindSetting(settings, timeSetting);
  return (
    <div class="card">
      <SwitchRow
        name={timeSetting}
        title={t(`settings.schedules.${timeSetting}.title`)}
        description={t(`settings.schedules.${timeSetting}.description`)}
        value={time !== null}
        onChange={(isOn) => changeTime(isOn ? INITIAL_SCHEDULE_TIMES[timeSetting] : null)}
      />
      {time !== null && (
        <TimeRow
          name={timeSetting}
          title={t(`settings.schedules.${timeSetting}.time`)}
          value={time}
          onChange={changeTime}
        />
      )}
      {time !== null && levelSetting && (
        <SliderRow
          {...bindSetting(settings, levelSetting)}
          title={t(`settings.schedules.${levelSetting}`)}
          range={SETTING_RANGES[levelSetting]}
          formatValue={formatPercent}
        />
      )}
    </div>
  );
}

export function SchedulesSection({ settings }: SectionProps): VNode {
  return (
    <>
      <ScheduleCard settings={settings} timeSetting="nightDimTime" levelSetting="nightDimLevel" />
      <ScheduleCard
        settings={settings}
        timeSetting="morningBrightTime"
        levelSetting="morningBrightLevel"
      />
      <ScheduleCard settings={settings} timeSetting="musicStopTime" />
    </>
  );
}
