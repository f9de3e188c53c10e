import { groupBy } from 'es-toolkit/array/groupBy';
import { partition } from 'es-toolkit/array/partition';
import { pick } from 'es-toolkit/object/pick';
import * as v from 'valibot';

import { parseOrNull } from '@/lib/validation/parseOrNull';

import type { Scope, StoredDocument } from '../types';
import { parseStoredJson } from '../userStorage';
import { getNewestUpdateTime, type ScopeEntry } from './syncedCopy';

// Rows are not validated cell by cell: that would dominate start-up in a large school.
const shardSchema = v.object({
  shared: v.record(v.string(), v.unknown()),
  columns: v.array(v.string()),
  rows: v.custom<unknown[][]>((rows) => Array.isArray(rows) && rows.every(Array.isArray)),
});

/** Slots are sharded by timetable and dated documents by month, so a save rewrites one small key. */
function getShardName(scope: Scope, document: StoredDocument): string {
  if (scope.collection === 'slots') return String(document.ownerId);
  if (scope.collection === 'announcements') return document.id;
  return typeof document.date === 'string' ? document.date.slice(0, 'YYYY-MM'.length) : 'all';
}

export function splitIntoShards({
  scope,
  documents,
}: ScopeEntry): Record<string, StoredDocument[]> {
  const liveDocuments = [...documents.values()].filter((document) => !document.deleted);
  return groupBy(liveDocuments, (document) => getShardName(scope, document));
}

/** Changes whenever a document is added to, updated in or removed from the shard. */
export function getShardFingerprint(documents: StoredDocument[]): string {
  const checksum = documents.reduce(
    (sum, { updatedAt, version = 0 }) => sum + (Math.floor(updatedAt) % 1e9) + version,
    0,
  );
  return `${documents.length}:${getNewestUpdateTime(documents)}:${checksum}`;
}

/** Stores field names, and values common to all documents, once per shard. */
export function encodeShard(documents: StoredDocument[]): string {
  const first: Record<string, unknown> = documents[0] ?? {};
  const fieldNames = [...new Set(documents.flatMap(Object.keys))];
  const [sharedNames, columns] = partition(fieldNames, (name) =>
    documents.every((document) => document[name] === first[name]),
  );
  const rows = documents.map((document) => columns.map((name) => document[name]));
  return JSON.stringify({ shared: pick(first, sharedNames), columns, rows });
}

/** Returns no documents when `text` is damaged. */
export function decodeShard(text: string): StoredDocument[] {
  const shard = parseOrNull(shardSchema, parseStoredJson(text));
  if (!shard) return [];
  const template = {
    ...shard.shared,
    ...Object.fromEntries(shard.columns.map((name) => [name, null])),
  };
  return shard.rows.map((row) => {
    const document: Record<string, unknown> = { ...template };
    shard.columns.forEach((name, index) => {
      document[name] = row[index];
    });
    return document as StoredDocument;
  });
}
