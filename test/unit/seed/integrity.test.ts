import { difference, intersection, uniq, windowed } from 'es-toolkit/array';

import {
  buildEmptySchool,
  buildGeneratedSchool,
  buildSampleSchool,
  type SeededSchool,
  type SeedOptions,
} from '@/dev/seed';
import type { CollectionName } from '@/types/collections';
import type { SyncedDocument } from '@/types/primitives';

const OPTIONS = { today: '2026-10-14', timeZone: 'Asia/Seoul', serverTime: Date.UTC(2026, 0, 1) };

const REFERENCE_FIELDS: [CollectionName, string[]][] = [
  ['schools', ['schoolId']],
  ['memberships', ['userId', 'authorId', 'updatedBy', 'membershipId']],
  ['memberships', ['teacherId', 'ownerTeacherId', 'coTeacherIds']],
  ['semesters', ['semesterId']],
  ['bellSchedules', ['bellScheduleId']],
  ['schoolClasses', ['inclusiveClassId', 'specialClassId']],
  ['students', ['studentId', 'studentIds', 'absentStudentIds']],
  ['staff', ['staffId', 'staffIds']],
  ['timetables', ['timetableId']],
  ['slots', ['slotId']],
  ['goals', ['goalId', 'goalIds']],
  ['announcements', ['announcementId']],
];

const BUILDERS: Record<string, (options: SeedOptions) => SeededSchool> = {
  sample: buildSampleSchool,
  empty: (options) => buildEmptySchool({ ...options, withSemester: true }),
  generated: (options) => buildGeneratedSchool({ ...options, size: 'usual', randomSeed: 1 }),
};

function listFieldValues({ data }: SeededSchool, fieldNames: string[]) {
  return Object.values<readonly SyncedDocument[]>(data)
    .flat()
    .flatMap((document) => Object.entries(document))
    .filter(([fieldName, value]) => fieldNames.includes(fieldName) && value !== null)
    .flatMap(([, value]) => value);
}

function listIdentifiers(school: SeededSchool) {
  const emails = Object.values(school.accounts).map(({ email }) => email);
  return [...listFieldValues(school, ['id']), ...emails];
}

describe.each(Object.entries(BUILDERS))('the %s school', (_name, buildSchool) => {
  const school = buildSchool(OPTIONS);

  test.each(REFERENCE_FIELDS)(
    'has a document in %s for each of %j',
    (collectionName, fieldNames) => {
      const ids = school.data[collectionName].map(({ id }) => id);
      expect(difference(listFieldValues(school, fieldNames), ids)).toEqual([]);
    },
  );

  test('has no duplicate id or e-mail address', () => {
    const identifiers = listIdentifiers(school);
    expect(uniq(identifiers)).toHaveLength(identifiers.length);
  });

  test('shares no id or e-mail address with a copy that has another prefix', () => {
    const copy = buildSchool({ ...OPTIONS, prefix: 'copy' });
    expect(intersection(listIdentifiers(school), listIdentifiers(copy))).toEqual([]);
  });

  test('has each updatedAt before serverTime, even when today is later', () => {
    expect(Math.max(...listFieldValues(school, ['updatedAt']))).toBeLessThan(OPTIONS.serverTime);
  });

  test('spaces updatedAt by at least 5 seconds within a collection', () => {
    const intervals = Object.values<readonly SyncedDocument[]>(school.data).flatMap((documents) =>
      windowed(documents, 2).map(([previous, next]) => next!.updatedAt - previous!.updatedAt),
    );
    expect(Math.min(...intervals)).toBeGreaterThanOrEqual(5_000);
  });
});

test('a prefix that contains the derived id separator is rejected', () => {
  expect(() => buildEmptySchool({ ...OPTIONS, prefix: 'a_b' })).toThrow('prefix must match');
});
