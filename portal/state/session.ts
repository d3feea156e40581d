import { Store } from "./Store";

const TOKEN_KEY = "duskdial.token";

export type SessionEndReason = "signedOut" | "expired" | "pinChanged" | "remoteDisabled";

interface Session {
  token: string | null;
  endReason: SessionEndReason | null;
}

// localStorage throws if the browser blocks site data. The session then lasts until a reload.

function readToken(): string | null {
  try {
    return localStorage.getItem(TOKEN_KEY);
  } catch (error) {
    console.warn("Reading the session token failed", error);
    return null;
  }
}

function writeToken(token: string | null): void {
  try {
    if (token === null) {
      localStorage.removeItem(TOKEN_KEY);
    } else {
      localStorage.setItem(TOKEN_KEY, token);
    }
  } catch (error) {
    console.warn("Writing the session token failed", error);
  }
}

export const sessionStore = new Store<Session>({ token: readToken(), endReason: null });

export function startSession(token: string): void {
  writeToken(token);
  sessionStore.setState({ token, endReason: null });
}

export function endSession(endReason: SessionEndReason): void {
  writeToken(null);
  sessionStore.setState({ token: null, endReason });
}
