import { Buffer } from "buffer";
import TcpSocket from "react-native-tcp-socket";

import { catchAndLog, logError } from "../../logging";
import type { ListenOptions, TcpConnection, TcpListener, TcpServer } from "../adapters/network";
import { backgroundScheduler } from "./backgroundScheduler";

const BIND_RETRY_DELAY_MS = 250;

function wrapSocket(socket: TcpSocket.Socket): TcpConnection {
  let isWritable = true;
  const markUnwritable = (): void => {
    isWritable = false;
  };
  // After "end" or "error" the library closes the socket itself and then emits "close".
  socket.on("end", markUnwritable);
  socket.on("close", markUnwritable);
  socket.on("error", (error) => {
    markUnwritable();
    logError("TCP connection", error);
  });

  return {
    onData(listener) {
      socket.on("data", (data) => listener(typeof data === "string" ? Buffer.from(data) : data));
    },
    onClose(listener) {
      socket.once("close", () => listener());
    },
    end(bytes) {
      if (isWritable) {
        markUnwritable();
        socket.end(bytes);
      }
    },
    destroy() {
      markUnwritable();
      socket.destroy();
    },
  };
}

function bindServer({ host, port, onConnection, onError }: ListenOptions): Promise<TcpServer> {
  let state: "binding" | "listening" | "closed" = "binding";
  const server = TcpSocket.createServer((socket) => {
    if (state === "closed") {
      socket.destroy();
    } else {
      onConnection(wrapSocket(socket));
    }
  });

  // The library's callback for `close` would wait for every open connection.
  async function closeServer(): Promise<void> {
    if (state === "listening") {
      state = "closed";
      server.close();
    }
  }

  return new Promise((resolve, reject) => {
    server.on("error", (error) => {
      const previousState = state;
      state = "closed";
      if (previousState === "binding") {
        reject(error);
      } else if (previousState === "listening") {
        onError(error);
      }
    });
    server.listen({ host, port, reuseAddress: true }, () => {
      state = "listening";
      resolve({ port: server.address()?.port ?? port, close: closeServer });
    });
  });
}

export const tcpListener: TcpListener = {
  async listen(options) {
    const server = await catchAndLog("First bind attempt", bindServer(options));
    if (server !== null) {
      return server;
    }
    // A closed server holds its port until its native thread exits, which no event reports.
    await new Promise<void>((resolve) => backgroundScheduler.setTimer(resolve, BIND_RETRY_DELAY_MS));
    return bindServer(options);
  },
};
