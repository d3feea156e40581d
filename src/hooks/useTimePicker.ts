import { catchAndLog } from "../core/logging";
import { useRuntime } from "./useRuntime";
import { useSetting } from "./useSetting";

/** Returns a function that opens the system's time picker and reports a changed HH:MM time. */
export function useTimePicker(): (
  initialTime: string,
  onChange: (time: string) => void,
) => Promise<void> {
  const { dateTimePicker } = useRuntime().adapters;
  const use24h = useSetting("use24h");

  return async (initialTime, onChange) => {
    const time = await catchAndLog("pickTime", dateTimePicker.pickTime({ initialTime, use24h }));
    if (time !== null && time !== initialTime) {
      onChange(time);
    }
  };
}
