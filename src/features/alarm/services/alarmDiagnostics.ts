import { atom } from "jotai/vanilla";

import { type AlarmDiagnostics, alarmDiagnosticsAtom } from "../../../atoms/alarmAtoms";
import { catchAndLog } from "../../../core/logging";
import type { Runtime } from "../../../core/Runtime";
import { openSystemSettings } from "../../../services/openSystemSettings";

/** Ordered by how much a failure endangers an alarm. */
export const DIAGNOSTIC_IDS = [
  "notifications",
  "alarmChannel",
  "exactAlarms",
  "doNotDisturb",
  "fullScreenIntent",
  "alarmVolume",
  "batteryOptimization",
  "battery",
] as const;

export type DiagnosticId = (typeof DIAGNOSTIC_IDS)[number];

const MIN_ALARM_VOLUME = 0.25;
const RAISED_ALARM_VOLUME = 0.7;
const LOW_BATTERY_LEVEL = 0.2;

async function readDiagnostics({ adapters }: Runtime): Promise<AlarmDiagnostics> {
  const { deviceStatus, notifier, volumeControl } = adapters;
  const [permissions, batteryOptimized, blockedByDoNotDisturb, alarmVolume, battery] =
    await Promise.all([
      notifier.getPermissionState(),
      deviceStatus.isBatteryOptimized(),
      deviceStatus.isAlarmBlockedByDoNotDisturb(),
      volumeControl.getVolume("alarm"),
      deviceStatus.getBatteryState(),
    ]);
  return { ...permissions, batteryOptimized, blockedByDoNotDisturb, alarmVolume, battery };
}

/** Resolves to whether the diagnostics could be read. */
export async function refreshAlarmDiagnostics(runtime: Runtime): Promise<boolean> {
  const diagnostics = await catchAndLog("readDiagnostics", readDiagnostics(runtime));
  const previousDiagnostics = runtime.store.get(alarmDiagnosticsAtom);
  if (diagnostics && JSON.stringify(diagnostics) !== JSON.stringify(previousDiagnostics)) {
    runtime.store.set(alarmDiagnosticsAtom, diagnostics);
  }
  return diagnostics !== null;
}

export const failedDiagnosticsAtom = atom((get): DiagnosticId[] => {
  const diagnostics = get(alarmDiagnosticsAtom);
  if (!diagnostics) {
    return [];
  }
  const passes: Record<DiagnosticId, boolean> = {
    notifications: diagnostics.notifications,
    alarmChannel: diagnostics.alarmChannel,
    exactAlarms: diagnostics.exactAlarms,
    doNotDisturb: !diagnostics.blockedByDoNotDisturb,
    fullScreenIntent: diagnostics.fullScreenIntent,
    alarmVolume: diagnostics.alarmVolume >= MIN_ALARM_VOLUME,
    batteryOptimization: !diagnostics.batteryOptimized,
    battery: diagnostics.battery.charging,
  };
  return DIAGNOSTIC_IDS.filter((id) => !passes[id]);
});

export const isBatteryLowAtom = atom((get) => {
  const battery = get(alarmDiagnosticsAtom)?.battery;
  return battery !== undefined && !battery.charging && battery.level <= LOW_BATTERY_LEVEL;
});

/** Shows the system's notification prompt if it is still available. */
export async function requestNotificationPermission(runtime: Runtime): Promise<void> {
  await catchAndLog("requestPermission", runtime.adapters.notifier.requestPermission());
  await refreshAlarmDiagnostics(runtime);
}

/** Corrects a failed diagnostic, or opens the system page on which the user can. */
export async function fixDiagnostic(
  runtime: Runtime,
  id: Exclude<DiagnosticId, "battery">,
): Promise<void> {
  if (id === "alarmVolume") {
    await catchAndLog(
      "setVolume",
      runtime.adapters.volumeControl.setVolume("alarm", RAISED_ALARM_VOLUME),
    );
    await refreshAlarmDiagnostics(runtime);
    return;
  }
  if (id === "notifications") {
    await requestNotificationPermission(runtime);
  }
  if (runtime.store.get(failedDiagnosticsAtom).includes(id)) {
    await openSystemSettings(runtime, id);
  }
}
