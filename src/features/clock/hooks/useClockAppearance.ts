import { useAtomValue } from "jotai";

import { brightnessRampProgressAtom, isDimmedAtom } from "../../../atoms/displayAtoms";
import { useSetting } from "../../../hooks/useSetting";
import { type ClockLayout, getClockLayout, type Insets } from "../services/getClockLayout";
import { type ClockPalette, getClockPalette } from "../services/getClockPalette";
import type { Size } from "../services/getPixelShift";

export function useClockLayout(screen: Size, insets: Insets): ClockLayout {
  return getClockLayout(screen, insets, {
    clockSizePct: useSetting("clockSizePct"),
    dateOffsetPct: useSetting("dateOffsetPct"),
    clockFace: useSetting("clockFace"),
    use24h: useSetting("use24h"),
  });
}

export function useClockPalette(): ClockPalette {
  return getClockPalette({
    digitColor: useSetting("digitColor"),
    nightColor: useSetting("nightColor"),
    extraDimPct: useSetting("extraDimPct"),
    isDimmed: useAtomValue(isDimmedAtom),
    rampProgress: useAtomValue(brightnessRampProgressAtom),
  });
}
