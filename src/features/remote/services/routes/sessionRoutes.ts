import * as v from "valibot";

import {
  createJsonResponse,
  HttpError,
  type HttpRequest,
  type HttpResponse,
} from "../../../../core/http/messages";
import type { Runtime } from "../../../../core/Runtime";
import { SECOND_MS } from "../../../../models/durations";
import type { LoginResponse } from "../../../../models/PortalApi";
import { restoreQueue } from "../../../player/services/queueStorage";
import { type PinVerdict, verifyPin } from "../loginGuard";
import { createSession, revokeSession } from "../sessions";
import type { PortalRoute } from "./PortalRoute";
import { readBearerToken, readBody } from "./requestInput";

const loginSchema = v.strictObject({ pin: v.string("must be a string") });

function createLoginError({ result, remainingLockMs }: PinVerdict): HttpError {
  const retryAfterSec = Math.ceil(remainingLockMs / SECOND_MS);
  const headers = retryAfterSec > 0 ? { "Retry-After": String(retryAfterSec) } : undefined;
  if (result === "blocked") {
    return new HttpError(429, "Login is blocked until it is allowed again on the device", {
      details: { code: "loginBlocked" },
    });
  }
  if (result === "locked") {
    return new HttpError(429, `Login is locked for ${retryAfterSec} s after too many wrong PINs`, {
      headers,
      details: { code: "loginLocked" },
    });
  }
  return new HttpError(401, "pin is wrong", { headers });
}

async function postLogin(runtime: Runtime, request: HttpRequest): Promise<HttpResponse> {
  const verdict = await verifyPin(runtime, readBody(request, loginSchema).pin);
  if (verdict.result !== "accepted") {
    throw createLoginError(verdict);
  }
  // A process that started in the background has no screen that would restore the queue.
  await restoreQueue(runtime);
  return createJsonResponse({ token: createSession(runtime) } satisfies LoginResponse);
}

function postLogout(runtime: Runtime, request: HttpRequest): HttpResponse {
  revokeSession(runtime, readBearerToken(request));
  return createJsonResponse({});
}

export const SESSION_ROUTES: PortalRoute[] = [
  { method: "POST", path: "/login", isPublic: true, handle: postLogin },
  { method: "POST", path: "/logout", handle: postLogout },
];
