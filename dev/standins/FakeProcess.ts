import type { Disposer } from "../../src/core/Disposer";
import { Emitter, type Listener } from "../../src/core/Emitter";
import type { AppLifecycle } from "../../src/core/platform/adapters/system";

/** The app's process and its activity. */
export class FakeProcess implements AppLifecycle {
  /** False between a reboot and the first unlock, when no JavaScript can run. */
  isUnlocked = true;
  /** Starts the runtime, as the entry point does. */
  runEntryPoint: () => Promise<unknown> = async () => {};
  readonly killEvents = new Emitter();

  private readonly lifecycleEvents = new Emitter<boolean>();
  private startup: Promise<unknown> | null = null;
  private isResumed = false;

  get isAlive(): boolean {
    return this.startup !== null;
  }

  isForeground(): boolean {
    return this.isResumed;
  }

  subscribe(listener: Listener<boolean>): Disposer {
    return this.lifecycleEvents.subscribe(listener);
  }

  /** Starts the process without an activity, unless it is running. */
  async start(): Promise<void> {
    this.startup ??= this.runEntryPoint();
    await this.startup;
  }

  async moveToForeground(): Promise<void> {
    this.isResumed = true;
    this.lifecycleEvents.emit(true);
    await this.start();
  }

  moveToBackground(): void {
    this.isResumed = false;
    this.lifecycleEvents.emit(false);
  }

  kill(): void {
    this.isResumed = false;
    this.startup = null;
    this.killEvents.emit();
  }
}
