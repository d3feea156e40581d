import * as v from "valibot";

import { ALARM_RANGES, type AlarmFields } from "./Alarm";
import {
  booleanSchema,
  createEnumSchema,
  createIntegerSchema,
  createNumberSchema,
  createPatternSchema,
  hexColorSchema,
  timeOfDaySchema,
  uriSchema,
} from "./fieldSchemas";

export const SETTING_RANGES = {
  clockSizePct: { min: 50, max: 150 },
  dateOffsetPct: { min: -40, max: 40 },
  dimTimeoutSec: { min: 5, max: 120 },
  extraDimPct: { min: 0, max: 60 },
  nightDimLevel: { min: 1, max: 100 },
  morningBrightLevel: { min: 1, max: 100 },
  volume: { min: 0, max: 1 },
  brightness: { min: 0.01, max: 1 },
  defaultSnoozeMin: ALARM_RANGES.snoozeMin,
} as const;

export const SETTING_OPTIONS = {
  clockFace: ["bold", "thin", "segment"],
  nightColor: ["off", "red", "amber"],
  voice: ["female", "male"],
  /** In the order that the mode button cycles through. */
  playbackMode: ["off", "shuffle", "repeatOne", "repeatAll"],
  theme: ["dark", "light", "system"],
} as const;

export const PIN_LENGTH = 4;

export const settingsSchema = v.strictObject(
  {
    use24h: booleanSchema,
    clockSizePct: createIntegerSchema(SETTING_RANGES.clockSizePct),
    dateOffsetPct: createIntegerSchema(SETTING_RANGES.dateOffsetPct),
    pixelShift: booleanSchema,
    clockFace: createEnumSchema(SETTING_OPTIONS.clockFace),
    digitColor: hexColorSchema,

    dimEnabled: booleanSchema,
    dimTimeoutSec: createIntegerSchema(SETTING_RANGES.dimTimeoutSec),
    nightColor: createEnumSchema(SETTING_OPTIONS.nightColor),
    extraDimPct: createIntegerSchema(SETTING_RANGES.extraDimPct),

    announceEnabled: booleanSchema,
    voice: createEnumSchema(SETTING_OPTIONS.voice),
    announceStart: timeOfDaySchema,
    announceEnd: timeOfDaySchema,
    muteAnnounceWhilePlaying: booleanSchema,

    nightDimTime: v.nullable(timeOfDaySchema),
    nightDimLevel: createIntegerSchema(SETTING_RANGES.nightDimLevel),
    morningBrightTime: v.nullable(timeOfDaySchema),
    morningBrightLevel: createIntegerSchema(SETTING_RANGES.morningBrightLevel),
    musicStopTime: v.nullable(timeOfDaySchema),

    remoteEnabled: booleanSchema,
    remotePin: createPatternSchema(
      new RegExp(`^\\d{${PIN_LENGTH}}$`),
      `must be a string of ${PIN_LENGTH} digits`,
    ),

    playbackMode: createEnumSchema(SETTING_OPTIONS.playbackMode),
    volume: createNumberSchema(SETTING_RANGES.volume),
    brightness: createNumberSchema(SETTING_RANGES.brightness),

    defaultSnoozeMin: createIntegerSchema(SETTING_RANGES.defaultSnoozeMin),
    defaultSoundUri: v.nullable(uriSchema),
    defaultFullVolume: booleanSchema,
    defaultVibrate: booleanSchema,
    defaultOverlayBg: hexColorSchema,
    defaultOverlayFg: hexColorSchema,
    holdToDismiss: booleanSchema,

    theme: createEnumSchema(SETTING_OPTIONS.theme),
  },
  "must be an object",
);

export const settingsPatchSchema = v.partial(settingsSchema);

export type Settings = v.InferOutput<typeof settingsSchema>;
export type PlaybackMode = Settings["playbackMode"];

/** The names of the settings whose value has type `Value`. */
export type SettingKeyOf<Value> = {
  [Key in keyof Settings]: Settings[Key] extends Value ? Key : never;
}[keyof Settings];

/** A fresh install replaces `use24h`, `volume` and `brightness` from the device and draws a PIN. */
export const INITIAL_SETTINGS: Settings = {
  use24h: true,
  clockSizePct: 100,
  dateOffsetPct: 0,
  pixelShift: true,
  clockFace: "bold",
  digitColor: "#F2F0FA",
  dimEnabled: true,
  dimTimeoutSec: 60,
  nightColor: "off",
  extraDimPct: 0,
  announceEnabled: false,
  voice: "female",
  announceStart: "08:00",
  announceEnd: "22:00",
  muteAnnounceWhilePlaying: true,
  nightDimTime: null,
  nightDimLevel: 10,
  morningBrightTime: null,
  morningBrightLevel: 70,
  musicStopTime: null,
  remoteEnabled: false,
  remotePin: "",
  playbackMode: "off",
  volume: 0.5,
  brightness: 0.5,
  defaultSnoozeMin: 9,
  defaultSoundUri: null,
  defaultFullVolume: false,
  defaultVibrate: true,
  defaultOverlayBg: "#22237C",
  defaultOverlayFg: "#E1E0FF",
  holdToDismiss: false,
  theme: "dark",
};

export function getNextPlaybackMode(mode: PlaybackMode): PlaybackMode {
  const modes = SETTING_OPTIONS.playbackMode;
  return modes[(modes.indexOf(mode) + 1) % modes.length];
}

/** The time that a schedule starts with when it is switched on. */
export const INITIAL_SCHEDULE_TIMES = {
  nightDimTime: "22:30",
  morningBrightTime: "07:00",
  musicStopTime: "23:00",
} as const;

/** Returns the fields that a new alarm at `time` starts with. */
export function createAlarmFields(
  settings: Omit<Settings, "remotePin">,
  time: string,
): AlarmFields {
  return {
    time,
    days: [],
    label: "",
    enabled: true,
    snoozeMin: settings.defaultSnoozeMin,
    soundUri: settings.defaultSoundUri,
    fullVolume: settings.defaultFullVolume,
    vibrate: settings.defaultVibrate,
    overlayBg: settings.defaultOverlayBg,
    overlayFg: settings.defaultOverlayFg,
    brightnessRampDurationMin: null,
    skipNextDate: null,
  };
}

export function omitPin({
  remotePin: _remotePin,
  ...settings
}: Settings): Omit<Settings, "remotePin"> {
  return settings;
}
