import "./support/installNativeModules";

import { DeviceEventEmitter, NativeModules } from "react-native";
import notifee, { AlarmType, EventType } from "react-native-notify-kit";

import { notifier, registerNotificationHandlers } from "../../../../src/core/platform/android/notifier";
import { flushPromises } from "./support/flushPromises";

jest.mock("react-native-permissions", () => ({}));

const nativeModule = NativeModules.NotifeeApiModule;
const CONTENT = { title: "Alarm", body: "07:00" };
const listener = jest.fn();
notifier.subscribe(listener);

function registerServiceRunner(runtimePromise: Promise<unknown>) {
  const registration = jest.spyOn(notifee, "registerForegroundService");
  jest.spyOn(notifee, "onForegroundEvent").mockReturnValueOnce(jest.fn());
  registerNotificationHandlers(runtimePromise);
  return registration.mock.calls[0][0];
}

beforeEach(() => {
  nativeModule.createChannels.mockResolvedValue(undefined);
  nativeModule.createTriggerNotification.mockResolvedValue(undefined);
  nativeModule.displayNotification.mockResolvedValue(undefined);
});

test("schedules a full-screen foreground service as an alarm clock", async () => {
  const atMs = Date.now() + 60_000;

  await notifier.scheduleNotification("alarm-1", atMs, CONTENT);

  expect(nativeModule.createTriggerNotification.mock.calls[0]).toMatchObject([
    { id: "alarm-1", android: { asForegroundService: true, fullScreenAction: { id: "default" } } },
    { timestamp: atMs, alarmManager: { type: AlarmType.SET_ALARM_CLOCK } },
  ]);
});

test("rejects an instant in the past", async () => {
  await expect(notifier.scheduleNotification("alarm-1", Date.now() - 1, CONTENT)).rejects.toThrow("future");
});

test("escapes HTML in a label", async () => {
  await notifier.displayMissedNotification("missed-1", { title: "<b>Tea & toast", body: "07:00" });

  expect(nativeModule.displayNotification.mock.calls[0][0].title).toBe("&lt;b&gt;Tea &amp; toast");
});

test("stops a service whose start is still pending", async () => {
  const display = notifier.displayAlarmNotification("alarm-1", CONTENT);

  await Promise.all([display, notifier.stopAlarmNotification()]);

  expect(nativeModule.stopForegroundService).toHaveBeenCalledTimes(1);
});

test("does not stop a service that has stopped", async () => {
  await notifier.displayAlarmNotification("alarm-1", CONTENT);
  await notifier.stopAlarmNotification();

  await notifier.stopAlarmNotification();

  expect(nativeModule.stopForegroundService).toHaveBeenCalledTimes(1);
});

test("holds back serviceStarted until the runtime has started", async () => {
  const runService = registerServiceRunner(new Promise(() => {}));

  runService({ id: "alarm-1" });
  await flushPromises();

  expect(listener).not.toHaveBeenCalled();
});

test("keeps the service running until the listener settles", async () => {
  const runService = registerServiceRunner(Promise.resolve());
  const onServiceEnd = jest.fn();
  listener.mockReturnValueOnce(new Promise(() => {}));

  runService({ id: "alarm-1" }).then(onServiceEnd);
  await flushPromises();

  expect(listener).toHaveBeenCalledWith({ type: "serviceStarted", notificationId: "alarm-1" });
  expect(onServiceEnd).not.toHaveBeenCalled();
});

test("reports a press of the Snooze button", async () => {
  registerNotificationHandlers(Promise.resolve());
  await notifier.displayAlarmNotification("alarm-1", CONTENT);
  const [notification] = nativeModule.displayNotification.mock.calls[0];
  const { pressAction } = notification.android.actions.find((action: { title: string }) => action.title === "Snooze");

  DeviceEventEmitter.emit("app.notifee.notification-event", { type: EventType.ACTION_PRESS, detail: { notification, pressAction } });
  await flushPromises();

  expect(listener.mock.calls).toEqual([[{ type: "snoozePressed", notificationId: "alarm-1" }]]);
});

test("reads each permission separately", async () => {
  nativeModule.getNotificationSettings.mockResolvedValue({ authorizationStatus: -1, android: { alarm: 1, fullScreenIntent: 0 } });
  nativeModule.isChannelBlocked.mockResolvedValue(false);

  expect(await notifier.getPermissionState()).toEqual({ notifications: false, alarmChannel: true, exactAlarms: true, fullScreenIntent: false });
});
