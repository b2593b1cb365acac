import type { KeyValueStorage } from '../../src/services/device';

/** Android's CursorWindow cannot hold a larger value. */
const MAX_READ_BYTE_COUNT = 2 * 1024 * 1024;

export class FakeStorage implements KeyValueStorage {
  /** Writes beyond this count fail. 0 is a full disk; a higher count is a process killed between two writes. */
  remainingWriteCount = Infinity;
  /** Reading a key that matches fails. */
  unreadableKeyPattern: RegExp | null = null;

  constructor(readonly values = new Map<string, string>()) {}

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    // Without a prototype the object starts as a dictionary, which V8 fills several times faster.
    const valuesByKey: Record<string, string | null> = Object.create(null);
    for (const key of keys) {
      valuesByKey[key] = this.readValue(key);
    }
    return valuesByKey;
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    this.countWrite();
    Object.entries(entries).forEach(([key, value]) =>
      this.values.set(key, value),
    );
  }

  async removeMany(keys: string[]): Promise<void> {
    this.countWrite();
    keys.forEach(key => this.values.delete(key));
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  private readValue(key: string): string | null {
    const value = this.values.get(key) ?? null;
    if (
      this.unreadableKeyPattern?.test(key) ||
      Buffer.byteLength(value ?? '') > MAX_READ_BYTE_COUNT
    ) {
      throw new Error(`The value of key ${key} is unreadable`);
    }
    return value;
  }

  private countWrite(): void {
    if (this.remainingWriteCount <= 0) {
      throw new Error('The write failed because remainingWriteCount is 0');
    }
    this.remainingWriteCount -= 1;
  }
}
