import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { userSettingsAtom } from "../../../atoms/settingsAtoms";
import { joinDetails } from "../../../core/i18n/joinDetails";
import { formatTimeOfDay } from "../../../core/time/timeFormats";
import { ALL_DAY_RANGE } from "../../../models/TimeOfDay";
import type { SettingsSectionId } from "../../../navigation/types";
import { failedDiagnosticsAtom } from "../../alarm/services/alarmDiagnostics";

const SCHEDULE_KEYS = ["nightDimTime", "morningBrightTime", "musicStopTime"] as const;

/** Returns one line per section that states its current values. */
export function useSectionSummaries(): Record<SettingsSectionId, string> {
  const { t } = useTranslation();
  const settings = useAtomValue(userSettingsAtom);
  const failureCount = useAtomValue(failedDiagnosticsAtom).length;
  const formatTime = (time: string): string => formatTimeOfDay(time, settings.use24h);

  function describeAnnouncements(): string {
    const { announceEnabled, announceStart, announceEnd } = settings;
    if (!announceEnabled) {
      return t("common.off");
    }
    if (announceStart === ALL_DAY_RANGE.start && announceEnd === ALL_DAY_RANGE.end) {
      return t("announcement.allDay");
    }
    return t("announcement.range", {
      start: formatTime(announceStart),
      end: formatTime(announceEnd),
    });
  }

  function describeFirstSchedule(): string {
    for (const key of SCHEDULE_KEYS) {
      const time = settings[key];
      if (time !== null) {
        return t(`schedule.${key}.summary`, { time: formatTime(time) });
      }
    }
    return t("common.off");
  }

  return {
    display: joinDetails([
      settings.use24h ? t("settings.display.hours24") : t("settings.display.hours12"),
      t("common.percent", { value: settings.clockSizePct }),
    ]),
    dimming: settings.dimEnabled
      ? t("settings.dimming.summary", { count: settings.dimTimeoutSec })
      : t("common.off"),
    announcements: describeAnnouncements(),
    schedules: describeFirstSchedule(),
    remote: settings.remoteEnabled ? t("common.on") : t("common.off"),
    alarmDefaults: t("alarm.snoozeFor", { count: settings.defaultSnoozeMin }),
    alarmDiagnostics: t("diagnostics.failureCount", { count: failureCount }),
    general: t(`settings.general.summaries.${settings.theme}`),
    backup: t("backup.summary"),
    about: t("settings.about.summary"),
  };
}
