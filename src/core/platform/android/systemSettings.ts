import type { SystemSettings, SystemSettingsPage } from "../adapters/system";
import NativeSystemSettings from "../native/NativeSystemSettings";
import { ALARM_CHANNEL_ID, createNotificationChannels } from "./notificationChannels";

interface SettingsIntent {
  action: string;
  hasPackageUri?: boolean;
  channelId?: string;
}

const SETTINGS_INTENTS: Record<SystemSettingsPage, SettingsIntent> = {
  appDetails: { action: "android.settings.APPLICATION_DETAILS_SETTINGS", hasPackageUri: true },
  notifications: { action: "android.settings.APP_NOTIFICATION_SETTINGS" },
  alarmChannel: { action: "android.settings.CHANNEL_NOTIFICATION_SETTINGS", channelId: ALARM_CHANNEL_ID },
  exactAlarms: { action: "android.settings.REQUEST_SCHEDULE_EXACT_ALARM", hasPackageUri: true },
  fullScreenIntent: { action: "android.settings.MANAGE_APP_USE_FULL_SCREEN_INTENT", hasPackageUri: true },
  batteryOptimization: { action: "android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS" },
  doNotDisturb: { action: "android.settings.ZEN_MODE_PRIORITY_SETTINGS" },
  speech: { action: "com.android.settings.TTS_SETTINGS" },
  wifi: { action: "android.settings.WIFI_SETTINGS" },
};

export const systemSettings: SystemSettings = {
  async openPage(page) {
    const { action, hasPackageUri = false, channelId = null } = SETTINGS_INTENTS[page];
    if (channelId !== null) {
      await createNotificationChannels();
    }
    await NativeSystemSettings.openPage(action, hasPackageUri, channelId);
  },
};
