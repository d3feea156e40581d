/** Channels from 0 to 255. */
type Rgb = [red: number, green: number, blue: number];

export const COLOR_SWATCHES = {
  digitColor: { white: "#F2F0FA", periwinkle: "#C0C1FF", amber: "#FFB74D", green: "#9FD8AF" },
  overlayBg: { indigo: "#22237C", rust: "#7A2E0E", teal: "#0B4F4A", sand: "#FFD9A0" },
  overlayFg: { lavender: "#E1E0FF", white: "#FFFFFF", sand: "#FFD9A0", black: "#000000" },
} as const;

/** WCAG 2 level AA for text. */
export const MIN_CONTRAST_RATIO = 4.5;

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
