import type { KeyValueStorage } from './types';

/** Part of every key. A release that changes a stored shape increments it and migrates old keys. */
const STORAGE_FORMAT_VERSION = 1;

export const STORAGE_PREFIX = `stepbell:v${STORAGE_FORMAT_VERSION}:`;

export type StorageSection = 'scope' | 'shard' | 'edit' | 'refused' | 'draft' | 'upload';

/** Returns undefined when `text` is damaged. */
export function parseStoredJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** One user's entries in the device's key-value storage. */
export class UserStorage {
  private readonly userPrefix: string;
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
  ) {
    this.userPrefix = `${STORAGE_PREFIX}${userId}:`;
  }

  /** Returns the section's values by entry name. */
  async readSection(section: StorageSection): Promise<Map<string, string>> {
    const prefix = this.getKey(section, '');
    const pairs = await this.storage.multiGet(await this.listKeys(prefix));
    const entries = new Map<string, string>();
    for (const [key, value] of pairs) {
      if (value !== null) entries.set(key.slice(prefix.length), value);
    }
    return entries;
  }

  async writeEntry(section: StorageSection, name: string, value: string): Promise<void> {
    if (!this.isClosed) await this.storage.setItem(this.getKey(section, name), value);
  }

  async removeEntries(section: StorageSection, names: readonly string[]): Promise<void> {
    await this.removeKeys(names.map((name) => this.getKey(section, name)));
  }

  /**
   * Removes the entries and ignores later writes, so that a pending flush cannot restore data.
   * Keeps each upload's random id and chunk count, from which the next sign-in deletes its chunks.
   */
  async eraseEntries(): Promise<void> {
    this.isClosed = true;
    const keys = await this.listKeys(this.userPrefix);
    await this.removeKeys(keys.filter((key) => !key.startsWith(this.getKey('upload', ''))));
  }

  private getKey(section: StorageSection, name: string): string {
    return `${this.userPrefix}${section}:${name}`;
  }

  private async listKeys(prefix: string): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  private async removeKeys(keys: string[]): Promise<void> {
    if (keys.length > 0) await this.storage.multiRemove(keys);
  }
}
