import { DARK_THEME, LIGHT_THEME } from "../../src/app/theme";
import { getContrastRatio } from "../../src/models/Color";

const SURFACES = ["background", "card", "raised"];
const TEXT_COLORS = ["onSurface", "onSurfaceVariant", "inactiveText", "primary", "error"];

const COLOR_PAIRS = [
  ...SURFACES.flatMap((surface) => TEXT_COLORS.map((textColor) => [textColor, surface])),
  ["onPrimary", "primary"],
  ["onPrimaryContainer", "primaryContainer"],
  ["onSecondaryContainer", "secondaryContainer"],
  ["onSurface", "selection"],
  ["onErrorContainer", "errorContainer"],
  ["error", "errorContainer"],
  ["inverseOnSurface", "inverseSurface"],
  ["inversePrimary", "inverseSurface"],
];

describe.each([
  ["dark", DARK_THEME],
  ["light", LIGHT_THEME],
])("the %s theme", (_name, { colors }) => {
  test.each(COLOR_PAIRS)("has a contrast of 4.5 for %s on %s", (textColor, surface) => {
    expect(getContrastRatio(colors[textColor], colors[surface])).toBeGreaterThanOrEqual(4.5);
  });
});
