import type { VNode } from "preact";

import { SLEEP_TIMER_DURATIONS_MIN } from "../../../src/models/PlayQueue";
import type { SleepTimerRequest } from "../../api/endpoints";
import { Button } from "../../components/Button";
import { Dialog } from "../../components/Dialog";
import { useStatus } from "../../hooks/useStatus";
import { t } from "../../i18n";
import { formatMinutes } from "../../i18n/formats";
import { setSleepTimer } from "../../state/statusCommands";

export function SleepTimerDialog({ onClose }: { onClose(): void }): VNode {
  const { sleepTimer } = useStatus();

  function selectTimer(request: SleepTimerRequest): void {
    setSleepTimer(request);
    onClose();
  }

  return (
    <Dialog
      title={t("sleepTimer.title")}
      description={t("sleepTimer.description")}
      closeLabel={t("common.close")}
      confirmLabel={sleepTimer ? t("sleepTimer.turnOff") : undefined}
      onConfirm={() => selectTimer({ durationMin: null })}
      onClose={onClose}
    >
      <div class="sleep-timer-options">
        {SLEEP_TIMER_DURATIONS_MIN.map((durationMin) => (
          <Button
            key={durationMin}
            variant="tonal"
            label={formatMinutes(durationMin)}
            onClick={() => selectTimer({ durationMin })}
          />
        ))}
        <Button
          variant="tonal"
          label={t("sleepTimer.trackEnd")}
          onClick={() => selectTimer({ untilTrackEnd: true })}
        />
      </div>
    </Dialog>
  );
}
