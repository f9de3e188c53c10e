import { buildListItems } from '@/lib/timetables/listItems';

import { buildRosterSchedule, jose, mina, specialClass } from './roster';

function listStudentItems(query: string) {
  return buildListItems(buildRosterSchedule(), [specialClass, mina, jose], {
    ownerType: 'student',
    query,
    userId: 'teacher2',
  });
}

test('the user’s own students come first', () => {
  expect(listStudentItems('')).toEqual([
    { owner: jose, sectionLabel: 'My students' },
    { owner: mina, sectionLabel: 'Other students' },
  ]);
});

test('search ignores case and accents', () => {
  expect(listStudentItems(' NUNEZ ')).toMatchObject([{ owner: jose }]);
});

test('search finds a student by class name', () => {
  expect(listStudentItems('sunflower')).toMatchObject([{ owner: mina }]);
});
