import * as v from "valibot";

import { currentTrackAtom } from "../../../../atoms/playerAtoms";
import {
  createJsonResponse,
  HttpError,
  type HttpRequest,
  type HttpResponse,
} from "../../../../core/http/messages";
import type { Runtime } from "../../../../core/Runtime";
import { DAY_MS } from "../../../../models/durations";
import {
  booleanSchema,
  createEnumSchema,
  createNumberSchema,
  uriSchema,
} from "../../../../models/fieldSchemas";
import { SLEEP_TIMER_DURATIONS_MIN } from "../../../../models/PlayQueue";
import { validateInput, ValidationError } from "../../../../models/validation";
import {
  playDirectory,
  seekToPosition,
  skipToNextTrack,
  skipToPreviousTrack,
  togglePlayback,
} from "../../../player/services/playerCommands";
import {
  cancelSleepTimer,
  startSleepTimer,
  startTrackEndTimer,
} from "../../../schedule/services/sleepTimer";
import { getStatus } from "../getStatus";
import { assertMediaPermission } from "./libraryRoutes";
import type { PortalRoute } from "./PortalRoute";
import { readBody } from "./requestInput";

const TRANSPORT_COMMANDS = {
  prev: skipToPreviousTrack,
  play: togglePlayback,
  next: skipToNextTrack,
};

const transportSchema = v.strictObject({
  action: createEnumSchema(["prev", "play", "next", "seek"]),
  positionMs: v.optional(v.number("must be a number")),
});

const queueSchema = v.strictObject({
  directory: v.string("must be a string"),
  trackUri: v.optional(uriSchema),
  shuffle: v.optional(booleanSchema),
});

const sleepTimerSchema = v.strictObject({
  durationMin: v.nullish(
    v.picklist(
      SLEEP_TIMER_DURATIONS_MIN,
      `must be null or one of ${SLEEP_TIMER_DURATIONS_MIN.join(", ")}`,
    ),
  ),
  untilTrackEnd: v.optional(v.literal(true, "must be true")),
});

function assertTrackSelected({ store }: Runtime): void {
  if (!store.get(currentTrackAtom)) {
    throw new HttpError(409, "No track is selected");
  }
}

function validatePosition({ store }: Runtime, positionMs: number | undefined): number {
  const range = { min: 0, max: store.get(currentTrackAtom)?.durationMs || DAY_MS };
  return validateInput(v.object({ positionMs: createNumberSchema(range) }), { positionMs })
    .positionMs;
}

async function postTransport(runtime: Runtime, request: HttpRequest): Promise<HttpResponse> {
  const { action, positionMs } = readBody(request, transportSchema);
  if (action === "seek") {
    await seekToPosition(runtime, validatePosition(runtime, positionMs));
  } else if (positionMs === undefined) {
    await TRANSPORT_COMMANDS[action](runtime);
  } else {
    throw new ValidationError("positionMs", 'is allowed only with action "seek"');
  }
  return createJsonResponse(getStatus(runtime));
}

async function postQueue(runtime: Runtime, request: HttpRequest): Promise<HttpResponse> {
  const playRequest = readBody(request, queueSchema);
  await assertMediaPermission(runtime);
  await playDirectory(runtime, playRequest);
  return createJsonResponse(getStatus(runtime));
}

function postSleepTimer(runtime: Runtime, request: HttpRequest): HttpResponse {
  const { durationMin, untilTrackEnd } = readBody(request, sleepTimerSchema);
  if ((durationMin === undefined) === (untilTrackEnd === undefined)) {
    throw new ValidationError("durationMin", "or untilTrackEnd is required, but not both");
  }
  if (untilTrackEnd) {
    assertTrackSelected(runtime);
    startTrackEndTimer(runtime);
  } else if (durationMin) {
    startSleepTimer(runtime, durationMin);
  } else {
    cancelSleepTimer(runtime);
  }
  return createJsonResponse(getStatus(runtime));
}

async function getArtwork({ store, adapters: { mediaIndex } }: Runtime): Promise<HttpResponse> {
  const track = store.get(currentTrackAtom);
  const artworkUri = track && (await mediaIndex.getArtworkUri(track.uri));
  if (!artworkUri) {
    throw new HttpError(404, "The current track has no artwork");
  }
  const { bytes, mimeType } = await mediaIndex.readArtwork(artworkUri);
  return { status: 200, headers: { "Content-Type": mimeType }, body: bytes };
}

export const PLAYER_ROUTES: PortalRoute[] = [
  { method: "POST", path: "/transport", handle: postTransport },
  { method: "POST", path: "/queue", handle: postQueue },
  { method: "POST", path: "/sleep-timer", handle: postSleepTimer },
  { method: "GET", path: "/artwork", handle: getArtwork },
];
