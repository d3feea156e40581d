import { Buffer } from "buffer";

import { decodeJson } from "../decodeJson";

const STATUS_TEXTS = {
  200: "OK",
  400: "Bad Request",
  401: "Unauthorized",
  403: "Forbidden",
  404: "Not Found",
  405: "Method Not Allowed",
  409: "Conflict",
  413: "Content Too Large",
  415: "Unsupported Media Type",
  429: "Too Many Requests",
  431: "Request Header Fields Too Large",
  500: "Internal Server Error",
  503: "Service Unavailable",
} as const;

type HttpStatus = keyof typeof STATUS_TEXTS;

/** Header values are never taken from a request or from users' text. */
type ResponseHeaders = Record<string, string>;

export interface HttpRequest {
  method: string;
  path: string;
  query: URLSearchParams;
  /** By lowercase name. The values of a repeated header are joined with ", ". */
  headers: Map<string, string>;
  body: Uint8Array;
}

export interface HttpResponse {
  status: HttpStatus;
  headers: ResponseHeaders;
  body: Uint8Array;
}

interface HttpErrorOptions {
  headers?: ResponseHeaders;
  /** Further fields of the JSON body. */
  details?: object;
}

export class HttpError extends Error {
  constructor(
    readonly status: HttpStatus,
    message: string,
    readonly options: HttpErrorOptions = {},
  ) {
    super(message);
    this.name = "HttpError";
  }
}

export function createJsonResponse(
  value: unknown,
  status: HttpStatus = 200,
  headers: ResponseHeaders = {},
): HttpResponse {
  return {
    status,
    headers: { "Content-Type": "application/json; charset=utf-8", ...headers },
    body: new TextEncoder().encode(JSON.stringify(value)),
  };
}

export function createErrorResponse({ status, message, options }: HttpError): HttpResponse {
  return createJsonResponse({ message, ...options.details }, status, options.headers);
}

export function serializeResponse({ status, headers, body }: HttpResponse): Uint8Array {
  const lines = [
    `HTTP/1.1 ${status} ${STATUS_TEXTS[status]}`,
    ...Object.entries(headers).map(([name, value]) => `${name}: ${value}`),
    `Content-Length: ${body.length}`,
    "Cache-Control: no-store",
    "X-Content-Type-Options: nosniff",
    "Connection: close",
  ];
  return Buffer.concat([new TextEncoder().encode(`${lines.join("\r\n")}\r\n\r\n`), body]);
}

/** Throws an `HttpError` unless the body is declared as JSON and is valid JSON in UTF-8. */
export function parseJsonBody({ headers, body }: HttpRequest): unknown {
  if (!/^application\/json\s*(;|$)/i.test(headers.get("content-type") ?? "")) {
    throw new HttpError(415, "Content-Type must be application/json");
  }
  try {
    return decodeJson(body);
  } catch {
    throw new HttpError(400, "The body must be valid JSON in UTF-8");
  }
}
