import { getStaffWeek } from '@/lib/schedule/staffWeek';
import { countStaffOnDuty, getDayCoverage } from '@/lib/staff/dayCoverage';
import { findNearestLessonDate } from '@/lib/staff/lessonDate';
import {
  buildBellSchedule,
  buildSemester,
  buildStaff,
  buildStudent,
} from '@/test/support/builders';
import {
  buildDayOff,
  buildSchedule,
  buildStudentSlot,
  parsePeriodSpans,
} from '@/test/support/schedules';

const MONDAY_DATE = '2026-10-12';
const staff = buildStaff({ id: 'rosa' });

function buildMondaySchedule(overrides = {}) {
  return buildSchedule({
    staff: [staff],
    students: [buildStudent()],
    slots: [buildStudentSlot('student1', { weekday: 1, period: 1, staffIds: ['rosa'] })],
    ...overrides,
  });
}

function listFreePeriods(schedule) {
  return getDayCoverage(schedule, [staff], 'semester1', 1)
    .filter(({ freeStaff }) => freeStaff.includes(staff))
    .map(({ period }) => period.number);
}

describe('getDayCoverage', () => {
  it('lists staff as free in the periods without a lesson', () => {
    expect(listFreePeriods(buildMondaySchedule())).toEqual([2, 3]);
  });

  it("treats staff as busy while a lesson on a grade's own bells overlaps the period", () => {
    const bellSchedules = [
      buildBellSchedule({ grades: [3], everyday: true, periods: parsePeriodSpans('09:15-09:55') }),
    ];
    expect(listFreePeriods(buildMondaySchedule({ bellSchedules }))).toEqual([3]);
  });

  it('omits a period that is not held on the weekday', () => {
    const bellSchedules = [
      buildBellSchedule({ weekdays: [1], periods: parsePeriodSpans('09:00-09:30 09:40-10:10') }),
    ];
    expect(listFreePeriods(buildMondaySchedule({ bellSchedules }))).toEqual([2]);
  });

  it('ignores the lessons of an archived student', () => {
    expect(
      listFreePeriods(buildMondaySchedule({ students: [buildStudent({ archived: true })] })),
    ).toEqual([1, 2, 3]);
  });
});

describe('countStaffOnDuty', () => {
  it('counts the staff who have a lesson on the date', () => {
    expect(countStaffOnDuty(buildMondaySchedule(), MONDAY_DATE)).toBe(1);
  });

  it('returns 0 on a day off', () => {
    expect(
      countStaffOnDuty(
        buildMondaySchedule({ calendarDays: [buildDayOff(MONDAY_DATE)] }),
        MONDAY_DATE,
      ),
    ).toBe(0);
  });
});

describe('findNearestLessonDate', () => {
  const schedule = buildMondaySchedule({ calendarDays: [buildDayOff(MONDAY_DATE)] });
  const [lesson] = getStaffWeek(schedule, 'rosa', 'semester1').lessons;

  it.each([
    ['skips a day off', MONDAY_DATE, '2026-10-19'],
    ['returns the last date after the semester', '2027-01-04', '2026-12-14'],
  ])('%s', (_title, today, expectedDate) => {
    expect(findNearestLessonDate(schedule, lesson!, buildSemester(), today)).toBe(expectedDate);
  });
});
