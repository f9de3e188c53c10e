import type { ScheduleData } from '@/lib/schedule/schedule';
import { getUserDay } from '@/lib/schedule/userDay';
import { buildMembership } from '@/test/support/builders';
import { buildInheritedSlot, buildStudentSlot } from '@/test/support/schedules';

import { buildRosterSchedule, inclusiveMusic, mina, MONDAY, specialMath, theo } from './fixtures';

const teacher = buildMembership({ userId: 'teacher1' });
const inclusiveTeacher = buildMembership({ userId: 'teacher2' });
const otherTeacher = buildMembership({ userId: 'teacher3' });
const aide = buildMembership({ userId: 'aide1', role: 'staff', staffId: 'sam' });

function summarizeEntries(user: typeof teacher, data: Partial<ScheduleData>) {
  const { periods } = getUserDay(buildRosterSchedule(data), user, MONDAY);
  return periods
    .flatMap(({ entries }) => entries)
    .map(({ kind, lesson, students }) =>
      [kind, lesson.subject, ...students.map(({ name }) => name)].join(' '),
    );
}

describe("a teacher's day", () => {
  test('lists their own lesson first, then where their other students are', () => {
    const slots = [
      inclusiveMusic,
      specialMath,
      buildInheritedSlot('mina'),
      buildInheritedSlot('theo', { location: 'inclusive' }),
    ];
    expect(summarizeEntries(teacher, { slots })).toEqual(['card Math Mina', 'line Music Theo']);
  });

  test('shows both lessons of two students in one period', () => {
    const slots = [buildStudentSlot('mina'), buildStudentSlot('theo', { subject: 'Speech' })];
    expect(summarizeEntries(teacher, { slots })).toEqual(['card Math Mina', 'card Speech Theo']);
  });

  test('has one card for a group lesson', () => {
    const slots = [buildStudentSlot('mina'), buildStudentSlot('theo')];
    expect(summarizeEntries(teacher, { slots })).toEqual(['card Math Mina Theo']);
  });

  test("has a card for a slot that names them in another teacher's timetable", () => {
    const slots = [buildStudentSlot('mina', { teacherId: 'teacher3' })];
    expect(summarizeEntries(otherTeacher, { slots })).toEqual(['card Math Mina']);
  });

  test("has a line for their student's slot that names another teacher", () => {
    const slots = [buildStudentSlot('mina', { teacherId: 'teacher3' })];
    expect(summarizeEntries(teacher, { slots })).toEqual(['line Math Mina']);
  });

  test('includes co-taught students', () => {
    const students = [{ ...mina, coTeacherIds: ['teacher3'] }];
    expect(summarizeEntries(otherTeacher, { students, slots: [buildStudentSlot('mina')] })).toEqual(
      ['card Math Mina'],
    );
  });

  test("omits other teachers' students from a line", () => {
    const students = [mina, { ...theo, ownerTeacherId: 'teacher3' }];
    expect(summarizeEntries(teacher, { students, slots: [inclusiveMusic] })).toEqual([
      'line Music Mina',
    ]);
  });

  test('has a line for their inclusive class before it has students', () => {
    expect(summarizeEntries(inclusiveTeacher, { students: [], slots: [inclusiveMusic] })).toEqual([
      'line Music',
    ]);
  });

  test('omits the line of a class whose students are all pulled out', () => {
    const slots = [inclusiveMusic, buildStudentSlot('mina'), buildStudentSlot('theo')];
    expect(summarizeEntries(inclusiveTeacher, { slots })).toEqual([]);
  });

  test('omits archived students', () => {
    const students = [{ ...mina, archived: true }];
    expect(
      summarizeEntries(teacher, { students, slots: [buildStudentSlot('mina'), inclusiveMusic] }),
    ).toEqual([]);
  });

  test('omits unrelated timetables', () => {
    expect(summarizeEntries(otherTeacher, { slots: [inclusiveMusic, specialMath] })).toEqual([]);
  });
});

describe("a staff member's day", () => {
  const slots = [
    inclusiveMusic,
    specialMath,
    buildInheritedSlot('theo', { location: 'inclusive', staffIds: ['sam'] }),
  ];

  test('has only the slots that name them', () => {
    expect(summarizeEntries(aide, { students: [theo], slots })).toEqual(['card Music Theo']);
  });

  test('keeps a slot whose student they cannot read', () => {
    const day = getUserDay(buildRosterSchedule({ students: [], slots }), aide, MONDAY);
    expect(day.ownLessons).toMatchObject([{ start: '09:00', location: 'inclusive', students: [] }]);
  });

  test('is empty until their account is linked', () => {
    expect(summarizeEntries({ ...aide, staffId: null }, { slots })).toEqual([]);
  });
});
