import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { StyleSheet, Text } from "react-native";

import { DISPLAY_FONT } from "../../../app/digitFonts";
import { localDateTimeAtom, localeTagAtom } from "../../../atoms/deviceAtoms";
import { TimeDigits } from "../../../components/TimeDigits";
import { formatDate } from "../../../core/time/timeFormats";
import { useSetting } from "../../../hooks/useSetting";
import { useClockPalette } from "../hooks/useClockAppearance";
import { useColonBlink } from "../hooks/useColonBlink";

const DATE_LINE_HEIGHT_EM = 1.2;

export function ClockTime({ height }: { height: number }): ReactNode {
  const { time } = useAtomValue(localDateTimeAtom);
  const palette = useClockPalette();
  const use24h = useSetting("use24h");
  const face = useSetting("clockFace");
  const colonOpacity = useColonBlink();

  return (
    <TimeDigits
      time={time}
      use24h={use24h}
      face={face}
      height={height}
      color={palette.digits}
      periodColor={palette.secondary}
      colonOpacity={colonOpacity}
    />
  );
}

export function ClockDate({ height }: { height: number }): ReactNode {
  const { date } = useAtomValue(localDateTimeAtom);
  const localeTag = useAtomValue(localeTagAtom);
  const color = useClockPalette().secondary;

  return (
    <Text
      allowFontScaling={false}
      selectable={false}
      numberOfLines={1}
      style={[styles.date, { color, fontSize: height / DATE_LINE_HEIGHT_EM, lineHeight: height }]}
    >
      {formatDate(date, localeTag, "long")}
    </Text>
  );
}

const styles = StyleSheet.create({
  date: { fontFamily: DISPLAY_FONT, textAlign: "center", includeFontPadding: false },
});
