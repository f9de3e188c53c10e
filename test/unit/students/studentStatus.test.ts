import { getStudentStatus } from '@/lib/students/studentStatus';

const DEFAULTS = { room: '', location: 'special', schoolClass: null, slots: [], staff: [] };
const MATH = { ...DEFAULTS, subject: 'Math', start: '09:00', end: '09:40', room: 'Room 104' };
const MUSIC = { ...DEFAULTS, subject: 'Music', start: '09:50', end: '10:30' };

test.each([
  ['08:59', 'next'],
  ['09:00', 'current'],
  ['09:40', 'next'],
  ['10:30', 'finished'],
])('the status at %s is "%s"', (time, expectedKind) => {
  expect(getStudentStatus('student1', [MATH, MUSIC], time).kind).toBe(expectedKind);
});

test.each([
  ['class', 'class1', 'Now: Math · Room 104 · with Rosa'],
  ['student', 'student1', 'Now: Math · Room 104 · with Rosa'],
  ['student', 'classmate1', 'Now: Math · Room 104'],
])('staff on the slot of %s %s give "%s"', (ownerType, ownerId, expectedText) => {
  const lesson = {
    ...MATH,
    slots: [{ ownerType, ownerId, staffIds: ['staff1'] }],
    staff: [{ id: 'staff1', name: 'Rosa' }],
  };
  expect(getStudentStatus('student1', [lesson], '09:10').text).toBe(expectedText);
});

test('the viewing staff member is named "you"', () => {
  const lesson = {
    ...MATH,
    slots: [{ ownerType: 'class', staffIds: ['staff1'] }],
    staff: [{ id: 'staff1', name: 'Rosa' }],
  };
  expect(getStudentStatus('student1', [lesson], '09:10', 'staff1').text).toBe(
    'Now: Math · Room 104 · with you',
  );
});

test('a lesson without a room names its class', () => {
  const lesson = { ...MUSIC, schoolClass: { name: '3-1' } };
  expect(getStudentStatus('student1', [lesson], '10:00').text).toBe('Now: Music · 3-1');
});

test('a clash names both lessons', () => {
  const lessons = [MATH, { ...MATH, subject: 'Speech' }];
  expect(getStudentStatus('student1', lessons, '09:10').text).toBe('Clash now: Math and Speech');
});

test('a day without lessons has the status "noLessons"', () => {
  expect(getStudentStatus('student1', [], '09:10').kind).toBe('noLessons');
});
