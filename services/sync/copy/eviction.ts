import { sortBy } from 'es-toolkit/array/sortBy';

import type { CollectionName } from '@/types/collections';

export interface RetentionPolicy {
  coreScopeKeys: ReadonlySet<string>;
  historyScopeKeys: ReadonlySet<string>;
  priorityOwnerIds: ReadonlySet<string>;
}

export interface ShardDescriptor {
  scopeKey: string;
  collection: CollectionName;
  name: string;
  fingerprint: string;
}

const EVICTION_RANK = { cache: 0, otherTimetables: 1, history: 2, core: 3 };

function getEvictionRank(shard: ShardDescriptor, policy: RetentionPolicy): number {
  if (policy.historyScopeKeys.has(shard.scopeKey)) return EVICTION_RANK.history;
  if (!policy.coreScopeKeys.has(shard.scopeKey)) return EVICTION_RANK.cache;
  const isOtherTimetable = shard.collection === 'slots' && !policy.priorityOwnerIds.has(shard.name);
  return isOtherTimetable ? EVICTION_RANK.otherTimetables : EVICTION_RANK.core;
}

/** Least valuable first. History shards are named by month, so the oldest precedes the others. */
export function sortForEviction(
  shards: ShardDescriptor[],
  policy: RetentionPolicy,
): ShardDescriptor[] {
  return sortBy(shards, [(shard) => getEvictionRank(shard, policy), 'name']);
}
