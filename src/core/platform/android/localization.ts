import { getLocales, uses24HourClock } from "react-native-localize";

import type { Localization } from "../adapters/system";
import NativeSystemTime from "../native/NativeSystemTime";

export const localization: Localization = {
  getLocaleTag: () => getLocales()[0].languageTag,
  uses24HourClock: () => uses24HourClock(),
  getFirstWeekday: () => NativeSystemTime.getFirstWeekday(),
};
