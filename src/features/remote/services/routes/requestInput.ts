import type * as v from "valibot";

import { type HttpRequest, parseJsonBody } from "../../../../core/http/messages";
import type { Runtime } from "../../../../core/Runtime";
import { describeValue, validateInput, ValidationError } from "../../../../models/validation";
import { isSoundAvailable } from "../../../alarm/services/alarmSounds";

export function readBody<Schema extends v.GenericSchema>(
  request: HttpRequest,
  schema: Schema,
): v.InferOutput<Schema> {
  return validateInput(schema, parseJsonBody(request));
}

export function readQuery<Schema extends v.GenericSchema>(
  request: HttpRequest,
  schema: Schema,
): v.InferOutput<Schema> {
  return validateInput(schema, Object.fromEntries(request.query));
}

/** Returns an empty string if the request has no bearer token. */
export function readBearerToken({ headers }: HttpRequest): string {
  return /^Bearer +(\S+)$/i.exec(headers.get("authorization") ?? "")?.[1] ?? "";
}

/** Accepts an absent or unchanged `soundUri`, so that a deleted file does not block other edits. */
export async function assertKnownSound(
  runtime: Runtime,
  field: string,
  soundUri: string | null | undefined,
  currentSoundUri: string | null,
): Promise<void> {
  if (soundUri && soundUri !== currentSoundUri && !(await isSoundAvailable(runtime, soundUri))) {
    throw new ValidationError(
      field,
      `must be a built-in tone or a track of the music library, received ${describeValue(soundUri)}`,
    );
  }
}
