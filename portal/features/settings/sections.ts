import {
  mdiAccountVoice,
  mdiAlarm,
  mdiBrightness4,
  mdiClockOutline,
  mdiMusicNote,
  mdiRemote,
  mdiTune,
  mdiWeatherSunset,
} from "@mdi/js";
import type { FunctionComponent } from "preact";

import type { SettingsResponse } from "../../../src/models/PortalApi";
import { convertToPercent } from "../../components/LevelRow";
import { t } from "../../i18n";
import { formatPercent, formatTimeOfDay, joinDetails } from "../../i18n/formats";
import { AlarmDefaultsSection } from "./AlarmDefaultsSection";
import { AnnouncementsSection } from "./AnnouncementsSection";
import type { SectionProps } from "./bindSetting";
import { DimmingSection } from "./DimmingSection";
import { describeTimeFormat, DisplaySection } from "./DisplaySection";
import { GeneralSection } from "./GeneralSection";
import { PlaybackSection } from "./PlaybackSection";
import { RemoteSection } from "./RemoteSection";
import { SchedulesSection } from "./SchedulesSection";

interface Section {
  id:
    | "display"
    | "dimming"
    | "announcements"
    | "schedules"
    | "playback"
    | "remote"
    | "alarmDefaults"
    | "general";
  icon: string;
  Content: FunctionComponent<SectionProps>;
  getSummary(settings: SettingsResponse): string;
}

export const SECTIONS: Section[] = [
  {
    id: "display",
    icon: mdiClockOutline,
    Content: DisplaySection,
    getSummary: ({ use24h, clockSizePct }) =>
      joinDetails([describeTimeFormat(use24h), formatPercent(clockSizePct)]),
  },
  {
    id: "dimming",
    icon: mdiBrightness4,
    Content: DimmingSection,
    getSummary: ({ dimEnabled, dimTimeoutSec }) =>
      dimEnabled ? t("settings.dimming.summary", { count: dimTimeoutSec }) : t("common.off"),
  },
  {
    id: "announcements",
    icon: mdiAccountVoice,
    Content: AnnouncementsSection,
    getSummary({ announceEnabled, announceStart, announceEnd, use24h }) {
      const start = formatTimeOfDay(announceStart, use24h);
      const end = formatTimeOfDay(announceEnd, use24h);
      return announceEnabled
        ? t("settings.announcements.summary", { start, end })
        : t("common.off");
    },
  },
  {
    id: "schedules",
    icon: mdiWeatherSunset,
    Content: SchedulesSection,
    getSummary({ nightDimTime, morningBrightTime, musicStopTime }) {
      const count = [nightDimTime, morningBrightTime, musicStopTime].filter(Boolean).length;
      return t("settings.schedules.summary", { count });
    },
  },
  {
    id: "playback",
    icon: mdiMusicNote,
    Content: PlaybackSection,
    getSummary: ({ volume }) => t("settings.playback.summary", { value: convertToPercent(volume) }),
  },
  {
    id: "remote",
    icon: mdiRemote,
    Content: RemoteSection,
    getSummary: () => t("common.on"),
  },
  {
    id: "alarmDefaults",
    icon: mdiAlarm,
    Content: AlarmDefaultsSection,
    getSummary: ({ defaultSnoozeMin }) => t("ringing.snoozeFor", { count: defaultSnoozeMin }),
  },
  {
    id: "general",
    icon: mdiTune,
    Content: GeneralSection,
    getSummary: ({ theme }) =>
      t("settings.general.summary", { theme: t(`settings.general.themes.${theme}`) }),
  },
];
