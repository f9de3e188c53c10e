import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { memoize } from 'es-toolkit/function';
import { mapValues, omit, omitBy } from 'es-toolkit/object';
import { isUndefined } from 'es-toolkit/predicate';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { setLogLevel, type Firestore } from 'firebase/firestore';
import { isTimestampField } from '@/lib/documents/metadata';
import { BASELINE, USERS } from './baseline';
import { getPath, type TestDocument, type TestFields } from './documents';

// Jest loads this module once per test file, so each file has its own project.
const projectId = `demo-rules-${randomUUID().slice(0, 8)}`;
const adminApp = initializeApp({ projectId }, projectId);
const adminFirestore = getFirestore(adminApp);

const baselineByPath = new Map(BASELINE.map((document) => [getPath(document), document]));
/** The differences from the baseline. `undefined` marks a deleted document. */
const changesByPath = new Map<string, TestDocument | undefined>();

let environment: RulesTestEnvironment;

export const getClientFirestore = memoize((userId: string) => {
  const context =
    userId === USERS.signedOut
      ? environment.unauthenticatedContext()
      : environment.authenticatedContext(userId);
  return context.firestore() as unknown as Firestore;
});

export function encodeDocument(document: TestDocument): TestFields {
  const fields = omitBy(omit(document, ['collection', 'id']), isUndefined);
  return mapValues(fields, (value, field) =>
    isTimestampField(String(field)) && typeof value === 'number' ? new Date(value) : value,
  );
}

export function getStoredDocument(path: string) {
  return changesByPath.has(path) ? changesByPath.get(path) : baselineByPath.get(path);
}

/** Records a client's write, so that `getStoredDocument` and `resetDatabase` account for it. */
export function recordChange(path: string, document: TestDocument | undefined) {
  changesByPath.set(path, document);
}

async function writeStoredDocuments(paths: string[]) {
  if (paths.length === 0) return;
  const batch = adminFirestore.batch();
  for (const path of paths) {
    const document = getStoredDocument(path);
    if (document) batch.set(adminFirestore.doc(path), encodeDocument(document));
    else batch.delete(adminFirestore.doc(path));
  }
  await batch.commit();
}

/** Stores `document` as the server does, without rules. */
export async function seedDocument(document: TestDocument) {
  recordChange(getPath(document), document);
  await writeStoredDocuments([getPath(document)]);
}

/** Changes `fields` of the stored document at `path`, without rules. */
export async function seedFields(path: string, fields: TestFields) {
  await seedDocument({ ...getStoredDocument(path)!, ...fields });
}

/** Makes `document` nonexistent, without rules. */
export async function purgeDocument(document: TestDocument) {
  recordChange(getPath(document), undefined);
  await writeStoredDocuments([getPath(document)]);
}

export async function resetDatabase() {
  const changedPaths = [...changesByPath.keys()];
  changesByPath.clear();
  await writeStoredDocuments(changedPaths);
}

/** Loads `firestore.rules` and restores the baseline after each test of the calling file. */
export function setUpDatabase() {
  beforeAll(async () => {
    // The SDK logs each expected denial.
    setLogLevel('silent');
    const rules = readFileSync('firestore.rules', 'utf8');
    environment = await initializeTestEnvironment({ projectId, firestore: { rules } });
    await writeStoredDocuments([...baselineByPath.keys()]);
  });

  afterEach(resetDatabase);

  afterAll(async () => {
    await environment.clearFirestore();
    await environment.cleanup();
    await deleteApp(adminApp);
  });
}
