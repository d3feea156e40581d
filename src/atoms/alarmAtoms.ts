import { atom } from "jotai/vanilla";

import type { PermissionState } from "../core/platform/adapters/alarm";
import type { BatteryState } from "../core/platform/adapters/system";
import { compareStrings } from "../core/sorting";
import { EMPTY_ALARM_STATE, isSounding, TEST_ALARM_ID } from "../models/AlarmState";

export interface AlarmDiagnostics extends PermissionState {
  batteryOptimized: boolean;
  blockedByDoNotDisturb: boolean;
  alarmVolume: number;
  battery: BatteryState;
}

export const alarmStateAtom = atom(EMPTY_ALARM_STATE);

/** The user's alarms, ordered by time of day. */
export const alarmListAtom = atom((get) =>
  get(alarmStateAtom)
    .alarms.filter(({ id }) => id !== TEST_ALARM_ID)
    .sort((first, second) => compareStrings(first.time, second.time)),
);

export const ringingAlarmAtom = atom((get) => get(alarmStateAtom).alarms.find(isSounding) ?? null);

export const isRingingAtom = atom((get) => get(ringingAlarmAtom) !== null);

/** The step at which the last `reconcileAlarms` call failed. */
export const alarmFailureAtom = atom<"read" | "scheduling" | null>(null);

/** Null until the first successful `refreshAlarmDiagnostics` call. */
export const alarmDiagnosticsAtom = atom<AlarmDiagnostics | null>(null);
