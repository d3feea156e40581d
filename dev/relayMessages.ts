// The messages between the preview page and the dev server's sockets. Bytes are base64.

export const RELAY_EVENT = "duskdial:relay";

export type PageMessage =
  | { type: "listen" | "close" }
  | { type: "end"; connectionId: number; base64: string }
  | { type: "destroy"; connectionId: number };

export type ServerMessage =
  | { type: "listening"; port: number }
  | { type: "error"; message: string }
  | { type: "connection" | "closed"; connectionId: number }
  | { type: "data"; connectionId: number; base64: string };
