import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withRepeat,
  withSequence,
  withTiming,
} from "react-native-reanimated";

import { MOTION_DURATION_MS } from "../../../app/spacing";

interface MarqueeProps {
  children: ReactNode;
  /** The animation runs only while this is true. */
  isVisible: boolean;
}

const SCROLL_MS_PER_DP = 28;
const PAUSE_MS = 2000;

/** Wide enough that the content takes its natural width. */
const TRACK_WIDTH = 10_000;

/** Scrolls one line of content to its end and back, if it overflows. */
export function Marquee({ children, isVisible }: MarqueeProps): ReactNode {
  const [viewportWidth, setViewportWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const isMotionReduced = useReducedMotion();
  const offset = useSharedValue(0);
  const overflow = contentWidth - viewportWidth;
  const shouldScroll = isVisible && !isMotionReduced && viewportWidth > 0 && overflow > 0;

  useEffect(() => {
    if (!shouldScroll) {
      return undefined;
    }
    const scrollToEnd = withTiming(-overflow, {
      duration: overflow * SCROLL_MS_PER_DP,
      easing: Easing.linear,
    });
    const returnToStart = withTiming(0, { duration: MOTION_DURATION_MS });
    offset.set(
      withRepeat(
        withSequence(withDelay(PAUSE_MS, scrollToEnd), withDelay(PAUSE_MS, returnToStart)),
        -1,
      ),
    );
    return () => offset.set(0);
  }, [offset, overflow, shouldScroll]);

  const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.value }] }));

  return (
    <View
      testID="marquee"
      style={styles.viewport}
      onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
    >
      <View style={styles.track}>
        <Animated.View
          testID="marquee-content"
          style={scrollStyle}
          onLayout={({ nativeEvent }) => setContentWidth(nativeEvent.layout.width)}
        >
          {children}
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: "hidden" },
  track: { width: TRACK_WIDTH, alignItems: "flex-start" },
});
