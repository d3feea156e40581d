import notifee, { AlarmType, AndroidNotificationSetting, AuthorizationStatus, type Event, EventType, TriggerType } from "react-native-notify-kit";
import { requestNotifications } from "react-native-permissions";

import { Emitter } from "../../Emitter";
import { SerialQueue } from "../../SerialQueue";
import type { Notifier, NotifierEvent } from "../adapters/alarm";
import { isAndroid13OrLater } from "./apiLevel";
import { buildAlarmNotification, buildMissedNotification, DISMISS_ACTION_ID, SNOOZE_ACTION_ID } from "./notificationBuilders";
import { ALARM_CHANNEL_ID, createNotificationChannels } from "./notificationChannels";

const notifierEvents = new Emitter<NotifierEvent>();
/** Keeps a stop from overtaking the display that precedes it. */
const serviceQueue = new SerialQueue();
let isServiceRunning = false;

function toNotifierEvent({ type, detail }: Event): NotifierEvent | null {
  const notificationId = detail.notification?.id;
  if (type !== EventType.ACTION_PRESS || notificationId === undefined) {
    return null;
  }
  switch (detail.pressAction?.id) {
    case SNOOZE_ACTION_ID:
      return { type: "snoozePressed", notificationId };
    case DISMISS_ACTION_ID:
      return { type: "dismissPressed", notificationId };
    default:
      return null;
  }
}

export function registerNotificationHandlers(runtimePromise: Promise<unknown>): void {
  async function handleEvent(event: Event): Promise<void> {
    const notifierEvent = toNotifierEvent(event);
    if (notifierEvent !== null) {
      await runtimePromise;
      await notifierEvents.emit(notifierEvent);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  notifee.registerForegroundService(async ({ id = "" }) => {
    isServiceRunning = true;
    await runtimePromise;
    await notifierEvents.emit({ type: "serviceStarted", notificationId: id });
  });
}

export const notifier: Notifier = {
  async scheduleNotification(id, atMs, content) {
    await createNotificationChannels();
    await notifee.createTriggerNotification(buildAlarmNotification(id, content), {
      type: TriggerType.TIMESTAMP,
      timestamp: atMs,
      alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
    });
  },

  cancelNotification: (id) => notifee.cancelNotification(id),

  listScheduledNotificationIds: () => notifee.getTriggerNotificationIds(),

  displayAlarmNotification: (id, content) =>
    serviceQueue.enqueue(async () => {
      await createNotificationChannels();
      await notifee.displayNotification(buildAlarmNotification(id, content));
      isServiceRunning = true;
    }),

  stopAlarmNotification: () =>
    serviceQueue.enqueue(async () => {
      // To stop an absent service the library first starts it, and crashes if Android refuses.
      if (isServiceRunning) {
        isServiceRunning = false;
        await notifee.stopForegroundService();
      }
    }),

  async displayMissedNotification(id, content) {
    await createNotificationChannels();
    await notifee.displayNotification(buildMissedNotification(id, content));
  },

  async getPermissionState() {
    const [settings, isChannelBlocked] = await Promise.all([
      notifee.getNotificationSettings(),
      notifee.isChannelBlocked(ALARM_CHANNEL_ID),
    ]);
    return {
      notifications: settings.authorizationStatus === AuthorizationStatus.AUTHORIZED,
      alarmChannel: !isChannelBlocked,
      exactAlarms: settings.android.alarm !== AndroidNotificationSetting.DISABLED,
      fullScreenIntent: settings.android.fullScreenIntent !== AndroidNotificationSetting.DISABLED,
    };
  },

  async requestPermission() {
    if (isAndroid13OrLater()) {
      await requestNotifications();
    }
  },

  subscribe: (listener) => notifierEvents.subscribe(listener),
};
