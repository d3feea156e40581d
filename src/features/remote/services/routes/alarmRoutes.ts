import * as v from "valibot";

import { isRingingAtom } from "../../../../atoms/alarmAtoms";
import {
  createJsonResponse,
  HttpError,
  type HttpRequest,
  type HttpResponse,
} from "../../../../core/http/messages";
import type { Runtime } from "../../../../core/Runtime";
import { getZonedNow } from "../../../../core/time/localTime";
import { type Alarm, alarmPatchSchema, getAlarmFields } from "../../../../models/Alarm";
import { createEnumSchema, timeOfDaySchema } from "../../../../models/fieldSchemas";
import type { AlarmListResponse, AlarmResponse } from "../../../../models/PortalApi";
import { createAlarmFields } from "../../../../models/Settings";
import { describeValue } from "../../../../models/validation";
import { getSettings } from "../../../../services/settings";
import {
  cancelNextOccurrence,
  createAlarm,
  deleteAlarm,
  dismissAlarm,
  getAlarms,
  patchAlarm,
  snoozeAlarm,
} from "../../../alarm/services/alarmCommands";
import { getActiveSkip } from "../../../alarm/services/getNextOccurrence";
import { getPendingOccurrence } from "../../../alarm/services/pendingOccurrences";
import { getStatus } from "../getStatus";
import type { PortalRoute } from "./PortalRoute";
import { assertKnownSound, readBody } from "./requestInput";

const ringActionSchema = v.strictObject({ action: createEnumSchema(["snooze", "dismiss"]) });

const newAlarmSchema = v.strictObject({ ...alarmPatchSchema.entries, time: timeOfDaySchema });

function describeAlarm(runtime: Runtime, alarm: Alarm): AlarmResponse {
  const { nowMs, timeZone } = getZonedNow(runtime.adapters.timeSource);
  return {
    id: alarm.id,
    ...getAlarmFields(alarm),
    snoozeUntil: alarm.snoozeUntil,
    nextOccurrenceMs: getPendingOccurrence(alarm, timeZone)?.atMs ?? null,
    skipActive: alarm.enabled && getActiveSkip(alarm, nowMs, timeZone) !== null,
  };
}

function requireAlarm(runtime: Runtime, id: string): AlarmResponse {
  const alarm = getAlarms(runtime).find((candidate) => candidate.id === id);
  if (!alarm) {
    throw new HttpError(404, `id must be the id of an alarm, received ${describeValue(id)}`);
  }
  return describeAlarm(runtime, alarm);
}

async function postRingAction(runtime: Runtime, request: HttpRequest): Promise<HttpResponse> {
  const { action } = readBody(request, ringActionSchema);
  if (!runtime.store.get(isRingingAtom)) {
    throw new HttpError(409, "No alarm is ringing");
  }
  await (action === "snooze" ? snoozeAlarm(runtime) : dismissAlarm(runtime));
  return createJsonResponse(getStatus(runtime));
}

function getAlarmList(runtime: Runtime): HttpResponse {
  const alarms = getAlarms(runtime).map((alarm) => describeAlarm(runtime, alarm));
  return createJsonResponse({ alarms } satisfies AlarmListResponse);
}

async function postAlarm(runtime: Runtime, request: HttpRequest): Promise<HttpResponse> {
  const fields = readBody(request, newAlarmSchema);
  const defaultFields = createAlarmFields(getSettings(runtime), fields.time);
  await assertKnownSound(runtime, "soundUri", fields.soundUri, defaultFields.soundUri);
  const id = await createAlarm(runtime, { ...defaultFields, ...fields });
  return createJsonResponse(requireAlarm(runtime, id));
}

async function patchAlarmById(
  runtime: Runtime,
  request: HttpRequest,
  id: string,
): Promise<HttpResponse> {
  const { soundUri } = requireAlarm(runtime, id);
  const patch = readBody(request, alarmPatchSchema);
  await assertKnownSound(runtime, "soundUri", patch.soundUri, soundUri);
  await patchAlarm(runtime, id, patch);
  return createJsonResponse(requireAlarm(runtime, id));
}

async function deleteAlarmById(
  runtime: Runtime,
  _request: HttpRequest,
  id: string,
): Promise<HttpResponse> {
  const alarm = requireAlarm(runtime, id);
  await deleteAlarm(runtime, id);
  return createJsonResponse(alarm);
}

async function postSkip(
  runtime: Runtime,
  _request: HttpRequest,
  id: string,
): Promise<HttpResponse> {
  await cancelNextOccurrence(runtime, requireAlarm(runtime, id).id);
  return createJsonResponse(requireAlarm(runtime, id));
}

export const ALARM_ROUTES: PortalRoute[] = [
  { method: "POST", path: "/alarm", handle: postRingAction },
  { method: "GET", path: "/alarms", handle: getAlarmList },
  { method: "POST", path: "/alarms", handle: postAlarm },
  { method: "PATCH", path: "/alarms/:id", handle: patchAlarmById },
  { method: "DELETE", path: "/alarms/:id", handle: deleteAlarmById },
  { method: "POST", path: "/alarms/:id/skip", handle: postSkip },
];
