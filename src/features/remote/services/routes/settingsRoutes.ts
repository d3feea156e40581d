import * as v from "valibot";

import {
  createJsonResponse,
  type HttpRequest,
  type HttpResponse,
} from "../../../../core/http/messages";
import type { Runtime } from "../../../../core/Runtime";
import {
  omitPin,
  type Settings,
  settingsPatchSchema,
  settingsSchema,
} from "../../../../models/Settings";
import { getSettings, patchSettings } from "../../../../services/settings";
import { refreshVolume } from "../../../../services/volumeSync";
import { wakeDisplay } from "../../../clock/services/autoDim";
import { getStatus } from "../getStatus";
import type { PortalRoute } from "./PortalRoute";
import { assertKnownSound, readBody } from "./requestInput";

const volumeSchema = v.pick(settingsSchema, ["volume"]);
const brightnessSchema = v.pick(settingsSchema, ["brightness"]);

async function applyRemotePatch(runtime: Runtime, patch: Partial<Settings>): Promise<void> {
  if (patch.volume !== undefined) {
    await refreshVolume(runtime);
  }
  await patchSettings(runtime, patch);
  if (patch.brightness !== undefined) {
    wakeDisplay(runtime);
  }
}

async function getCurrentStatus(runtime: Runtime): Promise<HttpResponse> {
  await refreshVolume(runtime);
  return createJsonResponse(getStatus(runtime));
}

async function postVolume(runtime: Runtime, request: HttpRequest): Promise<HttpResponse> {
  await applyRemotePatch(runtime, readBody(request, volumeSchema));
  return createJsonResponse(getStatus(runtime));
}

async function postBrightness(runtime: Runtime, request: HttpRequest): Promise<HttpResponse> {
  await applyRemotePatch(runtime, readBody(request, brightnessSchema));
  return createJsonResponse(getStatus(runtime));
}

function getReadableSettings(runtime: Runtime): HttpResponse {
  return createJsonResponse(omitPin(getSettings(runtime)));
}

async function postSettings(runtime: Runtime, request: HttpRequest): Promise<HttpResponse> {
  const patch = readBody(request, settingsPatchSchema);
  await assertKnownSound(
    runtime,
    "defaultSoundUri",
    patch.defaultSoundUri,
    getSettings(runtime).defaultSoundUri,
  );
  await applyRemotePatch(runtime, patch);
  return getReadableSettings(runtime);
}

export const SETTINGS_ROUTES: PortalRoute[] = [
  { method: "GET", path: "/status", handle: getCurrentStatus },
  { method: "POST", path: "/volume", handle: postVolume },
  { method: "POST", path: "/brightness", handle: postBrightness },
  { method: "GET", path: "/settings", handle: getReadableSettings },
  { method: "POST", path: "/settings", handle: postSettings },
];
