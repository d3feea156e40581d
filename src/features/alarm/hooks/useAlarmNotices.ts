import { useNavigation } from "@react-navigation/native";
import { atom, useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { alarmFailureAtom, alarmStateAtom } from "../../../atoms/alarmAtoms";
import { timeZoneAtom } from "../../../atoms/deviceAtoms";
import type { NoticeContent } from "../../../components/Notice";
import { useRuntime } from "../../../hooks/useRuntime";
import { useSetting } from "../../../hooks/useSetting";
import { clearInvalidEntries, clearMissedOccurrences } from "../services/alarmCommands";
import {
  failedDiagnosticsAtom,
  fixDiagnostic,
  isBatteryLowAtom,
} from "../services/alarmDiagnostics";
import { describeMissedOccurrence } from "../services/alarmNotifications";
import { reconcileAlarms } from "../services/reconcileAlarms";

const BLOCKING_DIAGNOSTIC_IDS = [
  "notifications",
  "alarmChannel",
  "exactAlarms",
  "doNotDisturb",
] as const;

const blockingDiagnosticAtom = atom((get) =>
  BLOCKING_DIAGNOSTIC_IDS.find((id) => get(failedDiagnosticsAtom).includes(id)),
);

/**
 * Returns the alarm warnings, most urgent first. `warnsWithoutAlarms` includes a missing permission
 * even if there is no alarm, and so nothing has asked for it yet.
 */
export function useAlarmNotices({
  warnsWithoutAlarms,
}: {
  warnsWithoutAlarms: boolean;
}): NoticeContent[] {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useNavigation();
  const { alarms, missedOccurrences, invalidEntries } = useAtomValue(alarmStateAtom);
  const failure = useAtomValue(alarmFailureAtom);
  const blockingDiagnostic = useAtomValue(blockingDiagnosticAtom);
  const isBatteryLow = useAtomValue(isBatteryLowAtom);
  const timeZone = useAtomValue(timeZoneAtom);
  const use24h = useSetting("use24h");
  const latestMiss = missedOccurrences.at(-1);
  const notices: NoticeContent[] = [];

  if (latestMiss) {
    notices.push({
      icon: "alarm-off",
      message: t("alarm.notices.missed", {
        count: missedOccurrences.length,
        alarm: describeMissedOccurrence(latestMiss, timeZone, use24h),
      }),
      actionLabel: t("common.ok"),
      onPress: () => clearMissedOccurrences(runtime),
    });
  }
  if (invalidEntries.length > 0) {
    notices.push({
      icon: "alert-outline",
      message: t("alarm.notices.invalid", { count: invalidEntries.length }),
      actionLabel: t("common.ok"),
      onPress: () => clearInvalidEntries(runtime),
    });
  }
  if (blockingDiagnostic && (warnsWithoutAlarms || alarms.length > 0)) {
    notices.push({
      icon: "alert-outline",
      message: t(`alarm.notices.${blockingDiagnostic}`),
      actionLabel: t("common.fix"),
      onPress: () => fixDiagnostic(runtime, blockingDiagnostic),
    });
  }
  if (failure) {
    notices.push({
      icon: "alert-outline",
      message: t(`alarm.notices.${failure}Failed`),
      actionLabel: t("common.retry"),
      onPress: () => reconcileAlarms(runtime),
    });
  }
  if (isBatteryLow && alarms.some(({ enabled }) => enabled)) {
    notices.push({
      icon: "battery-alert-variant-outline",
      message: t("alarm.notices.batteryLow"),
      actionLabel: t("common.details"),
      onPress: () => navigation.navigate("AlarmDiagnostics"),
    });
  }
  return notices;
}
