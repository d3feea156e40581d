import { type TurboModule, TurboModuleRegistry } from "react-native";

/** The tone `toneId` plays if `trackUri` is null or cannot be played. */
export interface Spec extends TurboModule {
  startRinging(
    trackUri: string | null,
    toneId: string,
    rampDurationMs: number,
    vibrate: boolean,
    hardStopMs: number,
  ): Promise<void>;
  stopRinging(): Promise<void>;
  startPreview(trackUri: string | null, toneId: string): Promise<void>;
  stopPreview(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("AlarmPlayer");
