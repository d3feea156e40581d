import { atom, type PrimitiveAtom } from "jotai/vanilla";
import * as v from "valibot";

import type { Disposer } from "../core/Disposer";
import { t } from "../core/i18n";
import { logError } from "../core/logging";
import type { Runtime } from "../core/Runtime";
import { SerialQueue } from "../core/SerialQueue";
import { readRecord, type RecordIdentity, serializeRecord } from "../core/storage/recordFormat";
import { subscribeToTicks } from "./ticker";
import { showToast } from "./toasts";

/** Connects one storage key with the state that it holds. */
export interface StoredRecord extends RecordIdentity {
  /** Validates `data` and puts it in the store. `data` is undefined if nothing is stored. */
  applyData(runtime: Runtime, data: unknown): void;
  getData(runtime: Runtime): unknown;
}

/**
 * Creates a record that holds the value of `valueAtom`, which starts as null. Invalid stored data
 * is ignored, and a value that was set before the record could be read takes precedence.
 */
export function createAtomRecord<Value>(
  identity: RecordIdentity,
  valueAtom: PrimitiveAtom<Value | null>,
  schema: v.GenericSchema<unknown, Value>,
): StoredRecord {
  return {
    ...identity,
    applyData({ store }, data) {
      const result = v.safeParse(schema, data);
      if (result.success) {
        store.set(valueAtom, (value) => value ?? result.output);
      }
    },
    getData: ({ store }) => store.get(valueAtom),
  };
}

/** A command needs a record that cannot be read or written at present. */
export class StorageUnavailableError extends Error {
  constructor(key: string) {
    super(`The stored record "${key}" is unavailable`);
    this.name = "StorageUnavailableError";
  }
}

const persistenceAtom = atom(() => ({
  queue: new SerialQueue(),
  /** The stored text of each key that has been read. */
  storedTexts: new Map<string, string>(),
  failedReads: new Set<StoredRecord>(),
  failedWrites: new Set<StoredRecord>(),
}));

async function readOnce(runtime: Runtime, record: StoredRecord): Promise<boolean> {
  const { storedTexts, failedReads } = runtime.store.get(persistenceAtom);
  if (storedTexts.has(record.key)) {
    return true;
  }
  try {
    const data = await readRecord(runtime.adapters.storage, record);
    record.applyData(runtime, data);
    storedTexts.set(record.key, serializeRecord(record, data));
    failedReads.delete(record);
    return true;
  } catch (error) {
    logError(`Reading "${record.key}"`, error);
    failedReads.add(record);
    return false;
  }
}

async function writeChangedTexts(
  runtime: Runtime,
  entries: [key: string, text: string][],
): Promise<boolean> {
  const { storedTexts } = runtime.store.get(persistenceAtom);
  if (entries.every(([key, text]) => storedTexts.get(key) === text)) {
    return true;
  }
  try {
    await runtime.adapters.storage.setItems(Object.fromEntries(entries));
    entries.forEach(([key, text]) => storedTexts.set(key, text));
    return true;
  } catch (error) {
    logError("Writing to storage", error);
    return false;
  }
}

export function isRecordLoaded({ store }: Runtime, record: StoredRecord): boolean {
  return store.get(persistenceAtom).storedTexts.has(record.key);
}

export function assertRecordLoaded(runtime: Runtime, record: StoredRecord): void {
  if (!isRecordLoaded(runtime, record)) {
    throw new StorageUnavailableError(record.key);
  }
}

/** Reads `record` unless it has been read already. Resolves to whether it is loaded. */
export async function loadRecord(runtime: Runtime, record: StoredRecord): Promise<boolean> {
  const { queue } = runtime.store.get(persistenceAtom);
  return isRecordLoaded(runtime, record) || queue.enqueue(() => readOnce(runtime, record));
}

/**
 * Writes `record` if it has changed. A record that could not be read is never overwritten. A
 * failure shows one toast, keeps the value in memory and is retried on each tick. Resolves to
 * whether the record is saved.
 */
export function saveRecord(runtime: Runtime, record: StoredRecord): Promise<boolean> {
  const { queue, failedWrites } = runtime.store.get(persistenceAtom);
  return queue.enqueue(async () => {
    const isSaved =
      (await readOnce(runtime, record)) &&
      (await writeChangedTexts(runtime, [
        [record.key, serializeRecord(record, record.getData(runtime))],
      ]));
    if (isSaved) {
      failedWrites.delete(record);
    } else if (!failedWrites.has(record)) {
      failedWrites.add(record);
      showToast(runtime, t("common.saveFailed"));
    }
    return isSaved;
  });
}

/**
 * Writes new data for several records in one transaction, and only then applies it to the store.
 * Rejects with a `StorageUnavailableError` and changes nothing if the transaction fails.
 */
export function replaceRecords(
  runtime: Runtime,
  replacements: { record: StoredRecord; createData(): unknown }[],
): Promise<void> {
  return runtime.store.get(persistenceAtom).queue.enqueue(async () => {
    for (const { record } of replacements) {
      if (!(await readOnce(runtime, record))) {
        throw new StorageUnavailableError(record.key);
      }
    }
    const updates = replacements.map(({ record, createData }) => ({ record, data: createData() }));
    const isWritten = await writeChangedTexts(
      runtime,
      updates.map(({ record, data }) => [record.key, serializeRecord(record, data)]),
    );
    if (!isWritten) {
      throw new StorageUnavailableError(replacements[0].record.key);
    }
    updates.forEach(({ record, data }) => record.applyData(runtime, data));
  });
}

/** Retries failed reads and writes on each tick. */
export function startStorageRetries(runtime: Runtime): Disposer {
  const { failedReads, failedWrites } = runtime.store.get(persistenceAtom);
  return subscribeToTicks(runtime, () =>
    Promise.all([
      ...Array.from(failedReads, (record) => loadRecord(runtime, record)),
      ...Array.from(failedWrites, (record) => saveRecord(runtime, record)),
    ]),
  );
}
