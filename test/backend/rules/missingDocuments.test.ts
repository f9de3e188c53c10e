import { without } from 'es-toolkit/array';
import { TEACHERS, USERS } from './support/baseline';
import { purgeDocument, setUpDatabase } from './support/database';
import { deleteAs, getAs, listReaders, listWriters } from './support/requests';
import { SAMPLE_NAMES, SAMPLES } from './support/samples';

setUpDatabase();

// A missing document has no `schoolId` to compare.
const TEACHERS_OF_ANY_SCHOOL = [...TEACHERS, USERS.otherSchoolAdmin];

test.each(without(SAMPLE_NAMES, 'school', 'announcementRead', 'notificationPref'))(
  'teachers get a missing %s',
  async (name) => {
    await purgeDocument(SAMPLES[name]);
    const readers = await listReaders((userId) => getAs(userId, SAMPLES[name]));
    expect(readers).toEqual(TEACHERS_OF_ANY_SCHOOL);
  },
);

test.each([
  ['memberships', USERS.nonMember, [USERS.nonMember]],
  ['notificationPrefs', USERS.assignedStaff, [USERS.assignedStaff]],
  ['announcementReads', `announcement1_${USERS.assignedStaff}`, [USERS.assignedStaff]],
  ['schools', 'school3', []],
  ['inviteCodes', 'K7QM4XWD', []],
  ['subscriptionCodes', 'hash', []],
])('the missing document %s/%s is readable by %j', async (collection, id, expectedReaders) => {
  expect(await listReaders((userId) => getAs(userId, { collection, id }))).toEqual(expectedReaders);
});

test('teachers delete a missing attachmentChunk', async () => {
  const chunk = SAMPLES.attachmentChunk;
  const writers = await listWriters(
    () => purgeDocument(chunk),
    (userId) => deleteAs(userId, chunk),
  );
  expect(writers).toEqual(TEACHERS_OF_ANY_SCHOOL);
});
