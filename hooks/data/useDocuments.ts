import { groupBy } from 'es-toolkit/array/groupBy';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { selectSchoolData, syncStore, type SyncState } from '@/services/sync/syncStore';
import type { CollectionName, Collections, SchoolData } from '@/types/collections';

type IdField<Name extends CollectionName> = keyof Collections[Name] & (`${string}Id` | 'date');

export type DocumentIndex<Name extends CollectionName> = Readonly<
  Record<string, readonly Collections[Name][]>
>;

const NO_DOCUMENTS: readonly never[] = [];

const indexesByTable = new WeakMap<object, Map<string, unknown>>();

function getIndex<Name extends CollectionName>(
  state: SyncState,
  name: Name,
  field: IdField<Name>,
): DocumentIndex<Name> {
  const table = state.tables[name];
  const indexes = indexesByTable.get(table) ?? new Map<string, unknown>();
  indexesByTable.set(table, indexes);
  if (!indexes.has(field))
    indexes.set(
      field,
      groupBy(table.documents, (document) => String(document[field])),
    );
  return indexes.get(field) as DocumentIndex<Name>;
}

/** Returns the collection's documents on this device, in no particular order. */
export function useDocuments<Name extends CollectionName>(
  name: Name,
): readonly Collections[Name][] {
  return useStore(syncStore, (state) => state.tables[name].documents);
}

export function useDocumentsById<Name extends CollectionName>(
  name: Name,
): ReadonlyMap<string, Collections[Name]> {
  return useStore(syncStore, (state) => state.tables[name].byId);
}

export function useDocument<Name extends CollectionName>(
  name: Name,
  id: string | null | undefined,
): Collections[Name] | undefined {
  return useStore(syncStore, (state) => (id ? state.tables[name].byId.get(id) : undefined));
}

/** Groups the collection by `field`. All components share one index. */
export function useDocumentIndex<Name extends CollectionName>(
  name: Name,
  field: IdField<Name>,
): DocumentIndex<Name> {
  return useStore(syncStore, (state) => getIndex(state, name, field));
}

/** Returns the documents whose `field` equals `value`, and re-renders only when those change. */
export function useDocumentsBy<Name extends CollectionName>(
  name: Name,
  field: IdField<Name>,
  value: string | null | undefined,
): readonly Collections[Name][] {
  return useStore(
    syncStore,
    useShallow(
      (state: SyncState) => (value && getIndex(state, name, field)[value]) || NO_DOCUMENTS,
    ),
  );
}

/** The result keeps its identity until one of the named collections changes. */
export function useSchoolData<Name extends CollectionName>(
  names: readonly Name[],
): SchoolData<Name> {
  return useStore(
    syncStore,
    useShallow((state: SyncState) => selectSchoolData(state, names)),
  );
}
