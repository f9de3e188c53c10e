import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit/math';

import { createBackend } from '@/backend/src/createBackend';
import { encodeFields } from '@/backend/src/database/encoding';
import { WEEKDAYS } from '@/constants/enums';
import { getTimetableId } from '@/lib/documents/ids';
import { getNextRevision } from '@/lib/documents/metadata';
import { buildNotificationPref, buildSlot, buildTimetable } from '@/test/support/builders';

import {
  createPushRecorder,
  firestore,
  getSortedUserIds,
  readSnapshot,
  writeDocument,
} from './support/backend';
import { addLinkedAide, createSchool } from './support/school';

/** `teacher` owns the timetable, `admin` co-teaches it, and `aide` is linked but unassigned. */
async function createTimetableFixture(ownerType = 'student') {
  const school = await createSchool();
  const teachers = { ownerTeacherId: school.teacher.userId, coTeacherIds: [school.admin.userId] };
  const addOwner = ownerType === 'student' ? school.addStudent : school.addClass;
  const key = { semesterId: 'semester1', ownerType, ownerId: await addOwner(teachers) };
  const timetableId = getTimetableId(key);

  async function captureEvent(write) {
    const before = await readSnapshot('timetables', timetableId);
    await write(before);
    return { data: { before, after: await readSnapshot('timetables', timetableId) } };
  }

  /** Commits `slots` with the timetable's next version, as `teacher`. */
  function saveSlots(slots, timetableFields = {}) {
    return captureEvent((before) => {
      const batch = firestore.batch();
      const addWrite = (name, { id, ...fields }) =>
        batch.set(
          firestore.doc(`${name}/${id}`),
          encodeFields({ ...fields, schoolId: school.schoolId }),
        );
      const revision = getNextRevision(before.data(), randomUUID());
      const updatedBy = school.teacher.userId;
      addWrite(
        'timetables',
        buildTimetable({ ...key, ...revision, updatedBy, ...timetableFields }),
      );
      for (const slot of slots) addWrite('slots', buildSlot({ ...key, ...slot }));
      return batch.commit();
    });
  }

  return {
    ...school,
    ...key,
    timetableId,
    aide: await addLinkedAide(school),
    captureEvent,
    saveSlots,
  };
}

async function collectPushes(...events) {
  const { pushes, pushSender } = createPushRecorder();
  await Promise.all(events.map((event) => createBackend({ pushSender }).onSlotWrite.run(event)));
  return pushes;
}

async function expectRecipients(event, users) {
  expect(getSortedUserIds(await collectPushes(event))).toEqual(getSortedUserIds(users));
}

test('a 30-slot save makes one push per recipient, even when the trigger fires twice', async () => {
  const { admin, aide, saveSlots } = await createTimetableFixture();
  const event = await saveSlots(
    WEEKDAYS.flatMap((weekday) =>
      range(1, 7).map((period) => ({ weekday, period, staffIds: [aide.staffId] })),
    ),
  );
  expect(getSortedUserIds(await collectPushes(event, event))).toEqual(
    getSortedUserIds([admin, aide]),
  );
});

test('the push opens the timetable and names no student', async () => {
  const { admin, timetableId, saveSlots } = await createTimetableFixture();
  await saveSlots([{ period: 1 }]);

  const event = await saveSlots([{ period: 1, subject: 'Reading with Mina' }, { period: 2 }]);

  expect(await collectPushes(event)).toEqual([
    {
      userId: admin.userId,
      title: 'Schedule changed',
      body: '2 lessons changed. Open the timetable to see them.',
      target: { kind: 'timetable', timetableId },
    },
  ]);
});

test('a co-teacher’s save of a class timetable notifies the owner', async () => {
  const { admin, teacher, saveSlots } = await createTimetableFixture('class');
  await expectRecipients(await saveSlots([{}], { updatedBy: admin.userId }), [teacher]);
});

test.each([
  ['taken off a slot', { staffIds: [] }],
  ['whose slot is deleted', { deleted: true }],
])('an aide %s is notified', async (_description, slot) => {
  const { admin, aide, saveSlots } = await createTimetableFixture();
  await saveSlots([{ staffIds: [aide.staffId] }]);
  await expectRecipients(await saveSlots([slot]), [admin, aide]);
});

test('an aide assigned to the student is notified', async () => {
  const fixture = await createTimetableFixture();
  const assignedAide = await addLinkedAide(fixture, { studentIds: [fixture.ownerId] });
  await expectRecipients(await fixture.saveSlots([{}]), [fixture.admin, assignedAide]);
});

test('an aide whose slot is unchanged is not notified', async () => {
  const { admin, aide, saveSlots } = await createTimetableFixture();
  await saveSlots([{ period: 1, staffIds: [aide.staffId] }]);
  await expectRecipients(await saveSlots([{ period: 2 }]), [admin]);
});

test('a trigger that runs after a later save uses the slots of its own save', async () => {
  const { admin, aide, saveSlots } = await createTimetableFixture();
  const firstEvent = await saveSlots([{}]);
  await saveSlots([{ staffIds: [aide.staffId] }]);
  await expectRecipients(firstEvent, [admin]);
});

test('deleting a class notifies the aides of its slots', async () => {
  const { teacher, aide, ownerId, saveSlots, captureEvent } = await createTimetableFixture('class');
  await saveSlots([{ staffIds: [aide.staffId] }]);
  const event = await captureEvent(() => teacher.call('deleteClass', { classId: ownerId }));
  await expectRecipients(event, [aide]);
});

test('a user who turned schedule changes off is not notified', async () => {
  const { admin, aide, saveSlots } = await createTimetableFixture();
  await writeDocument(
    'notificationPrefs',
    buildNotificationPref({ userId: admin.userId, changes: false }),
  );
  await expectRecipients(await saveSlots([{ staffIds: [aide.staffId] }]), [aide]);
});

test('a save that changes no slot sends nothing', async () => {
  const { saveSlots } = await createTimetableFixture();
  await saveSlots([{}]);
  await expectRecipients(await saveSlots([{}]), []);
});

test('a write without a new edit id sends nothing', async () => {
  const { saveSlots } = await createTimetableFixture();
  await expectRecipients(await saveSlots([{}], { editIds: [] }), []);
});

test('a save of an archived student’s timetable notifies no one', async () => {
  const { aide, ownerId, saveSlots } = await createTimetableFixture();
  await firestore.doc(`students/${ownerId}`).update({ archived: true });
  await expectRecipients(await saveSlots([{ staffIds: [aide.staffId] }]), []);
});
