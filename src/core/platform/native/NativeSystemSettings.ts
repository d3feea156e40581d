import { type TurboModule, TurboModuleRegistry } from "react-native";

export interface Spec extends TurboModule {
  /** Starts the activity for the intent `action`, with the app's package name as an extra. */
  openPage(action: string, hasPackageUri: boolean, channelId: string | null): Promise<void>;
  /** The SCREEN_BRIGHTNESS setting, nominally up to 255. */
  getBrightnessLevel(): Promise<number>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("SystemSettings");
