import type { KeyValueStorage } from '@/services/sync/types';

/** In-memory AsyncStorage with a capacity in characters. */
export class FakeStorage implements KeyValueStorage {
  constructor(
    readonly entries = new Map<string, string>(),
    public capacity = Infinity,
  ) {}

  getSize() {
    let size = 0;
    for (const value of this.entries.values()) size += value.length;
    return size;
  }

  getText() {
    return [...this.entries.values()].join('\n');
  }

  findKey(substring: string) {
    return [...this.entries.keys()].find((key) => key.includes(substring));
  }

  async getAllKeys() {
    return [...this.entries.keys()];
  }

  async multiGet(keys: readonly string[]) {
    return keys.map((key) => [key, this.entries.get(key) ?? null] as const);
  }

  async setItem(key: string, value: string) {
    const growth = value.length - (this.entries.get(key)?.length ?? 0);
    if (this.capacity < Infinity && this.getSize() + growth > this.capacity)
      throw new Error('Quota exceeded');
    this.entries.set(key, value);
  }

  async multiRemove(keys: readonly string[]) {
    for (const key of keys) this.entries.delete(key);
  }
}
