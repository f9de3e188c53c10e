import type { CollectionName, Collections } from '@/types/collections';

import { isOlderDocument, type ScopeEntry } from './copy/syncedCopy';
import type { DocumentWrite, StoredDocument } from './types';

/** The live documents of one collection: the synced copy with queued edits applied. */
export interface Table<Document> {
  documents: readonly Document[];
  byId: ReadonlyMap<string, Document>;
}

export type Tables = { readonly [Name in CollectionName]: Table<Collections[Name]> };

const EMPTY_TABLE: Table<never> = { documents: [], byId: new Map<string, never>() };

export const EMPTY_TABLES: Tables = {
  schools: EMPTY_TABLE,
  memberships: EMPTY_TABLE,
  formerMembers: EMPTY_TABLE,
  inviteCodes: EMPTY_TABLE,
  semesters: EMPTY_TABLE,
  periodTimes: EMPTY_TABLE,
  bellSchedules: EMPTY_TABLE,
  calendarDays: EMPTY_TABLE,
  schoolClasses: EMPTY_TABLE,
  students: EMPTY_TABLE,
  staff: EMPTY_TABLE,
  timetables: EMPTY_TABLE,
  slots: EMPTY_TABLE,
  goals: EMPTY_TABLE,
  goalEvaluations: EMPTY_TABLE,
  lessonPlans: EMPTY_TABLE,
  lessonLogs: EMPTY_TABLE,
  records: EMPTY_TABLE,
  announcements: EMPTY_TABLE,
  announcementReads: EMPTY_TABLE,
  notificationPrefs: EMPTY_TABLE,
};

export const COLLECTION_NAMES = Object.keys(EMPTY_TABLES) as CollectionName[];

/** `entries` and `queuedWrites` belong to one collection; `queuedWrites` are in queue order. */
export function buildTable(
  entries: ScopeEntry[],
  queuedWrites: DocumentWrite[],
): Table<StoredDocument> {
  const byId = new Map<string, StoredDocument>();
  for (const entry of entries) {
    entry.documents.forEach((document, id) => {
      const current = byId.get(id);
      if (!current || isOlderDocument(current, document)) byId.set(id, document);
    });
  }
  for (const { scope, isLoaded, documents } of entries) {
    // Only a document listener observes a deletion that leaves no tombstone.
    if (scope.kind === 'document' && isLoaded && documents.size === 0) byId.delete(scope.id);
  }
  for (const write of queuedWrites) byId.set(write.id, write.after);
  byId.forEach((document, id) => {
    if (document.deleted) byId.delete(id);
  });
  return { byId, documents: [...byId.values()] };
}
