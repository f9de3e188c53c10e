import { findLesson, getStudentLessons } from '@/lib/schedule/lessons';
import { buildStudent } from '@/test/support/builders';
import { KOREAN_SCHOOL } from '@/test/support/publishedSchools';
import { buildDayOff, buildInheritedSlot, buildStudentSlot } from '@/test/support/schedules';
import type { Slot } from '@/types/timetable';

import { buildRosterSchedule, inclusiveMusic, mina, MONDAY, specialMath, theo } from './fixtures';

describe('group lessons', () => {
  const minaSlot = buildStudentSlot('mina', { room: 'Room 104', staffIds: ['sam'] });

  test('equal slots merge, ignoring case and spaces', () => {
    const theoSlot = buildStudentSlot('theo', {
      subject: 'math ',
      room: 'room104',
      staffIds: ['rosa'],
    });
    const schedule = buildRosterSchedule({ slots: [theoSlot, minaSlot] });
    expect(findLesson(schedule, MONDAY, theoSlot.id)).toMatchObject({
      slotId: minaSlot.id,
      start: '09:00',
      end: '09:40',
      students: [mina, theo],
      staff: [{ name: 'Rosa' }, { name: 'Sam' }],
    });
  });

  test.each<Partial<Slot>>([
    { subject: 'Art' },
    { room: '105' },
    { teacherId: 'teacher2' },
    { location: 'inclusive' },
    { period: 2 },
  ])('a slot with %j is another lesson', (difference) => {
    const slots = [minaSlot, buildStudentSlot('theo', { room: 'Room 104', ...difference })];
    expect(findLesson(buildRosterSchedule({ slots }), MONDAY, minaSlot.id)?.students).toEqual([
      mina,
    ]);
  });

  test('equal slots of grades with different bells are different lessons', () => {
    const schedule = buildRosterSchedule({
      ...KOREAN_SCHOOL,
      students: [mina, { ...theo, grade: 5 }],
      slots: [minaSlot, buildStudentSlot('theo', { room: 'Room 104' })],
    });
    expect(findLesson(schedule, MONDAY, minaSlot.id)?.students).toEqual([mina]);
  });

  test('slots without a room merge within one class', () => {
    const schedule = buildRosterSchedule({ slots: [specialMath, buildStudentSlot('mina')] });
    expect(findLesson(schedule, MONDAY, specialMath.id)?.students).toEqual([mina, theo]);
  });

  test('slots with neither a room nor a class do not merge', () => {
    const avaSlot = buildStudentSlot('ava');
    const schedule = buildRosterSchedule({
      students: [buildStudent({ id: 'ava' }), buildStudent({ id: 'owen' })],
      slots: [avaSlot, buildStudentSlot('owen')],
    });
    expect(findLesson(schedule, MONDAY, avaSlot.id)?.slotIds).toEqual([avaSlot.id]);
  });

  test('an inherited slot joins its class lesson, also from another grade', () => {
    const inheritedSlot = buildInheritedSlot('theo');
    const schedule = buildRosterSchedule({
      ...KOREAN_SCHOOL,
      students: [{ ...theo, grade: 5 }],
      slots: [specialMath, inheritedSlot],
    });
    expect(findLesson(schedule, MONDAY, inheritedSlot.id)).toMatchObject({
      slotId: specialMath.id,
      start: '08:55',
    });
  });
});

describe('students of a lesson', () => {
  test.each([inclusiveMusic, specialMath])('an unresolved clash is flagged in $subject', (slot) => {
    const schedule = buildRosterSchedule({
      students: [mina],
      slots: [inclusiveMusic, specialMath],
    });
    expect(findLesson(schedule, MONDAY, slot.id)).toMatchObject({
      students: [mina],
      clashingStudentIds: ['mina'],
    });
  });

  test('a resolved clash leaves the student in the chosen lesson only', () => {
    const schedule = buildRosterSchedule({
      slots: [inclusiveMusic, specialMath, buildInheritedSlot('mina')],
    });
    expect(getStudentLessons(schedule, mina, MONDAY)).toMatchObject([
      { subject: 'Math', clashingStudentIds: ['theo'] },
    ]);
  });

  test('archived students are excluded', () => {
    const schedule = buildRosterSchedule({
      students: [mina, { ...theo, archived: true }],
      slots: [specialMath],
    });
    expect(findLesson(schedule, MONDAY, specialMath.id)?.students).toEqual([mina]);
  });
});

describe('a slot has no lesson', () => {
  test('on another weekday', () => {
    expect(
      findLesson(buildRosterSchedule({ slots: [specialMath] }), '2026-09-15', specialMath.id),
    ).toBeNull();
  });

  test('on a day off', () => {
    const schedule = buildRosterSchedule({
      slots: [specialMath],
      calendarDays: [buildDayOff(MONDAY)],
    });
    expect(findLesson(schedule, MONDAY, specialMath.id)).toBeNull();
  });

  test("in a period that its grade's bell schedule omits", () => {
    const slot = buildStudentSlot('mina', { period: 6 });
    const schedule = buildRosterSchedule({
      ...KOREAN_SCHOOL,
      students: [{ ...mina, grade: 1 }],
      slots: [slot],
    });
    expect(findLesson(schedule, MONDAY, slot.id)).toBeNull();
  });

  test('after its class is deleted', () => {
    const schedule = buildRosterSchedule({ schoolClasses: [], slots: [specialMath] });
    expect(findLesson(schedule, MONDAY, specialMath.id)).toBeNull();
  });
});
