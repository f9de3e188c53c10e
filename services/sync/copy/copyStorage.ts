import { mapValues } from 'es-toolkit/object/mapValues';
import * as v from 'valibot';

import { parseOrNull } from '@/lib/validation/parseOrNull';

import { COLLECTION_NAMES } from '../tables';
import type { StoredDocument } from '../types';
import { parseStoredJson, type StorageSection, type UserStorage } from '../userStorage';
import { sortForEviction, type RetentionPolicy, type ShardDescriptor } from './eviction';
import { decodeShard, encodeShard, getShardFingerprint, splitIntoShards } from './shards';
import type { ScopeEntry } from './syncedCopy';

/** Android cannot read a row over 2 MB, and a character takes up to three bytes. */
const MAXIMUM_SHARD_LENGTH = 650_000;

const collectionSchema = v.picklist(COLLECTION_NAMES);
const filterSchema = v.strictTuple([
  v.string(),
  v.picklist(['==', '>=', '<=', 'array-contains']),
  v.string(),
]);
const manifestSchema = v.object({
  scope: v.union([
    v.object({ kind: v.literal('document'), collection: collectionSchema, id: v.string() }),
    v.object({
      kind: v.picklist(['incremental', 'snapshot']),
      collection: collectionSchema,
      filters: v.array(filterSchema),
    }),
  ]),
  cursor: v.nullable(v.number()),
  isLoaded: v.boolean(),
  lastUsedAt: v.number(),
  fingerprints: v.record(v.string(), v.string()),
});

function getShardKey({ scopeKey, name }: Pick<ShardDescriptor, 'scopeKey' | 'name'>): string {
  return `${scopeKey}#${name}`;
}

/**
 * Persists each scope as shards plus a manifest of their fingerprints. A shard that is evicted,
 * damaged or overwritten by another tab no longer matches, which resets the scope's cursor.
 */
export class CopyStorage {
  private readonly storedShards = new Map<string, ShardDescriptor>();

  constructor(
    private readonly storage: UserStorage,
    private readonly getPolicy: () => RetentionPolicy,
  ) {}

  async readEntries(): Promise<ScopeEntry[]> {
    const [manifestTexts, shardTexts] = await Promise.all([
      this.storage.readSection('scope'),
      this.storage.readSection('shard'),
    ]);
    const entries = [...manifestTexts].flatMap(
      ([key, text]) => this.decodeEntry(key, text, shardTexts) ?? [],
    );
    const unlistedShardKeys = [...shardTexts.keys()].filter((key) => !this.storedShards.has(key));
    await this.storage.removeEntries('shard', unlistedShardKeys);
    return entries;
  }

  async writeEntry(entry: ScopeEntry): Promise<void> {
    const { key: scopeKey, scope, cursor, isLoaded, lastUsedAt } = entry;
    const shards = splitIntoShards(entry);
    const fingerprints = mapValues(shards, getShardFingerprint);
    await this.removeShards(this.listShards(scopeKey).filter(({ name }) => !shards[name]));
    for (const [name, documents] of Object.entries(shards)) {
      const shard = {
        scopeKey,
        collection: scope.collection,
        name,
        fingerprint: getShardFingerprint(documents),
      };
      const isCurrent =
        this.storedShards.get(getShardKey(shard))?.fingerprint === shard.fingerprint;
      if (!isCurrent) await this.writeShard(shard, documents);
    }
    const manifest = JSON.stringify({ scope, cursor, isLoaded, lastUsedAt, fingerprints });
    await this.writeWithEviction('scope', scopeKey, manifest);
  }

  async removeEntry(scopeKey: string): Promise<void> {
    await this.storage.removeEntries('scope', [scopeKey]);
    await this.removeShards(this.listShards(scopeKey));
  }

  /**
   * Evicts shards until `value` fits, and returns false if it never does. When the value is itself
   * a `shard`, only less valuable shards are evicted for it.
   */
  async writeWithEviction(
    section: StorageSection,
    name: string,
    value: string,
    shard?: ShardDescriptor,
  ): Promise<boolean> {
    try {
      await this.storage.writeEntry(section, name, value);
      return true;
    } catch {
      const candidates = [...(shard ? [shard] : []), ...this.storedShards.values()];
      const [evictedShard] = sortForEviction(candidates, this.getPolicy());
      if (!evictedShard || evictedShard === shard) return false;
      await this.removeShards([evictedShard]);
      return this.writeWithEviction(section, name, value, shard);
    }
  }

  private decodeEntry(
    key: string,
    manifestText: string,
    shardTexts: Map<string, string>,
  ): ScopeEntry | null {
    const manifest = parseOrNull(manifestSchema, parseStoredJson(manifestText));
    if (!manifest) return null;
    const { scope, cursor, isLoaded, lastUsedAt } = manifest;
    const entry: ScopeEntry = { key, scope, cursor, lastUsedAt, isLoaded, documents: new Map() };
    for (const [name, expectedFingerprint] of Object.entries(manifest.fingerprints)) {
      const shardKey = getShardKey({ scopeKey: key, name });
      const documents = decodeShard(shardTexts.get(shardKey) ?? '');
      const fingerprint = getShardFingerprint(documents);
      this.storedShards.set(shardKey, {
        scopeKey: key,
        collection: scope.collection,
        name,
        fingerprint,
      });
      for (const document of documents) entry.documents.set(document.id, document);
      if (fingerprint !== expectedFingerprint) {
        entry.cursor = null;
        entry.isLoaded = false;
      }
    }
    return entry;
  }

  private async writeShard(shard: ShardDescriptor, documents: StoredDocument[]): Promise<void> {
    const text = encodeShard(documents);
    const isWritten =
      text.length <= MAXIMUM_SHARD_LENGTH &&
      (await this.writeWithEviction('shard', getShardKey(shard), text, shard));
    if (isWritten) this.storedShards.set(getShardKey(shard), shard);
    // The previous value may hold a document that has since been deleted.
    else await this.removeShards([shard]);
  }

  private listShards(scopeKey: string): ShardDescriptor[] {
    return [...this.storedShards.values()].filter((shard) => shard.scopeKey === scopeKey);
  }

  private async removeShards(shards: ShardDescriptor[]): Promise<void> {
    const keys = shards.map(getShardKey);
    for (const key of keys) this.storedShards.delete(key);
    await this.storage.removeEntries('shard', keys);
  }
}
