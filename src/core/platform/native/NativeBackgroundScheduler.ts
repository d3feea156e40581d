import { type TurboModule, TurboModuleRegistry } from "react-native";

export interface Spec extends TurboModule {
  scheduleWakeup(atMs: number): Promise<void>;
  cancelWakeup(): Promise<void>;
  /** Resolves after `delayMs`, or earlier if the timer is cancelled. */
  startTimer(timerId: number, delayMs: number): Promise<void>;
  cancelTimer(timerId: number): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>("BackgroundScheduler");
