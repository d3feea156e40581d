import type { FallbackAlarm } from "../adapters/alarm";
import NativeFallbackAlarm from "../native/NativeFallbackAlarm";

export const fallbackAlarm: FallbackAlarm = NativeFallbackAlarm;
