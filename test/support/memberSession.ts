import { sessionStore } from '@/services/session/sessionStore';
import { INITIAL_SYNC_STATE, syncStore } from '@/services/sync/syncStore';
import type { CollectionName, SchoolData } from '@/types/collections';

import { buildMembership, buildSchool } from './builders';

/** Replaces the named collections in the store that the data hooks read. */
export function setSchoolData(data: Partial<SchoolData<CollectionName>>) {
  for (const [name, documents] of Object.entries(data)) {
    const byId = new Map(documents.map((document) => [document.id, document]));
    syncStore.setState(({ tables }) => ({ tables: { ...tables, [name]: { documents, byId } } }));
  }
}

/** Signs in `teacher1` to a loaded school that contains `data`, without a sync engine. */
export function startMemberSession(data: Partial<SchoolData<CollectionName>> = {}) {
  syncStore.setState({ ...INITIAL_SYNC_STATE, isCoreLoaded: true });
  sessionStore.setState({
    account: { userId: 'teacher1', email: 'dana@maple.test', displayName: 'Dana' },
  });
  setSchoolData({ schools: [buildSchool()], memberships: [buildMembership()], ...data });
}
