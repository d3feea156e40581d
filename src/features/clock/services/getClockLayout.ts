import { getTimeWidthRatio } from "../../../app/digitFonts";
import { SPACE, TOUCH_TARGET_SIZE, TWO_PANE_MIN_WIDTH } from "../../../app/spacing";
import { clamp } from "../../../core/math";
import { SETTING_RANGES, type Settings } from "../../../models/Settings";
import { getTimeParts } from "../../../models/TimeOfDay";
import { MAX_SHIFT_FRACTION, type Size } from "./getPixelShift";

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** A horizontal strip of the screen. */
interface Band {
  top: number;
  height: number;
}

/** All values are in dp from the screen's top left corner, before the pixel shift. */
export interface ClockLayout {
  left: number;
  width: number;
  /** Whether the bars have several rows, as on a phone in portrait. */
  isStacked: boolean;
  topBar: Band;
  digits: Band;
  date: Band;
  playerBar: Band;
}

export type LayoutSettings = Pick<
  Settings,
  "clockSizePct" | "dateOffsetPct" | "clockFace" | "use24h"
>;

// At 100%, the digits take this share of the screen's height or of the largest size that fits.
const DIGIT_HEIGHT_FRACTION = 0.435;
const BASE_FILL_FRACTION = 0.86;
const MAX_SCALE = SETTING_RANGES.clockSizePct.max / 100;

/** The date's preferred line height and gap, as fractions of the screen's shorter side. */
const DATE_HEIGHT_FRACTION = 0.085;
const DATE_GAP_FRACTION = 0.046;
const MIN_DATE_HEIGHT = 22;
const MIN_DATE_GAP = 6;

const STACKED_TOP_ROW_COUNT = 3;
const STACKED_PLAYER_BAR_HEIGHT = 2 * TOUCH_TARGET_SIZE + SPACE.xl;

/** The widest time, so that the digits keep their size when the hour gains a digit. */
const WIDEST_TIME = "10:00";

function getDigitHeight(screen: Size, width: number, area: Band, settings: LayoutSettings): number {
  const widthRatio = getTimeWidthRatio(
    getTimeParts(WIDEST_TIME, settings.use24h),
    settings.clockFace,
  );
  const fullWidthHeight = width / widthRatio;
  const maxHeight = Math.min(fullWidthHeight, area.height - MIN_DATE_HEIGHT - MIN_DATE_GAP);
  const baseHeight = Math.min(
    screen.height * DIGIT_HEIGHT_FRACTION,
    maxHeight * BASE_FILL_FRACTION,
  );
  const scale = settings.clockSizePct / 100;
  if (scale <= 1) {
    return baseHeight * scale;
  }
  // If the largest size does not fit, the remaining room is spread over all steps above 100%.
  const growth = Math.min(baseHeight * MAX_SCALE, maxHeight) - baseHeight;
  return baseHeight + (growth * (scale - 1)) / (MAX_SCALE - 1);
}

/**
 * Centers the digits and the date in `area`, then moves the date by its offset. A date that would
 * lie on the digits goes above them, and the digits move aside when the date reaches a bar.
 */
function positionDigitsAndDate(
  screen: Size,
  area: Band,
  digitHeight: number,
  dateOffsetPct: number,
): Pick<ClockLayout, "digits" | "date"> {
  const shortSide = Math.min(screen.width, screen.height);
  const preferredDateHeight = Math.min(shortSide * DATE_HEIGHT_FRACTION, digitHeight / 3);
  const dateHeight = clamp(
    preferredDateHeight,
    MIN_DATE_HEIGHT,
    area.height - digitHeight - MIN_DATE_GAP,
  );
  const maxGap = area.height - digitHeight - dateHeight;
  const defaultGap = clamp(shortSide * DATE_GAP_FRACTION, MIN_DATE_GAP, maxGap);
  const centeredTop = area.top + (maxGap - defaultGap) / 2;
  const requestedGap = defaultGap + (screen.height * dateOffsetPct) / 100;

  if (requestedGap > -dateHeight) {
    const gap = clamp(requestedGap, MIN_DATE_GAP, maxGap);
    const top = Math.min(centeredTop, area.top + maxGap - gap);
    return {
      digits: { top, height: digitHeight },
      date: { top: top + digitHeight + gap, height: dateHeight },
    };
  }
  const gap = clamp(-requestedGap - digitHeight - dateHeight, defaultGap, maxGap);
  const top = Math.max(centeredTop, area.top + dateHeight + gap);
  return {
    digits: { top, height: digitHeight },
    date: { top: top - gap - dateHeight, height: dateHeight },
  };
}

/** Lays out the Clock inside the safe area, with a margin for the largest pixel shift. */
export function getClockLayout(
  screen: Size,
  insets: Insets,
  settings: LayoutSettings,
): ClockLayout {
  const marginX = screen.width * MAX_SHIFT_FRACTION + SPACE.xs;
  const marginY = screen.height * MAX_SHIFT_FRACTION + SPACE.xs;
  const left = insets.left + marginX;
  const width = screen.width - insets.right - marginX - left;
  const isStacked = screen.width < TWO_PANE_MIN_WIDTH && screen.height >= TWO_PANE_MIN_WIDTH;

  const topBar = {
    top: insets.top + marginY,
    height: TOUCH_TARGET_SIZE * (isStacked ? STACKED_TOP_ROW_COUNT : 1),
  };
  const playerBarHeight = isStacked ? STACKED_PLAYER_BAR_HEIGHT : TOUCH_TARGET_SIZE;
  const playerBar = {
    top: screen.height - insets.bottom - marginY - playerBarHeight,
    height: playerBarHeight,
  };
  const areaTop = topBar.top + topBar.height + SPACE.xs;
  const area = { top: areaTop, height: playerBar.top - areaTop };
  const digitHeight = getDigitHeight(screen, width, area, settings);

  return {
    left,
    width,
    isStacked,
    topBar,
    playerBar,
    ...positionDigitsAndDate(screen, area, digitHeight, settings.dateOffsetPct),
  };
}
