import { atom } from "jotai/vanilla";

export type PortalState =
  { status: "off" | "noWifi" | "portInUse" } | { status: "listening"; url: string };

export interface RemoteSession {
  token: string;
  /** A `TimeSource.getElapsedMs` value, so that setting the clock does not extend a session. */
  createdElapsedMs: number;
}

export interface LoginFailures {
  /** The epoch milliseconds of each recent wrong PIN. */
  timestampsMs: number[];
  blocked: boolean;
}

export const portalStateAtom = atom<PortalState>({ status: "off" });

export const remoteSessionsAtom = atom<RemoteSession[]>([]);

export const loginFailuresAtom = atom<LoginFailures>({ timestampsMs: [], blocked: false });

export const isLoginBlockedAtom = atom((get) => get(loginFailuresAtom).blocked);
