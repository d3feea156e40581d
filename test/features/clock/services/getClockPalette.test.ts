import { getClockPalette } from "../../../../src/features/clock/services/getClockPalette";
import { getContrastRatio } from "../../../../src/models/Color";
import { INITIAL_SETTINGS, SETTING_OPTIONS, SETTING_RANGES } from "../../../../src/models/Settings";

function getPalette(overrides) {
  return getClockPalette({
    ...INITIAL_SETTINGS,
    isDimmed: false,
    rampProgress: null,
    ...overrides,
  });
}

test("ignores the night color and extra dim while awake", () => {
  expect(getPalette({ nightColor: "red", extraDimPct: 50 })).toEqual({
    digits: "#F2F0FA",
    secondary: "#8F8D99",
  });
});

test("darkens the digits by extra dim while dimmed", () => {
  expect(getPalette({ digitColor: "#C8C8C8", isDimmed: true, extraDimPct: 50 }).digits).toBe(
    "#646464",
  );
});

test.each(["#000000", "#0000FF", "#FFB74D", "#7A2E0E"])(
  "keeps the digit color %s readable on black",
  (digitColor) => {
    const { digits, secondary } = getPalette({ digitColor });

    expect(getContrastRatio(digits, "#000000")).toBeGreaterThanOrEqual(4.5);
    expect(getContrastRatio(secondary, "#000000")).toBeGreaterThanOrEqual(4.5);
  },
);

test.each(SETTING_OPTIONS.nightColor)(
  "stays visible at the darkest settings with night color %s",
  (nightColor) => {
    const { digits } = getPalette({
      digitColor: "#000000",
      nightColor,
      isDimmed: true,
      extraDimPct: SETTING_RANGES.extraDimPct.max,
    });

    expect(getContrastRatio(digits, "#000000")).toBeGreaterThan(1.4);
  },
);

test("turns a warm white at the end of a brightness ramp", () => {
  expect(getPalette({ nightColor: "red", isDimmed: true, rampProgress: 1 }).digits).toBe("#FFF6E6");
});
