import { type TurboModule, TurboModuleRegistry } from "react-native";

export interface Spec extends TurboModule {
  setShowWhenLocked(enabled: boolean): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("LockScreen");
