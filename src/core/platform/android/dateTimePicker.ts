import { type AndroidNativeProps, DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { Temporal } from "temporal-polyfill";

import type { DateTimePicker } from "../adapters/time";
import { timeSource } from "./timeSource";

let openDialogProps: AndroidNativeProps | null = null;

async function openDialog(props: AndroidNativeProps): Promise<Date | null> {
  // The library would update the open dialog and never settle the second request.
  if (openDialogProps !== null) {
    return null;
  }
  openDialogProps = props;
  try {
    return await new Promise<Date | null>((resolve, reject) => {
      DateTimePickerAndroid.open({
        ...props,
        onValueChange: (_event, date) => resolve(date),
        onDismiss: () => resolve(null),
        onError: reject,
      });
    });
  } finally {
    openDialogProps = null;
  }
}

function getLocalNoon(date: string, timeZone: string): Date {
  const noon = Temporal.PlainDate.from(date).toZonedDateTime({ timeZone, plainTime: "12:00" });
  return new Date(noon.epochMilliseconds);
}

export const dateTimePicker: DateTimePicker = {
  async pickTime({ initialTime, use24h }) {
    // UTC has no DST gap that could move the selected time.
    const selection = await openDialog({
      mode: "time",
      value: new Date(`2000-01-01T${initialTime}:00Z`),
      timeZoneName: "UTC",
      is24Hour: use24h,
    });
    return selection?.toISOString().slice(11, 16) ?? null;
  },

  async pickDate({ initialDate, minimumDate }) {
    // Android's calendar reads its minimum in the device's zone, whatever `timeZoneName` is.
    const timeZone = timeSource.getTimeZone();
    const selection = await openDialog({
      mode: "date",
      value: getLocalNoon(initialDate, timeZone),
      minimumDate: getLocalNoon(minimumDate, timeZone),
    });
    if (selection === null) {
      return null;
    }
    const instant = Temporal.Instant.fromEpochMilliseconds(selection.getTime());
    return instant.toZonedDateTimeISO(timeZone).toPlainDate().toString();
  },

  async dismissDialog() {
    if (openDialogProps !== null) {
      await DateTimePickerAndroid.dismiss(openDialogProps.mode);
    }
  },
};
