import type { KeyValueStorage } from './types';

/** Part of every key. A release that changes a stored shape increments it and migrates old keys. */
const STORAGE_FORMAT_VERSION = 1;

export const STORAGE_PREFIX = `stepbell:v${STORAGE_FORMAT_VERSION}:`;

/** These entries outlive a sign-out. Each holds a random id and a chunk count, and no user id. */
const ABANDONED_UPLOAD_PREFIX = `${STORAGE_PREFIX}abandonedUpload:`;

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

  /** Removes all entries and ignores later writes, so that a pending flush cannot restore data. */
  async eraseEntries(): Promise<void> {
    this.isClosed = true;
    try {
      await this.moveEntries(this.getKey('upload', ''), ABANDONED_UPLOAD_PREFIX);
    } finally {
      await this.removeKeys(await this.listKeys(this.userPrefix));
    }
  }

  /** Adds the uploads that the last sign-out could not roll back to this user's `upload` section. */
  claimAbandonedUploads(): Promise<void> {
    return this.moveEntries(ABANDONED_UPLOAD_PREFIX, this.getKey('upload', ''));
  }

  private async moveEntries(sourcePrefix: string, targetPrefix: string): Promise<void> {
    const keys = await this.listKeys(sourcePrefix);
    if (keys.length === 0) return;
    for (const [key, value] of await this.storage.multiGet(keys)) {
      if (value !== null)
        await this.storage.setItem(targetPrefix + key.slice(sourcePrefix.length), value);
    }
    await this.removeKeys(keys);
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
