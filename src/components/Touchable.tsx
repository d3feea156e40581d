import type { ReactNode } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";

import { PRESSED_ALPHA, useColors } from "../app/theme";

interface TouchableProps extends Omit<PressableProps, "children" | "style"> {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** The #RRGGBB color of the content, which the pressed state uses too. */
  contentColor?: string;
}

/** A pressable with Material's pressed state layer. Its role defaults to "button". */
export function Touchable({ children, style, contentColor, ...props }: TouchableProps): ReactNode {
  const colors = useColors();
  const stateLayerColor = (contentColor ?? colors.onSurface) + PRESSED_ALPHA;

  return (
    <Pressable role="button" style={[styles.container, style]} {...props}>
      {({ pressed }) => (
        <>
          {children}
          {pressed && <View style={[styles.stateLayer, { backgroundColor: stateLayerColor }]} />}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: "hidden" },
  stateLayer: { ...StyleSheet.absoluteFill, pointerEvents: "none" },
});
