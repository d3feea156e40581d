import type { KeyValueStorage } from "../../src/core/platform/adapters/storage";

/** The size of Android's cursor window. */
const MAX_READABLE_BYTES = 2 * 1024 * 1024;

export class FakeStorage implements KeyValueStorage {
  failsReads = false;
  failsWrites = false;
  writeCount = 0;
  readonly items = new Map<string, string>();

  async getItem(key: string): Promise<string | null> {
    const text = this.items.get(key) ?? null;
    if (this.failsReads || new TextEncoder().encode(text ?? "").length > MAX_READABLE_BYTES) {
      throw new Error(`Cannot read key "${key}"`);
    }
    return text;
  }

  async setItems(items: Record<string, string>): Promise<void> {
    if (this.failsWrites) {
      throw new Error(`Cannot write keys ${Object.keys(items).join(", ")}`);
    }
    this.writeCount += 1;
    Object.entries(items).forEach(([key, text]) => this.items.set(key, text));
  }
}
