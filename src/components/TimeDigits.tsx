import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";

import { type ClockFace, FACE_METRICS, PERIOD_METRICS } from "../app/digitFonts";
import { formatTimeOfDay } from "../core/time/timeFormats";
import { getTimeParts } from "../models/TimeOfDay";

interface GlyphStyle {
  /** The height of a digit or a capital letter, which is also the height of the element. */
  height: number;
  color: string;
  face: ClockFace;
}

interface TimeDigitsProps extends Omit<GlyphStyle, "face"> {
  /** HH:MM. */
  time: string;
  use24h: boolean;
  face?: ClockFace;
  periodColor?: string;
  colonOpacity?: SharedValue<number>;
}

const MIN_PERIOD_HEIGHT = 12;

/** Text in a box that spans exactly its cap height, with the baseline on the bottom edge. */
function Glyphs({
  text,
  width,
  height,
  color,
  face,
}: GlyphStyle & { text: string; width: number }): ReactNode {
  const { fontFamily, fontSize, ascent, descent } = FACE_METRICS[face];
  const textStyle = {
    color,
    fontFamily,
    fontSize: height * fontSize,
    lineHeight: height * (ascent + descent),
    top: height * (1 - ascent),
    height: height * (ascent + descent),
  };
  return (
    <View style={{ width, height }}>
      <Text allowFontScaling={false} selectable={false} style={[styles.glyphs, textStyle]}>
        {text}
      </Text>
    </View>
  );
}

function Colon({
  opacity,
  ...glyphStyle
}: GlyphStyle & { opacity?: SharedValue<number> }): ReactNode {
  const { colonWidth, colonRise } = FACE_METRICS[glyphStyle.face];
  const blinkStyle = useAnimatedStyle(() => ({ opacity: opacity?.value ?? 1 }));
  return (
    <Animated.View testID="colon" style={[{ bottom: glyphStyle.height * colonRise }, blinkStyle]}>
      <Glyphs text=":" width={glyphStyle.height * colonWidth} {...glyphStyle} />
    </Animated.View>
  );
}

/** A time of day with tabular digits and a vertically centered colon. */
export function TimeDigits({
  time,
  use24h,
  height,
  color,
  face = "bold",
  periodColor = color,
  colonOpacity,
}: TimeDigitsProps): ReactNode {
  const { t } = useTranslation();
  const { hours, minutes, period } = getTimeParts(time, use24h);
  const glyphStyle = { height, color, face };
  const digitWidth = height * FACE_METRICS[face].digitWidth;
  const periodScale = Math.max(height, MIN_PERIOD_HEIGHT / PERIOD_METRICS.height);

  return (
    <View aria-label={formatTimeOfDay(time, use24h)} style={styles.row}>
      <Glyphs text={hours} width={hours.length * digitWidth} {...glyphStyle} />
      <Colon opacity={colonOpacity} {...glyphStyle} />
      <Glyphs text={minutes} width={minutes.length * digitWidth} {...glyphStyle} />
      {period && (
        <View style={{ marginLeft: periodScale * PERIOD_METRICS.gap }}>
          <Glyphs
            text={t(`common.${period}`)}
            width={periodScale * PERIOD_METRICS.width}
            height={periodScale * PERIOD_METRICS.height}
            color={periodColor}
            face="bold"
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-end" },
  // Wider than its box, so that rounding can never wrap the text.
  glyphs: {
    position: "absolute",
    left: "-25%",
    width: "150%",
    textAlign: "center",
    fontVariant: ["tabular-nums"],
    includeFontPadding: false,
    pointerEvents: "none",
  },
});
