/** Parses UTF-8 JSON with or without a byte order mark. Throws for any other `bytes`. */
export function decodeJson(bytes: Uint8Array): unknown {
  return JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(bytes));
}
