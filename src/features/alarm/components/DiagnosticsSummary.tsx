import { useAtomValue } from "jotai";
import { type ReactNode, useCallback } from "react";
import { useTranslation } from "react-i18next";

import { alarmFailureAtom } from "../../../atoms/alarmAtoms";
import type { ActionButtonProps } from "../../../components/ActionButton";
import { ErrorState, LoadingState, StateMessage } from "../../../components/StateMessage";
import { useAsyncValue } from "../../../hooks/useAsyncValue";
import { useRuntime } from "../../../hooks/useRuntime";
import { TEST_ALARM_ID } from "../../../models/AlarmState";
import { useInstantFormats } from "../hooks/useInstantFormats";
import { deleteAlarm, scheduleTestAlarm, TEST_ALARM_DELAY_SEC } from "../services/alarmCommands";
import { failedDiagnosticsAtom, refreshAlarmDiagnostics } from "../services/alarmDiagnostics";
import { pendingOccurrencesAtom } from "../services/pendingOccurrences";

/** The overall result and the test alarm. It refreshes the diagnostics when it mounts. */
export function DiagnosticsSummary(): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { formatTime } = useInstantFormats();
  const failedIds = useAtomValue(failedDiagnosticsAtom);
  const occurrences = useAtomValue(pendingOccurrencesAtom);
  const hasReadFailed = useAtomValue(alarmFailureAtom) === "read";
  const [refresh, retry] = useAsyncValue(
    useCallback(() => refreshAlarmDiagnostics(runtime), [runtime]),
  );

  if (refresh.status === "loading") {
    return <LoadingState />;
  }
  if (refresh.status === "error" || !refresh.value) {
    return <ErrorState title={t("diagnostics.loadFailed")} onRetry={retry} />;
  }

  const hasFailures = failedIds.length > 0;
  const isTestPending = occurrences.some(({ alarm }) => alarm.id === TEST_ALARM_ID);
  const testAction: ActionButtonProps = isTestPending
    ? { label: t("diagnostics.cancelTest"), onPress: () => deleteAlarm(runtime, TEST_ALARM_ID) }
    : {
        label: t("diagnostics.ringTest"),
        icon: "alarm-check",
        onPress: () => scheduleTestAlarm(runtime),
      };

  function describeResult(): string {
    if (isTestPending) {
      return t("diagnostics.testPending", { count: TEST_ALARM_DELAY_SEC });
    }
    const alarm =
      occurrences.length > 0
        ? t("diagnostics.nextAlarm", { time: formatTime(occurrences[0].atMs) })
        : t("diagnostics.anyAlarm");
    return hasFailures
      ? t(`diagnostics.${failedIds[0]}.consequence`, { alarm })
      : t("diagnostics.allSetDescription", { alarm });
  }

  return (
    <StateMessage
      icon={hasFailures ? "shield-alert-outline" : "shield-check-outline"}
      tone={hasFailures ? "error" : "success"}
      title={t("diagnostics.failureCount", { count: failedIds.length })}
      description={describeResult()}
      actions={[{ mode: "contained-tonal", disabled: hasReadFailed, ...testAction }]}
    />
  );
}
