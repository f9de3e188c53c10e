import { findOrphanedSlots } from '@/lib/schedule/orphans';
import { getPlacement, getStudentWeek } from '@/lib/schedule/placement';
import { buildStudent } from '@/test/support/builders';
import { buildInheritedSlot, buildStudentSlot } from '@/test/support/schedules';
import type { Slot } from '@/types/timetable';

import {
  buildRosterSchedule,
  inclusiveMusic,
  mina,
  MONDAY_PERIOD_1,
  specialMath,
} from './fixtures';

const classSlots = [inclusiveMusic, specialMath];
const ownSpeech = buildStudentSlot('mina', { location: 'special', subject: 'Speech' });
const ownArt = buildStudentSlot('mina', { location: 'inclusive', subject: 'Art' });
const inheritedSpecial = buildInheritedSlot('mina', { location: 'special' });

test.each<[string, string, Slot[], string[]]>([
  ['no slots', 'free', [], []],
  ['own slots in both locations', 'clash', [ownSpeech, ownArt, ...classSlots], ['Art', 'Speech']],
  ['an own special slot', 'pulledOut', [ownSpeech, ...classSlots], ['Speech']],
  ['an own inclusive slot', 'inclusive', [ownArt, ...classSlots], ['Art']],
  ['class slots in different locations', 'clash', classSlots, ['Music', 'Math']],
  ['one inclusive class slot', 'inclusive', [inclusiveMusic], ['Music']],
  ['one special class slot', 'pulledOut', [specialMath], ['Math']],
  [
    'two inclusive class slots',
    'inclusive',
    [inclusiveMusic, { ...specialMath, location: 'inclusive' }],
    ['Music'],
  ],
  [
    'two special class slots',
    'pulledOut',
    [{ ...inclusiveMusic, location: 'special' }, specialMath],
    ['Math'],
  ],
  ['a resolved clash', 'pulledOut', [inheritedSpecial, ...classSlots], ['Math']],
  [
    'an inherited slot without its class slot',
    'inclusive',
    [inheritedSpecial, inclusiveMusic],
    ['Music'],
  ],
  [
    'an own slot and an inherited slot without a class slot',
    'inclusive',
    [inheritedSpecial, ownArt],
    ['Art'],
  ],
])('with %s, the status is %s', (_description, status, slots, subjects) => {
  expect(getPlacement(buildRosterSchedule({ slots }), mina, MONDAY_PERIOD_1)).toMatchObject({
    status,
    slots: subjects.map((subject) => ({ subject })),
  });
});

test('an inherited slot reads the class slot and adds its own aide and note', () => {
  const slots = [
    { ...specialMath, room: '104', teacherId: 'teacher2', staffIds: ['rosa'] },
    { ...inheritedSpecial, staffIds: ['sam'], note: 'Front row' },
  ];
  expect(getPlacement(buildRosterSchedule({ slots }), mina, MONDAY_PERIOD_1).slots).toMatchObject([
    {
      subject: 'Math',
      room: '104',
      teacherId: 'teacher2',
      staffIds: ['rosa', 'sam'],
      note: 'Front row',
    },
  ]);
});

test('a student without classes is placed by their own slot', () => {
  const student = buildStudent();
  const schedule = buildRosterSchedule({
    students: [student],
    slots: [buildStudentSlot(student.id)],
  });
  expect(getPlacement(schedule, student, MONDAY_PERIOD_1)).toMatchObject({
    status: 'pulledOut',
    slots: [{ classId: null }],
  });
});

test('a student week has one placement per weekday and regular period', () => {
  const schedule = buildRosterSchedule({
    slots: [buildStudentSlot('mina', { weekday: 5, period: 3 })],
  });
  const statuses = getStudentWeek(schedule, mina, 'semester1').map(({ status }) => status);
  expect(statuses).toEqual([...Array(14).fill('free'), 'pulledOut']);
});

test('a slot is orphaned when its number is absent from the regular periods', () => {
  const slots = [{ period: 1 }, { period: 2 }, { period: 3 }];
  expect(findOrphanedSlots(slots, [{ number: 1 }, { number: 3 }])).toEqual([{ period: 2 }]);
});
