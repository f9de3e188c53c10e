import { ADMINS, MEMBERS, OWNERS, STUDENT_READERS, TEACHERS, USERS } from './support/baseline';
import { purgeDocument, seedDocument, setUpDatabase } from './support/database';
import { toTombstone, type TestDocument } from './support/documents';
import { deleteAs, getAs, listReaders, listWriters, saveAs } from './support/requests';
import {
  DELETABLE_SAMPLE_NAMES,
  SAMPLE_NAMES,
  SAMPLES,
  getWriterId,
  type SampleName,
} from './support/samples';

setUpDatabase();

const { owner, admin } = USERS;
const SIGNED_IN = Object.values(USERS).filter((userId) => userId !== USERS.signedOut);

const ACCESS: Record<SampleName, { get: string[]; create: string[]; update: string[] }> = {
  school: { get: MEMBERS, create: [], update: ADMINS },
  semester: { get: MEMBERS, create: ADMINS, update: ADMINS },
  periodTime: { get: MEMBERS, create: ADMINS, update: ADMINS },
  bellSchedule: { get: MEMBERS, create: ADMINS, update: ADMINS },
  calendarDay: { get: MEMBERS, create: ADMINS, update: ADMINS },
  schoolClass: { get: MEMBERS, create: TEACHERS, update: OWNERS },
  student: { get: STUDENT_READERS, create: TEACHERS, update: OWNERS },
  staff: { get: MEMBERS, create: TEACHERS, update: [owner] },
  classTimetable: { get: MEMBERS, create: OWNERS, update: OWNERS },
  studentTimetable: { get: STUDENT_READERS, create: OWNERS, update: OWNERS },
  classSlot: { get: MEMBERS, create: OWNERS, update: OWNERS },
  studentSlot: { get: STUDENT_READERS, create: OWNERS, update: OWNERS },
  goal: { get: TEACHERS, create: OWNERS, update: OWNERS },
  evaluation: { get: TEACHERS, create: TEACHERS, update: [owner] },
  lessonEvaluation: { get: TEACHERS, create: TEACHERS, update: [owner] },
  lessonPlan: { get: TEACHERS, create: TEACHERS, update: [owner] },
  lessonLog: { get: TEACHERS, create: TEACHERS, update: [owner] },
  record: { get: TEACHERS, create: TEACHERS, update: [owner] },
  attachmentChunk: { get: TEACHERS, create: TEACHERS, update: [owner] },
  announcement: { get: MEMBERS, create: ADMINS, update: [admin] },
  announcementRead: { get: [owner, ...ADMINS], create: MEMBERS, update: [owner] },
  notificationPref: { get: [owner], create: SIGNED_IN, update: [owner] },
};

function findOwnerField(sample: TestDocument) {
  return ['ownerTeacherId', 'authorId', 'userId'].find((field) => field in sample);
}

function updateAs(userId: string, sample: TestDocument) {
  return saveAs(userId, 'updatedBy' in sample ? { ...sample, updatedBy: userId } : sample);
}

/** Writes `sample` with `userId` as its owner or author. */
function createAs(userId: string, sample: TestDocument) {
  const ownerField = findOwnerField(sample);
  const id = sample.collection === 'notificationPrefs' ? userId : sample.id;
  return updateAs(userId, ownerField ? { ...sample, id, [ownerField]: userId } : sample);
}

describe.each(SAMPLE_NAMES)('%s', (name) => {
  const sample = SAMPLES[name];
  const expected = ACCESS[name];
  const seedSample = () => seedDocument(sample);

  test('get', async () => {
    await seedSample();
    expect(await listReaders((userId) => getAs(userId, sample))).toEqual(expected.get);
  });

  test('create', async () => {
    const writers = await listWriters(
      () => purgeDocument(sample),
      (userId) => createAs(userId, sample),
    );
    expect(writers).toEqual(expected.create);
  });

  test('update', async () => {
    const writers = await listWriters(seedSample, (userId) => updateAs(userId, sample));
    expect(writers).toEqual(expected.update);
  });

  test('tombstone', async () => {
    const writers = await listWriters(seedSample, (userId) => saveAs(userId, toTombstone(sample)));
    expect(writers).toEqual(DELETABLE_SAMPLE_NAMES.includes(name) ? expected.update : []);
  });

  test('hard delete', async () => {
    const writers = await listWriters(seedSample, (userId) => deleteAs(userId, sample));
    expect(writers).toEqual(name === 'attachmentChunk' ? [owner] : []);
  });
});

describe.each(SAMPLE_NAMES.filter((name) => findOwnerField(SAMPLES[name])))('%s', (name) => {
  const sample = SAMPLES[name];

  test('only the named owner or author creates it', async () => {
    const writers = await listWriters(
      () => purgeDocument(sample),
      (userId) => saveAs(userId, sample),
    );
    expect(writers).toEqual([getWriterId(sample)]);
  });
});
