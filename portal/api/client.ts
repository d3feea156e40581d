import { SECOND_MS } from "../../src/models/durations";
import { endSession, sessionStore } from "../state/session";
import { ApiError, ConnectionError } from "./errors";

/** Bounds the time until a device that has left the network is reported as unreachable. */
const DEFAULT_TIMEOUT_MS = 8 * SECOND_MS;

type Method = "GET" | "POST" | "PATCH" | "DELETE";

interface RequestOptions {
  body?: object;
  timeoutMs?: number;
}

/** Rejects with an `ApiError` or a `ConnectionError`. A refused token ends the session. */
export async function sendRequest(
  method: Method,
  path: string,
  { body, timeoutMs = DEFAULT_TIMEOUT_MS }: RequestOptions = {},
): Promise<Response> {
  const { token } = sessionStore.getState();
  const response = await fetch(path, {
    method,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(body && { "Content-Type": "application/json" }),
    },
    body: body && JSON.stringify(body),
    signal: AbortSignal.timeout(timeoutMs),
  }).catch((cause: unknown) => {
    throw new ConnectionError(`${method} ${path} received no response`, { cause });
  });

  if (response.ok) {
    return response;
  }
  if (response.status === 401 && token !== null && token === sessionStore.getState().token) {
    endSession("expired");
  }
  const retryAfterSec = Number(response.headers.get("Retry-After"));
  throw new ApiError(response.status, await response.json(), retryAfterSec);
}

export async function requestJson<Result>(
  method: Method,
  path: string,
  options?: RequestOptions,
): Promise<Result> {
  return (await sendRequest(method, path, options)).json();
}
