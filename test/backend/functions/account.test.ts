import { readFileSync } from 'node:fs';

import { without } from 'es-toolkit/array';
import { getAuth } from 'firebase-admin/auth';

import { buildNotificationPref } from '@/test/support/builders';

import { firestore, getOutcome, readDocument, signIn, writeDocument } from './support/backend';
import { createSchool, createSoloSchool } from './support/school';

const createAuthUser = ({ userId }) => getAuth().createUser({ uid: userId });

async function hasAuthUser({ userId }) {
  const { users } = await getAuth().getUsers([{ uid: userId }]);
  return users.length === 1;
}

function listSchoolCollections() {
  const matches = readFileSync('firestore.rules', 'utf8').matchAll(/match \/(\w+)\/\{/g);
  return without(
    Array.from(matches, ([, name]) => name),
    'databases',
    'notificationPrefs',
  );
}

describe('updateDisplayName', () => {
  test('renames the membership and the Auth user', async () => {
    const { teacher } = await createSchool();
    await createAuthUser(teacher);

    await teacher.call('updateDisplayName', { displayName: ' 김하늘 ' });

    expect(await readDocument('memberships', teacher.userId)).toMatchObject({
      displayName: '김하늘',
    });
    expect(await getAuth().getUser(teacher.userId)).toMatchObject({ displayName: '김하늘' });
  });

  test('is refused after expiry', async () => {
    const { teacher } = await createSchool({ subscriptionStatus: 'expired' });
    const call = teacher.call('updateDisplayName', { displayName: 'Dana' });
    expect(await getOutcome(call)).toBe('subscriptionExpired');
  });
});

describe('deleteAccount', () => {
  async function deleteAccount(user, input = {}) {
    await createAuthUser(user);
    return user.call('deleteAccount', { schoolName: null, successorId: null, ...input });
  }

  test('deletes the Auth user and preferences of a user without a school', async () => {
    const user = signIn();
    await writeDocument('notificationPrefs', buildNotificationPref({ userId: user.userId }));

    await deleteAccount(user);

    expect(await hasAuthUser(user)).toBe(false);
    expect(await readDocument('notificationPrefs', user.userId)).toBeUndefined();
  });

  test('hands a member’s students to an administrator, also after expiry', async () => {
    const { admin, teacher, addStudent } = await createSchool({ subscriptionStatus: 'expired' });
    const studentId = await addStudent({ ownerTeacherId: teacher.userId });
    await deleteAccount(teacher);
    expect(await readDocument('students', studentId)).toMatchObject({
      ownerTeacherId: admin.userId,
    });
  });

  test('does not delete a school that has other members', async () => {
    const { admin } = await createSchool({ name: 'Oak Park' });
    expect(await getOutcome(deleteAccount(admin, { schoolName: 'Oak Park' }))).toBe(
      'successorRequired',
    );
    expect(await hasAuthUser(admin)).toBe(true);
  });

  test.each([null, 'Oak'])(
    'refuses the only member with the school name %j',
    async (schoolName) => {
      const { admin } = await createSoloSchool({ name: 'Oak Park' });
      expect(await getOutcome(deleteAccount(admin, { schoolName }))).toBe('schoolNameMismatch');
    },
  );

  test('deletes the only member’s school from every collection in the rules', async () => {
    const { schoolId, admin, write } = await createSoloSchool({ name: 'Oak Park' });
    const collectionNames = listSchoolCollections();
    await Promise.all(
      without(collectionNames, 'schools').map((name) => write(name, { id: schoolId })),
    );

    await deleteAccount(admin, { schoolName: ' oak  park ' });

    const snapshots = await firestore.getAll(
      ...collectionNames.map((name) => firestore.doc(`${name}/${schoolId}`)),
    );
    expect(collectionNames).toEqual(expect.arrayContaining(['schools', 'attachmentChunks']));
    expect(snapshots.filter(({ exists }) => exists).map(({ ref }) => ref.path)).toEqual([]);
  });

  test('leaves other schools intact', async () => {
    const { admin } = await createSoloSchool({ name: 'Oak Park' });
    const studentId = await (await createSoloSchool({ name: 'Oak Park' })).addStudent();
    await deleteAccount(admin, { schoolName: 'Oak Park' });
    expect(await readDocument('students', studentId)).toMatchObject({ deleted: false });
  });
});
