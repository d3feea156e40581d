import { type TurboModule, TurboModuleRegistry } from "react-native";

export interface Spec extends TurboModule {
  isAlarmBlockedByDoNotDisturb(): Promise<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("AlarmDiagnostics");
