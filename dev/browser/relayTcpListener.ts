/// <reference types="vite/client" />
import { Buffer } from "buffer";

import { Emitter } from "../../src/core/Emitter";
import type {
  ListenOptions,
  TcpListener,
  TcpServer,
} from "../../src/core/platform/adapters/network";
import { type PageMessage, RELAY_EVENT, type ServerMessage } from "../relayMessages";

function sendMessage(message: PageMessage): void {
  import.meta.hot?.send(RELAY_EVENT, message);
}

/** Listens through the dev server, which relays raw socket bytes over Vite's WebSocket. */
export function createRelayTcpListener(): TcpListener {
  const connections = new Map<number, { dataEvents: Emitter<Uint8Array>; closeEvents: Emitter }>();
  let listener:
    (ListenOptions & { resolve(server: TcpServer): void; reject(error: Error): void }) | undefined;

  function acceptConnection(connectionId: number): void {
    const dataEvents = new Emitter<Uint8Array>();
    const closeEvents = new Emitter();
    connections.set(connectionId, { dataEvents, closeEvents });
    listener?.onConnection({
      onData: (handleData) => dataEvents.subscribe(handleData),
      onClose: (handleClose) => closeEvents.subscribe(handleClose),
      end: (bytes) =>
        sendMessage({ type: "end", connectionId, base64: Buffer.from(bytes).toString("base64") }),
      destroy: () => sendMessage({ type: "destroy", connectionId }),
    });
  }

  import.meta.hot?.on(RELAY_EVENT, (message: ServerMessage) => {
    switch (message.type) {
      case "listening":
        listener?.resolve({
          port: message.port,
          close: async () => sendMessage({ type: "close" }),
        });
        break;
      case "error":
        listener?.reject(new Error(message.message));
        break;
      case "connection":
        acceptConnection(message.connectionId);
        break;
      case "data":
        connections
          .get(message.connectionId)
          ?.dataEvents.emit(Buffer.from(message.base64, "base64"));
        break;
      case "closed":
        connections.get(message.connectionId)?.closeEvents.emit();
        connections.delete(message.connectionId);
    }
  });

  return {
    listen: (options) =>
      new Promise((resolve, reject) => {
        listener = { ...options, resolve, reject };
        sendMessage({ type: "listen" });
      }),
  };
}
