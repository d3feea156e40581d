/** A cache that evicts its oldest entry when it exceeds `maxSize` entries. */
export class BoundedCache<Value> {
  private readonly entries = new Map<string, Value>();

  constructor(private readonly maxSize: number) {}

  getOrCreate(key: string, createValue: () => Value): Value {
    const cachedValue = this.entries.get(key);
    if (cachedValue !== undefined) {
      return cachedValue;
    }
    const value = createValue();
    this.entries.set(key, value);
    if (this.entries.size > this.maxSize) {
      const [oldestKey] = this.entries.keys();
      this.entries.delete(oldestKey);
    }
    return value;
  }

  delete(key: string): void {
    this.entries.delete(key);
  }

  clear(): void {
    this.entries.clear();
  }
}
