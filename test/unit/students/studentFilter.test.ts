import { filterStudents } from '@/lib/students/studentFilter';
import { hasStudentNamed } from '@/lib/students/studentForm';
import { buildStudent } from '@/test/support/builders';

const STUDENTS = [
  buildStudent({ id: 'owned', name: 'Núñez, José', inclusiveClassId: 'inclusive1' }),
  buildStudent({
    id: 'coTaught',
    name: '김하늘',
    ownerTeacherId: 'teacher2',
    coTeacherIds: ['teacher1'],
  }),
  buildStudent({
    id: 'other',
    name: 'Liam O’Connor',
    ownerTeacherId: 'teacher2',
    specialClassId: 'special1',
  }),
  buildStudent({ id: 'archived', name: 'Ava Thompson', archived: true }),
];

function listMatchingIds(filter) {
  return filterStudents(
    STUDENTS,
    { view: 'all', query: '', classId: null, ...filter },
    'teacher1',
  ).map(({ id }) => id);
}

test.each([
  ['mine', ['owned', 'coTaught']],
  ['all', ['owned', 'coTaught', 'other']],
  ['archived', ['archived']],
])('the view "%s" lists %j', (view, expectedIds) => {
  expect(listMatchingIds({ view })).toEqual(expectedIds);
});

test.each([
  ['inclusive1', 'owned'],
  ['special1', 'other'],
])('the class filter %s lists its student', (classId, expectedId) => {
  expect(listMatchingIds({ classId })).toEqual([expectedId]);
});

test.each([
  [' jose NUNEZ ', 'owned'],
  ['하늘', 'coTaught'],
  ["o'connor", 'other'],
])('the query "%s" finds its student', (query, expectedId) => {
  expect(listMatchingIds({ query })).toEqual([expectedId]);
});

test.each([
  ['ava  THOMPSON', true],
  ['Ava', false],
])('"%s" is a duplicate name: %s', (name, expected) => {
  expect(hasStudentNamed(STUDENTS, name)).toBe(expected);
});
