import { getUserDay } from '@/lib/schedule/userDay';
import { filterPeriodsByStudent, findBreak } from '@/lib/today/agenda';
import { getDefaultDate } from '@/lib/today/defaultDate';
import { buildMembership, buildSchoolClass, buildStudent } from '@/test/support/builders';
import {
  buildClassSlot,
  buildDayOff,
  buildSchedule,
  buildStudentSlot,
} from '@/test/support/schedules';

function buildPeriod(number: number, start: string, end: string) {
  return { number, start, end, label: '', entries: [] };
}

describe('findBreak', () => {
  const firstPeriod = buildPeriod(1, '09:00', '09:40');

  test('returns a gap of 20 minutes', () => {
    expect(findBreak(firstPeriod, buildPeriod(2, '10:00', '10:40'))).toEqual({
      start: '09:40',
      end: '10:00',
    });
  });

  test('ignores a gap of 19 minutes', () => {
    expect(findBreak(firstPeriod, buildPeriod(2, '09:59', '10:40'))).toBeNull();
  });

  test('ignores a gap that contains an empty period', () => {
    expect(findBreak(firstPeriod, buildPeriod(3, '10:40', '11:20'))).toBeNull();
  });
});

test("filterPeriodsByStudent keeps only the student's cards and lines", () => {
  const schedule = buildSchedule({
    schoolClasses: [buildSchoolClass({ id: 'general', kind: 'inclusive' })],
    students: [
      buildStudent({ id: 'mina', inclusiveClassId: 'general' }),
      buildStudent({ id: 'theo' }),
    ],
    slots: [
      buildStudentSlot('mina', { period: 1, subject: 'Math' }),
      buildStudentSlot('theo', { period: 1, subject: 'Speech' }),
      buildStudentSlot('theo', { period: 2, subject: 'Art' }),
      buildClassSlot('general', { period: 3, subject: 'Music', location: 'inclusive' }),
    ],
  });
  const { periods } = getUserDay(schedule, buildMembership(), '2026-09-14');
  const subjects = filterPeriodsByStudent(periods, 'mina').map(({ entries }) =>
    entries.map(({ lesson }) => lesson.subject),
  );
  expect(subjects).toEqual([['Math'], ['Music']]);
});

test.each([
  ['a day off stays', '2026-09-15', '2026-09-15'],
  ['Saturday moves to Monday', '2026-09-12', '2026-09-14'],
  ['Sunday moves to Monday', '2026-09-13', '2026-09-14'],
  ['the weekend before the semester moves to its first day', '2026-08-29', '2026-08-31'],
  ['an earlier weekend stays', '2026-08-22', '2026-08-22'],
  ['the weekend after the semester stays', '2026-12-19', '2026-12-19'],
])('getDefaultDate: %s', (_description, today, expectedDate) => {
  const calendar = buildSchedule({ calendarDays: [buildDayOff('2026-09-15')] });
  expect(getDefaultDate(calendar, today)).toBe(expectedDate);
});
