import { formatShortNames, getShortName } from '@/lib/format/shortNames';
import { getUserDay } from '@/lib/schedule/userDay';
import { formatDayHeading, formatGreeting } from '@/lib/today/headings';
import { formatLine } from '@/lib/today/lessonText';
import {
  buildBellSchedule,
  buildMembership,
  buildSchoolClass,
  buildStaff,
  buildStudent,
} from '@/test/support/builders';
import { buildClassSlot, buildSchedule } from '@/test/support/schedules';

const MONDAY = '2026-09-14';

test('getShortName returns the given name', () => {
  expect(getShortName(' José  Núñez')).toBe('José');
});

test.each(['김하늘', 'Núñez, José', '<b>Al</b> & "Bo"', 'Ms. Rivera', 'Mr Okafor'])(
  'getShortName keeps %s whole',
  (name) => {
    expect(getShortName(name)).toBe(name);
  },
);

test('formatShortNames writes a name in full when a peer has the same given name', () => {
  const people = [
    { id: '1', name: 'Ava Thompson' },
    { id: '2', name: 'Mina Kang' },
  ];
  expect(formatShortNames(people, [...people, { id: '3', name: 'Ava Lee' }])).toBe(
    'Ava Thompson, Mina',
  );
});

test.each([
  ['11:59', 'Good morning, Dana'],
  ['12:00', 'Good afternoon, Dana'],
  ['17:00', 'Good evening, Dana'],
])('formatGreeting at %s', (time, expectedGreeting) => {
  expect(formatGreeting('Dana Whitfield', time)).toBe(expectedGreeting);
});

test.each([
  ['Minimum day', 'Monday · Minimum day bells'],
  ['Assembly schedule', 'Monday · Assembly schedule'],
  ['Monday', 'Monday bells'],
])('formatDayHeading names the bell schedule %s', (name, expectedHeading) => {
  const schedule = buildSchedule({ bellSchedules: [buildBellSchedule({ name, weekdays: [1] })] });
  expect(formatDayHeading(getUserDay(schedule, buildMembership(), MONDAY))).toBe(expectedHeading);
});

test('formatLine names the student, class, subject and staff', () => {
  const schedule = buildSchedule({
    schoolClasses: [buildSchoolClass({ id: 'general', name: '3-2', kind: 'inclusive' })],
    students: [buildStudent({ name: 'Theo Lindgren', inclusiveClassId: 'general' })],
    staff: [buildStaff({ id: 'sam', name: 'Sam Okafor' })],
    slots: [
      buildClassSlot('general', { subject: 'Music', location: 'inclusive', staffIds: ['sam'] }),
    ],
  });
  const entries = getUserDay(schedule, buildMembership(), MONDAY).periods.flatMap(
    (period) => period.entries,
  );
  expect(entries.map((entry) => formatLine(entry, []))).toEqual([
    'Theo is in 3-2 for Music, with Sam',
  ]);
});
