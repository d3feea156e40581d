import { ValidationError } from "./validation";

/** Channels from 0 to 255. */
type Rgb = [red: number, green: number, blue: number];

export const COLOR_SWATCHES = {
  digitColor: [
    { name: "white", color: "#F2F0FA" },
    { name: "periwinkle", color: "#C0C1FF" },
    { name: "amber", color: "#FFB74D" },
    { name: "green", color: "#9FD8AF" },
  ],
  overlayBg: [
    { name: "indigo", color: "#22237C" },
    { name: "rust", color: "#7A2E0E" },
    { name: "teal", color: "#0B4F4A" },
    { name: "sand", color: "#FFD9A0" },
  ],
  overlayFg: [
    { name: "lavender", color: "#E1E0FF" },
    { name: "white", color: "#FFFFFF" },
    { name: "sand", color: "#FFD9A0" },
    { name: "black", color: "#000000" },
  ],
} as const;

export type Swatch = (typeof COLOR_SWATCHES)[keyof typeof COLOR_SWATCHES][number];

/** WCAG 2 level AA for text. */
const MIN_CONTRAST_RATIO = 4.5;

export function parseHexColor(hexColor: string): Rgb {
  const parseChannel = (index: number): number => parseInt(hexColor.slice(index, index + 2), 16);
  return [parseChannel(1), parseChannel(3), parseChannel(5)];
}

export function formatHexColor(channels: number[]): string {
  const digits = channels.map((channel) => Math.round(channel).toString(16).padStart(2, "0"));
  return `#${digits.join("").toUpperCase()}`;
}

/** Interpolates from `startColor` at `fraction` 0 to `endColor` at `fraction` 1. */
export function mixColors(startColor: string, endColor: string, fraction: number): string {
  const end = parseHexColor(endColor);
  return formatHexColor(
    parseHexColor(startColor).map((start, index) => start + (end[index] - start) * fraction),
  );
}

function getRelativeLuminance(hexColor: string): number {
  const [red, green, blue] = parseHexColor(hexColor).map((channel) => {
    const value = channel / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG 2 contrast ratio, from 1 to 21. */
export function getContrastRatio(firstColor: string, secondColor: string): number {
  const first = getRelativeLuminance(firstColor) + 0.05;
  const second = getRelativeLuminance(secondColor) + 0.05;
  return Math.max(first, second) / Math.min(first, second);
}

export function hasReadableContrast(firstColor: string, secondColor: string): boolean {
  return getContrastRatio(firstColor, secondColor) >= MIN_CONTRAST_RATIO;
}

/** Throws a `ValidationError` for `field` if `textColor` cannot be read on `backgroundColor`. */
export function assertReadableContrast(
  field: string,
  textColor: string,
  backgroundColor: string,
): void {
  if (!hasReadableContrast(textColor, backgroundColor)) {
    throw new ValidationError(
      field,
      `must have a contrast ratio of at least ${MIN_CONTRAST_RATIO} on ${backgroundColor}, received "${textColor}"`,
    );
  }
}
