import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

import { brightnessRampProgressAtom } from "../../../atoms/displayAtoms";

/** A warm background that fades in over a brightness ramp. */
export function BrightnessRampGlow(): ReactNode {
  const progress = useAtomValue(brightnessRampProgressAtom);
  if (progress === null) {
    return null;
  }

  return (
    <View testID="brightness-ramp" style={[StyleSheet.absoluteFill, { opacity: progress }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="glow" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor="#3B1440" />
            <Stop offset="0.45" stopColor="#8E2F2A" />
            <Stop offset="0.8" stopColor="#B8501A" />
            <Stop offset="1" stopColor="#E08A2E" />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#glow)" />
      </Svg>
    </View>
  );
}
