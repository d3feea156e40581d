import { type TurboModule, TurboModuleRegistry } from "react-native";

export interface Spec extends TurboModule {
  startService(title: string, body: string): Promise<void>;
  stopService(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("PortalService");
