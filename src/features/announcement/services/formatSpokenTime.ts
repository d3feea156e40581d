import { t } from "../../../core/i18n";
import { getTimeParts, parseTimeOfDay } from "../../../models/TimeOfDay";

/** Spells out an integer from 0 to 59. */
function spellNumber(value: number): string {
  const units = t("announcement.spoken.units", { returnObjects: true });
  if (value < units.length) {
    return units[value];
  }
  const tens = t("announcement.spoken.tens", { returnObjects: true })[Math.floor(value / 10)];
  return value % 10 === 0 ? tens : `${tens}-${units[value % 10]}`;
}

/** Spells out a two-digit field, such as "oh five" for 05. */
function spellTwoDigits(value: number): string {
  const words = spellNumber(value);
  return value > 0 && value < 10 ? t("announcement.spoken.leadingZero", { words }) : words;
}

/** Returns a sentence for the HH:MM `time` with no digit or colon, which engines read differently. */
export function formatSpokenTime(time: string, use24h: boolean): string {
  const { hour, minute } = parseTimeOfDay(time);
  const { hours, period } = getTimeParts(time, use24h);
  if (time === "00:00") {
    return t("announcement.spoken.midnight");
  }
  if (time === "12:00") {
    return t("announcement.spoken.noon");
  }
  if (period) {
    const words = { hour: spellNumber(Number(hours)), period: t(`common.${period}`) };
    return minute === 0
      ? t("announcement.spoken.fullHour12", words)
      : t("announcement.spoken.time12", { ...words, minute: spellTwoDigits(minute) });
  }
  if (hour === 0) {
    return t("announcement.spoken.pastMidnight", { count: minute, minute: spellNumber(minute) });
  }
  return minute === 0
    ? t("announcement.spoken.fullHour24", { hour: spellTwoDigits(hour) })
    : t("announcement.spoken.time24", {
        hour: spellTwoDigits(hour),
        minute: spellTwoDigits(minute),
      });
}
