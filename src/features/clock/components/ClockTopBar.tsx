import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { SPACE, TOUCH_TARGET_SIZE } from "../../../app/spacing";
import { isDimmedAtom } from "../../../atoms/displayAtoms";
import { sleepTimerAtom } from "../../../atoms/playerAtoms";
import { Icon, type IconName } from "../../../components/Icon";
import { Notice } from "../../../components/Notice";
import { NextAlarmChip } from "../../alarm/components/NextAlarmChip";
import { useAlarmNotices } from "../../alarm/hooks/useAlarmNotices";
import { useInstantFormats } from "../../alarm/hooks/useInstantFormats";
import { nextOccurrenceAtom } from "../../alarm/services/pendingOccurrences";
import { useLoginBlockedNotice } from "../../remote/hooks/useLoginBlockedNotice";
import { useClockPalette } from "../hooks/useClockAppearance";
import type { ClockLayout } from "../services/getClockLayout";
import { ClockIcons } from "./ClockIcons";

/** A narrower single row has no room for the whole alarm chip beside the sleep timer. */
const WIDE_BAR_MIN_WIDTH = 720;

function DimmedLabel({ icon, text }: { icon: IconName; text: string }): ReactNode {
  const color = useClockPalette().secondary;
  return (
    <View style={styles.dimmedLabel}>
      <Icon name={icon} size={18} color={color} />
      <Text variant="labelLarge" numberOfLines={2} style={[styles.shrink, { color }]}>
        {text}
      </Text>
    </View>
  );
}

/** The next alarm, the most urgent warning and the icons. */
export function ClockTopBar({ layout: { isStacked, width } }: { layout: ClockLayout }): ReactNode {
  const isDimmed = useAtomValue(isDimmedAtom);
  const occurrence = useAtomValue(nextOccurrenceAtom);
  const { formatTime } = useInstantFormats();
  const [alarmNotice] = useAlarmNotices({ warnsWithoutAlarms: false });
  const loginNotice = useLoginBlockedNotice();
  const notice = alarmNotice ?? loginNotice;
  const hasSleepTimer = useAtomValue(sleepTimerAtom) !== null;
  const isChipCompact =
    !isStacked && (notice !== null || (hasSleepTimer && width < WIDE_BAR_MIN_WIDTH));
  const statusStyle = isStacked ? styles.statusColumn : styles.statusRow;

  if (isDimmed) {
    return (
      <View style={statusStyle}>
        {occurrence && <DimmedLabel icon="alarm" text={formatTime(occurrence.atMs)} />}
        {alarmNotice && <DimmedLabel icon={alarmNotice.icon} text={alarmNotice.message} />}
      </View>
    );
  }
  return (
    <View style={isStacked ? styles.stackedBar : styles.bar}>
      <View style={statusStyle}>
        {occurrence && <NextAlarmChip occurrence={occurrence} isCompact={isChipCompact} />}
        {notice && <Notice {...notice} />}
      </View>
      <ClockIcons />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", justifyContent: "space-between", gap: SPACE.sm },
  stackedBar: { flexDirection: "column-reverse" },
  statusRow: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: SPACE.sm },
  statusColumn: { alignItems: "flex-start" },
  dimmedLabel: {
    flexShrink: 1,
    height: TOUCH_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
  },
  shrink: { flexShrink: 1 },
});
