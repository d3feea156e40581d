import type { VNode } from "preact";

import type { AlarmResponse } from "../../../src/models/PortalApi";
import { Button } from "../../components/Button";
import { t } from "../../i18n";
import { cancelNextRing, undoSkip } from "./alarmCommands";

/** The action on the next ring of `alarm`. A one-time alarm is switched off instead of skipped. */
export function SkipButton({ alarm }: { alarm: AlarmResponse }): VNode {
  if (alarm.snoozeUntil !== null) {
    return <Button label={t("alarms.cancelSnooze")} onClick={() => cancelNextRing(alarm.id)} />;
  }
  if (alarm.skipActive) {
    return <Button label={t("alarms.undoSkip")} onClick={() => undoSkip(alarm.id)} />;
  }
  return (
    <Button
      label={t("alarms.skipNext")}
      disabled={!alarm.enabled || alarm.days.length === 0}
      onClick={() => cancelNextRing(alarm.id)}
    />
  );
}
