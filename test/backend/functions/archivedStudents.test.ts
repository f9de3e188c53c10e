import { createBackend } from '@/backend/src/createBackend';
import { buildSlot, buildTimetable } from '@/test/support/builders';

import { firestore, readDocument, readSnapshot } from './support/backend';
import { createSchool } from './support/school';

const backend = createBackend({});

let school;
let studentId;
let staffId;
let timetableId;
let slotId;

/** Updates the document without running its trigger, and resolves to the trigger's event. */
async function captureUpdate(collectionName, id, fields) {
  const before = await readSnapshot(collectionName, id);
  await before.ref.update(fields);
  return { data: { before, after: await readSnapshot(collectionName, id) } };
}

async function updateStudent(fields) {
  await backend.onStudentUpdate.run(await captureUpdate('students', studentId, fields));
}

async function saveSlot(fields) {
  await firestore.doc(`slots/${slotId}`).update(fields);
  await backend.onSlotWrite.run(
    await captureUpdate('timetables', timetableId, { editIds: ['laterEdit'] }),
  );
}

async function readSlotStaffIds(id = slotId) {
  return (await readDocument('slots', id)).staffIds;
}

beforeEach(async () => {
  school = await createSchool();
  studentId = await school.addStudent();
  staffId = await school.addStaff({ studentIds: [studentId] });
  timetableId = await school.write('timetables', buildTimetable({ ownerId: studentId }));
  slotId = await school.write('slots', buildSlot({ ownerId: studentId, staffIds: [staffId] }));
});

describe('archiving', () => {
  test('removes the staff from the student’s slots', async () => {
    await updateStudent({ archived: true });
    expect(await readSlotStaffIds()).toEqual([]);
  });

  test('keeps the staff of another student’s slots', async () => {
    const slot = buildSlot({ ownerId: await school.addStudent(), staffIds: [staffId] });
    await school.write('slots', slot);
    await updateStudent({ archived: true });
    expect(await readSlotStaffIds(slot.id)).toEqual([staffId]);
  });

  test('also removes the staff that a later save names', async () => {
    await updateStudent({ archived: true });
    await saveSlot({ staffIds: [staffId] });
    expect(await readSlotStaffIds()).toEqual([]);
  });
});

describe('restoring', () => {
  beforeEach(() => updateStudent({ archived: true }));

  test('returns the staff to the slots', async () => {
    await updateStudent({ archived: false });
    expect(await readSlotStaffIds()).toEqual([staffId]);
  });

  test('includes the staff that were named while the student was archived', async () => {
    const laterStaffId = await school.addStaff();
    await saveSlot({ staffIds: [laterStaffId] });
    await updateStudent({ archived: false });
    expect(await readSlotStaffIds()).toEqual([staffId, laterStaffId]);
  });

  test('omits a staff entry that was removed', async () => {
    await school.admin.call('removeStaff', { staffId });
    await updateStudent({ archived: false });
    expect(await readSlotStaffIds()).toEqual([]);
  });

  test('writes no staff to a deleted slot', async () => {
    await saveSlot({ deleted: true });
    await updateStudent({ archived: false });
    expect(await readSlotStaffIds()).toEqual([]);
  });

  test('a second time omits the staff that were removed from the slot in between', async () => {
    await updateStudent({ archived: false });
    await saveSlot({ staffIds: [] });
    await updateStudent({ archived: true });
    await updateStudent({ archived: false });
    expect(await readSlotStaffIds()).toEqual([]);
  });

  test('changes only updatedAt of the assigned staff entry', async () => {
    const { updatedAt, ...fields } = await readDocument('staff', staffId);
    await updateStudent({ archived: false });
    const staff = await readDocument('staff', staffId);
    expect(staff).toMatchObject(fields);
    expect(staff.updatedAt.toMillis()).toBeGreaterThan(updatedAt.toMillis());
  });
});

test('a repeated archive event loses no staff', async () => {
  const event = await captureUpdate('students', studentId, { archived: true });
  await backend.onStudentUpdate.run(event);
  await backend.onStudentUpdate.run(event);
  await updateStudent({ archived: false });
  expect(await readSlotStaffIds()).toEqual([staffId]);
});

test('an archive event that arrives after the restore keeps the staff', async () => {
  const event = await captureUpdate('students', studentId, { archived: true });
  await updateStudent({ archived: false });
  await backend.onStudentUpdate.run(event);
  expect(await readSlotStaffIds()).toEqual([staffId]);
});

test('renaming a student does not write the staff entry', async () => {
  const staff = await readDocument('staff', staffId);
  await updateStudent({ name: 'Mina Park' });
  expect(await readDocument('staff', staffId)).toEqual(staff);
});
