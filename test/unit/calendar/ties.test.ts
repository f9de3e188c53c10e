import fc from 'fast-check';

import { WEEKDAYS } from '@/constants/enums';
import { getWeekdayBells } from '@/lib/calendar/bells';
import { findDateAssignmentTie, findScheduleTie } from '@/lib/calendar/ties';
import { buildBellSchedule, buildCalendarDay } from '@/test/support/builders';
import { assertProperty } from '@/test/support/properties';
import { GRIFFITHS_SCHOOL } from '@/test/support/publishedSchools';
import { buildDateAssignment, buildDayOff, buildSchedule } from '@/test/support/schedules';

const DATE = '2026-09-18';
const savedAssignment = buildDateAssignment(DATE, 'minimumDay');
const settings = { bellSchedules: GRIFFITHS_SCHOOL.bellSchedules, calendarDays: [savedAssignment] };

describe('findScheduleTie', () => {
  test('two schedules for all grades tie on a shared weekday', () => {
    expect(findScheduleTie(buildBellSchedule({ weekdays: [1, 3] }), settings)).toMatchObject({
      kind: 'weekday',
      weekday: 3,
      otherSchedule: { id: 'wednesday' },
    });
  });

  test('two everyday schedules tie on a shared grade', () => {
    const candidate = buildBellSchedule({ everyday: true, grades: [7, 8] });
    expect(findScheduleTie(candidate, settings)).toMatchObject({
      kind: 'everyday',
      otherSchedule: { id: 'grade8' },
    });
  });

  test('a schedule for one grade does not tie with one for all grades', () => {
    expect(findScheduleTie(buildBellSchedule({ weekdays: [3], grades: [8] }), settings)).toBeNull();
  });

  test('an edited schedule does not tie with its saved version', () => {
    expect(
      findScheduleTie(buildBellSchedule({ id: 'wednesday', weekdays: [3] }), settings),
    ).toBeNull();
  });

  test('a change of grades can tie on an assigned date', () => {
    const calendarDays = [savedAssignment, buildDateAssignment(DATE, 'grade8')];
    const candidate = buildBellSchedule({ id: 'grade8', grades: [] });
    expect(findScheduleTie(candidate, { ...settings, calendarDays })).toMatchObject({
      kind: 'date',
      date: DATE,
    });
  });

  test('without a tie, the selected schedule does not depend on the order of names', () => {
    const scopeArbitrary = fc.record({
      grades: fc.subarray([0, 1, 2]),
      weekdays: fc.subarray([...WEEKDAYS]),
      everyday: fc.boolean(),
    });
    assertProperty(
      fc.property(
        scopeArbitrary,
        scopeArbitrary,
        fc.nat(2),
        (savedScope, candidateScope, grade) => {
          const saved = buildBellSchedule({ ...savedScope, id: 'saved', name: 'M' });
          const candidate = buildBellSchedule({ ...candidateScope, id: 'candidate' });
          fc.pre(findScheduleTie(candidate, { bellSchedules: [saved], calendarDays: [] }) === null);

          const [idWhenFirst, idWhenLast] = ['A', 'Z'].map((name) => {
            const calendar = buildSchedule({ bellSchedules: [saved, { ...candidate, name }] });
            return getWeekdayBells(calendar, 'semester1', 1, grade).bellSchedule?.id;
          });
          expect(idWhenFirst).toBe(idWhenLast);
        },
      ),
    );
  });
});

describe('findDateAssignmentTie', () => {
  test('two schedules for all grades tie on a shared date', () => {
    expect(findDateAssignmentTie(buildDateAssignment(DATE, 'wednesday'), settings)).toMatchObject({
      date: DATE,
      otherSchedule: { id: 'minimumDay' },
    });
  });

  test.each([
    ['another date', buildDateAssignment('2026-09-17', 'wednesday')],
    ['a schedule for one grade', buildDateAssignment(DATE, 'grade8')],
    ['a day off', buildDayOff(DATE)],
    ['an edit of the saved assignment', { ...savedAssignment, bellScheduleId: 'wednesday' }],
  ])('%s does not tie', (_description, assignment) => {
    expect(findDateAssignmentTie(assignment, settings)).toBeNull();
  });

  test('ranges that share only a weekend do not tie', () => {
    const calendarDays = [{ ...savedAssignment, endDate: '2026-09-20' }];
    const assignment = buildCalendarDay({
      startDate: '2026-09-19',
      endDate: '2026-09-21',
      bellScheduleId: 'wednesday',
    });
    expect(findDateAssignmentTie(assignment, { ...settings, calendarDays })).toBeNull();
  });
});
