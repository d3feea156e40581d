import { getPixelShift } from "../../../../src/features/clock/services/getPixelShift";
import { parseInstant } from "../../../support/time";

const SCREEN = { width: 900, height: 400 };

const shiftsOfOneDay = Array.from({ length: 1440 }, (_, minute) =>
  getPixelShift(parseInstant("00:00") + minute * 60_000, SCREEN),
);

describe.each([
  ["x", 18],
  ["y", 8],
])("on the %s axis", (axis, limit) => {
  const offsets = shiftsOfOneDay.map((shift) => shift[axis]);

  test("covers 2% of the screen in each direction and no more", () => {
    expect(Math.max(...offsets.map(Math.abs))).toBeLessThanOrEqual(limit);
    expect(Math.max(...offsets) - Math.min(...offsets)).toBeCloseTo(2 * limit, 0);
  });

  test("moves by more than 3 dp every minute", () => {
    const distances = offsets.slice(1).map((offset, index) => Math.abs(offset - offsets[index]));

    expect(Math.min(...distances)).toBeGreaterThan(3);
  });
});
