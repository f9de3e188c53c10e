import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { encodeFields } from '@/backend/src/database/encoding';
import { createLocalPushReceiver } from '@/dev/push/localPushReceiver';
import { localPushSender } from '@/dev/push/localPushSender';
import { DEV_PROJECT_ID } from '@/dev/settings';
import { buildSlot, buildStudent, buildTimetable } from '@/test/support/builders';

const app = initializeApp({ projectId: DEV_PROJECT_ID });
let unsubscribe;

afterEach(() => {
  unsubscribe();
  jest.restoreAllMocks();
});
afterAll(() => deleteApp(app));

/** Subscribes as `userId`, runs `action`, and resolves to the first payload received. */
async function receiveFirstPush(userId, action) {
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  const emitter = new EventEmitter();
  const firestoreHost = process.env.FIRESTORE_EMULATOR_HOST;
  const receiver = createLocalPushReceiver({ firestoreHost, getUserId: () => userId });
  unsubscribe = receiver.onReceive((payload) => emitter.emit('push', payload));
  const firstPush = once(emitter, 'push');

  // Messages count as new only after the first poll.
  await fetchSpy.mock.results[0].value;
  await action();
  return (await firstPush)[0];
}

function sendPush(userId, title) {
  const target = { kind: 'announcement', announcementId: 'announcement1' };
  return localPushSender.send([userId], { title, body: '', target });
}

test('the receiver delivers only the signed-in user’s new messages', async () => {
  const userId = randomUUID();
  await sendPush(userId, 'Earlier');

  const payload = await receiveFirstPush(userId, async () => {
    await sendPush(randomUUID(), 'For another user');
    await sendPush(userId, 'New');
  });

  expect(payload.title).toBe('New');
});

test('a save reaches the student’s teacher through the Functions emulator', async () => {
  const student = buildStudent({
    id: randomUUID(),
    schoolId: randomUUID(),
    ownerTeacherId: randomUUID(),
  });
  const key = { schoolId: student.schoolId, ownerId: student.id };
  const timetable = buildTimetable({ ...key, editIds: ['edit1'] });
  const documents = { students: student, timetables: timetable, slots: buildSlot(key) };
  const batch = getFirestore().batch();
  for (const [name, { id, ...fields }] of Object.entries(documents)) {
    batch.set(getFirestore().doc(`${name}/${id}`), encodeFields(fields));
  }

  const payload = await receiveFirstPush(student.ownerTeacherId, () => batch.commit());

  expect(payload.target).toEqual({ kind: 'timetable', timetableId: timetable.id });
});
