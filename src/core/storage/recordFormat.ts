import * as v from "valibot";

import type { KeyValueStorage } from "../platform/adapters/storage";

export interface RecordIdentity {
  key: string;
  formatVersion: number;
}

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ formatVersion: v.number(), data: v.unknown() }),
);

export function serializeRecord({ formatVersion }: RecordIdentity, data: unknown): string {
  return JSON.stringify({ formatVersion, data });
}

/**
 * Resolves to the record's data, or to undefined if nothing is stored. Text that is not a record is
 * copied to `<key>.corrupt` and returned as it is. Rejects if the read fails or the format is newer.
 */
export async function readRecord(
  storage: KeyValueStorage,
  { key, formatVersion }: RecordIdentity,
): Promise<unknown> {
  const text = await storage.getItem(key);
  if (text === null) {
    return undefined;
  }
  const envelope = v.safeParse(envelopeSchema, text);
  if (!envelope.success) {
    await storage.setItems({ [`${key}.corrupt`]: text });
    return text;
  }
  if (envelope.output.formatVersion > formatVersion) {
    throw new Error(
      `formatVersion of "${key}" must be at most ${formatVersion}, received ${envelope.output.formatVersion}`,
    );
  }
  return envelope.output.data;
}
