import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { RowCard } from "../../../components/Card";
import type { IconName } from "../../../components/Icon";
import { ScrollPane } from "../../../components/ScrollPane";
import { SettingSlider, SettingTime } from "../../../components/SettingRows";
import { SwitchRow } from "../../../components/Switch";
import { useRuntime } from "../../../hooks/useRuntime";
import { useSetting } from "../../../hooks/useSetting";
import { INITIAL_SCHEDULE_TIMES } from "../../../models/Settings";
import { patchSettings } from "../../../services/settings";

interface ScheduleCardProps {
  icon: IconName;
  timeSetting: keyof typeof INITIAL_SCHEDULE_TIMES;
  levelSetting?: "nightDimLevel" | "morningBrightLevel";
}

function ScheduleCard({ icon, timeSetting, levelSetting }: ScheduleCardProps): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const time = useSetting(timeSetting);
  const [lastTime, setLastTime] = useState<string>(INITIAL_SCHEDULE_TIMES[timeSetting]);

  function switchSchedule(isOn: boolean): void {
    setLastTime(time ?? lastTime);
    patchSettings(runtime, { [timeSetting]: isOn ? lastTime : null });
  }

  return (
    <RowCard>
      <SwitchRow
        icon={icon}
        title={t(`schedule.${timeSetting}.title`)}
        description={t(`schedule.${timeSetting}.description`)}
        value={time !== null}
        onChange={switchSchedule}
      />
      {time !== null && (
        <SettingTime
          setting={timeSetting}
          time={time}
          icon="clock-outline"
          title={t(`schedule.${timeSetting}.time`)}
        />
      )}
      {time !== null && levelSetting && (
        <SettingSlider
          setting={levelSetting}
          icon="brightness-6"
          title={t(`schedule.${levelSetting}`)}
          formatValue={(value) => t("common.percent", { value })}
        />
      )}
    </RowCard>
  );
}

export function SchedulesSection(): ReactNode {
  return (
    <ScrollPane>
      <ScheduleCard icon="weather-night" timeSetting="nightDimTime" levelSetting="nightDimLevel" />
      <ScheduleCard
        icon="weather-sunny"
        timeSetting="morningBrightTime"
        levelSetting="morningBrightLevel"
      />
      <ScheduleCard icon="music-note-off-outline" timeSetting="musicStopTime" />
    </ScrollPane>
  );
}
