import { getStudentStatus } from '@/lib/students/studentStatus';

const DEFAULTS = { room: '', location: 'special', schoolClass: null, staff: [] };
const MATH = {
  ...DEFAULTS,
  subject: 'Math',
  start: '09:00',
  end: '09:40',
  room: 'Room 104',
  staff: [{ name: 'Rosa' }],
};
const MUSIC = {
  ...DEFAULTS,
  subject: 'Music',
  start: '09:50',
  end: '10:30',
  schoolClass: { name: '3-1' },
};

test.each([
  ['08:59', 'next'],
  ['09:00', 'current'],
  ['09:40', 'next'],
  ['10:30', 'finished'],
])('the status at %s is "%s"', (time, expectedKind) => {
  expect(getStudentStatus([MATH, MUSIC], time).kind).toBe(expectedKind);
});

test('a current lesson names its room and staff', () => {
  expect(getStudentStatus([MATH], '09:10').text).toBe('Now: Math · Room 104 · with Rosa');
});

test('a lesson without a room names its class', () => {
  expect(getStudentStatus([MUSIC], '10:00').text).toBe('Now: Music · 3-1');
});

test('a clash names both lessons', () => {
  const lessons = [MATH, { ...MATH, subject: 'Speech' }];
  expect(getStudentStatus(lessons, '09:10').text).toBe('Clash now: Math and Speech');
});

test('a day without lessons has the status "noLessons"', () => {
  expect(getStudentStatus([], '09:10').kind).toBe('noLessons');
});
