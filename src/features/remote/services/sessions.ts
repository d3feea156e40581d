import { type RemoteSession, remoteSessionsAtom } from "../../../atoms/remoteAtoms";
import { generateUuid } from "../../../core/random";
import type { Runtime } from "../../../core/Runtime";
import { HOUR_MS } from "../../../models/durations";

const SESSION_LIFETIME_MS = 12 * HOUR_MS;

/** Bounds memory if a script signs in for every call. The oldest session is revoked first. */
const MAX_SESSION_COUNT = 500;

function listActiveSessions({ store, adapters }: Runtime): RemoteSession[] {
  const elapsedMs = adapters.timeSource.getElapsedMs();
  return store
    .get(remoteSessionsAtom)
    .filter(({ createdElapsedMs }) => elapsedMs - createdElapsedMs < SESSION_LIFETIME_MS);
}

/** Returns the token of a new session. */
export function createSession(runtime: Runtime): string {
  const { randomSource, timeSource } = runtime.adapters;
  const session = {
    token: generateUuid(randomSource),
    createdElapsedMs: timeSource.getElapsedMs(),
  };
  runtime.store.set(
    remoteSessionsAtom,
    [...listActiveSessions(runtime), session].slice(-MAX_SESSION_COUNT),
  );
  return session.token;
}

export function isSessionActive(runtime: Runtime, token: string): boolean {
  return listActiveSessions(runtime).some((session) => session.token === token);
}

export function revokeSession({ store }: Runtime, token: string): void {
  store.set(remoteSessionsAtom, (sessions) =>
    sessions.filter((session) => session.token !== token),
  );
}

export function revokeAllSessions({ store }: Runtime): void {
  store.set(remoteSessionsAtom, []);
}

export function removeExpiredSessions(runtime: Runtime): void {
  runtime.store.set(remoteSessionsAtom, listActiveSessions(runtime));
}
