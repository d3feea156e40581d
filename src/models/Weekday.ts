export type RepeatPattern = "once" | "everyDay" | "weekdays" | "weekends" | "custom";

/** Returns the seven weekdays (0 for Sunday) in display order. */
export function listWeekdays(firstWeekday: number): number[] {
  return Array.from({ length: 7 }, (_, index) => (firstWeekday + index) % 7);
}

/** `days` is ascending, as in `Alarm.days`. */
export function getRepeatPattern(days: number[]): RepeatPattern {
  switch (days.join("")) {
    case "":
      return "once";
    case "0123456":
      return "everyDay";
    case "12345":
      return "weekdays";
    case "06":
      return "weekends";
    default:
      return "custom";
  }
}

/** Adds `weekday` to `days` or removes it. The result is ascending. */
export function toggleWeekday(days: number[], weekday: number): number[] {
  return listWeekdays(0).filter((day) => (day === weekday) !== days.includes(day));
}
