import { mapValues } from 'es-toolkit/object';
import {
  Bytes,
  deleteDoc,
  doc,
  getDocFromServer,
  runTransaction,
  serverTimestamp,
  type FirestoreError,
} from 'firebase/firestore';
import { parseTimetableId } from '@/lib/documents/ids';
import { getNextRevision } from '@/lib/documents/metadata';
import { buildTimetable } from '@/test/support/builders';
import type { SyncedDocument } from '@/types/primitives';
import { USERS } from './baseline';
import {
  encodeDocument,
  getClientFirestore,
  getStoredDocument,
  recordChange,
  resetDatabase,
} from './database';
import {
  applyOverrides,
  getPath,
  toTestDocument,
  type TestDocument,
  type TestFields,
} from './documents';
import { getWriterId } from './samples';

export type Outcome = 'allowed' | 'denied';

/** Rethrows every error except a denial by the rules. */
export async function getOutcome(request: Promise<unknown>): Promise<Outcome> {
  try {
    await request;
    return 'allowed';
  } catch (error) {
    if ((error as FirestoreError).code === 'permission-denied') return 'denied';
    throw error;
  }
}

export function getAs(userId: string, document: TestDocument) {
  return getOutcome(getDocFromServer(doc(getClientFirestore(userId), getPath(document))));
}

export async function deleteAs(userId: string, document: TestDocument) {
  const outcome = await getOutcome(deleteDoc(doc(getClientFirestore(userId), getPath(document))));
  if (outcome === 'allowed') recordChange(getPath(document), undefined);
  return outcome;
}

/** Adds the metadata of a valid write. `overrides` takes precedence over it. */
export function prepareWrite(document: TestDocument, overrides: TestFields = {}): TestDocument {
  const target = applyOverrides(document, overrides);
  const stored = getStoredDocument(getPath(target)) as SyncedDocument | undefined;
  const revision = 'version' in document ? getNextRevision(stored, 'edit') : {};
  return { ...target, ...revision, updatedAt: serverTimestamp(), ...overrides };
}

function encodeClientDocument(document: TestDocument) {
  return mapValues(encodeDocument(document), (value) =>
    value instanceof Uint8Array ? Bytes.fromUint8Array(value) : value,
  );
}

/** Commits exactly `writes` in one transaction. */
export async function commitAs(userId: string, writes: TestDocument[]) {
  const firestore = getClientFirestore(userId);
  const outcome = await getOutcome(
    runTransaction(firestore, async (transaction) => {
      for (const write of writes) {
        transaction.set(doc(firestore, getPath(write)), encodeClientDocument(write));
      }
    }),
  );
  if (outcome === 'allowed') writes.forEach((write) => recordChange(getPath(write), write));
  return outcome;
}

function prepareParentWrites(userId: string, document: TestDocument) {
  if (document.collection === 'slots') {
    const timetableKey = parseTimetableId(String(document.timetableId));
    const timetable = buildTimetable({ ...timetableKey, updatedBy: userId });
    return [prepareWrite(toTestDocument('timetables', timetable))];
  }
  if (document.collection === 'periodTimes' || document.collection === 'bellSchedules') {
    return [prepareWrite(getStoredDocument(`semesters/${document.semesterId}`)!)];
  }
  return [];
}

/** Writes `document` as the app does: with its metadata and, if it has one, its versioned parent. */
export function saveAs(userId: string, document: TestDocument, overrides: TestFields = {}) {
  return commitAs(userId, [
    prepareWrite(document, overrides),
    ...prepareParentWrites(userId, document),
  ]);
}

export function saveAsWriter(document: TestDocument, overrides: TestFields = {}) {
  return saveAs(getWriterId(document), document, overrides);
}

/** Expects that `document` is denied with `invalidFields` and allowed with `validFields`. */
export async function expectInvalidFields(
  document: TestDocument,
  invalidFields: TestFields,
  validFields: TestFields = {},
) {
  expect(await saveAsWriter(document, invalidFields)).toBe('denied');
  expect(await saveAsWriter(document, validFields)).toBe('allowed');
}

/** Returns the users for whom `sendRead` is allowed. */
export async function listReaders(sendRead: (userId: string) => Promise<Outcome>) {
  const userIds = Object.values(USERS);
  const outcomes = await Promise.all(userIds.map(sendRead));
  return userIds.filter((_, index) => outcomes[index] === 'allowed');
}

/** Returns the users for whom `sendWrite` is allowed in the state that `seedState` creates. */
export async function listWriters(
  seedState: () => Promise<void>,
  sendWrite: (userId: string) => Promise<Outcome>,
) {
  const writerIds = [];
  await seedState();
  for (const userId of Object.values(USERS)) {
    if ((await sendWrite(userId)) === 'denied') continue;
    writerIds.push(userId);
    await resetDatabase();
    await seedState();
  }
  return writerIds;
}
