import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type SettingsSectionId =
  | "display"
  | "dimming"
  | "announcements"
  | "schedules"
  | "remote"
  | "alarmDefaults"
  | "alarmDiagnostics"
  | "general"
  | "backup"
  | "about";

export type ScreenParams = {
  Clock: undefined;
  Library: undefined;
  Alarms: undefined;
  AlarmEdit: { alarmId?: string };
  AlarmDiagnostics: undefined;
  RemoteInfo: undefined;
  Settings: undefined;
  SettingsSection: { sectionId: SettingsSectionId };
  Licenses: undefined;
};

export type ScreenProps<Name extends keyof ScreenParams> = NativeStackScreenProps<
  ScreenParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends ScreenParams {}
  }
}
