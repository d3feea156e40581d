import type { ComponentType } from "react";

import type { IconName } from "../../components/Icon";
import type { SettingsSectionId } from "../../navigation/types";
import { AlarmDefaultsSection } from "../alarm/components/AlarmDefaultsSection";
import { DiagnosticsSection } from "../alarm/components/DiagnosticsSection";
import { AnnouncementsSection } from "../announcement/components/AnnouncementsSection";
import { BackupSection } from "../backup/components/BackupSection";
import { DimmingSection } from "../clock/components/DimmingSection";
import { DisplaySection } from "../clock/components/DisplaySection";
import { RemoteSection } from "../remote/components/RemoteSection";
import { SchedulesSection } from "../schedule/components/SchedulesSection";
import { AboutSection } from "./components/AboutSection";
import { GeneralSection } from "./components/GeneralSection";

/** Each `Content` fills a pane and scrolls by itself. */
export const SECTIONS: Record<SettingsSectionId, { icon: IconName; Content: ComponentType }> = {
  display: { icon: "clock-digital", Content: DisplaySection },
  dimming: { icon: "brightness-4", Content: DimmingSection },
  announcements: { icon: "account-voice", Content: AnnouncementsSection },
  schedules: { icon: "weather-sunset", Content: SchedulesSection },
  remote: { icon: "remote", Content: RemoteSection },
  alarmDefaults: { icon: "alarm", Content: AlarmDefaultsSection },
  alarmDiagnostics: { icon: "shield-check-outline", Content: DiagnosticsSection },
  general: { icon: "cog-outline", Content: GeneralSection },
  backup: { icon: "backup-restore", Content: BackupSection },
  about: { icon: "information-outline", Content: AboutSection },
};

export const SECTION_GROUPS: {
  name: "clock" | "alarms" | "app";
  sectionIds: SettingsSectionId[];
}[] = [
  { name: "clock", sectionIds: ["display", "dimming", "announcements", "schedules", "remote"] },
  { name: "alarms", sectionIds: ["alarmDefaults", "alarmDiagnostics"] },
  { name: "app", sectionIds: ["general", "backup", "about"] },
];
