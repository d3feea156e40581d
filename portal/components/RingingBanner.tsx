import { mdiAlarm, mdiAlarmOff, mdiAlarmSnooze } from "@mdi/js";
import type { VNode } from "preact";

import { useStatus } from "../hooks/useStatus";
import { t } from "../i18n";
import { runRingAction } from "../state/statusCommands";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { TimeDigits } from "./TimeDigits";

/** Snooze and Dismiss in the alarm's own colors. Renders nothing unless an alarm rings. */
export function RingingBanner(): VNode | null {
  const { ringingAlarm } = useStatus();
  if (!ringingAlarm) {
    return null;
  }
  const { time, label, snoozeMin, overlayBg, overlayFg } = ringingAlarm;
  return (
    <section
      class="ringing"
      aria-label={t("ringing.title")}
      style={{ "--primary": overlayFg, "--on-primary": overlayBg }}
    >
      <p class="ringing-summary" role="alert">
        <Icon path={mdiAlarm} />
        <span class="ringing-label">{label || t("ringing.title")}</span>
        <TimeDigits time={time} />
      </p>
      <div class="ringing-actions">
        <Button
          variant="filled"
          icon={mdiAlarmSnooze}
          label={t("ringing.snoozeFor", { count: snoozeMin })}
          onClick={() => runRingAction("snooze")}
        />
        <Button
          variant="outlined"
          icon={mdiAlarmOff}
          label={t("ringing.dismiss")}
          onClick={() => runRingAction("dismiss")}
        />
      </div>
    </section>
  );
}
