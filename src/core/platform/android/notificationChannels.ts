import notifee, { AndroidImportance, AndroidVisibility } from "react-native-notify-kit";

import { t } from "../../i18n";

export const ALARM_CHANNEL_ID = "ringing_alarm";
export const MISSED_CHANNEL_ID = "missed_alarm";

/** Idempotent. Both channels are silent, because the library's never use the alarm stream. */
export function createNotificationChannels(): Promise<void> {
  return notifee.createChannels([
    {
      id: ALARM_CHANNEL_ID,
      name: t("notification.alarmChannel"),
      importance: AndroidImportance.HIGH,
      visibility: AndroidVisibility.PUBLIC,
      vibration: false,
      badge: false,
    },
    {
      id: MISSED_CHANNEL_ID,
      name: t("notification.missedChannel"),
      importance: AndroidImportance.DEFAULT,
      vibration: false,
    },
  ]);
}
