import type { Disposer } from "../../src/core/Disposer";
import { Emitter, type Listener } from "../../src/core/Emitter";
import type {
  NotificationContent,
  Notifier,
  NotifierEvent,
  PermissionState,
} from "../../src/core/platform/adapters/alarm";
import type { FakeProcess } from "./FakeProcess";
import type { FakeTimeSource } from "./FakeTimeSource";

interface Trigger {
  atMs: number;
  content: NotificationContent;
  cancelSystemAlarm: Disposer;
}

export class FakeNotifier implements Notifier {
  permissions: PermissionState = {
    notifications: true,
    alarmChannel: true,
    exactAlarms: true,
    fullScreenIntent: true,
  };
  /** The user's answer to the system prompt. */
  grantsPermission = false;
  promptCount = 0;
  failsScheduling = false;
  dropsDeliveries = false;
  refusesService = false;
  /** The notification that holds the foreground service. */
  serviceNotification: (NotificationContent & { id: string }) | null = null;
  readonly triggers = new Map<string, Trigger>();
  readonly missedNotifications = new Map<string, NotificationContent>();
  readonly events = new Emitter<NotifierEvent>();

  constructor(
    private readonly process: FakeProcess,
    private readonly timeSource: FakeTimeSource,
  ) {
    process.killEvents.subscribe(() => this.stopAlarmNotification());
  }

  async scheduleNotification(
    id: string,
    atMs: number,
    content: NotificationContent,
  ): Promise<void> {
    if (this.failsScheduling || atMs <= this.timeSource.getNowMs()) {
      throw new Error(`Cannot schedule notification "${id}" for atMs ${atMs}`);
    }
    this.triggers.get(id)?.cancelSystemAlarm();
    const cancelSystemAlarm = this.timeSource.setSystemAlarm(atMs, () =>
      this.handleSystemAlarm(id),
    );
    this.triggers.set(id, { atMs, content, cancelSystemAlarm });
  }

  async cancelNotification(id: string): Promise<void> {
    this.triggers.get(id)?.cancelSystemAlarm();
    this.triggers.delete(id);
    this.missedNotifications.delete(id);
  }

  async listScheduledNotificationIds(): Promise<string[]> {
    return [...this.triggers.keys()];
  }

  async displayAlarmNotification(id: string, content: NotificationContent): Promise<void> {
    if (this.refusesService) {
      throw new Error(`The foreground service for notification "${id}" was refused`);
    }
    this.startService(id, content);
  }

  async stopAlarmNotification(): Promise<void> {
    this.serviceNotification = null;
  }

  async displayMissedNotification(id: string, content: NotificationContent): Promise<void> {
    if (!this.permissions.notifications) {
      throw new Error(`Cannot display notification "${id}" without the permission`);
    }
    this.missedNotifications.set(id, content);
  }

  async getPermissionState(): Promise<PermissionState> {
    return { ...this.permissions };
  }

  async requestPermission(): Promise<void> {
    if (!this.permissions.notifications) {
      this.promptCount += 1;
      this.permissions.notifications = this.grantsPermission;
    }
  }

  subscribe(listener: Listener<NotifierEvent>): Disposer {
    return this.events.subscribe(listener);
  }

  /** Delivers the notification `id` now, whether or not it is scheduled or due. */
  fireNotification(id: string): void {
    const content = this.triggers.get(id)?.content ?? { title: "", body: "" };
    this.cancelNotification(id);
    this.startService(id, content);
  }

  /** Delivers the triggers that became due while the device was off, as the library does at boot. */
  replayStaleTriggers(): void {
    for (const [id, { atMs }] of this.triggers) {
      if (atMs <= this.timeSource.getNowMs()) {
        this.fireNotification(id);
      }
    }
  }

  async deliverEvent(event: NotifierEvent): Promise<void> {
    await this.process.start();
    await this.events.emit(event);
  }

  private handleSystemAlarm(id: string): void {
    if (this.dropsDeliveries) {
      this.triggers.delete(id);
    } else if (this.process.isUnlocked) {
      this.fireNotification(id);
    }
  }

  private startService(id: string, content: NotificationContent): void {
    const runningId = this.serviceNotification?.id;
    if (runningId === undefined || runningId === id) {
      this.serviceNotification = { id, ...content };
    }
    if (runningId === undefined) {
      this.deliverEvent({ type: "serviceStarted", notificationId: id });
    }
  }
}
