import type { Disposer } from "../../src/core/Disposer";
import type { FallbackAlarm } from "../../src/core/platform/adapters/alarm";
import { MINUTE_MS, SECOND_MS } from "../../src/models/durations";
import type { FakeAlarmPlayer } from "./FakeAlarmPlayer";
import type { FakeNotifier } from "./FakeNotifier";
import type { FakeTimeSource } from "./FakeTimeSource";

// The values of FallbackAlarmScheduler.kt and FallbackNotification.kt.
const TRIGGER_DELAY_MS = 30 * SECOND_MS;
const GRACE_PERIOD_MS = 10 * SECOND_MS;
const MAX_INSTANT_AGE_MS = 11 * MINUTE_MS;
const NOTIFICATION_TIMEOUT_MS = 10 * MINUTE_MS;

export class FakeFallbackAlarm implements FallbackAlarm {
  instantsMs: number[] = [];

  private soundedInstantsMs: number[] = [];
  private stoppedInstantsMs: number[] = [];
  private notification: { instantsMs: number[]; postedElapsedMs: number } | null = null;
  private cancelSystemAlarm: Disposer | undefined;

  constructor(
    private readonly timeSource: FakeTimeSource,
    private readonly alarmPlayer: FakeAlarmPlayer,
    private readonly notifier: FakeNotifier,
  ) {}

  /** The instants of the notification that is sounding. Empty if it is silent. */
  get soundingInstantsMs(): number[] {
    const { notification } = this;
    const isSounding =
      notification &&
      this.timeSource.getElapsedMs() - notification.postedElapsedMs < NOTIFICATION_TIMEOUT_MS;
    return isSounding && this.notifier.permissions.notifications ? notification.instantsMs : [];
  }

  async setInstants(instantsMs: number[]): Promise<void> {
    this.instantsMs = instantsMs;
    this.soundedInstantsMs = this.soundedInstantsMs.filter(
      (atMs) => instantsMs.includes(atMs) && this.isDue(atMs),
    );
    this.armNextInstant();
  }

  async getStoppedInstants(): Promise<number[]> {
    return [...this.stoppedInstantsMs];
  }

  async removeStoppedInstants(instantsMs: number[]): Promise<void> {
    this.stoppedInstantsMs = this.stoppedInstantsMs.filter((atMs) => !instantsMs.includes(atMs));
  }

  async cancelNotification(): Promise<void> {
    this.notification = null;
  }

  resumeAfterBoot(): void {
    this.notification = null;
    this.soundedInstantsMs = [...this.stoppedInstantsMs];
    this.armNextInstant(0);
  }

  pressStop(): void {
    this.stoppedInstantsMs.push(...this.soundingInstantsMs);
    this.notification = null;
  }

  private isDue(atMs: number): boolean {
    return this.timeSource.getNowMs() - atMs >= TRIGGER_DELAY_MS;
  }

  private isExpired(atMs: number): boolean {
    return this.timeSource.getNowMs() - atMs > MAX_INSTANT_AGE_MS;
  }

  private listPendingInstants(): number[] {
    return this.instantsMs.filter(
      (atMs) => !this.soundedInstantsMs.includes(atMs) && !this.isExpired(atMs),
    );
  }

  private armNextInstant(gracePeriodMs = GRACE_PERIOD_MS): void {
    this.cancelSystemAlarm?.();
    const pendingInstantsMs = this.listPendingInstants();
    if (pendingInstantsMs.length > 0) {
      const triggerAtMs = Math.max(
        Math.min(...pendingInstantsMs) + TRIGGER_DELAY_MS,
        this.timeSource.getNowMs() + gracePeriodMs,
      );
      this.cancelSystemAlarm = this.timeSource.setSystemAlarm(triggerAtMs, () =>
        this.soundDueInstants(),
      );
    }
  }

  private soundDueInstants(): void {
    const dueInstantsMs = this.listPendingInstants().filter((atMs) => this.isDue(atMs));
    if (dueInstantsMs.length > 0 && !this.alarmPlayer.ring) {
      this.soundedInstantsMs.push(...dueInstantsMs);
      this.notification = {
        instantsMs: this.soundedInstantsMs.filter((atMs) => !this.isExpired(atMs)),
        postedElapsedMs: this.timeSource.getElapsedMs(),
      };
    }
    this.armNextInstant();
  }
}
