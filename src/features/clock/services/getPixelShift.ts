import { MINUTE_MS } from "../../../models/durations";

/** The largest offset on each axis, as a fraction of the screen's size on that axis. */
export const MAX_SHIFT_FRACTION = 0.02;

// The steps of the R2 quasirandom sequence. It covers the range evenly, and consecutive values
// differ by at least 24% of the range on each axis, which independent random values do not.
const X_STEP = 0.7548776662466927;
const Y_STEP = 0.5698402909980532;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export function getPixelShift(minuteStartMs: number, screen: Size): Point {
  const minuteIndex = minuteStartMs / MINUTE_MS;
  const getFraction = (step: number): number =>
    (((minuteIndex * step) % 1) * 2 - 1) * MAX_SHIFT_FRACTION;
  return { x: getFraction(X_STEP) * screen.width, y: getFraction(Y_STEP) * screen.height };
}
