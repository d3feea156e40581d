import type { IncomingMessage, ServerResponse } from "node:http";

import { parseFile, selectCover } from "music-metadata";
import send from "send";
import type { Plugin } from "vite";

import { createMusicScanner } from "./scanMusic";

/** Serves the index, the audio and the artwork of `musicDirectory` under /media. */
export function createMusicPlugin(musicDirectory: string): Plugin {
  const scanMusic = createMusicScanner(musicDirectory);
  const filePathsByUri = new Map<string, string>();

  async function sendIndex(response: ServerResponse): Promise<void> {
    const tracks = await scanMusic();
    tracks.forEach(({ row, filePath }) => filePathsByUri.set(row.uri, filePath));
    response
      .setHeader("Content-Type", "application/json")
      .end(JSON.stringify(tracks.map(({ row }) => row)));
  }

  async function sendArtwork(filePath: string, response: ServerResponse): Promise<void> {
    const cover = selectCover((await parseFile(filePath)).common.picture);
    if (cover) {
      response.setHeader("Content-Type", cover.format).end(cover.data);
    } else {
      response.writeHead(404).end();
    }
  }

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const [requestPath, query] = `/media${request.url}`.split("?");
    const filePath = filePathsByUri.get(requestPath);
    if (requestPath === "/media/index") {
      await sendIndex(response);
    } else if (!filePath) {
      response.writeHead(404).end();
    } else if (query === "artwork") {
      await sendArtwork(filePath, response);
    } else {
      send(request, encodeURI(filePath), { dotfiles: "allow" }).pipe(response);
    }
  }

  return {
    name: "duskdial-music",
    configureServer({ middlewares }) {
      middlewares.use("/media", (request, response, next) =>
        handleRequest(request, response).catch(next),
      );
    },
  };
}
