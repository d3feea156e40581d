import { type TurboModule, TurboModuleRegistry } from "react-native";

export interface Spec extends TurboModule {
  setInstants(instantsMs: number[]): Promise<void>;
  getStoppedInstants(): Promise<number[]>;
  removeStoppedInstants(instantsMs: number[]): Promise<void>;
  cancelNotification(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("FallbackAlarm");
