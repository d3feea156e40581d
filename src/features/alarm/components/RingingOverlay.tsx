import { useAtomValue } from "jotai";
import { type ReactNode, useEffect, useState } from "react";
import { Keyboard } from "react-native";

import { ringingAlarmAtom } from "../../../atoms/alarmAtoms";
import { localDateTimeAtom } from "../../../atoms/deviceAtoms";
import { catchAndLog } from "../../../core/logging";
import { useBackButton } from "../../../hooks/useBackButton";
import { useRuntime } from "../../../hooks/useRuntime";
import type { Alarm } from "../../../models/Alarm";
import { dismissAlarm, DOUBLE_TAP_TIMEOUT_MS, snoozeAlarm } from "../services/alarmCommands";
import { RingingView } from "./RingingView";

function ignoreBackPress(): void {}

function ActiveRing({ alarm }: { alarm: Alarm }): ReactNode {
  const runtime = useRuntime();
  const { time } = useAtomValue(localDateTimeAtom);
  const [answerableAlarmId, setAnswerableAlarmId] = useState(alarm.id);
  useBackButton(true, ignoreBackPress);

  useEffect(
    () =>
      runtime.adapters.timeSource.setTimer(
        () => setAnswerableAlarmId(alarm.id),
        DOUBLE_TAP_TIMEOUT_MS,
      ),
    [alarm.id, runtime],
  );

  useEffect(() => {
    // Both are windows of their own, which would cover the overlay.
    Keyboard.dismiss();
    catchAndLog("dismissDialog", runtime.adapters.dateTimePicker.dismissDialog());
  }, [runtime]);

  return (
    <RingingView
      alarm={alarm}
      time={time}
      disabled={alarm.id !== answerableAlarmId}
      onSnooze={() => snoozeAlarm(runtime)}
      onDismiss={() => dismissAlarm(runtime)}
    />
  );
}

/** Covers the whole app while an alarm rings. */
export function RingingOverlay(): ReactNode {
  const alarm = useAtomValue(ringingAlarmAtom);
  return alarm && <ActiveRing alarm={alarm} />;
}
