import { useState } from 'react';

import type { CollectionName, Collections } from '@/types/collections';

import { useDocument } from './useDocuments';

/** Like `useDocument`, but keeps the last version after a deletion, so an open form keeps its text. */
export function useRetainedDocument<Name extends CollectionName>(
  name: Name,
  id: string | undefined,
): Collections[Name] | undefined {
  const currentDocument = useDocument(name, id);
  const [lastDocument, setLastDocument] = useState(currentDocument);
  if (currentDocument && currentDocument !== lastDocument) setLastDocument(currentDocument);
  return lastDocument?.id === id ? lastDocument : undefined;
}
