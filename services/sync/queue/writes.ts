import { omit } from 'es-toolkit/object/omit';
import { pick } from 'es-toolkit/object/pick';
import { pickBy } from 'es-toolkit/object/pickBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { DocumentChange } from '@/lib/documents/changes';
import { getNextRevision, TOMBSTONE_FIELDS } from '@/lib/documents/metadata';

import type { DocumentAddress, DocumentWrite, Edit, QueuedCall, StoredDocument } from '../types';

export interface EditRequest {
  /** Names the edit in the lists of waiting and refused changes. */
  summary: string;
  change: DocumentChange;
  /** Slots of a timetable, or periods and bell schedules of a semester. */
  children?: DocumentChange[];
  /** Replays a callable instead of writing `change`, which then only predicts its result. */
  call?: QueuedCall;
}

export function getAddressKey({ collection, id }: DocumentAddress): string {
  return `${collection}/${id}`;
}

export function listWrites(edit: Edit): DocumentWrite[] {
  return [edit.root, ...edit.children];
}

/** Returns the fields without metadata, or null for a missing document or a tombstone. */
export function getContent(document: StoredDocument | null): Record<string, unknown> | null {
  if (!document || document.deleted) return null;
  return omit(document, ['id', 'schoolId', 'updatedAt', 'deleted', 'version', 'editIds']);
}

export function getChangedFields({
  before,
  after,
}: Pick<DocumentWrite, 'before' | 'after'>): Record<string, unknown> {
  return pickBy(getContent(after) ?? {}, (value, field) => !isEqual(value, before?.[field]));
}

export function addRevision(write: DocumentWrite, editId: string): DocumentWrite {
  return { ...write, after: { ...write.after, ...getNextRevision(write.before, editId) } };
}

function buildWrite(
  { collection, id, base, fields }: DocumentChange,
  schoolId: string,
): DocumentWrite {
  const before = base as StoredDocument | null;
  const tombstoneFields: string[] = TOMBSTONE_FIELDS[collection] ?? [];
  const content = fields
    ? { ...before, ...fields }
    : pick<Record<string, unknown>, string>(before ?? {}, tombstoneFields);
  const after = {
    ...content,
    ...(collection === 'notificationPrefs' ? {} : { schoolId }),
    id,
    updatedAt: Date.now(),
    deleted: fields === null,
  };
  return { collection, id, before, after };
}

export function buildEdit(
  request: EditRequest,
  { id, sequence, schoolId }: { id: string; sequence: number; schoolId: string },
): Edit {
  return {
    id,
    sequence,
    summary: request.summary,
    root: addRevision(buildWrite(request.change, schoolId), id),
    children: (request.children ?? []).map((change) => buildWrite(change, schoolId)),
    call: request.call ?? null,
  };
}
