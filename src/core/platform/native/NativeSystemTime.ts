import { type TurboModule, TurboModuleRegistry } from "react-native";

export interface Spec extends TurboModule {
  getElapsedMs(): number;
  getTimeZone(): string;
  /** 0 for Sunday. */
  getFirstWeekday(): number;
}

export default TurboModuleRegistry.getEnforcing<Spec>("SystemTime");
