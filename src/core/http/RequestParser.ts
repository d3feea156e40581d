import { Buffer } from "buffer";
import { HTTPParser } from "http-parser-js";

import { HttpError, type HttpRequest } from "./messages";

const MAX_HEADER_BYTES = 16 * 1024;
const MAX_BODY_BYTES = 64 * 1024;

/** Bounds chunk framing and trailers. A body sent in one-byte chunks is six times its size. */
const MAX_MESSAGE_BYTES = MAX_HEADER_BYTES + 7 * MAX_BODY_BYTES;

type RequestHead = Omit<HttpRequest, "body">;

function createHead(method: string, target: string, headerList: string[]): RequestHead {
  const headers = new Map<string, string>();
  for (let index = 0; index < headerList.length; index += 2) {
    const name = headerList[index].toLowerCase();
    const value = headerList[index + 1];
    headers.set(name, headers.has(name) ? `${headers.get(name)}, ${value}` : value);
  }
  const [path] = target.split("?", 1);
  return { method, path, query: new URLSearchParams(target.slice(path.length)), headers };
}

function assertBodySize(byteCount: number, maxByteCount: number): void {
  if (byteCount > maxByteCount) {
    throw new HttpError(413, `The body must be at most ${MAX_BODY_BYTES} bytes`);
  }
}

/** Assembles the first request of a connection from its bytes, however they are split. */
export class RequestParser {
  private readonly parser = new HTTPParser(HTTPParser.REQUEST);
  private readonly bodyChunks: Uint8Array[] = [];
  private messageByteCount = 0;
  private bodyByteCount = 0;
  private head: RequestHead | null = null;
  private request: HttpRequest | null = null;

  constructor() {
    this.parser[HTTPParser.kOnHeadersComplete] = ({ method, url, headers }) => {
      this.head ??= createHead(HTTPParser.methods[method], url, headers);
    };
    this.parser[HTTPParser.kOnBody] = (chunk) => {
      if (!this.request) {
        this.bodyByteCount += chunk.length;
        this.bodyChunks.push(chunk);
      }
    };
    this.parser[HTTPParser.kOnMessageComplete] = () => {
      this.request ??= this.head && { ...this.head, body: Buffer.concat(this.bodyChunks) };
    };
  }

  /** Returns the request once it is complete. Throws an `HttpError` if it is malformed or too large. */
  parseChunk(bytes: Uint8Array): HttpRequest | null {
    // The library checks its own header limit only between chunks.
    const headerBudget = Math.max(0, MAX_HEADER_BYTES - this.messageByteCount);
    this.execute(bytes.subarray(0, headerBudget));
    if (!this.head) {
      if (this.messageByteCount >= MAX_HEADER_BYTES) {
        throw new HttpError(431, `The headers must be at most ${MAX_HEADER_BYTES} bytes`);
      }
      return null;
    }
    assertBodySize(Number(this.head.headers.get("content-length") ?? 0), MAX_BODY_BYTES);
    this.execute(bytes.subarray(headerBudget));
    assertBodySize(this.bodyByteCount, MAX_BODY_BYTES);
    assertBodySize(this.messageByteCount, MAX_MESSAGE_BYTES);
    return this.request;
  }

  private execute(bytes: Uint8Array): void {
    if (bytes.length === 0) {
      return;
    }
    this.messageByteCount += bytes.length;
    const result = this.parser.execute(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length));
    if (typeof result !== "number" && !this.request) {
      throw new HttpError(400, "The request is not valid HTTP/1.1");
    }
  }
}
