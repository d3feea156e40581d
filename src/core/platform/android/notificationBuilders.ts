import { AndroidCategory, AndroidImportance, AndroidVisibility, type Notification } from "react-native-notify-kit";

import { t } from "../../i18n";
import type { NotificationContent } from "../adapters/alarm";
import { ALARM_CHANNEL_ID, MISSED_CHANNEL_ID } from "./notificationChannels";

export const SNOOZE_ACTION_ID = "snooze";
export const DISMISS_ACTION_ID = "dismiss";

const SMALL_ICON = "ic_notification";
const OPEN_APP_ACTION = { id: "default", launchActivity: "default" };

/** The library parses titles and bodies as HTML. */
function escapeHtml(text: string): string {
  return text.replace(/&/g, "&amp;").replace(/</g, "&lt;").replace(/>/g, "&gt;");
}

export function buildAlarmNotification(id: string, content: NotificationContent): Notification {
  return {
    id,
    title: escapeHtml(content.title),
    body: escapeHtml(content.body),
    android: {
      channelId: ALARM_CHANNEL_ID,
      smallIcon: SMALL_ICON,
      category: AndroidCategory.ALARM,
      importance: AndroidImportance.HIGH,
      visibility: AndroidVisibility.PUBLIC,
      asForegroundService: true,
      lightUpScreen: true,
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      pressAction: OPEN_APP_ACTION,
      fullScreenAction: OPEN_APP_ACTION,
      actions: [
        { title: t("notification.snooze"), pressAction: { id: SNOOZE_ACTION_ID } },
        { title: t("notification.dismiss"), pressAction: { id: DISMISS_ACTION_ID } },
      ],
    },
  };
}

export function buildMissedNotification(id: string, content: NotificationContent): Notification {
  return {
    id,
    title: escapeHtml(content.title),
    body: escapeHtml(content.body),
    android: {
      channelId: MISSED_CHANNEL_ID,
      smallIcon: SMALL_ICON,
      showTimestamp: true,
      pressAction: OPEN_APP_ACTION,
    },
  };
}
