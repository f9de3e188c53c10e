import { compact } from 'es-toolkit/array/compact';
import { partition } from 'es-toolkit/array/partition';
import { omit } from 'es-toolkit/object/omit';
import { pick } from 'es-toolkit/object/pick';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { CollectionName } from '@/types/collections';

import type { DocumentWrite, Edit, StoredDocument } from '../types';
import { addRevision, getAddressKey, getChangedFields, getContent } from './writes';

/** Queued edits of one document whose base version is no longer the server's. */
export interface Conflict {
  editIds: string[];
  /** The edits combined into one. It has the id of the first. */
  edit: Edit;
  /** The server's version of each written document, by address key. */
  serverDocuments: Record<string, StoredDocument | null>;
}

/** A value that both sides changed differently, so the user must choose. */
export interface Overlap {
  key: string;
  collection: CollectionName;
  /** Null when `mine` and `theirs` are whole documents, or null for a deleted one. */
  field: string | null;
  mine: unknown;
  theirs: unknown;
}

/** Bookkeeping fields that the user never chooses between. */
const FIELDS_FROM_EDIT = ['updatedBy', 'editedAt'];
const FIELDS_FROM_SERVER = ['createdAt'];

/** The overlap key that a semester's regular periods share. */
const PERIOD_SET_KEY = 'periodTimes';

function isPeriodWrite(write: DocumentWrite): boolean {
  return write.collection === 'periodTimes';
}

function getChildKey(write: DocumentWrite): string {
  return isPeriodWrite(write) ? PERIOD_SET_KEY : getAddressKey(write);
}

function combineWrites(earlier: DocumentWrite, later: DocumentWrite): DocumentWrite {
  const isReplacement = earlier.after.deleted || later.after.deleted;
  return {
    ...earlier,
    after: isReplacement ? later.after : { ...earlier.after, ...getChangedFields(later) },
  };
}

/** Both edits have the same root document. */
export function combineEdits(earlier: Edit, later: Edit): Edit {
  const children = new Map<string, DocumentWrite>();
  for (const write of [...earlier.children, ...later.children]) {
    const previous = children.get(getAddressKey(write));
    children.set(getAddressKey(write), previous ? combineWrites(previous, write) : write);
  }
  return {
    ...earlier,
    root: combineWrites(earlier.root, later.root),
    children: [...children.values()],
  };
}

function getServerDocument(conflict: Conflict, write: DocumentWrite): StoredDocument | null {
  const document = conflict.serverDocuments[getAddressKey(write)];
  return document && !document.deleted ? document : null;
}

function getFieldKey(write: DocumentWrite, field: string): string {
  return `${getAddressKey(write)}.${field}`;
}

function getUserChanges(write: DocumentWrite): Record<string, unknown> {
  return omit(getChangedFields(write), [...FIELDS_FROM_EDIT, ...FIELDS_FROM_SERVER]);
}

function findDocumentOverlaps(write: DocumentWrite, theirs: StoredDocument | null): Overlap[] {
  const theirContent = getContent(theirs);
  if (
    isEqual(theirContent, getContent(write.before)) ||
    isEqual(theirContent, getContent(write.after))
  )
    return [];
  const mine = write.after.deleted ? null : write.after;
  return [{ key: getAddressKey(write), collection: write.collection, field: null, mine, theirs }];
}

function findFieldOverlaps(write: DocumentWrite, theirs: StoredDocument): Overlap[] {
  return Object.entries(getUserChanges(write))
    .filter(
      ([field, mine]) =>
        !isEqual(theirs[field], write.before?.[field]) && !isEqual(theirs[field], mine),
    )
    .map(([field, mine]) => ({
      key: getFieldKey(write, field),
      collection: write.collection,
      field,
      mine,
      theirs: theirs[field],
    }));
}

/** Periods merge as one set, because a mix of two valid sets can contain overlapping times. */
function findPeriodSetOverlaps(conflict: Conflict, writes: DocumentWrite[]): Overlap[] {
  const base = compact(writes.map(({ before }) => getContent(before)));
  const mine = compact(writes.map(({ after }) => getContent(after)));
  const theirs = compact(writes.map((write) => getContent(getServerDocument(conflict, write))));
  if (isEqual(theirs, base) || isEqual(theirs, mine)) return [];
  return [{ key: PERIOD_SET_KEY, collection: 'periodTimes', field: 'periods', mine, theirs }];
}

/** The root merges field by field, the periods as one set, and each other child as a whole. */
export function findOverlaps(conflict: Conflict): Overlap[] {
  const { root, children } = conflict.edit;
  const serverRoot = getServerDocument(conflict, root);
  const [periodWrites, otherWrites] = partition(children, isPeriodWrite);
  return [
    ...(serverRoot && !root.after.deleted
      ? findFieldOverlaps(root, serverRoot)
      : findDocumentOverlaps(root, serverRoot)),
    ...findPeriodSetOverlaps(conflict, periodWrites),
    ...otherWrites.flatMap((write) =>
      findDocumentOverlaps(write, getServerDocument(conflict, write)),
    ),
  ];
}

function rebaseRoot(
  root: DocumentWrite,
  theirs: StoredDocument | null,
  keysToKeepTheirs: readonly string[],
): DocumentWrite {
  if (!theirs || root.after.deleted) return { ...root, before: theirs };
  const keptChanges = Object.entries(getUserChanges(root)).filter(
    ([field]) => !keysToKeepTheirs.includes(getFieldKey(root, field)),
  );
  const after = {
    ...theirs,
    ...Object.fromEntries(keptChanges),
    ...pick(root.after, FIELDS_FROM_EDIT),
  };
  return { ...root, before: theirs, after };
}

/** Re-applies the conflict's edits on the server's version. Returns null when none is kept. */
export function rebaseConflict(
  conflict: Conflict,
  keysToKeepTheirs: readonly string[],
  editId: string,
): Edit | null {
  const { root, children } = conflict.edit;
  if (keysToKeepTheirs.includes(getAddressKey(root))) return null;
  return {
    ...conflict.edit,
    id: editId,
    root: addRevision(
      rebaseRoot(root, getServerDocument(conflict, root), keysToKeepTheirs),
      editId,
    ),
    children: children
      .filter((write) => !keysToKeepTheirs.includes(getChildKey(write)))
      .map((write) => ({ ...write, before: getServerDocument(conflict, write) })),
  };
}
