import { sessionStore } from '@/services/session/sessionStore';
import { INITIAL_SYNC_STATE, syncStore } from '@/services/sync/syncStore';
import type { CollectionName, Collections, SchoolData } from '@/types/collections';

export function setDocuments<Name extends CollectionName>(
  name: Name,
  documents: readonly Collections[Name][],
) {
  const byId = new Map(documents.map((document) => [document.id, document]));
  syncStore.setState(({ tables }) => ({ tables: { ...tables, [name]: { documents, byId } } }));
}

/** Puts the stores in the state of a signed-in user whose `data` is completely synced. */
export function setSignedInState(userId: string, data: Partial<SchoolData<CollectionName>>) {
  syncStore.setState(INITIAL_SYNC_STATE);
  for (const [name, documents] of Object.entries(data))
    setDocuments(name as CollectionName, documents);
  syncStore.setState({ isMembershipLoaded: true, isCoreLoaded: true });
  sessionStore.setState({
    isStarting: false,
    account: { userId, email: 'dana@maple.test', displayName: 'Dana' },
  });
}
