import { useAtomValue } from "jotai";

import { minuteStartMsAtom, timeZoneAtom } from "../../../atoms/deviceAtoms";
import type { AlarmFields } from "../../../models/Alarm";
import { getActiveSkip } from "../services/getNextOccurrence";

export function useActiveSkip(fields: AlarmFields): ReturnType<typeof getActiveSkip> {
  return getActiveSkip(fields, useAtomValue(minuteStartMsAtom), useAtomValue(timeZoneAtom));
}
