import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { localDateTimeAtom, localeTagAtom } from "../../../atoms/deviceAtoms";
import { RowCard } from "../../../components/Card";
import { Chevron, Row } from "../../../components/Row";
import { SliderRow } from "../../../components/SliderRow";
import { SwitchRow } from "../../../components/Switch";
import { catchAndLog } from "../../../core/logging";
import { addDays } from "../../../core/time/localTime";
import { formatDate } from "../../../core/time/timeFormats";
import { useRuntime } from "../../../hooks/useRuntime";
import { ALARM_RANGES, INITIAL_RAMP_DURATION_MIN } from "../../../models/Alarm";
import { useActiveSkip } from "../hooks/useActiveSkip";
import type { AlarmFormProps } from "./AlarmScheduleCard";

/** The brightness ramp and the pause, which have no default in the settings. */
export function AlarmExtrasCard({ fields, onChange }: AlarmFormProps): ReactNode {
  const { t } = useTranslation();
  const { dateTimePicker } = useRuntime().adapters;
  const localeTag = useAtomValue(localeTagAtom);
  const today = useAtomValue(localDateTimeAtom).date;
  const skip = useActiveSkip(fields);
  const rampDurationMin = fields.brightnessRampDurationMin;

  async function pickPauseDate(): Promise<void> {
    const initialDate = skip?.lastDate ?? addDays(today, 1);
    const skipNextDate = await catchAndLog(
      "pickDate",
      dateTimePicker.pickDate({ initialDate, minimumDate: today }),
    );
    if (skipNextDate !== null) {
      onChange({ skipNextDate });
    }
  }

  return (
    <RowCard>
      <SwitchRow
        icon="weather-sunset-up"
        title={t("alarm.ramp")}
        description={
          rampDurationMin === null
            ? t("alarm.rampOff")
            : t("alarm.rampOn", { count: rampDurationMin })
        }
        value={rampDurationMin !== null}
        onChange={(isOn) =>
          onChange({ brightnessRampDurationMin: isOn ? INITIAL_RAMP_DURATION_MIN : null })
        }
      />
      {rampDurationMin !== null && (
        <SliderRow
          icon="timer-outline"
          title={t("alarm.rampDuration")}
          value={rampDurationMin}
          range={ALARM_RANGES.brightnessRampDurationMin}
          formatValue={(count) => t("common.minutes", { count })}
          onChange={(brightnessRampDurationMin) => onChange({ brightnessRampDurationMin })}
        />
      )}
      <Row
        icon="calendar-remove-outline"
        title={t("alarm.pauseUntil")}
        description={
          skip
            ? t("alarm.pausedThrough", { date: formatDate(skip.lastDate, localeTag, "medium") })
            : t("alarm.notPaused")
        }
        trailing={<Chevron />}
        onPress={pickPauseDate}
      />
      {skip && (
        <Row
          icon="calendar-check-outline"
          title={t("alarm.endPause")}
          onPress={() => onChange({ skipNextDate: null })}
        />
      )}
    </RowCard>
  );
}
