import { FlashList } from "@shopify/flash-list";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { FAB, Text } from "react-native-paper";

import { SPACE } from "../../../app/spacing";
import { useColors } from "../../../app/theme";
import { alarmFailureAtom, alarmListAtom } from "../../../atoms/alarmAtoms";
import { IconAction } from "../../../components/IconAction";
import { Notice } from "../../../components/Notice";
import { Screen } from "../../../components/Screen";
import { ScrollPane } from "../../../components/ScrollPane";
import { ErrorState, StateMessage } from "../../../components/StateMessage";
import { useIsTwoPane } from "../../../hooks/useIsTwoPane";
import { useRuntime } from "../../../hooks/useRuntime";
import { MAX_ALARM_COUNT } from "../../../models/Alarm";
import type { ScreenProps } from "../../../navigation/types";
import { showToast } from "../../../services/toasts";
import { AlarmListItem } from "../components/AlarmListItem";
import { useAlarmNotices } from "../hooks/useAlarmNotices";
import { useInstantFormats } from "../hooks/useInstantFormats";
import { failedDiagnosticsAtom } from "../services/alarmDiagnostics";
import { nextOccurrenceAtom } from "../services/pendingOccurrences";
import { reconcileAlarms } from "../services/reconcileAlarms";

const FAB_SIZE = 56;
const FAB_CLEARANCE = FAB_SIZE + SPACE.lg;
const CELL_PADDING = SPACE.md / 2;

function NextAlarmText(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const occurrence = useAtomValue(nextOccurrenceAtom);
  const { formatTimeUntil } = useInstantFormats();
  return (
    occurrence && (
      <Text variant="bodyMedium" style={[styles.nextAlarm, { color: colors.onSurfaceVariant }]}>
        {t("alarm.nextIn", { duration: formatTimeUntil(occurrence.atMs) })}
      </Text>
    )
  );
}

function NoticeList(): ReactNode {
  const notices = useAlarmNotices({ warnsWithoutAlarms: true });
  return (
    <View style={styles.notices}>
      {notices.map((notice) => (
        <Notice key={notice.message} {...notice} />
      ))}
    </View>
  );
}

export function AlarmsScreen({ navigation }: ScreenProps<"Alarms">): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const isTwoPane = useIsTwoPane();
  const alarms = useAtomValue(alarmListAtom);
  const hasReadFailed = useAtomValue(alarmFailureAtom) === "read";
  const hasFailedDiagnostics = useAtomValue(failedDiagnosticsAtom).length > 0;

  function addAlarm(): void {
    if (alarms.length >= MAX_ALARM_COUNT) {
      showToast(runtime, t("alarm.limitReached", { count: MAX_ALARM_COUNT }));
    } else {
      navigation.navigate("AlarmEdit", {});
    }
  }

  if (hasReadFailed) {
    return (
      <Screen title={t("alarm.listTitle")}>
        <ScrollPane>
          <ErrorState
            title={t("alarm.notices.readFailed")}
            description={t("alarm.readFailedDescription")}
            onRetry={() => reconcileAlarms(runtime)}
          />
        </ScrollPane>
      </Screen>
    );
  }

  const actions = (
    <>
      {isTwoPane && <NextAlarmText />}
      <IconAction
        icon={hasFailedDiagnostics ? "shield-alert-outline" : "shield-check-outline"}
        label={t("diagnostics.title")}
        onPress={() => navigation.navigate("AlarmDiagnostics")}
      />
    </>
  );

  return (
    <Screen title={t("alarm.listTitle")} actions={actions} toastInsets={{ right: FAB_CLEARANCE }}>
      <View style={styles.content}>
        {alarms.length === 0 ? (
          <ScrollPane>
            <NoticeList />
            <StateMessage
              icon="alarm-plus"
              title={t("alarm.empty")}
              description={t("alarm.emptyDescription")}
            />
          </ScrollPane>
        ) : (
          <FlashList
            data={alarms}
            numColumns={isTwoPane ? 2 : 1}
            keyExtractor={({ id }) => id}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.list}
            ListHeaderComponent={
              <>
                <NoticeList />
                {!isTwoPane && <NextAlarmText />}
              </>
            }
            renderItem={({ item }) => (
              <View style={styles.cell}>
                {/* The key keeps a recycled cell from inheriting the swipe of a deleted alarm. */}
                <AlarmListItem key={item.id} alarm={item} />
              </View>
            )}
          />
        )}
      </View>
      <FAB icon="plus" accessibilityLabel={t("alarm.add")} onPress={addAlarm} style={styles.fab} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingHorizontal: SPACE.lg - CELL_PADDING },
  list: { paddingBottom: FAB_CLEARANCE + SPACE.sm },
  cell: { flexGrow: 1, padding: CELL_PADDING },
  notices: { paddingHorizontal: CELL_PADDING },
  nextAlarm: { paddingHorizontal: SPACE.sm, paddingVertical: SPACE.xs },
  fab: { position: "absolute", right: SPACE.lg, bottom: SPACE.lg },
});
