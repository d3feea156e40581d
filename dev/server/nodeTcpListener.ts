import { once } from "node:events";
import { type AddressInfo, createServer, type Socket } from "node:net";

import type { TcpConnection, TcpListener } from "../../src/core/platform/adapters/network";

const LOOPBACK_ADDRESS = "127.0.0.1";

function wrapSocket(socket: Socket): TcpConnection {
  // As on Android, a reset shows only as a close.
  socket.on("error", () => socket.destroy());
  return {
    onData: (listener) => socket.on("data", listener),
    onClose: (listener) => socket.once("close", listener),
    end: (bytes) => socket.end(bytes),
    destroy: () => socket.destroy(),
  };
}

/** Listens on the loopback address and `port`, whatever the app asks for. Port 0 is any free port. */
export function createNodeTcpListener(port: number): TcpListener {
  return {
    async listen({ onConnection, onError }) {
      const server = createServer((socket) => onConnection(wrapSocket(socket)));
      await once(server.listen(port, LOOPBACK_ADDRESS), "listening");
      server.on("error", onError);
      return {
        port: (server.address() as AddressInfo).port,
        async close() {
          server.close();
        },
      };
    },
  };
}
