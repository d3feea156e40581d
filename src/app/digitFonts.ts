import type { Settings } from "../models/Settings";
import type { TimeParts } from "../models/TimeOfDay";

export type ClockFace = Settings["clockFace"];

export const DISPLAY_FONT = "BarlowSemiCondensed_500Medium";

/** Every length is a multiple of the digit height, and comes from the font file's metrics. */
interface FaceMetrics {
  fontFamily: string;
  fontSize: number;
  ascent: number;
  descent: number;
  digitWidth: number;
  colonWidth: number;
  /** The distance by which the font's colon is raised to center it on the digits. */
  colonRise: number;
}

const BARLOW_CAP_HEIGHT_EM = 0.7;

const BARLOW_METRICS = {
  fontSize: 1 / BARLOW_CAP_HEIGHT_EM,
  ascent: 1 / BARLOW_CAP_HEIGHT_EM,
  descent: 0.2 / BARLOW_CAP_HEIGHT_EM,
};

export const FACE_METRICS: Record<ClockFace, FaceMetrics> = {
  bold: {
    ...BARLOW_METRICS,
    fontFamily: DISPLAY_FONT,
    digitWidth: 0.495 / BARLOW_CAP_HEIGHT_EM,
    colonWidth: 0.41,
    colonRise: 0.16,
  },
  thin: {
    ...BARLOW_METRICS,
    fontFamily: "BarlowSemiCondensed_200ExtraLight",
    digitWidth: 0.462 / BARLOW_CAP_HEIGHT_EM,
    colonWidth: 0.36,
    colonRise: 0.175,
  },
  segment: {
    fontFamily: "DSEG7Classic-BoldItalic",
    fontSize: 1,
    ascent: 1,
    descent: 0,
    digitWidth: 0.816,
    colonWidth: 0.2,
    colonRise: 0.01,
  },
};

/** The AM or PM label, in multiples of the digit height. */
export const PERIOD_METRICS = { height: 0.17, gap: 0.07, width: 0.3 };

/** Returns the width of a time with `parts` as a multiple of its digit height. */
export function getTimeWidthRatio({ hours, minutes, period }: TimeParts, face: ClockFace): number {
  const { digitWidth, colonWidth } = FACE_METRICS[face];
  const periodWidth = period ? PERIOD_METRICS.gap + PERIOD_METRICS.width : 0;
  return (hours.length + minutes.length) * digitWidth + colonWidth + periodWidth;
}
