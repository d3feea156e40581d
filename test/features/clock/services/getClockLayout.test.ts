import fc from "fast-check";

import { getTimeWidthRatio } from "../../../../src/app/digitFonts";
import { getClockLayout } from "../../../../src/features/clock/services/getClockLayout";
import { getPixelShift } from "../../../../src/features/clock/services/getPixelShift";
import { INITIAL_SETTINGS, SETTING_OPTIONS, SETTING_RANGES } from "../../../../src/models/Settings";
import { getTimeParts } from "../../../../src/models/TimeOfDay";

const PHONE = { width: 915, height: 412 };
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const EPSILON = 1e-6;

const inset = fc.integer({ min: 0, max: 48 });
const scenarios = fc.record({
  size: fc.record({
    width: fc.integer({ min: 320, max: 1600 }),
    height: fc.integer({ min: 280, max: 1600 }),
  }),
  insets: fc.record({ top: inset, right: inset, bottom: inset, left: inset }),
  minuteIndex: fc.integer({ min: 29_000_000, max: 40_000_000 }),
  settings: fc.record({
    clockSizePct: fc.integer(SETTING_RANGES.clockSizePct),
    dateOffsetPct: fc.integer(SETTING_RANGES.dateOffsetPct),
    clockFace: fc.constantFrom(...SETTING_OPTIONS.clockFace),
    use24h: fc.boolean(),
  }),
});

function checkLayouts(check) {
  fc.assert(
    fc.property(scenarios, (scenario) =>
      check(getClockLayout(scenario.size, scenario.insets, scenario.settings), scenario),
    ),
    { seed: 1, numRuns: 2000 },
  );
}

function getPhoneLayout(settings) {
  return getClockLayout(PHONE, NO_INSETS, { ...INITIAL_SETTINGS, ...settings });
}

test("keeps everything inside the safe area at every pixel shift", () => {
  checkLayouts(({ left, width, topBar, playerBar }, { size, insets, minuteIndex }) => {
    const shift = getPixelShift(minuteIndex * 60_000, size);

    expect(left + shift.x).toBeGreaterThanOrEqual(insets.left);
    expect(left + width + shift.x).toBeLessThanOrEqual(size.width - insets.right);
    expect(topBar.top + shift.y).toBeGreaterThanOrEqual(insets.top);
    expect(playerBar.top + playerBar.height + shift.y).toBeLessThanOrEqual(
      size.height - insets.bottom,
    );
  });
});

test("never lets the digits, the date and the bars overlap", () => {
  checkLayouts(({ topBar, digits, date, playerBar }) => {
    const bands =
      date.top < digits.top ? [topBar, date, digits, playerBar] : [topBar, digits, date, playerBar];

    bands.slice(1).forEach((band, index) => {
      expect(band.height).toBeGreaterThan(0);
      expect(band.top + EPSILON).toBeGreaterThanOrEqual(bands[index].top + bands[index].height);
    });
  });
});

test("fits the widest time", () => {
  checkLayouts(({ digits, width }, { settings }) => {
    const widthRatio = getTimeWidthRatio(
      getTimeParts("22:58", settings.use24h),
      settings.clockFace,
    );

    expect(digits.height * widthRatio).toBeLessThanOrEqual(width + EPSILON);
  });
});

test.each([
  [50, 0.22],
  [100, 0.43],
  [150, 0.63],
])("at size %i%% makes the digits %f of a phone's height", (clockSizePct, expectedFraction) => {
  const fraction = getPhoneLayout({ clockSizePct }).digits.height / PHONE.height;

  expect(Math.abs(fraction - expectedFraction)).toBeLessThan(0.01);
});

test("keeps growing up to 150% on a screen that limits the size", () => {
  const [smallerHeight, largerHeight] = [140, 150].map(
    (clockSizePct) =>
      getClockLayout({ width: 640, height: 360 }, NO_INSETS, { ...INITIAL_SETTINGS, clockSizePct })
        .digits.height,
  );

  expect(largerHeight).toBeGreaterThan(smallerHeight);
});

test("moves the date by its share of the screen's height where there is room", () => {
  const centeredTop = getPhoneLayout({ clockSizePct: 50 }).date.top;

  expect(getPhoneLayout({ clockSizePct: 50, dateOffsetPct: 10 }).date.top).toBeCloseTo(
    centeredTop + 41.2,
  );
});

test("puts the date above the digits at the lowest offset", () => {
  const { date, digits } = getPhoneLayout({ dateOffsetPct: -40 });

  expect(date.top).toBeLessThan(digits.top);
});
