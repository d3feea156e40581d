import type { ReactNode } from "react";
import Svg, { Path, Rect } from "react-native-svg";

import { DARK_THEME } from "../../../app/theme";

const { primary, onPrimary, tertiary } = DARK_THEME.colors;

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 72 72"
      fill="none"
      strokeWidth={4}
      strokeLinecap="round"
    >
      <Rect width={72} height={72} rx={20} fill={onPrimary} />
      <Path d="M13.5 46.5a22.5 22.5 0 0 1 45 0z" fill={primary} />
      <Path d="M36 31v15.5L46.5 39" stroke={onPrimary} strokeLinejoin="round" />
      <Path d="M21 54h30" stroke={tertiary} />
    </Svg>
  );
}
