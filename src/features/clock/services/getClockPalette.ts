import { hasReadableContrast, mixColors } from "../../../models/Color";
import { INITIAL_SETTINGS, type Settings } from "../../../models/Settings";

export interface ClockPalette {
  digits: string;
  /** The date, the AM or PM label and, while dimmed, every other lit element. */
  secondary: string;
}

export interface PaletteInputs extends Pick<Settings, "digitColor" | "nightColor" | "extraDimPct"> {
  isDimmed: boolean;
  rampProgress: number | null;
}

const BLACK = "#000000";
const WHITE = "#FFFFFF";
const DEFAULT_SECONDARY_COLOR = "#8F8D99";
const NIGHT_COLORS = { red: "#D13424", amber: "#E08A1E" };
const RAMP_END_COLOR = "#FFF6E6";

const SECONDARY_DARKENING = 0.35;
const LIGHTENING_STEP = 0.05;

/** Lightens `color` until it can be read on black, so that no choice makes the clock invisible. */
function ensureReadable(color: string): string {
  let readableColor = color;
  while (!hasReadableContrast(readableColor, BLACK)) {
    readableColor = mixColors(readableColor, WHITE, LIGHTENING_STEP);
  }
  return readableColor;
}

function mixPalette(
  { digits, secondary }: ClockPalette,
  color: string,
  fraction: number,
): ClockPalette {
  return {
    digits: mixColors(digits, color, fraction),
    secondary: mixColors(secondary, color, fraction),
  };
}

function getAwakePalette(digitColor: string): ClockPalette {
  if (digitColor === INITIAL_SETTINGS.digitColor) {
    return { digits: digitColor, secondary: DEFAULT_SECONDARY_COLOR };
  }
  const digits = ensureReadable(digitColor);
  return { digits, secondary: ensureReadable(mixColors(digits, BLACK, SECONDARY_DARKENING)) };
}

function getDimmedPalette({ digitColor, nightColor, extraDimPct }: PaletteInputs): ClockPalette {
  const digits = nightColor === "off" ? ensureReadable(digitColor) : NIGHT_COLORS[nightColor];
  const palette = { digits, secondary: mixColors(digits, BLACK, SECONDARY_DARKENING) };
  return mixPalette(palette, BLACK, extraDimPct / 100);
}

export function getClockPalette(inputs: PaletteInputs): ClockPalette {
  const palette = inputs.isDimmed ? getDimmedPalette(inputs) : getAwakePalette(inputs.digitColor);
  return mixPalette(palette, RAMP_END_COLOR, inputs.rampProgress ?? 0);
}
