import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { minuteStartMsAtom } from "../../../atoms/deviceAtoms";
import { useSetting } from "../../../hooks/useSetting";
import type { ClockLayout } from "../services/getClockLayout";
import { getPixelShift, type Size } from "../services/getPixelShift";

interface PixelShiftLayerProps {
  screen: Size;
  layout: ClockLayout;
  children: ReactNode;
}

/** Moves `children` every minute without rendering them again. */
export function PixelShiftLayer({
  screen,
  layout: { left, width },
  children,
}: PixelShiftLayerProps): ReactNode {
  const minuteStartMs = useAtomValue(minuteStartMsAtom);
  const { x, y } = useSetting("pixelShift") ? getPixelShift(minuteStartMs, screen) : { x: 0, y: 0 };
  const transform = [{ translateX: x }, { translateY: y }];

  return (
    <View testID="clock-content" style={[styles.layer, { left, width, transform }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", height: "100%" },
});
