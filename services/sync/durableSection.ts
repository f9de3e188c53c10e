import * as v from 'valibot';

import type { CopyStorage } from './copy/copyStorage';
import { parseStoredJson, type StorageSection, type UserStorage } from './userStorage';

export interface DurableStorage {
  userStorage: UserStorage;
  copyStorage: CopyStorage;
}

export interface SectionContents<Value> {
  values: Value[];
  /** The raw text of each entry that failed validation, by id. */
  damagedTexts: Map<string, string>;
}

/** A storage section for data that exists only on this device. The synced copy is evicted for it. */
export class DurableSection<Value extends { id: string }> {
  constructor(
    private readonly storage: DurableStorage,
    private readonly section: StorageSection,
    private readonly schema: v.GenericSchema,
  ) {}

  async readValues(): Promise<SectionContents<Value>> {
    const contents: SectionContents<Value> = { values: [], damagedTexts: new Map() };
    for (const [id, text] of await this.storage.userStorage.readSection(this.section)) {
      const value = parseStoredJson(text);
      if (v.is(this.schema, value)) contents.values.push(value as Value);
      else contents.damagedTexts.set(id, text);
    }
    return contents;
  }

  async writeValue(value: Value): Promise<void> {
    const isWritten = await this.storage.copyStorage.writeWithEviction(
      this.section,
      value.id,
      JSON.stringify(value),
    );
    if (!isWritten) throw new Error(`Storage is full: cannot write to section "${this.section}"`);
  }

  removeValues(ids: readonly string[]): Promise<void> {
    return this.storage.userStorage.removeEntries(this.section, ids);
  }
}
